import { button, expect, field, sheet, text } from '../support/browser';
import { test } from '../support/camera';
import { givenOwner, givenProduct, givenStaff } from '../support/given';

const EAN = '8935000000014';

async function typeLikeAScanner(page, code) {
  await page.getByRole('searchbox').pressSequentially(`${code}\n`);
}

for (const [symbol, shown, barcode] of [
  ['ean13', EAN, EAN],
  ['upca', '012345678905', '012345678905'],
  ['upce', '04252614', '04252614'],
  ['code128', 'SP000128', 'SP000128'],
  ['qrcode', `https://thuoc.example/01/${EAN}/10/AB1?17=390331`, EAN],
  ['gs1datamatrix', `(01)0${EAN}(10)AB1(17)390331`, EAN],
]) {
  test(`the camera finds a product by its ${symbol}`, async ({ open, camera }) => {
    const owner = await givenOwner();
    const { id } = await givenProduct(owner, { barcode });
    const page = await open(owner, '/stock', { on: await camera(shown, symbol) });
    await button(page, 'Scan a code').click();
    await expect(page).toHaveURL(`/products/${id}`);
  });
}

test('a GTIN finds its product with any leading zeros, and a shop’s own codes stay apart', async ({
  open,
}) => {
  const owner = await givenOwner();
  const [upc, padded, short] = await Promise.all(
    ['012345678905', '00123', '123'].map((barcode) => givenProduct(owner, { barcode })),
  );
  const page = await open(owner, '/stock');
  await expect(text(page, '3 products')).toBeVisible();

  for (const [code, { id }] of [
    ['012345678905', upc],
    ['0012345678905', upc],
    ['00012345678905', upc],
    ['00123', padded],
    ['123', short],
  ]) {
    await typeLikeAScanner(page, code);
    await expect(page).toHaveURL(`/products/${id}`);
    await button(page, 'Back').click();
  }
});

test('an owner creates a product from an unknown code', async ({ open, camera }) => {
  const page = await open(await givenOwner(), '/stock', { on: await camera(EAN) });
  await button(page, 'Scan a code').click();
  await button(page, 'Create product with this barcode').click();
  await field(page, 'Product name').fill('Oresol');
  await button(page, 'Save product').click();

  await expect(page.getByRole('heading', { name: 'Oresol' })).toBeVisible();
  await expect(text(page, EAN)).toBeVisible();
});

test('an owner attaches an unknown code to a pack, where staff see only "Not found"', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner, { packs: [{ name: 'hộp', size: 100, price: 90_000 }] });

  const counter = await open(await givenStaff(owner), '/stock');
  await typeLikeAScanner(counter, EAN);
  await expect(text(sheet(counter), 'Not found')).toBeVisible();
  await expect(button(counter, /Create product|Attach/)).toHaveCount(0);

  const page = await open(owner, '/stock');
  await typeLikeAScanner(page, EAN);
  await button(page, 'Attach to a product').click();
  await button(sheet(page), 'Paracetamol').click();
  await button(page, 'Attach: hộp').click();
  await expect(text(page, `100 viên · ${EAN}`)).toBeVisible();
});

test('without the camera there is still search, and a link to settings', async ({ open }) => {
  const owner = await givenOwner();
  await Promise.all(['Oresol', 'Berberin'].map((name) => givenProduct(owner, { name })));
  const page = await open(owner, '/stock');
  await button(page, 'Scan a code').click();
  await button(sheet(page), 'Open settings').click();
  await expect(text(page, "Allow the camera in this site's settings")).toBeVisible();

  await button(sheet(page), 'Close').click();
  await page.getByRole('searchbox').fill('ores');
  await expect(button(page, '₫')).toHaveText([/^Oresol/]);
});
