import { expect, test } from '@playwright/test';

import { approveSupplier } from '@contracts/account';
import {
  countPurchaseOrders,
  listPurchaseOrders,
  purchaseOrderDetail,
  purchaseOrderStatus,
  purchaseOrderTransition,
} from '@contracts/orders';

import { asOperator, signedOut } from '../../dev/localSupabase';
import { givenOrder, givenOwner, givenStaff, givenSupplier, sql } from '../support/given';
import { givenDelivery } from '../support/goods';
import { outcomeOf, times } from '../support/outcomes';

const NO_PRIVILEGE = '42501';

/** Each of an order's tables: the column that names the order, and a change that someone might want. */
const TABLES = {
  purchase_orders: { key: 'id', change: { status: 'delivered' } },
  purchase_order_lines: { key: 'purchase_order_id', change: { price: 1 } },
  purchase_order_events: { key: 'purchase_order_id', change: { reason: 'Sửa' } },
};
const EVERYWHERE = [...Object.keys(TABLES), 'detail', 'list'];

/** The tables and reads that show `order` to `person`. */
async function sightings(person, { id }) {
  const seen = {};
  for (const [table, { key }] of Object.entries(TABLES)) {
    seen[table] = (await person.client.from(table).select().eq(key, id)).data?.length;
  }
  const read = async ({ name }, input) => (await person.client.rpc(name, { input })).data;
  seen['detail'] = await read(purchaseOrderDetail, { id });
  seen['list'] = (await read(listPurchaseOrders, {}))?.rows.some((row) => row.id === id);
  return Object.keys(seen).filter((place) => seen[place]);
}

test('an order is read by its two sides, by staff once it is a delivery, and by nobody else', async () => {
  const [owner, seller, ...outsiders] = await Promise.all([
    givenOwner(),
    givenSupplier({ items: [{}] }),
    givenOwner(),
    givenSupplier(),
    givenSupplier({ approved: false }),
    signedOut(),
  ]);
  const staff = await givenStaff(owner);

  for (const status of purchaseOrderStatus.options) {
    const order = await givenOrder(owner, seller, { status });
    const seen = await Promise.all(
      [owner, seller, staff, ...outsiders].map((person) => sightings(person, order)),
    );
    const byStaff = status === 'shipped' || status === 'delivered' ? EVERYWHERE : [];
    expect(seen, status).toEqual([EVERYWHERE, EVERYWHERE, byStaff, [], [], [], []]);
  }
  expect(await seller.send(countPurchaseOrders, {})).toEqual({
    sent: 1,
    confirmed: 1,
    shipped: 1,
    delivered: 1,
    rejected: 1,
    cancelled: 1,
    to_receive: 2,
    open: 4,
  });
  expect(await staff.send(countPurchaseOrders, {})).toMatchObject({ sent: 0, to_receive: 2, open: 2 });
  expect(await outsiders[0].send(countPurchaseOrders, {})).toMatchObject({ sent: 0, open: 0 });
});

test("nobody writes an order's tables directly, not even its two sides", async () => {
  const { owner, seller, order } = await givenDelivery();
  const others = await Promise.all([
    givenStaff(owner),
    givenOwner(),
    givenSupplier(),
    givenSupplier({ approved: false }),
    signedOut(),
  ]);
  const before = await owner.send(purchaseOrderDetail, order);

  for (const { client } of [owner, seller, ...others]) {
    for (const [table, { key, change }] of Object.entries(TABLES)) {
      const replies = await Promise.all([
        client.from(table).insert({ [key]: order.id, ...change }),
        client.from(table).update(change).eq(key, order.id),
        client.from(table).delete().eq(key, order.id),
      ]);
      expect(
        replies.map(({ error }) => error?.code),
        table,
      ).toEqual(times(3, () => NO_PRIVILEGE));
    }
  }
  expect(await owner.send(purchaseOrderDetail, order)).toEqual(before);
});

test('a suspended supplier loses its orders, and the pharmacy can still read and cancel them', async () => {
  const { owner, seller, order } = await givenDelivery([{}], [1], 'sent');
  await asOperator().send(approveSupplier, { supplier_id: seller.supplier.id, approved: false });
  const move = (person, to) => outcomeOf(person.send(purchaseOrderTransition, { id: order.id, to }));

  expect(await sightings(seller, order)).toEqual([]);
  expect(await move(seller, 'confirmed')).toBe('forbidden');
  expect(await sightings(owner, order)).toEqual(EVERYWHERE);
  expect(await move(owner, 'cancelled')).toBe('ok');
});

test('the list pages without gaps, filters by state, and finds a number, a party or an item', async () => {
  const [owner, usual, rare] = await Promise.all([
    givenOwner(),
    givenSupplier({ items: [{}] }),
    givenSupplier({ name: 'Dược Đồi Sim', items: [{ name: 'Dầu gió đỏ' }] }),
  ]);
  const wanted = await givenOrder(owner, rare, { status: 'shipped' });
  await Promise.all(times(51, () => givenOrder(owner, usual)));
  const find = async (filter) => (await owner.send(listPurchaseOrders, filter)).rows.map(({ id }) => id);

  const first = await owner.send(listPurchaseOrders, {});
  const second = await owner.send(listPurchaseOrders, { after: first.next });
  expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(52);
  expect(second).toMatchObject({ rows: [{}, { id: wanted.id }], next: null });

  for (const filter of [
    { filter: 'shipped' },
    { filter: 'to_receive' },
    { query: wanted.number },
    { query: 'sim doi' },
    { query: 'do gio dau' },
  ]) {
    expect(await find(filter), JSON.stringify(filter)).toEqual([wanted.id]);
  }
  expect(await find({ filter: 'sent', query: 'sim doi' })).toEqual([]);
  expect(await rare.send(listPurchaseOrders, { query: 'hoa sen' })).toMatchObject({
    rows: [{ id: wanted.id }],
  });
});

test('an open order is overdue a week past its delivery days', async () => {
  const { owner, seller, order } = await givenDelivery();
  const overdueAfter = async (age) => {
    await sql`update purchase_orders set created_at = now() - ${age}::interval where id = ${order.id}`;
    return Promise.all(
      [owner, seller].map(async (side) => (await side.send(purchaseOrderDetail, order)).overdue),
    );
  };

  expect(await overdueAfter('8 days 23 hours')).toEqual([false, false]);
  expect(await overdueAfter('9 days 1 hour')).toEqual([true, true]);
  await seller.send(purchaseOrderTransition, { id: order.id, to: 'delivered' });
  expect(await overdueAfter('9 days 1 hour')).toEqual([true, false]);
});
