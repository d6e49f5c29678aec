import { t } from '@lingui/core/macro';

import type { Choice } from '@/components/ui/choice';
import type { Product } from '@contracts/stockCopy';
import type { ExpiryWindow } from '@rules/lots';

import { isLow, stockedLots } from '../standing';

export function groupByFilter(products: readonly Product[], window: ExpiryWindow) {
  const current = products.filter(({ archived }) => !archived);
  return {
    all: current,
    low: current.filter((product) => isLow(product, window.today)),
    expiring: products.filter((product) => stockedLots(product, 'expiring', window).length),
    expired: products.filter((product) => stockedLots(product, 'expired', window).length),
    rx: current.filter(({ rx }) => rx),
    archived: products.filter(({ archived }) => archived),
  };
}

type Groups = ReturnType<typeof groupByFilter>;
export type ProductFilter = keyof Groups;

export const filterChoices = ({ low, expiring, expired }: Groups): Choice<ProductFilter>[] => [
  { value: 'all', label: t`All` },
  { value: 'low', label: t`Low stock`, count: low.length },
  { value: 'expiring', label: t`Expiring`, count: expiring.length },
  { value: 'expired', label: t`Expired`, count: expired.length },
  { value: 'rx', label: t`Prescription` },
  { value: 'archived', label: t`Archived` },
];
