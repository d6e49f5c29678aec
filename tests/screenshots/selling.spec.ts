import { postSale } from '@contracts/sales';
import { updateMember } from '@contracts/settings';
import { postStockCheck } from '@contracts/stockChecks';

import { capture, say, test as base } from './capture';
import { button, expect, field, sheet, tab, text } from '../support/browser';
import { cameraFixture } from '../support/camera';
import { counterOn, goOffline, storeCart } from '../support/counter';
import { givenOwner, givenProduct, givenStaff, inDays } from '../support/given';
import { countOf } from '../support/goods';
import { lineOf, minutesAgo, queuedSaleOf, sell } from '../support/sales';

const test = base.extend(cameraFixture);

const LONG_NAME = 'Thuốc bột pha hỗn dịch uống Amoxicillin 875mg và Acid clavulanic 125mg hương cam';
const PACKS = [
  { name: 'vỉ', size: 10, price: 7_000, barcode: 'VI-PARA' },
  { name: 'hộp', size: 100, price: 65_000 },
];

const setQty = (page, name, qty) => field(page, say('Quantity: {name}', { name })).fill(String(qty));

test('a sale, from scan to receipt', async ({ open, camera }) => {
  const owner = await givenOwner({ address: '12 Lê Lợi', phone: '0234 000 0012' });
  await givenProduct(owner, {
    sell_price: 700,
    maker: 'Dược Núi Xanh',
    packs: PACKS,
    lots: [{ lot_no: '120325', qty: 480, expiry: '2038-03-31' }],
  });
  await givenProduct(owner, { name: 'Amoxicillin 500mg', rx: true, sell_price: 1_500, lots: [{ qty: 386 }] });
  const page = await open(owner, '/sell', { on: await camera('VI-PARA', 'code128') });
  const counter = counterOn(page, say);
  await setQty(page, 'Paracetamol 500mg', 2);
  await counter.add('Amoxicillin');
  await setQty(page, 'Amoxicillin 500mg', 14);
  await button(page, /^Paracetamol/).click();
  await capture(page, 'sell-cart');

  await button(page, say('Cart discount')).click();
  await field(sheet(page), say('Discount value')).fill('2k');
  await capture(page, 'sell-discount');
  await button(sheet(page), say('Apply')).click();
  await counter.payButton.click();
  await page.getByRole('checkbox').click();
  await field(sheet(page), say('Cash received')).fill('50k');
  await capture(page, 'sell-payment');
  await counter.complete();
  await expect(counter.receipt).toBeVisible();
  await capture(page, 'sell-receipt');
});

test('the counter and past sales of a busy pharmacy', async ({ open, demo }) => {
  const page = await open(demo.owner, '/sell');
  await expect(text(page, say('Best sellers'))).toBeVisible();
  await capture(page, 'sell-best-sellers');
  await field(page, say('Name or barcode')).fill('500');
  await capture(page, 'sell-search');
  await field(page, say('Name or barcode')).fill('a');
  const seeAllButton = button(page, new RegExp(say('See all {count} results', { count: '\\d+' })));
  await seeAllButton.scrollIntoViewIfNeeded();
  await capture(page, 'sell-search-end');
  await seeAllButton.click();
  await capture(page, 'sell-search-all');
  await button(page, say('Sales history')).click();
  await capture(page, 'sales-history');
  await button(page, new RegExp(`HD-.*${say('Voided')}`))
    .first()
    .click();
  await capture(page, 'sales-voided');
  await page.goto('/flagged');
  await capture(page, 'flagged-list');
  await button(page, say('Flagged sale')).click();
  await capture(page, 'flagged-sale');
  await button(page, say('Post it')).click();
  await capture(page, 'flagged-post');
});

test('a restored cart with an added line', async ({ open }) => {
  const owner = await givenOwner();
  const restoredProduct = await givenProduct(owner, { lots: [{ qty: 9 }] });
  await givenProduct(owner, { name: 'Vitamin C 500mg', lots: [{ qty: 9 }] });
  const page = await open(owner, '/sell');
  await storeCart(page, owner, [restoredProduct]);
  await capture(page, 'sell-cart-restored');
  await counterOn(page, say).add('Vitamin');
  await capture(page, 'sell-cart-restored-and-added');
});

test('long names and large totals, offline', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner, {
    name: LONG_NAME,
    rx: true,
    sell_price: 9_876_500,
    packs: PACKS,
    lots: [{ qty: 90 }, { qty: 60, expiry: inDays(500) }],
  });
  await givenProduct(owner, { lots: [{ qty: 9 }] });
  const page = await open(owner, '/sell');
  const counter = counterOn(page, say);
  await button(page, say('Fold the camera away')).click();
  await expect(button(page, LONG_NAME)).toBeVisible();
  await goOffline(page);
  await counter.sellOne('Paracetamol');
  await capture(page, 'sell-receipt-queued');
  await counter.add('Thuốc bột');
  await setQty(page, LONG_NAME, 200);
  await capture(page, 'sell-cart-short');

  await setQty(page, LONG_NAME, 150);
  await counter.payButton.click();
  await page.getByRole('checkbox').click();
  await capture(page, 'sell-payment-long');
  await counter.complete();
  await button(page, say('View'), { exact: true }).click();
  await capture(page, 'queue');
  await button(page, new RegExp(`${LONG_NAME}.*HD-`)).click();
  await capture(page, 'sales-receipt-queued');
  await page.goto('/sales');
  await capture(page, 'sales-history-offline');
});

test('voiding after a count, and other flagged work', async ({ open }) => {
  const owner = await givenOwner();
  const [staff, product] = await Promise.all([
    givenStaff(owner),
    givenProduct(owner, { lots: [{ qty: 50 }] }),
  ]);
  const sale = await sell(staff, [lineOf(product, 20, { discount: 1_000 })], { discount: 500 });
  await owner.send(postStockCheck, countOf([[product.lots[0], 50, -1]]));
  const page = await open(owner, `/sales/${sale.id}`);
  await capture(page, 'sales-receipt');
  await button(page, say('Void sale')).click();
  await capture(page, 'sales-void');

  await owner.send(updateMember, { id: staff.profile.id, active: false });
  const count = { ...countOf([[product.lots[0], 48]]), queued: true, pharmacy_id: owner.pharmacy.id };
  await page.goto(`/flagged/${(await staff.send(postStockCheck, count)).id}`);
  await capture(page, 'flagged-stock-check');
  const underpriced = queuedSaleOf(owner, minutesAgo(0), [lineOf(product, 2, { price: 500 })]);
  await page.goto(`/flagged/${(await owner.send(postSale, underpriced)).id}`);
  await button(page, say('Dismiss it')).click();
  await capture(page, 'flagged-dismiss');
});

test('with nothing to show, and when the server fails', async ({ open }) => {
  const page = await open(await givenOwner(), '/sell');
  await capture(page, 'sell-empty');
  for (const [path, name] of [
    ['/sales', 'sales-history'],
    ['/queue', 'queue'],
    ['/flagged', 'flagged-list'],
  ]) {
    await page.goto(path);
    await capture(page, `${name}-empty`);
  }
  await page.route('**/rpc/{flagged_work,sales_history}', (route) => route.abort());
  await tab(page, say('Dismissed')).click();
  await capture(page, 'flagged-list-error');
  await page.goto('/sales');
  await capture(page, 'sales-history-error');
});
