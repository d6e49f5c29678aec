import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { QueueBanner } from '@/components/queue/QueueBanner';
import { Empty } from '@/components/ui/Empty';
import { usePagedRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { useWaitingCount } from '@/store/queue';
import { stockCheckHistory } from '@contracts/stockChecks';

import { RecountNotice } from './RecountNotice';
import { DocumentHistory } from '../../documents/DocumentHistory';
import { DocumentRow } from '../../documents/DocumentRow';
import { countLots } from '../../lots/countLots';
import { lotsCounted, useCheck } from '../draft';
import { useRecounts } from '../queries';

const describeAdjusted = (count: number) =>
  count ? plural(count, { one: '# lot adjusted', other: '# lots adjusted' }) : t`No adjustments`;

export function StockChecksScreen() {
  const read = usePagedRead(stockCheckHistory, {});
  const recounts = useRecounts().size;
  const waiting = useWaitingCount();
  const inDraft = useCheck(lotsCounted);
  return (
    <DocumentHistory
      title={t`Stock checks`}
      read={read}
      start={{
        label: inDraft ? dotted(t`Keep counting`, countLots(inDraft)) : t`Start counting`,
        onPress: () => router.push('/stock-checks/new'),
      }}
      header={
        waiting + recounts > 0 && (
          <>
            <QueueBanner />
            {recounts > 0 && <RecountNotice count={recounts} />}
          </>
        )
      }
      renderRow={(check) => (
        <DocumentRow
          document={check}
          href={`/stock-checks/${check.id}`}
          title={describeAdjusted(check.gap_count)}
          value={check.value}
        />
      )}
      empty={
        <Empty
          icon="clipboard-outline"
          title={t`No stock checks yet`}
          message={t`Count one shelf or the whole pharmacy. Selling can go on meanwhile.`}
        />
      }
    />
  );
}
