import { z } from 'zod';

import { type Offer, offer, type PlacedOrder, type Seller, seller } from '@contracts/marketplace';
import { orderTotals, sum } from '@rules/money';

const line = offer
  .pick({
    id: true,
    name: true,
    strength: true,
    maker: true,
    packing: true,
    unit: true,
    pack_size: true,
    base_unit: true,
    price: true,
    in_stock: true,
    min_order_qty: true,
  })
  .extend({
    qty: z.number(),
    /** The price at which she chose it, once the supplier has changed that. */
    old_price: z.number().optional(),
    withdrawn: z.boolean().optional(),
  });
export type CartLine = z.infer<typeof line>;

export const supplierCart = seller.extend({
  /** The id its order will have. It is kept until the server answers, so a retry can't order twice. */
  order_id: z.string(),
  note: z.string(),
  lines: z.array(line),
  old_percent: z.number().optional(),
});
export type Cart = z.infer<typeof supplierCart>;

export interface OfferSelection {
  offer: Offer;
  qty: number;
}

/** Adds up the quantities of an item that is selected more than once. */
export function mergeSelections(selections: readonly OfferSelection[]): OfferSelection[] {
  const byItem = new Map<string, OfferSelection>();
  for (const { offer, qty } of selections)
    byItem.set(offer.id, { offer, qty: qty + (byItem.get(offer.id)?.qty ?? 0) });
  return [...byItem.values()];
}

/** What she chose on stays the old value through any number of changes, until it is true again. */
const oldValue = (chosenOn: number, now: number) => (chosenOn === now ? undefined : chosenOn);

const withSeller = (cart: Cart, terms: Seller): Cart => ({
  ...cart,
  ...terms,
  old_percent: oldValue(cart.old_percent ?? cart.percent, terms.percent),
});

/** Sets quantities, on the terms of the offers given. Zero removes a line, and a cart goes with its last line. */
export function applySelections(
  carts: readonly Cart[],
  selections: readonly OfferSelection[],
  createOrderId: () => string,
) {
  const bySupplier = new Map(carts.map((cart) => [cart.supplier_id, cart]));
  const latestOfferBySupplier = new Map(selections.map(({ offer }) => [offer.supplier_id, offer]));
  for (const [supplierId, latestOffer] of latestOfferBySupplier) {
    const terms = seller.parse(latestOffer);
    const cart = bySupplier.get(supplierId) ?? { ...terms, order_id: createOrderId(), note: '', lines: [] };
    const lines = new Map(cart.lines.map((kept) => [kept.id, kept]));
    for (const { offer, qty } of selections) {
      if (offer.supplier_id !== supplierId) continue;
      if (qty > 0) lines.set(offer.id, line.parse({ ...offer, qty }));
      else lines.delete(offer.id);
    }
    bySupplier.set(supplierId, { ...withSeller(cart, terms), lines: [...lines.values()] });
  }
  return [...bySupplier.values()];
}

/** Puts the `removed` lines back where they were `before`, leaving every later change as it is. */
export function withRestored(carts: readonly Cart[], before: readonly Cart[], removed: ReadonlySet<string>) {
  const emptied = before.map((cart): Cart => ({ ...cart, lines: [] }));
  const bySupplier = new Map([...emptied, ...carts].map((cart) => [cart.supplier_id, cart]));
  return [...bySupplier.values()].map((cart, place) => {
    const kept = new Set(cart.lines.map(({ id }) => id));
    const earlier = before[place]?.lines.filter(({ id }) => removed.has(id) || kept.has(id)) ?? [];
    return {
      ...cart,
      lines: [...new Map([...earlier, ...cart.lines].map((each) => [each.id, each])).values()],
    };
  });
}

/** The cart on today's terms, remembering those she saw. `offers` lacks the items in `asked` that are withdrawn. */
export function repriced(cart: Cart, offers: ReadonlyMap<string, Offer>, asked: ReadonlySet<string>): Cart {
  const lines = cart.lines.map((kept) => {
    const today = offers.get(kept.id);
    if (!today) return asked.has(kept.id) ? { ...kept, withdrawn: true } : kept;
    return line.parse({
      ...today,
      qty: kept.qty,
      old_price: oldValue(kept.old_price ?? kept.price, today.price),
    });
  });
  const terms = seller.parse(cart.lines.map(({ id }) => offers.get(id)).find(Boolean) ?? cart);
  return { ...withSeller(cart, terms), lines };
}

/** What is left to order once `order` has gone through: whatever she added after sending it. */
export function lessOrdered(cart: Cart, order: PlacedOrder, order_id: string): Cart {
  const ordered = new Map(order.lines.map(({ catalog_item_id, qty }) => [catalog_item_id, qty]));
  const lines = cart.lines.map((kept) => ({ ...kept, qty: kept.qty - (ordered.get(kept.id) ?? 0) }));
  return { ...cart, order_id, lines: lines.filter(({ qty }) => qty > 0) };
}

export function problemOf({ withdrawn, in_stock, qty, min_order_qty }: CartLine) {
  if (withdrawn) return 'withdrawn';
  if (!in_stock) return 'out_of_stock';
  return qty < min_order_qty ? 'under_minimum' : undefined;
}

export const totalOf = (carts: readonly Cart[]) =>
  sum(carts.map(({ lines, percent }) => orderTotals(lines, percent).total));

/** The total of `selections` as one order per supplier, each with its own tier discount. */
export function calculateSelectionTotal(selections: readonly OfferSelection[]): number {
  const percentBySupplier = new Map(selections.map(({ offer }) => [offer.supplier_id, offer.percent]));
  const totals = [...percentBySupplier].map(([supplierId, percent]) => {
    const lines = selections
      .filter(({ offer }) => offer.supplier_id === supplierId)
      .map(({ offer, qty }) => ({ price: offer.price, qty }));
    return orderTotals(lines, percent).total;
  });
  return sum(totals);
}

export const lineCountOf = (carts: readonly Cart[]) => sum(carts.map(({ lines }) => lines.length));

/** The total on the terms she chose on, when a price or the tier has changed since. */
export function oldTotalOf({ lines, percent, old_percent }: Cart): number | undefined {
  if (old_percent === undefined && lines.every(({ old_price }) => old_price === undefined)) return undefined;
  const asChosen = lines.map(({ qty, price, old_price }) => ({ qty, price: old_price ?? price }));
  return orderTotals(asChosen, old_percent ?? percent).total;
}

/** The order for a cart, on the terms that the cart shows. */
export const orderFrom = ({ order_id, supplier_id, percent, note, lines }: Cart) => ({
  id: order_id,
  supplier_id,
  percent,
  note,
  lines: lines.map(({ id, qty, price }) => ({ catalog_item_id: id, qty, price })),
});
