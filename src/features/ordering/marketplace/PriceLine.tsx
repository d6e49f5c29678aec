import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Offer } from '@contracts/marketplace';

import { OfferPrice } from './OfferPrice';

/** An offer's price with its control at the right, or under it where a long price leaves no room. */
export function PriceLine({ offer, children }: { offer: Offer; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className={offer.price < 1_000_000 ? 'min-w-24 flex-1' : 'max-w-full grow'}>
        <OfferPrice offer={offer} />
      </View>
      {children}
    </View>
  );
}
