import { create } from 'zustand';

import type { Lot, Product } from '@contracts/stockCopy';

import { type QueueItem, useQueue } from './queue';
import { useStockCopy } from './stockCopy';

/** What queued work does to a lot: `sold` comes off it, and a count allows it `atMost`. */
interface Effect {
  sold: number;
  atMost: number;
}

function effectsByLot(items: readonly QueueItem[]) {
  const effects = new Map<string, Effect>();
  const add = (lotId: string, sold: number, counted = Infinity) => {
    const before = effects.get(lotId) ?? { sold: 0, atMost: Infinity };
    effects.set(lotId, { sold: before.sold + sold, atMost: Math.min(before.atMost - sold, counted) });
  };
  for (const item of items) {
    if (item.command === 'post_sale') {
      item.receipt.lines.forEach(({ lots }) => lots.forEach(({ lot_id, qty }) => add(lot_id, qty)));
    } else {
      // A count never raises stock here: only the server knows what has left the lot since it was made.
      item.input.lines.forEach(({ lot_id, counted }) => add(lot_id, 0, counted));
    }
  }
  return effects;
}

function lotAfter(lot: Lot, effect: Effect | undefined): Lot {
  if (!effect) return lot;
  const qty_on_hand = Math.max(0, Math.min(lot.qty_on_hand - effect.sold, effect.atMost));
  return { ...lot, qty_on_hand, qty_reserved: Math.min(lot.qty_reserved, qty_on_hand) };
}

function currentShelf() {
  const copy = useStockCopy.getState();
  const effects = effectsByLot(useQueue.getState().unreflected);
  if (!effects.size) return copy;
  const products = new Map<string, Product>(copy.products);
  for (const product of copy.products.values()) {
    if (product.lots.some(({ id }) => effects.has(id))) {
      products.set(product.id, {
        ...product,
        lots: product.lots.map((lot) => lotAfter(lot, effects.get(lot.id))),
      });
    }
  }
  return { ...copy, products };
}

/** The phone's copy of the stock, less what its own queued work has taken. */
export const useShelf = create(currentShelf);

const update = () => useShelf.setState(currentShelf());
useStockCopy.subscribe(update);
useQueue.subscribe((queue, before) => queue.unreflected !== before.unreflected && update());
