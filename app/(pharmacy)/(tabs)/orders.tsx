import { OnlineOrderList } from '@/features/online-orders/OnlineOrderList';
import { useOpenOnlineOrders } from '@/features/online-orders/queries';
import { OrdersTab } from '@/features/ordering/OrdersTab';

export default function OrdersRoute() {
  return <OrdersTab onlineOrders={<OnlineOrderList />} openOnlineOrders={useOpenOnlineOrders()} />;
}
