import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { formatItemTitle } from '@/lib/describePack';
import { haptics } from '@/lib/haptics';
import type { Offer } from '@contracts/marketplace';

import { setCartQuantities, useCartQty } from './store';

/** Add, which turns into a stepper over the cart's line. It starts at `startAt` or the minimum order. */
export function OfferStepper({ offer, startAt = 1 }: { offer: Offer; startAt?: number }) {
  const { unit, min_order_qty } = offer;
  const name = formatItemTitle(offer);
  const inCart = useCartQty(offer.id);
  const setQty = (qty: number) => setCartQuantities([{ offer, qty }]);
  const add = () => {
    haptics.tap();
    setQty(Math.max(startAt, min_order_qty));
  };

  if (inCart)
    return (
      <Stepper
        name={name}
        unit={unit}
        value={inCart}
        onChange={setQty}
        minNonZero={min_order_qty}
        zeroRemoves
      />
    );
  if (!offer.in_stock) return <Pill label={t`Out of stock`} />;
  return <Button small label={t`Add`} spokenLabel={t`Add ${name}`} onPress={add} className="px-5" />;
}
