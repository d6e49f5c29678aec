import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { postGoodsIn } from '@contracts/goods';
import { correctLot } from '@contracts/products';
import { flaggedDetail, flaggedWork, resolveFlagged } from '@contracts/queue';
import { postSale, saleDetail } from '@contracts/sales';
import { updateMember } from '@contracts/settings';
import { postStockCheck, stockCheckDetail } from '@contracts/stockChecks';
import { saleNumber } from '@rules/sales';

import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';
import { countOf, receiptOf } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';
import { lineOf, lotsOf, minutesAgo, queuedSaleOf, sell } from '../support/sales';

const DAY = 24 * 60;

const sync = (owner, minutes, lines, seller = owner) =>
  seller.send(postSale, queuedSaleOf(owner, minutesAgo(minutes), lines));
const verdictOf = async (answer) => (await answer).code ?? (await answer).outcome;
const openFlags = async (person) => (await person.send(flaggedWork, { status: 'open' })).rows;

/** Stock 5; 4 sold offline two hours ago; 3 sold elsewhere since; then the offline sale arrives. */
async function givenOversold() {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const product = await givenProduct(owner, { lots: [{ qty: 5 }] });
  const offline = queuedSaleOf(owner, minutesAgo(120), [
    lineOf(product, 4, { lots: [{ lot_id: product.lots[0].id, qty: 4 }] }),
  ]);
  await sell(owner, [lineOf(product, 3)]);
  return { owner, staff, product, offline, answer: await staff.send(postSale, offline) };
}

test('an offline sale that would overdraw stock is flagged once, with its content, and stock stays 2', async () => {
  const { owner, staff, product, offline, answer } = await givenOversold();
  expect(answer).toMatchObject({ outcome: 'flagged', code: 'short_stock' });
  expect(await onHand(product)).toEqual({ L01: 2 });

  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id }]));
  expect(await staff.send(postSale, offline)).toEqual(answer);
  expect(await openFlags(owner)).toMatchObject([{ id: offline.id, user_name: 'Hồ Gia Huy' }]);
  expect((await owner.send(flaggedDetail, { id: offline.id })).input).toMatchObject(offline);
});

test('after a missed delivery is entered, the owner posts it under its seller, time and price, once', async () => {
  const { owner, product, offline } = await givenOversold();
  const post = () => owner.send(resolveFlagged, { id: offline.id, to: 'posted' });
  expect(await outcomeOf(post())).toBe('short_stock');

  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id, lot_no: 'NEW', expiry: inDays(400) }]));
  await sql`update products set sell_price = 9000 where id = ${product.id}`;
  await Promise.all(times(3, post));

  const sale = await owner.send(saleDetail, { id: offline.id });
  expect(sale).toMatchObject({
    seller_name: 'Hồ Gia Huy',
    total: 4_000,
    number: saleNumber(offline.id, offline.at),
  });
  expect(Date.parse(sale.at)).toBe(Date.parse(offline.at));
  expect(await onHand(product)).toEqual({ L01: 0, NEW: 18 });
  expect(await openFlags(owner)).toEqual([]);
});

test('after a count of the empty shelf, posting it leaves the count true', async () => {
  const { owner, staff, product, offline } = await givenOversold();
  await owner.send(postStockCheck, countOf([[product.lots[0], 0]]));
  await owner.send(resolveFlagged, { id: offline.id, to: 'posted' });

  expect(await onHand(product)).toEqual({ L01: 0 });
  expect(await verdictOf(staff.send(postSale, offline))).toBe('posted');
});

test('only its own owner dismisses flagged work, with a reason, and it stays on file', async () => {
  const { owner, staff, product, offline } = await givenOversold();
  const [rival, colleague] = await Promise.all([givenOwner(), givenStaff(owner)]);
  const dismissal = { id: offline.id, to: 'dismissed', reason: 'Bấm nhầm' };

  expect(await outcomeOf(staff.send(resolveFlagged, dismissal))).toBe('forbidden');
  expect(await outcomeOf(rival.send(resolveFlagged, dismissal))).toBe('not_found');
  expect(await outcomeOf(owner.send(resolveFlagged, { ...dismissal, reason: ' ' }))).toBe('reason_required');
  expect((await staff.client.from('flagged_commands').delete().eq('id', offline.id)).error.code).toBe(
    '42501',
  );
  expect(await openFlags(staff)).toHaveLength(1);
  for (const other of [rival, colleague]) {
    expect(await openFlags(other)).toEqual([]);
    expect((await other.client.from('flagged_commands').select()).data).toEqual([]);
  }

  expect(await owner.send(resolveFlagged, dismissal)).toMatchObject({
    dismiss_reason: 'Bấm nhầm',
    input: offline,
  });
  expect(await outcomeOf(owner.send(resolveFlagged, { id: offline.id, to: 'posted' }))).toBe(
    'already_resolved',
  );
  expect(await onHand(product)).toEqual({ L01: 2 });
});

for (const [system, counted] of [
  [10, 8],
  [2, 0],
]) {
  test(`2 sold offline before a count of ${counted} of ${system}: recorded, and stock stays ${counted}`, async () => {
    const owner = await givenOwner();
    const product = await givenProduct(owner, { lots: [{ qty: system }] });
    const check = await owner.send(postStockCheck, countOf([[product.lots[0], counted, 10]]));

    expect(await sync(owner, 20, [lineOf(product, 2)])).toMatchObject({ outcome: 'posted', total: 2_000 });
    expect(await onHand(product)).toEqual({ L01: counted });
    expect(await owner.send(stockCheckDetail, { id: check.id })).toMatchObject({ gap_count: 0, value: 0 });
    expect(await verdictOf(sync(owner, 30, [lineOf(product, counted + 1)]))).toBe('short_stock');
  });
}

test('an offline sale made after a count comes off the counted stock', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10 }] });
  await owner.send(postStockCheck, countOf([[product.lots[0], 8, 20]]));
  await sync(owner, 10, [lineOf(product, 2)]);
  expect(await onHand(product)).toEqual({ L01: 6 });
});

test('a queued sale takes the lots it names, else picks as of its own time', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [
      { lot_no: 'EXPIRED-SINCE', qty: 3, expiry: inDays(-1) },
      { lot_no: 'ARRIVED-SINCE', qty: 9, expiry: inDays(30), at: minutesAgo(60) },
      { lot_no: 'LATE', qty: 4 },
    ],
  });
  const naming = (lot, qty) => [lineOf(product, qty, { lots: [{ lot_id: product.lots[lot].id, qty }] })];

  expect(await verdictOf(sync(owner, 0, naming(0, 1)))).toBe('lot_expired');
  expect(lotsOf(await sync(owner, 2 * DAY, naming(2, 3)))).toEqual(['3 of LATE']);
  expect(lotsOf(await sync(owner, 2 * DAY, naming(2, 2)))).toEqual(['1 of EXPIRED-SINCE', '1 of LATE']);
  expect(await verdictOf(sync(owner, 2 * DAY, [lineOf(product, 3)]))).toBe('short_stock');
  expect(lotsOf(await sync(owner, 2 * DAY, [lineOf(product, 2)]))).toEqual(['2 of EXPIRED-SINCE']);
});

test('a queued sale keeps any price of the week before it; another price, or a week of delay, is flagged', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [{ qty: 99 }],
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
  });
  for (const [price, daysAgo] of [
    [1_100, 10],
    [1_200, 8],
    [1_300, 1],
  ]) {
    await sql`update products set sell_price = ${price} where id = ${product.id}`;
    await sql`update private.past_prices set ended_at = ${minutesAgo(daysAgo * DAY)}
              where product_id = ${product.id} and price = ${price - 100}`;
  }
  await sql`update product_packs set price = 9500 where product_id = ${product.id}`;
  const at = (daysAgo, price, pack_id) =>
    verdictOf(sync(owner, daysAgo * DAY, [lineOf(product, 1, { price, pack_id })]));

  expect([await at(2, 1_000), await at(2, 1_100), await at(2, 1_200), await at(2, 1_300)]).toEqual([
    'price_unknown',
    'posted',
    'posted',
    'price_unknown',
  ]);
  expect([await at(0, 1_100), await at(0, 1_200), await at(0, 1_300)]).toEqual([
    'price_unknown',
    'posted',
    'posted',
  ]);
  expect(await at(0, 9_000, product.packs[0].id)).toBe('posted');
  expect(await at(0, 1_300, product.packs[0].id)).toBe('price_unknown');
  expect([await at(6.99, 1_200), await at(7.01, 1_200)]).toEqual(['posted', 'sale_too_old']);

  const [{ id }] = await openFlags(owner);
  expect(await owner.send(resolveFlagged, { id, to: 'posted' })).toMatchObject({
    code: 'sale_too_old',
    status: 'posted',
  });
});

test('a queued sale is never dated in the future', async () => {
  const owner = await givenOwner();
  const sale = await sync(owner, -DAY, [lineOf(await givenProduct(owner, { lots: [{ qty: 1 }] }), 1)]);
  expect(Date.parse(sale.at)).toBeLessThan(Date.parse(minutesAgo(-1)));
});

test("a removed seller's queue is flagged and nothing else of hers is taken, and it outlives her profile", async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const product = await givenProduct(owner, { lots: [{ qty: 9 }] });
  const pharmacy_id = owner.pharmacy.id;
  await owner.send(updateMember, { id: staff.profile.id, active: false });

  expect(await outcomeOf(sell(staff, [lineOf(product, 1)], { pharmacy_id }))).toBe('forbidden');
  const count = await staff.send(postStockCheck, {
    ...countOf([[product.lots[0], 7, 30]]),
    queued: true,
    pharmacy_id,
  });
  const sale = await sync(owner, 20, [lineOf(product, 1)], staff);
  expect([count.code, sale.code]).toEqual(['author_removed', 'author_removed']);
  expect(await outcomeOf(openFlags(staff))).toBe('forbidden');
  expect(await onHand(product)).toEqual({ L01: 9 });

  await owner.send(resolveFlagged, { id: count.id, to: 'posted' });
  await sql`delete from profiles where id = ${staff.profile.id}`;
  await owner.send(resolveFlagged, { id: sale.id, to: 'posted' });
  expect(await owner.send(saleDetail, { id: sale.id })).toMatchObject({ seller_name: null });
  expect(await onHand(product)).toEqual({ L01: 6 });
});

test('a queued sale with a used id or malformed content is flagged, not refused', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 9 }] });
  const { id } = await sell(owner, [lineOf(product, 1)]);
  const reused = queuedSaleOf(owner, minutesAgo(1), [lineOf(product, 2)], { id });
  const malformed = queuedSaleOf(owner, minutesAgo(1), [lineOf(product, 'two')]);

  expect(await Promise.all(times(2, () => verdictOf(owner.send(postSale, reused))))).toEqual([
    'id_reused',
    'id_reused',
  ]);
  expect(await verdictOf(directly(owner, 'post_sale', malformed))).toBe('invalid_input');
  expect(await openFlags(owner)).toHaveLength(2);
  expect(await onHand(product)).toEqual({ L01: 8 });
});

test("a sale saved under one login is neither posted nor flagged under another's", async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 9 }] });
  const others = queuedSaleOf(owner, minutesAgo(1), [lineOf(product, 2)], { auth_id: randomUUID() });

  expect(await outcomeOf(owner.send(postSale, others))).toBe('signed_out');
  expect(await openFlags(owner)).toEqual([]);
});

test('a queued sale dated before the receipt of its named lot is posted after that lot is counted', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10, at: minutesAgo(10) }] });
  await owner.send(postStockCheck, countOf([[product.lots[0], 8]]));
  const line = lineOf(product, 2, { lots: [{ lot_id: product.lots[0].id, qty: 2 }] });

  expect(await sync(owner, 20, [line])).toMatchObject({ outcome: 'posted' });
  expect(await onHand(product)).toEqual({ L01: 8 });
});

/** Corrects the product's first lot to the number FIXED, then syncs an earlier sale of 2 that names the original lot. */
async function syncSaleAfterCorrection(owner, product) {
  const lot_id = product.lots[0].id;
  await owner.send(correctLot, { id: randomUUID(), lot_id, lot_no: 'FIXED', expiry: inDays(365) });
  return sync(owner, 20, [lineOf(product, 2, { lots: [{ lot_id, qty: 2 }] })]);
}

test('a queued sale takes its units from the lot that replaced its named lot', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10 }, { qty: 10 }] });
  await syncSaleAfterCorrection(owner, product);

  expect(await onHand(product)).toEqual({ L01: 0, FIXED: 8, L02: 10 });
});

test('a queued sale leaves the counted quantity when its lot was counted and then corrected', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10 }] });
  await owner.send(postStockCheck, countOf([[product.lots[0], 8, 10]]));

  expect(await syncSaleAfterCorrection(owner, product)).toMatchObject({ outcome: 'posted' });
  expect(await onHand(product)).toEqual({ L01: 0, FIXED: 8 });
});
