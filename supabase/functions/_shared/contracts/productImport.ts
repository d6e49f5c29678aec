import { z } from 'zod';

import { rpc } from './contract.ts';
import { amount, day, id, label, linesOf, optionalLabel, positiveQuantity } from './fields.ts';
import { LIMITS } from './limits.ts';
import { productFields } from './products.ts';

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

const batch = z.object({ products: linesOf(importedProduct) });
const rows = z.array(z.number());

/** The batch's rows by their effect (one in no list is left out), and the opening stock that it brings. */
const plan = z.object({
  new: rows,
  changed: rows,
  unchanged: rows,
  lots: z.number(),
  value: z.number(),
  clashes: z.array(clash),
});
export type ImportPlan = z.infer<typeof plan>;

export const previewProductImport = rpc('preview_product_import', batch, plan);
export const importProducts = rpc('import_products', batch, plan);

const awaitingReview = z.object({ product_ids: z.array(z.string()) });

export const prescriptionReview = rpc('prescription_review', z.object({}), awaitingReview);

export const reviewPrescriptions = rpc(
  'review_prescriptions',
  z.object({ rx: z.array(id), not_rx: z.array(id) }),
  awaitingReview,
);
