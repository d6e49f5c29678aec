import { t } from '@lingui/core/macro';

import { Pill } from '@/components/ui/Pill';

import type { Gap } from './gaps';
import { ReservedNotice } from '../../lots/ReservedNotice';
import { CheckedLine } from '../CheckedLine';

export function GapRow({ gap, onPress }: { gap: Gap; onPress?: () => void }) {
  const { product, lot, count, value, belowReserved } = gap;
  return (
    <CheckedLine
      name={product.name}
      unit={product.unit}
      lot={lot}
      system={count.system}
      counted={count.counted}
      value={value}
      pill={belowReserved ? <Pill tone="warning" label={t`Recount`} /> : undefined}
      onPress={onPress}
    >
      {belowReserved && (
        <ReservedNotice
          product={product}
          lot={lot}
          advice={t`This count is lower, so it will come back for a recount.`}
        />
      )}
    </CheckedLine>
  );
}
