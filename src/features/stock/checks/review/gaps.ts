import type { Product } from '@contracts/stockCopy';

import { type ShelvedLot, shelvedLots } from '../../lots/shelvedLots';
import { type Check, type Count, gapOf } from '../draft';

export interface Gap extends ShelvedLot {
  count: Count;
  /** At the lot's cost in whole đồng. The server uses the unrounded average. */
  value: number;
  /** Such a count won't be posted, so it is worth nothing. */
  belowReserved: boolean;
}

/** The lots whose count differs, the costliest first. */
export function findGaps(products: readonly Product[], counts: Check['counts']): Gap[] {
  return shelvedLots(products)
    .flatMap(({ product, lot }) => {
      const count = counts[lot.id];
      const gap = count && gapOf(count);
      if (!gap) return [];
      const belowReserved = lot.qty_reserved > Math.max(0, lot.qty_on_hand + gap);
      return { product, lot, count, value: belowReserved ? 0 : gap * lot.cost, belowReserved };
    })
    .sort((a, b) => Math.abs(b.value) - Math.abs(a.value));
}
