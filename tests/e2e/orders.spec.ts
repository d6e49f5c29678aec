import { postGoodsIn } from '@contracts/goods';
import { purchaseOrderDetail, purchaseOrderTransition } from '@contracts/orders';

import { fillCatalog } from '../../dev/samples/catalog';
import { firstIndexes } from '../../dev/samples/medicines';
import { button, expect, field, loseNextReply, sheet, tab, test, text } from '../support/browser';
import { givenOrder, givenOwner, givenProduct, givenStaff, givenSupplier, sql } from '../support/given';
import { givenDelivery, receiptOf } from '../support/goods';
import { group, makeMove, sendMove } from '../support/orderScreens';
import { times } from '../support/outcomes';

const NOTE = 'Note for the pharmacy (optional)';

/** 10 × 70,000 and 6 × 50,000 at 5% off, which is 950,000. */
const givenSent = () =>
  givenDelivery(
    [
      { name: 'Oresol', price: 70_000 },
      { name: 'Vitamin C', price: 50_000 },
    ],
    [10, 6],
    'sent',
  );

test('Acceptance 7: Cancel rule', async ({ open }) => {
  const { owner, seller, order: first } = await givenSent();
  const second = await givenOrder(owner, seller, { percent: 5 });
  const pharmacy = await open(owner, '/orders?segment=orders');
  await button(pharmacy, first.number).click();
  await makeMove(pharmacy, 'Cancel order', { 'Reason (optional)': 'Đặt nhầm' });
  await expect(group(pharmacy, 'History')).toContainText(/Cancelled.*Lý Thanh Mai.*Đặt nhầm/);
  await button(pharmacy, 'Back').click();
  await expect(button(pharmacy, first.number)).toContainText('Cancelled');
  await button(pharmacy, second.number).click();
  await expect(button(pharmacy, 'Cancel order')).toBeVisible();

  const supplier = await open(seller);
  await expect(button(supplier, first.number)).toContainText('Cancelled');
  await button(supplier, second.number).click();
  await makeMove(supplier, 'Confirm order');

  await button(pharmacy, 'Back').click();
  await button(pharmacy, second.number).click();
  await expect(group(pharmacy, 'History')).toContainText(/Confirmed.*Đỗ Văn Khoa/);
  await expect(button(pharmacy, 'Cancel order')).toHaveCount(0);
});

test('a cancel that comes after the confirmation says so and shows the new state', async ({ open }) => {
  const { owner, seller, order } = await givenSent();
  const page = await open(owner, `/purchase-orders/${order.id}`);
  await button(page, 'Cancel order').click();
  await seller.send(purchaseOrderTransition, { id: order.id, to: 'confirmed' });
  await button(sheet(page), 'Cancel order').click();

  await expect(text(page, 'Someone else has just changed this order')).toBeVisible();
  await expect(group(page, 'History')).toContainText('Confirmed');
  await expect(button(page, 'Cancel order')).toHaveCount(0);
});

test('a supplier confirms part, ships and delivers, and the pharmacy sees the cut', async ({ open }) => {
  const { owner, seller, order } = await givenSent();
  await sql`update pharmacies set address = '5 Lê Lợi', phone = '0234 000 0005' where id = ${owner.pharmacy.id}`;
  const supplier = await open(seller, `/supplier/order/${order.id}`);
  await expect(group(supplier, owner.pharmacy.name)).toContainText(
    new RegExp(`0234 000 0005.*5 Lê Lợi, Phú Xuân, Huế.*${owner.pharmacy.license_no}`, 's'),
  );
  await expect(button(supplier, 'More: Vitamin C')).toBeDisabled();
  await field(supplier, 'Quantity: Vitamin C').fill('4');
  await expect(group(supplier, 'Total')).toContainText(/855,000.*as ordered.*950,000/);
  await makeMove(supplier, 'Confirm order', { [NOTE]: 'Tuần sau có thêm' });
  await makeMove(supplier, 'Ship order', { 'Driver, vehicle or time (optional)': 'Xe 75C' });
  await makeMove(supplier, 'Mark delivered');
  await expect(text(supplier, "hasn't received it into stock yet")).toBeVisible();
  expect(await sql`select from stock_movements where pharmacy_id = ${owner.pharmacy.id}`).toHaveLength(0);

  const page = await open(owner, `/purchase-orders/${order.id}`);
  await expect(group(page, 'Vitamin C')).toContainText(/200,000.*Ordered 6, confirmed 4/);
  await expect(group(page, 'Total')).toContainText(/900,000.*−45,000.*855,000.*as ordered.*950,000/);
  await expect(group(page, 'History')).toContainText(
    /Sent.*Confirmed.*Tuần sau có thêm.*Shipped.*Xe 75C.*Delivered/,
  );
  await button(page, 'Buy elsewhere').click();
  await expect(page).toHaveURL(`/compare?item=${seller.items[1].id}&qty=2`);
  await page.goBack();
  await button(page, 'Order again').click();
  await expect(field(page, 'Quantity: Vitamin C')).toHaveValue('6');
});

test('an answer outlives being offline and a restart, and a lost reply confirms once', async ({ open }) => {
  const { seller, order } = await givenSent();
  const page = await open(seller, `/supplier/order/${order.id}`);
  await button(page, 'Confirm order').click();
  await field(sheet(page), NOTE).fill('Thiếu một hộp');
  await button(sheet(page), 'Close').click();
  await page.context().setOffline(true);
  await button(page, 'Fewer: Oresol').click();
  await expect(button(page, 'Confirm order')).toBeDisabled();
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('9');

  await page.route('**/purchase_order_detail', (route) => route.abort());
  await loseNextReply(page, 'purchase_order_transition');
  await sendMove(page, 'Confirm order');
  await expect(text(sheet(page), 'No answer from the server')).toBeVisible();
  await expect(text(page, "Couldn't refresh")).toBeVisible();
  await page.unroute('**/purchase_order_detail');
  await button(sheet(page), 'Confirm order').click();

  await expect(button(page, 'Ship order')).toBeVisible();
  expect(await seller.send(purchaseOrderDetail, order)).toMatchObject({
    total: 883_500,
    trail: [{ step: 'sent' }, { step: 'confirmed', reason: 'Thiếu một hộp' }],
  });
});

test('a new order shows by itself within 30 s, and having none of it rejects it with a reason', async ({
  open,
}) => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{ name: 'Oresol' }] })]);
  const page = await open(seller, 'about:blank');
  await page.clock.install();
  await page.goto('/');
  await expect(text(page, 'No orders yet')).toBeVisible();
  const order = await givenOrder(owner, seller);
  await page.clock.fastForward(30_000);
  await expect(tab(page, 'Orders, 1')).toBeVisible();
  await page.getByRole('radio', { name: 'To confirm · 1' }).click();
  await button(page, order.number).click();

  await button(page, 'Fewer: Oresol').click();
  await button(page, 'Confirm order').click();
  await button(sheet(page), 'Reject').click();
  await expect(sheet(page)).toContainText(/Every quantity is 0.*Fill this in/);
  await field(sheet(page), 'Reason').fill('Hết hàng đến Tết');
  await button(sheet(page), 'Reject').click();
  await expect(group(page, 'Order status')).toContainText(/Rejected.*Hết hàng đến Tết/);
  await button(page, 'Back').click();
  await expect(text(page, 'No orders match')).toBeVisible();
  await expect(tab(page, 'Orders, 1')).toHaveCount(0);
});

test('staff can only receive, and both sides then see what arrived', async ({ open }) => {
  const { owner, seller, order } = await givenDelivery(
    [{ name: 'Oresol' }, { name: 'Vitamin C' }, { name: 'Berberin' }],
    [10, 6, 2],
  );
  const staff = await givenStaff(owner);
  const page = await open(staff, `/purchase-orders/${order.id}`);
  await expect(button(page, 'Receive')).toBeVisible();
  await expect(button(page, 'Order again')).toHaveCount(0);

  const product_id = (await givenProduct(owner)).id;
  const lines = [{ qty: 10, free_qty: 1 }, { qty: 5 }].map((line, place) => ({
    ...line,
    product_id,
    catalog_item_id: seller.items[place].id,
  }));
  const receipt = await staff.send(postGoodsIn, receiptOf(lines, { purchase_order_id: order.id }));
  await page.reload();
  for (const side of [page, await open(seller, `/supplier/order/${order.id}`)]) {
    await expect(group(side, 'Oresol')).toContainText(/Received 10\shộp.*Plus 1\shộp free/);
    await expect(group(side, 'Vitamin C')).toContainText('Received 5 hộp, 1 short');
    await expect(group(side, 'Berberin')).toContainText('Did not arrive');
    await expect(group(side, 'History')).toContainText(/Received into stock.*Hồ Gia Huy/);
  }
  await expect(button(page, 'Receive')).toHaveCount(0);
  await button(page, 'Open the Goods In').click();
  await expect(text(page, receipt.number)).toBeVisible();
});

test('both sides print an order, and a product named <b>=1+1 prints as that text', async ({ open }) => {
  const { owner, seller, order } = await givenDelivery([{ name: '<b>=1+1' }], [10], 'sent');
  const lines = [{ catalog_item_id: seller.items[0].id, qty: 8 }];
  await seller.send(purchaseOrderTransition, { id: order.id, to: 'confirmed', lines, reason: '<i>còn 8' });

  for (const [person, path, output] of [
    [owner, 'purchase-orders', 'Share as PDF'],
    [seller, 'supplier/order', 'Print'],
  ]) {
    const page = await open(person, `/${path}/${order.id}`);
    await button(page, 'Print or share').click();
    await button(sheet(page), output).click();
    const printed = page.locator('#printed-page').contentFrame();
    await expect(printed.locator('td')).toHaveText([
      '1',
      /^\s*<b>=1\+1/,
      'hộp',
      '10',
      '8',
      '100,000 ₫',
      '800,000 ₫',
    ]);
    await expect(printed.locator('body')).toContainText(
      new RegExp(
        `${order.number}.*${owner.pharmacy.license_no}.*0312345678.*760,000.*950,000.*<i>còn 8`,
        's',
      ),
    );
    await expect(printed.locator('b, i')).toHaveCount(0);
  }
});

test('an order of 500 lines draws only those in view, and its one cut is a tap away', async ({ open }) => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier()]);
  await fillCatalog(seller.supplier.id, firstIndexes(550), 0);
  const items = await sql`select * from catalog_items where supplier_id = ${seller.supplier.id} and in_stock`;
  const { id } = await givenOrder(owner, { ...seller, items }, { quantities: times(500, () => 5) });
  const lines = [{ catalog_item_id: items[400].id, qty: 0 }];
  await seller.send(purchaseOrderTransition, { id, to: 'confirmed', lines });

  const page = await open(owner, `/purchase-orders/${id}`);
  await expect(text(page, '500 items')).toBeVisible();
  expect(await text(page, '×').count()).toBeLessThan(40);
  await button(page, 'Show only these').click();
  await expect(group(page, items[400].name)).toContainText('Ordered 5, none available');
});
