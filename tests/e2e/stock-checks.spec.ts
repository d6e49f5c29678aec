import { button, expect, sheet, tab, text } from '../support/browser';
import { test } from '../support/camera';
import { goOffline, goOnline } from '../support/counter';
import { reserve, tapOut } from '../support/counting';
import { givenOwner, givenProduct, givenStaff, onHand } from '../support/given';
import { takeOut } from '../support/goods';
import { times } from '../support/outcomes';

const barcode = '8935001200017';
const lotsOf20 = (count) => times(count, (place) => ({ qty: 20, expiry: `209${place}-03-31` }));

const row = (page, lotNo) => button(page, `Lot ${lotNo}`);
const figures = (system, counted, gap) => `System${system}Counted${counted}Gap${gap}`;

async function finish(page) {
  await button(sheet(page), 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function count(page, lotNo, number) {
  await row(page, lotNo).click();
  await tapOut(page, number);
  await finish(page);
}

async function post(page) {
  await button(page, 'Review').click();
  await button(page, 'Post stock check').click();
}

test('counts in packs and units survive a restart and post at their own moments; blank is not zero', async ({
  open,
}) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: lotsOf20(4),
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
  });
  const page = await open(await givenStaff(owner), '/stock-checks');
  await button(page, 'Start counting').click();

  await row(page, 'L01').click();
  await tapOut(page, 8);
  await tapOut(page, 1, 'vỉ');
  await button(page, 'Next lot').click();
  await tapOut(page, 7);
  await button(page, 'Erase a digit').click();
  await button(page, 'Next lot').click();
  await tapOut(page, 0);
  await finish(page);
  await Promise.all([takeOut(owner, product.lots[0], 3), takeOut(owner, product.lots[3], 3)]);

  await page.reload();
  await expect(text(page, '2 of 4 lots counted')).toBeVisible();
  await expect(row(page, 'L02')).toContainText(figures('20 viên', '–', '–'));
  await row(page, 'L01').click();
  await expect(sheet(page)).toContainText('This lot has changed since.');
  await finish(page);
  await expect(row(page, 'L01')).toContainText(figures('20 viên', '18 viên', '−2'));
  await count(page, 'L04', 18);

  await button(page, 'Review').click();
  await expect(page.getByRole('group', { name: 'Gap at cost' })).toHaveText(
    'Shortage−13,200 ₫Surplus+600 ₫Gap at cost−12,600 ₫',
  );
  await button(page, 'Post stock check').click();
  await expect(page.getByRole('heading', { name: 'KK-000001' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Gap at cost' })).toContainText('−12,600 ₫');
  expect(await onHand(product)).toEqual({ L01: 15, L02: 20, L03: 0, L04: 18 });
});

test('a count below what is reserved comes back naming the order, and the rest post', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { barcode, lots: lotsOf20(3) });
  const order = await reserve(owner, product, 5);
  const page = await open(owner, '/stock-checks');
  await button(page, 'Start counting').click();
  await count(page, 'L01', 4);
  await count(page, 'L02', 19);
  await count(page, 'L03', 20);
  await post(page);

  await expect(text(page, `The count of 4 viên doesn't cover online order ${order}.`)).toBeVisible();
  await expect(row(page, 'L03')).toHaveCount(0);
  await tab(page, 'All').click();
  await expect(row(page, 'L03')).toContainText('No gap');
  expect(await onHand(product)).toEqual({ L01: 20, L02: 19, L03: 20 });

  await button(page, 'Back').click();
  await expect(button(page, 'KK-000001')).toContainText('1 lot adjusted');
  await button(page, 'Recount').click();
  await expect(button(page, 'Paracetamol')).toContainText(order);
  await count(page, 'L01', 9);
  await post(page);
  await expect(page.getByRole('heading', { name: 'KK-000002' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'KK-000002')).toBeVisible();
  await expect(button(page, 'Recount')).toHaveCount(0);
  expect(await onHand(product)).toEqual({ L01: 9, L02: 19, L03: 20 });
});

test('a count made offline syncs on reconnect, against the stock of its own moment', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: lotsOf20(2) });
  const page = await open(owner, '/stock-checks/new');
  await expect(row(page, 'L01')).toBeVisible();
  await goOffline(page);
  await count(page, 'L01', 18);
  await count(page, 'L02', 2);
  await post(page);
  await expect(text(page, '1 item waiting to sync')).toBeVisible();
  await expect(button(page, 'Start counting')).toBeVisible();
  await Promise.all(product.lots.map((lot) => takeOut(owner, lot, 3)));

  await goOnline(page);
  await expect(button(page, 'KK-000001')).toBeVisible({ timeout: 30_000 });
  expect(await onHand(product)).toEqual({ L01: 15, L02: 17 });
  await button(page, 'Recount').click();
  await expect(row(page, 'L02')).toContainText('The count of 2 viên conflicts with later changes');
});

test("a barcode shows its product's lots, and a GS1 code opens its own, even an empty one", async ({
  open,
  camera,
}) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { barcode, lots: lotsOf20(3) });
  await givenProduct(owner, { name: 'Berberin', lots: [{ qty: 5, lot_no: 'B7' }] });
  await takeOut(owner, product.lots[2], 20);
  const on = await camera(`(01)0${barcode}(10)L03`, 'gs1datamatrix');
  const page = await open(owner, '/stock-checks/new', { on });
  await expect(text(page, '0 of 3 lots counted')).toBeVisible();

  await page.getByRole('searchbox').pressSequentially(`${barcode}\n`);
  await expect(button(page, 'Paracetamol')).toHaveCount(3);
  await expect(button(page, 'Berberin')).toHaveCount(0);
  await button(page, 'Scan a code').click();
  await expect(sheet(page)).toContainText('Lot L03');
  await tapOut(page, 2_000_000);
  await expect(sheet(page)).toContainText('A quantity must be from 0 to 1,000,000.');
  await button(page, 'Blank').click();
  await tapOut(page, 6);
  await button(sheet(page), 'Close').click();
  await post(page);
  await expect.poll(() => onHand(product)).toEqual({ L01: 20, L02: 20, L03: 6 });
});

test('counts are discarded only when asked twice, and never because the phone is full', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: lotsOf20(1) });
  const page = await open(owner, '/stock-checks/new');
  await count(page, 'L01', 81);
  await button(page, 'Discard the counts').click();
  await button(sheet(page), 'Discard the counts').click();
  await expect(text(page, '0 of 1 lot counted')).toBeVisible();
  await count(page, 'L01', 18);

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/queue/')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await post(page);
  await expect(page.getByRole('alert')).toContainText('nothing was recorded');
  await page.reload();
  await button(page, 'Post stock check').click();
  await expect(page.getByRole('heading', { name: 'KK-000001' })).toBeVisible();
  expect(await onHand(product)).toEqual({ L01: 18 });
});
