import { postGoodsIn } from '@contracts/goods';

import { button, expect, field, fillIn, loseNextReply, sheet, tab, text } from '../support/browser';
import { test } from '../support/camera';
import { givenOwner, givenProduct, givenStaff, inDays, onHand } from '../support/given';
import { lotsOf, receiptOf } from '../support/goods';

const EAN = '8935000000014';
const BOX = { name: 'hộp', size: 100, price: 90_000, barcode: EAN };
const TWENTY = { 'Lot no.': 'A', Expiry: '03/2039', 'Qty, viên': '20', 'Cost per viên': '600' };

async function addLine(page, name) {
  await button(page, 'Add a product').click();
  await button(sheet(page), name).click();
}

async function startedReceipt(open) {
  const owner = await givenOwner();
  const product = await givenProduct(owner);
  const page = await open(owner, '/goods-in/new');
  await addLine(page, product.name);
  await fillIn(page, { Supplier: 'Dược Cửu Long', ...TWENTY });
  return { page, product };
}

test('Acceptance 2: Receive goods', async ({ open }) => {
  const page = await open(await givenOwner(), '/stock');
  await button(page, 'Receive goods').click();
  await fillIn(page, { Supplier: 'Dược Cửu Long', 'Invoice number': '0004172' });
  await addLine(page, 'New product');
  await fillIn(sheet(page), { 'Product name': 'Berberin 50mg', 'Sell price per viên': '1k' });
  await button(page, 'Use this new product').click();
  await fillIn(page, { ...TWENTY, Expiry: inDays(60) });
  await expect(text(page, 'Lot A: short-dated, 60 days left.')).toBeVisible();
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'NK-000001')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('12,000');

  await button(page, 'Back').click();
  await expect(button(page, 'Berberin 50mg')).toContainText('20 viên');
  await button(page, 'Warnings').click();
  await expect(text(page, 'Lot A')).toBeVisible();
  await expect(text(page, '60 days left')).toBeVisible();
});

test('a GS1 code brings its pack, lot and expiry, and what is missing is pointed at', async ({
  open,
  camera,
}) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { packs: [BOX] });
  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id }], { tax_code: '1800000099' }));
  const on = await camera(`(01)0${EAN}(10)AB1(17)390331`, 'gs1datamatrix');
  const page = await open(owner, '/goods-in/new', { on });
  await button(page, 'Scan a code').click();
  await expect(field(page, 'Lot no.')).toHaveValue('AB1');
  await expect(field(page, 'Expiry')).toHaveValue('03/2039');

  await fillIn(page, { 'Tax code': '123', 'Invoice number': '4172' });
  await expect(text(page, /This invoice number was entered on .*, from Dược Cửu Long/)).toBeVisible();
  await button(page, 'Post Goods In').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', /A tax code has 10 digits/]);
  await button(page, 'Dược Cửu Long').click();
  await expect(field(page, 'Tax code')).toHaveValue('1800000099');
  await button(page, 'Post Goods In').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', 'Fill this in.']);

  await fillIn(page, { 'Qty, hộp': '10001', 'Line total': '100k' });
  await expect(page.getByRole('alert')).toHaveText('A quantity must be from 1 to 10,000.');
  await fillIn(page, { 'Qty, hộp': '2' });
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'NK-000002')).toBeVisible();
  expect(await lotsOf(owner)).toContainEqual({
    name: product.name,
    lot_no: 'AB1',
    expiry: '2039-03-31',
    qty: 200,
    cost: 500,
  });
});

test('an expired lot, and a known lot with another expiry, are taken after a confirmation', async ({
  open,
}) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 5, lot_no: 'A', expiry: '2038-01-31' }] });
  const page = await open(owner, '/goods-in/new');
  await tab(page, 'Opening stock').click();
  await addLine(page, product.name);
  await fillIn(page, { ...TWENTY, Expiry: '03/2021' });
  await button(page, 'Post Goods In').click();
  await expect(sheet(page)).toContainText('expired on 31/03/2021, and can never be sold');
  await expect(sheet(page)).toContainText('Lot A already has the expiry 01/2038');
  expect(await lotsOf(owner)).toHaveLength(1);

  await button(page, 'Yes, take it in').click();
  await expect(text(page, 'NK-000001')).toBeVisible();
  expect(await lotsOf(owner)).toMatchObject([
    { expiry: '2021-03-31', qty: 20 },
    { expiry: '2038-01-31', qty: 5 },
  ]);
});

test('a cost above the sell price shows a warning', async ({ open }) => {
  const { page } = await startedReceipt(open);
  const caution = text(page, 'It costs more than you sell it for, 1,000 ₫/viên.');
  await fillIn(page, { 'Cost per viên': '1001' });
  await expect(caution).toBeVisible();

  await fillIn(page, { 'Cost per viên': '1000' });
  await expect(caution).toHaveCount(0);
});

test('the form outlives being offline, a lost reply and a restart, and posts once', async ({ open }) => {
  const { page, product } = await startedReceipt(open);
  await page.context().setOffline(true);
  await expect(button(page, 'Post Goods In')).toBeDisabled();
  await fillIn(page, { 'Qty, viên': '25' });
  await page.context().setOffline(false);

  await loseNextReply(page, 'post_goods_in');
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'No answer from the server')).toBeVisible();
  await page.reload();
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'NK-000001')).toBeVisible();
  await expect(text(page, 'An earlier try')).toHaveCount(0);
  expect(await onHand(product)).toEqual({ A: 25 });

  await page.goto('/goods-in/new');
  await expect(text(page, 'What has arrived?')).toBeVisible();
});

test('a form changed after a lost reply leads to the Goods In that went through', async ({ open }) => {
  const { page, product } = await startedReceipt(open);
  await loseNextReply(page, 'post_goods_in');
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'No answer from the server')).toBeVisible();
  await fillIn(page, { 'Qty, viên': '30' });
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'An earlier try had gone through')).toBeVisible();
  expect(await onHand(product)).toEqual({ A: 20 });
});

test('an owner finds a Goods In and voids it, which staff cannot', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner);
  const { id } = await owner.send(postGoodsIn, receiptOf([{ product_id: product.id }]));
  await owner.send(
    postGoodsIn,
    receiptOf([{ product_id: product.id, lot_no: 'L02' }], { supplier_name: 'An Hòa' }),
  );

  const staffPage = await open(await givenStaff(owner), `/goods-in/${id}`);
  await expect(text(staffPage, 'Lot L01')).toBeVisible();
  await expect(button(staffPage, 'Void Goods In')).toHaveCount(0);

  const page = await open(owner, '/goods-in');
  await page.getByRole('searchbox').fill('cuu long');
  await expect(button(page, 'NK-')).toHaveCount(1);
  await button(page, 'NK-000001').click();
  await button(page, 'Void Goods In').click();
  await fillIn(page, { Reason: 'Nhập nhầm' });
  await button(sheet(page), 'Void Goods In').click();
  await expect(text(page, /Voided on .*: Nhập nhầm/)).toBeVisible();
  expect(await onHand(product)).toEqual({ L01: 0, L02: 20 });
});
