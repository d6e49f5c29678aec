import { t } from '@lingui/core/macro';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { CountedLot } from '@contracts/stockChecks';

import { openProduct } from '../../products/links';
import { CheckedLine } from '../CheckedLine';
import { formatRecountReason } from '../checkWords';

function pillOf({ result, counted, system_qty }: CountedLot) {
  if (result !== 'posted')
    return <Pill tone={result === 'recount' ? 'warning' : 'muted'} label={t`Not posted`} />;
  return counted === system_qty ? <Pill tone="success" label={t`No gap`} /> : undefined;
}

export function CountedLotRow({ line }: { line: CountedLot }) {
  const { name, unit, counted, value, result } = line;
  return (
    <CheckedLine
      {...{ name, unit, counted, value }}
      lot={line}
      system={line.system_qty}
      pill={pillOf(line)}
      onPress={() => openProduct(line.product_id)}
    >
      {result === 'superseded' && <Text variant="detail">{t`A later count of this lot stands.`}</Text>}
      {result === 'recount' && (
        <Text variant="detail" tone="warning">
          {formatRecountReason(line, unit)}
        </Text>
      )}
    </CheckedLine>
  );
}
