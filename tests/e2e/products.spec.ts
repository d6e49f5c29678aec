import { button, expect, field, fillIn, loseNextReply, sheet, tab, test, text } from '../support/browser';
import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';
import { lineOf, sell } from '../support/sales';

const productsOf = (owner) => sql`select * from products where pharmacy_id = ${owner.pharmacy.id}`;
const chip = (page, name) => page.getByRole('radio', { name });

test('an owner adds a product with a pack, and nothing typed is lost on the way', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/stock');
  await expect(text(page, 'Add your first product or receive goods.')).toBeVisible();
  await givenProduct(owner, { name: 'Oresol', barcode: '012345678905' });

  await button(page, 'Add a product').click();
  await button(page, 'Save product').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await fillIn(page, {
    'Product name': 'Amoxicillin 500mg',
    'Active ingredient': 'Amoxicillin',
    Strength: '500mg',
    'Registration number': 'VD-00128-27',
    'Sell price': '1k5',
    'Minimum stock': '30',
  });
  await page.getByRole('switch', { name: 'Prescription required' }).click();
  await button(page, 'Add a pack').click();
  const pack = page.getByRole('group', { name: 'Pack 1' });
  await pack.getByLabel('Usual units').selectOption('hộp');
  await fillIn(pack, { Holds: '100', 'Pack price': '140k', Barcode: '0012345678905' });

  await page.reload();
  await button(page, 'Save product').click();
  await expect(text(pack, 'already belongs to Oresol')).toBeVisible();
  await field(pack, 'Barcode').fill('01089350000000141728033110AB');
  await loseNextReply(page, 'create_product');
  await button(page, 'Save product').click();
  await expect(text(page, 'No answer from the server')).toBeVisible();
  await button(page, 'Save product').click();

  await expect(text(page, '100 viên · 8935000000014')).toBeVisible();
  await expect(text(page, '140,000 ₫')).toBeVisible();
  expect((await productsOf(owner)).filter(({ rx }) => rx)).toMatchObject([
    { name: 'Amoxicillin 500mg', strength: '500mg', reg_no: 'VD-00128-27', sell_price: 1_500, min_stock: 30 },
  ]);
});

test('an edit leaves alone what someone else changed meanwhile', async ({ open }) => {
  const owner = await givenOwner();
  const { id } = await givenProduct(owner, { sell_price: null, lots: [{ qty: 5 }] });
  const page = await open(owner, '/warnings');
  await button(page, 'Set price').click();
  await expect(field(page, 'Base unit')).not.toBeEditable();
  await field(page, 'Sell price').fill('2.000');
  await sql`update products set barcode = 'A1' where id = ${id}`;
  await button(page, 'Save product').click();

  await expect(text(page, 'No stock warnings')).toBeVisible();
  expect([...(await productsOf(owner))]).toMatchObject([{ sell_price: 2_000, barcode: 'A1' }]);
});

test('a product without movements is deleted, and one with them archived and restored', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner, { name: 'Oresol' });
  await givenProduct(owner, { name: 'Berberin', lots: [{ qty: 5 }] });
  const page = await open(owner, '/stock');

  await button(page, 'Oresol').click();
  await button(page, 'Edit product').click();
  await button(page, 'Delete product').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, '1 product')).toBeVisible();

  await button(page, 'Berberin').click();
  await button(page, 'Edit product').click();
  await button(page, 'Archive product').click();
  await expect(text(page, "An archived product can't be sold.")).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Product restored')).toBeVisible();
  await button(page, 'Edit product').click();
  await button(page, 'Archive product').click();
  await expect(text(page, "An archived product can't be sold.")).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'No product matches')).toBeVisible();
  await chip(page, 'Archived').click();
  await button(page, 'Berberin').click();
  await button(page, 'Restore').click();
  await expect(button(page, "Suppliers' offers")).toBeVisible();
  expect([...(await productsOf(owner))]).toMatchObject([{ name: 'Berberin', archived: false }]);
});

test('an owner finds a lot by its number and corrects it', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 20, lot_no: '12O325', expiry: inDays(-5) }] });
  const page = await open(owner, '/stock');
  await page.getByRole('searchbox').fill('12o325');
  await button(page, 'Lot 12O325').click();
  await button(page, /^Lot 12O325/).click();
  await button(page, 'Correct lot number or expiry').click();
  await fillIn(sheet(page), { 'Lot number': '120325', Expiry: '03/2039' });
  await button(page, 'Save correction').click();

  await expect(button(page, /Lot 120325 EXP 03\/2039 On hand 20 Reserved 0 Available 20/)).toBeVisible();
  await tab(page, 'Movements').click();
  await expect(text(page, 'Lot correction')).toHaveCount(2);
  expect(await onHand(product)).toEqual({ '12O325': 0, 120325: 20 });
});

test('staff can open their own sale from the history, and edit nothing', async ({ open }) => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const product = await givenProduct(owner, { lots: [{ qty: 20 }] });
  await sell(owner, [lineOf(product, 1)]);
  const own = await sell(staff, [lineOf(product, 2)]);
  const page = await open(staff, `/products/${product.id}`);

  await button(page, 'Lot L01').click();
  await expect(button(page, 'History of this lot')).toBeVisible();
  await expect(button(page, /Edit product|Correct lot|offers/)).toHaveCount(0);
  await button(page, 'History of this lot').click();
  await expect(text(page, 'Sold')).toHaveCount(2);
  await button(page, 'Sold').click();
  await expect(page).toHaveURL(`/sales/${own.id}`);
});

test('filters and warnings agree, and a warning leads to its remedy', async ({ open }) => {
  const owner = await givenOwner();
  const low = await givenProduct(owner, { name: 'Oresol', min_stock: 10, lots: [{ qty: 9 }] });
  await givenProduct(owner, { name: 'Berberin', rx: true, lots: [{ qty: 5, expiry: inDays(58) }] });
  const { lots } = await givenProduct(owner, { name: 'Dầu gió', lots: [{ qty: 6, expiry: inDays(-1) }] });
  const page = await open(owner, '/stock');

  for (const [filter, row] of Object.entries({
    'Low stock': /^Oresol.*9 viên/,
    Expiring: /^Berberin.*58 days left/,
    Expired: /^Dầu gió0 viên.*6.viên expired/,
    Prescription: /^Berberin/,
  })) {
    await chip(page, filter).click();
    await expect(button(page, '₫')).toHaveText([row]);
  }
  await button(page, 'Warnings, 3').click();
  await button(page, 'See offers: Oresol').click();
  await expect(page).toHaveURL(`/compare?product=${low.id}`);
  await page.goBack();
  await button(page, 'Take out: Dầu gió').click();
  await expect(page).toHaveURL(`/goods-out/new?lot=${lots[0].id}`);
});

test('the last of 2,500 products is found, online and offline, however its accents are typed', async ({
  open,
}) => {
  const owner = await givenOwner();
  await sql`
    insert into products (pharmacy_id, name)
    select ${owner.pharmacy.id}, 'Thuốc số ' || number from generate_series(1, 2499) as number`;
  await givenProduct(owner, { name: 'Xuyên tâm liên đỏ'.normalize('NFD'), sell_price: 7_700 });
  const page = await open(owner, '/stock');

  const findsIt = async () => {
    await expect(text(page, '2,500 products')).toBeVisible();
    for (const query of ['Xuyên tâm'.normalize('NFC'), 'liên đỏ'.normalize('NFD'), 'do XUYEN']) {
      await page.getByRole('searchbox').fill(query);
      await expect(button(page, '7,700')).toBeVisible();
      await button(page, 'Clear search').click();
      await expect(button(page, '7,700')).toHaveCount(0);
    }
  };
  await findsIt();
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, "Couldn't refresh")).toBeVisible();
  await page.context().setOffline(true);
  await findsIt();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Asia/Ho_Chi_Minh', 'Pacific/Pago_Pago']) {
  test(`expiry 31/03 is good at 23:59 in Vietnam and expired at 00:00, in ${timezoneId}`, async ({
    open,
  }) => {
    const owner = await givenOwner();
    await givenProduct(owner, { lots: [{ qty: 20, expiry: '2026-03-31' }] });
    const page = await open(owner, '/stock', { timezoneId });
    await expect(text(page, '1 product')).toBeVisible();
    // Without the server's time, the phone goes by its own clock.
    await page.route('**/rpc/my_account', (route) => route.abort());
    await page.clock.install({ time: '2026-03-31T23:59:00+07:00' });
    await page.reload();

    await expect(button(page, /20 viên .* Expires today/)).toBeVisible();
    await page.clock.fastForward('01:00');
    await expect(button(page, / 0 viên .* 20.viên expired/)).toBeVisible();
  });
}
