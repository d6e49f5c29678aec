import { button, expect, field, fillIn, loseNextReply, sheet, tab, test, text } from '../support/browser';
import {
  givenOrder,
  givenOwner,
  givenStaff,
  givenSupplier,
  givenTier,
  sql,
  uniqueWord,
} from '../support/given';

const ordersOf = (owner) =>
  sql`select status, total, note from purchase_orders where pharmacy_id = ${owner.pharmacy.id} order by total`;

const placed = (page) => page.getByRole('group', { name: 'Order placed' });

/** An owner looking at her cart, which holds 10 × 100,000 at 5%. */
async function atCart(open, item = {}) {
  const owner = await givenOwner();
  const seller = await givenSupplier({ items: [{ name: 'Oresol', ...item }] });
  await givenTier(seller, owner, 5);
  const page = await open(owner, `/suppliers/${seller.supplier.id}`);
  await button(page, 'Add Oresol').click();
  await field(page, 'Quantity: Oresol').fill('10');
  await Promise.all([page.waitForResponse('**/check_carts'), button(page, 'View cart').click()]);
  return { owner, seller, page };
}

async function sendOrder(page) {
  await button(page, 'Place order').click();
  await button(sheet(page), 'Send order').click();
}

test('Acceptance 6: Supplier discount', async ({ open }) => {
  const word = uniqueWord();
  const owner = await givenOwner();
  const seller = await givenSupplier({ items: [{ name: `Dầu gió đỏ ${word}`, min_order_qty: 9 }] });
  await givenTier(seller, owner, 5);
  const page = await open(owner, '/orders', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(button(page, seller.supplier.name)).toContainText('Vàng −5%');

  await field(page, 'Search all suppliers').fill(`${word} do dau gio`);
  await button(page, 'Add Dầu gió đỏ').click();
  await button(page, 'More: Dầu gió đỏ').click();
  await button(page, 'Cart, 1').click();
  await expect(page.getByRole('group', { name: 'Total' })).toHaveText(/1,000,000\s₫.*−50,000\s₫.*950,000\s₫/);
  await field(page, 'Note for the supplier').fill('Giao buổi sáng');
  await button(page, 'Place order').click();
  await fillIn(sheet(page), { 'Delivery address': '5 Lê Lợi', "Pharmacy's phone": '0234 000 0005' });
  await button(sheet(page), 'Send order').click();

  await expect(placed(page)).toContainText(/Sent.*950,000\s₫/);
  expect(await ordersOf(owner)).toEqual([{ status: 'sent', total: 950_000, note: 'Giao buổi sáng' }]);
  expect(await sql`select address, phone from pharmacies where id = ${owner.pharmacy.id}`).toEqual([
    { address: '5 Lê Lợi', phone: '0234 000 0005' },
  ]);
  await expect(button(placed(page), 'Call')).toBeVisible();
  await button(placed(page), 'Share').click();
  await expect(text(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/Dầu gió đỏ.*10\shộp[^]*950,000/);

  await button(page, 'Done').click();
  await expect(tab(page, 'Purchase orders')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, seller.supplier.name)).toContainText(/Sent.*950,000\s₫/);
});

test('a changed price places nothing until the new total is accepted', async ({ open }) => {
  const { owner, seller, page } = await atCart(open);
  await sql`update catalog_items set price = 110000 where id = ${seller.items[0].id}`;
  await sendOrder(page);

  await expect(text(page, 'nothing was ordered')).toBeVisible();
  await expect(text(page, 'Price up from 100,000 ₫ to 110,000 ₫')).toHaveCount(1);
  await expect(text(page, 'The total was 950,000 ₫ and is now 1,045,000 ₫')).toHaveCount(1);
  expect(await ordersOf(owner)).toEqual([]);

  await sendOrder(page);
  await expect(placed(page)).toContainText('1,045,000');
  await sql`update catalog_items set price = 120000 where id = ${seller.items[0].id}`;
  await givenTier(seller, owner, 10, 'Kim cương');
  await page.reload();
  await expect(button(placed(page), 'Call')).toBeVisible();
  await expect(placed(page)).toContainText('1,045,000');
  expect(await ordersOf(owner)).toMatchObject([{ total: 1_045_000 }]);
});

test('a lost reply and a retry is one order', async ({ open }) => {
  const { owner, page } = await atCart(open);
  await page.route('**/check_carts', (route) => route.abort());
  await loseNextReply(page, 'place_purchase_order');
  await sendOrder(page);
  await expect(text(sheet(page), 'No answer from the server')).toBeVisible();

  await button(sheet(page), 'Send order').click();
  await expect(placed(page)).toContainText('950,000');
  expect(await ordersOf(owner)).toHaveLength(1);
});

test('after a lost reply and a restart, the cart finds the order that went through', async ({ open }) => {
  const { owner, page } = await atCart(open);
  await page.route('**/check_carts', (route) => route.abort());
  await loseNextReply(page, 'place_purchase_order');
  await sendOrder(page);
  await expect(text(page, "Couldn't refresh")).toBeVisible();

  await page.unroute('**/check_carts');
  await page.reload();
  await expect(placed(page)).toContainText('950,000');
  expect(await ordersOf(owner)).toHaveLength(1);
});

test('a cart changed after a lost reply shows the first order and keeps only the difference', async ({
  open,
}) => {
  const { owner, page } = await atCart(open);
  await page.route('**/check_carts', (route) => route.abort());
  await loseNextReply(page, 'place_purchase_order');
  await sendOrder(page);
  await expect(text(page, "Couldn't refresh")).toBeVisible();
  await button(sheet(page), 'Close').click();
  await page.unroute('**/check_carts');

  await field(page, 'Quantity: Oresol').fill('12');
  await sendOrder(page);
  await expect(placed(page)).toContainText('950,000');
  await expect(text(page, 'has not been ordered')).toBeVisible();
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('2');
  expect(await ordersOf(owner)).toHaveLength(1);
});

test('a line under its minimum or out of stock blocks the order and offers the fix', async ({ open }) => {
  const { seller, page } = await atCart(open, { min_order_qty: 10 });
  await button(page, 'Fewer: Oresol').click();
  await button(page, 'Place order').click();
  await expect(text(page, 'Fix the marked lines first.')).toBeVisible();
  await button(page, 'Raise to 10').click();
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('10');

  await sql`update catalog_items set in_stock = false where id = ${seller.items[0].id}`;
  await page.reload();
  await expect(text(page, 'Out of stock')).toBeVisible();
  await button(page, 'Remove', { exact: true }).click();
  await expect(text(page, 'The cart is empty')).toBeVisible();
});

test('in a catalog, the minus key at the minimum order removes the line', async ({ open }) => {
  const seller = await givenSupplier({ items: [{ name: 'Oresol', min_order_qty: 10 }] });
  const page = await open(await givenOwner(), `/suppliers/${seller.supplier.id}`);
  await button(page, 'Add Oresol').click();
  await button(page, 'Fewer: Oresol').click();

  await expect(button(page, 'Add Oresol')).toBeVisible();
});

test('a swipe removes a line, and undo brings it back with the note', async ({ open }) => {
  const { page } = await atCart(open);
  await field(page, 'Note for the supplier').fill('Gọi trước');
  const { y } = await text(page, 'Oresol', { exact: true }).boundingBox();
  await page.mouse.move(280, y + 10);
  await page.mouse.down();
  await page.mouse.move(60, y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(text(page, 'The cart is empty')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('10');
  await expect(field(page, 'Note for the supplier')).toHaveValue('Gọi trước');
});

test('offline the cart can be changed, and is ordered once back online', async ({ open }) => {
  const { owner, page } = await atCart(open);
  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await button(page, 'More: Oresol').click();
  await expect(button(page, 'Place order')).toBeDisabled();

  await page.context().setOffline(false);
  await sendOrder(page);
  await expect(placed(page)).toBeVisible();
  expect(await ordersOf(owner)).toMatchObject([{ total: 1_045_000 }]);
});

test('a cart outlives a restart and a sign-out, and another owner on the phone never sees it', async ({
  open,
}) => {
  const { owner, page } = await atCart(open);
  const partner = await givenStaff(owner);
  await sql`update profiles set role = 'owner' where id = ${partner.profile.id}`;
  const switchTo = async ({ email, password }) => {
    await page.goto('/more');
    await button(page, 'Sign out').click();
    await fillIn(page, { 'E-mail': email, Password: password });
    await button(page, 'Sign in', { exact: true }).click();
    await tab(page, 'Orders').click();
    await button(page, 'Cart').click();
  };

  await page.reload();
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('10');
  await switchTo(partner);
  await expect(text(page, 'The cart is empty')).toBeVisible();
  await switchTo(owner);
  await expect(field(page, 'Quantity: Oresol')).toHaveValue('10');
});

test('placing all orders sends those whose terms stand and keeps the other', async ({ open }) => {
  const word = uniqueWord();
  const owner = await givenOwner();
  const changing = await givenSupplier({ items: [{ name: `${word} A` }] });
  const steady = await givenSupplier({ items: [{ name: `${word} B`, price: 30_000 }] });
  await givenOrder(owner, steady, { quantities: [9] });
  const page = await open(owner, '/orders');
  await field(page, 'Search all suppliers').fill(word);
  await button(page, `Add ${word} A`).click();
  await button(page, `Add ${word} B`).click();
  await Promise.all([page.waitForResponse('**/check_carts'), button(page, 'Cart, 2').click()]);

  await button(page, 'Place all orders').click();
  await expect(text(sheet(page), 'Nhà thuốc Hoa Sen')).toBeVisible();
  await expect(field(page, 'Delivery address')).toHaveCount(0);
  await givenTier(changing, owner, 2.5);
  await button(sheet(page), 'Send 2 orders').click();
  await expect(text(page, "its order wasn't placed")).toBeVisible();
  await expect(placed(page)).toContainText(steady.supplier.name);

  await button(page, 'Place order').click();
  await expect(text(sheet(page), 'Your discount has changed from 0% to 2.5%')).toBeVisible();
  await button(sheet(page), 'Send order').click();
  await expect(placed(page)).toHaveCount(2);
  expect((await ordersOf(owner)).map(({ total }) => total)).toEqual([30_000, 97_500, 270_000]);
});

test('staff see deliveries and online orders, and cannot reach the cart', async ({ open }) => {
  const page = await open(await givenStaff(await givenOwner()), '/orders?segment=suppliers');
  await expect(text(page, 'No deliveries to receive')).toBeVisible();
  await expect(tab(page, 'Suppliers')).toHaveCount(0);
  await expect(button(page, 'Cart')).toHaveCount(0);

  await tab(page, 'Online').click();
  await expect(page).toHaveURL(/segment=online/);
  await page.reload();
  await expect(tab(page, 'Online')).toHaveAttribute('aria-selected', 'true');
  await page.goto('/cart');
  await expect(page).toHaveURL(/home/);
});
