import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Pill, Pills } from '@/components/ui/Pill';
import { Touch } from '@/components/ui/Touch';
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
        {rx && <Pill tone="danger" label={t`Prescription`} />}
      </Pills>
    </View>
  );
}

interface Props {
  offer: FoundOffer;
  withSupplier: boolean;
}

export const FoundOfferCard = memo(function FoundOfferCard({ offer, withSupplier }: Props) {
  return (
    <View className="gap-2 rounded-card bg-card p-4">
      <Touch onPress={() => openComparison({ item: offer.id })} className="min-h-11 gap-0.5">
        <OfferTitle offer={offer} withRegistration withSupplier={withSupplier} />
        <OwnStock offer={offer} />
      </Touch>
      <PriceLine offer={offer} withBaseUnitPrice>
        <OfferStepper offer={offer} />
      </PriceLine>
    </View>
  );
});
