import { useState } from 'react';

import { useOnline } from '@/hooks/useOnline';
import { type ReadState, usePagedRead, useRead } from '@/hooks/useRead';
import { type Customer, listCustomers, listTiers } from '@contracts/catalog';

/** A tier's id, `none` for the pharmacies without one, or undefined for all. */
export type TierFilter = string | undefined;

/** The tiers and the pharmacies as one read. A search looks past the filter, and a removed tier ends it. */
export function useTierBook(query: string) {
  const [chosen, setFilter] = useState<TierFilter>();
  const tiers = useRead(listTiers, {});
  const filter = chosen === 'none' || tiers.data?.tiers.some(({ id }) => id === chosen) ? chosen : undefined;
  const customers = usePagedRead(listCustomers, query ? { query } : { tier: filter }, {
    keepPrevious: useOnline(),
  });

  const read: ReadState<Customer[]> = {
    data: tiers.data && customers.data,
    error: tiers.error ?? customers.error,
    isPaused: tiers.isPaused || customers.isPaused,
    refetch: () => Promise.all([tiers.refetch(), customers.refetch()]),
    loadMore: customers.loadMore,
  };
  return { read, tiers: tiers.data?.tiers ?? [], filter, setFilter };
}
