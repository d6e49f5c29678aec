import { randomUUID } from 'node:crypto';

import { capture, test } from './capture';
import { goOffline } from '../support/counter';
import { givenOwner } from '../support/given';

const PATHS = {
  'products-list': '/stock',
  'products-warnings': '/warnings',
  'goods-in-history': '/goods-in',
  'goods-in-receiving': `/goods-in/new?order=${randomUUID()}`,
  'goods-in-detail': `/goods-in/${randomUUID()}`,
  'goods-out-history': '/goods-out',
  'goods-out-detail': `/goods-out/${randomUUID()}`,
  'checks-history': '/stock-checks',
  'checks-counting': '/stock-checks/new',
  sell: '/sell',
  'sales-receipt': `/sales/${randomUUID()}`,
  'flagged-sale': `/flagged/${randomUUID()}`,
};

// The queue screen reads nothing from the server, so a phone opened there has no copy of the stock.
const START_PATH = '/queue';

async function captureScreens(page, state) {
  for (const [name, path] of Object.entries(PATHS)) {
    await page.goto(path);
    await capture(page, `${name}-${state}`);
  }
}

test('stock and selling screens when the first load fails', async ({ open }) => {
  const page = await open(await givenOwner(), START_PATH);
  await page.route('**/rpc/*', (route) => route.abort());
  await captureScreens(page, 'load-error');
});

test('stock and selling screens first opened offline', async ({ open }) => {
  const page = await open(await givenOwner(), START_PATH);
  await goOffline(page);
  await captureScreens(page, 'load-offline');
});
