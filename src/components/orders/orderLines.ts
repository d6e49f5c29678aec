import type { OrderedLine } from '@contracts/orders';

/** The quantity that the order's total counts: what was ordered, until the supplier confirms. */
export const billedQty = (line: OrderedLine) => line.confirmed_qty ?? line.qty;

/** Less was confirmed, or less arrived, than was ordered. */
export const isShort = (line: OrderedLine) => (line.received_qty ?? billedQty(line)) < line.qty;
