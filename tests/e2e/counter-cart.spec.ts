import { button, expect, field, tab, text, test } from '../support/browser';
import { counterOn, storeCart } from '../support/counter';
import { givenOwner, givenProduct, inDays } from '../support/given';
import { times } from '../support/outcomes';

/** Opens a cart with one of each product from "Thuốc A" on, at 1,000 ₫ each. "Vitamin C" is also in stock. */
async function openCart(open, lineCount, lot = { qty: 5 }) {
  const owner = await givenOwner();
  const names = times(lineCount, (index) => `Thuốc ${String.fromCharCode(65 + index)}`);
  const products = await Promise.all(names.map((name) => givenProduct(owner, { name, lots: [lot] })));
  await givenProduct(owner, { name: 'Vitamin C', lots: [lot] });
  const page = await open(owner, '/sell');
  await storeCart(page, owner, products);
  await expect(counterOn(page).payButton).toBeEnabled();
  return page;
}

test('restored and added lines are listed once each, newest first', async ({ open }) => {
  const page = await openCart(open, 3);
  await counterOn(page).add('Vitamin C');
  await counterOn(page).add('Thuốc B');

  await expect(page.getByRole('group')).toHaveText([/^Thuốc B/, /^Vitamin C/, /^Thuốc C/, /^Thuốc A/]);
});

test('the oldest line of a long cart can be changed', async ({ open }) => {
  const page = await openCart(open, 18);
  await button(page, 'Empty the cart').scrollIntoViewIfNeeded();
  await button(page, 'Thuốc A').click();
  await button(page, 'More: Thuốc A').click();

  await expect(counterOn(page).payButton).toContainText('19,000');
});

test('the Tab key skips the cart during a search', async ({ open }) => {
  const page = await openCart(open, 2);
  await counterOn(page).add('Vitamin C');
  await field(page, 'Name or barcode').fill('thuoc a');
  await button(page, /^Thuốc A.* available/).press('Tab');

  await expect(tab(page, 'Sell')).toBeFocused();
});

test("a cart left open can't be paid once its lot expires at midnight", async ({ open }) => {
  const expiry = inDays(1);
  const page = await openCart(open, 1, { qty: 5, expiry });
  // Without the server's time, the app uses the device clock.
  await page.route('**/v1/**', (route) => route.abort());
  await page.clock.install({ time: `${expiry}T23:58:00+07:00` });
  await page.reload();
  await expect(counterOn(page).payButton).toBeEnabled();
  await page.clock.fastForward('02:00');

  await expect(text(page, 'Not enough stock: 0 viên available.')).toBeVisible();
  await expect(counterOn(page).payButton).toBeDisabled();
});

test('a search result after the first eight can be added', async ({ open }) => {
  const page = await openCart(open, 10);
  await field(page, 'Name or barcode').fill('thuoc');
  await button(page, 'See all 10 results').click();
  await expect(button(page, / available/)).toHaveCount(10);
  await button(page, 'Thuốc J').click();

  await expect(field(page, 'Quantity: Thuốc J')).toHaveValue('2');
});
