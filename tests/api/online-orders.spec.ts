import { expect, test } from '@playwright/test';

import {
  listOnlineOrders,
  matchOnlineItem,
  onlineOrderTransition,
  openOnlineOrders,
} from '@contracts/onlineOrders';
import { updatePharmacy } from '@contracts/settings';

import { asOperator } from '../../dev/localSupabase';
import { minutesFromNow, orderOnline } from '../../dev/onlineOrders';
import { givenOwner, givenProduct, givenStaff, inDays, sql } from '../support/given';
import { directly, outcomeOf } from '../support/outcomes';
import { lineOf, sell } from '../support/sales';

const barcode = '8931234567897';

async function pharmacyWith(product) {
  const owner = await givenOwner();
  const stocked = await givenProduct(owner, { barcode, ...product });
  return {
    owner,
    product: stocked,
    order: (qty, details) => orderOnline(owner.pharmacy.id, [{ barcode, name: 'Para', qty }], details),
    lots: async () =>
      (
        await sql`select qty_on_hand, qty_reserved from lots where product_id = ${stocked.id} order by lot_no`
      ).map(Object.values),
  };
}

async function move(person, { id }, ...states) {
  let order;
  for (const to of states) order = await person.send(onlineOrderTransition, { id, to, pay_type: 'transfer' });
  return order;
}

test('two orders reserve the last two units from the counter, and both complete', async () => {
  const { owner, product, order, lots } = await pharmacyWith({ lots: [{ qty: 2 }] });
  const orders = [await order(1), await order(1)];
  await Promise.all(orders.map((each) => move(owner, each, 'accepted')));
  expect(await lots()).toEqual([[2, 2]]);
  await expect(sell(owner, [lineOf(product, 1)])).rejects.toMatchObject({
    code: 'short_stock',
    details: { products: [{ available: 0 }] },
  });

  await Promise.all(orders.map((each) => move(owner, each, 'ready', 'completed', 'completed')));
  expect(await lots()).toEqual([[0, 0]]);
  const sales = await sql`
    select channel, total, pay_type, type from sales join stock_movements on ref_id = sales.id
    where product_id = ${product.id}`;
  expect([...sales]).toEqual(
    Array(2).fill({ channel: 'online', total: 1_000, pay_type: 'transfer', type: 'online' }),
  );
});

test('two people accepting one order reserve once, and rejecting releases it', async () => {
  const { owner, order, lots } = await pharmacyWith({ lots: [{ qty: 1, expiry: inDays(30) }, { qty: 5 }] });
  const placed = await order(2);
  await Promise.all([owner, await givenStaff(owner)].map((person) => move(person, placed, 'accepted')));
  expect(await lots()).toEqual([
    [1, 1],
    [5, 1],
  ]);

  await move(owner, placed, 'rejected');
  expect(await lots()).toEqual([
    [1, 0],
    [5, 0],
  ]);
  expect(await outcomeOf(move(owner, placed, 'accepted'))).toBe('online_order_moved_on');
});

test("a pack's barcode reserves its units, at the price of the moment it is accepted", async () => {
  const packs = [{ name: 'vỉ', size: 10, price: 9_000, barcode: `0${barcode}` }];
  const { owner, product, order, lots } = await pharmacyWith({ barcode: null, packs, lots: [{ qty: 25 }] });
  const placed = await move(owner, await order(2), 'accepted');
  await sql`update product_packs set price = 12000 where product_id = ${product.id}`;

  const { sale_id } = await move(owner, placed, 'ready', 'completed');
  expect([...(await sql`select total, cost from sale_lines where sale_id = ${sale_id}`)]).toEqual([
    { total: 18_000, cost: 12_000 },
  ]);
  expect(await lots()).toEqual([[5, 0]]);
});

test('a reserved lot that expires is replaced at handover, or the handover is refused', async () => {
  const { owner, product, order, lots } = await pharmacyWith({
    lots: [{ qty: 4, expiry: inDays(1) }, { qty: 3 }],
  });
  const first = await move(owner, await order(3), 'accepted', 'ready');
  const second = await move(owner, await order(2), 'accepted', 'ready');
  await sql`update lots set expiry = ${inDays(-1)} where id = ${product.lots[0].id}`;

  await move(owner, second, 'completed');
  expect(await outcomeOf(move(owner, first, 'completed'))).toBe('short_stock');
  expect(await lots()).toEqual([
    [4, 3],
    [1, 0],
  ]);
});

for (const [obstacle, product] of Object.entries({
  short: { lots: [{ qty: 1 }, { qty: 9, expiry: inDays(-1) }] },
  prescription: { rx: true },
  no_price: { sell_price: null },
  unknown: { barcode: null },
})) {
  test(`an order can't be accepted: ${obstacle}`, async () => {
    const { owner, order } = await pharmacyWith({ lots: [{ qty: 9 }], ...product });
    await expect(move(owner, await order(2), 'accepted')).rejects.toMatchObject({
      code: 'online_order_blocked',
      details: { lines: [{ obstacle }] },
    });
  });
}

test('past its deadline a new order is expired everywhere', async () => {
  const { owner, order } = await pharmacyWith({ lots: [{ qty: 5 }] });
  const late = await order(1, { deadline: minutesFromNow(-1) });

  await expect(move(owner, late, 'accepted')).rejects.toMatchObject({ details: { status: 'expired' } });
  expect((await owner.send(openOnlineOrders, {})).count).toBe(0);
  expect((await owner.send(listOnlineOrders, { open: false })).rows).toMatchObject([
    { status: 'expired', actions: [] },
  ]);
});

test('a reference is received once, and nothing new while online orders are off', async () => {
  const { owner, order } = await pharmacyWith({});
  const first = await order(1, { external_ref: 'A-1' });
  await owner.send(updatePharmacy, { online_orders_on: false });

  expect((await order(1, { external_ref: 'A-1' })).id).toBe(first.id);
  expect(await outcomeOf(order(1, { external_ref: 'A-2' }))).toBe('online_orders_off');
});

test('the list pages through every order', async () => {
  const { owner, order } = await pharmacyWith({});
  const ids = [];
  while (ids.length < 32) ids.push((await order(1)).id);

  const first = await owner.send(listOnlineOrders, { open: true });
  const second = await owner.send(listOnlineOrders, { open: true, after: first.next });
  expect([...first.rows, ...second.rows].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
});

test("another pharmacy can't move an order, nor its product be matched to one", async () => {
  const [ours, theirs] = await Promise.all([pharmacyWith({}), pharmacyWith({})]);
  const placed = await ours.order(1);
  expect(await outcomeOf(move(theirs.owner, placed, 'rejected'))).toBe('not_found');
  const match = { id: placed.id, line_no: 1, product_id: theirs.product.id };
  expect(await outcomeOf(ours.owner.send(matchOnlineItem, match))).toBe('invalid_input');
});

const receiveOrderDirectly = (owner, fields) =>
  directly(asOperator(), 'receive_online_order', {
    pharmacy_id: owner.pharmacy.id,
    external_ref: 'WEB-1042',
    contact_name: 'Chị Lan',
    distance_km: 1.2,
    deadline: minutesFromNow(30),
    items: [{ barcode, name: 'Para', qty: 1 }],
    ...fields,
  });

test('a direct select returns a new order past its deadline as expired', async () => {
  const owner = await givenOwner();
  await receiveOrderDirectly(owner, { deadline: minutesFromNow(-1) });

  expect((await owner.client.from('online_orders').select('status')).data).toEqual([{ status: 'expired' }]);
});

for (const deadline of ['2027-01-09T10:30:00', '09/01/2027 10:30+07', 'infinity']) {
  test(`the deadline ${deadline} is refused`, async () => {
    await expect(receiveOrderDirectly(await givenOwner(), { deadline })).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field: 'deadline' },
    });
  });
}

test('an item with a blank barcode is received as unmatched', async () => {
  const order = await receiveOrderDirectly(await givenOwner(), {
    items: [{ barcode: '', name: 'Para', qty: 1 }],
  });

  expect(order.items).toMatchObject([{ barcode: null, obstacle: 'unknown' }]);
});
