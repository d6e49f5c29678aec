import { create } from 'zustand';

import { clearProductCaches } from '@/lib/productSearch';
import { send } from '@/lib/send';
import { createStockReader, type StockPage } from '@/lib/stockChanges';
import { type Product, stockChanges } from '@contracts/stockCopy';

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
  reader: ReturnType<typeof createStockReader>;
  unsaved: Set<string>;
  outOfSpace?: boolean;
  lastFetch: Promise<unknown>;
  nextFetch?: Promise<void>;
}

let source: Source | undefined;

/** Loads a pharmacy's stored copy. With no pharmacy, as on sign-out, erases it. */
export async function openStockCopy(pharmacyId: string | undefined) {
  source = undefined;
  clearProductCaches();
  if (!pharmacyId) {
    useStockCopy.setState(useStockCopy.getInitialState());
    return eraseStockCopy();
  }
  const stored = await loadStockCopy(pharmacyId);
  const reader = createStockReader((request) => send(stockChanges, request), stored?.cursor ?? null);
  source = { pharmacyId, reader, unsaved: new Set(), lastFetch: Promise.resolve() };
  useStockCopy.setState({ products: stored?.products ?? new Map(), complete: Boolean(stored) });
}

async function save(from: Source) {
  try {
    await saveProducts(from.pharmacyId, useStockCopy.getState().products, from.unsaved);
    // Last, so that an interrupted save only means fetching again, and never into a copy erased meanwhile.
    if (from === source) await saveCursor(from.pharmacyId, from.reader.getCursor());
  } catch {
    // Queued sales need the space more. The copy in memory is still right, and the next start tries again.
    from.outOfSpace = true;
    await eraseStockCopy();
  }
}

function applyPage(from: Source, page: StockPage) {
  const changedIds = [...page.products.map(({ id }) => id), ...page.removed];
  if (from !== source || !changedIds.length) return;
  const products = new Map(useStockCopy.getState().products);
  page.products.forEach((product) => products.set(product.id, product));
  page.removed.forEach((id) => products.delete(id));
  changedIds.forEach((id) => from.unsaved.add(id));
  useStockCopy.setState({ products });
}

async function fetchChanges(from: Source) {
  const wasComplete = useStockCopy.getState().complete;
  await from.reader.readChanges((page) => applyPage(from, page));
  if (from !== source) return;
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
