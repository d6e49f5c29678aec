import { t } from '@lingui/core/macro';

import { formatMoney } from '@/lib/format';
import type { PurchaseOrder } from '@contracts/orders';

import { describeDiscount } from './orderWords';
import { Fact, Totals } from '../ui/Totals';

export type OrderSums = Pick<PurchaseOrder, 'subtotal' | 'discount' | 'total' | 'percent' | 'tier_name'>;

/** `ordered_total` shows only once the supplier has confirmed less. */
export function OrderTotals({
  total,
  ordered_total = total,
  ...sums
}: OrderSums & { ordered_total?: number }) {
  return (
    <Totals label={t`Total`} total={total}>
      {ordered_total !== total && (
        <Fact label={t`Total as ordered`} value={formatMoney(ordered_total)} tone="muted" />
      )}
      <Fact label={t`Subtotal`} value={formatMoney(sums.subtotal)} />
      {sums.percent > 0 && (
        <Fact label={describeDiscount(sums)} value={formatMoney(-sums.discount)} tone="deal" />
      )}
    </Totals>
  );
}
