import type { Report } from '@contracts/reports';
import { sum } from '@rules/money';

/** To one decimal, and null where there is nothing to compare with. */
export const percentage = (part: number, whole: number) =>
  whole === 0 ? null : Math.round((1000 * part) / whole) / 10 || 0;

/** What the products beyond the listed ones took. */
export const otherProductsRevenue = ({ total, products }: Report) =>
  total.revenue - sum(products.map(({ revenue }) => revenue));
