import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { PickerTrigger } from '@/components/forms/PickerField';
import { Button } from '@/components/ui/Button';
import { Hideable } from '@/components/ui/Hideable';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';
import { payTypeChoices, payTypeName } from '@/lib/payTypes';
import { describeLimit } from '@/lib/refusals/common';
import { LIMITS } from '@contracts/limits';
import type { PayType } from '@contracts/sales';

import { useCart } from './cart';
import { startPaying, useCheckout } from './checkout';
import { discountLabel } from './DiscountSheet';
import { getLineName } from './lineName';
import { usePricedCart } from './pricedCart';
import { canBePaid, type PricedCart } from './pricing';
import { useCounterView } from './useCounterView';

const PAY_ICONS: Record<PayType, IconName> = {
  cash: 'cash-outline',
  transfer: 'qr-code-outline',
  card: 'card-outline',
};

function PayTypePicker() {
  const payType = useCart(({ pay_type }) => pay_type);
  return (
    <View className="flex-1">
      <PickerTrigger
        label={t`Payment type`}
        choices={payTypeChoices()}
        value={payType}
        onChange={(pay_type) => useCart.setState({ pay_type })}
      >
        <View className="min-h-11 flex-row items-center gap-2 rounded-inset bg-card px-3">
          <Icon name={PAY_ICONS[payType]} />
          <Text variant="row" className="flex-1">
            {payTypeName(payType)}
          </Text>
          <Icon name="chevron-down" size={18} />
        </View>
      </PickerTrigger>
    </View>
  );
}

function PaymentBlockedNotice({ cart }: { cart: PricedCart }) {
  const error = useCheckout((checkout) => checkout.step === 'cart' && checkout.error);
  if (error) return <ErrorNotice error={error} />;
  if (cart.overLimit)
    return <Notice tone="danger" message={describeLimit({ limit: 'amount', min: 0, max: LIMITS.amount })} />;
  const blocked = cart.lines.find(({ problem }) => problem);
  if (!blocked) return null;
  const name = getLineName(blocked);
  return (
    <Text variant="detail" tone="danger" numberOfLines={1}>{t`Fix this line to continue: ${name}`}</Text>
  );
}

export function PayBar({ onDiscount }: { onDiscount: () => void }) {
  const cart = usePricedCart();
  const view = useCounterView();
  return (
    <Hideable hidden={view !== 'cart'} className="gap-2 px-5 py-3">
      <PaymentBlockedNotice cart={cart} />
      <View className="flex-row gap-2">
        <PayTypePicker />
        <Button
          small
          look="white"
          icon="pricetag-outline"
          className="max-w-[50%]"
          label={cart.discount ? formatMoney(-cart.discount) : discountLabel()}
          spokenLabel={t`Cart discount`}
          onPress={onDiscount}
        />
      </View>
      <Button
        label={t`Pay`}
        value={formatMoney(cart.total)}
        disabled={!canBePaid(cart)}
        onPress={startPaying}
      />
    </Hideable>
  );
}
