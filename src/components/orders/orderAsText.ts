import { t } from '@lingui/core/macro';

import { formatItemSubtitle, formatItemTitle } from '@/lib/describePack';
import { formatMoney, formatQty } from '@/lib/format';
import type { FullOrder, OrderedLine } from '@contracts/orders';

import { billedQty } from './orderLines';
import { describeDiscount } from './orderWords';

function formatLine(line: OrderedLine, index: number) {
  const qty = billedQty(line);
  const item = `${formatItemTitle(line)} (${formatItemSubtitle(line)})`;
  return `${index + 1}. ${item}: ${formatQty(qty, line.unit)} × ${formatMoney(line.price)} = ${formatMoney(qty * line.price)}`;
}

/** An order as a chat message. */
export function orderAsText(order: FullOrder): string {
  const { number, note } = order;
  return [
    t`Purchase order ${number}`,
    `${order.pharmacy.name} → ${order.supplier.name}`,
    ...order.lines.map(formatLine),
    order.percent > 0 && `${describeDiscount(order)}: ${formatMoney(-order.discount)}`,
    `${t`Total`}: ${formatMoney(order.total)}`,
    note && t`Note: ${note}`,
  ]
    .filter(Boolean)
    .join('\n');
}
