import { t } from '@lingui/core/macro';

import { useSession } from '@/store/session';
import type { PurchaseOrderStatus } from '@contracts/orders';

import { describeStatus, STATUS_TONE } from './orderWords';
import { Pill } from '../ui/Pill';

/** What a pharmacy has sent is, to its supplier, something to confirm. */
export const describeIncoming = (status: PurchaseOrderStatus) =>
  status === 'sent' ? t`To confirm` : describeStatus(status);

export function OrderStatusPill({ status }: { status: PurchaseOrderStatus }) {
  const describe = useSession(({ supplier }) => (supplier ? describeIncoming : describeStatus));
  return <Pill tone={STATUS_TONE[status]} label={describe(status)} />;
}
