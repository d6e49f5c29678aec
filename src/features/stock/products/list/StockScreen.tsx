import { plural, t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { ScanSearchBox } from '@/components/scanner/ScanSearchBox';
import { useProductScanner } from '@/components/scanner/useProductScanner';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { Hideable } from '@/components/ui/Hideable';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { useProducts } from '@/hooks/useProducts';
import { searchProducts } from '@/lib/productSearch';
import { useIsOwner } from '@/store/session';

import { filterChoices, groupByFilter, type ProductFilter } from './filters';
import { SearchQueryContext } from './MatchedLot';
import { NoProducts } from './NoProducts';
import { ProductCard } from './ProductCard';
import { StockTiles } from './StockTiles';
import { openEditor, openImport, openProduct } from '../links';

export function StockScreen() {
  const isOwner = useIsOwner();
  const window = useExpiryWindow();
  const read = useProducts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProductFilter>('all');
  const scanner = useProductScanner(({ product }) => openProduct(product.id));

  const products = read.data;
  const groups = useMemo(() => groupByFilter(products ?? [], window), [products, window]);
  // A recall must also find the lots of archived products.
  const searched = query && filter === 'all' ? products : products && groups[filter];
  const rows = useMemo(() => searched && searchProducts(searched, query), [searched, query]);

  const count = groups.all.length;
  const showAll = () => {
    setQuery('');
    setFilter('all');
  };

  return (
    <Screen
      kind="tab"
      scroll={false}
      title={t`Stock`}
      subtitle={products && plural(count, { one: '# product', other: '# products' })}
      offlineMessage={t`You're offline. This is the stock as last seen.`}
      actions={
        isOwner && (
          <>
            <RoundButton icon="document-text-outline" label={t`Import and export`} onPress={openImport} />
            <RoundButton icon="add" label={t`New product`} onPress={openEditor} />
          </>
        )
      }
    >
      <SearchQueryContext value={query}>
        <RowList
          rows={rows}
          read={read}
          keyOf={({ id }) => id}
          renderRow={(product) => <ProductCard product={product} window={window} />}
          header={
            <>
              {/* Out of the way during a search, so that results show above the keyboard. */}
              <Hideable hidden={Boolean(query)}>
                <StockTiles />
              </Hideable>
              <ScanSearchBox
                scanner={scanner}
                value={query}
                onChangeText={setQuery}
                placeholder={t`Name, ingredient, lot`}
              />
              {products?.length ? (
                <Chips choices={filterChoices(groups)} value={filter} onChange={setFilter} />
              ) : null}
            </>
          }
          empty={
            products?.length ? (
              <Empty icon="search-outline" title={t`No product matches`}>
                <Button small look="white" label={t`See all products`} onPress={showAll} />
              </Empty>
            ) : (
              <NoProducts />
            )
          }
        />
      </SearchQueryContext>
      {scanner.unknownCodeSheet}
    </Screen>
  );
}
