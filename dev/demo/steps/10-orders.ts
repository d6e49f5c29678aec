import { randomUUID } from 'node:crypto';

import { placePurchaseOrder, type PurchaseOrderStatus, purchaseOrderTransition } from '@contracts/orders';

import { database } from '../../localSupabase';
import type { Demo } from '../businesses';

const REASONS: Partial<Record<PurchaseOrderStatus, string>> = {
  rejected: 'Kho đang kiểm kê, hẹn nhà thuốc tuần sau',
  shipped: 'Xe giao trước 11 giờ',
};

/** Orders in every state. The supplier confirms less of each order's first line. */
export default async function addOrders({ owner, suppliers: [first, second, third] }: Demo) {
  const journeys: [typeof first, PurchaseOrderStatus[]][] = [
    [first, ['confirmed', 'shipped', 'delivered']],
    [third, ['cancelled']],
    [first, ['rejected']],
    [second, ['confirmed', 'shipped', 'delivered']],
    [first, ['confirmed', 'shipped']],
    [first, ['confirmed']],
    [second, []],
    [first, []],
  ];
  const sql = database();

  for (const [place, [seller, states]] of journeys.entries()) {
    const id = randomUUID();
    const supplier_id = seller.supplier.id;
    const lines = await sql<{ catalog_item_id: string; qty: number; price: number }[]>`
      select id as catalog_item_id, min_order_qty + 5 as qty, price from catalog_items
      where supplier_id = ${supplier_id} and in_stock order by code offset ${21 + place * 9} limit ${3 + (place % 2)}`;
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
  }
}
