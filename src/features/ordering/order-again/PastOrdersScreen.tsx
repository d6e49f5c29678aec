import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { ListedOrderCard } from '@/components/orders/ListedOrderCard';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { usePagedRead } from '@/hooks/useRead';
import { listPurchaseOrders } from '@contracts/orders';

import { BrowseSuppliersButton } from '../marketplace/BrowseSuppliersButton';

export function PastOrdersScreen() {
  const orders = usePagedRead(listPurchaseOrders, {});
  return (
    <Screen title={t`Order again`} subtitle={t`Choose an order to repeat`} scroll={false}>
      <RowList
        rows={orders.data}
        read={orders}
        keyOf={({ id }) => id}
        renderRow={(order) => (
          <ListedOrderCard order={order} onPress={() => router.push(`/order-again/${order.id}`)} />
        )}
        empty={
          <Empty
            icon="repeat-outline"
            title={t`No orders yet`}
            message={t`Once you have placed an order, you can repeat it from here.`}
          >
            <BrowseSuppliersButton />
          </Empty>
        }
      />
    </Screen>
  );
}
