import { t } from '@lingui/core/macro';

import { formatMoney } from '@/lib/format';
import type { GoodsInSummary } from '@contracts/goods';
import { shareOf } from '@rules/money';

export function nameSource({ opening, supplier_name }: Pick<GoodsInSummary, 'opening' | 'supplier_name'>) {
  return opening ? t`Opening stock` : (supplier_name ?? t`No supplier`);
}

/** "1.140 ₫/viên" */
export const describeUnitCost = (amount: number, qty: number, unit: string) =>
  `${formatMoney(shareOf(amount, 1, qty))}/${unit}`;
