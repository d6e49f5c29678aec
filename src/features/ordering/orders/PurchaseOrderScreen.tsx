import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { OrderedLineRow } from '@/components/orders/detail/OrderedLineRow';
import { OrderScreen, type OrderView, useRoutedOrder } from '@/components/orders/detail/OrderScreen';
import { PartyCard } from '@/components/orders/detail/PartyCard';
import { StandingCard } from '@/components/orders/detail/StandingCard';
import { billedQty } from '@/components/orders/orderLines';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { countItems } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOwner } from '@/store/session';
import type { FullOrder, OrderedLine } from '@contracts/orders';

import { BuyerActions } from './BuyerActions';
import { openComparison } from '../compare/navigation';

function StockNotice({ order: { status, goods_in_id } }: { order: FullOrder }) {
  if (status !== 'delivered') return null;
  if (!goods_in_id) {
    return (
      <Notice icon="cube-outline" message={t`These goods aren't in your stock until you receive them.`} />
    );
  }
  return (
    <Notice
      tone="success"
      icon="cube-outline"
      message={t`Received into stock`}
      action={{ label: t`Open the Goods In`, onPress: () => router.push(`/goods-in/${goods_in_id}`) }}
    />
  );
}

/** Opens the comparison for the `qty` of a line that the supplier won't deliver. */
function BuyElsewhere({ line: { name, catalog_item_id }, qty }: { line: OrderedLine; qty: number }) {
  return (
    <Button
      look="link"
      label={t`Buy elsewhere`}
      spokenLabel={t`Buy elsewhere: ${name}`}
      onPress={() => openComparison({ item: catalog_item_id, qty })}
      className="-my-1.5 ml-auto"
    />
  );
}

function buyersView(order: FullOrder, isOwner: boolean): OrderView {
  const canRepeat = isOwner && order.supplier.approved;
  return {
    subtitle: order.supplier.name,
    above: (
      <StandingCard order={order}>
        <StockNotice order={order} />
      </StandingCard>
    ),
    linesTitle: countItems(order.lines.length),
    renderLine: (line) => {
      const refused = order.status === 'rejected' ? line.qty : line.qty - billedQty(line);
      return (
        <OrderedLineRow
          line={line}
          action={isOwner && refused > 0 && <BuyElsewhere line={line} qty={refused} />}
        />
      );
    },
    totals: <OrderTotals {...order} />,
    below: <PartyCard order={order} side="supplier" />,
    actions: (canRepeat || order.actions.length > 0) && <BuyerActions order={order} canRepeat={canRepeat} />,
  };
}

export function PurchaseOrderScreen() {
  const read = useRoutedOrder();
  const isOwner = useIsOwner();
  return <OrderScreen read={read} view={read.data && buyersView(read.data, isOwner)} />;
}
