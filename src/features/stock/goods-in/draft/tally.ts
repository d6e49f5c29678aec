import { MONEY, WHOLE } from '@/components/forms/typedFields';
import { shareOf, sum } from '@rules/money';

import type { Line, TypedLot } from './line';

export const countOf = ({ qty }: TypedLot) => WHOLE.read(qty).value ?? 0;

function costOf({ item, price, amount }: Line, paid: number): number | undefined {
  if (!paid) return 0;
  const each = MONEY.read(price).value;
  if (each !== undefined) return each * paid;
  return MONEY.read(amount).value ?? (item ? shareOf(item.amount, paid, item.confirmed_qty) : undefined);
}

/** What a line comes to so far, in the unit it is counted in. Text that can't be read counts for nothing. */
export function tally(line: Line) {
  const paid = sum(line.lots.filter((lot) => !lot.free).map(countOf));
  const all = sum(line.lots.map(countOf));
  const confirmed = line.item?.confirmed_qty ?? paid;
  return {
    all,
    paid,
    free: all - paid,
    short: Math.max(0, confirmed - paid),
    surplus: Math.max(0, paid - confirmed),
    cost: costOf(line, paid),
  };
}
