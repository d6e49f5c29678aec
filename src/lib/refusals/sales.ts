import { t } from '@lingui/core/macro';

import { saleRefusals } from '@contracts/sales';

import { formatMoney, formatQty } from '../format';
import { wording } from './wording';

const SHORTAGES_NAMED = 3;

export const saleWording = wording(saleRefusals, {
  short_stock: ({ products }) =>
    products
      .slice(0, SHORTAGES_NAMED)
      .map(({ name, unit, ...short }) => {
        const wanted = formatQty(short.wanted, unit);
        const available = formatQty(short.available, unit);
        return t`Not enough ${name}: ${wanted} needed, ${available} available.`;
      })
      .join(' '),
  lot_expired: ({ name }) => t`The lot of ${name} had expired by the time of the sale.`,
  not_for_sale: ({ name }) => t`${name} is no longer sold in this unit.`,
  prescription_required: ({ name }) => t`${name} needs the seller to confirm a prescription.`,
  price_changed: ({ name, ...now }) => {
    const price = formatMoney(now.price);
    return t`${name} now costs ${price}. Check the total and try again.`;
  },
  price_unknown: ({ name }) => t`${name} was sold at a price it didn't have in the week before.`,
  discount_too_large: () => t`A discount can't be more than the amount it comes off.`,
  sale_too_old: () => t`This sale was over a week old when it reached the server.`,
  author_removed: () => t`Its author had been removed from the pharmacy when it arrived.`,
  too_late_to_void: () => t`A sale can be voided only within 24 hours.`,
  counted_since: () => t`These goods have been counted since. Say whether they were in that count.`,
  already_resolved: () => t`Someone has already dealt with this.`,
  not_saved: () => t`Couldn't save to this phone, so nothing was recorded. Free up some space and try again.`,
});
