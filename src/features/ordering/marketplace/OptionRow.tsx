import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Offer } from '@contracts/marketplace';

import { OfferPrice } from './OfferPrice';
import { OfferTitle } from './OfferTitle';

export function OptionRow({ offer, onPress }: { offer: Offer & { bought?: boolean }; onPress: () => void }) {
  return (
    <Touch onPress={onPress} className="gap-0.5 rounded-inset bg-inset p-3">
      <OfferTitle offer={offer} withRegistration withSupplier />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <OfferPrice offer={offer} />
        {offer.bought && <Pill tone="accent" label={t`Bought before`} />}
        {!offer.in_stock && <Pill tone="warning" label={t`Out of stock`} />}
        <Text variant="label" tone="accent">{t`Choose`}</Text>
      </View>
    </Touch>
  );
}
