import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { stockWarnings } from '@/features/stock/warnings/stockWarnings';
import { expiryWindow, today } from '@/lib/clock';
import { correctLot, productMovements } from '@contracts/products';
import { postSale } from '@contracts/sales';
import { stockChanges } from '@contracts/stockCopy';

import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';
import { takeOut } from '../support/goods';
import { outcomeOf, times } from '../support/outcomes';
import { lineOf, saleOf } from '../support/sales';

const correctionOf = ({ id, lot_no, expiry }, change) => ({
  id: randomUUID(),
  lot_id: id,
  lot_no,
  expiry,
  ...change,
});
const copyOf = async (person) => (await person.send(stockChanges, { after: null })).products;

test('a correction is a pair of adjustments, made once, that keeps the cost and the old lot', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 20, cost: 700, expiry: inDays(100) }] });
  const correction = correctionOf(product.lots[0], { lot_no: 'L10', expiry: inDays(200) });
  expect(await owner.send(correctLot, correction)).toEqual(await owner.send(correctLot, correction));

  expect([
    ...(await sql`select type, qty, value from stock_movements where ref_id = ${correction.id} order by qty`),
  ]).toEqual([
    { type: 'adjust', qty: -20, value: -14_000 },
    { type: 'adjust', qty: 20, value: 14_000 },
  ]);
  expect((await copyOf(owner))[0].lots).toMatchObject([
    { lot_no: 'L01', expiry: inDays(100), qty_on_hand: 0 },
    { lot_no: 'L10', expiry: inDays(200), qty_on_hand: 20, cost: 700 },
  ]);
});

test('correcting a lot into one that exists adds them up at their average cost', async () => {
  const owner = await givenOwner();
  const { lots } = await givenProduct(owner, {
    lots: [
      { qty: 10, cost: 400 },
      { qty: 30, cost: 800 },
    ],
  });
  await owner.send(correctLot, correctionOf(lots[0], { lot_no: 'L02' }));
  expect((await copyOf(owner))[0].lots).toContainEqual(
    expect.objectContaining({ id: lots[1].id, qty_on_hand: 40, cost: 700 }),
  );
});

test('a correction is refused when it is not an owner’s to make, or would lose something', async () => {
  const [owner, stranger] = await Promise.all([givenOwner(), givenOwner()]);
  const product = await givenProduct(owner, { lots: times(3, () => ({ qty: 5 })) });
  const [lot, reserved, empty] = product.lots;
  await sql`update lots set qty_reserved = 1 where id = ${reserved.id}`;
  await takeOut(owner, empty, 5);

  for (const [person, correction, refusal] of [
    [await givenStaff(owner), correctionOf(lot, { lot_no: 'X' }), 'forbidden'],
    [stranger, correctionOf(lot, { lot_no: 'X' }), 'not_found'],
    [owner, correctionOf(lot), 'correction_unchanged'],
    [owner, correctionOf(lot, { expiry: null }), 'correction_blank'],
    [owner, correctionOf(reserved, { lot_no: 'X' }), 'correction_of_reserved_lot'],
    [owner, correctionOf(empty, { lot_no: 'X' }), 'correction_of_empty_lot'],
  ]) {
    expect(await outcomeOf(person.send(correctLot, correction))).toBe(refusal);
  }
  expect(await onHand(product)).toEqual({ L01: 5, L02: 5, L03: 0 });
});

test('history pages through every movement, and keeps a colleague’s sale from staff', async () => {
  const [owner, stranger] = await Promise.all([givenOwner(), givenOwner()]);
  const staff = await givenStaff(owner);
  const product = await givenProduct(owner, { lots: times(31, () => ({ qty: 5 })) });
  const ownersSale = await owner.send(postSale, saleOf([lineOf(product, 1)]));
  const ownSale = await staff.send(postSale, saleOf([lineOf(product, 2)]));
  const history = (person, filter) => person.send(productMovements, { product_id: product.id, ...filter });

  const first = await history(staff);
  const second = await history(staff, { after: first.next });
  expect(first.rows.slice(0, 2)).toMatchObject([
    { qty: -2, document: { id: ownSale.id, number: ownSale.number, user_name: 'Hồ Gia Huy' } },
    { qty: -1, document: null },
  ]);
  expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(33);
  expect(second.next).toBeNull();

  expect((await history(owner)).rows[1].document.id).toBe(ownersSale.id);
  const { rows } = await history(owner, { lot_id: product.lots[3].id });
  expect(new Set(rows.map(({ lot_no }) => lot_no))).toEqual(new Set(['L04']));
  expect(await outcomeOf(history(stranger))).toBe('not_found');
});

test('the server sells a lot at 23:59 in Vietnam on its expiry day, and not at 00:00', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 5, expiry: inDays(-2) }] });
  const sellAt = async (at) =>
    (await owner.send(postSale, saleOf([lineOf(product, 1)], { at, queued: true }))).outcome;

  expect(await sellAt(`${inDays(-2)}T23:59:59+07:00`)).toBe('posted');
  expect(await sellAt(`${inDays(-1)}T00:00:00+07:00`)).toBe('flagged');
});

test('Home counts the warnings that the phone lists, and for owners flagged work too', async () => {
  const owner = await givenOwner();
  await givenStaff(owner);
  const lots = [-1, 0, 90, 91].map((days) => ({ qty: 3, lot_no: `in ${days}`, expiry: inDays(days) }));
  const low = await givenProduct(owner, { name: 'Low', min_stock: 10, lots });
  const held = await givenProduct(owner, { name: 'Held', min_stock: 10, lots: [{ qty: 10 }] });
  const gone = await givenProduct(owner, { lots: [lots[0]] });
  await givenProduct(owner, { min_stock: 10, lots: [{ qty: 10, expiry: null }] });
  await givenProduct(owner, { name: 'Unpriced', sell_price: null });
  await givenProduct(owner, { archived: true, sell_price: null, min_stock: 10 });
  await sql`update lots set qty_reserved = 1 where product_id = ${held.id}`;
  await takeOut(owner, gone.lots[0], 3);
  await owner.send(postSale, saleOf([lineOf(low, 99)], { queued: true }));

  const listed = stockWarnings(await copyOf(owner), expiryWindow(today(), 90));
  expect(
    listed.map(({ kind, product, lot }) => `${kind}: ${lot?.lot_no ?? product.name}`).toSorted(),
  ).toEqual([
    'expired: in -1',
    'expiring: in 0',
    'expiring: in 90',
    'low: Held',
    'low: Low',
    'unpriced: Unpriced',
  ]);
  const counts = await sql`
    select private.warning_count(profiles) from profiles where pharmacy_id = ${owner.pharmacy.id} order by role`;
  expect(counts.map(({ warning_count }) => warning_count)).toEqual([7, 6]);
});
