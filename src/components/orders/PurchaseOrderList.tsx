import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useDebounced } from '@/hooks/useDebounced';
import { useOrderCounts } from '@/hooks/useOrderCounts';
import { usePagedRead } from '@/hooks/useRead';
import { queryClient } from '@/lib/queryClient';
import { useSession } from '@/store/session';
import type { Role } from '@contracts/account';
import { listPurchaseOrders, type OrderFilter, purchaseOrderStatus } from '@contracts/orders';

import { ListedOrderCard } from './ListedOrderCard';
import { describeIncoming } from './OrderStatusPill';
import { describeStatus } from './orderWords';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import type { ChoiceProps } from '../ui/choice';
import { Empty } from '../ui/Empty';
import { RowList } from '../ui/RowList';
import { SearchBox } from '../ui/SearchBox';

function StateChips({
  isSupplier,
  ...chosen
}: { isSupplier: boolean } & Omit<ChoiceProps<OrderFilter | null>, 'choices'>) {
  const counts = useOrderCounts();
  const describe = isSupplier ? describeIncoming : describeStatus;
  const chip = (value: OrderFilter, label: string) => ({ value, label, count: counts?.[value] });
  return (
    <Chips
      {...chosen}
      choices={[
        { value: null, label: t`All` },
        ...(isSupplier ? [] : [chip('to_receive', t`To receive`)]),
        ...purchaseOrderStatus.options.map((status) => chip(status, describe(status))),
      ]}
    />
  );
}

function NoOrders({ role }: { role: Role | undefined }) {
  if (role === 'staff') {
    return (
      <Empty
        icon="cube-outline"
        title={t`No deliveries to receive`}
        message={t`An order shows here once its supplier has shipped it.`}
      />
    );
  }
  if (role === 'supplier') {
    return (
      <Empty
        icon="receipt-outline"
        title={t`No orders yet`}
        message={t`Pharmacies order from your catalog. Keep its prices and stock up to date.`}
      >
        <Button small label={t`Open catalog`} onPress={() => router.navigate('/supplier/catalog')} />
      </Empty>
    );
  }
  return (
    <Empty icon="receipt-outline" title={t`No orders yet`} message={t`Track your orders to suppliers here.`}>
      <Button
        small
        label={t`Browse suppliers`}
        onPress={() => router.navigate('/orders?segment=suppliers')}
      />
    </Empty>
  );
}

/** The user's purchase orders with search and state filter: the body of a `Screen` with `scroll={false}`. */
export function PurchaseOrderList() {
  const role = useSession(({ profile }) => profile?.role);
  const isSupplier = role === 'supplier';
  const [filter, setFilter] = useState<OrderFilter | null>(null);
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const orders = usePagedRead(
    listPurchaseOrders,
    { filter, query },
    { live: true, keepPrevious: query !== '' },
  );

  return (
    <>
      <View className="gap-2 px-5 pb-2">
        <SearchBox
          value={typed}
          onChangeText={setTyped}
          placeholder={isSupplier ? t`Number, pharmacy or item` : t`Number, supplier or item`}
        />
        {role !== 'staff' && <StateChips isSupplier={isSupplier} value={filter} onChange={setFilter} />}
      </View>
      <RowList
        key={filter}
        rows={orders.data}
        // A pull refreshes the counts as well.
        read={{ ...orders, refetch: () => queryClient.invalidateQueries() }}
        keyOf={({ id }) => id}
        renderRow={(order) => (
          <ListedOrderCard
            order={order}
            onPress={() =>
              router.push(isSupplier ? `/supplier/order/${order.id}` : `/purchase-orders/${order.id}`)
            }
          />
        )}
        empty={
          query || filter ? (
            <Empty
              icon="search-outline"
              title={t`No orders match`}
              message={t`Try other words or another filter.`}
            />
          ) : (
            <NoOrders role={role} />
          )
        }
      />
    </>
  );
}
