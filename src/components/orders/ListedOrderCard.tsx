import { t } from '@lingui/core/macro';

import { useToday } from '@/hooks/useToday';
import { dotted, formatMoney, formatRecent } from '@/lib/format';
import type { ListedOrder } from '@contracts/orders';

import { OrderStatusPill } from './OrderStatusPill';
import { countItems } from './orderWords';
import { Card } from '../ui/Card';
import { Pill, Pills } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Monogram } from '../ui/Tile';

export function ListedOrderCard({ order, onPress }: { order: ListedOrder; onPress: () => void }) {
  const today = useToday();
  return (
    <Card onPress={onPress}>
      <Row
        leading={<Monogram name={order.other_party} />}
        title={order.other_party}
        detail={dotted(order.number, countItems(order.line_count))}
      >
        <Text variant="detail">{formatRecent(order.created_at, today)}</Text>
      </Row>
      <Pills>
        <OrderStatusPill status={order.status} />
        {order.status === 'delivered' && !order.received_at && (
          <Pill tone="warning" label={t`Not received yet`} />
        )}
        {order.overdue && <Pill tone="danger" icon="time-outline" label={t`Overdue`} />}
        <Text variant="heading" figures className="ml-auto">
          {formatMoney(order.total)}
        </Text>
      </Pills>
    </Card>
  );
}
