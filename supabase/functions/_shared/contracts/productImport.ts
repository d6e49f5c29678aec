import { z } from 'zod';

import { rpc } from './contract.ts';
import { amount, day, id, label, linesOf, optionalLabel, positiveQuantity } from './fields.ts';
import { LIMITS } from './limits.ts';
import { productFields } from './products.ts';

export const MOST_LOTS_IN_BATCH = 2_000;

/** In base units. `amount` is the whole lot's cost. */
const openingLot = z.object({ lot_no: optionalLabel, expiry: day.nullish(), qty: positiveQuantity, amount });

/** Without `rx`, a new medicine goes on the prescription tick list. */
const importedProduct = productFields.partial().extend({
  row: z.int(),
  /** The sheet's own code for the product, or its id when the sheet is our export. */
  code: optionalLabel,
  name: label,
  unit: label,
  archived: z.boolean().optional(),
  estimated_daily_use: z.number().min(0).max(LIMITS.quantity).optional(),
  lots: z.array(openingLot).optional(),
});
export type ImportedProduct = z.input<typeof importedProduct>;

/** Something of a row that was left out because of the pharmacy's product `name`. */
const clash = z.object({
  row: z.number(),
  kind: z.enum(['ambiguous', 'code_taken', 'other_unit', 'barcode_taken', 'stock_kept']),
  name: z.string(),
});
export type Clash = z.infer<typeof clash>;

export const importProducts = rpc(
  'import_products',
  z.object({ products: linesOf(importedProduct) }),
  z.object({ added: z.number(), known: z.number(), lots: z.number(), clashes: z.array(clash) }),
);

const awaitingReview = z.object({ product_ids: z.array(z.string()) });

export const prescriptionReview = rpc('prescription_review', z.object({}), awaitingReview);

export const reviewPrescriptions = rpc(
  'review_prescriptions',
  z.object({ rx: z.array(id), not_rx: z.array(id) }),
  awaitingReview,
);
