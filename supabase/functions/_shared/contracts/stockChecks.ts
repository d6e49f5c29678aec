import { z } from 'zod';

import { edge, pagedRpc, rpc } from './contract.ts';
import { id, instant, linesOf, quantity } from './fields.ts';
import { documentLine, documentSummary } from './goods.ts';
import { LIMITS } from './limits.ts';
import { postedOrFlagged, queueFields } from './queue.ts';

const stockCheck = documentSummary.extend({
  gap_count: z.number(),
  /** The lots whose count couldn't be posted. */
  recount: z.array(id),
  /** The adjustments at cost: negative when stock was missing. */
  value: z.number(),
});
export type StockCheck = z.infer<typeof stockCheck>;

export const postStockCheck = edge(
  'post_stock_check',
  z.object({
    ...queueFields,
    lines: linesOf(z.object({ lot_id: id, counted: quantity, counted_at: instant }), LIMITS.stockCheckLines),
  }),
  postedOrFlagged(stockCheck),
);

export const stockCheckHistory = pagedRpc('stock_check_history', {}, stockCheck);

export const stockCheckDetail = rpc('stock_check_detail', z.object({ id }), stockCheck);

/** A recount is needed when `counted` is below what `reserved_for` holds, or conflicts with later movements. */
const judgedCount = z.object({ counted: z.number(), reserved_for: z.array(z.string()) });
export type JudgedCount = z.infer<typeof judgedCount>;

const countedLot = documentLine.extend({
  ...judgedCount.shape,
  system_qty: z.number(),
  result: z.enum(['posted', 'superseded', 'recount']),
  value: z.number(),
});
export type CountedLot = z.infer<typeof countedLot>;

export const countedLots = pagedRpc('counted_lots', { id, only_gaps: z.boolean().optional() }, countedLot);

export const lotsToRecount = rpc(
  'lots_to_recount',
  z.object({}),
  z.object({ lots: z.array(judgedCount.extend({ lot_id: id })) }),
);
