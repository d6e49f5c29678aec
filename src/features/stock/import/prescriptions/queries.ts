import { useMemo } from 'react';

import { useProducts } from '@/hooks/useProducts';
import { type ReadState, useRead } from '@/hooks/useRead';
import { prescriptionReview } from '@contracts/productImport';
import type { Product } from '@contracts/stockCopy';

/** The imported medicines that nobody has answered for, by name. */
export function useUnreviewed(): ReadState<Product[]> {
  const { data: products, ...copy } = useProducts();
  const { data: review, error, isPaused, refetch } = useRead(prescriptionReview, {});
  const data = useMemo(() => {
    const awaited = new Set(review?.product_ids);
    const found = products?.filter(({ id }) => awaited.has(id));
    // Just after an import the phone's copy is still catching up.
    return review && found?.length === awaited.size ? found : undefined;
  }, [products, review]);
  return {
    data,
    error: error ?? copy.error,
    isPaused: isPaused || copy.isPaused,
    refetch: () => Promise.all([refetch(), copy.refetch()]),
  };
}
