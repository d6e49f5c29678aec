import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { dotted, formatMoney, formatNumber } from '@/lib/format';

import { lineCountOf, totalOf } from './cart';
import { useCart, useCarts } from './store';

/** The header's cart, with the number of lines in all carts. */
export function CartShortcut() {
  const count = useCarts(({ carts }) => lineCountOf(carts));
  return (
    <RoundButton icon="cart-outline" label={t`Cart`} count={count} onPress={() => router.push('/cart')} />
  );
}

/** A main button with one supplier's line count and total. */
export function CartBar({ supplierId }: { supplierId: string }) {
  const cart = useCart(supplierId);
  if (!cart) return null;
  return (
    <Button
      label={dotted(t`View cart`, formatNumber(cart.lines.length))}
      value={formatMoney(totalOf([cart]))}
      onPress={() => router.push(`/cart?supplier=${supplierId}`)}
    />
  );
}
