import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { sortedByName } from '@/lib/productSearch';
import { useShelf } from '@/store/shelf';
import { refreshStockCopy } from '@/store/stockCopy';
import type { Product } from '@contracts/stockCopy';

import type { ReadState } from './useRead';

/** Keeps the phone's copy as fresh as any other read: on focus, on reconnect and after every command. */
function useStockRefresh() {
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['stock copy'],
    queryFn: () => refreshStockCopy().then(() => null),
    subscribed: useIsFocused(),
  });
  return { error, isPaused, isFetching, refetch };
}

/** Every product by name, archived ones included. Works offline. */
export function useProducts(): ReadState<readonly Product[]> {
  const { products, complete } = useShelf();
  const data = useMemo(() => (complete ? sortedByName(products.values()) : undefined), [products, complete]);
  return { ...useStockRefresh(), data };
}

/** One product, or null once it is certain that there is none. */
export function useProduct(id: string): ReadState<Product | null> {
  const refresh = useStockRefresh();
  const product = useShelf(({ products }) => products.get(id));
  const complete = useShelf((copy) => copy.complete);
  return { ...refresh, data: product ?? (complete && !refresh.isFetching ? null : undefined) };
}
