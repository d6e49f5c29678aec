import { useLingui } from '@lingui/react/macro';

import { BubbleTabs } from '@/components/navigation/BubbleTabs';
import { useOpenOnlineOrders } from '@/features/online-orders/queries';

export default function PharmacyTabs() {
  const { t } = useLingui();
  const onlineOrders = useOpenOnlineOrders();
  return (
    <BubbleTabs
      first="home"
      tabs={[
        { route: 'sell', label: t`Sell`, icon: 'scan-outline' },
        { route: 'stock', label: t`Stock`, icon: 'cube-outline' },
        { route: 'orders', label: t`Orders`, icon: 'receipt-outline', count: onlineOrders },
        { route: 'reports', label: t`Reports`, icon: 'bar-chart-outline' },
        { route: 'more', label: t`More`, icon: 'grid-outline' },
      ]}
    />
  );
}
