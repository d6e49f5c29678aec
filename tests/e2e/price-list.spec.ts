import { button, expect, field, loseNextReply, test, text } from '../support/browser';
import { givenSupplier, sql } from '../support/given';
import { buildPriceList, EXISTING_ITEMS, TYPED_PRICE_LIST } from '../support/priceList';
import { buildCsvFile, chooseFile, downloadFile, getPreviewFilter } from '../support/sheets';

const selectCatalog = ({ supplier }) =>
  sql`select * from catalog_items where supplier_id = ${supplier.id} order by name`;

test('a supplier previews and saves a typed price list', async ({ open }) => {
  const seller = await givenSupplier({ items: EXISTING_ITEMS });
  const page = await open(seller, '/supplier/catalog');
  await button(page, 'Import or export').click();
  await chooseFile(page, TYPED_PRICE_LIST);

  await expect(getPreviewFilter(page, 'Problems: 2')).toBeChecked();
  await expect(text(page, 'Row 11')).toBeVisible();
  await expect(text(page, 'Unit price: “Liên hệ” is not an amount')).toBeVisible();
  await getPreviewFilter(page, 'Changed: 1').click();
  await expect(text(page, '1,000,000 ₫ → 1,150,000 ₫')).toBeVisible();
  await getPreviewFilter(page, 'To check: 1').click();
  await page.getByRole('checkbox', { name: '1 hộp = 30 gói' }).click();
  await page.getByRole('switch', { name: 'Mark 1 item that the file lacks' }).click();
  await button(page, 'Save 4 items').click();
  await button(page, 'See the catalog').click();

  await expect(text(page, 'Diosmectit 3g (h/30g)')).toBeVisible();
  expect(await selectCatalog(seller)).toMatchObject([
    { name: 'Berberin 100mg', pack_size: null, in_stock: true },
    { name: 'Diosmectit 3g (h/30g)', price: 96_000, pack_size: 30, base_unit: 'gói' },
    { id: seller.items[0].id, price: 1_150_000, maker: 'Dược Cù Lao' },
    { barcode: '0036000291452', price: 27_000, unit: 'hộp', pack_size: 30, min_order_qty: 5 },
    { name: 'Than hoạt tính 200mg', in_stock: false },
  ]);
});

test('the result screen links to the rejected rows', async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/import');
  await chooseFile(page, TYPED_PRICE_LIST);
  await getPreviewFilter(page, 'New: 4').click();
  await button(page, 'Save 4 items').click();
  await button(page, 'See the rows').click();
  await expect(getPreviewFilter(page, 'Problems: 2')).toBeChecked();
});

test('an unreadable file shows the cause', async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/import');
  await chooseFile(page, buildCsvFile('gia.csv', ['Tên,Giá', 'Oresol,1000', '"Bông,2000']));
  await expect(page.getByRole('alert')).toContainText('A quotation mark in row 3');
});

test('a supplier maps unrecognised columns manually', async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/import');
  await chooseFile(page, buildCsvFile('gia.csv', ['Hàng của tôi,Giá (lẻ),Giá (thùng)', 'Oresol,1500,1200']));
  await expect(text(page, 'Several columns could hold this')).toBeVisible();
  await expect(button(page, 'See the preview')).toBeDisabled();

  await field(page, 'Item name').selectOption('A · Hàng của tôi');
  await field(page, 'Unit price').selectOption('C · Giá (thùng)');
  await button(page, 'See the preview').click();
  await expect(text(page, '1,200 ₫/hộp')).toBeVisible();
});

test.describe('after the response to the first batch is lost', () => {
  async function interruptImport(open) {
    const seller = await givenSupplier();
    const file = await buildPriceList(600);
    const page = await open(seller, '/supplier/import');
    await loseNextReply(page, 'add_catalog_items');
    await chooseFile(page, file);
    await button(page, 'Save 600 items').click();
    await expect(text(page, 'The import has stopped')).toBeVisible();
    return { seller, file, page };
  }

  test('resuming adds no duplicates', async ({ open }) => {
    const { seller, page } = await interruptImport(open);
    await button(page, 'Continue the import').click();
    await expect(text(page, 'The import is done')).toBeVisible();
    expect(await selectCatalog(seller)).toHaveLength(600);
  });

  test('importing the file after a restart adds only the remaining rows', async ({ open }) => {
    const { seller, file, page } = await interruptImport(open);
    await page.reload();
    await chooseFile(page, file);
    await button(page, 'Save 100 items').click();
    await expect(text(page, 'The import is done')).toBeVisible();
    expect(await selectCatalog(seller)).toHaveLength(600);
  });
});

const EXPORTED_ITEMS = [
  { name: '=1+1', code: '007', barcode: '0036000291452', rx: true, in_stock: false, price: 0 },
  {
    name: 'Kẽm  <b>70mg</b>',
    reg_no: '893900000126',
    old_reg_no: 'VD-00001-18',
    ingredient: 'Kẽm\nGluconat',
  },
  { name: 'Oresol', packing: 'Hộp 40 gói', unit: 'Hộp' },
  { name: 'Oresol', packing: 'Hộp 40 gói', pack_size: 20, base_unit: 'gói', min_order_qty: 1_000 },
];

const LABELS_BY_LOCALE = {
  en: {
    export: 'Export your catalog',
    choose: 'Choose a file',
    unchanged: 'Unchanged: 4',
    columns: '15 columns',
  },
  vi: { export: 'Xuất danh mục', choose: 'Chọn tệp', unchanged: 'Không đổi: 4', columns: '15 cột' },
};

for (const [locale, labels] of Object.entries(LABELS_BY_LOCALE)) {
  test(`the ${locale} export imports back unchanged`, async ({ open }) => {
    const page = await open(await givenSupplier({ items: EXPORTED_ITEMS }), '/supplier/import', { locale });
    await chooseFile(page, await downloadFile(page, labels.export), labels.choose);
    await expect(getPreviewFilter(page, labels.unchanged)).toBeVisible();
    await expect(text(page, labels.columns)).toBeVisible();
  });
}
