import { z } from 'zod';

import { pharmacy, supplier } from './account.ts';
import { edge, pagedRpc, rpc } from './contract.ts';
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
    lines: z.array(z.object({ catalog_item_id: id, qty: quantity })).nullish(),
  }),
  purchaseOrder,
);

/** `to_receive` is shipped, or marked delivered by the supplier and not yet in stock. */
const orderFilter = z.enum([...purchaseOrderStatus.options, 'to_receive']);
export type OrderFilter = z.infer<typeof orderFilter>;

const listedOrder = purchaseOrder
  .pick({ id: true, number: true, status: true, total: true, created_at: true, received_at: true })
  .extend({
    /** The supplier to a pharmacy, and the pharmacy to a supplier. */
    other_party: z.string(),
    line_count: z.number(),
    overdue: z.boolean(),
  });
export type ListedOrder = z.infer<typeof listedOrder>;

export const listPurchaseOrders = pagedRpc(
  'list_purchase_orders',
  { filter: orderFilter.nullish(), query: prose.optional() },
  listedOrder,
);

export const countPurchaseOrders = rpc(
  'count_purchase_orders',
  z.object({}),
  z.record(z.enum([...orderFilter.options, 'open']), z.number()),
);

const orderedLine = z.object({
  catalog_item_id: id,
  name: z.string(),
  code: z.string().nullable(),
  strength: z.string(),
  maker: z.string(),
  packing: z.string(),
  unit: z.string(),
  pack_size: z.number().nullable(),
  base_unit: z.string().nullable(),
  price: z.number(),
  qty: z.number(),
  confirmed_qty: z.number().nullable(),
  received_qty: z.number().nullable(),
  free_qty: z.number(),
});
export type OrderedLine = z.infer<typeof orderedLine>;

const trailStep = z.object({
  step: z.enum([...purchaseOrderStatus.options, 'received']),
  at: instant,
  user_name: z.string().nullable(),
  reason: z.string().nullable(),
});
export type TrailStep = z.infer<typeof trailStep>;

const fullOrder = purchaseOrder.extend({
  overdue: z.boolean(),
  /** The Goods In that received it. A supplier is not told. */
  goods_in_id: id.nullable(),
  pharmacy: pharmacy.pick({
    name: true,
    license_no: true,
    address: true,
    district: true,
    province: true,
    phone: true,
  }),
  supplier: supplier.pick({ name: true, tax_code: true, address: true, phone: true, approved: true }),
  lines: z.array(orderedLine),
  trail: z.array(trailStep),
});
export type FullOrder = z.infer<typeof fullOrder>;

export const purchaseOrderDetail = rpc('purchase_order_detail', z.object({ id }), fullOrder);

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
