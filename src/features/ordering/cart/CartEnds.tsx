import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { OrderTotals } from '@/components/orders/OrderTotals';
import { countItems } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Touch } from '@/components/ui/Touch';
import { useOnline } from '@/hooks/useOnline';
import { formatNumber } from '@/lib/format';
import { LIMITS } from '@contracts/limits';
import { orderTotals } from '@rules/money';

import { type Cart, oldTotalOf } from './cart';
import { TierChange, TotalChange } from './ChangeNotices';
import { setNote, useCart } from './store';
import { SellerRow } from '../marketplace/SellerRow';

// A supplier's card is drawn in pieces, so that a long cart draws only the lines in view.

export function CartTop({ supplierId }: { supplierId: string }) {
  const cart = useCart(supplierId);
  if (!cart) return null;
  return (
    <View className="rounded-t-card bg-card px-4 pb-3 pt-4">
      <Touch onPress={() => router.push(`/suppliers/${supplierId}`)}>
        <SellerRow linked seller={cart} detail={countItems(cart.lines.length)} />
      </Touch>
    </View>
  );
}

function NoteInput({ cart }: { cart: Cart }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name="create-outline" tone="muted" />
      <Input
        aria-label={t`Note for the supplier`}
        placeholder={t`Note for the supplier`}
        value={cart.note}
        onChangeText={(note) => setNote(cart.supplier_id, note)}
        maxLength={LIMITS.textLength}
        returnKeyType="done"
        style={{ flex: 1, minHeight: 44 }}
      />
    </View>
  );
}

export function CartSums({ cart }: { cart: Cart }) {
  const sums = orderTotals(cart.lines, cart.percent);
  return (
    <>
      <TierChange from={cart.old_percent} to={cart.percent} />
      <TotalChange from={oldTotalOf(cart)} to={sums.total} />
      <OrderTotals {...sums} percent={cart.percent} tier_name={cart.tier_name} />
    </>
  );
}

export function CartBottom({
  supplierId,
  onPlace,
}: {
  supplierId: string;
  onPlace?: (supplierId: string) => void;
}) {
  const cart = useCart(supplierId);
  const online = useOnline();
  if (!cart) return null;
  const supplier = cart.supplier_name;
  const most = formatNumber(LIMITS.documentLines);
  return (
    <View className="mb-3 gap-2 rounded-b-card bg-card px-4 pb-4">
      <NoteInput cart={cart} />
      <CartSums cart={cart} />
      {cart.lines.length > LIMITS.documentLines && (
        <Notice message={t`An order holds ${most} lines. The rest will stay here for a second order.`} />
      )}
      {onPlace && (
        <Button
          look="tinted"
          icon="paper-plane"
          label={t`Place this order`}
          spokenLabel={t`Place this order with ${supplier}`}
          disabled={!online}
          onPress={() => onPlace(supplierId)}
        />
      )}
    </View>
  );
}
