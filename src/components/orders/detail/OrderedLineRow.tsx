import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney, formatNumber, formatQty } from '@/lib/format';
import type { OrderedLine } from '@contracts/orders';

import { Pill, Pills } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { ItemTitle } from '../ItemTitle';
import { billedQty } from '../orderLines';

export function LineTitle({ line }: { line: OrderedLine }) {
  return (
    <View className="gap-0.5">
      <ItemTitle item={line} suffix={line.code} />
    </View>
  );
}

function CutPill({ line }: { line: OrderedLine }) {
  const ordered = formatNumber(line.qty);
  const confirmed = formatNumber(billedQty(line));
  return (
    <Pill
      tone="warning"
      label={
        billedQty(line) > 0
          ? t`Ordered ${ordered}, confirmed ${confirmed}`
          : t`Ordered ${ordered}, none available`
      }
    />
  );
}

function ReceivedPill({ line }: { line: OrderedLine }) {
  const { received_qty, unit } = line;
  const due = billedQty(line);
  if (received_qty === null || due === 0) return null;
  if (received_qty === 0) return <Pill tone="danger" label={t`Did not arrive`} />;

  const received = formatQty(received_qty, unit);
  const missing = formatNumber(due - received_qty);
  return received_qty < due ? (
    <Pill tone="danger" label={t`Received ${received}, ${missing} short`} />
  ) : (
    <Pill tone="success" icon="checkmark" label={t`Received ${received}`} />
  );
}

/** A line with what was ordered, confirmed and received. `action` stands at the end of its pills. */
export function OrderedLineRow({ line, action }: { line: OrderedLine; action?: ReactNode }) {
  const qty = billedQty(line);
  const wasCut = qty < line.qty;
  const free = formatQty(line.free_qty, line.unit);
  return (
    <View role="group" aria-label={line.name} className="gap-1">
      <LineTitle line={line} />
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="detail" tone="ink">{`${formatQty(qty, line.unit)} × ${formatMoney(line.price)}`}</Text>
        <Text variant="row" figures className="ml-auto">
          {formatMoney(qty * line.price)}
        </Text>
      </View>
      {wasCut || line.received_qty !== null || action ? (
        <Pills>
          {wasCut && <CutPill line={line} />}
          <ReceivedPill line={line} />
          {line.free_qty > 0 && <Pill tone="deal" icon="gift-outline" label={t`Plus ${free} free`} />}
          {action}
        </Pills>
      ) : null}
    </View>
  );
}
