import { capture, say, test } from './capture';
import { button, expect, field, sheet, text } from '../support/browser';
import { givenOrder, givenOwner, givenSupplier, givenTier, sql } from '../support/given';

const LONG_NAME = 'Dung dịch nhỏ mắt Natri Hyaluronat và Cloramphenicol Sen Trắng Đặc Biệt 0,18%/5ml';

const press = (scope, message, values) =>
  button(scope, say(message, values), { exact: true }).first().click();
const add = (page, name) => button(page, say('Add {name}', { name })).first().click();
const shown = (page, message) => expect(text(page, say(message)).first()).toBeVisible();

test('marketplace, catalog and cart', async ({ open, demo }) => {
  const page = await open(demo.owner, '/cart');
  await capture(page, 'cart-empty');
  await press(page, 'Browse suppliers');
  await capture(page, 'market');
  await field(page, say('Search all suppliers')).fill('qqqq');
  await shown(page, 'No medicines match');
  await capture(page, 'market-search-empty');
  await field(page, say('Search all suppliers')).fill('para 500');
  await add(page, 'Paracetamol');
  await add(page, 'Paracetamol');
  await capture(page, 'market-search');

  await field(page, say('Search all suppliers')).fill('song may');
  await expect(button(page, 'Paracetamol')).toHaveCount(0);
  await button(page, /^Dược Sông Mây/).click();
  await add(page, '');
  await capture(page, 'market-catalog');
  await page.getByRole('radio', { name: say('Running low') }).click();
  await capture(page, 'market-catalog-low');
  await button(page, say('View cart')).click();
  await capture(page, 'cart');
  await button(page, say('Place all orders')).click();
  await capture(page, 'cart-confirm-all');
  await press(sheet(page), 'Close');
  await page.context().setOffline(true);
  await capture(page, 'cart-offline');
  await press(page, 'Back');
  await page.getByRole('radio', { name: say('Bought before') }).click();
  await capture(page, 'market-catalog-offline');
});

test('a marketplace that is empty or fails, and the tab for staff', async ({ open, demo }) => {
  const page = await open(demo.owner, '/home');
  await page.route('**/list_shops', (route) => route.fulfill({ json: { rows: [], next: null } }));
  await page.goto('/orders');
  await capture(page, 'market-empty');
  await page.route('**/list_shops', (route) => route.abort());
  await page.reload();
  await capture(page, 'market-error');
  await capture(await open(demo.staff, '/orders'), 'market-staff');
});

test('a catalog that is empty or fails to load', async ({ open, demo }) => {
  const { supplier } = await givenSupplier({ name: 'Dược Hương Giang' });
  const page = await open(demo.owner, `/suppliers/${supplier.id}`);
  await capture(page, 'market-catalog-empty');
  await page.route('**/search_offers', (route) => route.abort());
  await page.reload();
  await capture(page, 'market-catalog-error');
});

test('paste a list', async ({ open, demo }) => {
  const page = await open(demo.owner, '/paste-list');
  await capture(page, 'paste-empty');
  await field(page, say('One item per line')).fill(
    '- Amox 500mg 250 viên\nthuốc tiên 2 lọ\nloratadim x4\n2h cetirizin 10',
  );
  await page.context().setOffline(true);
  await capture(page, 'paste-offline');
  await page.context().setOffline(false);
  await page.route('**/list_candidates', (route) => route.abort(), { times: 1 });
  await press(page, 'Find the items');
  await capture(page, 'paste-error');
  await press(page, 'Find the items');
  await shown(page, 'Review the list');
  await capture(page, 'paste-review');
  await page.getByRole('radio', { name: say('Need a choice') }).click();
  await capture(page, 'paste-choices');
  await press(page, 'Another item');
  await capture(page, 'paste-choose-sheet');
});

test('a first order with a long name and a ten-digit total, then ordering it again', async ({ open }) => {
  const owner = await givenOwner();
  const seller = await givenSupplier({
    name: 'Công ty Cổ phần Dược phẩm và Thiết bị Y tế Sông Hương',
    items: [
      {
        name: LONG_NAME,
        maker: 'Dược Núi Xanh',
        price: 12_500_000,
        pack_size: 100,
        base_unit: 'lọ',
        unit: 'thùng',
      },
      { name: 'Cetirizin 10mg', price: 31_000, min_order_qty: 5 },
    ],
  });
  const [drops, tablets] = seller.items;
  await givenTier(seller, owner, 5);
  const page = await open(owner, '/order-again');
  await capture(page, 'again-list-empty');
  await page.goto(`/suppliers/${seller.supplier.id}`);
  await add(page, tablets.name);
  await add(page, LONG_NAME);
  await field(page, say('Quantity: {name}', drops)).fill('400');
  await field(page, say('Quantity: {name}', tablets)).fill('4');
  await capture(page, 'market-catalog-long');
  await button(page, say('View cart')).click();
  await capture(page, 'cart-long');

  await press(page, 'Raise to {minimum}', { minimum: 5 });
  await button(page, say('Place order')).click();
  await capture(page, 'cart-confirm-first');
  await page.route('**/place_purchase_order', (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForResponse('**/check_carts'), press(sheet(page), 'Send order')]);
  await capture(page, 'cart-confirm-error');
  await sql`update catalog_items set price = 34000 where id = ${tablets.id}`;
  await press(sheet(page), 'Send order');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture(page, 'cart-changed');
  await button(page, say('Place order')).click();
  await press(sheet(page), 'Send order');
  await shown(page, 'Call');
  await capture(page, 'cart-placed');

  const order = await givenOrder(
    owner,
    { ...seller, items: [drops, { ...tablets, price: 34_000 }] },
    { quantities: [400, 5], percent: 5 },
  );
  await sql`update catalog_items set price = price * 0.9, in_stock = id = ${drops.id} where supplier_id = ${seller.supplier.id}`;
  await page.goto('/order-again');
  await capture(page, 'again-list');
  await button(page, order.number).click();
  await capture(page, 'again');
  await page.context().setOffline(true);
  await capture(page, 'again-offline');
  await page.context().setOffline(false);
  await page.route('**/order_offers', (route) => route.abort());
  await page.reload();
  await capture(page, 'again-error');
});
