import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { countItems } from '@/components/orders/orderWords';
import { BarcodeSearchBox } from '@/components/scanner/BarcodeSearchBox';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useDebounced } from '@/hooks/useDebounced';
import { useOnline } from '@/hooks/useOnline';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { countOwnCatalog, listOwnCatalog, type OwnCatalogFilter, type OwnItem } from '@contracts/catalog';

import { CatalogFilters } from './CatalogFilters';
import { NoItems, NoMatches } from './EmptyStates';
import { OwnItemCard } from './OwnItemCard';
import { PriceSheet } from './PriceSheet';
import { openItemEditor, openPriceList } from '../links';

export function CatalogScreen() {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<OwnCatalogFilter>('listed');
  const [repricing, setRepricing] = useState<OwnItem | null>(null);
  const query = useDebounced(typed.trim());
  const items = usePagedRead(listOwnCatalog, { query, filter }, { keepPrevious: useOnline() });
  const { data: counts, refetch: recount } = useRead(countOwnCatalog, {});

  const list = useRef<FlashListRef<OwnItem>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);

  const count = counts?.listed;
  const isNarrowed = query !== '' || filter !== 'listed';
  const isBare = count === 0 && !counts?.archived && !isNarrowed;

  return (
    <Screen
      kind="tab"
      scroll={false}
      title={t`Catalog`}
      subtitle={count ? countItems(count) : undefined}
      offlineMessage={t`You're offline. Changes need a connection.`}
      actions={
        <>
          <RoundButton icon="cloud-upload-outline" label={t`Import or export`} onPress={openPriceList} />
          <RoundButton icon="add" label={t`New item`} onPress={openItemEditor} />
        </>
      }
      pinned={
        !isBare && (
          <>
            <BarcodeSearchBox value={typed} onChangeText={setTyped} placeholder={t`Name, ingredient, code`} />
            <CatalogFilters counts={counts} value={filter} onChange={setFilter} />
          </>
        )
      }
    >
      <RowList
        ref={list}
        rows={items.data}
        read={{ ...items, refetch: () => Promise.all([items.refetch(), recount()]) }}
        keyOf={({ id }) => id}
        renderRow={(item) => <OwnItemCard item={item} onReprice={setRepricing} />}
        empty={isNarrowed ? <NoMatches query={query} filter={filter} onFilter={setFilter} /> : <NoItems />}
      />
      {repricing && <PriceSheet item={repricing} onClose={() => setRepricing(null)} />}
    </Screen>
  );
}
