import { View } from 'react-native';

import { TierPill } from '@/components/orders/TierPill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Monogram } from '@/components/ui/Tile';
import type { Seller } from '@contracts/marketplace';

interface Props {
  seller: Seller;
  detail: string;
  /** What holds the row can be tapped. */
  linked?: boolean;
}

/** A supplier with the tier it gave her. The tier moves under a name that needs the whole width. */
export function SellerRow({ seller: { supplier_name, tier_name, percent }, detail, linked }: Props) {
  return (
    <View className="flex-row items-center gap-3">
      <Monogram name={supplier_name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow gap-0.5">
          <Text variant="row">{supplier_name}</Text>
          <Text variant="detail">{detail}</Text>
        </View>
        <TierPill name={tier_name} percent={percent} />
      </View>
      {linked && tier_name === null && <Icon name="chevron-forward" tone="muted" size={18} />}
    </View>
  );
}
