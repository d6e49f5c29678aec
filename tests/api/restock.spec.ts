import { expect, test } from '@playwright/test';

import { postGoodsIn } from '@contracts/goods';
import { homeSummary } from '@contracts/home';
import { purchaseOrderTransition } from '@contracts/orders';
import { restockSuggestions } from '@contracts/restock';

import { givenOrder, givenOwner, givenStaff, givenTier, inDays, sql } from '../support/given';
import { receiptOf } from '../support/goods';
import { directly, outcomeOf } from '../support/outcomes';
import { boxOf, givenPastSale, givenStocked, givenWholesaler, uniqueRegNo } from '../support/restock';

async function lineOf(owner, product, input = {}) {
  const { lines } = await owner.send(restockSuggestions, { cover: 30, ...input });
  return lines.find((line) => line.product.id === product.id);
}

test('the need is rounded up to packs, then to the minimum order', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler([boxOf(20)])]);
  const product = await givenStocked(owner, { sold: 180, left: 10, items: seller.items });
  await givenOrder(owner, seller, { quantities: [1] });

  expect(await lineOf(owner, product)).toMatchObject({
    product: { daily_use: 2, available: 10, on_order: 20, days_left: 5, estimated: false },
    need: 34,
    buy: { qty: 2 },
  });
  expect(await lineOf(owner, product, { cover: 14 })).toMatchObject({ need: 2, buy: { qty: 1 } });
  expect(await lineOf(owner, product, { cover: 7 })).toBeUndefined();

  await sql`update catalog_items set min_order_qty = 5 where id = ${seller.items[0].id}`;
  expect((await lineOf(owner, product)).buy.qty).toBe(5);
});

test('an open order counts as confirmed, and a rejected one not at all', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler([boxOf(1)])]);
  const neighbour = await givenOwner();
  const answered = async (buyer, answer) => {
    const product = await givenStocked(buyer, { min_stock: 60, left: 10, items: seller.items });
    const { id } = await givenOrder(buyer, seller, { quantities: [50] });
    expect(await lineOf(buyer, product)).toBeUndefined();
    await seller.send(purchaseOrderTransition, { id, ...answer });
    return (await lineOf(buyer, product)).buy.qty;
  };

  const lines = [{ catalog_item_id: seller.items[0].id, qty: 30 }];
  expect(await answered(owner, { to: 'confirmed', lines })).toBe(20);
  expect(await answered(neighbour, { to: 'rejected', reason: 'Hết hàng' })).toBe(50);
});

test('an order counts until it is received, cancelled or a week overdue', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler([boxOf(10)])]);
  const product = await givenStocked(owner, { min_stock: 100, items: seller.items });
  await givenOrder(owner, seller, { quantities: [9], status: 'cancelled' });
  const delivered = await givenOrder(owner, seller, { quantities: [2], status: 'delivered' });
  const late = await givenOrder(owner, seller, { quantities: [3] });
  const placedAgo = (age) =>
    sql`update purchase_orders set created_at = now() - ${age}::interval where id = ${late.id}`;

  await placedAgo('8 days 23 hours');
  expect(await lineOf(owner, product)).toMatchObject({ need: 50, product: { on_order: 50 } });

  const line = { product_id: product.id, catalog_item_id: seller.items[0].id, qty: 20 };
  await owner.send(postGoodsIn, receiptOf([line], { purchase_order_id: delivered.id }));
  await placedAgo('9 days 1 hour');
  expect(await owner.send(restockSuggestions, {})).toMatchObject({
    lines: [{ need: 80, product: { available: 20, on_order: 0 } }],
    overdue_order_ids: [late.id],
  });
});

test('daily use is net sales of 90 days over the days in stock, at least 7', async () => {
  const owner = await givenOwner();
  const dailyUse = async (product) => (await lineOf(owner, product)).product.daily_use;

  expect(await dailyUse(await givenStocked(owner, { sold: 21, age: 2 }))).toBe(3);
  expect(await dailyUse(await givenStocked(owner, { sold: 60, age: 40 }))).toBe(1.5);

  const old = await givenStocked(owner, { left: 1_000, min_stock: 5_000 });
  await givenPastSale(old, 500, 91);
  await givenPastSale(old, 100, 89);
  await givenPastSale(old, 20, 5, 'online');
  await givenPastSale(old, -30, 4);
  await givenPastSale(old, 200, 3, 'destroy');
  expect(await dailyUse(old)).toBe(1);
});

test('an imported estimate stands in for the first 14 days', async () => {
  const owner = await givenOwner();
  const outlook = async (history) =>
    (await lineOf(owner, await givenStocked(owner, { estimated_daily_use: 4.5, ...history }))).product;

  expect(await outlook({})).toMatchObject({ daily_use: 4.5, estimated: true });
  expect(await outlook({ sold: 14, age: 13 })).toMatchObject({ daily_use: 4.5, estimated: true });
  expect(await outlook({ sold: 14, age: 14 })).toMatchObject({ daily_use: 1, estimated: false });
});

test('a rate that is no round number adds no unit to the target', async () => {
  const owner = await givenOwner();
  expect((await lineOf(owner, await givenStocked(owner, { sold: 60 }))).need).toBe(20);
});

test('stock that is reserved, expired or will expire unsold is not available', async () => {
  const owner = await givenOwner();
  const lots = [
    { qty: 40, expiry: inDays(-1) },
    { qty: 6, expiry: inDays(4) },
    { qty: 100, expiry: inDays(9) },
  ];
  const selling = await givenStocked(owner, { sold: 180, left: 8, lots });
  await sql`update lots set qty_reserved = 3 where id = ${selling.lots[0].id}`;
  const idle = await givenStocked(owner, { min_stock: 110, lots });

  // Ten days at two a day sell the 6, then 14 of the 100.
  expect(await lineOf(owner, selling)).toMatchObject({ need: 35, product: { available: 25, expiring: 86 } });
  expect(await lineOf(owner, idle)).toMatchObject({ need: 4, product: { available: 106, expiring: 0 } });
});

test('the lowest price per unit after the tier wins, unless its pack is far too much', async () => {
  const [owner, bulk, small] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(100, { price: 100_000 })]),
    givenWholesaler([boxOf(30, { price: 28_500 })]),
  ]);
  await givenTier(bulk, owner, 10);
  const product = await givenStocked(owner, { items: [...bulk.items, ...small.items] });
  const buyFor = async (need, input) => {
    await sql`update products set min_stock = ${need} where id = ${product.id}`;
    const { offer, qty } = (await lineOf(owner, product, input)).buy;
    return `${qty} × ${offer.pack_size}`;
  };

  expect(await buyFor(300)).toBe('3 × 100');
  expect(await buyFor(20)).toBe('1 × 30');
  expect(await buyFor(50)).toBe('1 × 100');
  expect(await buyFor(49)).toBe('2 × 30');
  expect(await buyFor(300, { chosen: [small.items[0].id] })).toBe('10 × 30');

  await sql`update catalog_items set min_order_qty = 4 where id = ${small.items[0].id}`;
  expect(await buyFor(20)).toBe('1 × 100');
});

test('an item with the same registration number competes, and one with the same name never', async () => {
  const same = { name: 'Cetirizin 10mg', ingredient: 'Cetirizin', reg_no: uniqueRegNo() };
  const [owner, usual, rival] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(100, { ...same, price: 100_000 })]),
    givenWholesaler([
      boxOf(50, { ...same, price: 45_000 }),
      boxOf(100, { ...same, price: 1_000, reg_no: uniqueRegNo() }),
      boxOf(100, { ...same, price: 1_000, in_stock: false }),
      boxOf(100, { ...same, price: 1_000, archived: true }),
      { ...same, price: 1 },
    ]),
    givenWholesaler([boxOf(100, { ...same, price: 1_000 })], { approved: false }),
  ]);
  const items = [{ id: usual.items[0].id, pack_size: 10 }];
  const product = await givenStocked(owner, { name: same.name, unit: 'vỉ', min_stock: 30, items });

  expect((await lineOf(owner, product)).buy).toMatchObject({ offer: { id: rival.items[0].id }, qty: 6 });
  await givenOrder(owner, rival, { quantities: [6] });
  expect(await lineOf(owner, product)).toBeUndefined();
});

test('the most urgent come first, with or without an offer, and Home counts them all', async () => {
  const [owner, seller] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(10), boxOf(10, { in_stock: false }), boxOf(10), boxOf(10)]),
  ]);
  const [first, gone, third, fourth] = seller.items;
  await givenStocked(owner, { name: 'By its delivery days', sold: 90, left: 15, items: [first] });
  await givenStocked(owner, { name: 'Sold out everywhere', sold: 90, items: [gone] });
  await givenStocked(owner, { name: 'Unlinked', sold: 90, left: 3 });
  await givenStocked(owner, { name: 'Just enough', sold: 90, left: 16, items: [third] });
  await givenStocked(owner, { name: 'Archived', sold: 90, archived: true, items: [fourth] });
  await givenStocked(owner, { name: 'Never sold' });

  expect(await owner.send(restockSuggestions, {})).toMatchObject({
    total: 3,
    lines: [
      { product: { name: 'Sold out everywhere' }, linked: true, buy: null },
      { product: { name: 'Unlinked' }, linked: false, buy: null, need: 11 },
      { product: { name: 'By its delivery days' }, buy: { qty: 1 } },
    ],
  });
  expect((await owner.send(homeSummary, {})).to_restock).toBe(3);
});

test('suggestions are for owners, and for the three covers', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler([])]);
  expect(await outcomeOf((await givenStaff(owner)).send(restockSuggestions, {}))).toBe('forbidden');
  expect(await outcomeOf(seller.send(restockSuggestions, {}))).toBe('forbidden');
  expect(await outcomeOf(directly(owner, 'restock_suggestions', { cover: 365 }))).toBe('invalid_input');
});
