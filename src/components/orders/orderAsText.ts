import { t } from '@lingui/core/macro';

import { formatMoney, formatQty } from '@/lib/format';

import type { OrderSums } from './OrderTotals';
import { describeDiscount } from './orderWords';

interface Line {
  name: string;
  maker?: string;
  unit: string;
  price: number;
  qty: number;
  confirmed_qty?: number | null;
}

interface Order extends OrderSums {
  number: string;
  note: string | null;
  pharmacy: { name: string };
  supplier: { name: string };
  lines: readonly Line[];
}

/** The quantity that the order's total counts: what was ordered, until the supplier confirms. */
export const billedQty = (line: Pick<Line, 'qty' | 'confirmed_qty'>) => line.confirmed_qty ?? line.qty;

function lineAsText(line: Line, index: number) {
  const qty = billedQty(line);
  const name = line.maker ? `${line.name} (${line.maker})` : line.name;
  return `${index + 1}. ${name}: ${formatQty(qty, line.unit)} × ${formatMoney(line.price)} = ${formatMoney(qty * line.price)}`;
}

/** An order as a chat message. */
export function orderAsText(order: Order): string {
  const { number } = order;
  return [
    t`Purchase order ${number}`,
    `${order.pharmacy.name} → ${order.supplier.name}`,
    ...order.lines.map(lineAsText),
    order.percent > 0 && `${describeDiscount(order)}: ${formatMoney(-order.discount)}`,
    `${t`Total`}: ${formatMoney(order.total)}`,
    order.note && `${t`Note`}: ${order.note}`,
  ]
    .filter(Boolean)
    .join('\n');
}
