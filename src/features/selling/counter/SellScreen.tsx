import { plural, t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';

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
import { useShelf } from '@/store/shelf';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';
import type { Product } from '@contracts/stockCopy';

import { addOne, removeLines, useCart } from './cart';
import { useCheckout } from './checkout';
import { CounterSheets, WHOLE_CART } from './CounterSheets';
import { LineInCart } from './LineInCart';
import { NothingToSell } from './NothingToSell';
import { PayBar } from './PayBar';
import { priceCart, type PricedLine } from './pricing';
import { ProductFinder } from './ProductFinder';
import { ProductToSell } from './ProductToSell';
import { SoldCard } from './SoldCard';
import { useShortcuts } from '../queries';

type CounterRow = PricedLine | Product;

const emptyTheCart = () =>
  showToast(
    t`Cart emptied`,
    removeLines(() => true),
  );

export function SellScreen() {
  const products = useProducts();
  const shelf = useShelf((state) => state.products);
  const today = useToday();
  const { lines, discount, openKey } = useCart();
  // A scanned line is painted first, and its controls mount in the next render.
  const deferredOpenKey = useDeferredValue(openKey);
  const checkout = useCheckout();
  const shortcuts = useShortcuts(products.data, today);
  const [query, setQuery] = useState('');
  const [discounting, setDiscounting] = useState<string>();
  const list = useRef<FlashListRef<CounterRow>>(null);

  const cart = useMemo(() => priceCart({ lines, discount }, shelf, today), [lines, discount, shelf, today]);
  const count = lines.length;
  // Undefined while the list shows the cart.
  const productRows = useMemo(() => {
    if (!query) return count ? undefined : shortcuts.products;
    return searchProducts(products.data ?? [], query).filter(({ archived }) => !archived);
  }, [products.data, query, count, shortcuts]);
  const rows: readonly CounterRow[] | undefined = products.data && (productRows ?? [...cart.lines].reverse());
  const showsCart = Boolean(rows && count && !query);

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
      subtitle={
        count ? plural(count, { one: '# line in the cart', other: '# lines in the cart' }) : t`Scan or search`
      }
      actions={
        <RoundButton icon="time-outline" label={t`Sales history`} onPress={() => router.push('/sales')} />
      }
      offlineMessage={products.data && t`Offline. You can keep selling.`}
      scroll={false}
      footer={showsCart && <PayBar cart={cart} onDiscount={() => setDiscounting(WHOLE_CART)} />}
    >
      <RowList
        ref={list}
        read={products}
        rows={rows}
        keyOf={(row) => ('key' in row ? row.key : row.id)}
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
            {rows === shortcuts.products && Boolean(rows?.length) && (
              <Text variant="heading" role="heading" aria-level={2} className="px-1 pt-1">
                {shortcuts.areBestSellers ? t`Best sellers` : t`Ready to sell`}
              </Text>
            )}
          </>
        }
        renderRow={(row) =>
          'key' in row ? (
            <LineInCart line={row} open={row.key === deferredOpenKey} onDiscount={setDiscounting} />
          ) : (
            <CardPart first={row === productRows?.[0]} last={row === productRows?.at(-1)}>
              <ProductToSell product={row} today={today} onAdd={add} />
            </CardPart>
          )
        }
        footer={
          showsCart && count > 1 && <Button look="link" label={t`Empty the cart`} onPress={emptyTheCart} />
        }
        empty={<NothingToSell searching={Boolean(query)} hasProducts={shelf.size > 0} />}
      />
      <CounterSheets cart={cart} discounting={discounting} onDiscountDone={() => setDiscounting(undefined)} />
    </Screen>
  );
}
