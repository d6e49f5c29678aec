import { z } from 'zod';

import { pagedRpc, rpc } from './contract.ts';
import {
  day,
  id,
  instant,
  label,
  optionalLabel,
  positiveQuantity,
  prose,
  quantity,
  unitPrice,
} from './fields.ts';
import { noDetails } from './refusal.ts';
import { product } from './stockCopy.ts';

export const MOST_PACKS = 10;

/** With a known id and the same size it is that pack; otherwise it is a new one. */
export const packFields = z.object({
  id: id.nullish(),
  name: label,
  size: positiveQuantity,
  price: unitPrice,
  barcode: optionalLabel,
});

export const productFields = z.object({
  name: label,
  ingredient: prose,
  strength: prose,
  maker: prose,
  unit: label,
  barcode: optionalLabel,
  reg_no: optionalLabel,
  sell_price: unitPrice.nullable(),
  min_stock: quantity,
  rx: z.boolean(),
  is_medicine: z.boolean(),
  packs: z.array(packFields),
});

const someFields = productFields.partial().extend({ id });

export const createProduct = rpc('create_product', someFields.extend({ name: label }), product);

export const updateProduct = rpc(
  'update_product',
  someFields.extend({ archived: z.boolean().optional() }),
  product,
);

export const attachBarcode = rpc(
  'attach_barcode',
  z.object({ product_id: id, pack_id: id.nullish(), barcode: label }),
  product,
);

export const deleteProduct = rpc('delete_product', z.object({ id }), z.object({ id }));

export const correctLot = rpc(
  'correct_lot',
  z.object({ id, lot_id: id, lot_no: optionalLabel, expiry: day.nullish(), reason: prose.optional() }),
  z.object({ id, lot_id: id, qty: z.number() }),
);

const movement = z.object({
  id: z.number(),
  at: instant,
  type: z.enum(['in', 'sale', 'return', 'destroy', 'adjust', 'online']),
  source: z.enum(['goods_in', 'goods_out', 'stock_check', 'sale', 'lot_correction']),
  qty: z.number(),
  lot_no: z.string().nullable(),
  expiry: day.nullable(),
  /** Null for a colleague's sale, of which staff learn only what left the shelf. */
  document: z
    .object({
      id,
      number: z.string().nullable(),
      user_name: z.string().nullable(),
      reason: z.string().nullable(),
    })
    .nullable(),
});
export type Movement = z.infer<typeof movement>;

export const productMovements = pagedRpc(
  'product_movements',
  { product_id: id, lot_id: id.optional() },
  movement,
);

/** The warnings that the phone can't work out from its copy of the stock. Staff have none. */
export const ownerWarnings = rpc(
  'owner_warnings',
  z.object({}),
  z.object({ flagged: z.number(), rx_review: z.boolean() }),
);

export const productRefusals = {
  barcode_taken: z.object({ barcode: z.string(), name: z.string() }),
  unit_fixed: z.object({ unit: z.string() }),
  product_in_use: noDetails,
  correction_unchanged: noDetails,
  correction_blank: noDetails,
  correction_of_empty_lot: noDetails,
  correction_of_reserved_lot: noDetails,
};
