import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { ItemTitle } from '@/components/orders/ItemTitle';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Knob } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';
import { describeMedicine, describeMinimum } from '@/lib/describePack';
import { dotted, formatMoney } from '@/lib/format';
import { toastError } from '@/store/toast';
import type { OwnItem } from '@contracts/catalog';

import { openItemEditor } from '../links';
import { useQuickChange } from '../queries';

function StockSwitch({ item }: { item: OwnItem }) {
  const { changeTo, asked } = useQuickChange(item, 'in_stock', { onError: toastError });
  const { name } = item;
  const inStock = asked?.in_stock ?? item.in_stock;
  return (
    <Touch
      role="switch"
      aria-label={t`In stock: ${name}`}
      aria-checked={inStock}
      // Two changes on their way at once could arrive in either order.
      onPress={() => !asked && changeTo(!inStock)}
      className="ml-auto min-h-11 flex-row items-center gap-2"
    >
      <Text variant="label" tone={inStock ? 'accent' : 'warning'}>
        {inStock ? t`In stock` : t`Out of stock`}
      </Text>
      <Knob on={inStock} />
    </Touch>
  );
}

function RestoreButton({ item }: { item: OwnItem }) {
  const { changeTo, isPending } = useQuickChange(item, 'archived', { onError: toastError });
  const { name } = item;
  return (
    <Button
      small
      look="tinted"
      label={t`Restore`}
      spokenLabel={t`Restore ${name}`}
      busy={isPending}
      onPress={() => changeTo(false)}
      className="ml-auto"
    />
  );
}

interface Props {
  item: OwnItem;
  onReprice: (item: OwnItem) => void;
}

export const OwnItemCard = memo(function OwnItemCard({ item, onReprice }: Props) {
  const { id, name } = item;
  const price = formatMoney(item.price);
  const identity = dotted(item.code, item.rx && t`Prescription`, describeMedicine(item));
  return (
    <View className="gap-1 rounded-card bg-card px-4 pb-3 pt-4">
      <Touch onPress={() => openItemEditor({ id })} className="min-h-11 gap-0.5">
        <ItemTitle item={item} suffix={item.min_order_qty > 1 && describeMinimum(item)} />
        {identity ? (
          <Text variant="detail" numberOfLines={2}>
            {identity}
          </Text>
        ) : null}
      </Touch>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Touch
          aria-label={t`Change price of ${name}: ${price}`}
          onPress={() => onReprice(item)}
          className="min-h-11 flex-row items-center gap-1.5"
        >
          <Text variant="heading" figures>
            {price}
          </Text>
          <Icon name="create-outline" tone="accent" size={18} />
        </Touch>
        {item.archived ? <RestoreButton item={item} /> : <StockSwitch item={item} />}
      </View>
    </View>
  );
});
