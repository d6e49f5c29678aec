import { catalogItemDetail, listOwnCatalog, updateCatalogItem } from '@contracts/catalog';

import { fillCatalog } from '../../dev/samples/catalog';
import { firstIndexes } from '../../dev/samples/medicines';
import { button, expect, field, fillIn, loseNextReply, sheet, text } from '../support/browser';
import { test } from '../support/camera';
import { givenOrder, givenOwner, givenSupplier } from '../support/given';

const EAN = '8935000000014';
const PARACETAMOL = {
  name: 'Paracetamol 500mg',
  code: 'P1',
  pack_size: 100,
  base_unit: 'viên',
  price: 42_000,
};

const chip = (page, name) => page.getByRole('radio', { name });
const stored = async (seller) => (await seller.send(listOwnCatalog, {})).rows;

test('a first item survives bad input, a restart and a lost reply, and is then on offer', async ({
  open,
}) => {
  const [seller, owner] = await Promise.all([givenSupplier(), givenOwner()]);
  const page = await open(seller, '/supplier/catalog');
  await button(page, 'Add an item').click();
  await fillIn(page, {
    'Item name': 'Amoxicillin 500mg',
    'Item code': 'A-01',
    Barcode: `010${EAN}17280331`,
    Holds: '100',
    'Packing as printed': 'Hộp 10 vỉ x 10 viên',
    'Price per hộp': '12,5',
    'Minimum order': '0',
    'Active ingredient': 'Amoxicillin',
    Strength: '500mg',
    Maker: 'Dược Núi Xanh',
    'Registration number': 'VD-12345-19',
  });
  await page.getByRole('switch', { name: 'Prescription required' }).click();
  await button(page, 'Save item').click();
  await expect(page.getByRole('alert')).toHaveText([/Is that thousands/, /from 1 to 1,000,000/]);
  await field(page, 'Minimum order').fill('5');
  await button(page, 'Save item').click();
  await expect(page.getByRole('alert')).toHaveText([/Fill this in/, /Is that thousands/]);
  await fillIn(page, { 'Base unit': 'viên', 'Price per hộp': '120k' });

  await page.reload();
  await expect(text(page, '1,200 ₫/viên')).toBeVisible();
  await loseNextReply(page, 'add_catalog_item');
  await button(page, 'Save item').click();
  await expect(text(page, 'No answer from the server')).toBeVisible();
  await page.reload();
  await button(page, 'Save item').click();
  await expect(button(page, 'Change price of Amoxicillin 500mg: 120,000')).toBeVisible();
  expect(await stored(seller)).toMatchObject([
    {
      code: 'A-01',
      barcode: EAN,
      ingredient: 'Amoxicillin',
      strength: '500mg',
      packing: 'Hộp 10 vỉ x 10 viên',
    },
  ]);

  const shop = await open(owner, `/suppliers/${seller.supplier.id}`);
  await expect(
    button(shop, /Núi Xanh · Hộp 100.viên · Minimum 5.hộp.*VD-12345-19.*Prescription/),
  ).toBeVisible();
});

test('price and stock flag change from the list, with undo, and not while offline', async ({ open }) => {
  const seller = await givenSupplier({ items: [PARACETAMOL] });
  const page = await open(seller, '/supplier/catalog');
  const inStock = page.getByRole('switch', { name: 'In stock: Paracetamol' });

  await button(page, 'Change price').click();
  await field(page, 'Price per hộp').fill('46,2k');
  await expect(text(page, 'Now 42,000 ₫ · +10%')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, /Change price.*46,200/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Change price.*42,000/)).toBeVisible();

  await chip(page, 'In stock').click();
  await inStock.click();
  await expect(text(page, 'Nothing under this filter')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(inStock).toBeChecked();
  await inStock.click();
  await chip(page, 'Out of stock · 1').click();
  await expect(inStock).not.toBeChecked();

  await page.context().setOffline(true);
  await inStock.click();
  await expect(text(page, 'No answer from the server')).toBeVisible();
  await expect(inStock).not.toBeChecked();
  await button(page, 'Change price').click();
  await field(page, 'Price per hộp').fill('45k');
  await button(page, 'Save price').click();
  await expect(text(sheet(page), 'No answer from the server')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save price').click();
  await expect(button(page, /Change price.*45,000/)).toBeVisible();
  expect(await stored(seller)).toMatchObject([{ price: 45_000, in_stock: false }]);
});

test('an unfinished edit never brings an old price back', async ({ open }) => {
  const seller = await givenSupplier({ items: [PARACETAMOL] });
  const [{ id }] = seller.items;
  const page = await open(seller, '/supplier/catalog');
  await button(page, /^Paracetamol/).click();
  await field(page, 'Maker').fill('Dược Cù Lao');
  await button(page, 'Back').click();

  await seller.send(updateCatalogItem, { id, price: 43_000 });
  await button(page, /^Paracetamol/).click();
  await expect(field(page, 'Price per hộp')).toHaveValue('43,000');
  await seller.send(updateCatalogItem, { id, price: 44_000 });
  await button(page, 'Save item').click();
  await expect(text(page, 'Item saved')).toBeVisible();
  expect(await seller.send(catalogItemDetail, { id })).toMatchObject({ maker: 'Dược Cù Lao', price: 44_000 });
});

test('an ordered item keeps its pack and is archived; its other size is a new item', async ({ open }) => {
  const [seller, owner] = await Promise.all([givenSupplier({ items: [PARACETAMOL] }), givenOwner()]);
  await givenOrder(owner, seller);
  const page = await open(seller, `/supplier/item?id=${seller.items[0].id}`);
  for (const label of ['Selling unit', 'Holds', 'Base unit'])
    await expect(field(page, label)).not.toBeEditable();
  await expect(button(page, 'Delete item')).toHaveCount(0);

  await button(page, 'Add another pack size').click();
  await expect(page.getByRole('heading', { name: 'New item' })).toBeVisible();
  await fillIn(page, { 'Item code': 'P1', Holds: '200', 'Price per hộp': '80k' });
  await button(page, 'Save item').click();
  await expect(text(page, 'Paracetamol 500mg already has this code.')).toBeInViewport();
  await field(page, 'Item code').fill('P2');
  await button(page, 'Save item').click();

  await button(page, 'Hộp 100 viên').click();
  await button(page, 'Archive item').click();
  await expect(button(page, /^Paracetamol/)).toHaveText([/Hộp 200/]);
  await chip(page, 'Archived · 1').click();
  await button(page, 'Restore Paracetamol').click();
  await button(page, 'Show all').click();

  await button(page, 'Hộp 200 viên').click();
  await button(page, 'Delete item').click();
  await button(sheet(page), 'Delete').click();
  await expect(button(page, /^Paracetamol/)).toHaveText([/Hộp 100/]);
});

test('a long catalog is scrolled, searched and scanned', async ({ open, camera }) => {
  const barcode = '4006381333931';
  const seller = await givenSupplier({ items: [{ name: 'Zzz dầu gió đỏ' }] });
  await fillCatalog(seller.supplier.id, firstIndexes(60), 0);
  const page = await open(seller, '/supplier/catalog', { on: await camera(barcode) });
  await expect(text(page, '61 items')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(button(page, /^Zzz/)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.getByRole('searchbox').fill('do zzz');
  await expect(button(page, 'Change price')).toHaveCount(1);
  await button(page, /^Zzz/).click();
  await field(page, 'Maker').fill('Dược Cù Lao');
  await button(page, 'Save item').click();
  await expect(button(page, /^Zzz.*Cù Lao/)).toBeVisible();

  await button(page, 'Clear search').click();
  await button(page, 'Scan a code').click();
  await button(page, 'Add an item with this barcode').click();
  await expect(field(page, 'Barcode')).toHaveValue(barcode);
  await fillIn(page, { 'Item name': 'Oresol', 'Price per hộp': '56k' });
  await button(page, 'Save item').click();
  await expect(button(page, 'Change price')).toHaveText([/56,000/]);
});
