import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';
import { LIMITS } from '@contracts/limits';
import { payType } from '@contracts/sales';

const discount = z.object({ kind: z.enum(['amount', 'percent']), value: z.number() }).nullable();
export type Discount = z.infer<typeof discount>;

// No prices or lots: those are read from the shelf each time, so a cart can't hold stale ones.
const line = z.object({
  key: z.string(),
  product_id: z.string(),
  pack_id: z.string().nullable(),
  qty: z.number(),
  discount,
});
export type CartLine = z.infer<typeof line>;

const cart = z.object({
  id: z.string(),
  /** Oldest first. */
  lines: z.array(line),
  /** The line that shows its controls. */
  openKey: z.string().nullable(),
  discount,
  pay_type: payType,
});
export type Cart = z.infer<typeof cart>;

const emptyCart = (): Cart => ({
  id: randomUUID(),
  lines: [],
  openKey: null,
  discount: null,
  pay_type: 'cash',
});

export const useCart = createSavedStore('sale', cart, emptyCart);

export const startNewCart = () => useCart.setState(emptyCart());

/** Adds one of a unit or pack. False when the cart has no room for another line. */
export function addOne(product_id: string, pack_id: string | null): boolean {
  const { lines } = useCart.getState();
  const same = lines.find((each) => each.product_id === product_id && each.pack_id === pack_id);
  if (!same && lines.length >= LIMITS.documentLines) return false;
  const added = same
    ? { ...same, qty: Math.min(same.qty + 1, LIMITS.quantity) }
    : { key: randomUUID(), product_id, pack_id, qty: 1, discount: null };
  useCart.setState({ lines: [...lines.filter((each) => each !== same), added], openKey: added.key });
  return true;
}

export function changeLine(key: string, change: Partial<CartLine>) {
  useCart.setState(({ lines }) => ({
    lines: lines.map((each) => (each.key === key ? { ...each, ...change } : each)),
  }));
}

export const toggleLine = (key: string) =>
  useCart.setState(({ openKey }) => ({ openKey: openKey === key ? null : key }));

/** Puts back lines of an earlier cart, with its terms if nothing else is left, and keeps what was added since. */
export function putBack(earlier: Cart, lines = earlier.lines) {
  useCart.setState((current) =>
    current.lines.length ? { lines: [...current.lines, ...lines] } : { ...earlier, id: current.id, lines },
  );
}

/** Returns the way to undo it. A discount doesn't outlive the last line, to meet the next customer. */
export function removeLines(isRemoved: (line: CartLine) => boolean): () => void {
  const before = useCart.getState();
  const kept = before.lines.filter((each) => !isRemoved(each));
  useCart.setState(kept.length ? { lines: kept } : emptyCart());
  return () => putBack(before, before.lines.filter(isRemoved));
}
