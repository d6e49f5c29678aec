import { expect, test } from '@playwright/test';

import { deliveriesToReceive, deliveryDetail, postGoodsIn, voidGoodsIn } from '@contracts/goods';
import { sum } from '@rules/money';

import {
  givenOrder,
  givenOwner,
  givenProduct,
  givenStaff,
  givenSupplier,
  onHand,
  sql,
} from '../support/given';
import { BOX_OF_100, givenDelivery, receiptOf } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';

/** A receipt of the order's first item, in boxes of 100. */
const receiptFor = ({ order, seller }, lines) =>
  receiptOf(
    lines.map((line) => ({ catalog_item_id: seller.items[0].id, units_per_pack: 100, qty: 300, ...line })),
    { purchase_order_id: order.id },
  );

async function arrivalsSeenBy(person, order) {
  const lines = person.client.from('purchase_order_lines').select('received_qty, free_qty');
  return (await lines.eq('purchase_order_id', order.id).order('line_no')).data;
}

test('3 boxes of 100 at 120,000 with 5% off arrive as 300 units at 1,140', async () => {
  const delivery = await givenDelivery();
  const { owner, seller, order } = delivery;
  const product = await givenProduct(owner);
  const [{ amount }] = (await owner.send(deliveryDetail, order)).lines;
  const receipt = await owner.send(postGoodsIn, receiptFor(delivery, [{ product_id: product.id, amount }]));

  expect(receipt).toMatchObject({
    number: 'NK-000001',
    total: 342_000,
    supplier_name: seller.supplier.name,
    tax_code: seller.supplier.tax_code,
  });
  expect(await sql`select qty_on_hand, cost from lots where product_id = ${product.id}`).toEqual([
    { qty_on_hand: 300, cost: 1_140 },
  ]);
  const trail =
    await sql`select status from purchase_order_events where purchase_order_id = ${order.id} order by id`;
  expect(trail.map(({ status }) => status)).toEqual(['sent', 'confirmed', 'shipped', 'delivered']);
  expect((await owner.send(deliveriesToReceive, {})).orders).toEqual([]);
});

test("the prefilled costs add up to the order's total to the đồng", async () => {
  const { owner, order } = await givenDelivery(
    times(3, () => ({ price: 10_010 })),
    [1, 1, 1],
  );
  const amounts = (await owner.send(deliveryDetail, order)).lines.map(({ amount }) => amount);
  expect(amounts).toEqual([9_509, 9_509, 9_510]);
  expect(sum(amounts)).toBe(order.total);
});

test('two phones receiving one order add its stock once', async () => {
  const delivery = await givenDelivery();
  const { owner } = delivery;
  const [staff, product] = await Promise.all([givenStaff(owner), givenProduct(owner)]);
  const outcomes = await Promise.all(
    [owner, staff].map((person) =>
      outcomeOf(person.send(postGoodsIn, receiptFor(delivery, [{ product_id: product.id }]))),
    ),
  );
  expect(outcomes.sort()).toEqual(['already_received', 'ok']);
  expect(await onHand(product)).toEqual({ L01: 300 });
});

test('only a shipped or delivered order can be received, and only by its buyer', async () => {
  const { owner, seller, order: shipped } = await givenDelivery();
  const receive = (person, order) =>
    outcomeOf(
      directly(
        person,
        'post_goods_in',
        receiptFor({ order, seller }, [{ new_product: { name: 'Mới', unit: 'viên' }, qty: 100 }]),
      ),
    );
  const outcomes = {};
  for (const status of ['sent', 'confirmed', 'rejected', 'cancelled', 'delivered']) {
    outcomes[status] = await receive(owner, await givenOrder(owner, seller, { percent: 5, status }));
  }
  const early = 'order_not_shipped';
  expect(outcomes).toEqual({
    sent: early,
    confirmed: early,
    rejected: early,
    cancelled: early,
    delivered: 'ok',
  });

  const stranger = await givenOwner();
  expect(await receive(stranger, shipped)).toBe('not_found');
  expect(await outcomeOf(stranger.send(deliveryDetail, shipped))).toBe('not_found');
  expect(await receive(seller, shipped)).toBe('forbidden');
});

test('both sides see a short line and a missing one', async () => {
  const delivery = await givenDelivery([BOX_OF_100, {}], [3, 2]);
  const { owner, seller, order } = delivery;
  const product_id = (await givenProduct(owner)).id;
  await owner.send(
    postGoodsIn,
    receiptFor(delivery, [
      { product_id, qty: 200 },
      { product_id, qty: 50, lot_no: 'L02' },
    ]),
  );

  for (const person of [owner, seller]) {
    expect(await arrivalsSeenBy(person, order)).toEqual([
      { received_qty: 2.5, free_qty: 0 },
      { received_qty: 0, free_qty: 0 },
    ]);
  }
});

test('more than was confirmed is taken only as free goods', async () => {
  const delivery = await givenDelivery();
  const { owner, order } = delivery;
  const product = await givenProduct(owner);
  const receive = (...lines) =>
    outcomeOf(
      owner.send(
        postGoodsIn,
        receiptFor(
          delivery,
          lines.map((line) => ({ product_id: product.id, ...line })),
        ),
      ),
    );

  expect(await receive({ qty: 200 }, { qty: 101, lot_no: 'L02' })).toBe('more_than_confirmed');
  expect(await receive({}, { catalog_item_id: null, qty: 1 })).toBe('more_than_confirmed');
  expect(await receive({ qty: 100 }, { qty: 100, units_per_pack: 1_000 })).toBe('invalid_input');
  expect(await receive({ free_qty: 100 })).toBe('ok');
  expect(await onHand(product)).toEqual({ L01: 400 });
  expect(await arrivalsSeenBy(owner, order)).toEqual([{ received_qty: 3, free_qty: 1 }]);
});

test("a link fills the product's blanks once, and is remembered", async () => {
  const delivery = await givenDelivery([
    { ...BOX_OF_100, reg_no: 'VD-12345-19', ingredient: 'Amoxicillin', strength: '500mg', rx: true },
  ]);
  const { owner, seller } = delivery;
  const { id: product_id } = await givenProduct(owner, { unit: 'vỉ', strength: '0,5 g' });
  const details = async () =>
    (await sql`select reg_no, ingredient, strength, rx from products where id = ${product_id}`)[0];

  await owner.send(postGoodsIn, receiptFor(delivery, [{ product_id, units_per_pack: 10, qty: 30 }]));
  expect(await details()).toEqual({
    reg_no: 'VD-12345-19',
    ingredient: 'Amoxicillin',
    strength: '0,5 g',
    rx: true,
  });

  await sql`update products set rx = false where id = ${product_id}`;
  const order = await givenOrder(owner, seller, { quantities: [2], percent: 5, status: 'shipped' });
  expect((await owner.send(deliveryDetail, order)).lines).toMatchObject([{ product_id, units_per_pack: 10 }]);
  await owner.send(
    postGoodsIn,
    receiptFor({ order, seller }, [{ product_id, units_per_pack: null, qty: 20 }]),
  );
  expect(await arrivalsSeenBy(owner, order)).toEqual([{ received_qty: 2, free_qty: 0 }]);
  expect((await details()).rx).toBe(false);
});

test("an unapproved supplier's item can't be linked, which would reveal its details", async () => {
  const [owner, hidden] = await Promise.all([givenOwner(), givenSupplier({ items: [{}], approved: false })]);
  const line = { product_id: (await givenProduct(owner)).id, catalog_item_id: hidden.items[0].id };
  expect(await outcomeOf(owner.send(postGoodsIn, receiptOf([line])))).toBe('not_found');
});

test('a voided Goods In lets its order be received again', async () => {
  const delivery = await givenDelivery();
  const { owner, order } = delivery;
  const product = await givenProduct(owner);
  const { id } = await owner.send(
    postGoodsIn,
    receiptFor(delivery, [{ product_id: product.id, free_qty: 100 }]),
  );
  expect((await owner.send(deliveryDetail, order)).goods_in_id).toBe(id);

  await owner.send(voidGoodsIn, { id, reason: 'Nhầm lô' });
  expect(await arrivalsSeenBy(owner, order)).toEqual([{ received_qty: null, free_qty: 0 }]);
  expect((await owner.send(deliveriesToReceive, {})).orders).toMatchObject([{ id: order.id }]);

  await owner.send(postGoodsIn, receiptFor(delivery, [{ product_id: product.id, lot_no: 'L02' }]));
  expect(await onHand(product)).toEqual({ L01: 0, L02: 300 });
});
