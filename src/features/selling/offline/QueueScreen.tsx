import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import { dotted, formatRecent } from '@/lib/format';
import { type QueueItem, sendWaiting, useQueue } from '@/store/queue';

import { QueuedPill, SaleRow } from '../receipts/SaleRow';

function WaitingRow({ item }: { item: QueueItem }) {
  const today = useToday();
  if (item.command === 'post_sale') {
    const { lines, ...head } = item.receipt;
    return <SaleRow queued sale={{ ...head, first_line: lines[0]?.name ?? '', line_count: lines.length }} />;
  }
  const lots = item.input.lines.length;
  return (
    <Row
      surface="card"
      title={t`Stock check`}
      detail={dotted(formatRecent(item.made_at, today), plural(lots, { one: '# lot', other: '# lots' }))}
      trailing={<QueuedPill />}
    />
  );
}

export function QueueScreen() {
  const { waiting, sending, error } = useQueue();
  const online = useOnline();
  return (
    <Screen
      title={t`Waiting to sync`}
      subtitle={t`Kept on this phone, oldest first`}
      actions={
        <RoundButton icon="flag-outline" label={t`Flagged work`} onPress={() => router.push('/flagged')} />
      }
      offlineMessage={t`Offline. These are sent as soon as you are back online.`}
      scroll={false}
      footer={
        waiting.length > 0 && (
          <Button
            label={t`Send now`}
            icon="cloud-upload-outline"
            busy={online && sending}
            disabled={!online}
            onPress={sendWaiting}
          />
        )
      }
    >
      <RowList
        rows={waiting}
        keyOf={({ id }) => id}
        header={online && error ? <ErrorNotice error={error} /> : null}
        renderRow={(item) => <WaitingRow item={item} />}
        empty={
          <Empty
            icon="cloud-done-outline"
            title={t`Everything has synced`}
            message={t`Sales and stock checks made offline wait here until they are sent.`}
          />
        }
      />
    </Screen>
  );
}
