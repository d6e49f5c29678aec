import { t } from '@lingui/core/macro';

import { formatMoney, formatQty } from '@/lib/format';
import type { Tone } from '@/theme/tokens';
import type { JudgedCount } from '@contracts/stockChecks';

export const LEFT_BLANK = '–';

export function gapTone(gap: number): Tone {
  if (gap === 0) return 'success';
  return gap < 0 ? 'danger' : 'info';
}

export const formatGapValue = (dong: number) => `${dong > 0 ? '+' : ''}${formatMoney(dong)}`;

export function formatRecountReason({ reserved_for, ...count }: JudgedCount, unit: string) {
  const counted = formatQty(count.counted, unit);
  const orders = reserved_for.join(', ');
  return orders
    ? t`The count of ${counted} doesn't cover online order ${orders}. Count its goods too, or reject it, then count again.`
    : t`The count of ${counted} conflicts with later changes to this lot. Count it again.`;
}
