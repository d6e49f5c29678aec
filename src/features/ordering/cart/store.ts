import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';

import { type Cart, supplierCart, type Wanted, withQuantities } from './cart';

export const useCarts = createSavedStore('carts', z.object({ carts: z.array(supplierCart) }), () => ({
  carts: [],
}));

function changeCarts(change: (carts: Cart[]) => Cart[]) {
  useCarts.setState(({ carts }) => ({ carts: change(carts).filter(({ lines }) => lines.length > 0) }));
}

/** Sets each offer's quantity in its supplier's cart, so doing it twice doubles nothing. Zero removes. */
export const setCartQuantities = (wanted: readonly Wanted[]) =>
  changeCarts((carts) => withQuantities(carts, wanted, randomUUID));

export function removeFromCarts(itemIds: readonly string[]) {
  const unwanted = new Set(itemIds);
  changeCarts((carts) =>
    carts.map((cart) => ({ ...cart, lines: cart.lines.filter(({ id }) => !unwanted.has(id)) })),
  );
}

/** How many of a catalog item are in the cart, or 0. */
export const useCartQty = (itemId: string) =>
  useCarts(({ carts }) => carts.flatMap(({ lines }) => lines).find(({ id }) => id === itemId)?.qty ?? 0);
