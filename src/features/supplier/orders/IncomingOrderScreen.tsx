import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { OrderedLineRow } from '@/components/orders/detail/OrderedLineRow';
import { OrderScreen, type OrderView, useRoutedOrder } from '@/components/orders/detail/OrderScreen';
import { PartyCard } from '@/components/orders/detail/PartyCard';
import { OverdueNotice, StandingCard } from '@/components/orders/detail/StandingCard';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { countItems } from '@/components/orders/orderWords';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useToday';
import { formatRecent } from '@/lib/format';
import type { FullOrder } from '@contracts/orders';

import { AvailableLine, AvailableTotals } from './Availability';
import { forgetAnswer } from './store';
import { SupplierActions } from './SupplierActions';

function ReceiptNotice({ order: { status, received_at } }: { order: FullOrder }) {
  if (status !== 'delivered') return null;
  return received_at ? (
    <Notice tone="success" icon="cube-outline" message={t`The pharmacy has received it into stock.`} />
  ) : (
    <Notice icon="cube-outline" message={t`The pharmacy hasn't received it into stock yet.`} />
  );
}

const buildSupplierView = (order: FullOrder, today: string): OrderView => ({
  subtitle: formatRecent(order.created_at, today),
  above: (
    <>
      <StandingCard order={order}>
        <ReceiptNotice order={order} />
      </StandingCard>
      <PartyCard order={order} side="pharmacy" />
    </>
  ),
  linesTitle: countItems(order.lines.length),
  renderLine: (line) => <OrderedLineRow line={line} />,
  totals: <OrderTotals {...order} />,
  actions: order.actions.length > 0 && <SupplierActions order={order} />,
});

const buildUnansweredView = (order: FullOrder, today: string): OrderView => ({
  ...buildSupplierView(order, today),
  above: (
    <>
      <OverdueNotice order={order} />
      <PartyCard order={order} side="pharmacy" />
    </>
  ),
  linesTitle: t`Quantities you can deliver`,
  renderLine: (line) => <AvailableLine orderId={order.id} line={line} />,
  totals: <AvailableTotals order={order} />,
});

export function IncomingOrderScreen() {
  const today = useToday();
  const read = useRoutedOrder();
  const order = read.data;
  const unanswered = order?.actions.includes('confirmed');

  useEffect(() => {
    if (order && !unanswered) forgetAnswer(order.id);
  }, [order, unanswered]);

  const buildView = unanswered ? buildUnansweredView : buildSupplierView;
  return <OrderScreen read={read} view={order && buildView(order, today)} />;
}
