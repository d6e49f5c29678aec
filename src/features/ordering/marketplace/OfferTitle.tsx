import { ItemTitle } from '@/components/orders/ItemTitle';
import { Text } from '@/components/ui/Text';
import { describeMedicine, describeMinimum } from '@/lib/describePack';
import type { Offer } from '@contracts/marketplace';

interface Props {
  offer: Offer;
  /** Adds the registration number and the ingredient, for choosing among similar items. */
  withRegistration?: boolean;
  withSupplier?: boolean;
}

export function OfferTitle({ offer, withRegistration, withSupplier }: Props) {
  const registration = withRegistration && describeMedicine(offer);
  return (
    <>
      <ItemTitle item={offer} suffix={offer.min_order_qty > 1 && describeMinimum(offer)} />
      {registration ? (
        <Text variant="detail" numberOfLines={1}>
          {registration}
        </Text>
      ) : null}
      {withSupplier && (
        <Text variant="label" tone="accent">
          {offer.supplier_name}
        </Text>
      )}
    </>
  );
}
