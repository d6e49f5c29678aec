import { randomUUID } from 'node:crypto';

import { placePurchaseOrder, type PurchaseOrderStatus, purchaseOrderTransition } from '@contracts/orders';

import { database } from '../../localSupabase';
import type { Demo } from '../businesses';

const REASONS: Partial<Record<PurchaseOrderStatus, string>> = {
  rejected: 'Kho đang kiểm kê, hẹn nhà thuốc tuần sau',
  shipped: 'Xe giao trước 11 giờ',
};

/** Moves an order into the past, its steps five hours apart. */
async function backdate(id: string, days: number) {
  await database()`
    with placed as (
      update purchase_orders set created_at = created_at - make_interval(days => ${days})
      where id = ${id} returning created_at
    )
    update purchase_order_events as event
    set at = placed.created_at + interval '5 hours' * (
      select count(*) from purchase_order_events where purchase_order_id = ${id} and id < event.id)
    from placed where purchase_order_id = ${id}`;
}

/** Orders in every state, one of them overdue. The supplier confirms less of each order's first line. */
export default async function addOrders({ owner, suppliers: [first, second, third] }: Demo) {
  const journeys: [seller: typeof first, states: PurchaseOrderStatus[], daysAgo: number][] = [
    [third, ['confirmed'], 12],
    [first, ['confirmed', 'shipped', 'delivered'], 6],
    [third, ['cancelled'], 5],
    [first, ['rejected'], 4],
    [second, ['confirmed', 'shipped', 'delivered'], 3],
    [first, ['confirmed', 'shipped'], 2],
    [first, ['confirmed'], 1],
    [second, [], 0],
    [first, [], 0],
  ];
  const sql = database();

  for (const [place, [seller, states, daysAgo]] of journeys.entries()) {
    const id = randomUUID();
    const supplier_id = seller.supplier.id;
    const lines = await sql<{ catalog_item_id: string; qty: number; price: number }[]>`
      select id as catalog_item_id, min_order_qty + 5 as qty, price from catalog_items
      where supplier_id = ${supplier_id} and in_stock order by code offset ${12 + place * 9} limit ${4 - (place % 2)}`;
    const [tier] = await sql<
      { percent: number }[]
    >`select percent from discount_tiers where supplier_id = ${supplier_id}`;
    await owner.send(placePurchaseOrder, {
      id,
      supplier_id,
      percent: tier?.percent ?? 0,
      lines,
      note: 'Giao buổi sáng giúp em',
    });

    for (const to of states) {
      const cut =
        to === 'confirmed' ? lines.slice(0, 1).map((line) => ({ ...line, qty: line.qty - 2 })) : null;
      await (to === 'cancelled' ? owner : seller).send(purchaseOrderTransition, {
        id,
        to,
        reason: REASONS[to],
        lines: cut,
      });
    }
    await backdate(id, daysAgo);
  }
}
