import { plural, t } from '@lingui/core/macro';

import { addDays } from '@/lib/clock';
import { formatAuthor, formatDay, formatPercent } from '@/lib/format';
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
    who: formatAuthor(user_name),
    // Only a confirmation of nothing rejects without a reason.
    why: reason ?? (step === 'rejected' ? t`None of the items is available.` : null),
  };
}

export const countItems = (count: number) => plural(count, { one: '# item', other: '# items' });

export const formatRestockCount = (toRestock: number) =>
  plural(toRestock, { one: '# product to restock', other: '# products to restock' });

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
