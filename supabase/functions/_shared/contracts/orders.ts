import { z } from 'zod';

import { edge } from './contract.ts';
import { id, instant, linesOf, positiveQuantity, prose, quantity, tierPercent, unitPrice } from './fields.ts';
import { noDetails } from './refusal.ts';

export const purchaseOrderStatus = z.enum([
  'sent',
  'confirmed',
  'shipped',
  'delivered',
  'rejected',
  'cancelled',
]);
export type PurchaseOrderStatus = z.infer<typeof purchaseOrderStatus>;

export const purchaseOrder = z.object({
  id,
  number: z.string(),
  pharmacy_id: id,
  supplier_id: id,
  status: purchaseOrderStatus,
  tier_name: z.string().nullable(),
  percent: z.number(),
  subtotal: z.number(),
  discount: z.number(),
  total: z.number(),
  ordered_total: z.number(),
  delivery_days: z.number(),
  note: z.string().nullable(),
  received_at: instant.nullable(),
  created_at: instant,
  updated_at: instant,
  actions: z.array(z.enum([...purchaseOrderStatus.options, 'receive'])),
});
export type PurchaseOrder = z.infer<typeof purchaseOrder>;

export const placePurchaseOrder = edge(
  'place_purchase_order',
  z.object({
    id,
    supplier_id: id,
    percent: tierPercent,
    note: prose.nullish(),
    lines: linesOf(z.object({ catalog_item_id: id, qty: positiveQuantity, price: unitPrice })),
  }),
  purchaseOrder,
);

export const purchaseOrderTransition = edge(
  'purchase_order_transition',
  z.object({
    id,
    to: purchaseOrderStatus,
    reason: prose.nullish(),
    lines: linesOf(z.object({ catalog_item_id: id, qty: quantity })).nullish(),
  }),
  purchaseOrder,
);

export const orderRefusals = {
  supplier_unavailable: noDetails,
  /** Today's tier, and today's terms of each line that can't be ordered as asked. A withdrawn item has no price. */
  offer_changed: z.object({
    percent: z.number(),
    tier_name: z.string().nullable(),
    lines: z.array(
      z.object({
        catalog_item_id: id,
        price: z.number().nullable(),
        in_stock: z.boolean(),
        min_order_qty: z.number().nullable(),
      }),
    ),
  }),
  more_than_ordered: noDetails,
  order_moved_on: z.object({ status: purchaseOrderStatus }),
};
