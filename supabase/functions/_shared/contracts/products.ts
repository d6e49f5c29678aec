import { z } from 'zod';

import { rpc } from './contract.ts';
import { id, label, optionalLabel, positiveQuantity, prose, quantity, unitPrice } from './fields.ts';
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

export const productRefusals = {
  barcode_taken: z.object({ barcode: z.string(), name: z.string() }),
  unit_fixed: z.object({ unit: z.string() }),
  product_in_use: noDetails,
};
