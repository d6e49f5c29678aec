import { capture, say, test } from './capture';
import { button, field, sheet, tab } from '../support/browser';
import { givenOrder, givenOwner, givenSupplier, givenTier } from '../support/given';

const close = (page) => button(sheet(page), say('Close')).click();

test('the catalog and an item', async ({ open, demo }) => {
  const page = await open(demo.supplier, '/supplier/catalog');
  await capture(page, 'catalog-list');
  await page.getByRole('searchbox').fill('paracetamol 500');
  await capture(page, 'catalog-search');
  await button(page, '₫').first().click();
  await sheet(page).getByRole('textbox').fill('45k');
  await capture(page, 'catalog-price');
  await close(page);

  await button(page, /^Paracetamol/)
    .first()
    .click();
  await capture(page, 'catalog-item');
  await field(page, say('Minimum order')).scrollIntoViewIfNeeded();
  await capture(page, 'catalog-item-price');
});

test('tiers', async ({ open, demo }) => {
  const page = await open(demo.supplier, '/supplier/tiers');
  await capture(page, 'tiers-list');
  await button(page, 'Bến Lá').click();
  await capture(page, 'tiers-assign');
  await close(page);
  await button(page, /^Bạc/).click();
  await capture(page, 'tiers-edit');
  await button(sheet(page), say('Delete')).click();
  await capture(page, 'tiers-delete');
  await close(page);
  await page.getByRole('searchbox').fill('9999');
  await capture(page, 'tiers-no-match');
});

test('empty, failed and offline', async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/tiers');
  await capture(page, 'tiers-empty');
  await button(page, say('Create a tier')).click();
  await capture(page, 'tiers-new');
  await close(page);
  await tab(page, say('Catalog')).click();
  await capture(page, 'catalog-empty');
  await button(page, say('Add an item')).click();
  await button(page, say('Save item')).click();
  await capture(page, 'catalog-item-errors');

  await page.route('**/rpc/*_own_catalog', (route) => route.abort());
  await page.goto('/supplier/catalog');
  await capture(page, 'catalog-error');
  await page.context().setOffline(true);
  await tab(page, say('Tiers')).click();
  await capture(page, 'tiers-offline');
});

test('long names, large figures and an item in use', async ({ open }) => {
  const long = {
    name: 'Amoxicillin và Acid Clavulanic bột pha hỗn dịch uống hương cam dâu 250mg/31,25mg',
    code: 'KS-000417',
    ingredient: 'Amoxicillin (dưới dạng amoxicillin trihydrat); acid clavulanic (dưới dạng kali clavulanat)',
    maker: 'Công ty cổ phần Dược phẩm Núi Xanh',
    reg_no: '893110123424',
    pack_size: 12,
    base_unit: 'gói',
    price: 1_000_000_000,
    min_order_qty: 1_000,
    rx: true,
  };
  const [seller, owner] = await Promise.all([
    givenSupplier({
      items: [long, { name: 'Bông y tế', in_stock: false }, { name: 'Oresol', archived: true }],
    }),
    givenOwner({ name: 'Nhà thuốc Bệnh viện Đa khoa Khu vực Miền núi phía Bắc Quảng Nam số 2' }),
  ]);
  await givenOrder(owner, seller, { quantities: [1_000] });
  await givenTier(seller, owner, 12.75, 'Khách hàng chiến lược khu vực miền Trung');

  const page = await open(seller, '/supplier/tiers');
  await capture(page, 'tiers-long');
  await tab(page, say('Catalog')).click();
  await capture(page, 'catalog-long');
  await button(page, /^Amoxicillin/).click();
  await button(page, say('Add another pack size')).scrollIntoViewIfNeeded();
  await capture(page, 'catalog-item-fixed-pack');
  await button(page, say('Archive item')).scrollIntoViewIfNeeded();
  await capture(page, 'catalog-item-archive');
  await button(page, say('Back')).click();

  await page.getByRole('radio', { name: say('Archived') }).click();
  await capture(page, 'catalog-archived');
  await button(page, /^Oresol/).click();
  await capture(page, 'catalog-item-archived');
  await button(page, say('Delete item')).click();
  await capture(page, 'catalog-item-delete');
});
