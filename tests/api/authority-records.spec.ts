import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  authorityConnect,
  authorityFile,
  authorityGaps,
  authorityRecordList,
  matchAuthorityUnit,
} from '@contracts/authority';
import { voidGoodsIn } from '@contracts/goods';
import { onlineOrderTransition, receiveOnlineOrder } from '@contracts/onlineOrders';
import { updateProduct } from '@contracts/products';
import { voidSale } from '@contracts/sales';

import { asOperator } from '../../dev/localSupabase';
import { sampleBarcode } from '../../dev/samples/medicines';
import {
  exportNow,
  givenMedicine,
  givenOpenedReporter,
  givenReporter,
  receive,
  recordOf,
  recordsOf,
  REG_NO,
  theseDays,
} from '../support/authority';
import { givenOwner, givenProduct, inDays, sql } from '../support/given';
import { outcomeOf, times } from '../support/outcomes';
import { lineOf, minutesAgo, sell } from '../support/sales';

const reason = 'Nhập nhầm';
const returnOf = ({ number }) => ({ number: `${number}-TL` });

test('a sale goes as one item a lot, in base units at the price paid, without what is no medicine', async () => {
  const barcode = sampleBarcode(1);
  const { owner, product, authority } = await givenReporter({
    barcode,
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
    lots: [
      { qty: 4, lot_no: 'A', expiry: inDays(60) },
      { qty: 50, lot_no: 'B', expiry: inDays(300) },
    ],
  });
  const mask = await givenProduct(owner, { name: 'Khẩu trang', is_medicine: false, lots: [{ qty: 9 }] });
  const strip = lineOf(product, 1, { pack_id: product.packs[0].id, price: 9_000, discount: 1 });
  const sale = await sell(owner, [strip, lineOf(product, 1), lineOf(mask, 2)], { prescriber: 'BS. Lan' });
  await exportNow(owner);

  const item = { drug_id: REG_NO, unit_id: 'U1', gtin: barcode };
  expect((await authority.held()).at(-1)).toEqual({
    transaction_date: `${new Date(Date.parse(sale.at) + 7 * 3_600_000).toISOString().slice(0, 19)}+07:00`,
    reason: 'sale-retail',
    reference_number: sale.number,
    practice_license_code: owner.pharmacy.license_no,
    items: [
      { ...item, quantity: 4, batch_no: 'A', expiry_date: inDays(60), price: 899.9 },
      { ...item, quantity: 7, batch_no: 'B', expiry_date: inDays(300), price: 914.2 },
    ],
  });
});

test('a Goods In names its supplier and invoice, and counts free goods', async () => {
  const { owner, product, authority } = await givenReporter({ barcode: '00123' });
  const receipt = await receive(
    owner,
    product,
    { qty: 20, free_qty: 1, amount: 20_000 },
    { tax_code: '0312345678' },
  );
  await exportNow(owner);
  const { items, ...head } = (await authority.held()).at(-1);
  expect(head).toMatchObject({
    reason: 'supplier',
    reference_number: receipt.number,
    supplier_id: '0312345678',
    note: 'Hóa đơn 0004172',
  });
  expect(items).toEqual([
    {
      drug_id: REG_NO,
      unit_id: 'U1',
      quantity: 21,
      batch_no: 'L01',
      expiry_date: inDays(365),
      price: 952.38,
    },
  ]);
});

test('a completed online order is reported as a sale', async () => {
  const barcode = sampleBarcode(2);
  const { owner, authority } = await givenReporter({ barcode });
  const { id } = await asOperator().send(receiveOnlineOrder, {
    pharmacy_id: owner.pharmacy.id,
    external_ref: randomUUID(),
    contact_name: 'Chị Lan',
    distance_km: 1,
    deadline: minutesAgo(-30),
    items: [{ barcode, name: 'Paracetamol', qty: 2 }],
  });
  for (const to of ['accepted', 'ready', 'completed'])
    await owner.send(onlineOrderTransition, { id, to, pay_type: 'cash' });
  await exportNow(owner);
  expect((await authority.held()).at(-1)).toMatchObject({
    reason: 'sale-retail',
    items: [{ quantity: 2, price: 1_000 }],
  });
});

test('a document with no medicine makes no record, for as long as that holds', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { is_medicine: false });
  await receive(owner, product);
  await sell(owner, [lineOf(product, 1)]);
  expect(await recordsOf(owner)).toHaveLength(0);

  await owner.send(updateProduct, { id: product.id, is_medicine: true });
  expect((await recordsOf(owner)).map(({ kind }) => kind)).toEqual(['in', 'sale']);
  await owner.client.from('products').update({ is_medicine: false }).eq('id', product.id).throwOnError();
  expect(await recordsOf(owner)).toHaveLength(0);
});

test('what the authority would refuse is listed first, and goes through once filled in', async () => {
  const { owner, product, authority } = await givenReporter({ name: 'Berberin', reg_no: null });
  const syrup = await givenMedicine(owner, { name: 'Siro ho', unit: 'chai 60ml', lots: [] });
  await givenMedicine(owner, { name: 'Written in capitals', unit: 'ỐNG' });
  await givenMedicine(owner, { name: 'Never in stock', reg_no: null, lots: [] });
  await receive(owner, syrup);

  expect((await owner.send(authorityGaps, theseDays())).products).toMatchObject([
    { name: 'Berberin', lacks_reg_no: true, lacks_unit: false },
    { name: 'Siro ho', lacks_reg_no: false, lacks_unit: true },
  ]);
  await owner.send(updateProduct, { id: product.id, reg_no: REG_NO });
  expect(await outcomeOf(owner.send(matchAuthorityUnit, { unit: syrup.unit, unit_id: 'U99' }))).toBe(
    'not_found',
  );
  await owner.send(matchAuthorityUnit, { unit: syrup.unit, unit_id: 'U7' });
  await owner.send(authorityConnect, {});

  expect(await owner.send(authorityGaps, theseDays())).toMatchObject({ total: 0 });
  expect(await exportNow(owner)).toMatchObject({ sent: 2, failed: 0 });
  expect((await authority.held()).at(-1).items).toMatchObject([{ unit_id: 'U7' }]);
});

test('a sale voided before its claim is not sent; one voided after is returned as it was reported', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const [early, late] = [await sell(owner, [lineOf(product, 1)]), await sell(owner, [lineOf(product, 3)])];
  await owner.send(voidSale, { id: early.id, reason });
  await exportNow(owner);
  await owner.send(updateProduct, { id: product.id, reg_no: '893100000226' });
  await Promise.all(times(2, () => owner.send(voidSale, { id: late.id, reason })));
  await exportNow(owner);

  const [, sold, ...rest] = await authority.held();
  expect(sold.reference_number).toBe(late.number);
  expect(rest).toMatchObject([
    { reason: 'return', reference_number: returnOf(late).number, items: sold.items },
  ]);
});

for (const found of [true, false]) {
  test(`a voided sale with an unknown outcome is ${found ? 'returned if it is there' : 'dropped if it is not'}`, async () => {
    const { owner, product, authority } = await givenOpenedReporter();
    const sale = await sell(owner, [lineOf(product, 1)]);
    await authority.tell({ mishaps: ['drop'] });
    await exportNow(owner);
    await owner.send(voidSale, { id: sale.id, reason });
    const reasons = async () => (await recordsOf(owner)).slice(1).map((record) => record.reason);
    expect(await reasons()).toEqual(['sale-retail']);

    const looked_up = { attempt: 1, found };
    expect(await exportNow(owner, { record_id: (await recordOf(sale)).id, looked_up })).toMatchObject({
      submitted: 0,
    });
    expect(await reasons()).toEqual(found ? ['sale-retail', 'return'] : []);
  });
}

test('voids racing an export: each sale is there with its return, or not at all', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sales = await Promise.all(times(16, () => sell(owner, [lineOf(product, 1)])));
  const running = exportNow(owner);
  await expect.poll(async () => (await authority.held()).length, { intervals: [5] }).toBeGreaterThan(1);
  await Promise.all([running, ...sales.map(({ id }) => owner.send(voidSale, { id, reason }))]);

  expect(await exportNow(owner)).toMatchObject({ pending: 0, failed: 0 });
  for (const sale of sales) {
    expect(['0,0', '1,1']).toContain(
      [await authority.timesHeld(sale), await authority.timesHeld(returnOf(sale))].join(),
    );
  }
});

test('a Goods In can be voided until it has gone to the authority', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const [voided, refused, gone] = [
    await receive(owner, product),
    await receive(owner, product),
    await receive(owner, product),
  ];
  const tryVoid = ({ id }) => outcomeOf(owner.send(voidGoodsIn, { id, reason }));
  expect(await tryVoid(voided)).toBe('ok');
  await authority.tell({ mishaps: ['refuse'] });
  await exportNow(owner);

  expect([await tryVoid(refused), await tryVoid(gone)]).toEqual(['ok', 'gone_to_authority']);
  expect((await recordsOf(owner)).slice(1)).toMatchObject([{ reference: gone.number, status: 'sent' }]);
});

test('the list and the file page through every record, and a file is refused past 10,000', async () => {
  const owner = await givenOwner();
  const add = (count) => sql`
    insert into authority_records (pharmacy_id, kind, reason, source, reference, at)
    select ${owner.pharmacy.id}, 'sale', 'sale-retail', 'sale', n, now() from generate_series(1, ${count}::int) as n`;
  await add(520);
  for (const contract of [authorityRecordList, authorityFile]) {
    const ids = [];
    for (let page; page?.next !== null; ids.push(...page.rows.map(({ id }) => id))) {
      page = await owner.send(contract, { ...theseDays(), after: page?.next });
    }
    expect([ids.length, new Set(ids).size]).toEqual([520, 520]);
  }
  await add(9_480);
  expect(await outcomeOf(owner.send(authorityFile, theseDays()))).toBe('ok');
  await add(1);
  expect(await outcomeOf(owner.send(authorityFile, theseDays()))).toBe('too_many_records');
});
