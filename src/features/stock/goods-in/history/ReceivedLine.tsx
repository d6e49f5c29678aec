import { t } from '@lingui/core/macro';

import { Text } from '@/components/ui/Text';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import type { GoodsIn } from '@contracts/goods';

import { DocumentLineRow } from '../../documents/DocumentLineRow';
import { describeUnitCost } from '../goodsInWords';

export function ReceivedLine({ line }: { line: GoodsIn['lines'][number] }) {
  const { qty, free_qty, unit, amount } = line;
  const quantity = formatQty(free_qty, unit);
  return (
    <DocumentLineRow
      line={line}
      trailing={
        <Text variant="row" figures>
          {formatMoney(amount)}
        </Text>
      }
    >
      {qty > 0 && (
        <Text variant="detail">{dotted(formatQty(qty, unit), describeUnitCost(amount, qty, unit))}</Text>
      )}
      {free_qty > 0 && <Text variant="detail" tone="deal">{t`${quantity} free`}</Text>}
    </DocumentLineRow>
  );
}
