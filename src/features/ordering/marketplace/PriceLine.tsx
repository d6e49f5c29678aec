import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { OfferPrice } from './OfferPrice';

const MIN_LONG_PRICE = 1_000_000;

/** An offer's price with its control at the right, or under it where a long price leaves no room. */
export function PriceLine({ children, ...priceProps }: PropsWithChildren<ComponentProps<typeof OfferPrice>>) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className={priceProps.offer.price < MIN_LONG_PRICE ? 'min-w-24 flex-1' : 'max-w-full grow'}>
        <OfferPrice {...priceProps} />
      </View>
      {children}
    </View>
  );
}
