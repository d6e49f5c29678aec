import { t } from '@lingui/core/macro';

import { Pill, Pills } from '@/components/ui/Pill';
import type { ProductGap } from '@contracts/authority';

export function GapPills({ gap: { lacks_reg_no, lacks_unit, lacks_lot, unit } }: { gap: ProductGap }) {
  return (
    <Pills>
      {lacks_reg_no && <Pill tone="warning" label={t`No registration number`} />}
      {lacks_unit && <Pill tone="warning" label={t`Unlisted unit: ${unit}`} />}
      {lacks_lot && <Pill tone="warning" label={t`No lot number or expiry`} />}
    </Pills>
  );
}
