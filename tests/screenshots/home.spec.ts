import { capture, say, test } from './capture';
import { button } from '../support/browser';
import { givenOwner } from '../support/given';

test('home', async ({ open, demo }) => {
  const page = await open(demo.owner);
  await capture(page, 'home');
  await page.context().setOffline(true);
  await capture(page, 'home-offline');
  await capture(await open(demo.staff), 'home-staff');

  const fresh = await open(await givenOwner());
  await capture(fresh, 'home-new');
  await fresh.route('**/rpc/home_summary', (route) => route.abort());
  await fresh.reload();
  await capture(fresh, 'home-error');
});

test('news', async ({ open, demo }) => {
  const page = await open(demo.owner, '/news');
  await capture(page, 'news');
  await button(page, 'Bảo quản thuốc').click();
  await capture(page, 'news-article');
  await page.goBack();
  await button(page, 'Lịch giao hàng').click();
  await capture(page, 'news-article-table');
  // News belongs to everyone, so no account can be without it while the demo is loaded.
  await page.route('**/rpc/list_news', (route) => route.fulfill({ json: { rows: [], next: null } }));
  await page.goto('/news');
  await capture(page, 'news-empty');
});

test('online orders', async ({ open, demo }) => {
  const page = await open(demo.staff, '/orders?segment=online');
  await capture(page, 'online-orders');
  await button(page, say('Choose a product')).click();
  await button(page, /^Acetylcystein 200mg/).click();
  await capture(page, 'online-orders-match');
  await page.reload();
  await page.getByRole('radio', { name: say('Finished') }).click();
  await capture(page, 'online-orders-finished');

  const fresh = await open(await givenOwner(), '/orders?segment=online');
  await capture(fresh, 'online-orders-empty');
  await fresh.context().setOffline(true);
  await capture(fresh, 'online-orders-offline');
});
