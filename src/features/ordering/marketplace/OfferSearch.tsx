import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { useOnline } from '@/hooks/useOnline';
import { usePagedRead } from '@/hooks/useRead';
import { type CatalogFilter, type FoundOffer, searchOffers } from '@contracts/marketplace';

import { FoundOfferCard } from './FoundOfferCard';

function NothingFound({
  query,
  filter,
  onShowAll,
}: {
  query: string;
  filter: CatalogFilter;
  onShowAll: () => void;
}) {
  if (filter !== 'all') {
    return (
      <Empty icon="funnel-outline" title={t`Nothing under this filter`}>
        <Button small label={t`Show all`} onPress={onShowAll} />
      </Empty>
    );
  }
  return query ? (
    <Empty
      icon="search-outline"
      title={t`No medicines match`}
      message={t`Try fewer words, the active ingredient or the registration number.`}
    />
  ) : (
    <Empty
      icon="storefront-outline"
      title={t`This catalog is empty`}
      message={t`The supplier hasn't listed anything yet. Try another supplier.`}
    />
  );
}

interface ResultsProps {
  /** All catalogs are searched without one. */
  supplierId?: string;
  query: string;
  header?: ReactNode;
}

/** The filter chips over the offers that match. */
export function OfferResults({ supplierId, query, header }: ResultsProps) {
  const [filter, setFilter] = useState<CatalogFilter>('all');
  const offers = usePagedRead(
    searchOffers,
    { supplier_id: supplierId, query, filter },
    { keepPrevious: useOnline() },
  );
  const list = useRef<FlashListRef<FoundOffer>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);

  return (
    <>
      <View className="px-5 pb-2">
        <Chips
          value={filter}
          onChange={setFilter}
          choices={[
            { value: 'all', label: t`All` },
            { value: 'bought', label: t`Bought before` },
            { value: 'low', label: t`Running low` },
            { value: 'in_stock', label: t`In stock` },
          ]}
        />
      </View>
      <RowList
        ref={list}
        rows={offers.data}
        read={offers}
        keyOf={({ id }) => id}
        renderRow={(offer) => <FoundOfferCard offer={offer} withSupplier={!supplierId} />}
        header={header}
        empty={<NothingFound query={query} filter={filter} onShowAll={() => setFilter('all')} />}
      />
    </>
  );
}
