import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listByName } from '@/lib/productSearch';
import { useShelf } from '@/store/shelf';
import { refreshStockCopy } from '@/store/stockCopy';
import type { Product } from '@contracts/stockCopy';

import type { ReadState } from './useRead';

/** Refetches the local stock copy on mount, focus and reconnect, and after every command. */
export function useStockRefresh() {
  return useQuery({
    queryKey: ['stock copy'],
    queryFn: () => refreshStockCopy().then(() => null),
    subscribed: useIsFocused(),
  });
}

/** Every product by name, archived ones included. Works offline. */
export function useProducts(): ReadState<readonly Product[]> {
  const { products, complete } = useShelf();
  // Reading `isFetching` here would re-render the screen at the start and end of every refresh.
  const { error, isPaused, refetch } = useStockRefresh();
  return { error, isPaused, refetch, data: complete ? listByName(products) : undefined };
}

/** One product, or null once it is certain that there is none. */
export function useProduct(id: string): ReadState<Product | null> {
  const { error, isPaused, isFetching, refetch } = useStockRefresh();
  const product = useShelf(({ products }) => products.get(id));
  const complete = useShelf((copy) => copy.complete);
  return { error, isPaused, refetch, data: product ?? (complete && !isFetching ? null : undefined) };
}

/** For a command whose next screen reads its result from the copy. A failed refresh doesn't fail it. */
export const UNTIL_IN_COPY = { onSuccess: () => refreshStockCopy().catch(() => undefined) };
