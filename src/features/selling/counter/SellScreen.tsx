import { plural, t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { QueueBanner } from '@/components/queue/QueueBanner';
import { Button } from '@/components/ui/Button';
import { CardPart } from '@/components/ui/CardPart';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { Text } from '@/components/ui/Text';
import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/lib/haptics';
import { searchProducts } from '@/lib/productSearch';
import { describeLimit } from '@/lib/refusals/common';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';
import type { Product } from '@contracts/stockCopy';

import { addOne, removeLines, useCart } from './cart';
import { useCheckout } from './checkout';
import { CounterSheets, WHOLE_CART } from './CounterSheets';
import { LineInCart } from './LineInCart';
import { NewestLines, useOlderLineKeys } from './NewestLines';
import { NothingToSell } from './NothingToSell';
import { PayBar } from './PayBar';
import { repriceCart } from './pricedCart';
import { ProductFinder } from './ProductFinder';
import { ProductToSell } from './ProductToSell';
import { SoldCard } from './SoldCard';
import { useShortcuts } from '../queries';

/** A cart line's key, or a product that can be added. */
type CounterRow = string | Product;

function CartSubtitle() {
  const count = useCart(({ lines }) => lines.length);
  return count
    ? plural(count, { one: '# line in the cart', other: '# lines in the cart' })
    : t`Scan or search`;
}

function EmptyCartButton() {
  const hasSeveralLines = useCart(({ lines }) => lines.length > 1);
  const emptyCart = () =>
    showToast(
      t`Cart emptied`,
      removeLines(() => true),
    );
  return hasSeveralLines && <Button look="link" label={t`Empty the cart`} onPress={emptyCart} />;
}

export function SellScreen() {
  const products = useProducts();
  const today = useToday();
  const isCartEmpty = useCart(({ lines }) => lines.length === 0);
  const olderLineKeys = useOlderLineKeys();
  const checkout = useCheckout();
  const shortcuts = useShortcuts(products.data, today);
  const [query, setQuery] = useState('');
  const [discounting, setDiscounting] = useState<string>();
  const list = useRef<FlashListRef<CounterRow>>(null);

  useEffect(() => repriceCart(), [today]);

  // Undefined while the list shows the cart.
  const productRows = useMemo(() => {
    if (!query) return isCartEmpty ? shortcuts.products : undefined;
    return searchProducts(products.data ?? [], query).filter(({ archived }) => !archived);
  }, [products.data, query, isCartEmpty, shortcuts]);
  const rows: readonly CounterRow[] | undefined = products.data && (productRows ?? olderLineKeys);
  const showsCart = rows === olderLineKeys;

  const add = useCallback((productId: string, packId?: string) => {
    if (!addOne(productId, packId ?? null)) {
      return showToast(describeLimit({ limit: 'lines', min: 1, max: LIMITS.documentLines }));
    }
    haptics.tap();
    setQuery('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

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
      footer={showsCart && <PayBar onDiscount={() => setDiscounting(WHOLE_CART)} />}
    >
      <RowList
        ref={list}
        read={products}
        rows={rows}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        header={
          <>
            <ProductFinder
              query={query}
              onQuery={setQuery}
              onAdd={add}
              paused={Boolean(discounting) || checkout.step === 'paying' || checkout.step === 'sending'}
            />
            {!query && !showsCart && <QueueBanner />}
            {!query && checkout.step === 'sold' && (
              <SoldCard sale={checkout.sale} received={checkout.received} />
            )}
            {products.data && <NewestLines hidden={!showsCart} onDiscount={setDiscounting} />}
            {rows === shortcuts.products && Boolean(rows?.length) && (
              <Text variant="heading" role="heading" aria-level={2} className="px-1 pt-1">
                {shortcuts.areBestSellers ? t`Best sellers` : t`Ready to sell`}
              </Text>
            )}
          </>
        }
        renderRow={(row) =>
          typeof row === 'string' ? (
            <LineInCart lineKey={row} onDiscount={setDiscounting} />
          ) : (
            <CardPart first={row === productRows?.[0]} last={row === productRows?.at(-1)}>
              <ProductToSell product={row} today={today} onAdd={add} />
            </CardPart>
          )
        }
        footer={showsCart && <EmptyCartButton />}
        empty={
          showsCart ? null : (
            <NothingToSell searching={Boolean(query)} hasProducts={Boolean(products.data?.length)} />
          )
        }
      />

      <CounterSheets discounting={discounting} onDiscountDone={() => setDiscounting(undefined)} />
    </Screen>
  );
}
