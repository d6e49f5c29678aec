import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { PurchaseOrderList } from '@/components/orders/PurchaseOrderList';
import { Segments } from '@/components/ui/Segments';
import { useOrderCounts } from '@/hooks/useOrderCounts';
import { usePagedRead } from '@/hooks/useRead';
import { useIsOwner } from '@/store/session';
import { listShops } from '@contracts/marketplace';

import { CartShortcut } from './cart/CartShortcut';
import { countSuppliers } from './cart/cartWords';
import { Marketplace } from './marketplace/Marketplace';

interface Props {
  /** Online orders are another feature, so the route hands them in. */
  onlineOrders: ReactNode;
  openOnlineOrders: number;
}

export function OrdersTab({ onlineOrders, openOnlineOrders }: Props) {
  const isOwner = useIsOwner();
  const asked = useLocalSearchParams<{ segment?: string }>().segment;
  const shops = usePagedRead(listShops, {}, { enabled: isOwner });
  const supplierCount = shops.data?.[0]?.total;
  const underWay = useOrderCounts()?.open;

  const segments = [
    ...(isOwner ? [{ value: 'suppliers', label: t`Suppliers` }] : []),
    { value: 'orders', label: isOwner ? t`Purchase orders` : t`Deliveries`, count: underWay },
    { value: 'online', label: t`Online`, count: openOnlineOrders },
  ];
  const segment = (segments.find(({ value }) => value === asked) ?? segments[0])?.value;

  return (
    <Screen
      kind="tab"
      title={t`Orders`}
      subtitle={supplierCount ? countSuppliers(supplierCount) : undefined}
      actions={isOwner && <CartShortcut />}
      offlineMessage={t`You're offline. Orders need a connection.`}
      pinned={
        <Segments
          choices={segments}
          value={segment}
          onChange={(chosen) => router.setParams({ segment: chosen })}
        />
      }
      scroll={false}
    >
      {segment === 'suppliers' && <Marketplace shops={shops} />}
      {segment === 'orders' && <PurchaseOrderList />}
      {segment === 'online' && onlineOrders}
    </Screen>
  );
}
