import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { LineTitle } from '@/components/orders/detail/OrderedLineRow';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { formatMoney, formatNumber, formatQty } from '@/lib/format';
import type { FullOrder, OrderedLine } from '@contracts/orders';
import { orderTotals } from '@rules/money';

import { setAvailable, useAvailable, useAvailableLines } from './store';

interface LineProps {
  orderId: string;
  line: OrderedLine;
}

export const AvailableLine = memo(function AvailableLine({ orderId, line }: LineProps) {
  const qty = useAvailable(orderId, line);
  const ordered = formatQty(line.qty, line.unit);
  const missing = formatNumber(line.qty - qty);
  return (
    <View role="group" aria-label={line.name} className="gap-1.5">
      <LineTitle line={line} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="detail">{`${formatMoney(line.price)}/${line.unit}`}</Text>
          <View className="flex-row flex-wrap gap-x-1.5">
            <Text variant="label">{t`Ordered ${ordered}`}</Text>
            {qty < line.qty && <Text variant="label" tone="warning">{t`${missing} short`}</Text>}
          </View>
        </View>
        <Stepper
          name={line.name}
          unit={line.unit}
          value={qty}
          max={line.qty}
          onChange={(available) => setAvailable(orderId, line.catalog_item_id, available)}
        />
      </View>
    </View>
  );
});

/** What the order would come to if it were confirmed as it now stands. */
export function AvailableTotals({ order }: { order: FullOrder }) {
  return <OrderTotals {...order} {...orderTotals(useAvailableLines(order), order.percent)} />;
}
