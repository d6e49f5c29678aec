import { updatePharmacy } from '@contracts/settings';

import { capture, say, test } from './capture';
import { minutesFromNow, orderOnline } from '../../dev/onlineOrders';
import { button, sheet } from '../support/browser';
import { givenOwner, givenProduct } from '../support/given';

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
  await page.route('**/rpc/list_news', (route) => route.abort());
  await page.reload();
  await capture(page, 'news-error');
  await page.context().setOffline(true);
  await capture(page, 'news-offline');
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

test('an online order from acceptance to handover', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { barcode: 'SP1', lots: [{ qty: 50 }] });
  await orderOnline(owner.pharmacy.id, [{ ...product, qty: 20 }]);

  const page = await open(owner, '/orders?segment=online');
  await button(page, say('Accept order')).click();
  await button(page, say('Mark ready')).waitFor();
  await capture(page, 'online-orders-accepted');
  await button(page, say('Mark ready')).click();
  await button(page, say('Complete order')).click();
  await capture(page, 'online-orders-handover');
  await button(sheet(page), say('Close')).click();
  await button(page, say('Reject')).click();
  await capture(page, 'online-orders-reject');
});

test('online orders that are blocked, expired or fail to load', async ({ open }) => {
  const owner = await givenOwner();
  const name = 'Amoxicillin và acid clavulanic bột pha hỗn dịch uống hương dâu tây 250mg/31,25mg';
  const items = [
    { ...(await givenProduct(owner, { name, barcode: 'SP1', rx: true })), qty: 14 },
    { ...(await givenProduct(owner, { barcode: 'SP2', lots: [{ qty: 4 }] })), qty: 20 },
  ];
  const contact_name = 'Công Tằng Tôn Nữ Nguyễn Thị Hoàng Phương Thảo';
  await orderOnline(owner.pharmacy.id, items, { contact_name });
  await orderOnline(owner.pharmacy.id, items, { deadline: minutesFromNow(-1) });

  const page = await open(owner, '/orders?segment=online');
  await capture(page, 'online-orders-blocked');
  await owner.send(updatePharmacy, { online_orders_on: false });
  await page.reload();
  await page.getByRole('radio', { name: say('Finished') }).click();
  await capture(page, 'online-orders-expired');
  await page.route('**/rpc/list_online_orders', (route) => route.abort());
  await page.reload();
  await capture(page, 'online-orders-error');
});
