import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Fact, TotalLine } from '@/components/ui/Totals';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import { useToday } from '@/hooks/useToday';
import { dotted, formatNumber, formatRecent } from '@/lib/format';
import type { OnlineOrder } from '@contracts/onlineOrders';

import { OnlineOrderActions } from './OnlineOrderActions';
import { OnlineOrderLineRow } from './OnlineOrderLineRow';

function StatePill({
  order: { status, delivered },
  timeLeft,
}: {
  order: OnlineOrder;
  timeLeft: string | null;
}) {
  if (status === 'accepted') return <Pill tone="info" label={t`Being prepared`} />;
  if (status === 'ready') return <Pill tone="transit" label={t`Ready`} />;
  if (status === 'completed')
    return <Pill tone="success" label={delivered ? t`Delivered` : t`Handed over`} />;
  if (status === 'rejected') return <Pill tone="danger" label={t`Rejected`} />;
  return timeLeft ? (
    <Pill tone="warning" icon="time-outline" label={timeLeft} />
  ) : (
    <Pill label={t`Deadline passed`} />
  );
}

export function OnlineOrderCard({ order }: { order: OnlineOrder }) {
  const today = useToday();
  const timeLeft = useTimeLeft(order.status === 'new' ? order.deadline : null);
  const isExpired = order.status === 'new' && !timeLeft;
  const distance = formatNumber(order.distance_km, 1);
  return (
    <Card role="group" aria-label={order.external_ref}>
      <Rows>
        <View className="gap-0.5 pb-1">
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <Text variant="heading" className="shrink">
              {order.contact_name}
            </Text>
            <StatePill order={order} timeLeft={timeLeft} />
          </View>
          <Text variant="detail">{dotted(t`${distance} km away`, order.external_ref)}</Text>
        </View>
        {order.items.map((line) => (
          <OnlineOrderLineRow key={line.line_no} orderId={order.id} line={line} />
        ))}
        {order.items.every(({ price }) => price !== null) && (
          <TotalLine label={t`Total`} total={order.total} />
        )}
      </Rows>
      {!order.actions.length && <Fact label={t`Ordered at`} value={formatRecent(order.created_at, today)} />}
      {order.reason ? <Fact label={t`Reason`} value={order.reason} /> : null}
      {order.actions.length > 0 && !isExpired && <OnlineOrderActions order={order} />}
    </Card>
  );
}
