import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { dotted, formatInstant } from '@/lib/format';
import { authorityRecord } from '@contracts/authority';
import { commonRefusals, refusedAs } from '@contracts/refusal';

import { RecordActions } from './RecordActions';
import { ReportedLot } from './ReportedLot';
import { ResultCard } from './ResultCard';
import { SourceCard } from './SourceCard';
import { reasonName } from '../recordWords';

export function RecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(authorityRecord, { id });
  const isGone = refusedAs(read.error, commonRefusals, 'not_found');
  const record = isGone ? undefined : read.data;
  const lots = record?.content.items.map((item, place) => ({ item, key: String(place) }));
  const lotCount = lots?.length ?? 0;

  return (
    <Screen
      title={record?.reference ?? t`Authority record`}
      subtitle={record && dotted(reasonName(record.reason), formatInstant(record.at))}
      offlineMessage={t`You're offline. Sending and sharing records need a connection.`}
      footer={record && record.stage !== 'sent' && record.attempt > 0 && <RecordActions record={record} />}
      scroll={false}
    >
      <RowList
        rows={lots}
        read={isGone ? undefined : read}
        keyOf={({ key }) => key}
        renderRow={({ item }) => <ReportedLot item={item} />}
        header={
          record && (
            <>
              <ResultCard record={record} />
              <SourceCard record={record} />
              <Text variant="heading" role="heading" aria-level={2} className="px-1 pt-1">
                {plural(lotCount, { one: '# lot in this record', other: '# lots in this record' })}
              </Text>
            </>
          )
        }
        empty={
          <Empty
            icon="document-outline"
            title={t`There is no such record`}
            message={t`A record that hasn't gone is dropped when its document is voided.`}
          />
        }
      />
    </Screen>
  );
}
