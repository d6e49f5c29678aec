import { formatPercent } from '@/lib/format';

import { Pill } from '../ui/Pill';

/** "Vàng −5%". Nothing for a pharmacy that has no tier. */
export function TierPill({ name, percent }: { name: string | null; percent: number }) {
  if (name === null) return null;
  return (
    <Pill tone="deal" icon="ribbon-outline" label={percent ? `${name} ${formatPercent(-percent)}` : name} />
  );
}
