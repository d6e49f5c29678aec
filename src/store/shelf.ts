import { create } from 'zustand';

import type { Product } from '@contracts/stockCopy';

import { applyLotEffect, calculateLotEffects } from './lotEffects';
import { useQueue } from './queue';
import { useStockCopy } from './stockCopy';

function buildShelf() {
  const copy = useStockCopy.getState();
  const effects = calculateLotEffects(useQueue.getState().unreflected);
  if (!effects.size) return copy;
  const products = new Map<string, Product>(copy.products);
  for (const product of copy.products.values()) {
    if (product.lots.some(({ id }) => effects.has(id))) {
      products.set(product.id, {
        ...product,
        lots: product.lots.map((lot) => applyLotEffect(lot, effects.get(lot.id))),
      });
    }
  }
  return { ...copy, products };
}

/** The phone's copy of the stock, less what its own queued work has taken. */
export const useShelf = create(buildShelf);

const update = () => useShelf.setState(buildShelf());
useStockCopy.subscribe(update);
useQueue.subscribe((queue, before) => queue.unreflected !== before.unreflected && update());
