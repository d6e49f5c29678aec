import { t } from '@lingui/core/macro';

import { formatMoney } from '@/lib/format';
import type { PurchaseOrder } from '@contracts/orders';

import { describeDiscount } from './orderWords';
import { Fact, Totals } from '../ui/Totals';

interface Props extends Pick<PurchaseOrder, 'subtotal' | 'discount' | 'total' | 'percent' | 'tier_name'> {
  /** Shows only once the supplier has confirmed less. */
  ordered_total?: number;
}

export function OrderTotals({ total, ordered_total = total, ...sums }: Props) {
  return (
    <Totals
      label={t`Total`}
      total={total}
      footnote={
        ordered_total !== total && (
          <Fact label={t`Total as ordered`} value={formatMoney(ordered_total)} tone="muted" />
        )
      }
    >
      <Fact label={t`Subtotal`} value={formatMoney(sums.subtotal)} />
      {sums.percent > 0 && (
        <Fact label={describeDiscount(sums)} value={formatMoney(-sums.discount)} tone="deal" />
      )}
    </Totals>
  );
}
