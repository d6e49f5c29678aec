import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useToday } from '@/hooks/useToday';
import { dotted, formatRecent } from '@/lib/format';
import type { RecordHead } from '@contracts/authority';

import { openRecord } from '../links';
import { failureText, reasonName } from '../recordWords';
import { StagePill } from '../StagePill';

export function RecordRow({ record }: { record: RecordHead }) {
  const today = useToday();
  const failure = failureText(record);
  return (
    <Touch onPress={() => openRecord(record.id)} className="gap-1 rounded-card bg-card p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="row">{record.reference}</Text>
        <StagePill stage={record.stage} />
      </View>
      <Text variant="detail">{dotted(reasonName(record.reason), formatRecent(record.at, today))}</Text>
      {failure ? (
        <Text variant="detail" tone="danger" numberOfLines={2}>
          {failure}
        </Text>
      ) : null}
    </Touch>
  );
}
