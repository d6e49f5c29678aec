import { plural } from '@lingui/core/macro';

export const countSuppliers = (count: number) => plural(count, { one: '# supplier', other: '# suppliers' });

export const describeDelivery = (days: number) =>
  plural(days, { 0: 'delivers the same day', one: 'delivers in # day', other: 'delivers in # days' });
