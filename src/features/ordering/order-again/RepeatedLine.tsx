import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { LineTitle } from '@/components/orders/detail/OrderedLineRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { formatNumber, formatQty } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';
import type { OrderedLine } from '@contracts/orders';

import { PriceChange } from '../cart/ChangeNotices';
import { ProposedLine, RaisedToMinimum } from '../cart/ProposedLine';
import { openComparison } from '../compare/navigation';

interface Props {
  line: OrderedLine;
  /** Absent when the item is no longer on offer. */
  offer: Offer | undefined;
  qty: number;
  onQty: (itemId: string, qty: number) => void;
}

const compareAction = ({ catalog_item_id }: OrderedLine, qty: number) => ({
  label: t`Compare`,
  onPress: () => openComparison({ item: catalog_item_id, qty }),
});

function CutLastTime({ line }: { line: OrderedLine }) {
  if (line.confirmed_qty === null || line.confirmed_qty === line.qty) return null;
  const confirmed = formatNumber(line.confirmed_qty);
  const ordered = formatQty(line.qty, line.unit);
  return (
    <Notice
      tone="info"
      icon="cut-outline"
      message={t`Last time the supplier confirmed ${confirmed} of ${ordered}`}
      action={compareAction(line, line.qty - line.confirmed_qty)}
    />
  );
}

/** A past order's line on today's terms, with what has changed. */
export const RepeatedLine = memo(function RepeatedLine({ line, offer, qty, onQty }: Props) {
  return (
    <Card role="group" aria-label={line.name}>
      {offer ? (
        <ProposedLine offer={offer} qty={qty} onQty={(newQty) => onQty(offer.id, newQty)}>
          <PriceChange from={line.price} to={offer.price} />
          {qty === offer.min_order_qty && <RaisedToMinimum offer={offer} requestedQty={line.qty} />}
          <CutLastTime line={line} />
        </ProposedLine>
      ) : (
        <>
          <LineTitle line={line} />
          <Notice tone="danger" message={t`No longer on offer`} action={compareAction(line, qty)} />
        </>
      )}
    </Card>
  );
});
