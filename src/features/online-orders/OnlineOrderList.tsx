import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { Chips } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { usePagedRead } from '@/hooks/useRead';
import { useIsOwner, useSession } from '@/store/session';
import { listOnlineOrders } from '@contracts/onlineOrders';

import { OnlineOrderCard } from './components/OnlineOrderCard';

export function OnlineOrderList() {
  const [open, setOpen] = useState(true);
  const orders = usePagedRead(listOnlineOrders, { open }, { live: true });
  const switchedOn = useSession(({ pharmacy }) => pharmacy?.online_orders_on);
  const isOwner = useIsOwner();
  const settingsAction = { label: t`Change`, onPress: () => router.push('/pharmacy-settings') };
  return (
    <RowList
      read={orders}
      rows={orders.data}
      keyOf={({ id }) => id}
      renderRow={(order) => <OnlineOrderCard order={order} />}
      header={
        <>
          <Chips
            value={open}
            onChange={setOpen}
            choices={[
              { value: true, label: t`To handle` },
              { value: false, label: t`Finished` },
            ]}
          />
          {!switchedOn && (
            <Notice
              message={t`Online orders are switched off in the pharmacy's settings.`}
              action={isOwner ? settingsAction : undefined}
            />
          )}
        </>
      }
      empty={
        <Empty
          icon="bag-handle-outline"
          tone="warning"
          title={open ? t`No online orders waiting` : t`No finished orders yet`}
          message={t`Orders from customers near you arrive here.`}
        />
      }
    />
  );
}
