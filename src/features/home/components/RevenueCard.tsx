import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatMoney } from '@/lib/format';
import { useIsOwner } from '@/store/session';

const SHORTEST_BAR = 8;
const TALLEST_BAR = 56;

export function RevenueCard({ week, saleCount }: { week: number[]; saleCount: number }) {
  const isOwner = useIsOwner();
  const best = Math.max(1, ...week);
  return (
    <Touch
      onPress={() => router.navigate('/reports')}
      className="flex-row flex-wrap items-end justify-between gap-2 rounded-card bg-accent p-5"
    >
      <View className="max-w-full">
        <Text variant="detail" tone="accent-tint">
          {isOwner ? t`Today's revenue` : t`Your revenue today`}
        </Text>
        <Text variant="hero" tone="white">
          {formatMoney(week.at(-1) ?? 0)}
        </Text>
        <Text variant="detail" tone="accent-tint">
          {plural(saleCount, { one: '# sale', other: '# sales' })}
        </Text>
      </View>
      <View className="flex-row items-end gap-[5px]">
        {week.map((revenue, index) => (
          <View
            key={index}
            className={`w-2 rounded-full bg-white ${index === week.length - 1 ? 'opacity-100' : 'opacity-30'}`}
            style={{ height: Math.max(SHORTEST_BAR, (TALLEST_BAR * revenue) / best) }}
          />
        ))}
      </View>
    </Touch>
  );
}
