import { t } from '@lingui/core/macro';

import type { Choice } from '@/components/ui/choice';

import type { ShelvedLot } from '../../lots/shelvedLots';
import { type Check, gapOf } from '../draft';
import type { Recounts } from '../queries';

type LotFilter = 'all' | 'recount' | 'blank' | 'counted' | 'gaps';

export type LotGroups = Record<LotFilter, ShelvedLot[]>;

/** Exactly one field is set. `query` and `scannedId` also match empty lots, which may hold unrecorded stock. */
export interface LotSelection {
  filter?: LotFilter;
  query?: string;
  scannedId?: string;
}

export const ALL_LOTS: LotSelection = { filter: 'all' };

/** An empty lot is part of a check only once it has been counted, or has come back for a recount. */
export function groupLots(
  lots: readonly ShelvedLot[],
  counts: Check['counts'],
  recounts: Recounts,
): LotGroups {
  const groups: LotGroups = { all: [], recount: [], blank: [], counted: [], gaps: [] };
  for (const shelved of lots) {
    const count = counts[shelved.lot.id];
    const cameBack = recounts.has(shelved.lot.id);
    if (!count && !cameBack && !shelved.lot.qty_on_hand) continue;
    groups.all.push(shelved);
    groups[count ? 'counted' : 'blank'].push(shelved);
    if (count && gapOf(count)) groups.gaps.push(shelved);
    if (cameBack) groups.recount.push(shelved);
  }
  return groups;
}

export function filterChoices({ recount, counted, gaps }: LotGroups, chosen: LotFilter) {
  const choices: Choice<LotFilter>[] = [
    { value: 'all', label: t`All` },
    { value: 'recount', label: t`Recount`, count: recount.length },
    { value: 'blank', label: t`Not counted` },
    { value: 'counted', label: t`Counted`, count: counted.length },
    { value: 'gaps', label: t`With a gap`, count: gaps.length },
  ];
  return choices.filter(({ value, count }) => value !== 'recount' || value === chosen || count);
}
