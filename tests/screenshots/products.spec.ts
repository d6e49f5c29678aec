import { capture, say, test as base } from './capture';
import { button, sheet, tab } from '../support/browser';
import { cameraFixture } from '../support/camera';
import { givenOwner, givenProduct, givenStaff, inDays } from '../support/given';

const test = base.extend(cameraFixture);
const EAN = '8935000000014';

test('stock, a product and its editor', async ({ open, demo }) => {
  const page = await open(demo.owner, '/stock');
  await capture(page, 'products-list');
  await page.getByRole('searchbox').fill('0326');
  await capture(page, 'products-list-lot-search');

  await button(page, '₫').first().click();
  await capture(page, 'products-detail');
  await button(page, '0326').click();
  await capture(page, 'products-lot');
  await button(page, say('Correct lot number or expiry')).click();
  await capture(page, 'products-lot-correction');
  await button(sheet(page), say('Close')).click();
  await tab(page, say('Movements')).click();
  await capture(page, 'products-movements');

  await button(page, say('Edit product')).click();
  await capture(page, 'products-editor');
  await button(page, say('Archive product')).scrollIntoViewIfNeeded();
  await capture(page, 'products-editor-packs');

  await capture(await open(demo.owner, '/warnings'), 'products-warnings');
});

test('empty, failed and offline', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/warnings');
  await capture(page, 'products-warnings-empty');
  await page.goto('/stock');
  await capture(page, 'products-list-empty');
  await button(page, say('Add a product')).click();
  await button(page, say('Save product')).click();
  await capture(page, 'products-editor-errors');

  const { id } = await givenProduct(owner);
  await page.goto(`/product-editor?id=${id}`);
  await button(page, say('Delete product')).click();
  await capture(page, 'products-delete');
  await page.goto('/products/none');
  await capture(page, 'products-missing');

  await page.route('**/rpc/product_movements', (route) => route.abort());
  await page.goto(`/products/${id}`);
  await tab(page, say('Movements')).click();
  await capture(page, 'products-movements-error');
  await page.context().setOffline(true);
  await tab(page, say('Overview')).click();
  await capture(page, 'products-detail-offline');
});

test('a long name and large figures', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner, {
    name: 'Amoxicillin và Acid Clavulanic bột pha hỗn dịch uống hương cam dâu 250mg/31,25mg',
    maker: 'Công ty cổ phần Dược phẩm Núi Xanh',
    sell_price: 1_000_000_000,
    min_stock: 1_000_000,
    rx: true,
    lots: [
      { qty: 999_999, expiry: inDays(58) },
      { qty: 1_000_000, expiry: inDays(-3) },
    ],
  });
  const page = await open(owner, '/stock');
  await capture(page, 'products-list-long');
  await button(page, 'Amoxicillin').click();
  await capture(page, 'products-detail-long');
  await page.goto('/warnings');
  await capture(page, 'products-warnings-long');
});

test('the scanner', async ({ open, camera, demo }) => {
  const page = await open(demo.owner, '/stock', { on: await camera('UNREAD', 'code39') });
  await button(page, say('Scan a code')).click();
  await page.getByRole('switch', { name: say('Torch') }).waitFor();
  await capture(page, 'scanner-camera');
  await button(sheet(page), say('Close')).click();

  await page.getByRole('searchbox').pressSequentially(`${EAN}\n`);
  await capture(page, 'scanner-unknown');
  await button(page, say('Attach to a product')).click();
  await capture(page, 'scanner-attach');
  await button(sheet(page), '₫').first().click();
  await capture(page, 'scanner-attach-unit');

  const counter = await open(await givenStaff(await givenOwner()), '/stock');
  await button(counter, say('Scan a code')).click();
  await button(counter, say('Open settings')).waitFor();
  await capture(counter, 'scanner-denied');
});
