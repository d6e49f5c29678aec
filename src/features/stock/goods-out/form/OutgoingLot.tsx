import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { formatQty } from '@/lib/format';
import { useShelf } from '@/store/shelf';
import { showToast } from '@/store/toast';

import { changeQty, dropLine, type OutgoingLine, unreserved } from './draft';
import { ExpiredMark } from './ExpiredMark';
import { ReservedNotice } from '../../lots/ReservedNotice';

interface Props {
  line: OutgoingLine;
  /** The stock shown may already be less this very line, so it can't be held against it. */
  maybeGone: boolean;
}

export const OutgoingLot = memo(function OutgoingLot({ line, maybeGone }: Props) {
  const { lot_id, name, unit, qty } = line;
  const product = useShelf(({ products }) => products.get(line.product_id));
  const lot = product?.lots.find(({ id }) => id === lot_id);
  const unreservedQty = lot ? unreserved(lot) : 0;
  const most = formatQty(unreservedQty, unit);
  const remove = () => showToast(t`Removed ${name}`, dropLine(line));

  return (
    <SwipeToRemove onRemove={remove}>
      <Card role="group" aria-label={`${name}, ${describeLot(line)}`}>
        <Row
          title={name}
          detail={describeLot(line)}
          trailing={
            <RoundButton icon="trash-outline" tone="muted" label={t`Remove ${name}`} onPress={remove} />
          }
        >
          <ExpiredMark expiry={line.expiry} />
        </Row>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Stepper name={name} unit={unit} value={qty} min={1} onChange={(to) => changeQty(lot_id, to)} />
          {unreservedQty > 0 && qty !== unreservedQty && (
            <Button look="link" label={t`All ${most}`} onPress={() => changeQty(lot_id, unreservedQty)} />
          )}
        </View>
        {qty > unreservedQty && !maybeGone && (
          <Notice
            tone="danger"
            message={unreservedQty ? t`Only ${most} can go out.` : t`None of this lot can go out.`}
          />
        )}
        {product && lot && lot.qty_reserved > 0 && (
          <ReservedNotice product={product} lot={lot} advice={t`That can't go out.`} />
        )}
      </Card>
    </SwipeToRemove>
  );
});
