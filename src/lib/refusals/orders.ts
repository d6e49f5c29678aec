import { t } from '@lingui/core/macro';

import { orderRefusals } from '@contracts/orders';

import { wording } from './wording';

export const orderWording = wording(orderRefusals, {
  supplier_unavailable: () => t`This supplier isn't taking orders.`,
  offer_changed: () =>
    t`The supplier's terms have changed, so nothing was ordered. Check the cart and order again.`,
  more_than_ordered: () => t`Confirm each line at no more than was ordered.`,
  order_moved_on: () => t`Someone else has just changed this order. Its current state is shown.`,
});
