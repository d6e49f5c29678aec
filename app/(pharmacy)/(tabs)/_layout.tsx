import { useLingui } from '@lingui/react/macro';

import { BubbleTabs } from '@/components/navigation/BubbleTabs';

export default function PharmacyTabs() {
  const { t } = useLingui();
  return (
    <BubbleTabs
      first="home"
      tabs={[
        { route: 'sell', label: t`Sell`, icon: 'scan-outline' },
        { route: 'stock', label: t`Stock`, icon: 'cube-outline' },
        { route: 'orders', label: t`Orders`, icon: 'receipt-outline' },
        { route: 'reports', label: t`Reports`, icon: 'bar-chart-outline' },
        { route: 'more', label: t`More`, icon: 'grid-outline' },
      ]}
    />
  );
}
