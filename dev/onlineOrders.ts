import { randomInt } from 'node:crypto';

import type { InputOf } from '@contracts/contract';
import { receiveOnlineOrder } from '@contracts/onlineOrders';

import { asOperator } from './localSupabase';

type Order = InputOf<typeof receiveOnlineOrder>;

export const minutesFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

/** Hands in an order as the consumer channel would. */
export function orderOnline(pharmacy_id: string, items: Order['items'], details: Partial<Order> = {}) {
  return asOperator().send(receiveOnlineOrder, {
    pharmacy_id,
    items,
    external_ref: `OL-${randomInt(10 ** 7, 10 ** 8)}`,
    contact_name: 'Chị Ngọc Diệp',
    distance_km: 1.2,
    deadline: minutesFromNow(30),
    ...details,
  });
}
