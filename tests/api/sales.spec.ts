import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { bestSellers, postSale, saleDetail, salesHistory } from '@contracts/sales';

import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays, onHand, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';
import { lineOf, lotsOf, minutesAgo, saleOf, sell } from '../support/sales';

test('a sale skips the expired lot and takes the rest by expiry, undated stock last', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [
      { lot_no: 'D', qty: 4, expiry: null },
      { lot_no: 'C', qty: 9, expiry: inDays(300), cost: 700 },
      { lot_no: 'A', qty: 5, expiry: inDays(-1) },
      { lot_no: 'B', qty: 2, expiry: inDays(0), cost: 500 },
    ],
  });
  const sale = await sell(owner, [lineOf(product, 3)]);

  expect(sale).toMatchObject({ outcome: 'posted', total: 3_000, status: 'done' });
  expect(lotsOf(sale)).toEqual(['2 of B', '1 of C']);
  expect(await onHand(product)).toEqual({ A: 5, B: 0, C: 8, D: 4 });
  expect(await sql`select cost from sale_lines where sale_id = ${sale.id}`).toEqual([{ cost: 1_700 }]);
  expect(lotsOf(await sell(owner, [lineOf(product, 9)]))).toEqual(['8 of C', '1 of D']);
});

test('two lines of one product, or a pack and a unit, cannot exceed its stock together', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [{ qty: 11 }],
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
  });
  const blister = lineOf(product, 1, { pack_id: product.packs[0].id, price: 9_000 });

  await expect(sell(owner, [lineOf(product, 6), lineOf(product, 6)])).rejects.toMatchObject({
    code: 'short_stock',
    details: { products: [{ product_id: product.id, wanted: 12, available: 11 }] },
  });
  expect(await outcomeOf(sell(owner, [blister, lineOf(product, 2)]))).toBe('short_stock');
  expect(await onHand(product)).toEqual({ L01: 11 });

  const sale = await sell(owner, [blister, lineOf(product, 1)]);
  expect(sale).toMatchObject({ total: 10_000, lines: [{ unit: 'vỉ', unit_size: 10 }, { unit: 'viên' }] });
  expect(await onHand(product)).toEqual({ L01: 0 });
});

test('expired and reserved stock is never sold, even when the phone names it', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 5, expiry: inDays(-1) }, { qty: 5 }] });
  const [expired, good] = product.lots;
  await sql`update lots set qty_reserved = 2 where id = ${good.id}`;
  const from = (lot, qty) => [lineOf(product, qty, { lots: [{ lot_id: lot.id, qty }] })];

  expect(await outcomeOf(sell(owner, from(expired, 1)))).toBe('lot_expired');
  await expect(sell(owner, from(good, 4))).rejects.toMatchObject({
    details: { products: [{ available: 3 }] },
  });
  expect(await outcomeOf(sell(owner, from(good, 3)))).toBe('ok');
});

test('forty simultaneous sales of 1 against a stock of 20: exactly 20 succeed', async () => {
  const owner = await givenOwner();
  const sellers = [owner, await givenStaff(owner)];
  const product = await givenProduct(owner, { lots: [{ qty: 12 }, { qty: 8 }] });
  const outcomes = await Promise.all(times(40, (n) => outcomeOf(sell(sellers[n % 2], [lineOf(product, 1)]))));

  expect(outcomes.toSorted()).toEqual([...times(20, () => 'ok'), ...times(20, () => 'short_stock')]);
  expect(await onHand(product)).toEqual({ L01: 0, L02: 0 });
});

test('carts with the same products in opposite order do not deadlock', async () => {
  const owner = await givenOwner();
  const products = await Promise.all(times(4, () => givenProduct(owner, { lots: [{ qty: 20 }] })));
  const lines = products.map((product) => lineOf(product, 1));
  await Promise.all(times(20, (n) => sell(owner, n % 2 ? lines : lines.toReversed())));

  expect(await Promise.all(products.map(onHand))).toEqual(times(4, () => ({ L01: 0 })));
});

test('1,000 off three lines of 10,000 is 334, 333 and 333, and no discount goes below zero', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { sell_price: 10_000, lots: [{ qty: 9 }] });
  const sale = await sell(
    owner,
    times(3, () => lineOf(product, 1)),
    { discount: 1_000 },
  );
  expect(sale.lines.map((line) => line.cart_discount)).toEqual([334, 333, 333]);
  expect(sale.total).toBe(29_000);

  const halfOff = [lineOf(product, 1, { discount: 5_000 })];
  expect(await outcomeOf(sell(owner, halfOff, { discount: 5_001 }))).toBe('discount_too_large');
  expect(await outcomeOf(sell(owner, [lineOf(product, 1, { discount: 10_001 }), lineOf(product, 1)]))).toBe(
    'discount_too_large',
  );
  expect(await sell(owner, halfOff, { discount: 5_000 })).toMatchObject({ total: 0 });
});

test('the server demands the prescription and stores it', async () => {
  const owner = await givenOwner();
  const lines = [lineOf(await givenProduct(owner, { rx: true, lots: [{ qty: 5 }] }), 1)];
  const prescription = { rx_seen: true, prescriber: 'BS. Lê An', prescription_code: '79001abc1234-c' };

  expect(await outcomeOf(sell(owner, lines))).toBe('prescription_required');
  const { id } = await sell(owner, lines, prescription);
  expect(await owner.send(saleDetail, { id })).toMatchObject(prescription);
});

test("a live sale is at today's price and the server's time, of a product still on sale", async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 5 }] });
  await owner.client.from('products').update({ sell_price: 1_200 }).eq('id', product.id).throwOnError();
  await expect(sell(owner, [lineOf(product, 1)])).rejects.toMatchObject({
    code: 'price_changed',
    details: { line_no: 1, price: 1_200 },
  });

  const lines = [lineOf(product, 1, { price: 1_200 })];
  const sale = await sell(owner, lines, { at: minutesAgo(600) });
  expect(Date.parse(sale.at)).toBeGreaterThan(Date.parse(minutesAgo(2)));

  await sql`update products set archived = true where id = ${product.id}`;
  expect(await outcomeOf(sell(owner, lines))).toBe('not_for_sale');
});

test('the same sale sent ten times, live or queued, is one sale, and its id takes no other content', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 2 }] });
  const sale = saleOf([lineOf(product, 2)]);
  const replies = await Promise.all(times(10, (n) => owner.send(postSale, { ...sale, queued: n % 2 === 1 })));

  expect(replies).toEqual(times(10, () => replies[0]));
  expect(await onHand(product)).toEqual({ L01: 0 });
  expect(await outcomeOf(owner.send(postSale, { ...sale, pay_type: 'card' }))).toBe('id_reused');
});

test('the database refuses what is past a limit or malformed', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { sell_price: 1_000_000_000, lots: [{ qty: 2_000 }] });
  const lot_id = product.lots[0].id;
  const post = (lines, more) => directly(owner, 'post_sale', saleOf(lines, more));
  const limitPassedBy = (lines, more) => post(lines, more).catch(({ details }) => details.limit);

  expect(await limitPassedBy([])).toBe('lines');
  expect(await limitPassedBy(times(501, () => lineOf(product, 1)))).toBe('lines');
  expect(await limitPassedBy([lineOf(product, 0)])).toBe('quantity');
  expect(await limitPassedBy([lineOf(product, 1_000_001)])).toBe('quantity');
  expect(await limitPassedBy([lineOf(product, 1, { price: 1_000_000_001 })])).toBe('unit_price');
  expect(await limitPassedBy([lineOf(product, 1_001)])).toBe('amount');
  expect(await limitPassedBy([lineOf(product, 1)], { discount: -1 })).toBe('amount');
  for (const malformed of [
    () => post([lineOf(product, 1)], { at: null }),
    () => post([lineOf(product, 1)], { pay_type: 'gold' }),
    () => post([lineOf(product, 1.5)]),
    () => post([lineOf(product, 1, { price: null })]),
    () => post([lineOf(product, 1, { lots: [{ lot_id, qty: 2 }] })]),
    () =>
      post([
        lineOf(product, 1, {
          lots: [
            { lot_id, qty: 2 },
            { lot_id, qty: -1 },
          ],
        }),
      ]),
  ]) {
    expect(await outcomeOf(malformed())).toBe('invalid_input');
  }
  expect(await post(times(500, () => lineOf(product, 2)))).toMatchObject({ total: 1_000_000_000_000 });
});

test("nobody sells another pharmacy's goods or writes a sale by hand", async () => {
  const [owner, rival, supplier] = await Promise.all([givenOwner(), givenOwner(), givenSupplier()]);
  const goods = { lots: [{ qty: 50 }], packs: [{ name: 'vỉ', size: 10, price: 1_000 }] };
  const [ours, theirs] = await Promise.all([givenProduct(owner, goods), givenProduct(rival, goods)]);

  for (const line of [
    lineOf(theirs, 1),
    lineOf(ours, 1, { pack_id: theirs.packs[0].id }),
    lineOf(ours, 1, { lots: [{ lot_id: theirs.lots[0].id, qty: 1 }] }),
  ]) {
    expect(await outcomeOf(sell(owner, [line]))).toBe('not_found');
  }
  for (const outsider of [rival, supplier]) {
    const posing = { queued: true, pharmacy_id: owner.pharmacy.id };
    expect(await outcomeOf(sell(outsider, [lineOf(ours, 1)], posing))).toBe('forbidden');
  }
  const { id } = await sell(owner, [lineOf(ours, 1)]);
  const sales = () => owner.client.from('sales');
  for (const write of [
    sales().update({ total: 0 }).eq('id', id),
    sales().delete().eq('id', id),
    sales().insert({
      id: randomUUID(),
      pharmacy_id: owner.pharmacy.id,
      number: 'x',
      total: 1,
      pay_type: 'cash',
    }),
  ]) {
    expect((await write).error?.code).toBe('42501');
  }
  expect(await outcomeOf(rival.send(saleDetail, { id }))).toBe('not_found');
});

test('history pages through every sale once, and staff see only their own', async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const [common, rare] = await Promise.all(times(2, () => givenProduct(owner, { lots: [{ qty: 99 }] })));
  const [owners] = await Promise.all(times(51, () => sell(owner, [lineOf(common, 1)])));
  const own = await sell(staff, [lineOf(rare, 60)]);
  const days = { from: inDays(-1), to: inDays(1) };
  const idsOf = ({ rows }) => rows.map(({ id }) => id);

  const first = await owner.send(salesHistory, days);
  const second = await owner.send(salesHistory, { ...days, after: first.next });
  expect(first.rows[0]).toMatchObject({ id: own.id, seller_name: 'Hồ Gia Huy', line_count: 1 });
  expect(new Set([...idsOf(first), ...idsOf(second)]).size).toBe(52);
  expect([second.rows.length, second.next]).toEqual([2, null]);
  expect(idsOf(await owner.send(salesHistory, { ...days, number: own.id.slice(-8) }))).toEqual([own.id]);
  expect(idsOf(await owner.send(salesHistory, { ...days, number: '%' }))).toEqual([]);

  expect(idsOf(await staff.send(salesHistory, days))).toEqual([own.id]);
  expect(await outcomeOf(staff.send(saleDetail, { id: owners.id }))).toBe('not_found');
  expect((await staff.client.from('sale_lines').select('sale_id')).data).toEqual([{ sale_id: own.id }]);
  expect(await staff.send(bestSellers, {})).toEqual({ product_ids: [common.id, rare.id] });
});
