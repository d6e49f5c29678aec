import { z } from 'zod';

import { edge, pagedRpc, rpc } from './contract.ts';
import {
  amount,
  day,
  id,
  instant,
  label,
  linesOf,
  optionalLabel,
  positiveQuantity,
  prose,
  quantity,
  taxCode,
  unitPrice,
} from './fields.ts';
import { noDetails } from './refusal.ts';

const stockDocument = z.object({ id, number: z.string(), at: instant });

/** What every stock document shows in its history. A deleted author has no name. */
export const documentSummary = stockDocument.extend({
  user_name: z.string().nullable(),
  line_count: z.number(),
});
export type DocumentSummary = z.infer<typeof documentSummary>;

export const documentLine = z.object({
  line_no: z.number(),
  product_id: id,
  name: z.string(),
  unit: z.string(),
  lot_no: z.string().nullable(),
  expiry: day.nullable(),
});
export type DocumentLine = z.infer<typeof documentLine>;

const goodsIn = stockDocument.extend({
  invoice_no: z.string(),
  supplier_name: z.string().nullable(),
  tax_code: z.string().nullable(),
  opening: z.boolean(),
  purchase_order_id: id.nullable(),
  total: z.number(),
  voided_at: instant.nullable(),
  void_reason: z.string().nullable(),
});

/** Lines with equal content make one product. From staff, the price and the pack are dropped. */
export const newProduct = z.object({
  name: label,
  unit: label,
  ingredient: prose.nullish(),
  strength: prose.nullish(),
  maker: prose.nullish(),
  barcode: optionalLabel,
  reg_no: optionalLabel,
  sell_price: unitPrice.nullish(),
  min_stock: quantity.nullish(),
  rx: z.boolean().optional(),
  is_medicine: z.boolean().optional(),
  pack: z
    .object({ name: label, size: positiveQuantity, price: unitPrice, barcode: optionalLabel })
    .optional(),
});

export const postGoodsIn = edge(
  'post_goods_in',
  z.object({
    id,
    invoice_no: optionalLabel,
    supplier_name: optionalLabel,
    tax_code: taxCode.nullish(),
    opening: z.boolean().nullish(),
    purchase_order_id: id.nullish(),
    lines: linesOf(
      z.object({
        product_id: id.nullish(),
        new_product: newProduct.nullish(),
        catalog_item_id: id.nullish(),
        units_per_pack: positiveQuantity.nullish(),
        lot_no: optionalLabel,
        expiry: day.nullish(),
        /** Base units that are paid for. `free_qty` comes on top. */
        qty: quantity,
        free_qty: quantity.nullish(),
        amount,
      }),
    ),
  }),
  goodsIn,
);

export const voidGoodsIn = rpc('void_goods_in', z.object({ id, reason: prose }), goodsIn);

const goodsInSummary = goodsIn.extend(documentSummary.shape);
export type GoodsInSummary = z.infer<typeof goodsInSummary>;

export const goodsInHistory = pagedRpc('goods_in_history', { query: prose.optional() }, goodsInSummary);

export const goodsInDetail = rpc(
  'goods_in_detail',
  z.object({ id }),
  goodsInSummary.extend({
    order_number: z.string().nullable(),
    actions: z.array(z.literal('void')),
    lines: z.array(documentLine.extend({ qty: z.number(), free_qty: z.number(), amount: z.number() })),
  }),
);
export type GoodsIn = z.infer<typeof goodsInDetail.output>;

const deliveryHead = z.object({ id, number: z.string(), supplier_name: z.string() });

export const deliveriesToReceive = rpc(
  'deliveries_to_receive',
  z.object({}),
  z.object({ orders: z.array(deliveryHead.extend({ total: z.number() })) }),
);

export const deliveredItem = z.object({
  catalog_item_id: id,
  name: z.string(),
  maker: z.string(),
  packing: z.string(),
  unit: z.string(),
  pack_size: z.number().nullable(),
  base_unit: z.string().nullable(),
  ingredient: z.string(),
  strength: z.string(),
  reg_no: z.string().nullable(),
  old_reg_no: z.string().nullable(),
  barcode: z.string().nullable(),
  rx: z.boolean(),
  confirmed_qty: z.number(),
  /** The confirmed quantity's cost after its share of the order's discount. */
  amount: z.number(),
  /** The remembered link, if there is one. */
  product_id: id.nullable(),
  units_per_pack: z.number().nullable(),
});
export type DeliveredItem = z.infer<typeof deliveredItem>;

const delivery = deliveryHead.extend({
  percent: z.number(),
  goods_in_id: id.nullable(),
  lines: z.array(deliveredItem),
});

export const deliveryDetail = rpc('delivery_detail', z.object({ id }), delivery);

const knownSupplier = z.object({
  name: z.string(),
  tax_code: z.string().nullable(),
  used_before: z.boolean(),
});
export type KnownSupplier = z.infer<typeof knownSupplier>;

export const knownSuppliers = rpc(
  'known_suppliers',
  z.object({ query: prose }),
  z.object({ suppliers: z.array(knownSupplier) }),
);

export const findInvoice = rpc(
  'find_invoice',
  z.object({ invoice_no: prose, supplier_name: prose }),
  z.object({ receipt: goodsIn.nullable() }),
);

/** Counted from 1, in the order sent. */
export const refusedLine = z.object({ line_no: z.number() });

export const goodsRefusals = {
  product_gone: refusedLine,
  lot_required: refusedLine,
  more_than_confirmed: refusedLine,
  order_not_shipped: noDetails,
  already_received: noDetails,
  stock_has_left: noDetails,
};
