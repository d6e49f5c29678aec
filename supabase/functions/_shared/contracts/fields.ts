import { z } from 'zod';

import { LIMITS } from './limits.ts';

/** Fails with the limit's name and range, exactly as the database's `private.within` does. */
function within(limit: string, min: number, max: number) {
  return z.refine<number | { length: number }>(
    (value) => {
      const size = typeof value === 'number' ? value : value.length;
      return size >= min && size <= max;
    },
    { params: { limit, min, max }, abort: true },
  );
}

export const wholeNumber = (limit: string, min: number, max: number) =>
  z.int().check(within(limit, min, max));

export const id = z.guid();
export const day = z.iso.date();
export const instant = z.iso.datetime({ offset: true });

export const quantity = wholeNumber('quantity', 0, LIMITS.quantity);
export const positiveQuantity = wholeNumber('quantity', 1, LIMITS.quantity);
export const unitPrice = wholeNumber('unit_price', 0, LIMITS.unitPrice);
export const amount = wholeNumber('amount', 0, LIMITS.amount);
export const tierPercent = z
  .number()
  .check(within('tier_percent', 0, LIMITS.tierPercent))
  .multipleOf(0.01);

const text = z.string().trim().normalize();
export const label = text.min(1, { abort: true }).check(within('name', 1, LIMITS.nameLength));
export const prose = text.check(within('text', 0, LIMITS.textLength));
/** A name that may be left blank, which is stored as null. */
export const optionalLabel = text
  .check(within('name', 0, LIMITS.nameLength))
  .transform((value) => value || null)
  .nullish();

/** Ten digits with an optional three-digit branch, or a person's twelve. */
export const taxCode = text.check(z.stringFormat('tax_code', /^(\d{10}(-?\d{3})?|\d{12})$/));

/** Counts before it looks inside, so that an oversized document is refused at once. */
export const linesOf = <Line extends z.ZodType>(line: Line, most: number = LIMITS.documentLines) =>
  z
    .custom<z.input<Line>[]>(Array.isArray)
    .check(within('lines', 1, most))
    .pipe(z.array(line));
