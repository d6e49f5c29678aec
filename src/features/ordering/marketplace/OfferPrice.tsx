import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';
import { percentOf } from '@rules/money';

/** Her price for one unit, beside the list price when her tier lowers it. */
export function OfferPrice({ offer: { price, percent } }: { offer: Pick<Offer, 'price' | 'percent'> }) {
  const listPrice = formatMoney(price);
  return (
    <View className="shrink grow flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="heading" figures>
        {formatMoney(price - percentOf(price, percent))}
      </Text>
      {percent > 0 && (
        <Text variant="detail" accessibilityHint={t`List price`} className="line-through">
          {listPrice}
        </Text>
      )}
    </View>
  );
}
