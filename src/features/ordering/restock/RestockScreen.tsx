import { plural, t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { formatRestockCount } from '@/components/orders/orderWords';
import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { formatNumber } from '@/lib/format';
import { type Cover, COVERS, restockSuggestions } from '@contracts/restock';

import { buildPlanRows, hasOffer, listReplacedItemIds, type OfferedSuggestion } from './plan';
import { PlanPiece } from './PlanPiece';
import { forgetEarlierDays, setCover, usePlannedSelections, useRestock } from './store';
import { CartShortcut } from '../cart/CartShortcut';
import { AddProposed } from '../cart/ProposedLine';
import { removeFromCarts } from '../cart/store';
import { BrowseSuppliersButton } from '../marketplace/BrowseSuppliersButton';

function CoverPicker({ cover }: { cover: Cover }) {
  const choices = COVERS.map((days) => ({
    value: days,
    label: plural(days, { one: '# day', other: '# days' }),
  }));
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="label" tone="muted">{t`Buy for`}</Text>
      <View className="flex-1">
        <Segments choices={choices} value={cover} onChange={(days) => days !== cover && setCover(days)} />
      </View>
    </View>
  );
}

function OverdueOrdersNotice({ orderIds }: { orderIds: readonly string[] }) {
  const count = orderIds.length;
  const openOrders = () =>
    count === 1 ? router.push(`/purchase-orders/${orderIds[0]}`) : router.dismissTo('/orders?segment=orders');
  return (
    <Notice
      icon="time-outline"
      message={plural(count, {
        one: '# overdue order no longer counts as on order.',
        other: '# overdue orders no longer count as on order.',
      })}
      action={{ label: t`View`, onPress: openOrders }}
    />
  );
}

function NothingNeeded() {
  return (
    <Empty
      icon="checkmark-done-outline"
      title={t`Nothing to restock`}
      message={t`Products show here when sales will use them up, or when they fall below their minimum.`}
    >
      <BrowseSuppliersButton />
    </Empty>
  );
}

function AddAllButton({ suggestions, busy }: { suggestions: readonly OfferedSuggestion[]; busy: boolean }) {
  const selections = usePlannedSelections(suggestions);
  const removeReplacedItems = () =>
    removeFromCarts(listReplacedItemIds(suggestions, useRestock.getState().edits));
  return <AddProposed label={t`Add all`} proposed={selections} busy={busy} onAdded={removeReplacedItems} />;
}

export function RestockScreen() {
  useFocusEffect(forgetEarlierDays);
  // The screen doesn't subscribe to `edits`, so that a quantity change renders only its line and the totals.
  const cover = useRestock((state) => state.cover);
  const chosen = useRestock((state) => state.chosen);
  const read = useRead(restockSuggestions, { cover, chosen: Object.values(chosen) }, { keepPrevious: true });
  // The last list may stand in while the next loads, but not for as long as the phone is offline.
  const shown = read.isPlaceholderData && read.isPaused ? undefined : read.data;
  const { lines = [], overdue_order_ids: overdueIds = [], total: toRestock = 0 } = shown ?? {};
  const offered = lines.filter(hasOffer);
  const listed = formatNumber(lines.length);

  return (
    <Screen
      title={t`Restock suggestions`}
      subtitle={toRestock ? formatRestockCount(toRestock) : undefined}
      offlineMessage={t`You're offline. Prices may be out of date, and the cart is kept.`}
      actions={<CartShortcut />}
      pinned={<CoverPicker cover={cover} />}
      scroll={false}
      footer={offered.length > 0 && <AddAllButton suggestions={offered} busy={read.isPlaceholderData} />}
    >
      <RowList
        rows={shown && buildPlanRows(lines)}
        read={read}
        keyOf={({ key }) => key}
        renderRow={(row) => <PlanPiece row={row} />}
        header={overdueIds.length > 0 && <OverdueOrdersNotice orderIds={overdueIds} />}
        footer={
          toRestock > lines.length && (
            <Notice
              tone="info"
              message={t`These are the ${listed} most urgent. Order or link them to see the rest.`}
            />
          )
        }
        empty={<NothingNeeded />}
      />
    </Screen>
  );
}
