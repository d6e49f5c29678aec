import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Screen } from '@/components/navigation/Screen';
import { countItems } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { useOnline } from '@/hooks/useOnline';
import { useOrderCounts } from '@/hooks/useOrderCounts';
import { dotted, formatMoney } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { hideToast, showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';
import type { Refusal } from '@contracts/refusal';

import { type Cart, problemOf, totalOf } from './cart';
import { CartBottom, CartTop } from './CartEnds';
import { CartOutcome, NothingInCart } from './CartOutcome';
import { countSuppliers } from './cartWords';
import { CheckoutSheet } from './CheckoutSheet';
import { LineInCart } from './LineInCart';
import { useCartRefresh, useSavings } from './queries';
import { dismissSent, removeFromCarts, useCartOutline, useCarts } from './store';

/** A row of the list: `part` is `top`, a line's item id, or `bottom`. */
interface Piece {
  supplierId: string;
  part: string;
}

function PlaceAll({ onPress }: { onPress: () => void }) {
  const { carts } = useCarts();
  return (
    <Button
      icon="paper-plane"
      label={carts.length > 1 ? t`Place all orders` : t`Place order`}
      value={formatMoney(totalOf(carts))}
      disabled={!useOnline()}
      onPress={onPress}
    />
  );
}

export function CartScreen() {
  const { supplier } = useLocalSearchParams<{ supplier?: string }>();
  // The supplier whose catalog she came from is shown first.
  const outline = [...useCartOutline()].sort(
    (a, b) => Number(b.supplierId === supplier) - Number(a.supplierId === supplier),
  );
  const allItemIds = outline.flatMap(({ itemIds }) => itemIds);
  const pieces = outline.flatMap(({ supplierId, itemIds }) =>
    ['top', ...itemIds, 'bottom'].map((part) => ({ supplierId, part })),
  );
  const filled = outline.length > 0;

  const sent = useCarts((state) => state.sent);
  const refresh = useCartRefresh();
  const savings = useSavings(allItemIds);
  const firstOrder = Object.values(useOrderCounts() ?? {}).every((count) => count === 0);
  const list = useRef<FlashListRef<Piece>>(null);
  const [refusal, setRefusal] = useState<Refusal>();
  const [asked, setAsked] = useState<readonly Cart[]>([]);
  const confirming = useCarts(
    useShallow(({ carts }) =>
      asked.filter((cart) => carts.some(({ order_id }) => order_id === cart.order_id)),
    ),
  );

  useEffect(() => dismissSent, []);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sent, refusal]);

  const askToPlace = (supplierId?: string) => {
    const chosen = useCarts
      .getState()
      .carts.filter(({ supplier_id }) => supplier_id === (supplierId ?? supplier_id));
    const blocking = chosen.flatMap(({ lines }) => lines).find(problemOf);
    if (blocking) {
      haptics.warning();
      showToast(t`Fix the marked lines first.`);
      const index = pieces.findIndex(({ part }) => part === blocking.id);
      return void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    }
    // An undo left on screen could put lines back under an id that is already used.
    hideToast();
    setRefusal(undefined);
    setAsked(chosen.map((cart) => ({ ...cart, lines: cart.lines.slice(0, LIMITS.documentLines) })));
  };

  const drawPiece = ({ supplierId, part }: Piece) => {
    if (part === 'top') return <CartTop supplierId={supplierId} />;
    if (part === 'bottom')
      return <CartBottom supplierId={supplierId} onPlace={outline.length > 1 ? askToPlace : undefined} />;
    return <LineInCart itemId={part} cheaper={savings.get(part)} />;
  };

  return (
    <Screen
      title={t`Purchase cart`}
      subtitle={
        filled
          ? dotted(outline.length > 1 && countSuppliers(outline.length), countItems(allItemIds.length))
          : undefined
      }
      offlineMessage={t`You're offline. The cart is kept, and can be ordered once you are back online.`}
      scroll={false}
      actions={
        filled && (
          <RoundButton
            icon="trash-outline"
            label={t`Empty the cart`}
            onPress={() => showToast(t`Cart emptied`, removeFromCarts(allItemIds))}
          />
        )
      }
      footer={
        filled ? (
          <PlaceAll onPress={askToPlace} />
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
        keyOf={({ supplierId, part }) => `${supplierId} ${part}`}
        // Takes back the list's gap between rows, so that the pieces join into one card.
        renderRow={(piece) => <View className="-mb-3">{drawPiece(piece)}</View>}
        header={
          (sent.length > 0 || refusal) && <CartOutcome sent={sent} refusal={refusal} linesLeft={filled} />
        }
        empty={<>{sent.length === 0 && <NothingInCart />}</>}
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
