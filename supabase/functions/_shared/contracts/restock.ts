import { z } from 'zod';

import { rpc } from './contract.ts';
import { id, instant, linesOf, positiveQuantity } from './fields.ts';
import { offer } from './marketplace.ts';

/** Days that stock should last once it has arrived. */
export const COVERS = [7, 14, 30] as const;

export const cover = z.literal(COVERS);
export type Cover = z.infer<typeof cover>;
export const DEFAULT_COVER: Cover = 14;

/** A product with how fast it goes and how much there is, all in its `unit`. */
const outlook = z.object({
  id: z.string(),
  name: z.string(),
  strength: z.string(),
  unit: z.string(),
  min_stock: z.number(),
  daily_use: z.number(),
  /** The daily use is the imported estimate, and not yet from sales. */
  estimated: z.boolean(),
  days_left: z.number().nullable(),
  available: z.number(),
  /** Will expire before it can sell, and so is not part of `available`. */
  expiring: z.number(),
  on_order: z.number(),
});
export type Outlook = z.infer<typeof outlook>;

const suggestion = z.object({
  product: outlook,
  need: z.number(),
  linked: z.boolean(),
  /** Null when nobody has it in stock. `item_ids` are all the items that could have filled the need. */
  buy: z.object({ offer, qty: z.number(), item_ids: z.array(z.string()) }).nullable(),
});
export type Suggestion = z.infer<typeof suggestion>;

/** The most urgent of `total` products. An item in `chosen` is bought in place of its product's best offer. */
export const restockSuggestions = rpc(
  'restock_suggestions',
  z.object({ cover: cover.optional(), chosen: z.array(id).optional() }),
  z.object({ total: z.number(), lines: z.array(suggestion), overdue_order_ids: z.array(id) }),
);

const likelyItem = offer.extend({ same_code: z.boolean() });

export const likelyItems = rpc('likely_items', z.object({ product_id: id }), z.array(likelyItem));

const link = z.object({ product_id: id, catalog_item_id: id, units_per_pack: positiveQuantity });

export const linkItem = rpc('link_item', link, link);

export const unlinkItem = rpc('unlink_item', link.pick({ catalog_item_id: true }), z.object({}));

/** `unit_price` is for one base unit after her tier, and null where the pack size is unknown. */
const comparedOffer = z.object({ offer, unit_price: z.number().nullable(), qty: z.number() });
export type ComparedOffer = z.infer<typeof comparedOffer>;

const linkedItem = link
  .omit({ product_id: true })
  .extend({ name: z.string(), unit: z.string(), supplier_name: z.string() });
export type LinkedItem = z.infer<typeof linkedItem>;

const comparison = z.object({
  name: z.string(),
  unit: z.string(),
  product: outlook.nullable(),
  last_paid: z
    .object({ unit_price: z.number(), supplier_name: z.string().nullable(), at: instant })
    .nullable(),
  offers: z.array(comparedOffer),
  links: z.array(linkedItem),
});
export type Comparison = z.infer<typeof comparison>;

/** Cheapest first. Each offer's `qty` holds as much as `qty` of the item, or else what the product needs. */
export const compareOffers = rpc(
  'compare_offers',
  z.object({ product_id: id, item_id: id, qty: positiveQuantity, cover }).partial(),
  comparison,
);

const saving = z.object({ item_id: z.string(), supplier_name: z.string(), saving_percent: z.number() });
export type Saving = z.infer<typeof saving>;

export const cheaperOffers = rpc('cheaper_offers', z.object({ item_ids: linesOf(id) }), z.array(saving));

export const restockRefusals = {
  /** `name` is the other product's. */
  item_linked: z.object({ name: z.string() }),
};
