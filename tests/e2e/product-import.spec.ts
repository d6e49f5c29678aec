import { button, expect, field, loseNextReply, sheet, test, text } from '../support/browser';
import { givenOwner, givenProduct, inDays } from '../support/given';
import { bringIn, productsOf } from '../support/moveIn';
import { buildKiotVietExport, KIOTVIET_EXPORT } from '../support/productSheets';
import { chooseFile, downloadFile, getPreviewFilter } from '../support/sheets';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

test('an owner previews and imports a KiotViet export', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/stock');
  await button(page, 'Import from a spreadsheet').click();
  await chooseFile(page, KIOTVIET_EXPORT);

  await expect(text(page, 'Sell price: “Liên hệ” is not a number.')).toBeVisible();
  await button(page, 'Which groups are medicines?').click();
  await getCheckbox(page, 'Hàng khác').click();
  await button(sheet(page), 'Done').click();
  await getPreviewFilter(page, 'To check: 2').click();
  await button(page, 'Use a smaller unit: Diosmectit 3g').click();
  await field(sheet(page), 'Smaller unit').fill('gói');
  await field(sheet(page), 'One hộp holds').fill('30');
  await button(page, 'Use this unit').click();
  await expect(getPreviewFilter(page, 'To check: 1')).toBeVisible();
  await button(page, 'Import 4 products').click();
  await button(page, 'Tick the prescription medicines').click();

  await expect(text(page, '0 of 3 ticked')).toBeVisible();
  expect(await productsOf(owner)).toMatchObject([
    { name: 'Amoxicillin 500mg', packs: [{ size: 100 }], lots: [{ qty_on_hand: 30 }, { qty_on_hand: 100 }] },
    { name: 'Diosmectit 3g', unit: 'gói', sell_price: 4_000, lots: [{ qty_on_hand: 75, cost: 3_000 }] },
    { unit: 'ống', lots: [] },
    { barcode: '036000291452', is_medicine: false, lots: [{ lot_no: null, qty_on_hand: 4 }] },
  ]);
});

test('resuming after a lost response duplicates neither products nor stock', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/product-import');
  await loseNextReply(page, 'import_products');
  await chooseFile(page, await buildKiotVietExport(300));
  await button(page, 'Import 300 products').click();
  await button(page, 'Continue the import').click();
  await expect(text(page, 'The import is done')).toBeVisible();

  const expected = { lots: [{ qty_on_hand: 100 }, { qty_on_hand: 100 }] };
  expect(await productsOf(owner)).toMatchObject(Array(300).fill(expected));
});

test('the template imports without problems', async ({ open }) => {
  const page = await open(await givenOwner(), '/product-import');
  await chooseFile(page, await downloadFile(page, 'Get a template'));
  await expect(getPreviewFilter(page, 'New: 2')).toBeChecked();
});

test.describe('the export', () => {
  const FIELDS = { name: '=1+1', barcode: '0036000291452', reg_no: '893900000126', rx: true, min_stock: 20 };
  const PACK = { name: 'hộp', size: 100, price: 90_000, barcode: '00123' };
  const LOT = { lot_no: '007', expiry: inDays(200), cost: 600 };

  async function exportProducts(open) {
    const owner = await givenOwner();
    await givenProduct(owner, { ...FIELDS, packs: [PACK], lots: [{ ...LOT, qty: 1_250 }] });
    const page = await open(owner, '/product-import');
    return { page, file: await downloadFile(page, 'Export products and lots') };
  }

  test('imports back unchanged', async ({ open }) => {
    const { page, file } = await exportProducts(open);
    await chooseFile(page, file);
    await expect(getPreviewFilter(page, 'Unchanged: 1')).toBeChecked();
    await expect(button(page, 'Nothing to import')).toBeDisabled();
  });

  test('recreates products, packs and lots in another pharmacy', async ({ open }) => {
    const { file } = await exportProducts(open);
    const otherOwner = await givenOwner();
    const page = await open(otherOwner, '/product-import');
    await chooseFile(page, file);
    await button(page, 'Import 1 product').click();
    await expect(text(page, 'The import is done')).toBeVisible();
    expect(await productsOf(otherOwner)).toMatchObject([
      { ...FIELDS, packs: [PACK], lots: [{ ...LOT, qty_on_hand: 1_250 }] },
    ]);
  });
});

test.describe('the prescription review', () => {
  async function openReview(open) {
    const owner = await givenOwner();
    await bringIn(owner, [{ name: 'Cefuroxim 500mg' }, { name: 'Oresol' }]);
    const page = await open(owner, '/warnings');
    await button(page, 'Tick the prescription medicines').click();
    return { owner, page };
  }

  test('stays in Warnings until the owner finishes it', async ({ open }) => {
    const { owner, page } = await openReview(open);
    await getCheckbox(page, 'Cefuroxim 500mg').click();
    await button(page, 'Save').click();
    await button(page, 'Yes, finish the list').click();

    await expect(page.getByRole('heading', { name: 'Warnings' })).toBeVisible();
    await expect(button(page, 'Tick the prescription medicines')).toBeHidden();
    expect(await productsOf(owner)).toMatchObject([{ rx: true }, { rx: false }]);
  });

  test('keeps the selection across a restart', async ({ open }) => {
    const { page } = await openReview(open);
    await getCheckbox(page, 'Cefuroxim 500mg').click();
    await expect(text(page, '1 of 2 ticked')).toBeVisible();
    await page.reload();
    await expect(getCheckbox(page, 'Cefuroxim 500mg')).toBeChecked();
  });
});
