import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { CardPart } from '@/components/ui/CardPart';
import { Empty } from '@/components/ui/Empty';
import { ErrorNotice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { useProducts } from '@/hooks/useProducts';
import { showToast } from '@/store/toast';

import { GapRow } from './GapRow';
import { findGaps } from './gaps';
import { ReviewSummary } from './ReviewSummary';
import { useCountSheet } from '../counting/useCountSheet';
import { type Check, lotsCounted, useCheck } from '../draft';
import { usePostCheck } from '../queries';

const backToCounting = () => router.dismissTo('/stock-checks/new');

function showOutcome({ outcome }: { outcome: string }, { id }: Check) {
  // The count is over, so its screen goes too.
  backToCounting();
  if (outcome === 'posted') return router.replace(`/stock-checks/${id}`);
  if (outcome === 'queued') showToast(t`Stock check saved on this phone. It syncs by itself.`);
  router.dismissTo('/stock-checks');
}

export function ReviewScreen() {
  const read = useProducts();
  const draft = useCheck();
  const post = usePostCheck();
  // What was handed in stays on screen while the server answers.
  const handedIn = post.isPending || post.isSuccess;
  const check = handedIn ? post.variables : draft;

  const products = read.data;
  const gaps = useMemo(() => products && findGaps(products, check.counts), [products, check]);
  const { countLot, countSheet } = useCountSheet(undefined, read.refetch);

  if (!lotsCounted(check)) {
    return (
      <Screen title={t`Review the gaps`}>
        <Empty icon="clipboard-outline" title={t`Nothing counted yet`}>
          <Button small label={t`Start counting`} onPress={backToCounting} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={t`Review the gaps`}
      offlineMessage={t`You're offline. Count and post as usual: it syncs later.`}
      footer={
        <>
          <ErrorNotice error={post.error} />
          <Button
            label={t`Post stock check`}
            busy={handedIn}
            onPress={() => post.mutate(draft, { onSuccess: showOutcome })}
          />
        </>
      }
    >
      <RowList
        rows={gaps}
        read={read}
        keyOf={({ lot }) => lot.id}
        header={gaps && <ReviewSummary check={check} gaps={gaps} />}
        renderRow={(gap) => (
          <CardPart first={gap === gaps?.[0]} last={gap === gaps?.at(-1)}>
            <GapRow gap={gap} onPress={handedIn ? undefined : () => countLot(gap)} />
          </CardPart>
        )}
        empty={<Empty icon="checkmark" tone="success" title={t`Every count matches`} />}
      />
      {countSheet}
    </Screen>
  );
}
