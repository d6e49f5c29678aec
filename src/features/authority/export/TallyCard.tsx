import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { tint } from '@/theme/tokens';
import type { AuthorityOverview, Tally } from '@contracts/authority';

import { STATUS_TONES, STATUSES, statusName } from '../recordWords';

function Counts({ title, icon, tally }: { title: string; icon: IconName; tally: Tally }) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone="accent" />
        <Text variant="row">{title}</Text>
      </View>
      <View className="flex-row gap-2">
        {STATUSES.map((status) => {
          const tone = tally[status] > 0 ? STATUS_TONES[status] : 'muted';
          return (
            <View
              key={status}
              className="flex-1 items-center rounded-inset px-1 py-2"
              style={{ backgroundColor: tint(tone) }}
            >
              <Text variant="title" tone={tone} figures numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(tally[status])}
              </Text>
              <Text variant="pill" tone={tone} className="text-center">
                {statusName(status)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function TallyCard({ overview }: { overview: AuthorityOverview }) {
  return (
    <Card>
      <Counts
        title={t({ message: 'Sales', context: 'authority record' })}
        icon="receipt-outline"
        tally={overview.sale}
      />
      <Counts title={t`Goods In`} icon="download-outline" tally={overview.in} />
    </Card>
  );
}
