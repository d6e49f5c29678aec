import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Batch } from '@/components/importing/useBatches';
import { allPages } from '@/lib/allPages';
import { send } from '@/lib/send';
import { inBatches } from '@/lib/sheets/batches';
import { addCatalogItems, changeCatalogItems, wholeCatalog } from '@contracts/imports';

import type { Plan } from './reading/plan';

export const fetchWholeCatalog = () => allPages((after) => send(wholeCatalog, { after }));

/** Never cached: a preview against an old copy would show changes that aren't there. */
export const useWholeCatalog = () =>
  useQuery({ queryKey: [wholeCatalog.name], queryFn: fetchWholeCatalog, gcTime: 0 });

export function batchesOf({ added, changed, absent }: Plan): Batch[] {
  const changes = changed.map(({ before, changes }) => ({ ...changes, id: before.id }));
  const newItems = added.map(({ item }) => ({ ...item, id: randomUUID() }));
  const soldOut = absent.map(({ id }) => ({ id, in_stock: false }));
  return [
    ...inBatches([...changes, ...soldOut]).map((items) => () => send(changeCatalogItems, { items })),
    ...inBatches(newItems).map((items) => () => send(addCatalogItems, { items })),
  ];
}
