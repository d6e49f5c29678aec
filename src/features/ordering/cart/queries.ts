import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useCommand } from '@/hooks/useCommand';
import { useRead } from '@/hooks/useRead';
import { send } from '@/lib/send';
import { refreshSessionQuietly } from '@/store/session';
import type { InputOf } from '@contracts/contract';
import { LIMITS } from '@contracts/limits';
import { checkCarts } from '@contracts/marketplace';
import { placePurchaseOrder } from '@contracts/orders';
import { Refusal } from '@contracts/refusal';
import { cheaperOffers } from '@contracts/restock';
import { updatePharmacy } from '@contracts/settings';

import { repriced } from './cart';
import { changeCarts, settleOrder, useCarts } from './store';

/** Brings the carts to today's terms, and settles any whose order went through without our hearing of it. */
async function refreshCarts() {
  const { carts } = useCarts.getState();
  if (!carts.length) return null;
  const item_ids = carts.flatMap(({ lines }) => lines.map(({ id }) => id));
  const today = await send(checkCarts, { item_ids, order_ids: carts.map(({ order_id }) => order_id) });

  const offers = new Map(today.offers.map((offer) => [offer.id, offer]));
  const asked = new Set(item_ids);
  // By now a cart may be another one, even another user's.
  const checked = new Set(carts.map(({ order_id }) => order_id));
  changeCarts((now) =>
    now.map((cart) => (checked.has(cart.order_id) ? repriced(cart, offers, asked) : cart)),
  );
  today.placed.forEach(settleOrder);
  return null;
}

export const useCartRefresh = () =>
  useQuery({ queryKey: ['carts'], queryFn: refreshCarts, initialData: null, subscribed: useIsFocused() });

/** By item, where it is cheaper. Only as many items as one order holds are looked up. */
export function useSavings(itemIds: readonly string[]) {
  const { data } = useRead(
    cheaperOffers,
    { item_ids: itemIds.slice(0, LIMITS.documentLines) },
    { enabled: itemIds.length > 0, keepPrevious: true },
  );
  return new Map(data?.map((saving) => [saving.item_id, saving]));
}

/** Refusals that mean the cart is out of date. */
const STALE_CART = ['offer_changed', 'supplier_unavailable', 'id_reused'];

interface Checkout {
  orders: InputOf<typeof placePurchaseOrder>[];
  contact?: InputOf<typeof updatePharmacy>;
}

/** Places the orders in turn. One whose terms have changed stays in its cart, updated, and the rest go on. */
export function useCheckout(onDone: (refusal: Refusal | undefined) => void) {
  const saveContact = useCommand(updatePharmacy, { onSuccess: refreshSessionQuietly });
  const place = useCommand(placePurchaseOrder, {
    onSuccess: (order, { lines }) => settleOrder({ ...order, lines }),
  });

  return useMutation({
    mutationFn: async ({ orders, contact }: Checkout) => {
      if (contact) await saveContact.mutateAsync(contact);
      const refusals: Refusal[] = [];
      for (const order of orders) {
        await place.mutateAsync(order).catch((error: unknown) => {
          if (!(error instanceof Refusal && STALE_CART.includes(error.code))) throw error;
          refusals.push(error);
        });
      }
      if (refusals.length) await refreshCarts();
      // A reused id is no failure: the refresh has found the order that went through.
      return refusals.find(({ code }) => code !== 'id_reused');
    },
    onSuccess: onDone,
  });
}
