import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { MONEY, typed, WHOLE } from '@/components/forms/typedFields';
import { describeLimit } from '@/lib/refusals/common';
import { amount, optionalLabel, quantity, unitPrice } from '@contracts/fields';
import { LIMITS } from '@contracts/limits';

import { EXPIRY, type Line } from './line';
import { tally } from './tally';

const fields = z.object({
  lots: z.array(
    z.object({
      lot_no: z.string().pipe(optionalLabel.unwrap().unwrap()),
      expiry: typed(EXPIRY, z.string().nullable()),
      qty: typed(WHOLE, quantity.nullable()),
      free: z.boolean(),
    }),
  ),
  price: typed(MONEY, unitPrice.nullable()),
  amount: typed(MONEY, amount.nullable()),
  /** What the typed fields are checked against. */
  given: z.object({ ordered: z.boolean(), needsLot: z.boolean(), packSize: z.number() }),
});

/** The typed part of a line. An ordered item that didn't arrive has the quantity 0, and needs nothing else. */
export const lineForm = fields.superRefine(({ lots, price, amount, given }, context) => {
  const complain = (path: (string | number)[], message = t`Fill this in.`) =>
    context.addIssue({ code: 'custom', path, message });
  const bounds = {
    limit: 'quantity',
    min: given.ordered ? 0 : 1,
    max: Math.floor(LIMITS.quantity / given.packSize),
  };

  lots.forEach(({ lot_no, expiry, qty }, place) => {
    if (qty === null) complain(['lots', place, 'qty']);
    else if (qty < bounds.min || qty > bounds.max) complain(['lots', place, 'qty'], describeLimit(bounds));
    if (!given.needsLot || qty === 0) return;
    if (!lot_no) complain(['lots', place, 'lot_no']);
    if (!expiry) complain(['lots', place, 'expiry']);
  });
  if (!given.ordered && (price ?? amount) === null && lots.some(({ free }) => !free)) complain(['price']);
});

export type TypedLine = z.input<typeof lineForm>;
export type ParsedLine = z.output<typeof lineForm>;

export const typedPartOf = (
  { item, product, pack, lots, price, amount }: Line,
  opening: boolean,
): TypedLine => ({
  lots,
  price,
  amount,
  given: {
    ordered: item !== null,
    needsLot: !opening && (product?.is_medicine ?? true),
    packSize: pack?.size ?? 1,
  },
});

function check(line: Line, opening: boolean) {
  const counts = tally(line);
  // What did not arrive needs no product.
  const isSettled = (line.pack !== null || !counts.all) && !counts.surplus;
  const lots = isSettled ? lineForm.safeParse(typedPartOf(line, opening)).data?.lots : undefined;
  return { ...counts, opening, lots, isReady: lots !== undefined };
}

// A keystroke replaces one line, and the totals need them all.
const checks = new WeakMap<Line, ReturnType<typeof check>>();

/** A line's tally and, once it is ready to be posted, its lots as read. */
export function checkLine(line: Line, opening: boolean) {
  const known = checks.get(line);
  const result = known?.opening === opening ? known : check(line, opening);
  checks.set(line, result);
  return result;
}
