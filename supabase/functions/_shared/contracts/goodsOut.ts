import { z } from 'zod';

import { pagedRpc, rpc } from './contract.ts';
import { id, linesOf, optionalLabel, positiveQuantity, prose } from './fields.ts';
import { documentLine, documentSummary } from './goods.ts';

export const goodsOutKind = z.enum(['return', 'destroy', 'loss']);
export type GoodsOutKind = z.infer<typeof goodsOutKind>;

const goodsOut = documentSummary.extend({
  kind: goodsOutKind,
  reason: z.string(),
  supplier_name: z.string().nullable(),
  /** At cost. */
  total: z.number(),
});

export const postGoodsOut = rpc(
  'post_goods_out',
  z.object({
    id,
    kind: goodsOutKind,
    reason: prose,
    supplier_name: optionalLabel,
    lines: linesOf(z.object({ lot_id: id, qty: positiveQuantity })),
  }),
  goodsOut,
);

export const goodsOutHistory = pagedRpc('goods_out_history', {}, goodsOut);

export const goodsOutDetail = rpc(
  'goods_out_detail',
  z.object({ id }),
  goodsOut.extend({ lines: z.array(documentLine.extend({ qty: z.number(), value: z.number() })) }),
);

export const reservingOrders = rpc(
  'reserving_orders',
  z.object({ lot_id: id }),
  z.object({ references: z.array(z.string()) }),
);

export const goodsOutRefusals = {
  lot_short: z.object({ lots: z.array(z.object({ lot_id: id, unreserved: z.number() })) }),
};
