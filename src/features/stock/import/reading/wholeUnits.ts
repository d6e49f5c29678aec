import { LIMITS } from '@contracts/limits';
import { shareOf } from '@rules/money';

import type { SheetProduct } from './readProducts';
import { isNear, TOLERANCE } from './stockOf';

/** One of the sheet's units holds `size` of this `unit`. */
export interface SmallerUnit {
  unit: string;
  size: number;
}

/** What a figure with two decimals may be off by: 1.33 boxes of 30 are 40 and not 39.9. */
const ROUNDING_ERROR = 0.005;

export const wholeOf = (qty: number) => (isNear(qty, Math.round(qty)) ? Math.round(qty) : Math.floor(qty));

export const isWhole = ({ lots }: SheetProduct) => lots.every(({ qty }) => isNear(qty, wholeOf(qty)));

/** The largest `size` that keeps every quantity of the product within its limit. */
export const largestSize = ({ lots, packs, min_stock }: SheetProduct) =>
  Math.floor(
    LIMITS.quantity / Math.max(1, min_stock, ...lots.map(({ qty }) => qty), ...packs.map(({ size }) => size)),
  );

/** The sheet's unit becomes a pack, which keeps its price and barcode. */
export function inSmallerUnit(product: SheetProduct, { unit, size }: SmallerUnit): SheetProduct {
  const { sell_price, barcode } = product;
  const scaled = (qty: number) =>
    isNear(qty * size, Math.round(qty * size), Math.max(TOLERANCE, ROUNDING_ERROR * size))
      ? Math.round(qty * size)
      : qty * size;
  return {
    ...product,
    unit,
    barcode: sell_price ? null : barcode,
    sell_price: (sell_price && shareOf(sell_price, 1, size)) || null,
    min_stock: scaled(product.min_stock),
    packs: [
      ...(sell_price ? [{ name: product.unit, size, price: sell_price, barcode }] : []),
      ...product.packs.map((pack) => ({ ...pack, size: pack.size * size })),
    ],
    lots: product.lots.map((lot) => ({ ...lot, qty: scaled(lot.qty), cost: lot.cost / size })),
  };
}
