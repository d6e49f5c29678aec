import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeLot, nameLot } from '@/components/products/describeLot';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tile';
import { Fact } from '@/components/ui/Totals';
import { formatDay, formatMoney, formatQty } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import type { Lot, Product } from '@contracts/stockCopy';

import { CorrectionForm } from './CorrectionForm';
import { openGoodsOut } from '../links';

interface Props {
  product: Product;
  lot: Lot;
  onTrace: () => void;
  onClose: () => void;
}

export function LotSheet({ product: { name, unit }, lot, onTrace, onClose }: Props) {
  const isOwner = useIsOwner();
  const [correcting, setCorrecting] = useState(false);
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };

  if (correcting) {
    return (
      <Sheet title={t`Correct this lot`} subtitle={describeLot(lot)} onClose={onClose}>
        <CorrectionForm lot={lot} unit={unit} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={nameLot(lot.lot_no)} subtitle={name} onClose={onClose}>
      {lot.expiry ? <Fact label={t`Expiry`} value={formatDay(lot.expiry)} /> : null}
      <Fact label={t`On hand`} value={formatQty(lot.qty_on_hand, unit)} />
      {isOwner && <Fact label={t`Average cost`} value={`${formatMoney(lot.cost)}/${unit}`} />}
      <Row
        surface="inset"
        leading={<Tile icon="time-outline" />}
        title={t`History of this lot`}
        onPress={closeAnd(onTrace)}
      />
      {lot.qty_on_hand > lot.qty_reserved && (
        <Row
          surface="inset"
          leading={<Tile icon="exit-outline" tone="info" />}
          title={t`Return, destroy or write off`}
          onPress={closeAnd(() => openGoodsOut(lot.id))}
        />
      )}
      {isOwner && lot.qty_on_hand > 0 && (
        <Row
          surface="inset"
          leading={<Tile icon="create-outline" tone="transit" />}
          title={t`Correct lot number or expiry`}
          onPress={() => setCorrecting(true)}
        />
      )}
    </Sheet>
  );
}
