import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { create } from 'zustand';

import { now } from '@/lib/clock';
import { haptics } from '@/lib/haptics';
import { submitSale } from '@/store/queue';
import { useSession } from '@/store/session';
import { useShelf } from '@/store/shelf';
import { commonRefusals, refusedAs } from '@contracts/refusal';
import type { Sale } from '@contracts/sales';

import { putBack, startNewCart, useCart } from './cart';
import { repriceCart } from './pricedCart';
import type { PricedCart } from './pricing';
import { receiptOf } from '../receipts/receiptOf';

interface Payment {
  /** The cash handed over, when the seller entered it. */
  received: number | null;
  rx_seen: boolean;
  prescriber?: string | null;
  prescription_code?: string | null;
}

type Checkout =
  | { step: 'cart'; error?: unknown }
  | { step: 'paying' }
  | { step: 'sending'; cart: PricedCart; sale: Sale }
  | { step: 'sold'; sale: Sale; received: number | null };

export const useCheckout = create<Checkout>(() => ({ step: 'cart' }));

const moveTo = (checkout: Checkout) => useCheckout.setState(checkout, true);

export function startPaying() {
  // The screen learns of a new day only on its next clock tick.
  repriceCart();
  moveTo({ step: 'paying' });
}

export function backToCart() {
  if (useCheckout.getState().step !== 'sending') moveTo(useCheckout.getInitialState());
}

// The next scan puts the last receipt or refusal away, and so does the next person to sign in.
useCart.subscribe(backToCart);

function draftSale(cart: PricedCart, payment: Payment): Sale {
  const { id, pay_type } = useCart.getState();
  const lines = cart.lines.map(({ product_id, pack_id, qty, price, off, picks }) => ({
    product_id,
    pack_id,
    qty,
    price,
    discount: off,
    lots: picks.map((pick) => ({ lot_id: pick.lot.id, qty: pick.qty })),
  }));
  const draft = { ...payment, id, pay_type, at: now().toISOString(), discount: cart.discount, lines };
  return receiptOf(draft, useShelf.getState().products, useSession.getState().profile?.name ?? null);
}

export async function completeSale(cart: PricedCart, payment: Payment) {
  if (useCheckout.getState().step !== 'paying') return;
  const handedIn = useCart.getState();
  const sale = draftSale(cart, payment);
  moveTo({ step: 'sending', cart, sale });
  try {
    // The cart empties the moment the sale is saved, so that a restart can't offer it for payment again.
    const answer = await submitSale(sale, startNewCart);
    haptics.success();
    moveTo({ step: 'sold', sale: answer.outcome === 'posted' ? answer : sale, received: payment.received });
  } catch (error) {
    haptics.warning();
    if (useCart.getState().id !== sale.id) putBack(handedIn);
    if (refusedAs(error, commonRefusals, 'id_reused')) {
      useCart.setState({ id: randomUUID() });
      router.push(`/sales/${sale.id}`);
    }
    moveTo({ step: 'cart', error });
  }
}
