import { z } from 'zod';

import { pharmacy } from './account.ts';
import { pagedRpc, rpc } from './contract.ts';
import { id, label, optionalLabel, positiveQuantity, prose, tierPercent, unitPrice } from './fields.ts';

const catalogItem = z.object({
  id,
  name: z.string(),
  code: z.string().nullable(),
  ingredient: z.string(),
  strength: z.string(),
  reg_no: z.string().nullable(),
  rx: z.boolean(),
  maker: z.string(),
  packing: z.string(),
  barcode: z.string().nullable(),
  unit: z.string(),
  pack_size: z.number().nullable(),
  base_unit: z.string().nullable(),
  price: z.number(),
  in_stock: z.boolean(),
  min_order_qty: z.number(),
  archived: z.boolean(),
});
export type OwnItem = z.infer<typeof catalogItem>;

const ownCatalogFilter = z.enum(['listed', 'in_stock', 'out_of_stock', 'unknown_pack', 'archived']);
export type OwnCatalogFilter = z.infer<typeof ownCatalogFilter>;

export const listOwnCatalog = pagedRpc(
  'list_own_catalog',
  { filter: ownCatalogFilter.optional(), query: prose.optional() },
  catalogItem,
);

export const countOwnCatalog = rpc('count_own_catalog', z.object({}), z.record(ownCatalogFilter, z.number()));

/** `in_use` is ordered, or linked to a pharmacy's product: from then on its pack is fixed. */
const itemWithUse = catalogItem.extend({ ordered: z.boolean(), in_use: z.boolean() });
export type ItemWithUse = z.infer<typeof itemWithUse>;

export const catalogItemDetail = rpc('catalog_item_detail', z.object({ id }), itemWithUse);

export const itemFields = z.object({
  id,
  name: label,
  code: optionalLabel,
  ingredient: prose,
  strength: prose,
  reg_no: optionalLabel,
  rx: z.boolean(),
  maker: prose,
  packing: prose,
  barcode: optionalLabel,
  unit: label,
  pack_size: positiveQuantity.nullable(),
  base_unit: optionalLabel,
  price: unitPrice,
  in_stock: z.boolean(),
  min_order_qty: positiveQuantity,
});

const itemChanges = itemFields.extend({ archived: z.boolean() }).partial().required({ id: true });

export const addCatalogItem = rpc(
  'add_catalog_item',
  itemChanges.required({ name: true, price: true }),
  catalogItem,
);

export const updateCatalogItem = rpc('update_catalog_item', itemChanges, catalogItem);

export const removeCatalogItem = rpc(
  'remove_catalog_item',
  z.object({ id }),
  z.object({ id, archived: z.boolean() }),
);

const tier = z.object({ id, name: z.string(), percent: z.number() });
const countedTier = tier.extend({ pharmacy_count: z.number() });
export type Tier = z.infer<typeof countedTier>;

export const listTiers = rpc('list_tiers', z.object({}), z.object({ tiers: z.array(countedTier) }));

export const saveTier = rpc('save_tier', z.object({ id, name: label, percent: tierPercent }), tier);

export const deleteTier = rpc('delete_tier', z.object({ id }), tier);

const assignment = z.object({ pharmacy_id: id, tier_id: id.nullable() });

export const assignTier = rpc('assign_tier', assignment, assignment);

const customer = pharmacy
  .pick({ id: true, name: true, license_no: true, district: true, province: true })
  .extend({ tier_id: id.nullable(), order_count: z.number() });
export type Customer = z.infer<typeof customer>;

export const listCustomers = pagedRpc(
  'list_customers',
  { query: prose.optional(), tier: id.or(z.literal('none')).optional() },
  customer,
);

const namedItem = z.object({ name: z.string() });

export const catalogRefusals = { code_taken: namedItem, pack_fixed: namedItem };
