import { t } from '@lingui/core/macro';

import { formatPercent } from '@/lib/format';
import type { Tone } from '@/theme/tokens';
import type { FullOrder, PurchaseOrder, PurchaseOrderStatus } from '@contracts/orders';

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

export function describeDiscount({ tier_name, percent }: Pick<PurchaseOrder, 'tier_name' | 'percent'>) {
  const tier = tier_name ?? '';
  const rate = formatPercent(percent);
  return t`${tier} tier discount ${rate}`;
}

export const fullAddress = ({ address, district, province }: FullOrder['pharmacy']) =>
  [address, district, province].filter(Boolean).join(', ');
