import { replaceEqualDeep } from '@tanstack/react-query';

import { LIMITS } from '@contracts/limits';
import type { Product } from '@contracts/stockCopy';
import { percentOf, sum } from '@rules/money';
import { type LotPick, lotPicker } from '@rules/picking';

import type { Cart, CartLine, Discount } from './cart';

export interface PricedLine extends CartLine {
  /** Undefined once the product has been deleted. */
  product: Product | undefined;
  unit: string;
  unitSize: number;
  price: number;
  off: number;
  amount: number;
  picks: LotPick[];
  /** Base units that the lots can give this line, once the earlier lines have had theirs. */
  picked: number;
  problem?: 'withdrawn' | 'no_price' | 'short';
}

/** What a discount takes off an amount: never more than all of it. */
export function discountOn(amount: number, discount: Discount): number {
  if (!discount) return 0;
  return Math.min(amount, discount.kind === 'percent' ? percentOf(amount, discount.value) : discount.value);
}

function priceLine(
  line: CartLine,
  product: Product | undefined,
  pick: ReturnType<typeof lotPicker>,
): PricedLine {
  const pack = product?.packs.find(({ id }) => id === line.pack_id);
  const unitSize = pack?.size ?? 1;
  const price = pack?.price ?? product?.sell_price ?? 0;
  const off = discountOn(line.qty * price, line.discount);
  const picks = pick(product?.lots ?? [], line.qty * unitSize);
  const picked = sum(picks.map(({ qty }) => qty));
  const unit = pack?.name ?? product?.unit ?? '';
  const priced = {
    ...line,
    product,
    unit,
    unitSize,
    price,
    off,
    amount: line.qty * price - off,
    picks,
    picked,
  };

  if (!product || product.archived || (line.pack_id && !pack)) return { ...priced, problem: 'withdrawn' };
  if (product.sell_price === null) return { ...priced, problem: 'no_price' };
  return picked < line.qty * unitSize ? { ...priced, problem: 'short' } : priced;
}

const lastPricedLines = new WeakMap<CartLine, PricedLine>();

/** Returns the previous object for `line` if it equals `pricedLine`, so that an unchanged row skips rendering. */
function reuseIfEqual(line: CartLine, pricedLine: PricedLine): PricedLine {
  const result = replaceEqualDeep(lastPricedLines.get(line), pricedLine);
  lastPricedLines.set(line, result);
  return result;
}

/** The cart at today's prices, with the lots that each line takes. */
export function priceCart(
  cart: Pick<Cart, 'lines' | 'discount'>,
  products: ReadonlyMap<string, Product>,
  today: string,
) {
  const pick = lotPicker(today);
  const lines = cart.lines.map((line) =>
    reuseIfEqual(line, priceLine(line, products.get(line.product_id), pick)),
  );
  const subtotal = sum(lines.map(({ amount }) => amount));
  const discount = discountOn(subtotal, cart.discount);
  return {
    lines,
    subtotal,
    discount,
    total: subtotal - discount,
    overLimit: sum(lines.map(({ qty, price }) => qty * price)) > LIMITS.amount,
  };
}

export type PricedCart = ReturnType<typeof priceCart>;

export const findLine = ({ lines }: PricedCart, lineKey: string | undefined) =>
  lines.find(({ key }) => key === lineKey);

export const canBePaid = ({ lines, overLimit }: PricedCart) =>
  lines.length > 0 && !overLimit && lines.every(({ problem }) => !problem);
