import { capture, say, test } from './capture';
import { button, expect, sheet, tab, text } from '../support/browser';
import { givenOrder, givenOwner, givenTier, inDays, sql, uniqueWord } from '../support/given';
import { boxOf, givenStocked, givenWholesaler, uniqueRegNo } from '../support/restock';

const LONG_NAME = 'Viên nén bao phim Amoxicilin và Acid Clavulanic Sen Trắng Đặc Biệt 875mg/125mg';

const pressFor = (scope, message, name = '') => button(scope, say(message, { name })).first().click();

/** The list draws only what is near the view, so it is scrolled until the message is drawn. */
async function scrollTo(page, message) {
  await page.mouse.move(190, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(text(page, say(message), { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await text(page, say(message), { exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('restock and compare', async ({ open, demo }) => {
  const page = await open(demo.owner, '/restock');
  await capture(page, 'restock');
  await pressFor(page, 'Other offers: {name}');
  await capture(page, 'compare-for-restock');
  await scrollTo(page, 'Linked items');
  await capture(page, 'compare-links');
  await button(page, say('Back'), { exact: true }).click();
  await scrollTo(page, 'Not linked to a supplier yet');
  await capture(page, 'restock-unlinked');
  await page.context().setOffline(true);
  await tab(page, '30').click();
  await capture(page, 'restock-offline');
});

test('restocking with nothing to do, and with long names and trouble', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/restock');
  await capture(page, 'restock-empty');

  const same = { name: LONG_NAME, reg_no: uniqueRegNo(), maker: 'Dược Sen Trắng' };
  const strips = `Bổ gan ${uniqueWord()}`;
  const seller = await givenWholesaler(
    [
      boxOf(14, { ...same, price: 98_000_000, min_order_qty: 5 }),
      boxOf(10, { in_stock: false }),
      boxOf(20, { name: 'Oresol' }),
    ],
    { name: 'Công ty Cổ phần Dược phẩm và Thiết bị y tế Đồng bằng Sông Hậu' },
  );
  await givenWholesaler([
    boxOf(10, { ...same, price: 72_000_000 }),
    same,
    boxOf(20, { ...same, price: 120_000_000, in_stock: false }),
    boxOf(60, { name: strips }),
  ]);
  await givenTier(seller, owner, 7.5);
  const [dear, gone, plain] = seller.items;
  await givenStocked(owner, {
    name: 'Amox Clav 1g',
    sold: 900,
    items: [dear],
    lots: [{ qty: 140, expiry: inDays(1) }],
  });
  await givenStocked(owner, { name: 'Berberin 50mg', min_stock: 40, left: 12, items: [gone] });
  await givenStocked(owner, { name: 'Oresol', estimated_daily_use: 0.4, items: [plain] });
  const unlinked = await givenStocked(owner, { name: strips, unit: 'vỉ' });
  const late = await givenOrder(owner, seller, { quantities: [5], percent: 7.5 });
  await sql`update purchase_orders set created_at = now() - interval '12 days' where id = ${late.id}`;

  await page.reload();
  await pressFor(page, 'Skip {name}', 'Oresol');
  await capture(page, 'restock-long');
  await scrollTo(page, 'Not in stock at any supplier');
  await capture(page, 'restock-sold-out');
  await button(page, say('Add all')).click();
  await button(page, LONG_NAME).first().click();
  await capture(page, 'compare-from-cart');
  await scrollTo(page, 'Linked items');
  await capture(page, 'compare-unknown-size');

  await page.goto(`/compare?product=${unlinked.id}`);
  await capture(page, 'compare-unlinked');
  await page.context().setOffline(true);
  await capture(page, 'compare-offline');
  await page.context().setOffline(false);
  await pressFor(page, 'Link {name}', strips);
  await expect(sheet(page)).toBeVisible();
  await capture(page, 'compare-conversion');
  await page.goto(`/compare?product=${late.id}`);
  await capture(page, 'compare-error');
  await page.route('**/restock_suggestions', (route) => route.abort());
  await page.goto('/restock');
  await capture(page, 'restock-error');
});
