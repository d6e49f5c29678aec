import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { ScanSearchBox } from '@/components/scanner/ScanSearchBox';
import { useProductScanner } from '@/components/scanner/useProductScanner';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { RowList } from '@/components/ui/RowList';
import { useProducts } from '@/hooks/useProducts';
import { formatNumber } from '@/lib/format';
import { searchProducts } from '@/lib/productSearch';

import { DiscardCounts } from './DiscardCounts';
import { filterChoices, groupLots, type LotFilter } from './filters';
import { LotToCount } from './LotToCount';
import { NoLots } from './NoLots';
import { useCountSheet } from './useCountSheet';
import { countLots } from '../../lots/countLots';
import { evidentLot, type ShelvedLot, shelvedLots } from '../../lots/shelvedLots';
import { lotsCounted, useCheck } from '../draft';
import { useRecounts } from '../queries';

/** The list shows one of these. A search or a scan also finds empty lots, where stock may turn up. */
interface Showing {
  filter?: LotFilter;
  query?: string;
  scannedId?: string;
}

const EVERYTHING: Showing = { filter: 'all' };

export function CountScreen() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const read = useProducts();
  const recounts = useRecounts();
  const { counts } = useCheck();
  const [showing, setShowing] = useState<Showing>(show === 'recount' ? { filter: show } : EVERYTHING);
  const { filter, query = '', scannedId } = showing;
  const showAll = () => setShowing(EVERYTHING);

  const products = read.data;
  const lots = useMemo(() => shelvedLots(products ?? []), [products]);
  const groups = useMemo(() => groupLots(lots, counts, recounts), [lots, counts, recounts]);
  const inDraft = useMemo(() => lotsCounted({ counts }), [counts]);
  const found = useMemo(() => {
    if (filter || !products) return undefined;
    return shelvedLots(
      scannedId ? products.filter(({ id }) => id === scannedId) : searchProducts(products, query),
    );
  }, [products, filter, query, scannedId]);
  const rows = products && filter ? groups[filter] : found;

  const list = useRef<FlashListRef<ShelvedLot>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [showing]);

  const { countLot, countSheet } = useCountSheet(rows, read.refetch);
  const scanner = useProductScanner(({ product, scan }) => {
    const lot = evidentLot(product, scan);
    setShowing({ scannedId: product.id });
    if (lot) countLot({ product, lot });
  });
  // The box empties itself after a typed code, which must leave the scanned product in view.
  const search = (text: string) =>
    setShowing((before) => (text ? { query: text } : before.scannedId ? before : EVERYTHING));

  const done = formatNumber(groups.counted.length);
  const total = countLots(groups.all.length);
  return (
    <Screen
      scroll={false}
      title={t`Stock check`}
      subtitle={groups.all.length ? t`${done} of ${total} counted` : undefined}
      offlineMessage={t`You're offline. Count and post as usual: it syncs later.`}
      actions={inDraft > 0 && <DiscardCounts count={inDraft} />}
      pinned={
        <>
          <Progress label={t`Lots counted`} done={groups.counted.length} total={groups.all.length} />
          <ScanSearchBox
            scanner={scanner}
            value={query}
            onChangeText={search}
            placeholder={t`Name, ingredient, lot`}
          />
        </>
      }
      footer={
        inDraft > 0 &&
        !query && (
          <Button
            label={t`Review`}
            value={countLots(inDraft)}
            onPress={() => router.push('/stock-checks/review')}
          />
        )
      }
    >
      <RowList
        ref={list}
        rows={rows}
        read={read}
        keyOf={({ lot }) => lot.id}
        renderRow={(shelved) => (
          <LotToCount
            shelved={shelved}
            count={counts[shelved.lot.id]}
            cameBack={recounts.get(shelved.lot.id)}
            onPress={countLot}
          />
        )}
        header={
          scannedId ? (
            <Notice
              tone="accent"
              icon="barcode-outline"
              message={t`Lots of the scanned product`}
              action={{ label: t`See all lots`, onPress: showAll }}
            />
          ) : (
            filter &&
            lots.length > 0 && (
              <Chips
                choices={filterChoices(groups, filter)}
                value={filter}
                onChange={(chosen) => setShowing({ filter: chosen })}
              />
            )
          )
        }
        empty={<NoLots onShowAll={scannedId || filter === 'all' ? undefined : showAll} />}
      />
      {countSheet}
      {scanner.unknownCodeSheet}
    </Screen>
  );
}
