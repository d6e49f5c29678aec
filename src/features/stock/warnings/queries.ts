import { useMemo } from 'react';

import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { useProducts } from '@/hooks/useProducts';
import { useRead } from '@/hooks/useRead';
import { queryClient } from '@/lib/queryClient';
import { useIsOwner } from '@/store/session';
import { ownerWarnings } from '@contracts/products';

import { stockWarnings } from './stockWarnings';

export function useWarnings() {
  const window = useExpiryWindow();
  const { data: products, ...read } = useProducts();
  const { flagged = 0, rx_review = false } = useRead(ownerWarnings, {}, { enabled: useIsOwner() }).data ?? {};
  const data = useMemo(() => products && stockWarnings(products, window), [products, window]);
  return {
    ...read,
    data,
    flagged,
    rx_review,
    count: (data?.length ?? 0) + flagged + Number(rx_review),
    refetch: () => queryClient.invalidateQueries(),
  };
}
