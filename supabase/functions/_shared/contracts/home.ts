import { z } from 'zod';

import { rpc } from './contract.ts';
import { headline } from './news.ts';
import { openOnlineOrders } from './onlineOrders.ts';

const summary = z.object({
  /** Revenue of the last seven days, today last. Staff get their own. */
  week: z.array(z.number()),
  sale_count: z.number(),
  has_products: z.boolean(),
  warnings: z.number(),
  to_restock: z.number(),
  to_receive: z.number(),
  flagged: z.number(),
  online_orders: openOnlineOrders.output,
  news: z.array(headline),
});
export type HomeSummary = z.infer<typeof summary>;

export const homeSummary = rpc('home_summary', z.object({}), summary);
