import { lotAvailable } from './lots.ts';
import type { Lot } from '../contracts/stockCopy.ts';

export interface LotPick {
  lot: Lot;
  qty: number;
}

const NEVER = '9999-12-31';

const pickingOrder = ({ expiry, id }: Lot) => `${expiry ?? NEVER} ${id}`;

/**
 * Returns a function that takes base units from a product's lots, first-expiry-first, and remembers what
 * it gave, so that the lines of one sale share the stock. When stock is short it gives what there is.
 */
export function lotPicker(day: string) {
  const taken = new Map<string, number>();
  return (lots: readonly Lot[], wanted: number): LotPick[] => {
    let missing = wanted;
    return [...lots]
      .sort((a, b) => (pickingOrder(a) < pickingOrder(b) ? -1 : 1))
      .flatMap((lot) => {
        const before = taken.get(lot.id) ?? 0;
        const qty = Math.min(missing, lotAvailable(lot, day) - before);
        if (qty <= 0) return [];
        taken.set(lot.id, before + qty);
        missing -= qty;
        return { lot, qty };
      });
  };
}
