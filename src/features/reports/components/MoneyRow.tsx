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

/** On a narrow phone the amount drops below the name, which is never squeezed. */
export function MoneyRow({ title, detail, amount, leading }: Props) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="row" className="grow basis-28">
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
