import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { DateRangeChips } from '@/components/forms/DateRangeChips';
import { Screen } from '@/components/navigation/Screen';
import { QueueBanner } from '@/components/queue/QueueBanner';
import { Empty } from '@/components/ui/Empty';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { type RangeChoice, rangeOf } from '@/lib/dateRange';
import { formatRange } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { salesHistory } from '@contracts/sales';

import { SaleRow } from '../receipts/SaleRow';

export function SalesScreen() {
  const today = useToday();
  const [choice, setChoice] = useState<RangeChoice>('week');
  const [query, setQuery] = useState('');
  const range = rangeOf(choice, today);
  const number = useDebounced(query);
  const sales = usePagedRead(salesHistory, { ...range, number });

  return (
    <Screen
      title={useIsOwner() ? t`Sales history` : t`My sales`}
      subtitle={formatRange(range)}
      actions={
        <RoundButton icon="flag-outline" label={t`Flagged work`} onPress={() => router.push('/flagged')} />
      }
      offlineMessage={t`Offline. New sales appear here once they have synced.`}
      scroll={false}
      pinned={
        <>
          <QueueBanner />
          <SearchBox value={query} onChangeText={setQuery} placeholder={t`Receipt number`} />
          <DateRangeChips value={choice} onChange={setChoice} />
        </>
      }
    >
      <RowList
        read={sales}
        rows={sales.data}
        keyOf={({ id }) => id}
        renderRow={(sale) => <SaleRow sale={sale} />}
        empty={
          <Empty
            icon="receipt-outline"
            title={number ? t`No receipt with this number` : t`No sales on these days`}
            message={t`Choose other days to look further back.`}
          />
        }
      />
    </Screen>
  );
}
