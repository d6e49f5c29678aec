import { z } from 'zod';

import { edge, pagedRpc, rpc } from './contract.ts';
import { id, instant, label, linesOf, optionalLabel, positiveQuantity, prose } from './fields.ts';
import { noDetails } from './refusal.ts';
import { payType } from './sales.ts';

const status = z.enum(['new', 'accepted', 'ready', 'completed', 'rejected', 'expired']);

const line = z.object({
  line_no: z.number(),
  barcode: z.string().nullable(),
  name: z.string(),
  qty: z.number(),
  product_name: z.string().nullable(),
  matched_by_hand: z.boolean(),
  unit: z.string().nullable(),
  price: z.number().nullable(),
  /** In the line's unit, while the order is new. */
  available: z.number().nullable(),
  /** What stops a new order from being accepted. */
  obstacle: z.enum(['unknown', 'prescription', 'no_price', 'short']).nullable(),
  /** The lots held for it, which are the ones to take from the shelf. */
  lots: z.array(
    z.object({
      lot_no: z.string().nullable(),
      expiry: z.string().nullable(),
      qty: z.number(),
      unit: z.string(),
    }),
  ),
});
export type OnlineOrderLine = z.infer<typeof line>;

const onlineOrder = z.object({
  id,
  external_ref: z.string(),
  contact_name: z.string(),
  distance_km: z.number(),
  deadline: instant,
  status,
  reason: z.string().nullable(),
  delivered: z.boolean(),
  sale_id: id.nullable(),
  created_at: instant,
  items: z.array(line),
  total: z.number(),
  actions: z.array(status),
});
export type OnlineOrder = z.infer<typeof onlineOrder>;

export const receiveOnlineOrder = rpc(
  'receive_online_order',
  z.object({
    pharmacy_id: id,
    external_ref: label,
    contact_name: label,
    distance_km: z.number().nonnegative(),
    deadline: instant,
    items: linesOf(z.object({ barcode: optionalLabel, name: label, qty: positiveQuantity })),
  }),
  onlineOrder,
);

export const listOnlineOrders = pagedRpc('list_online_orders', { open: z.boolean() }, onlineOrder);

export const openOnlineOrders = rpc(
  'open_online_orders',
  z.object({}),
  z.object({ count: z.number(), next_deadline: instant.nullable() }),
);

export const matchOnlineItem = rpc(
  'match_online_item',
  z.object({ id, line_no: z.int(), product_id: id, pack_id: id.nullish() }),
  onlineOrder,
);

export const onlineOrderTransition = edge(
  'online_order_transition',
  z.object({
    id,
    to: status,
    reason: prose.nullish(),
    pay_type: payType.nullish(),
    delivered: z.boolean().nullish(),
  }),
  onlineOrder,
);

export const onlineOrderRefusals = {
  online_orders_off: noDetails,
  online_order_moved_on: z.object({ status }),
  online_order_blocked: z.object({
    lines: z.array(line.pick({ name: true, obstacle: true, available: true })),
  }),
};
