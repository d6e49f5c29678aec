import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatMoney } from '@/lib/format';
import { useIsOwner } from '@/store/session';

/** One bar per day. The last bar, today's, is highlighted. */
function Sparkline({ revenues }: { revenues: number[] }) {
  const maxRevenue = Math.max(...revenues);
  if (maxRevenue === 0) return null;
  return (
    <View className="h-14 grow basis-11 flex-row items-end justify-end gap-1">
      {revenues.map((revenue, index) => (
        <View
          key={index}
          className={`min-h-2 max-w-2.5 flex-1 rounded-full bg-white ${index === revenues.length - 1 ? 'opacity-100' : 'opacity-30'}`}
          style={{ height: `${(100 * revenue) / maxRevenue}%` }}
        />
      ))}
    </View>
  );
}

export function RevenueCard({ week, saleCount }: { week: number[]; saleCount: number }) {
  const isOwner = useIsOwner();
  return (
    <Touch
      onPress={() => router.navigate('/reports')}
      className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2 rounded-card bg-accent p-5"
    >
      <View className="max-w-full">
        <Text variant="detail" tone="accent-tint">
          {isOwner ? t`Today's revenue` : t`Your revenue today`}
        </Text>
        <Text variant="hero" tone="white" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(week.at(-1) ?? 0)}
        </Text>
        <Text variant="detail" tone="accent-tint">
          {plural(saleCount, { one: '# sale', other: '# sales' })}
        </Text>
      </View>
      <Sparkline revenues={week} />
    </Touch>
  );
}
