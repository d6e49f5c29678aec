import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Pill, Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { describeMedicine } from '@/lib/describePack';
import { formatQty } from '@/lib/format';
import type { FoundOffer } from '@contracts/marketplace';

import { OfferTitle } from './OfferTitle';
import { PriceLine } from './PriceLine';
import { OfferStepper } from '../cart/OfferStepper';
import { openComparison } from '../compare/navigation';

function OwnStock({ offer: { mine, on_order, unit, rx } }: { offer: FoundOffer }) {
  const available = mine && formatQty(mine.available, mine.unit);
  const coming = on_order > 0 && formatQty(on_order, mine?.unit ?? unit);
  if (!available && !coming && !rx) return null;
  return (
    <View className="pt-1">
      <Pills>
        {available ? <Pill tone={mine.low ? 'warning' : 'muted'} label={t`You have ${available}`} /> : null}
        {coming ? <Pill tone="info" label={t`${coming} on order`} /> : null}
        {rx && <Pill tone="transit" label={t`Prescription`} />}
      </Pills>
    </View>
  );
}

interface Props {
  offer: FoundOffer;
  withSupplier: boolean;
}

export const FoundOfferCard = memo(function FoundOfferCard({ offer, withSupplier }: Props) {
  const identity = describeMedicine(offer);
  return (
    <View className="gap-2 rounded-card bg-card p-4">
      <Touch onPress={() => openComparison({ item: offer.id })} className="min-h-11 gap-0.5">
        <OfferTitle offer={offer} withSupplier={withSupplier}>
          {identity ? (
            <Text variant="detail" numberOfLines={1}>
              {identity}
            </Text>
          ) : null}
        </OfferTitle>
        <OwnStock offer={offer} />
      </Touch>
      <PriceLine offer={offer}>
        <OfferStepper offer={offer} />
      </PriceLine>
    </View>
  );
});
