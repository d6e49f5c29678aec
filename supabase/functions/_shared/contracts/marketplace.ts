import { z } from 'zod';

/** An approved supplier with the caller's tier. Without a tier the percent is 0. */
export const seller = z.object({
  supplier_id: z.string(),
  supplier_name: z.string(),
  delivery_days: z.number(),
  percent: z.number(),
  tier_name: z.string().nullable(),
});
export type Seller = z.infer<typeof seller>;

/** A catalog item as the caller can buy it. `price` is the list price of one `unit`. */
export const offer = seller.extend({
  id: z.string(),
  name: z.string(),
  ingredient: z.string(),
  strength: z.string(),
  maker: z.string(),
  reg_no: z.string().nullable(),
  rx: z.boolean(),
  packing: z.string(),
  unit: z.string(),
  pack_size: z.number().nullable(),
  base_unit: z.string().nullable(),
  price: z.number(),
  in_stock: z.boolean(),
  min_order_qty: z.number(),
});
export type Offer = z.infer<typeof offer>;
