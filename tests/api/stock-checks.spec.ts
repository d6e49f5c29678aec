import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { postGoodsIn, voidGoodsIn } from '@contracts/goods';
import { reservingOrders } from '@contracts/goodsOut';
import { voidSale } from '@contracts/sales';
import {
  countedLots,
  lotsToRecount,
  postStockCheck,
  stockCheckDetail,
  stockCheckHistory,
} from '@contracts/stockChecks';

import { reserve } from '../support/counting';
import { givenOwner, givenProduct, givenStaff, givenSupplier, onHand, sql } from '../support/given';
import { countOf, receiptOf, takeOut } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';
import { lineOf, sell } from '../support/sales';

async function givenLotsOf20(count) {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: times(count, () => ({ qty: 20 })) });
  return { owner, product, lots: product.lots };
}

test('a count is measured at its own moment, and an uncounted lot is untouched', async () => {
  const { owner, product, lots } = await givenLotsOf20(2);
  const count = countOf([[lots[0], 18, 10]]);
  await takeOut(owner, lots[0], 3);

  expect(await owner.send(postStockCheck, count)).toMatchObject({
    number: 'KK-000001',
    gap_count: 1,
    value: -1_200,
  });
  expect(await onHand(product)).toEqual({ L01: 15, L02: 20 });
  expect(
    await sql`select type, qty, at = ${count.lines[0].counted_at} as at_the_count from stock_movements where ref_id = ${count.id}`,
  ).toEqual([{ type: 'adjust', qty: -2, at_the_count: true }]);
});

test('two phones each count 18 of 20 and both post: stock is 18', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  const staff = await givenStaff(owner);
  await Promise.all(
    [owner, staff].map((person, place) => person.send(postStockCheck, countOf([[lots[0], 18, place]]))),
  );
  expect(await onHand(product)).toEqual({ L01: 18 });
});

test('an older count posted later changes nothing', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  await owner.send(postStockCheck, countOf([[lots[0], 20, 5]]));
  const { id } = await owner.send(postStockCheck, countOf([[lots[0], 12, 10]]));

  expect(await onHand(product)).toEqual({ L01: 20 });
  expect((await owner.send(countedLots, { id })).rows).toMatchObject([{ result: 'superseded', value: 0 }]);
});

test("lines that can't be true come back for a recount, and the rest post", async () => {
  const { owner, product, lots } = await givenLotsOf20(4);
  const [sold, refilled, reserved, empty] = lots;
  await Promise.all([takeOut(owner, sold, 5), takeOut(owner, refilled, 5)]);
  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id, lot_no: refilled.lot_no }]));
  await sql`update lots set qty_reserved = 5 where id = ${reserved.id}`;

  const { recount } = await owner.send(
    postStockCheck,
    countOf([
      [sold, 4, 10],
      [refilled, 4, 10],
      [reserved, 4, 10],
      [empty, 0, 10],
    ]),
  );
  expect(recount.sort()).toEqual([sold.id, refilled.id, reserved.id].sort());
  expect(await onHand(product)).toEqual({ L01: 15, L02: 35, L03: 20, L04: 0 });

  await owner.send(
    postStockCheck,
    countOf([
      [sold, 15],
      [refilled, 34],
    ]),
  );
  expect((await owner.send(lotsToRecount, {})).lots).toMatchObject([{ lot_id: reserved.id, counted: 4 }]);
});

test('a count below what is reserved names the order in the way, to members only', async () => {
  const [owner, stranger] = await Promise.all([givenOwner(), givenOwner()]);
  const product = await givenProduct(owner, { barcode: '8935001200017', lots: [{ qty: 20 }] });
  const [lot] = product.lots;
  const order = await reserve(owner, product, 5);
  for (const counted of [3, 4]) await owner.send(postStockCheck, countOf([[lot, counted]]));

  expect((await owner.send(lotsToRecount, {})).lots).toEqual([
    { lot_id: lot.id, counted: 4, reserved_for: [order] },
  ]);
  expect((await stranger.send(lotsToRecount, {})).lots).toEqual([]);
  expect(await outcomeOf(stranger.send(reservingOrders, { lot_id: lot.id }))).toBe('not_found');

  await owner.send(postStockCheck, countOf([[lot, 5]]));
  expect((await owner.send(lotsToRecount, {})).lots).toEqual([]);
  expect(await onHand(product)).toEqual({ L01: 5 });
});

test("a wrong clock can't date a count in the future or before its lot", async () => {
  const { owner, product, lots } = await givenLotsOf20(2);
  const YEAR = 365 * 24 * 60;
  await owner.send(
    postStockCheck,
    countOf([
      [lots[0], 18, -YEAR],
      [lots[1], 18, YEAR],
    ]),
  );
  await owner.send(postStockCheck, countOf([[lots[0], 17]]));
  expect(await onHand(product)).toEqual({ L01: 17, L02: 18 });
});

test('a check happens once, and its lines can be read whole or only where they differ', async () => {
  const { owner, lots } = await givenLotsOf20(2);
  const count = countOf([
    [lots[0], 20],
    [lots[1], 23],
  ]);
  await Promise.all(times(3, () => owner.send(postStockCheck, count)));

  expect((await owner.send(stockCheckHistory, {})).rows).toMatchObject([
    { line_count: 2, gap_count: 1, value: 1_800 },
  ]);
  expect((await owner.send(countedLots, { id: count.id })).rows).toHaveLength(2);
  expect((await owner.send(countedLots, { id: count.id, only_gaps: true })).rows).toMatchObject([
    { lot_no: 'L02', system_qty: 20, counted: 23, value: 1_800 },
  ]);
});

test('the database refuses a blank, a repeated lot and anything past the limits', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  const [line] = countOf([[lots[0], 18]]).lines;
  const post = (lines) => outcomeOf(directly(owner, 'post_stock_check', { id: randomUUID(), lines }));

  expect(await post([{ ...line, counted: null }])).toBe('invalid_input');
  expect(await post([{ ...line, counted_at: null }])).toBe('invalid_input');
  expect(await post([line, line])).toBe('invalid_input');
  expect(await post([{ ...line, counted: 1_000_001 }])).toBe('out_of_bounds');
  expect(await post(times(10_001, () => line))).toBe('out_of_bounds');
  expect(await onHand(product)).toEqual({ L01: 20 });
});

test('outsiders can neither count our lots nor read our counts', async () => {
  const [{ owner, lots }, stranger, seller] = await Promise.all([
    givenLotsOf20(1),
    givenOwner(),
    givenSupplier(),
  ]);
  const { id } = await owner.send(postStockCheck, countOf([[lots[0], 18]]));

  expect(await outcomeOf(stranger.send(postStockCheck, countOf([[lots[0], 0]])))).toBe('not_found');
  expect(await outcomeOf(seller.send(postStockCheck, countOf([[lots[0], 0]])))).toBe('forbidden');
  for (const read of [stockCheckDetail, countedLots])
    expect(await outcomeOf(stranger.send(read, { id }))).toBe('not_found');
  expect((await stranger.client.from('stock_check_lines').select()).data).toEqual([]);
  expect(
    (await owner.client.from('stock_check_lines').update({ counted: 1 }).eq('stock_check_id', id)).status,
  ).toBe(403);
});

test('a shortage needs a recount when a Goods In is voided between the count and its posting', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  const duplicate = await owner.send(postGoodsIn, receiptOf([{ product_id: product.id, qty: 10 }]));
  const count = countOf([[lots[0], 20]]);
  await owner.send(voidGoodsIn, { id: duplicate.id, reason: 'Nhập trùng' });

  expect(await owner.send(postStockCheck, count)).toMatchObject({ recount: [lots[0].id] });
  expect(await onHand(product)).toEqual({ L01: 20 });
});

test('a surplus needs a recount when a sale is voided between the count and its posting', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  const sale = await sell(owner, [lineOf(product, 2)]);
  const count = countOf([[lots[0], 20]]);
  await owner.send(voidSale, { id: sale.id, reason: 'Bấm nhầm' });

  expect(await owner.send(postStockCheck, count)).toMatchObject({ recount: [lots[0].id] });
  expect(await onHand(product)).toEqual({ L01: 20 });
});

test('a shortage is posted although a sale is voided between the count and its posting', async () => {
  const { owner, product, lots } = await givenLotsOf20(1);
  const sale = await sell(owner, [lineOf(product, 2)]);
  const count = countOf([[lots[0], 17]]);
  await owner.send(voidSale, { id: sale.id, reason: 'Khách trả lại' });
  await owner.send(postStockCheck, count);

  expect(await onHand(product)).toEqual({ L01: 19 });
});
