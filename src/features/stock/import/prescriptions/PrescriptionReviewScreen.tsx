import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { describeProduct } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { CardPart } from '@/components/ui/CardPart';
import { Chips } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { dotted, formatNumber } from '@/lib/format';
import { searchProducts } from '@/lib/productSearch';
import { showToast } from '@/store/toast';
import type { Product } from '@contracts/stockCopy';

import { FinishSheet } from './FinishSheet';
import { isLikelyRx } from './likelyRx';
import { useUnreviewed } from './queries';
import { setTicked, useTicks } from './store';

type Filter = 'all' | 'likely' | 'others' | 'ticked';

const idsOf = (products: readonly Product[]) => products.map(({ id }) => id);

function TickAll({ hint, unticked }: { hint: string; unticked: string[] }) {
  const count = formatNumber(unticked.length);
  const tickAll = () => {
    setTicked(unticked, true);
    showToast(t`${count} ticked`, () => setTicked(unticked, false));
  };
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="detail" className="flex-1">
        {hint}
      </Text>
      <Button small look="tinted" label={t`Tick all`} disabled={!unticked.length} onPress={tickAll} />
    </View>
  );
}

export function PrescriptionReviewScreen() {
  const read = useUnreviewed();
  const ticks = new Set(useTicks().ticked);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [finishing, setFinishing] = useState(false);

  const medicines = read.data;
  const groups = useMemo(() => {
    const likely = medicines?.filter(isLikelyRx) ?? [];
    const all = [...new Set([...likely, ...(medicines ?? [])])];
    return { all, likely, others: all.slice(likely.length) };
  }, [medicines]);
  const ticked = groups.all.filter(({ id }) => ticks.has(id));
  const listed = filter === 'ticked' ? ticked : groups[filter];
  const rows = useMemo(() => searchProducts(listed, query), [listed, query]);
  const untickedOf = (products: readonly Product[]) => idsOf(products).filter((id) => !ticks.has(id));

  const count = formatNumber(ticked.length);
  const total = formatNumber(groups.all.length);
  const hasWork = groups.all.length > 0;
  const hint =
    filter === 'likely'
      ? t`Guessed from their names. Go by the Rx mark on the pack.`
      : t`Tick the medicines that need a prescription.`;
  const finder = (
    <>
      <SearchBox value={query} onChangeText={setQuery} placeholder={t`Name or ingredient`} />
      <Chips<Filter>
        value={filter}
        onChange={setFilter}
        choices={[
          { value: 'all', label: t`All` },
          { value: 'likely', label: t`Likely`, count: groups.likely.length },
          { value: 'others', label: t`The rest`, count: groups.others.length },
          { value: 'ticked', label: t`Ticked`, count: ticked.length },
        ]}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t`Prescription medicines`}
      subtitle={hasWork ? t`${count} of ${total} ticked` : undefined}
      offlineMessage={t`You're offline. Your ticks are kept until you can save them.`}
      pinned={hasWork && finder}
      footer={
        hasWork && <Button label={t`Save`} value={t`${count} ticked`} onPress={() => setFinishing(true)} />
      }
    >
      <RowList
        key={filter}
        rows={medicines && rows}
        read={read}
        keyOf={({ id }) => id}
        header={rows.length > 0 && <TickAll hint={hint} unticked={untickedOf(rows)} />}
        renderRow={(product) => (
          <CardPart first={product === rows[0]} last={product === rows.at(-1)}>
            <Tick
              label={product.name}
              detail={dotted(product.ingredient, describeProduct(product))}
              value={ticks.has(product.id)}
              onChange={(on) => setTicked([product.id], on)}
            />
          </CardPart>
        )}
        empty={
          hasWork ? (
            <Empty icon="search-outline" title={t`No product matches`} />
          ) : (
            <Empty
              icon="shield-checkmark-outline"
              title={t`Nothing left to tick`}
              message={t`Medicines come here when an imported file doesn't say which need a prescription.`}
            >
              <Button
                small
                look="white"
                label={t`See all products`}
                onPress={() => router.dismissTo('/stock')}
              />
            </Empty>
          )
        }
      />
      {finishing && (
        <FinishSheet rx={idsOf(ticked)} rest={untickedOf(groups.all)} onClose={() => setFinishing(false)} />
      )}
    </Screen>
  );
}
