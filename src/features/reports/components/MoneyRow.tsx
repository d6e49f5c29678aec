import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';

interface Props {
  title: string;
  detail: string;
  amount: number;
  leading?: ReactNode;
}

/** `amount` wraps below `title` when the two do not fit on one line. */
export function MoneyRow({ title, detail, amount, leading }: Props) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="row" className={`grow ${leading ? 'basis-20' : 'basis-32'}`}>
            {title}
          </Text>
          <Text variant="row" figures>
            {formatMoney(amount)}
          </Text>
        </View>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}
