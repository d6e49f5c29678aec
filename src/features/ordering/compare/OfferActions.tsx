import { t } from '@lingui/core/macro';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { formatQty } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { showToast } from '@/store/toast';
import type { ComparedOffer, Outlook } from '@contracts/restock';

import { OfferStepper } from '../cart/OfferStepper';
import { removeFromCarts, setCartQuantities, useCartQty } from '../cart/store';
import { chooseItem } from '../restock/store';

/** Puts an offer in the cart: in place of `fromItem`, if she came from that item's line. */
export function CartAction({ offer, qty, fromItem = '' }: ComparedOffer & { fromItem?: string }) {
  const leaving = useCartQty(fromItem);
  const inCart = useCartQty(offer.id);
  if (leaving && inCart) {
    const amount = formatQty(inCart, offer.unit);
    return <Pill tone="accent" icon="cart-outline" label={t`${amount} in the cart`} />;
  }
  if (!leaving || !offer.in_stock) return <OfferStepper offer={offer} startAt={qty} />;

  const amount = formatQty(qty, offer.unit);
  const supplier = offer.supplier_name;
  const move = () => {
    haptics.tap();
    setCartQuantities([{ offer, qty }]);
    const restore = removeFromCarts([fromItem]);
    showToast(t`Moved to ${supplier}`, () => {
      restore();
      removeFromCarts([offer.id]);
    });
    goBack();
  };
  return <Button small icon="swap-horizontal" label={t`Switch to ${amount}`} onPress={move} />;
}

/** Makes an offer the one that the product's restock line buys. */
export function RestockAction({
  offer,
  unit_price,
  product,
  suggested,
}: ComparedOffer & { product: Outlook; suggested: string }) {
  if (!offer.in_stock) return <Pill label={t`Out of stock`} />;
  if (offer.id === suggested) return <Pill tone="accent" icon="checkmark" label={t`In your list`} />;
  // Without a pack size no quantity can be suggested, so she sets it herself.
  if (unit_price === null) return <OfferStepper offer={offer} />;

  const supplier = offer.supplier_name;
  const choose = () => {
    haptics.tap();
    chooseItem(product, offer.id);
    showToast(t`Moved to ${supplier}`);
    goBack();
  };
  return <Button small label={t`Choose`} onPress={choose} className="px-5" />;
}
