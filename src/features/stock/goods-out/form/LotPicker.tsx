import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeExpiry, nameLot } from '@/components/products/describeLot';
import { ProductPickerSheet } from '@/components/products/ProductPickerSheet';
import { StockFigure } from '@/components/products/StockFigure';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Lot, Product } from '@contracts/stockCopy';

import { ExpiredMark } from './ExpiredMark';
import { evidentLot, type ShelvedLot } from '../../lots/shelvedLots';

const hasStock = (lot: Lot) => lot.qty_on_hand > 0;

/** Search or scan for a product, then choose its lot unless that is evident. The caller closes it after a pick. */
export function LotPicker({
  onPick,
  onClose,
}: {
  onPick: (picked: ShelvedLot) => void;
  onClose: () => void;
}) {
  const [product, setProduct] = useState<Product>();
  if (!product) {
    return (
      <ProductPickerSheet
        only={({ lots }) => lots.some(hasStock)}
        onClose={onClose}
        onPick={(picked, scanned) => {
          const lot = evidentLot(picked, scanned?.scan);
          if (lot) onPick({ product: picked, lot });
          else setProduct(picked);
        }}
      />
    );
  }

  const lots = product.lots.filter(hasStock);
  return (
    <Sheet title={t`Choose a lot`} subtitle={product.name} onClose={onClose}>
      {!lots.length && <Empty icon="cube-outline" title={t`This product has no stock`} />}
      {lots.map((lot) => (
        <Row
          key={lot.id}
          surface="inset"
          title={nameLot(lot.lot_no)}
          detail={lot.expiry ? describeExpiry(lot.expiry) : undefined}
          trailing={<StockFigure qty={lot.qty_on_hand} unit={product.unit} />}
          onPress={() => onPick({ product, lot })}
        >
          <ExpiredMark expiry={lot.expiry} />
        </Row>
      ))}
    </Sheet>
  );
}
