import { z } from 'zod';

import { addCatalogItem, itemFields } from './catalog.ts';
import { pagedRpc, rpc } from './contract.ts';
import { id, linesOf, optionalLabel } from './fields.ts';

/** `in_use` is ordered, or linked to a pharmacy's product: from then on its pack is fixed. */
const listedItem = addCatalogItem.output.extend({ old_reg_no: z.string().nullable(), in_use: z.boolean() });
export type ListedItem = z.infer<typeof listedItem>;

/** The whole catalog in large pages, archived items too. */
export const wholeCatalog = pagedRpc('whole_catalog', {}, listedItem);

const importedItem = itemFields.extend({ old_reg_no: optionalLabel });
const saved = z.object({ saved: z.number() });

export const addCatalogItems = rpc('add_catalog_items', z.object({ items: linesOf(importedItem) }), saved);

/** Changes only the fields that are given. */
export const changeCatalogItems = rpc(
  'change_catalog_items',
  z.object({ items: linesOf(importedItem.partial().extend({ id, archived: z.boolean().optional() })) }),
  saved,
);

export const importRefusals = { catalog_changed: z.object({}) };
