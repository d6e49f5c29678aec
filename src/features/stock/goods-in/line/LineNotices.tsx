import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { formatQty } from '@/lib/format';
import { useShelf } from '@/store/shelf';

import { describeShortfall } from './lineWords';
import { getLineCautions } from '../draft/cautions';
import { type Line, unitOf } from '../draft/line';
import { tally } from '../draft/tally';

export function LineNotices({ line, onTakeFree }: { line: Line; onTakeFree: () => void }) {
  const window = useExpiryWindow();
  const product = useShelf(({ products }) => products.get(line.product?.id ?? ''));
  const { surplus } = tally(line);
  const quantity = formatQty(surplus, unitOf(line));
  const shortfall = !line.folded && describeShortfall(line);
  return (
    <>
      {surplus > 0 && (
        <Notice
          tone="danger"
          message={t`${quantity} more than was confirmed`}
          action={{ label: t`Take as free goods`, onPress: onTakeFree }}
        />
      )}
      {shortfall ? <Notice icon="remove-circle-outline" message={shortfall} /> : null}
      {getLineCautions(line, product, window).map(({ message, tone }) => (
        <Notice key={message} tone={tone} message={message} />
      ))}
    </>
  );
}
