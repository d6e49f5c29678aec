import { Text } from '@/components/ui/Text';
import { describeItem } from '@/lib/describePack';
import { dotted } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';

import { describeMinimum } from '../cart/cartWords';

/** An offer's name over what tells it from others of that name. */
export function OfferTitle({ offer, withSupplier }: { offer: Offer; withSupplier?: boolean }) {
  return (
    <>
      <Text variant="row">{offer.name}</Text>
      <Text variant="detail">
        {dotted(describeItem(offer), offer.min_order_qty > 1 && describeMinimum(offer))}
      </Text>
      {withSupplier && (
        <Text variant="label" tone="accent">
          {offer.supplier_name}
        </Text>
      )}
    </>
  );
}
