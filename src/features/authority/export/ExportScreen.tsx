import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { DateRangeChips } from '@/components/forms/DateRangeChips';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { Segments } from '@/components/ui/Segments';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { type RangeChoice, rangeOf } from '@/lib/dateRange';
import { formatRange } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import {
  authorityEndpoint,
  authorityOverview,
  authorityRecordList,
  type RecordStatus,
} from '@contracts/authority';

import { hasRecords } from './countOf';
import { ExportActions } from './ExportActions';
import { ExportNotices } from './ExportNotices';
import { RecordRow } from './RecordRow';
import { TallyCard } from './TallyCard';
import { openAuthorityAccount } from '../links';
import { STATUSES, statusName } from '../recordWords';

export function ExportScreen() {
  const today = useToday();
  const isOwner = useIsOwner();
  const [choice, setChoice] = useState<RangeChoice>('today');
  const [status, setStatus] = useState<RecordStatus | null>(null);
  const range = rangeOf(choice, today);
  const lacksEndpoint = useRead(authorityEndpoint, {}).data?.host === null;
  const counts = useRead(authorityOverview, range);
  const records = usePagedRead(authorityRecordList, { ...range, status });
  const overview = counts.data;

  return (
    <Screen
      title={t`Authority export`}
      subtitle={formatRange(range)}
      offlineMessage={t`You're offline. Sending and sharing records need a connection.`}
      actions={
        isOwner && (
          <RoundButton icon="settings-outline" label={t`Authority account`} onPress={openAuthorityAccount} />
        )
      }
      pinned={<DateRangeChips value={choice} onChange={setChoice} />}
      footer={overview && <ExportActions range={range} overview={overview} lacksEndpoint={lacksEndpoint} />}
      scroll={false}
    >
      <RowList
        rows={records.data}
        read={{
          ...records,
          error: records.error ?? counts.error,
          refetch: () => Promise.all([records.refetch(), counts.refetch()]),
        }}
        keyOf={({ id }) => id}
        renderRow={(record) => <RecordRow record={record} />}
        header={
          overview && (
            <>
              <ExportNotices
                overview={overview}
                lacksEndpoint={lacksEndpoint}
                onStartFrom={(from) => setChoice({ from, to: range.to })}
              />
              {hasRecords(overview) && (
                <>
                  <TallyCard overview={overview} />
                  <Segments
                    value={status}
                    onChange={setStatus}
                    choices={[
                      { value: null, label: t`All` },
                      ...STATUSES.map((value) => ({ value, label: statusName(value) })),
                    ]}
                  />
                </>
              )}
            </>
          )
        }
        empty={
          status ? (
            <Empty icon="funnel-outline" title={t`No records with this result`}>
              <Button small look="tinted" label={t`Show all records`} onPress={() => setStatus(null)} />
            </Empty>
          ) : (
            <Empty
              icon="cloud-upload-outline"
              title={t`No records on these days`}
              message={t`Each sale or Goods In of a medicine creates a record. Try other dates.`}
            />
          )
        }
      />
    </Screen>
  );
}
