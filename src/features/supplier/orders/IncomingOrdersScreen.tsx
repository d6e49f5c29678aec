import { plural, t } from '@lingui/core/macro';

import { Screen } from '@/components/navigation/Screen';
import { PurchaseOrderList } from '@/components/orders/PurchaseOrderList';
import { useOrderCounts } from '@/hooks/useOrderCounts';
import { useSession } from '@/store/session';

export function IncomingOrdersScreen() {
  const company = useSession(({ supplier }) => supplier?.name);
  const count = useOrderCounts()?.sent;
  return (
    <Screen
      kind="tab"
      title={t`Orders`}
      subtitle={
        count
          ? plural(count, { one: '# order awaits your answer', other: '# orders await your answer' })
          : company
      }
      offlineMessage={t`You're offline. Orders need a connection.`}
      scroll={false}
    >
      <PurchaseOrderList />
    </Screen>
  );
}
