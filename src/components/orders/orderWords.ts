import { plural, t } from '@lingui/core/macro';

import { addDays } from '@/lib/clock';
import { formatDay, formatMoney, formatPercent } from '@/lib/format';
import type { Tone } from '@/theme/tokens';
import type { FullOrder, PurchaseOrder, PurchaseOrderStatus, TrailStep } from '@contracts/orders';

export const STATUS_TONE: Record<PurchaseOrderStatus, Tone> = {
  sent: 'warning',
  confirmed: 'info',
  shipped: 'transit',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'muted',
};

export const describeStatus = (status: PurchaseOrderStatus) =>
  ({
    sent: t`Sent`,
    confirmed: t`Confirmed`,
    shipped: t`Shipped`,
    delivered: t`Delivered`,
    rejected: t`Rejected`,
    cancelled: t`Cancelled`,
  })[status];

export function describeStep({ step, user_name, reason }: TrailStep) {
  return {
    what: step === 'received' ? t`Received into stock` : describeStatus(step),
    who: user_name ?? t`Former member`,
    // Only a confirmation of nothing rejects without a reason.
    why: reason ?? (step === 'rejected' ? t`None of the items is available.` : null),
  };
}

export const countItems = (count: number) => plural(count, { one: '# item', other: '# items' });

export const countShort = (count: number) =>
  plural(count, { one: '# item is short', other: '# items are short' });

export const isAwaited = ({ status }: PurchaseOrder) => ['sent', 'confirmed', 'shipped'].includes(status);

export const dueDay = ({ created_at, delivery_days }: PurchaseOrder) =>
  formatDay(addDays(created_at, delivery_days));

export function describeDiscount({ tier_name, percent }: Pick<PurchaseOrder, 'tier_name' | 'percent'>) {
  const tier = tier_name ?? '';
  const rate = formatPercent(percent);
  return t`${tier} tier discount ${rate}`;
}

export interface OrderSums extends Pick<
  PurchaseOrder,
  'subtotal' | 'discount' | 'total' | 'percent' | 'tier_name'
> {
  ordered_total?: number;
}

/** The lines above an order's total. The total as ordered shows once the supplier has confirmed less. */
export function sumFacts({ total, ordered_total = total, ...sums }: OrderSums) {
  const fact = (label: string, dong: number, tone?: Tone) => ({ label, value: formatMoney(dong), tone });
  return [
    ordered_total !== total && fact(t`Total as ordered`, ordered_total, 'muted'),
    fact(t`Subtotal`, sums.subtotal),
    sums.percent > 0 && fact(describeDiscount(sums), -sums.discount, 'deal'),
  ].filter((shown) => shown !== false);
}

export const fullAddress = ({ address, district, province }: FullOrder['pharmacy']) =>
  [address, district, province].filter(Boolean).join(', ');

/** Each side's address and legal number. */
export function describeParties({ pharmacy, supplier }: FullOrder) {
  const licence = pharmacy.license_no;
  const taxCode = supplier.tax_code;
  return {
    pharmacy: [fullAddress(pharmacy), t`Licence ${licence}`],
    supplier: [supplier.address, t`Tax code ${taxCode}`].filter(Boolean),
  };
}
