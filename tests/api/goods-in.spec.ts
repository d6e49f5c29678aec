import { expect, test } from '@playwright/test';

import {
  findInvoice,
  goodsInDetail,
  goodsInHistory,
  knownSuppliers,
  postGoodsIn,
  voidGoodsIn,
} from '@contracts/goods';
import { postStockCheck } from '@contracts/stockChecks';

import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays, onHand, sql } from '../support/given';
import { countOf, receiptOf, takeOut } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';

async function givenShelf(details) {
  const owner = await givenOwner();
  const product = await givenProduct(owner, details);
  const receipt = (line = {}, head = {}) => receiptOf([{ product_id: product.id, ...line }], head);
  return { owner, product, receipt, receive: (line, head) => owner.send(postGoodsIn, receipt(line, head)) };
}

test('a lot received again adds up with the same expiry, and is a second lot with another', async () => {
  const { product, receive } = await givenShelf();
  await receive({ expiry: '2029-03-31', qty: 20, amount: 20_000 });
  await receive({ expiry: '2029-03-31', qty: 10, amount: 13_000 });
  await receive({ expiry: '2029-04-30', qty: 5, amount: 5_000 });

  expect(
    await sql`select lot_no, expiry::text, qty_on_hand, cost from lots where product_id = ${product.id} order by expiry`,
  ).toEqual([
    { lot_no: 'L01', expiry: '2029-03-31', qty_on_hand: 30, cost: 1_100 },
    { lot_no: 'L01', expiry: '2029-04-30', qty_on_hand: 5, cost: 1_000 },
  ]);
});

test('the same receipt sent ten times at once is one, and its id takes no other content', async () => {
  const { owner, product, receipt } = await givenShelf();
  const input = receipt();
  const replies = await Promise.all(times(10, () => owner.send(postGoodsIn, input)));
  expect(new Set(replies.map(({ number }) => number)).size).toBe(1);
  expect(await outcomeOf(owner.send(postGoodsIn, { ...input, invoice_no: '9' }))).toBe('id_reused');
  expect(await onHand(product)).toEqual({ L01: 20 });
});

test('a medicine needs a lot and an expiry, unless it is opening stock', async () => {
  const { owner, receive } = await givenShelf();
  const masks = await givenProduct(owner, { name: 'Khẩu trang', is_medicine: false });
  const noLot = { lot_no: null, expiry: null };
  await expect(receive({ expiry: null })).rejects.toMatchObject({
    code: 'lot_required',
    details: { line_no: 1 },
  });
  expect(await outcomeOf(receive({ lot_no: ' ' }))).toBe('lot_required');
  expect(await outcomeOf(receive(noLot, { opening: true }))).toBe('ok');
  expect(await outcomeOf(receive({ ...noLot, product_id: masks.id }))).toBe('ok');
  expect(await outcomeOf(receive({ expiry: inDays(-1) }))).toBe('ok');
});

test('a new product is made once for all its lots, and has no price when staff make it', async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  for (const [name, person] of Object.entries({ owner, staff })) {
    const new_product = {
      name,
      unit: 'viên',
      sell_price: 1_500,
      pack: { name: 'hộp', size: 10, price: 15_000 },
    };
    await person.send(postGoodsIn, receiptOf([{ new_product }, { new_product, lot_no: 'L02' }]));
  }
  expect(
    await sql`
      select name, sell_price, (select count(*) from product_packs where product_id = products.id) as packs,
             (select count(*) from lots where product_id = products.id) as lots
      from products where pharmacy_id = ${owner.pharmacy.id} order by name`,
  ).toEqual([
    { name: 'owner', sell_price: 1_500, packs: 1, lots: 2 },
    { name: 'staff', sell_price: null, packs: 0, lots: 2 },
  ]);
});

test('the database refuses a receipt just past each limit, and keeps nothing of it', async () => {
  const { owner, product, receipt } = await givenShelf();
  const ofLines = (count, line) => receiptOf(times(count, () => ({ product_id: product.id, ...line })));
  for (const [limit, input] of [
    ['lines', ofLines(501)],
    ['lines', ofLines(0)],
    ['quantity', receipt({ qty: 1_000_001 })],
    ['quantity', receipt({ free_qty: -1 })],
    ['amount', receipt({ amount: -1 })],
    ['amount', ofLines(2, { amount: 500_000_000_001 })],
    ['name', receipt({}, { invoice_no: 'x'.repeat(201) })],
  ]) {
    await expect(directly(owner, 'post_goods_in', input)).rejects.toMatchObject({
      code: 'out_of_bounds',
      details: { limit },
    });
  }
  for (const input of [
    receipt({ qty: 0 }),
    receipt({ qty: 1.5 }),
    receipt({ amount: null }),
    receipt({}, { tax_code: '12' }),
  ]) {
    expect(await outcomeOf(directly(owner, 'post_goods_in', input))).toBe('invalid_input');
  }
  expect(await directly(owner, 'post_goods_in', ofLines(500))).toMatchObject({ number: 'NK-000001' });
  expect(await onHand(product)).toEqual({ L01: 10_000 });
});

test("another pharmacy can't receive into, read or void what is ours", async () => {
  const [{ receipt, receive }, stranger] = await Promise.all([givenShelf(), givenOwner()]);
  const { id, invoice_no } = await receive();
  expect(await outcomeOf(directly(stranger, 'post_goods_in', receipt()))).toBe('product_gone');
  expect(await outcomeOf(stranger.send(goodsInDetail, { id }))).toBe('not_found');
  expect(await outcomeOf(stranger.send(voidGoodsIn, { id, reason: 'x' }))).toBe('not_found');
  expect((await stranger.send(goodsInHistory, {})).rows).toEqual([]);
  expect((await stranger.send(findInvoice, { invoice_no, supplier_name: '' })).receipt).toBeNull();
  expect((await stranger.client.from('goods_in_lines').select()).data).toEqual([]);
});

test("only an owner voids, with a reason and once, and the lot's cost goes back", async () => {
  const { owner, product, receive } = await givenShelf({ lots: [{ qty: 10, cost: 600 }] });
  const [staff, { id }] = await Promise.all([givenStaff(owner), receive()]);
  expect((await staff.send(goodsInDetail, { id })).actions).toEqual([]);
  expect((await owner.send(goodsInDetail, { id })).actions).toEqual(['void']);
  expect(await outcomeOf(staff.send(voidGoodsIn, { id, reason: 'Nhầm' }))).toBe('forbidden');
  expect(await outcomeOf(owner.send(voidGoodsIn, { id, reason: ' ' }))).toBe('reason_required');
  expect((await owner.client.from('goods_in').update({ total: 1 }).eq('id', id)).status).toBe(403);

  await Promise.all(times(3, () => owner.send(voidGoodsIn, { id, reason: 'Nhầm' })));
  expect(await sql`select qty_on_hand, cost from lots where product_id = ${product.id}`).toEqual([
    { qty_on_hand: 10, cost: 600 },
  ]);
});

test("a receipt can't be voided once its stock has left, is reserved or was counted short", async () => {
  const { owner, product, receive } = await givenShelf({ lots: times(3, () => ({ qty: 30 })) });
  const [left, reserved, counted] = product.lots;
  const receipts = await Promise.all(product.lots.map(({ lot_no }) => receive({ lot_no })));
  await takeOut(owner, left, 31);
  await sql`update lots set qty_reserved = 31 where id = ${reserved.id}`;
  await owner.send(postStockCheck, countOf([[counted, 30]]));

  for (const { id } of receipts) {
    expect((await owner.send(goodsInDetail, { id })).actions).toEqual([]);
    expect(await outcomeOf(owner.send(voidGoodsIn, { id, reason: 'Nhầm' }))).toBe('stock_has_left');
  }
});

test('earlier suppliers and invoice numbers are found again', async () => {
  const [{ owner, receive }, { supplier }] = await Promise.all([givenShelf(), givenSupplier()]);
  const { id } = await receive({}, { tax_code: '1800000009' });
  await receive({}, { supplier_name: 'Chợ thuốc' });

  const found = async (query) => (await owner.send(knownSuppliers, { query })).suppliers;
  expect(await found('long cuu')).toEqual([
    { name: 'Dược Cửu Long', tax_code: '1800000009', used_before: true },
  ]);
  expect(await found(supplier.name)).toEqual([
    { name: supplier.name, tax_code: supplier.tax_code, used_before: false },
  ]);
  expect(
    (await owner.send(findInvoice, { invoice_no: '4172', supplier_name: 'duoc cuu long' })).receipt.id,
  ).toBe(id);
});

test('the history pages newest first, and is searched by supplier, invoice or number', async () => {
  const { owner, receive } = await givenShelf();
  await receive({}, { supplier_name: 'Đông dược 100%', invoice_no: 'AB77' });
  await Promise.all(times(30, () => receive()));

  const first = await owner.send(goodsInHistory, {});
  expect(first.rows).toHaveLength(30);
  const oldest = { rows: [{ number: 'NK-000001', line_count: 1 }], next: null };
  expect(await owner.send(goodsInHistory, { after: first.next })).toMatchObject(oldest);
  for (const query of ['ab77 dong', 'NK-000001'])
    expect(await owner.send(goodsInHistory, { query })).toMatchObject(oldest);
});

test('a Goods In accepts null in its optional fields', async () => {
  const { receive } = await givenShelf();
  const nullFields = { supplier_name: null, tax_code: null, opening: null, purchase_order_id: null };

  expect(await receive({}, nullFields)).toMatchObject({ opening: false, total: 20_000 });
});
