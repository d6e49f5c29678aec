import { button, expect, field, sheet, tab, test, text } from '../support/browser';
import { givenOrder, givenOwner, givenTier, sql, uniqueWord } from '../support/given';
import { getCard } from '../support/orderScreens';
import { times } from '../support/outcomes';
import { boxOf, givenStocked, givenWholesaler, uniqueRegNo } from '../support/restock';

const TALL = { viewport: { width: 390, height: 1400 } };

const quantities = (page) => page.getByRole('textbox', { name: /^Quantity: / });

test('from opening the app to placed restock orders in at most five taps', async ({ open }) => {
  const owner = await givenOwner();
  const sellers = await Promise.all(times(3, () => givenWholesaler(times(12, () => boxOf(20)))));
  for (const item of sellers.flatMap(({ items }) => items)) {
    await givenStocked(owner, { name: item.name, sold: 180, left: 10, items: [item] });
  }
  const page = await open(owner, '/');

  const taps = ['36 products to restock', 'Add all', 'Place all orders', 'Send 3 orders'];
  for (const name of taps) await button(page, name).click();

  await expect(button(page, 'Done')).toBeVisible();
  expect(
    await sql`select status, count(*)::int as lines, sum(qty)::int as packs
              from purchase_orders as po join purchase_order_lines on purchase_order_id = id
              where po.pharmacy_id = ${owner.pharmacy.id} group by id`,
  ).toEqual(times(3, () => ({ status: 'sent', lines: 12, packs: 24 })));
  await page.goto('/restock');
  await expect(text(page, 'Nothing to restock')).toBeVisible();
});

test('lines say why and can be changed or skipped, and adding all twice doubles nothing', async ({
  open,
}) => {
  const same = { name: 'Loratadin', reg_no: uniqueRegNo() };
  const [owner, bulk, small] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(100, same), boxOf(10, { name: 'Oresol' }), boxOf(10, { name: '<b>=1+1' })]),
    givenWholesaler([boxOf(30, { ...same, price: 33_000 })]),
  ]);
  await givenStocked(owner, { name: 'Loratadin', sold: 900, left: 30, items: [bulk.items[0]] });
  await givenStocked(owner, { name: 'Oresol', estimated_daily_use: 2, items: [bulk.items[1]] });
  await givenStocked(owner, { name: '<b>=1+1', min_stock: 20, left: 15, items: [bulk.items[2]] });
  const late = await givenOrder(owner, bulk, { quantities: [9] });
  await sql`update purchase_orders set created_at = now() - interval '10 days' where id = ${late.id}`;
  const page = await open(owner, '/restock', TALL);

  await expect(text(page, '1 overdue order no longer counts')).toBeVisible();
  await expect(getCard(page, 'Loratadin')).toContainText(
    /Lasts 3 days.*2 offers.*Needs 130\sviên · You have 30\sviên · Sells 10\sviên\/day/,
  );
  await expect(getCard(page, 'Oresol')).toContainText(/Your import estimates 2\sviên\/day/);
  await button(page, 'Skip <b>=1+1').click();
  await tab(page, '30 days').click();
  await expect(field(page, 'Quantity: Loratadin')).toHaveValue('3');
  await field(page, 'Quantity: Oresol').fill('12');
  await page.reload();
  await button(page, 'Add all').click();
  await expect(button(page, 'Place order')).toContainText('1,500,000');

  await page.goto('/restock');
  await button(page, 'Other offers: Loratadin').click();
  await button(getCard(page, small.supplier.name), 'Choose').click();
  await expect(field(page, 'Quantity: Loratadin')).toHaveValue('10');
  await expect(getCard(page, 'Loratadin')).toContainText(/Replaces the 3\shộp/);
  await button(page, 'Add all').click();
  await expect(button(page, 'Place all orders')).toContainText('1,530,000');
  await expect(quantities(page)).toHaveCount(2);
});

test('a needed product is linked in a tap, or with its conversion, and unlinked again', async ({ open }) => {
  const [tablets, strips] = [uniqueWord(), uniqueWord()];
  const [owner] = await Promise.all([
    givenOwner(),
    givenWholesaler([`${tablets} 500mg`, `${tablets} 250mg`, strips].map((name) => boxOf(100, { name }))),
  ]);
  await givenStocked(owner, { name: `${tablets} 500`, min_stock: 150 });
  await givenStocked(owner, { name: strips, unit: 'vỉ', min_stock: 45 });
  const page = await open(owner, '/restock', TALL);

  await expect(text(getCard(page, tablets), 'Check the strength')).toHaveCount(1);
  await button(page, `Link ${tablets} 500mg`).click();
  await expect(field(page, `Quantity: ${tablets} 500mg`)).toHaveValue('2');
  await button(page, 'Undo').click();
  await expect(quantities(page)).toHaveCount(0);

  await button(page, `Link ${strips}`).click();
  await button(sheet(page), 'Link').click();
  await expect(sheet(page)).toContainText('Fill this in.');
  await field(sheet(page), 'How many vỉ are in 1 hộp?').fill('10');
  await button(sheet(page), 'Link').click();
  await expect(field(page, `Quantity: ${strips}`)).toHaveValue('5');

  await button(page, `Other offers: ${strips}`).click();
  await button(page, `Unlink ${strips}`).click();
  await expect(text(page, 'Not linked to a supplier yet')).toBeVisible();
  expect(await sql`select 1 from product_links where pharmacy_id = ${owner.pharmacy.id}`).toHaveLength(0);
});

test('a cart line that is cheaper elsewhere says so, and moves there', async ({ open }) => {
  const same = { name: 'Cetirizin', reg_no: uniqueRegNo() };
  const [owner, bulk, small] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(100, same)]),
    givenWholesaler([boxOf(30, { ...same, price: 28_500 })]),
  ]);
  await givenTier(bulk, owner, 10);
  const page = await open(owner, `/compare?item=${small.items[0].id}&qty=10`, TALL);

  await expect(getCard(page, bulk.supplier.name)).toContainText(/900\s₫\/viên.*Cheapest/);
  await button(getCard(page, small.supplier.name), 'Add Cetirizin').click();
  await button(page, 'Cart, 1').click();
  await expect(text(page, `5.3% cheaper at ${bulk.supplier.name}`)).toBeVisible();
  await button(page, 'Compare', { exact: true }).click();
  await button(page, 'Switch to 3 hộp').click();
  await expect(button(page, 'Place order')).toContainText('270,000');
  await expect(text(page, 'cheaper at')).toHaveCount(0);

  await button(page, 'Undo').click();
  await expect(button(page, 'Place order')).toContainText('285,000');
});
