import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useIsOwner } from '@/store/session';
import type { Lot, Product } from '@contracts/stockCopy';

import { LotsCard } from './LotsCard';
import { LotSheet } from './LotSheet';
import { PricesCard } from './PricesCard';
import { ProductSummary } from './ProductSummary';
import { useArchiving } from '../queries';

export function ProductOverview({ product, onTrace }: { product: Product; onTrace: (lot: Lot) => void }) {
  const isOwner = useIsOwner();
  const { restore } = useArchiving(product);
  const [opened, setOpened] = useState<Lot>();
  return (
    <>
      {product.archived && (
        <Notice
          icon="archive-outline"
          message={t`An archived product can't be sold.`}
          action={isOwner ? { label: t`Restore`, onPress: restore } : undefined}
        />
      )}
      <ProductSummary product={product} />
      <LotsCard lots={product.lots} onOpen={setOpened} />
      <PricesCard product={product} />
      {opened && (
        <LotSheet
          product={product}
          lot={opened}
          onTrace={() => onTrace(opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
