import { z } from 'zod';

import type { InputOf } from '@contracts/contract';
import { label, taxCode } from '@contracts/fields';
import type { postGoodsIn } from '@contracts/goods';
import { spread } from '@rules/money';

import { checkLine } from './checkLine';
import type { Line } from './line';
import type { Draft } from './store';

export type Receipt = InputOf<typeof postGoodsIn>;
export type ParsedHead = Pick<Receipt, 'opening' | 'supplier_name' | 'tax_code' | 'invoice_no'>;

const unasked = z.string().transform(() => null);
const blankOr = (rule: z.ZodType<string>) =>
  z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(rule.nullable());

const ofOpeningStock = z.object({
  opening: z.boolean(),
  supplier_name: unasked,
  tax_code: unasked,
  invoice_no: unasked,
});
const ofOrder = ofOpeningStock.extend({ invoice_no: blankOr(label) });
const ofSupplier = ofOrder.extend({ supplier_name: label, tax_code: blankOr(taxCode) });

/** An order names its own supplier, and opening stock has none. */
export function headFormOf({ order_id, head }: Draft): z.ZodType<ParsedHead, Draft['head']> {
  if (order_id) return ofOrder;
  return head.opening ? ofOpeningStock : ofSupplier;
}

/** A ready line as the server takes it: a row per lot, in base units, with the cost spread over the paid ones. */
export function rowsOf(line: Line, opening: boolean): Receipt['lines'] {
  const { item, product, pack } = line;
  const { lots = [], cost = 0 } = checkLine(line, opening);
  const arrived = lots.flatMap((lot) => (lot.qty && pack ? [{ ...lot, units: lot.qty * pack.size }] : []));
  const amounts = spread(
    cost,
    arrived.map(({ free, units }) => (free ? 0 : units)),
  );
  return arrived.map(({ lot_no, expiry, free, units }, place) => ({
    product_id: product?.id,
    new_product: product?.create,
    ...(item && { catalog_item_id: item.catalog_item_id, units_per_pack: pack?.size }),
    lot_no,
    expiry,
    qty: free ? 0 : units,
    free_qty: free ? units : 0,
    amount: amounts[place] ?? 0,
  }));
}
