import { expect, test } from '@playwright/test';

import { searchOffers } from '@contracts/marketplace';
import { compareOffers } from '@contracts/restock';

import { givenOrder, givenOwner, inDays } from '../support/given';
import { boxOf, givenStocked, givenWholesaler, uniqueRegNo } from '../support/restock';

async function listRows(owner, seller, filter = 'all') {
  const { rows } = await owner.send(searchOffers, { supplier_id: seller.supplier.id, filter });
  return rows;
}

/** An owner and a supplier with 2 delivery days, whose items A and B are boxes of 10. */
const givenCatalog = () =>
  Promise.all([givenOwner(), givenWholesaler([boxOf(10, { name: 'A' }), boxOf(10, { name: 'B' })])]);

test("a linked item's row shows the product's unexpired stock", async () => {
  const [owner, seller] = await givenCatalog();
  await givenStocked(owner, { left: 40, lots: [{ qty: 70, expiry: inDays(-1) }], items: [seller.items[0]] });

  expect(await listRows(owner, seller)).toMatchObject([
    { mine: { unit: 'viên', available: 40 } },
    { mine: null },
  ]);
});

test("the quantity on order is in the product's unit, or without a link in the item's unit", async () => {
  const [owner, seller] = await givenCatalog();
  await givenStocked(owner, { items: [seller.items[0]] });
  await givenOrder(owner, seller, { quantities: [3, 7] });
  await givenOrder(owner, seller, { quantities: [1, 1], status: 'cancelled' });

  expect(await listRows(owner, seller)).toMatchObject([{ on_order: 30 }, { on_order: 7 }]);
});

test("another supplier's item with the same registration number shows the same stock and orders", async () => {
  const item = boxOf(10, { reg_no: uniqueRegNo() });
  const [owner, seller, otherSeller] = await Promise.all([
    givenOwner(),
    givenWholesaler([item]),
    givenWholesaler([item]),
  ]);
  await givenStocked(owner, { min_stock: 50, left: 40, items: seller.items });
  await givenOrder(owner, seller, { quantities: [3] });

  expect(await listRows(owner, otherSeller, 'low')).toMatchObject([
    { mine: { available: 40 }, on_order: 30 },
  ]);
});

test('a comparison shows the quantity on order', async () => {
  const [owner, seller] = await givenCatalog();
  const product = await givenStocked(owner, { items: [seller.items[0]] });
  await givenOrder(owner, seller, { quantities: [3, 7] });

  expect((await owner.send(compareOffers, { product_id: product.id })).product.on_order).toBe(30);
});

test('offers of one medicine are listed by price per base unit, with those out of stock last', async () => {
  const medicine = { name: 'Loratadin', reg_no: uniqueRegNo() };
  const [owner, seller] = await Promise.all([
    givenOwner(),
    givenWholesaler([
      boxOf(10, { ...medicine, price: 5_000, in_stock: false }),
      boxOf(30, { ...medicine, price: 30_000 }),
      boxOf(100, { ...medicine, price: 90_000 }),
    ]),
  ]);

  expect((await listRows(owner, seller)).map(({ pack_size }) => pack_size)).toEqual([100, 30, 10]);
});

test('a product is running low below its minimum stock', async () => {
  const [owner, seller] = await givenCatalog();
  await givenStocked(owner, { min_stock: 50, left: 49, items: [seller.items[0]] });
  await givenStocked(owner, { min_stock: 50, left: 50, items: [seller.items[1]] });

  expect(await listRows(owner, seller)).toMatchObject([{ mine: { low: true } }, { mine: { low: false } }]);
  expect(await listRows(owner, seller, 'low')).toMatchObject([{ name: 'A' }]);
});

test('a product that sells 2 a day is running low below 2 delivery days plus 14 days of cover', async () => {
  const [owner, seller] = await givenCatalog();
  await givenStocked(owner, { sold: 180, left: 31, items: [seller.items[0]] });
  await givenStocked(owner, { sold: 180, left: 32, items: [seller.items[1]] });

  expect(await listRows(owner, seller)).toMatchObject([{ mine: { low: true } }, { mine: { low: false } }]);
  expect(await listRows(owner, seller, 'low')).toMatchObject([{ name: 'A' }]);
});

test('the "bought" filter excludes items of cancelled orders', async () => {
  const [owner, seller] = await givenCatalog();
  await givenOrder(owner, seller, { quantities: [1] });
  await givenOrder(owner, seller, { quantities: [1, 1], status: 'cancelled' });

  expect(await listRows(owner, seller, 'bought')).toMatchObject([{ name: 'A' }]);
});

test('the "in_stock" filter excludes items that the supplier is out of', async () => {
  const [owner, seller] = await Promise.all([
    givenOwner(),
    givenWholesaler([{ name: 'A' }, { name: 'B', in_stock: false }]),
  ]);

  expect(await listRows(owner, seller, 'in_stock')).toMatchObject([{ name: 'A' }]);
});

test("rows and filters ignore another pharmacy's stock and orders", async () => {
  const [owner, seller] = await givenCatalog();
  const otherOwner = await givenOwner();
  await givenStocked(otherOwner, { min_stock: 50, left: 40, items: seller.items });
  await givenOrder(otherOwner, seller);

  expect((await listRows(owner, seller))[0]).toMatchObject({ mine: null, on_order: 0 });
  expect(await listRows(owner, seller, 'bought')).toEqual([]);
  expect(await listRows(owner, seller, 'low')).toEqual([]);
});
