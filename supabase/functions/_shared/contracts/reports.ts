import { z } from 'zod';

import { rpc } from './contract.ts';
import { day, id, wholeNumber } from './fields.ts';
import { LIMITS } from './limits.ts';
import { payType } from './sales.ts';

const takings = z.object({ revenue: z.number(), sale_count: z.number() });
export type Takings = z.infer<typeof takings>;

/** `profit` is revenue less the cost of the lots sold. Staff get null. */
const figures = takings.extend({ profit: z.number().nullable() });
export type Figures = z.infer<typeof figures>;

/** Its lists leave out whatever had no sales. */
const report = z.object({
  from: day,
  to: day,
  /** Whose sales these are; null for everyone's. */
  seller_name: z.string().nullable(),
  total: figures,
  /** The period just before, of as many whole months or else as many days. */
  before: takings.extend({ from: day, to: day }),
  days: z.array(figures.extend({ day })),
  /** One row without id and name stands for everyone whose data was deleted. */
  employees: z.array(figures.extend({ id: id.nullable(), name: z.string().nullable() })),
  pay_types: z.array(figures.extend({ pay_type: payType })),
  /** The part of the total that came from online orders. */
  online: figures.nullable(),
  products: z.array(
    z.object({
      id,
      name: z.string(),
      strength: z.string(),
      maker: z.string(),
      unit: z.string(),
      qty: z.number(),
      revenue: z.number(),
    }),
  ),
});
export type Report = z.infer<typeof report>;

export const salesReport = rpc(
  'sales_report',
  z.object({
    from: day,
    to: day,
    /** One employee's sales. Staff get their own, whatever this says. */
    user_id: id.optional(),
    /** How many top products to list; ten if left out. */
    products: wholeNumber('products', 1, LIMITS.reportProducts).optional(),
  }),
  report,
);
