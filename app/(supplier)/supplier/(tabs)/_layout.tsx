import { useLingui } from '@lingui/react/macro';

import { BubbleTabs } from '@/components/navigation/BubbleTabs';

export default function SupplierTabs() {
  const { t } = useLingui();
  return (
    <BubbleTabs
      first="more"
      tabs={[
        { route: 'orders', label: t`Orders`, icon: 'receipt-outline' },
        { route: 'catalog', label: t`Catalog`, icon: 'albums-outline' },
        { route: 'tiers', label: t`Tiers`, icon: 'ribbon-outline' },
        { route: 'more', label: t`More`, icon: 'grid-outline' },
      ]}
    />
  );
}
