import { plural, t } from '@lingui/core/macro';

export const countPharmacies = (count: number) =>
  plural(count, { 0: 'No pharmacies yet', one: '# pharmacy', other: '# pharmacies' });

export const howToFindOthers = () =>
  t`To find a pharmacy that hasn't ordered from you, search for its whole licence number.`;
