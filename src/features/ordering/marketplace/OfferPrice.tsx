import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';
import { percentOf } from '@rules/money';

interface Props {
  offer: Offer;
  withBaseUnitPrice?: boolean;
}

/** The price of one selling unit after the tier discount, beside the list price if they differ. */
export function OfferPrice({ offer: { price, percent, pack_size, base_unit }, withBaseUnitPrice }: Props) {
  const netPrice = price - percentOf(price, percent);
  const isMultiPack = pack_size !== null && pack_size > 1 && base_unit !== null;
  return (
    <View className="shrink grow">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="heading" figures>
          {formatMoney(netPrice)}
        </Text>
        {percent > 0 && (
          <Text variant="detail" accessibilityHint={t`List price`} className="line-through">
            {formatMoney(price)}
          </Text>
        )}
      </View>
      {withBaseUnitPrice && isMultiPack && (
        <Text variant="detail">{`${formatMoney(netPrice / pack_size)}/${base_unit}`}</Text>
      )}
    </View>
  );
}
