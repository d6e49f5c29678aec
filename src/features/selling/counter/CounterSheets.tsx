import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { changeLine, useCart } from './cart';
import { backToCart, useCheckout } from './checkout';
import { DiscountSheet } from './DiscountSheet';
import { getLineName } from './lineName';
import { PaymentSheet } from './PaymentSheet';
import { usePricedCart } from './pricedCart';
import { canBePaid, findLine } from './pricing';

export const WHOLE_CART = 'whole cart';

interface Props {
  /** A line's key, or `WHOLE_CART`. */
  discounting: string | undefined;
  onDiscountDone: () => void;
}

/** Whichever sheet is open over the counter. */
export function CounterSheets({ discounting, onDiscountDone }: Props) {
  const cart = usePricedCart();
  const { discount, pay_type } = useCart();
  const checkout = useCheckout();
  // Stock can run out on another phone while the customer is looking for her money.
  const interrupted = checkout.step === 'paying' && !canBePaid(cart);
  useEffect(() => {
    if (interrupted) backToCart();
  }, [interrupted]);

  if (checkout.step === 'sending')
    return <PaymentSheet busy cart={checkout.cart} payType={checkout.sale.pay_type} />;
  if (checkout.step === 'paying') return <PaymentSheet busy={interrupted} cart={cart} payType={pay_type} />;

  const line = findLine(cart, discounting);
  if (line) {
    return (
      <DiscountSheet
        subject={getLineName(line)}
        amount={line.qty * line.price}
        discount={line.discount}
        onApply={(chosen) => changeLine(line.key, { discount: chosen })}
        onClose={onDiscountDone}
      />
    );
  }
  return (
    discounting === WHOLE_CART && (
      <DiscountSheet
        subject={t`The whole cart`}
        amount={cart.subtotal}
        discount={discount}
        onApply={(chosen) => useCart.setState({ discount: chosen })}
        onClose={onDiscountDone}
      />
    )
  );
}
