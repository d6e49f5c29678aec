import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { useProducts } from '@/hooks/useProducts';
import { searchProducts } from '@/lib/productSearch';

import { CountList } from './CountList';
import { ALL_LOTS, groupLots, type LotSelection } from './filters';
import { useCountSheet } from './useCountSheet';
import { shelvedLots } from '../../lots/shelvedLots';
import { useCheck } from '../draft';
import { useRecounts } from '../queries';

export function CountScreen() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const { data: products, refetch } = useProducts();
  const recounts = useRecounts();
  // Debounced, so that the sheet shows the next lot before the list behind it updates.
  const counts = useDebounced(useCheck((check) => check.counts));
  const [selection, setSelection] = useState<LotSelection>(show === 'recount' ? { filter: show } : ALL_LOTS);
  const { filter, query = '', scannedId } = selection;

  const lots = useMemo(() => shelvedLots(products ?? []), [products]);
  const groups = useMemo(() => groupLots(lots, counts, recounts), [lots, counts, recounts]);
  const matchingLots = useMemo(() => {
    if (filter || !products) return undefined;
    return shelvedLots(
      scannedId ? products.filter(({ id }) => id === scannedId) : searchProducts(products, query),
    );
  }, [products, filter, query, scannedId]);
  const rows = products && filter ? groups[filter] : matchingLots;
  const { countLot, countSheet } = useCountSheet(rows, refetch);

  return (
    <>
      <CountList
        rows={rows}
        groups={groups}
        counts={counts}
        recounts={recounts}
        selection={selection}
        setSelection={setSelection}
        onCountLot={countLot}
      />
      {countSheet}
    </>
  );
}
