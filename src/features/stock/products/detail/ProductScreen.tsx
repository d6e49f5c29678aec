import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { StaleNotice } from '@/components/ui/Loaded';
import { RoundButton } from '@/components/ui/RoundButton';
import { Segments } from '@/components/ui/Segments';
import { useProduct } from '@/hooks/useProducts';
import { useIsOwner } from '@/store/session';
import type { Lot } from '@contracts/stockCopy';

import { ProductHistory } from './ProductHistory';
import { ProductOverview } from './ProductOverview';
import { openEditor, openOffers } from '../links';
import { MissingProductScreen } from '../MissingProductScreen';

interface Showing {
  part: 'overview' | 'history';
  lot?: Lot;
}

export function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = useIsOwner();
  const read = useProduct(id);
  const [{ part, lot }, show] = useState<Showing>({ part: 'overview' });
  const product = read.data;
  if (!product) return <MissingProductScreen read={read} />;

  const isOverview = part === 'overview';
  return (
    <Screen
      title={t`Product`}
      subtitle={isOverview ? undefined : product.name}
      offlineMessage={t`You're offline. This is the stock as last seen.`}
      actions={
        isOwner && (
          <RoundButton icon="create-outline" label={t`Edit product`} onPress={() => openEditor(id)} />
        )
      }
      pinned={
        <Segments<Showing['part']>
          value={part}
          onChange={(next) => show({ part: next })}
          choices={[
            { value: 'overview', label: t`Overview` },
            { value: 'history', label: t`Movements` },
          ]}
        />
      }
      footer={
        isOwner &&
        isOverview &&
        !product.archived && (
          <Button icon="pricetags-outline" label={t`Suppliers' offers`} onPress={() => openOffers(id)} />
        )
      }
      scroll={isOverview}
      onRefresh={read.refetch}
    >
      {isOverview ? (
        <>
          <StaleNotice read={read} />
          <ProductOverview product={product} onTrace={(traced) => show({ part: 'history', lot: traced })} />
        </>
      ) : (
        <ProductHistory product={product} lot={lot} onAllLots={() => show({ part })} />
      )}
    </Screen>
  );
}
