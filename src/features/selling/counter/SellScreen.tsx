import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/lib/haptics';
import { describeLimit } from '@/lib/refusals/common';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';
import type { Product } from '@contracts/stockCopy';

import { addOne } from './cart';
import { CartSubtitle } from './CartSubtitle';
import { CounterHeader } from './CounterHeader';
import { CounterSheets, WHOLE_CART } from './CounterSheets';
import { EmptyCartButton } from './EmptyCartButton';
import { LineInCart } from './LineInCart';
import { PayBar } from './PayBar';
import { repriceCart } from './pricedCart';
import { ProductToSell } from './ProductToSell';
import { searchCurrentProducts, setQuery, TOP_RESULT_COUNT, useIsSearching, useSearch } from './search';
import { useRestoredLineKeys } from './useRestoredLineKeys';

/** A restored line's key, or a search result after the top ones. The header holds all other content. */
type CounterRow = string | Product;

const NO_ROWS: readonly CounterRow[] = [];

export function SellScreen() {
  const products = useProducts();
  const today = useToday();
  const restoredLineKeys = useRestoredLineKeys();
  const [discounting, setDiscounting] = useState<string>();
  const list = useRef<FlashListRef<CounterRow>>(null);
  useEffect(() => repriceCart(), [today]);
  useEffect(() => () => setQuery(''), []);

  const isSearching = useIsSearching();
  const expandedQuery = useSearch(({ query, isExpanded }) => isExpanded && query);
  const furtherResults = useMemo(
    () =>
      expandedQuery
        ? searchCurrentProducts(products.data ?? [], expandedQuery).slice(TOP_RESULT_COUNT)
        : NO_ROWS,
    [products.data, expandedQuery],
  );
  // An empty list keeps one identity, so that starting or ending a search doesn't re-render it.
  const rows = isSearching || !restoredLineKeys.length ? furtherResults : restoredLineKeys;

  const addProduct = (productId: string, packId?: string) => {
    if (!addOne(productId, packId ?? null)) {
      return showToast(describeLimit({ limit: 'lines', min: 1, max: LIMITS.documentLines }));
    }
    haptics.tap();
    setQuery('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen
      kind="tab"
      title={t`Sell`}
      subtitle={<CartSubtitle />}
      actions={
        <RoundButton icon="time-outline" label={t`Sales history`} onPress={() => router.push('/sales')} />
      }
      offlineMessage={products.data && t`Offline. You can keep selling.`}
      scroll={false}
    >
      <RowList
        ref={list}
        read={products}
        rows={products.data && rows}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        header={
          <CounterHeader
            products={products.data}
            restoredLineCount={restoredLineKeys.length}
            isDiscounting={Boolean(discounting)}
            onAdd={addProduct}
            onDiscount={setDiscounting}
          />
        }
        renderRow={(row) =>
          typeof row === 'string' ? (
            <LineInCart lineKey={row} onDiscount={setDiscounting} />
          ) : (
            <ProductToSell
              product={row}
              first={false}
              last={row === furtherResults.at(-1)}
              today={today}
              onAdd={addProduct}
            />
          )
        }
        footer={<EmptyCartButton />}
        empty={null}
      />
      <PayBar onDiscount={() => setDiscounting(WHOLE_CART)} />
      <CounterSheets discounting={discounting} onDiscountDone={() => setDiscounting(undefined)} />
    </Screen>
  );
}
