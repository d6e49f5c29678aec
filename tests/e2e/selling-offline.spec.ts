import { postGoodsIn } from '@contracts/goods';
import { postSale } from '@contracts/sales';
import { updateMember } from '@contracts/settings';

import { button, expect, field, fillIn, sheet, tab, text } from '../support/browser';
import { test } from '../support/camera';
import { counterOn, goOffline, goOnline, salesOf } from '../support/counter';
import { givenOwner, givenProduct, givenStaff, onHand, sql } from '../support/given';
import { receiptOf } from '../support/goods';
import { lineOf, minutesAgo, queuedSaleOf, sell } from '../support/sales';

const NAME = 'Paracetamol 500mg';
const POST_SALE = '**/functions/v1/post_sale';
const WITHIN_30_S = { timeout: 30_000 };

const flagsOf = (owner) =>
  sql`select code, status from flagged_commands where pharmacy_id = ${owner.pharmacy.id}`;
const stored = (page, folder) =>
  page.evaluate((name) => Object.keys(localStorage).filter((key) => key.includes(`/${name}`)), folder);

/** A seller at the counter, whose phone has saved its copy of one product. */
async function givenCounter(open, qty = 5) {
  const owner = await givenOwner();
  const [staff, product] = await Promise.all([givenStaff(owner), givenProduct(owner, { lots: [{ qty }] })]);
  const page = await open(staff, '/sell');
  await expect.poll(() => stored(page, 'cursor')).toHaveLength(1);
  return { owner, staff, product, page, counter: counterOn(page) };
}

test('Acceptance 9: Offline sale', async ({ open, camera }) => {
  const owner = await givenOwner();
  const { barcode } = await givenProduct(owner, {
    barcode: '8935001200017',
    sell_price: 47_500,
    lots: [{ qty: 5 }],
  });
  const page = await open(owner, '/sell', { on: await camera(barcode) });
  const counter = counterOn(page);
  await expect(counter.payButton).toBeVisible();
  await goOffline(page);
  await counter.pay();
  await expect(counter.receipt).toContainText('Queued');
  await expect(text(page, '1 item waiting to sync')).toBeVisible();
  const number = await text(counter.receipt, /^HD-/).innerText();
  expect(await salesOf(owner)).toEqual([]);

  await goOnline(page);
  await expect(counter.receipt).toContainText('Synced', WITHIN_30_S);
  expect(await salesOf(owner)).toMatchObject([{ number, total: 47_500 }]);

  await tab(page, 'Reports').click();
  await expect(page.getByRole('group', { name: 'Takings' })).toContainText(/1 sale\s*47,500/);
});

test('a queued sale counts against stock on its phone', async ({ open }) => {
  const { page, counter } = await givenCounter(open, 1);
  await goOffline(page);
  await counter.sellOne(NAME);

  await counter.add(NAME);

  await expect(text(page, 'Not enough stock: 0 viên available.')).toBeVisible();
});

test('three sales queued, the first reply lost, the app restarted: the server ends with three, in order', async ({
  open,
}) => {
  const { owner, product, page, counter } = await givenCounter(open, 3);
  await goOffline(page);
  for (let sales = 0; sales < 3; sales++) await counter.sellOne(NAME);
  await button(page, 'View', { exact: true }).click();
  await expect(text(page, /^HD-/)).toHaveCount(3);
  const numbers = await text(page, /^HD-/).allInnerTexts();

  await page.route(POST_SALE, (route) => route.fetch().then(() => route.abort()));
  await goOnline(page);
  await expect.poll(() => salesOf(owner)).toHaveLength(1);
  await goOffline(page);
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(text(page, /^HD-/)).toHaveCount(3);
  await goOnline(page);

  await expect(text(page, 'Everything has synced')).toBeVisible(WITHIN_30_S);
  expect((await salesOf(owner)).map(({ number }) => number)).toEqual(numbers);
  expect(await onHand(product)).toEqual({ L01: 0 });
  expect([await flagsOf(owner), await stored(page, 'queue')]).toEqual([[], []]);
});

test('expired token, cold start offline, a sale, reconnect after 26 s: synced and not flagged', async ({
  open,
}) => {
  const { owner, staff, page, counter } = await givenCounter(open);
  await goOffline(page);
  await page.evaluate((key) => {
    localStorage[key] = JSON.stringify({
      ...JSON.parse(localStorage[key]),
      access_token: 'expired',
      expires_at: 1,
    });
  }, 'senkho/v1/tokens');
  await page.reload();
  // The SDK gives up on a refresh after 25 s of real tries, so the outage has to last longer.
  const outage = page.waitForTimeout(26_000);
  await counter.sellOne(NAME);
  await outage;
  await expect(counter.receipt).toContainText('Queued');

  await goOnline(page);
  await expect(counter.receipt).toContainText('Synced', WITHIN_30_S);
  expect(await salesOf(owner)).toMatchObject([{ user_id: staff.profile.id }]);
  expect(await flagsOf(owner)).toEqual([]);
});

test("4 of 5 sold offline and 3 elsewhere: stock stays 2, and the owner's phone shows the flagged sale", async ({
  open,
}) => {
  const { owner, staff, product, page, counter } = await givenCounter(open);
  await goOffline(page);
  await counter.add(NAME);
  await field(page, `Quantity: ${NAME}`).fill('4');
  await counter.pay();
  await expect(counter.receipt).toContainText('Queued');
  await sell(owner, [lineOf(product, 3)]);
  await goOnline(page);
  await expect(counter.receipt).toContainText('Flagged', WITHIN_30_S);
  expect(await onHand(product)).toEqual({ L01: 2 });

  const ownersPhone = await open(owner, '/warnings');
  await button(ownersPhone, 'Flagged sale').click();
  await expect(text(ownersPhone, '4 viên × 1,000')).toBeVisible();
  await button(ownersPhone, 'Post it').click();
  await button(sheet(ownersPhone), 'Post it').click();
  await expect(sheet(ownersPhone)).toContainText('4 viên needed, 2 viên available');
  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id }]));
  await button(sheet(ownersPhone), 'Post it').click();

  await expect(text(ownersPhone, 'An owner posted it')).toBeVisible();
  expect(await salesOf(owner)).toMatchObject([{ user_id: staff.profile.id, total: 4_000 }, { total: 3_000 }]);
});

test('the owner dismisses a flagged sale with a reason', async ({ open }) => {
  const owner = await givenOwner();
  const lines = [lineOf(await givenProduct(owner, { lots: [{ qty: 5 }] }), 1, { price: 1 })];
  await owner.send(postSale, queuedSaleOf(owner, minutesAgo(5), lines));
  const page = await open(owner, '/flagged');
  await button(page, 'Flagged sale').click();
  await expect(text(page, 'Price now: 1,000')).toBeVisible();
  await button(page, 'Dismiss it').click();
  await field(sheet(page), 'Reason').fill('Bán thử');
  await button(sheet(page), 'Dismiss it').click();

  await expect(text(page, /Dismissed on .*: Bán thử/)).toBeVisible();
  expect(await salesOf(owner)).toEqual([]);
});

test('with no answer in 3 s the receipt is queued, and a refusal after that is flagged, not dropped', async ({
  open,
}) => {
  const { owner, product, page, counter } = await givenCounter(open, 1);
  const held = new Promise((resolve) => page.route(POST_SALE, resolve, { times: 1 }));
  await counter.sellOne(NAME);
  await expect(counter.receipt).toContainText('Queued');
  await sell(owner, [lineOf(product, 1)]);
  await (await held).continue();

  await expect(counter.receipt).toContainText('Flagged', WITHIN_30_S);
  expect(await flagsOf(owner)).toEqual([{ code: 'short_stock', status: 'open' }]);
});

test('when the phone cannot save, nothing is sent, there is no receipt and the cart stays', async ({
  open,
}) => {
  const { owner, page, counter } = await givenCounter(open);
  await counter.add(NAME);
  await page.evaluate(() => {
    localStorage.filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await counter.pay();
  await expect(text(page, "Couldn't save to this phone, so nothing was recorded.")).toBeVisible();
  await expect(counter.receipt).toHaveCount(0);
  expect(await salesOf(owner)).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await counter.pay();
  await expect(counter.receipt).toContainText('Synced');
  expect(await salesOf(owner)).toMatchObject([{ total: 1_000 }]);
});

test('the queue outlives sign-out, waits while another is signed in, and arrives though its seller was removed', async ({
  open,
}) => {
  const { owner, staff, page, counter } = await givenCounter(open);
  const signIn = async ({ email, password }) => {
    await fillIn(page, { 'E-mail': email, Password: password });
    await button(page, 'Sign in', { exact: true }).click();
  };
  await goOffline(page);
  await counter.sellOne(NAME);
  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await stored(page, 'stock')).toEqual([]);

  await goOnline(page);
  await signIn(owner);
  await tab(page, 'Sell').click();
  await counter.sellOne(NAME);
  await expect(counter.receipt).toContainText('Synced');
  expect(await salesOf(owner)).toHaveLength(1);
  expect(await stored(page, 'queue')).toHaveLength(1);

  await owner.send(updateMember, { id: staff.profile.id, active: false });
  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await signIn(staff);
  await expect.poll(() => flagsOf(owner)).toEqual([{ code: 'author_removed', status: 'open' }]);
  await expect.poll(() => stored(page, 'queue')).toEqual([]);
});
