import { z } from 'zod';

import { rpc } from './contract.ts';

const pack = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number(),
  price: z.number(),
  barcode: z.string().nullable(),
});
export type Pack = z.infer<typeof pack>;

const lot = z.object({
  id: z.string(),
  lot_no: z.string().nullable(),
  expiry: z.string().nullable(),
  qty_on_hand: z.number(),
  qty_reserved: z.number(),
  cost: z.number(),
});
export type Lot = z.infer<typeof lot>;

/** A product as the phone keeps it: packs smallest first, lots by expiry. */
export const product = z.object({
  id: z.string(),
  name: z.string(),
  ingredient: z.string(),
  strength: z.string(),
  maker: z.string(),
  unit: z.string(),
  barcode: z.string().nullable(),
  reg_no: z.string().nullable(),
  sell_price: z.number().nullable(),
  min_stock: z.number(),
  rx: z.boolean(),
  is_medicine: z.boolean(),
  archived: z.boolean(),
  packs: z.array(pack),
  lots: z.array(lot),
});
export type Product = z.infer<typeof product>;

/** Compiled, because a pharmacy's whole stock is validated at sign-in and at each start. */
export const productList = z.compile(z.array(product));

export const stockCursor = z.object({ version: z.number(), product_id: z.string() }).nullable();
export type StockCursor = z.infer<typeof stockCursor>;

export const stockChanges = rpc(
  'stock_changes',
  z.object({ after: stockCursor, shard: z.object({ index: z.number(), count: z.number() }).optional() }),
  z.object({
    products: productList,
    removed: z.array(z.string()),
    cursor: stockCursor,
    more: z.boolean(),
  }),
);
