import { capture, say, test } from './capture';
import { sampleMedicine } from '../../dev/samples/medicines';
import { button, expect, field, loseNextReply, sheet, text } from '../support/browser';
import { givenOwner, givenProduct, givenSupplier } from '../support/given';
import { bringIn } from '../support/moveIn';
import { times } from '../support/outcomes';
import { buildPriceList, EXISTING_ITEMS, TYPED_PRICE_LIST } from '../support/priceList';
import { KIOTVIET_EXPORT } from '../support/productSheets';
import { buildCsvFile, chooseFile } from '../support/sheets';

const SAVE_ITEMS = '{count, plural, one {Save # item} other {Save # items}}';
const IMPORT_PRODUCTS = '{count, plural, one {Import # product} other {Import # products}}';

const openFile = (page, file) => chooseFile(page, file, say('Choose a file'));
const pressButton = (page, message, values) => button(page, say(message, values)).click();
const waitForMessage = (page, message) => expect(text(page, say(message))).toBeVisible();

async function captureFilter(page, label, name) {
  const filter = page.getByRole('radio', { name: new RegExp(`^${say(label)}:`) });
  await filter.click();
  await capture(page, name);
}

async function captureOffline(page, bannerMessage, name) {
  await page.context().setOffline(true);
  await waitForMessage(page, bannerMessage);
  await capture(page, name);
  await page.context().setOffline(false);
}

test('price list file and columns', async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/import');
  await capture(page, 'price-list');

  await openFile(page, buildCsvFile('bang-gia.csv', ['Tên,Giá', '"Oresol,1000']));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'price-list-unreadable');

  await openFile(
    page,
    buildCsvFile('bang-gia.csv', ['Tên thuốc,Quy cách,Giá (lẻ),Giá (thùng)', 'Oresol,Hộp 40 gói,1500,1200']),
  );
  await waitForMessage(page, 'Which column holds what?');
  await capture(page, 'price-list-columns');

  await pressButton(page, 'Choose another file');
  await openFile(page, buildCsvFile('bang-gia.csv', ['Tên thuốc,Đơn giá (chưa VAT)', 'Oresol,52000']));
  await expect(text(page, 'Oresol')).toBeVisible();
  await capture(page, 'price-list-without-vat');

  await pressButton(page, 'Choose another file');
  await openFile(page, buildCsvFile('bang-gia.csv', ['Tên thuốc,Đơn giá']));
  await waitForMessage(page, 'There are no rows under the header');
  await capture(page, 'price-list-no-rows');
});

test('price list preview and result', async ({ open }) => {
  const page = await open(await givenSupplier({ items: EXISTING_ITEMS }), '/supplier/import');
  await openFile(page, TYPED_PRICE_LIST);
  await captureFilter(page, 'Problems', 'price-list-problems');
  await captureFilter(page, 'New', 'price-list-new');
  await captureFilter(page, 'Changed', 'price-list-changed');
  await captureFilter(page, 'To check', 'price-list-to-check');
  await captureOffline(page, "You're offline. Importing needs a connection.", 'price-list-offline');

  await page.getByRole('switch').click();
  await loseNextReply(page, 'add_catalog_items');
  await pressButton(page, SAVE_ITEMS, { count: 4 });
  await waitForMessage(page, 'The import has stopped');
  await capture(page, 'price-list-stopped');

  await pressButton(page, 'Continue the import');
  await waitForMessage(page, 'The import is done');
  await capture(page, 'price-list-done');
});

test('price list progress', async ({ open }) => {
  const page = await open(await givenSupplier({ items: [{ code: 'T0' }] }), '/supplier/import');
  // The request is never answered, so the import stays at its second batch.
  await page.route('**/rpc/add_catalog_items', () => {});
  await openFile(page, await buildPriceList(2));
  await pressButton(page, SAVE_ITEMS, { count: 2 });
  await expect(text(page, '50%')).toBeVisible();
  await capture(page, 'price-list-progress');
});

test('product import', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner);
  const page = await open(owner, '/product-import');
  await waitForMessage(page, 'Export products and lots');
  await capture(page, 'product-import');

  await page.route('**/rpc/preview_product_import', (route) => route.abort());
  await openFile(page, KIOTVIET_EXPORT);
  await waitForMessage(page, "Couldn't load this");
  await capture(page, 'product-import-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await captureFilter(page, 'Problems', 'product-import-problems');
  await captureFilter(page, 'New', 'product-import-new');
  await captureOffline(page, "You're offline. Importing needs a connection.", 'product-import-offline');

  await pressButton(page, 'Which groups are medicines?');
  await page.getByRole('checkbox', { name: 'Hàng khác' }).click();
  await capture(page, 'product-import-groups');
  await pressButton(page, 'Done');

  await captureFilter(page, 'To check', 'product-import-to-check');
  await pressButton(page, 'Use a smaller unit');
  await field(sheet(page), say('Smaller unit')).fill('gói');
  await field(sheet(page), say('One {unit} holds', { unit: 'hộp' })).fill('30');
  await capture(page, 'product-import-smaller-unit');
  await pressButton(page, 'Use this unit');

  await pressButton(page, IMPORT_PRODUCTS, { count: 4 });
  await expect(button(page, say('Tick the prescription medicines'))).toBeVisible();
  await capture(page, 'product-import-done');
});

test('prescription review', async ({ open }) => {
  const owner = await givenOwner();
  await bringIn(
    owner,
    times(20, sampleMedicine).map(({ name, unit, ingredient, maker }) => ({ name, unit, ingredient, maker })),
  );
  const page = await open(owner, '/prescription-review');
  await page.getByRole('checkbox').first().click();
  await capture(page, 'prescription-review');
  await captureOffline(
    page,
    "You're offline. Your ticks are kept until you can save them.",
    'prescription-review-offline',
  );

  await pressButton(page, 'Save');
  await capture(page, 'prescription-review-finish');

  await page.route('**/rpc/review_prescriptions', (route) => route.abort());
  await pressButton(page, 'Yes, finish the list');
  await expect(sheet(page).getByRole('alert')).toBeVisible();
  await capture(page, 'prescription-review-error');
});

test('empty prescription review', async ({ open }) => {
  const page = await open(await givenOwner(), '/prescription-review');
  await waitForMessage(page, 'Nothing left to tick');
  await capture(page, 'prescription-review-empty');
});
