import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { sortedByName } from '@/lib/productSearch';
import { useShelf } from '@/store/shelf';
import { refreshStockCopy } from '@/store/stockCopy';
import type { Product } from '@contracts/stockCopy';

import type { ReadState } from './useRead';

/** Keeps the phone's copy as fresh as any other read: on mount, focus and reconnect, and after every command. */
export function useStockRefresh() {
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['stock copy'],
    queryFn: () => refreshStockCopy().then(() => null),
    subscribed: useIsFocused(),
  });
  return { error, isPaused, isFetching, refetch };
}

// Several screens hold the list at once, and every sale changes it.
const sortedLists = new WeakMap<object, readonly Product[]>();

function listOf(products: ReadonlyMap<string, Product>) {
  const list = sortedLists.get(products) ?? sortedByName(products.values());
  sortedLists.set(products, list);
  return list;
}

/** Every product by name, archived ones included. Works offline. */
export function useProducts(): ReadState<readonly Product[]> {
  const { products, complete } = useShelf();
  return { ...useStockRefresh(), data: complete ? listOf(products) : undefined };
}

/** One product, or null once it is certain that there is none. */
export function useProduct(id: string): ReadState<Product | null> {
  const refresh = useStockRefresh();
  const product = useShelf(({ products }) => products.get(id));
  const complete = useShelf((copy) => copy.complete);
  return { ...refresh, data: product ?? (complete && !refresh.isFetching ? null : undefined) };
}

/** For a command whose next screen reads its result from the copy. A failed refresh doesn't fail it. */
export const UNTIL_IN_COPY = { onSuccess: () => refreshStockCopy().catch(() => undefined) };
