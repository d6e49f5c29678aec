import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { countItems, fullAddress } from '@/components/orders/orderWords';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Monogram, Tile } from '@/components/ui/Tile';
import { Totals } from '@/components/ui/Totals';
import { dotted, formatMoney } from '@/lib/format';
import { useSession } from '@/store/session';
import { placePurchaseOrder } from '@contracts/orders';
import { Refusal } from '@contracts/refusal';
import { pharmacySettings } from '@contracts/settings';

import { type Cart, orderFrom, totalOf } from './cart';
import { CartSums } from './CartEnds';
import { describeDelivery } from './cartWords';
import { PriceChange, TierChange } from './ChangeNotices';
import { useCheckout } from './queries';

const schema = z.object({
  orders: z.array(placePurchaseOrder.input),
  contact: pharmacySettings.pick({ address: true, phone: true }),
});

interface Props {
  /** The carts as they were when she asked to order: what she confirms can't change under her finger. */
  carts: readonly Cart[];
  firstOrder: boolean;
  onDone: (refusal: Refusal | undefined) => void;
  onClose: () => void;
}

function Summary({ cart, alone }: { cart: Cart; alone: boolean }) {
  return (
    <View className="gap-2">
      <Row
        leading={<Monogram name={cart.supplier_name} />}
        title={cart.supplier_name}
        detail={dotted(countItems(cart.lines.length), describeDelivery(cart.delivery_days))}
      >
        {!alone && (
          <Text variant="row" figures>
            {formatMoney(totalOf([cart]))}
          </Text>
        )}
      </Row>
      {cart.lines.map(({ id, name, old_price, price }) => (
        <PriceChange key={id} name={name} from={old_price} to={price} />
      ))}
      {!alone && <TierChange from={cart.old_percent} to={cart.percent} />}
    </View>
  );
}

export function CheckoutSheet({ carts, firstOrder, onDone, onClose }: Props) {
  const { pharmacy } = useSession();
  const [asksContact] = useState(firstOrder && !(pharmacy?.address && pharmacy.phone));
  const checkout = useCheckout(onDone);
  const { control, handleSubmit, formState } = useZodForm(schema, {
    orders: carts.map(orderFrom),
    contact: { address: pharmacy?.address, phone: pharmacy?.phone ?? '' },
  });
  const { errors, isDirty } = formState;
  const badQty = errors.orders?.find?.(Boolean)?.lines?.find?.(Boolean)?.qty?.message;
  const submit = handleSubmit(({ orders, contact }) =>
    checkout.mutate({ orders, contact: isDirty ? contact : undefined }),
  );
  const count = carts.length;
  const only = count === 1 ? carts[0] : undefined;

  return (
    <ConfirmSheet
      title={only ? t`Send this order?` : t`Send these orders?`}
      confirmLabel={only ? t`Send order` : t`Send ${count} orders`}
      command={checkout}
      onConfirm={submit}
      onClose={onClose}
    >
      <Rows>
        {carts.map((cart) => (
          <Summary key={cart.order_id} cart={cart} alone={cart === only} />
        ))}
        {pharmacy && !asksContact && (
          <Row
            leading={<Tile icon="location-outline" tone="muted" />}
            title={pharmacy.name}
            detail={dotted(fullAddress(pharmacy), pharmacy.phone)}
          />
        )}
      </Rows>
      {asksContact && (
        <Fields>
          <Text variant="detail">{t`Tell suppliers where to deliver and whom to call. You can also add this later in More.`}</Text>
          <TextField
            control={control}
            name="contact.address"
            label={t`Delivery address`}
            autoComplete="street-address"
          />
          <TextField
            control={control}
            name="contact.phone"
            label={t`Pharmacy's phone`}
            inputMode="tel"
            autoComplete="tel"
            returnKeyType="done"
          />
        </Fields>
      )}
      {only ? <CartSums cart={only} /> : <Totals label={t`Total`} total={totalOf(carts)} />}
      {badQty ? <Notice tone="danger" message={badQty} /> : null}
      {checkout.error && !(checkout.error instanceof Refusal) && (
        <Text variant="detail">{t`Sending again is safe: an order is never placed twice.`}</Text>
      )}
    </ConfirmSheet>
  );
}
