import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import type { Lot } from '@contracts/stockCopy';
import { availableStock } from '@rules/lots';
import { sum } from '@rules/money';

/** On hand, reserved and available, side by side. */
export function Quantities({ lots, day, large }: { lots: readonly Lot[]; day: string; large?: boolean }) {
  const available = availableStock(lots, day);
  const figures = [
    { label: t`On hand`, qty: sum(lots.map((lot) => lot.qty_on_hand)), tone: 'ink' },
    { label: t`Reserved`, qty: sum(lots.map((lot) => lot.qty_reserved)), tone: 'ink' },
    { label: t`Available`, qty: available, tone: available ? 'accent' : 'danger' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {figures.map(({ label, qty, tone }) => (
        <View key={label} className="grow">
          <Text variant="detail">{label}</Text>
          <Text variant={large ? 'title' : 'row'} tone={tone} figures>
            {formatNumber(qty)}
          </Text>
        </View>
      ))}
    </View>
  );
}
