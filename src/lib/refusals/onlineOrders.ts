import { t } from '@lingui/core/macro';

import { onlineOrderRefusals } from '@contracts/onlineOrders';

import { wording } from './wording';

export const onlineOrderWording = wording(onlineOrderRefusals, {
  online_orders_off: () => t`This pharmacy has online orders switched off.`,
  online_order_moved_on: ({ status }) =>
    status === 'expired'
      ? t`This order's deadline has passed.`
      : t`Someone else has just changed this order. Its current state is shown.`,
  online_order_blocked: ({ lines }) => {
    const names = lines.map(({ name }) => name).join(', ');
    return t`These can't be supplied now: ${names}.`;
  },
});
