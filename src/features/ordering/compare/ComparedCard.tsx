import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatMoney, formatPercent } from '@/lib/format';
import type { ComparedOffer, Comparison } from '@contracts/restock';

import { describeDelivery } from '../cart/cartWords';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';
import { SellerRow } from '../marketplace/SellerRow';

function describeChange(price: number, lastPaid: number) {
  const percent = Math.round((price / lastPaid - 1) * 1000) / 10;
  const change = formatPercent(Math.abs(percent));
  if (percent === 0) return t`Same as you last paid`;
  return percent < 0 ? t`${change} less than you last paid` : t`${change} more than you last paid`;
}

interface Props {
  compared: ComparedOffer;
  among: Comparison;
  /** What she can do with the offer. */
  children: ReactNode;
}

function UnitPrice({
  compared: { offer, unit_price },
  among: { unit, offers, last_paid },
}: Omit<Props, 'children'>) {
  if (unit_price === null)
    return <Text variant="detail">{t`Pack size unknown, so its price can't be compared.`}</Text>;
  const ranked = offers.filter((other) => other.offer.in_stock && other.unit_price !== null);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="title" figures>
          {formatMoney(unit_price)}
          <Text variant="detail">{`/${unit}`}</Text>
        </Text>
        {offer.in_stock && ranked.length > 1 && unit_price === ranked[0]?.unit_price && (
          <Pill tone="accent" icon="pricetag-outline" label={t`Cheapest`} />
        )}
      </View>
      {last_paid && <Text variant="detail">{describeChange(unit_price, last_paid.unit_price)}</Text>}
    </>
  );
}

export function ComparedCard({ children, ...price }: Props) {
  const { offer } = price.compared;
  return (
    <Card role="group" aria-label={offer.supplier_name}>
      <SellerRow seller={offer} detail={describeDelivery(offer.delivery_days)} />
      <View className="rounded-inset bg-inset px-3 py-2.5">
        <UnitPrice {...price} />
      </View>
      <View className="gap-0.5">
        <OfferTitle offer={offer} />
      </View>
      <PriceLine offer={offer}>{children}</PriceLine>
    </Card>
  );
}
