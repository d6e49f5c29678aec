import { t } from '@lingui/core/macro';

import { goodsRefusals } from '@contracts/goods';

import { wording } from './wording';

export const goodsWording = wording(goodsRefusals, {
  product_gone: () => t`A product here has been deleted. Choose another for its line.`,
  lot_required: () => t`A medicine needs a lot number and an expiry date.`,
  more_than_confirmed: () => t`More than the supplier confirmed can be taken only as free goods.`,
  order_not_shipped: () => t`Only an order that has been shipped can be received.`,
  already_received: () => t`This order has already been received.`,
  stock_has_left: () =>
    t`Some of this stock has been sold, reserved, taken out or counted short, so it can't be voided.`,
});
