import { plural, t } from '@lingui/core/macro';

import { formatQty } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';

export const countItems = (count: number) => plural(count, { one: '# item', other: '# items' });

export const countSuppliers = (count: number) => plural(count, { one: '# supplier', other: '# suppliers' });

export function describeMinimum({ min_order_qty, unit }: Pick<Offer, 'min_order_qty' | 'unit'>) {
  const minimum = formatQty(min_order_qty, unit);
  return t`Minimum ${minimum}`;
}

export const describeDelivery = (days: number) =>
  plural(days, { 0: 'delivers the same day', one: 'delivers in # day', other: 'delivers in # days' });
