import { z } from 'zod';

import { edge, pagedRpc, rpc } from './contract.ts';
import {
  amount,
  day,
  id,
  instant,
  linesOf,
  optionalLabel,
  positiveQuantity,
  prose,
  unitPrice,
} from './fields.ts';
import { postedOrFlagged, queueFields } from './queue.ts';
import { noDetails } from './refusal.ts';

export const payType = z.enum(['cash', 'transfer', 'card']);
export type PayType = z.infer<typeof payType>;

const saleHead = z.object({
  id,
  number: z.string(),
  at: instant,
  channel: z.enum(['counter', 'online']),
  seller_name: z.string().nullable(),
  total: z.number(),
  pay_type: payType,
  status: z.enum(['done', 'voided']),
});

/** `qty` and `price` are in the line's `unit`; its lots are in base units, `unit_size` to each. */
const saleLine = z.object({
  line_no: z.number(),
  product_id: id,
  pack_id: id.nullable(),
  name: z.string(),
  unit: z.string(),
  unit_size: z.number(),
  qty: z.number(),
  price: z.number(),
  discount: z.number(),
  cart_discount: z.number(),
  total: z.number(),
  lots: z.array(
    z.object({ lot_id: id, lot_no: z.string().nullable(), expiry: day.nullable(), qty: z.number() }),
  ),
});
export type SaleLine = z.infer<typeof saleLine>;

export const sale = saleHead.extend({
  discount: z.number(),
  rx_seen: z.boolean(),
  prescriber: z.string().nullable(),
  prescription_code: z.string().nullable(),
  voided_at: instant.nullable(),
  void_reason: z.string().nullable(),
  lines: z.array(saleLine),
  actions: z.array(z.literal('void')),
});
export type Sale = z.infer<typeof sale>;

export const postSale = edge(
  'post_sale',
  z.object({
    ...queueFields,
    at: instant,
    pay_type: payType,
    discount: amount.nullish(),
    rx_seen: z.boolean().nullish(),
    prescriber: optionalLabel,
    prescription_code: optionalLabel,
    lines: linesOf(
      z.object({
        product_id: id,
        pack_id: id.nullish(),
        qty: positiveQuantity,
        price: unitPrice,
        discount: amount.nullish(),
        lots: z.array(z.object({ lot_id: id, qty: z.int().positive() })).nullish(),
      }),
    ),
  }),
  postedOrFlagged(sale),
);

export const voidSale = rpc(
  'void_sale',
  /** `in_count`: whether the goods were on the shelf when their lots were counted after the sale. */
  z.object({ id, reason: prose, in_count: z.boolean().nullish() }),
  sale,
);

export const saleDetail = rpc('sale_detail', z.object({ id }), sale.extend({ counted_since: z.boolean() }));

const saleSummary = saleHead.extend({ first_line: z.string(), line_count: z.number() });
export type SaleSummary = z.infer<typeof saleSummary>;

export const salesHistory = pagedRpc(
  'sales_history',
  { from: day, to: day, number: prose.optional() },
  saleSummary,
);

export const bestSellers = rpc('best_sellers', z.object({}), z.object({ product_ids: z.array(id) }));

const aboutLine = z.object({ line_no: z.number(), product_id: id, name: z.string() });

export const saleRefusals = {
  /** Quantities are in base units. */
  short_stock: z.object({
    products: z.array(
      z.object({
        product_id: id,
        name: z.string(),
        unit: z.string(),
        wanted: z.number(),
        available: z.number(),
      }),
    ),
  }),
  lot_expired: aboutLine,
  not_for_sale: aboutLine,
  prescription_required: aboutLine,
  price_changed: aboutLine.extend({ price: z.number() }),
  price_unknown: aboutLine,
  discount_too_large: noDetails,
  sale_too_old: noDetails,
  author_removed: noDetails,
  too_late_to_void: noDetails,
  counted_since: noDetails,
  already_resolved: noDetails,
  /** The phone's own: it sends nothing that it could not save first. */
  not_saved: noDetails,
};
