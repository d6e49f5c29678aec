import { z } from 'zod';

import { pagedRpc, rpc } from './contract.ts';
import { id, linesOf, positiveQuantity, prose } from './fields.ts';
import { purchaseOrder, purchaseOrderDetail } from './orders.ts';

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

const shop = seller.extend({ item_count: z.number() });
export type Shop = z.infer<typeof shop>;

/** Suppliers that gave her a tier or have had her orders come first. `total` counts all that match. */
export const listShops = pagedRpc(
  'list_shops',
  { query: prose.optional() },
  shop.extend({ total: z.number() }),
);

export const shopDetail = rpc('shop_detail', z.object({ id }), shop);

const catalogFilter = z.enum(['all', 'bought', 'low', 'in_stock']);
export type CatalogFilter = z.infer<typeof catalogFilter>;

const foundOffer = offer.extend({
  /** The pharmacy's matching product. `low` means that `available` is below its restock target. */
  mine: z.object({ unit: z.string(), available: z.number(), low: z.boolean() }).nullable(),
  /** Of her product from any supplier, in its unit. Without one, of this item in the item's unit. */
  on_order: z.number(),
});
export type FoundOffer = z.infer<typeof foundOffer>;

/** One catalog, or all without a `supplier_id`. Names that start as the query does come first. */
export const searchOffers = pagedRpc(
  'search_offers',
  { supplier_id: id.optional(), query: prose.optional(), filter: catalogFilter.optional() },
  foundOffer,
);

const MOST_ITEMS_IN_CARTS = 10_000;

const placedOrder = purchaseOrder
  .pick({ id: true, number: true, total: true })
  .extend({ lines: z.array(z.object({ catalog_item_id: id, qty: z.number() })) });
export type PlacedOrder = z.infer<typeof placedOrder>;

export const checkCarts = rpc(
  'check_carts',
  z.object({ item_ids: linesOf(id, MOST_ITEMS_IN_CARTS), order_ids: linesOf(id) }),
  z.object({ offers: z.array(offer), placed: z.array(placedOrder) }),
);

export const orderOffers = rpc(
  'order_offers',
  z.object({ id }),
  z.object({ order: purchaseOrderDetail.output, offers: z.array(offer) }),
);

export const LINES_PER_LOOKUP = 50;

const candidate = offer.extend({ bought: z.boolean() });
export type Candidate = z.infer<typeof candidate>;

/** For each line, its likeliest medicines, each from the supplier where `qty` of it costs least. */
export const listCandidates = rpc(
  'list_candidates',
  z.object({ lines: linesOf(z.object({ words: prose, qty: positiveQuantity }), LINES_PER_LOOKUP) }),
  z.object({ candidates: z.array(z.array(candidate)) }),
);
