import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { CardPart } from '@/components/ui/CardPart';
import { Empty } from '@/components/ui/Empty';
import { NotLoaded } from '@/components/ui/Loaded';
import { RowList } from '@/components/ui/RowList';
import { Segments } from '@/components/ui/Segments';
import { Totals } from '@/components/ui/Totals';
import { usePagedRead, useRead } from '@/hooks/useRead';
import { countedLots, type StockCheck, stockCheckDetail } from '@contracts/stockChecks';

import { CountedLotRow } from './CountedLotRow';
import { RecountNotice } from './RecountNotice';
import { PostedFacts } from '../../documents/PostedFacts';
import { useRecounts } from '../queries';

function CountedLots({ check }: { check: StockCheck }) {
  const [only_gaps, setOnlyGaps] = useState(check.gap_count + check.recount.length > 0);
  const read = usePagedRead(countedLots, { id: check.id, only_gaps });
  const recounts = useRecounts();
  const stillToRecount = check.recount.filter((lotId) => recounts.has(lotId)).length;
  const views = [
    { value: true, label: t`With a gap` },
    { value: false, label: t`All`, count: check.line_count },
  ];
  return (
    <RowList
      rows={read.data}
      read={read}
      keyOf={({ line_no }) => String(line_no)}
      header={
        <>
          {stillToRecount > 0 && <RecountNotice count={stillToRecount} />}
          <Card>
            <PostedFacts document={check} />
            <Totals label={check.value > 0 ? t`Surplus at cost` : t`Gap at cost`} total={check.value} />
          </Card>
          <Segments choices={views} value={only_gaps} onChange={setOnlyGaps} />
        </>
      }
      renderRow={(line) => (
        <CardPart first={line === read.data?.[0]} last={line === read.data?.at(-1)}>
          <CountedLotRow line={line} />
        </CardPart>
      )}
      empty={<Empty icon="checkmark" tone="success" title={t`Every count matches`} />}
    />
  );
}

export function PostedCheckScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(stockCheckDetail, { id });
  const check = read.data;
  return (
    <Screen scroll={!check} title={check?.number ?? t`Stock check`} subtitle={check && t`Stock check`}>
      {check ? <CountedLots check={check} /> : <NotLoaded read={read} />}
    </Screen>
  );
}
