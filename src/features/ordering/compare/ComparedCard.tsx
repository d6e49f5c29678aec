import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TierPill } from '@/components/orders/TierPill';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill, Pills } from '@/components/ui/Pill';
import { Divider } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { capitalize, formatMoney, formatPercent } from '@/lib/format';
import type { ComparedOffer, Comparison } from '@contracts/restock';

import { describeDelivery } from '../cart/cartWords';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';

function describeChange(price: number, lastPaid: number) {
  const percent = Math.round((price / lastPaid - 1) * 1000) / 10;
  const change = formatPercent(Math.abs(percent));
  if (percent === 0) return t`Same as you last paid`;
  return percent < 0 ? t`${change} less than you last paid` : t`${change} more than you last paid`;
}

interface Props {
  compared: ComparedOffer;
  comparison: Comparison;
  /** What she can do with the offer. */
  children: ReactNode;
}

function hasLowestPrice({ offer, unit_price }: ComparedOffer, { offers }: Comparison) {
  const comparableOffers = offers.filter((other) => other.offer.in_stock && other.unit_price !== null);
  return offer.in_stock && comparableOffers.length > 1 && unit_price === comparableOffers[0]?.unit_price;
}

export function ComparedCard({ compared, comparison, children }: Props) {
  const { offer, unit_price } = compared;
  const { unit, last_paid } = comparison;
  const isCheapest = hasLowestPrice(compared, comparison);
  return (
    <Card role="group" aria-label={offer.supplier_name} className="!gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="heading" className="min-w-28 flex-1">
          {offer.supplier_name}
        </Text>
        {unit_price !== null && (
          <Text variant="title" tone={offer.in_stock ? 'ink' : 'muted'} figures>
            {formatMoney(unit_price)}
            <Text variant="detail">{`/${unit}`}</Text>
          </Text>
        )}
      </View>
      <View className="gap-0.5">
        {unit_price !== null && last_paid && (
          <Text variant="detail">{describeChange(unit_price, last_paid.unit_price)}</Text>
        )}
        <Text variant="detail">{capitalize(describeDelivery(offer.delivery_days))}</Text>
      </View>
      {(isCheapest || offer.tier_name !== null) && (
        <Pills>
          {isCheapest && <Pill tone="accent" icon="pricetag-outline" label={t`Cheapest`} />}
          <TierPill name={offer.tier_name} percent={offer.percent} />
        </Pills>
      )}
      {unit_price === null && (
        <Notice tone="muted" message={t`Pack size unknown, so its price can't be compared.`} />
      )}
      <Divider />
      <View className="gap-0.5">
        <OfferTitle offer={offer} />
      </View>
      <PriceLine offer={offer}>{children}</PriceLine>
    </Card>
  );
}
