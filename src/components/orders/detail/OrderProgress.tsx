import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { inVietnam } from '@/lib/clock';
import { color } from '@/theme/tokens';
import type { FullOrder, PurchaseOrderStatus } from '@contracts/orders';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { describeStatus, STATUS_TONE } from '../orderWords';

const ROAD: PurchaseOrderStatus[] = ['sent', 'confirmed', 'shipped', 'delivered'];

interface Stop {
  status: PurchaseOrderStatus;
  /** When the order got here, if it has. */
  at?: string;
}

// Four names share a narrow row, so the longest has a short form of its own.
const nameOf = ({ status }: Stop) =>
  status === 'confirmed' ? t({ message: 'Confirmed', context: 'short' }) : describeStatus(status);

function Dot({ status, at }: Stop) {
  const onRoad = ROAD.includes(status);
  const fill = onRoad ? 'accent' : STATUS_TONE[status];
  return (
    <View
      className="h-7 w-7 items-center justify-center rounded-full"
      style={{ backgroundColor: color[at ? fill : 'key'] }}
    >
      {at ? <Icon name={onRoad ? 'checkmark' : 'close'} tone="white" size={16} /> : null}
    </View>
  );
}

/** Half of the line that leads to a stop. Nothing leads to the first or away from the last. */
function Leg({ to }: { to?: Stop }) {
  const fill = to?.at ? 'bg-accent' : 'bg-key';
  return <View className={`h-0.5 flex-1 ${to ? fill : 'bg-transparent'}`} />;
}

/** How far the order has come. One that was rejected or cancelled ends there. */
export function OrderProgress({ order }: { order: FullOrder }) {
  const road: PurchaseOrderStatus[] = ROAD.includes(order.status) ? ROAD : ['sent', order.status];
  const stops = road.map((status) => ({ status, at: order.trail.find(({ step }) => step === status)?.at }));
  return (
    <View role="list" aria-label={t`Progress`} className="-mx-3 flex-row">
      {stops.map((stop, place) => (
        <View key={stop.status} role="listitem" accessible className="flex-1">
          <View className="mb-1.5 flex-row items-center">
            <Leg to={place > 0 ? stop : undefined} />
            <Dot {...stop} />
            <Leg to={stops[place + 1]} />
          </View>
          <Text
            variant="pill"
            tone={stop.at ? 'ink' : 'muted'}
            maxFontSizeMultiplier={1.1}
            className="text-center"
          >
            {nameOf(stop)}
          </Text>
          {stop.at ? (
            <Text variant="caption" tone="muted" className="px-1.5 text-center">
              {inVietnam(stop.at).format('DD/MM HH:mm')}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
