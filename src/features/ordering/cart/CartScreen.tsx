import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useOnline } from '@/hooks/useOnline';
import { useOrderCounts } from '@/hooks/useOrderCounts';
import { dotted, formatMoney } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { hideToast, showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';
import type { Refusal } from '@contracts/refusal';

import { type Cart, type CartLine, problemOf, totalOf } from './cart';
import { CartBottom, CartTop } from './CartEnds';
import { countItems, countSuppliers } from './cartWords';
import { CheckoutSheet } from './CheckoutSheet';
import { LineInCart } from './LineInCart';
import { useCartRefresh } from './queries';
import { SentCard } from './SentCard';
import { dismissSent, removeFromCarts, useCarts } from './store';

interface Piece {
  cart: Cart;
  part: 'top' | CartLine | 'bottom';
}

const piecesOf = (cart: Cart) =>
  (['top', ...cart.lines, 'bottom'] as const).map((part): Piece => ({ cart, part }));

const browse = () => router.dismissTo('/orders?segment=suppliers');

export function CartScreen() {
  const { supplier } = useLocalSearchParams<{ supplier?: string }>();
  const { carts, sent } = useCarts();
  const refresh = useCartRefresh();
  const online = useOnline();
  const firstOrder = Object.values(useOrderCounts() ?? {}).every((count) => count === 0);
  const itemIds = carts.flatMap(({ lines }) => lines.map(({ id }) => id));
  const list = useRef<FlashListRef<Piece>>(null);
  const [asked, setAsked] = useState<readonly Cart[]>([]);
  const [refusal, setRefusal] = useState<Refusal>();

  useEffect(() => dismissSent, []);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sent.length, refusal]);

  // The supplier whose catalog she came from is shown first.
  const pieces = [...carts]
    .sort((a, b) => Number(b.supplier_id === supplier) - Number(a.supplier_id === supplier))
    .flatMap(piecesOf);
  const confirming = asked.filter((cart) => carts.some(({ order_id }) => order_id === cart.order_id));

  const askToPlace = (chosen: readonly Cart[]) => {
    const index = pieces.findIndex(
      ({ cart, part }) => chosen.includes(cart) && typeof part === 'object' && problemOf(part),
    );
    if (index >= 0) {
      haptics.warning();
      showToast(t`Fix the marked lines first.`);
      return void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
    hideToast();
    setRefusal(undefined);
    setAsked(chosen.map((cart) => ({ ...cart, lines: cart.lines.slice(0, LIMITS.documentLines) })));
  };

  const drawPiece = ({ cart, part }: Piece) => {
    if (part === 'top') return <CartTop cart={cart} />;
    if (part === 'bottom') {
      return (
        <CartBottom cart={cart} onPlace={online && carts.length > 1 ? () => askToPlace([cart]) : undefined} />
      );
    }
    return <LineInCart supplierId={cart.supplier_id} line={part} cheaper={undefined} />;
  };

  const filled = carts.length > 0;
  return (
    <Screen
      title={t`Purchase cart`}
      subtitle={filled ? dotted(countSuppliers(carts.length), countItems(itemIds.length)) : undefined}
      offlineMessage={t`You're offline. The cart is kept, and can be ordered once you are back online.`}
      scroll={false}
      actions={
        filled && (
          <RoundButton
            icon="trash-outline"
            label={t`Empty the cart`}
            onPress={() => showToast(t`Cart emptied`, removeFromCarts(itemIds))}
          />
        )
      }
      footer={
        filled ? (
          <Button
            icon="paper-plane"
            label={carts.length > 1 ? t`Place all orders` : t`Place order`}
            value={formatMoney(totalOf(carts))}
            disabled={!online}
            onPress={() => askToPlace(carts)}
          />
        ) : (
          sent.length > 0 && (
            <Button label={t`Done`} onPress={() => router.dismissTo('/orders?segment=orders')} />
          )
        )
      }
    >
      <RowList
        ref={list}
        rows={pieces}
        read={refresh}
        keyOf={({ cart, part }) => (typeof part === 'object' ? part.id : `${cart.supplier_id} ${part}`)}
        // Takes back the list's gap between rows, so that the pieces join into one card.
        renderRow={(piece) => <View className="-mb-3">{drawPiece(piece)}</View>}
        header={
          (sent.length > 0 || refusal) && (
            <>
              {sent.length === 0 && <ErrorNotice error={refusal} />}
              {sent.length > 0 && filled && (
                <Notice
                  message={
                    refusal
                      ? t`A supplier's terms have changed, so its order wasn't placed. Check it below.`
                      : t`What is still in the cart below has not been ordered.`
                  }
                />
              )}
              {sent.map((order) => (
                <SentCard key={order.id} sent={order} />
              ))}
            </>
          )
        }
        empty={
          <>
            {sent.length === 0 && (
              <Empty
                icon="cart-outline"
                title={t`The cart is empty`}
                message={t`Add medicines from a supplier's catalog, or let Senkho suggest what to restock.`}
              >
                <Button small label={t`Browse suppliers`} onPress={browse} />
                <Button
                  small
                  look="white"
                  label={t`Restock suggestions`}
                  onPress={() => router.replace('/restock')}
                />
              </Empty>
            )}
          </>
        }
      />
      {confirming.length > 0 && (
        <CheckoutSheet
          carts={confirming}
          firstOrder={firstOrder}
          onClose={() => setAsked([])}
          onDone={(refused) => {
            setAsked([]);
            setRefusal(refused);
          }}
        />
      )}
    </Screen>
  );
}
