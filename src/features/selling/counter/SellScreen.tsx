import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Empty } from '@/components/ui/Empty';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/lib/haptics';
import { searchProducts } from '@/lib/productSearch';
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
import { setQuery, useSearch } from './search';
import { useRestoredLineKeys } from './useRestoredLineKeys';

/** A cart line's key, or a search result. */
type CounterRow = string | Product;

export function SellScreen() {
  const products = useProducts();
  const today = useToday();
  const restoredLineKeys = useRestoredLineKeys();
  const [discounting, setDiscounting] = useState<string>();
  const list = useRef<FlashListRef<CounterRow>>(null);
  useEffect(() => repriceCart(), [today]);
  useEffect(() => () => setQuery(''), []);

  const query = useSearch((search) => search.query);
  const results = useMemo(() => {
    if (!query) return undefined;
    return searchProducts(products.data ?? [], query).filter(({ archived }) => !archived);
  }, [products.data, query]);
  const rows: readonly CounterRow[] | undefined = products.data && (results ?? restoredLineKeys);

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
        rows={rows}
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
              first={row === results?.[0]}
              last={row === results?.at(-1)}
              today={today}
              onAdd={addProduct}
            />
          )
        }
        footer={<EmptyCartButton />}
        empty={
          results ? (
            <Empty
              icon="search-outline"
              title={t`No product matches`}
              message={t`Try the active ingredient, or fewer letters.`}
            />
          ) : null
        }
      />
      <PayBar onDiscount={() => setDiscounting(WHOLE_CART)} />
      <CounterSheets discounting={discounting} onDiscountDone={() => setDiscounting(undefined)} />
    </Screen>
  );
}
