import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type Dispatch, memo, type SetStateAction, useEffect, useRef } from 'react';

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

import { DiscardCounts } from './DiscardCounts';
import { ALL_LOTS, filterChoices, type LotGroups, type LotSelection } from './filters';
import { LotToCount } from './LotToCount';
import { NoLots } from './NoLots';
import { countLots } from '../../lots/countLots';
import { evidentLot, type ShelvedLot } from '../../lots/shelvedLots';
import { type Check, lotsCounted } from '../draft';
import type { Recounts } from '../queries';

interface Props {
  rows: readonly ShelvedLot[] | undefined;
  groups: LotGroups;
  counts: Check['counts'];
  recounts: Recounts;
  selection: LotSelection;
  setSelection: Dispatch<SetStateAction<LotSelection>>;
  onCountLot: (shelved: ShelvedLot) => void;
}

/** The count screen without its sheet. Memoized, so it does not re-render when the sheet changes lot. */
export const CountList = memo(function CountList(props: Props) {
  const { rows, groups, counts, recounts, selection, setSelection, onCountLot } = props;
  const { filter, query = '', scannedId } = selection;
  const productsQuery = useProducts();
  const showAllLots = () => setSelection(ALL_LOTS);

  const listRef = useRef<FlashListRef<ShelvedLot>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [selection]);

  const scanner = useProductScanner(({ product, scan }) => {
    const lot = evidentLot(product, scan);
    setSelection({ scannedId: product.id });
    if (lot) onCountLot({ product, lot });
  });
  // The search box clears itself after a typed code, which must not deselect the scanned product.
  const changeQuery = (text: string) => {
    if (text) setSelection({ query: text });
    else setSelection((previous) => (previous.scannedId ? previous : ALL_LOTS));
  };

  const draftLotCount = lotsCounted({ counts });
  const done = formatNumber(groups.counted.length);
  const total = countLots(groups.all.length);
  return (
    <Screen
      scroll={false}
      title={t`Stock check`}
      subtitle={groups.all.length ? t`${done} of ${total} counted` : undefined}
      offlineMessage={t`You're offline. Count and post as usual: it syncs later.`}
      actions={draftLotCount > 0 && <DiscardCounts count={draftLotCount} />}
      pinned={
        <>
          <Progress label={t`Lots counted`} done={groups.counted.length} total={groups.all.length} />
          <ScanSearchBox
            scanner={scanner}
            value={query}
            onChangeText={changeQuery}
            placeholder={t`Name, ingredient, lot`}
          />
        </>
      }
      footer={
        draftLotCount > 0 &&
        !query && (
          <Button
            label={t`Review`}
            value={countLots(draftLotCount)}
            onPress={() => router.push('/stock-checks/review')}
          />
        )
      }
    >
      <RowList
        ref={listRef}
        rows={rows}
        read={productsQuery}
        keyOf={({ lot }) => lot.id}
        renderRow={(shelved) => (
          <LotToCount
            shelved={shelved}
            count={counts[shelved.lot.id]}
            rejectedCount={recounts.get(shelved.lot.id)}
            onPress={onCountLot}
          />
        )}
        header={
          scannedId ? (
            <Notice
              tone="accent"
              icon="barcode-outline"
              message={t`Lots of the scanned product`}
              action={{ label: t`See all lots`, onPress: showAllLots }}
            />
          ) : (
            filter &&
            groups.all.length > 0 && (
              <Chips
                choices={filterChoices(groups, filter)}
                value={filter}
                onChange={(selectedFilter) => setSelection({ filter: selectedFilter })}
              />
            )
          )
        }
        empty={<NoLots onShowAll={scannedId || filter === 'all' ? undefined : showAllLots} />}
      />
      {scanner.unknownCodeSheet}
    </Screen>
  );
});
