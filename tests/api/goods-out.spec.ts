import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { goodsOutDetail, goodsOutHistory } from '@contracts/goodsOut';

import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays, onHand, sql } from '../support/given';
import { takeOut } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';

test('expired stock goes out as a return, a destruction or a loss, at cost and with its reason', async () => {
  const owner = await givenOwner();
  const [staff, product] = await Promise.all([
    givenStaff(owner),
    givenProduct(owner, { lots: [{ qty: 10, expiry: inDays(-1) }] }),
  ]);
  for (const kind of ['return', 'destroy', 'loss']) {
    await takeOut(staff, product.lots[0], 2, { kind, reason: 'Hết hạn', supplier_name: 'Dược Cửu Long' });
  }

  expect(await onHand(product)).toEqual({ L01: 4 });
  expect(
    await sql`select type, qty, reason from stock_movements where product_id = ${product.id} and source = 'goods_out' order by id`,
  ).toEqual(['return', 'destroy', 'adjust'].map((type) => ({ type, qty: -2, reason: 'Hết hạn' })));
  const { rows } = await owner.send(goodsOutHistory, {});
  expect(rows.map(({ supplier_name }) => supplier_name)).toEqual([null, null, 'Dược Cửu Long']);
  expect(await owner.send(goodsOutDetail, rows[0])).toMatchObject({
    number: 'XK-000003',
    user_name: staff.profile.name,
    total: 1_200,
    lines: [{ name: product.name, lot_no: 'L01', qty: 2, value: 1_200 }],
  });
});

test("reserved stock can't go out, not even over two lines", async () => {
  const owner = await givenOwner();
  const [lot] = (await givenProduct(owner, { lots: [{ qty: 10 }] })).lots;
  await sql`update lots set qty_reserved = 3 where id = ${lot.id}`;

  await expect(takeOut(owner, lot, 8)).rejects.toMatchObject({
    code: 'lot_short',
    details: { lots: [{ lot_id: lot.id, unreserved: 7 }] },
  });
  expect(
    await outcomeOf(takeOut(owner, lot, 0, { lines: times(2, () => ({ lot_id: lot.id, qty: 4 })) })),
  ).toBe('lot_short');
  expect(await outcomeOf(takeOut(owner, lot, 7))).toBe('ok');
});

test('it needs a reason and a quantity within the limits, and happens once', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10 }] });
  const line = { lot_id: product.lots[0].id, qty: 6 };
  const id = randomUUID();
  const post = (change) =>
    outcomeOf(
      directly(owner, 'post_goods_out', { id, kind: 'loss', reason: 'Vỡ', lines: [line], ...change }),
    );

  expect(await post({ reason: ' ' })).toBe('reason_required');
  expect(await post({ kind: 'sale' })).toBe('invalid_input');
  expect(await post({ lines: [{ ...line, qty: -1 }] })).toBe('out_of_bounds');
  expect(await post({ lines: times(501, () => line) })).toBe('out_of_bounds');
  expect(await Promise.all(times(3, () => post()))).toEqual(['ok', 'ok', 'ok']);
  expect(await onHand(product)).toEqual({ L01: 4 });
});

test('outsiders can neither take our stock out nor read that we did', async () => {
  const [owner, stranger, seller] = await Promise.all([givenOwner(), givenOwner(), givenSupplier()]);
  const [lot] = (await givenProduct(owner, { lots: [{ qty: 10 }] })).lots;
  const { id } = await takeOut(owner, lot, 1);

  expect(await outcomeOf(takeOut(stranger, lot, 99))).toBe('not_found');
  expect(await outcomeOf(takeOut(seller, lot, 1))).toBe('forbidden');
  expect(await outcomeOf(stranger.send(goodsOutDetail, { id }))).toBe('not_found');
  expect((await stranger.send(goodsOutHistory, {})).rows).toEqual([]);
  for (const table of ['goods_out', 'goods_out_lines'])
    expect((await stranger.client.from(table).select()).data).toEqual([]);
  expect((await owner.client.from('goods_out').delete().eq('id', id)).status).toBe(403);
});
