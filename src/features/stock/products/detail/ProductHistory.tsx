import { t } from '@lingui/core/macro';

import { describeLot } from '@/components/products/describeLot';
import { CardPart } from '@/components/ui/CardPart';
import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { usePagedRead } from '@/hooks/useRead';
import { productMovements } from '@contracts/products';
import type { Lot, Product } from '@contracts/stockCopy';

import { MovementRow } from './MovementRow';

interface Props {
  product: Product;
  /** Narrows the history to one lot. */
  lot: Lot | undefined;
  onAllLots: () => void;
}

export function ProductHistory({ product, lot, onAllLots }: Props) {
  const read = usePagedRead(productMovements, { product_id: product.id, lot_id: lot?.id });
  return (
    <RowList
      rows={read.data}
      read={read}
      keyOf={({ id }) => String(id)}
      renderRow={(movement) => (
        <CardPart first={movement === read.data?.[0]} last={movement === read.data?.at(-1)}>
          <MovementRow movement={movement} unit={product.unit} />
        </CardPart>
      )}
      header={
        lot && (
          <Notice
            tone="accent"
            icon="funnel-outline"
            message={describeLot(lot)}
            action={{ label: t`All lots`, onPress: onAllLots }}
          />
        )
      }
      empty={
        <Empty
          icon="time-outline"
          title={t`No movements yet`}
          message={t`Every receipt, sale and count of this product will be listed here.`}
        />
      }
    />
  );
}
