import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { OpenFlags } from '@/components/queue/OpenFlags';
import { Chips } from '@/components/ui/Chips';
import type { Choice } from '@/components/ui/choice';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { Tile } from '@/components/ui/Tile';
import { useSession } from '@/store/session';

import { useWarnings } from './queries';
import type { StockWarning, WarningKind } from './stockWarnings';
import { WarningCard } from './WarningCard';

type Filter = WarningKind | 'all';

function kindsAmong(warnings: readonly StockWarning[]) {
  const kinds: Choice<Filter>[] = [
    { value: 'expired', label: t`Expired` },
    { value: 'low', label: t`Low stock` },
    { value: 'expiring', label: t`Expiring` },
    { value: 'unpriced', label: t`No price` },
  ];
  return kinds
    .map((choice) => ({ ...choice, count: warnings.filter(({ kind }) => kind === choice.value).length }))
    .filter(({ count }) => count > 0);
}

export function WarningsScreen() {
  const days = useSession(({ pharmacy }) => pharmacy?.expiry_window_days ?? 0);
  const { count, flagged, rx_review, ...read } = useWarnings();
  const [chosen, setChosen] = useState<Filter>('all');

  const kinds = kindsAmong(read.data ?? []);
  const filter = kinds.some(({ value }) => value === chosen) ? chosen : 'all';
  const forOwners = (rx_review || flagged > 0) && (
    <>
      {rx_review && (
        <Row
          surface="card"
          leading={<Tile icon="medkit-outline" tone="warning" />}
          title={t`Tick the prescription medicines`}
          detail={t`Until then, imported medicines sell without asking for a prescription.`}
          onPress={() => router.push('/prescription-review')}
        />
      )}
      {flagged > 0 && <OpenFlags />}
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t`Warnings`}
      subtitle={
        count ? plural(count, { one: '# thing to look at', other: '# things to look at' }) : undefined
      }
      offlineMessage={t`You're offline. This is the stock as last seen.`}
      pinned={
        kinds.length > 0 && (
          <Chips choices={[{ value: 'all', label: t`All` }, ...kinds]} value={filter} onChange={setChosen} />
        )
      }
    >
      <RowList
        rows={filter === 'all' ? read.data : read.data?.filter(({ kind }) => kind === filter)}
        read={read}
        keyOf={({ kind, product, lot }) => `${kind} ${(lot ?? product).id}`}
        renderRow={(warning) => <WarningCard warning={warning} />}
        header={filter === 'all' && forOwners}
        empty={
          <Empty
            icon="shield-checkmark-outline"
            title={t`No stock warnings`}
            message={t`Nothing is low, expired or within ${days} days of its expiry.`}
          />
        }
      />
    </Screen>
  );
}
