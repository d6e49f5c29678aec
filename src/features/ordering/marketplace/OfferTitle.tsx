import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { describeItemWithMinimum } from '@/lib/describePack';
import type { Offer } from '@contracts/marketplace';

interface Props {
  offer: Offer;
  withSupplier?: boolean;
  /** More details, above the supplier. */
  children?: ReactNode;
}

/** An offer's name over what tells it from others of that name. */
export function OfferTitle({ offer, withSupplier, children }: Props) {
  return (
    <>
      <Text variant="row">{offer.name}</Text>
      <Text variant="detail">{describeItemWithMinimum(offer)}</Text>
      {children}
      {withSupplier && (
        <Text variant="label" tone="accent">
          {offer.supplier_name}
        </Text>
      )}
    </>
  );
}
