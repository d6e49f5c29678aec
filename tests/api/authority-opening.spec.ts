import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { authorityGaps, authoritySettings } from '@contracts/authority';
import { voidGoodsIn } from '@contracts/goods';
import { correctLot } from '@contracts/products';
import { postSale, voidSale } from '@contracts/sales';

import { exportNow, givenReporter, receive, recordsOf, startFrom, theseDays } from '../support/authority';
import { inDays, onHand, sql } from '../support/given';
import { outcomeOf } from '../support/outcomes';
import { lineOf, minutesAgo, queuedSaleOf, sell } from '../support/sales';

const reason = 'Nhập nhầm';
const OPENING = { opening: true, supplier_name: undefined };

/** What the authority holds, as "reason quantity". */
const ledgerAt = async (authority) =>
  (await authority.held()).map((held) => `${held.reason} ${held.items.map(({ quantity }) => quantity)}`);

const serverNow = async () => (await sql`select to_jsonb(clock_timestamp()) as now`)[0].now;

test('reporting starts at the pharmacy’s creation, and an empty opening makes no record', async () => {
  const { owner, product, authority } = await givenReporter({ lots: [] });
  const { data } = await owner.client.from('pharmacies').select('created_at').single();
  expect((await owner.send(authoritySettings, {})).starts_at).toBe(data.created_at);

  await receive(owner, product);
  await sell(owner, [lineOf(product, 1)]);
  await exportNow(owner);
  expect(await ledgerAt(authority)).toEqual(['supplier 20']);
  expect((await recordsOf(owner)).at(-1).error).toBe('Cơ sở chưa khai báo tồn đầu kỳ');
});

test('each movement is in the opening or in its own record, never both', async () => {
  const { owner, product, authority } = await givenReporter();
  await receive(owner, product, { qty: 20 });
  await sell(owner, [lineOf(product, 5)]);
  const [mistakenSale, mistakenReceipt] = [
    await sell(owner, [lineOf(product, 9)]),
    await receive(owner, product),
  ];
  await startFrom(owner, await serverNow());
  await owner.send(voidSale, { id: mistakenSale.id, reason });
  await owner.send(voidGoodsIn, { id: mistakenReceipt.id, reason });
  await sell(owner, [lineOf(product, 2)]);
  const imported = await receive(owner, product, { qty: 30 }, OPENING);
  await receive(owner, product, { qty: 7 });
  await exportNow(owner);
  await receive(owner, product, { qty: 4 }, OPENING);
  await exportNow(owner);

  expect(await ledgerAt(authority)).toEqual([
    'opening-balance 145',
    'sale-retail 2',
    'supplier 7',
    'opening-balance 4',
  ]);
  expect(await onHand(product)).toEqual({ L01: 145 - 2 + 7 + 4 });
  expect(await outcomeOf(owner.send(voidGoodsIn, { id: imported.id, reason }))).toBe('gone_to_authority');
});

test('a queued sale from before the start is in the opening, unless that has already left', async () => {
  const { owner, product, authority } = await givenReporter();
  const syncOldSale = (qty) =>
    owner.send(postSale, queuedSaleOf(owner, minutesAgo(10), [lineOf(product, qty)]));
  await syncOldSale(3);
  await exportNow(owner);
  await syncOldSale(2);
  await exportNow(owner);
  expect(await ledgerAt(authority)).toEqual(['opening-balance 97', 'sale-retail 2']);
});

test('the opening goes first whatever the days, and nothing else leaves until it completes', async () => {
  const { owner, product, authority } = await givenReporter();
  await startFrom(owner, `${inDays(-10)}T00:00:00+07:00`);
  await sell(owner, [lineOf(product, 2)]);
  const stages = async () => (await recordsOf(owner)).map(({ stage }) => stage);

  await authority.tell({ mishaps: ['refuse'], undecided: true });
  await exportNow(owner);
  expect(await stages()).toEqual(['refused', 'waiting']);

  const running = exportNow(owner, { ...theseDays(), retry: true });
  const msAwaited = async () => {
    const [opening] = await recordsOf(owner);
    return opening.stage === 'received' ? opening.answered_at - opening.claimed_at : 0;
  };
  await expect.poll(msAwaited).toBeGreaterThan(500);
  expect(await stages()).toEqual(['received', 'waiting']);
  await authority.tell({ undecided: false });
  await running;
  expect(await ledgerAt(authority)).toEqual(['opening-balance 100', 'sale-retail 2']);
});

test('an opening with a missing lot number goes through once the lot is corrected', async () => {
  const { owner, product, authority } = await givenReporter({
    lots: [{ qty: 10, lot_no: null, expiry: null }],
  });
  await sell(owner, [lineOf(product, 2)]);
  expect((await owner.send(authorityGaps, theseDays())).products).toMatchObject([{ lacks_lot: true }]);
  expect(await exportNow(owner)).toMatchObject({ failed: 1, pending: 1 });

  await owner.send(correctLot, {
    id: randomUUID(),
    lot_id: product.lots[0].id,
    lot_no: 'K7',
    expiry: inDays(90),
  });
  expect(await owner.send(authorityGaps, theseDays())).toMatchObject({ total: 0 });
  await exportNow(owner, { ...theseDays(), retry: true });
  expect(await authority.held()).toMatchObject([
    { items: [{ batch_no: 'K7', quantity: 10, price: 600 }] },
    { items: [{ batch_no: 'K7', quantity: 2 }] },
  ]);
});

test('with the opening sent by her old software none is made, and she can take that back', async () => {
  const { owner, product, authority } = await givenReporter();
  await receive(owner, product, { qty: 30 }, OPENING);
  const { starts_at } = await startFrom(owner, minutesAgo(5), true);
  await receive(owner, product, { qty: 7 });
  await sell(owner, [lineOf(product, 2)]);
  expect(await exportNow(owner)).toMatchObject({ sent: 1, failed: 1 });

  await startFrom(owner, starts_at, false);
  await exportNow(owner, { ...theseDays(), retry: true });
  expect(await ledgerAt(authority)).toEqual(['supplier 7', 'opening-balance 130', 'sale-retail 2']);
});

test('the start can move both ways, never into the future, and not once a record has left', async () => {
  const { owner, product } = await givenReporter();
  await sell(owner, [lineOf(product, 2)]);
  await startFrom(owner, await serverNow());
  expect(await recordsOf(owner)).toHaveLength(1);
  const { starts_at } = await startFrom(owner, minutesAgo(5));
  expect(await recordsOf(owner)).toMatchObject([{ at: new Date(starts_at) }, { kind: 'sale' }]);
  expect(await outcomeOf(startFrom(owner, minutesAgo(-5)))).toBe('start_out_of_range');

  await exportNow(owner);
  expect(await outcomeOf(startFrom(owner, minutesAgo(9)))).toBe('reporting_has_begun');
  expect(await outcomeOf(startFrom(owner, starts_at, true))).toBe('reporting_has_begun');
  expect(await outcomeOf(startFrom(owner, starts_at))).toBe('ok');
});
