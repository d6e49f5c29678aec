import type { z } from 'zod';
import { create } from 'zustand';

import { send } from '@/lib/send';
import { type Product, stockChanges, type stockCursor } from '@contracts/stockCopy';

import { eraseStockCopy, loadStockCopy, saveCursor, saveProducts } from './stockCopyStorage';

interface StockCopy {
  /** A product keeps its identity until it changes, so rows and indexes can be memoised on it. */
  products: ReadonlyMap<string, Product>;
  /** False until the phone has held the whole copy once. */
  complete: boolean;
}

/** The phone's copy of the pharmacy's products, packs and lots. */
export const useStockCopy = create<StockCopy>(() => ({ products: new Map(), complete: false }));

interface Source {
  pharmacyId: string;
  cursor: z.infer<typeof stockCursor>;
  unsaved: Set<string>;
  outOfSpace?: boolean;
  lastFetch: Promise<unknown>;
  nextFetch?: Promise<void>;
}

let source: Source | undefined;

/** Loads a pharmacy's stored copy. With no pharmacy, as on sign-out, erases it. */
export async function openStockCopy(pharmacyId: string | undefined) {
  source = undefined;
  if (!pharmacyId) {
    useStockCopy.setState(useStockCopy.getInitialState());
    return eraseStockCopy();
  }
  const stored = await loadStockCopy(pharmacyId);
  source = { pharmacyId, cursor: stored?.cursor ?? null, unsaved: new Set(), lastFetch: Promise.resolve() };
  useStockCopy.setState({ products: stored?.products ?? new Map(), complete: Boolean(stored) });
}

async function save(from: Source) {
  try {
    await saveProducts(from.pharmacyId, useStockCopy.getState().products, from.unsaved);
    // Last, so that an interrupted save only means fetching again, and never into a copy erased meanwhile.
    if (from === source) await saveCursor(from.pharmacyId, from.cursor);
  } catch {
    // Queued sales need the space more. The copy in memory is still right, and the next start tries again.
    from.outOfSpace = true;
    await eraseStockCopy();
  }
}

async function fetchChanges(from: Source) {
  const wasComplete = useStockCopy.getState().complete;
  for (let more = true; more;) {
    const page = await send(stockChanges, { after: from.cursor });
    if (from !== source) return;
    const changedIds = [...page.products.map(({ id }) => id), ...page.removed];
    if (changedIds.length) {
      const products = new Map(useStockCopy.getState().products);
      page.products.forEach((product) => products.set(product.id, product));
      page.removed.forEach((id) => products.delete(id));
      changedIds.forEach((id) => from.unsaved.add(id));
      useStockCopy.setState({ products });
    }
    from.cursor = page.cursor;
    more = page.more;
  }
  if (wasComplete && !from.unsaved.size) return;

  useStockCopy.setState({ complete: true });
  if (!from.outOfSpace) await save(from);
  from.unsaved.clear();
}

/** Fetches what changed. When it resolves, the copy holds everything committed before the call. */
export async function refreshStockCopy(): Promise<void> {
  const from = source;
  if (!from) return;
  if (!from.nextFetch) {
    from.nextFetch = from.lastFetch.then(() => {
      from.nextFetch = undefined;
      return fetchChanges(from);
    });
    from.lastFetch = from.nextFetch.catch(() => undefined);
  }
  return from.nextFetch;
}
