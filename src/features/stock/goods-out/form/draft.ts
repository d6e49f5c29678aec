import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';
import { LIMITS } from '@contracts/limits';
import type { Lot } from '@contracts/stockCopy';
import { isExpired } from '@rules/lots';

import type { ShelvedLot } from '../../lots/shelvedLots';

// A line describes its lot itself. An expired lot leaves the phone once it is empty, and a retry must still send it.
const line = z.object({
  lot_id: z.string(),
  product_id: z.string(),
  name: z.string(),
  unit: z.string(),
  lot_no: z.string().nullable(),
  expiry: z.string().nullable(),
  cost: z.number(),
  qty: z.number(),
});
export type OutgoingLine = z.infer<typeof line>;

const dispatch = z.object({
  id: z.string(),
  /** Newest first. */
  lines: z.array(line),
  /** Sent with no answer yet, so it may have gone through. */
  unanswered: z.boolean(),
});

const emptyDispatch = (): z.infer<typeof dispatch> => ({ id: randomUUID(), lines: [], unanswered: false });

export const useOutgoing = createSavedStore('goods-out', dispatch, emptyDispatch);

export const startNewGoodsOut = () => useOutgoing.setState(emptyDispatch());

export const unreserved = (lot: Lot) => lot.qty_on_hand - lot.qty_reserved;

/** An expired lot goes out whole, unless someone says otherwise. */
function lineOf({ product, lot }: ShelvedLot, day: string): OutgoingLine {
  const { id: lot_id, lot_no, expiry, cost } = lot;
  const qty = isExpired(expiry, day) ? Math.min(unreserved(lot) || 1, LIMITS.quantity) : 1;
  return {
    lot_id,
    product_id: product.id,
    name: product.name,
    unit: product.unit,
    lot_no,
    expiry,
    cost,
    qty,
  };
}

export function notListed(lots: readonly ShelvedLot[], lines: readonly OutgoingLine[]) {
  const listed = new Set(lines.map(({ lot_id }) => lot_id));
  return lots.filter(({ lot }) => !listed.has(lot.id));
}

/** False when the document had no room for some of them. */
export function addLots(lots: readonly ShelvedLot[], day: string): boolean {
  const { lines } = useOutgoing.getState();
  const fresh = notListed(lots, lines);
  const room = Math.max(0, LIMITS.documentLines - lines.length);
  useOutgoing.setState({ lines: [...fresh.slice(0, room).map((lot) => lineOf(lot, day)), ...lines] });
  return fresh.length <= room;
}

export const changeQty = (lotId: string, qty: number) =>
  useOutgoing.setState(({ lines }) => ({
    lines: lines.map((each) => (each.lot_id === lotId ? { ...each, qty } : each)),
  }));

/** Returns the way to undo it. */
export function dropLine(dropped: OutgoingLine): () => void {
  const others = () => useOutgoing.getState().lines.filter(({ lot_id }) => lot_id !== dropped.lot_id);
  useOutgoing.setState({ lines: others() });
  return () => useOutgoing.setState({ lines: [dropped, ...others()] });
}
