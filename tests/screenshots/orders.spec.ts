import { postGoodsIn } from '@contracts/goods';
import { purchaseOrderTransition } from '@contracts/orders';

import { capture, say, test } from './capture';
import { button, expect, field, sheet } from '../support/browser';
import { givenOrder, givenOwner, givenProduct, givenSupplier, givenTier } from '../support/given';
import { BOX_OF_100, receiptOf } from '../support/goods';
import { times } from '../support/outcomes';

const LONG_NAME = 'Dung dịch nhỏ mắt Natri Hyaluronat và Cloramphenicol Sen Trắng Đặc Biệt 0,18%/5ml';

const press = (scope, message) => button(scope, say(message), { exact: true }).first().click();

async function captureSheet(page, opener, name) {
  await press(page, opener);
  await capture(page, name);
  await press(sheet(page), 'Close');
}

/** Opens the newest order of the list that has this pill. */
async function captureOrder(page, pill, name) {
  await button(page, /DH-/)
    .filter({ hasText: say(pill) })
    .first()
    .click();
  await expect(button(page, say('Print or share'))).toBeVisible();
  await capture(page, name);
}

async function captureEnd(page, name) {
  await page.getByRole('group', { name: say('History') }).scrollIntoViewIfNeeded();
  await capture(page, name);
}

test("the pharmacy's orders", async ({ open, demo }) => {
  const page = await open(demo.owner, '/orders?segment=orders');
  await capture(page, 'orders-list');
  await captureOrder(page, 'Sent', 'order-sent');
  await captureSheet(page, 'Cancel order', 'order-cancel');
  await captureSheet(page, 'Print or share', 'order-share');
  await press(page, 'Back');
  await captureOrder(page, 'Shipped', 'order-shipped');
  await captureEnd(page, 'order-shipped-end');

  for (const [filter, pill, name] of [
    ['Rejected', 'Rejected', 'order-rejected'],
    ['Confirmed', 'Overdue', 'order-overdue'],
    ['Delivered', 'Not received yet', 'order-delivered'],
  ]) {
    await press(page, 'Back');
    await page.getByRole('radio', { name: say(filter) }).click();
    await captureOrder(page, pill, name);
  }
  await page.route('**/purchase_order_detail', (route) => route.abort());
  await page.reload();
  await capture(page, 'order-error');
});

test('an order list that is empty, offline or fails to load', async ({ open }) => {
  const page = await open(await givenOwner(), '/orders?segment=orders');
  await capture(page, 'orders-empty');
  await page.route('**/list_purchase_orders', (route) => route.abort());
  await page.reload();
  await capture(page, 'orders-error');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: say('To receive') }).click();
  await capture(page, 'orders-offline');
});

test("the supplier's orders", async ({ open, demo }) => {
  const page = await open(demo.supplier);
  await capture(page, 'incoming-list');
  await captureOrder(page, 'Confirmed', 'incoming-confirmed');
  await captureSheet(page, 'Ship order', 'incoming-ship');
  await press(page, 'Back');
  await captureOrder(page, 'Shipped', 'incoming-shipped');
  await captureSheet(page, 'Mark delivered', 'incoming-deliver');
  await press(page, 'Back');

  await captureOrder(page, 'To confirm', 'incoming-new');
  await button(page, say('Fewer: {name}', { name: '' }))
    .first()
    .click();
  await captureEnd(page, 'incoming-cut');
  await captureSheet(page, 'Confirm order', 'incoming-confirm');
  await captureSheet(page, 'Reject', 'incoming-reject');
  await page.context().setOffline(true);
  await capture(page, 'incoming-offline');
});

test('a long order with long names and a ten-digit total, received short', async ({ open }) => {
  const owner = await givenOwner({ name: 'Nhà thuốc Đông Tây y Gia truyền Phúc Lộc Thọ Khang Ninh số 12' });
  const seller = await givenSupplier({
    name: 'Công ty Cổ phần Dược phẩm và Thiết bị Y tế Đồng bằng Sông Cửu Long',
    items: [
      { ...BOX_OF_100, name: LONG_NAME, maker: 'Xí nghiệp Dược phẩm Sen Trắng', price: 1_250_000 },
      ...times(9, (place) => ({ ...BOX_OF_100, name: `Vitamin B${place + 1}` })),
    ],
  });
  const incoming = await open(seller);
  await capture(incoming, 'incoming-empty');

  await givenTier(seller, owner, 2.5);
  const { id } = await givenOrder(owner, seller, {
    quantities: [4_000, ...times(9, () => 10)],
    percent: 2.5,
  });
  await incoming.goto(`/supplier/order/${id}`);
  await field(incoming, say('Quantity: {name}', { name: LONG_NAME })).fill('2500');
  await capture(incoming, 'incoming-long');

  const lines = [2_500, 0, 10].map((qty, place) => ({ catalog_item_id: seller.items[place].id, qty }));
  await seller.send(purchaseOrderTransition, { id, to: 'confirmed', lines });
  await seller.send(purchaseOrderTransition, { id, to: 'shipped' });
  const product_id = (await givenProduct(owner)).id;
  const arrived = [
    { ...lines[0], product_id, qty: 2_400 },
    { ...lines[2], product_id, free_qty: 1 },
  ];
  await owner.send(postGoodsIn, receiptOf(arrived, { purchase_order_id: id }));

  const page = await open(owner, `/purchase-orders/${id}`);
  await capture(page, 'order-long');
  await page
    .getByRole('group', { name: 'Vitamin B1' })
    .evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await capture(page, 'order-received-lines');
});
