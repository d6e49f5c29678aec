import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { createSavedStore } from '@/store/drafts';
import type { PlacedOrder } from '@contracts/marketplace';

import {
  type Cart,
  type CartLine,
  lessOrdered,
  supplierCart,
  type OfferSelection,
  applySelections,
  withRestored,
} from './cart';

const sentOrder = z.object({
  id: z.string(),
  number: z.string(),
  total: z.number(),
  supplier_name: z.string(),
});
export type SentOrder = z.infer<typeof sentOrder>;

/** A cart per supplier, and the orders whose success she has yet to see. */
export const useCarts = createSavedStore(
  'carts',
  z.object({ carts: z.array(supplierCart), sent: z.array(sentOrder) }),
  () => ({ carts: [], sent: [] }),
);

const withLines = (carts: Cart[]) => carts.filter(({ lines }) => lines.length > 0);

export function changeCarts(change: (carts: Cart[]) => Cart[]) {
  useCarts.setState(({ carts }) => ({ carts: withLines(change(carts)) }));
}

const changeLines = (change: (lines: CartLine[]) => CartLine[]) =>
  changeCarts((carts) => carts.map((cart) => ({ ...cart, lines: change(cart.lines) })));

/** Sets each offer's quantity in its supplier's cart, so doing it twice doubles nothing. Zero removes. */
export const setCartQuantities = (selections: readonly OfferSelection[]) =>
  changeCarts((carts) => applySelections(carts, selections, randomUUID));

export const setLineQty = (itemId: string, qty: number) =>
  changeLines((lines) => lines.map((line) => (line.id === itemId ? { ...line, qty } : line)));

export const setNote = (supplierId: string, note: string) =>
  changeCarts((carts) => carts.map((cart) => (cart.supplier_id === supplierId ? { ...cart, note } : cart)));

/** Returns the way to undo it. */
export function removeFromCarts(itemIds: readonly string[]): () => void {
  const unwanted = new Set(itemIds);
  const before = useCarts.getState().carts;
  changeLines((lines) => lines.filter(({ id }) => !unwanted.has(id)));
  return () => changeCarts((carts) => withRestored(carts, before, unwanted));
}

/** Takes an order that went through out of its cart. Hearing of it a second time changes nothing. */
export function settleOrder(order: PlacedOrder) {
  const { carts, sent } = useCarts.getState();
  const ordered = carts.find(({ order_id }) => order_id === order.id);
  if (!ordered) return;
  useCarts.setState({
    carts: withLines(carts.map((cart) => (cart === ordered ? lessOrdered(cart, order, randomUUID()) : cart))),
    sent: [sentOrder.parse({ ...order, supplier_name: ordered.supplier_name }), ...sent],
  });
}

export const dismissSent = () => useCarts.setState({ sent: [] });

export const useCart = (supplierId: string) =>
  useCarts(({ carts }) => carts.find(({ supplier_id }) => supplier_id === supplierId));

export const useCartLine = (itemId: string) =>
  useCarts(({ carts }) => carts.flatMap(({ lines }) => lines).find(({ id }) => id === itemId));

/** How many of a catalog item are in the cart, or 0. */
export const useCartQty = (itemId: string) => useCartLine(itemId)?.qty ?? 0;

/** Which items each cart holds. It is selected as text, so a changed quantity or note doesn't render its user. */
export function useCartOutline() {
  const outline = useCarts(
    useShallow(({ carts }) =>
      carts.map(({ supplier_id, lines }) => [supplier_id, ...lines.map(({ id }) => id)].join()),
    ),
  );
  return outline
    .map((ids) => ids.split(','))
    .map(([supplierId = '', ...itemIds]) => ({ supplierId, itemIds }));
}
