import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { ItemTitle } from '@/components/orders/ItemTitle';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Divider } from '@/components/ui/Rows';
import { Stepper } from '@/components/ui/Stepper';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { describeMinimum, formatItemTitle } from '@/lib/describePack';
import { formatMoney, formatNumber, formatPercent } from '@/lib/format';
import { showToast } from '@/store/toast';
import type { Saving } from '@contracts/restock';

import { type CartLine, problemOf } from './cart';
import { PriceChange } from './ChangeNotices';
import { removeFromCarts, setLineQty, useCartLine } from './store';
import { openComparison } from '../compare/navigation';

interface Props {
  itemId: string;
  cheaper: Saving | undefined;
}

function remove({ id, name }: CartLine) {
  showToast(t`Removed ${name}`, removeFromCarts([id]));
}

function Problem({ line }: { line: CartLine }) {
  const problem = problemOf(line);
  if (!problem) return null;
  if (problem === 'under_minimum') {
    const minimum = formatNumber(line.min_order_qty);
    const raise = () => setLineQty(line.id, line.min_order_qty);
    return (
      <Notice message={describeMinimum(line)} action={{ label: t`Raise to ${minimum}`, onPress: raise }} />
    );
  }
  return (
    <Notice
      tone="danger"
      message={problem === 'withdrawn' ? t`No longer on offer` : t`Out of stock`}
      action={{ label: t`Remove`, onPress: () => remove(line) }}
    />
  );
}

function describeSaving({ supplier_name: supplier, saving_percent }: Saving) {
  const saving = formatPercent(saving_percent);
  return t`${saving} cheaper at ${supplier}`;
}

export const LineInCart = memo(function LineInCart({ itemId, cheaper }: Props) {
  const line = useCartLine(itemId);
  if (!line) return null;
  const { id, unit, price, qty } = line;
  const name = formatItemTitle(line);
  const compareOffers = () => openComparison({ item: id, qty });
  return (
    <View className="bg-card px-4">
      <Divider />
      <SwipeToRemove onRemove={() => remove(line)}>
        <View className="gap-3 bg-card py-3">
          <View className="-mb-1.5 flex-row items-start">
            <Touch onPress={compareOffers} className="min-h-11 flex-1 gap-0.5">
              <ItemTitle item={line} />
            </Touch>
            <Touch
              aria-label={t`Remove ${name}`}
              onPress={() => remove(line)}
              className="h-11 w-11 items-center pt-0.5"
            >
              <Icon name="trash-outline" tone="muted" size={18} />
            </Touch>
          </View>
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <View className="grow">
              <Text variant="detail">{`${formatMoney(price)}/${unit}`}</Text>
              <Text variant="row" figures>
                {formatMoney(qty * price)}
              </Text>
            </View>
            <Stepper
              name={name}
              unit={unit}
              value={qty}
              zeroRemoves
              onChange={(newQty) => (newQty ? setLineQty(id, newQty) : remove(line))}
            />
          </View>
          <Problem line={line} />
          <PriceChange from={line.old_price} to={price} />
          {cheaper && (
            <Notice
              tone="deal"
              icon="pricetag-outline"
              message={describeSaving(cheaper)}
              action={{ label: t`Compare`, onPress: compareOffers }}
            />
          )}
        </View>
      </SwipeToRemove>
    </View>
  );
});
