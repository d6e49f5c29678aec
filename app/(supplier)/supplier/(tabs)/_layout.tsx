import { useLingui } from '@lingui/react/macro';

import { BubbleTabs } from '@/components/navigation/BubbleTabs';
import { useOrderCounts } from '@/hooks/useOrderCounts';

export default function SupplierTabs() {
  const { t } = useLingui();
  const unanswered = useOrderCounts()?.sent;
  return (
    <BubbleTabs
      first="orders"
      tabs={[
        { route: 'orders', label: t`Orders`, icon: 'receipt-outline', count: unanswered },
        { route: 'catalog', label: t`Catalog`, icon: 'albums-outline' },
        { route: 'tiers', label: t`Tiers`, icon: 'ribbon-outline' },
        { route: 'more', label: t`More`, icon: 'grid-outline' },
      ]}
    />
  );
}
