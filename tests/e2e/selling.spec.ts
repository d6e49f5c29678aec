import { postGoodsIn } from '@contracts/goods';
import { postStockCheck } from '@contracts/stockChecks';

import { button, expect, field, fillIn, sheet, tab, text } from '../support/browser';
import { test } from '../support/camera';
import { counterOn, salesOf } from '../support/counter';
import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';
import { countOf, receiptOf } from '../support/goods';
import { lineOf, sell } from '../support/sales';

const NAME = 'Paracetamol 500mg';
const BARCODE = '8935001200017';

async function givenStock(fields) {
  const owner = await givenOwner();
  return { owner, product: await givenProduct(owner, { barcode: BARCODE, lots: [{ qty: 50 }], ...fields }) };
}

test('Acceptance 3: Sell first-expiring lot', async ({ open, camera }) => {
  const { owner, product } = await givenStock({
    lots: [
      { lot_no: 'B', qty: 20, expiry: inDays(300) },
      { lot_no: 'A', qty: 20, expiry: inDays(60) },
    ],
  });
  const page = await open(owner, '/sell', { on: await camera(BARCODE) });
  const counter = counterOn(page);
  await expect(page.getByRole('group', { name: NAME })).toContainText('Lot A');
  await button(page, `More: ${NAME}`).click();
  await button(page, `More: ${NAME}`).click();
  await counter.pay();

  await expect(counter.receipt).toContainText(/Synced.*3,000/);
  await expect(counter.payButton).toHaveCount(0);
  expect(await onHand(product)).toEqual({ A: 17, B: 20 });
});

test('Acceptance 4: Expired stock', async ({ open, camera }) => {
  const { owner } = await givenStock({ lots: [{ qty: 20, expiry: inDays(-1) }] });
  const page = await open(owner, '/sell', { on: await camera(BARCODE) });

  await expect(text(page, 'Not enough stock: 0 viên available.')).toBeVisible();
  await expect(counterOn(page).payButton).toBeDisabled();
});

test('Acceptance 5: Low stock', async ({ open, camera }) => {
  const { owner } = await givenStock({ min_stock: 10, lots: [{ qty: 12 }] });
  const page = await open(owner, '/sell', { on: await camera(BARCODE) });
  await field(page, `Quantity: ${NAME}`).fill('3');
  await counterOn(page).pay();
  await expect(counterOn(page).receipt).toContainText('Synced');

  await tab(page, 'Stock').click();
  await button(page, 'Warnings, 1').click();
  await expect(button(page, 'Below the minimum of 10 viên')).toContainText(`${NAME}9 viên`);
});

test('a code held in view for 3 s counts once', async ({ open, camera }) => {
  const { owner } = await givenStock();
  const page = await open(owner, '/sell', { on: await camera(BARCODE) });
  const quantity = field(page, `Quantity: ${NAME}`);
  await expect(quantity).toHaveValue('1');

  await page.waitForTimeout(3_000);
  await expect(quantity).toHaveValue('1');
});

test('a GS1 code of an expired lot is blocked although another lot is good', async ({ open, camera }) => {
  const { owner } = await givenStock({ lots: [{ lot_no: 'OLD', qty: 5, expiry: '2025-03-31' }, { qty: 5 }] });
  const on = await camera(`(01)0${BARCODE}(17)250331(10)OLD`, 'gs1datamatrix');
  const page = await open(owner, '/sell', { on });

  await expect(text(page, `This ${NAME} expired on 31/03/2025`)).toBeVisible();
  await expect(counterOn(page).payButton).toHaveCount(0);
});

test('packs, discounts, a restart, change due and the printed receipt', async ({ open }) => {
  const { owner, product } = await givenStock({
    packs: [{ name: 'vỉ', size: 10, price: 9_000, barcode: 'VI-01' }],
  });
  await givenProduct(owner, { name: 'Bông <b>y tế</b>', sell_price: 5_000, lots: [{ qty: 5 }] });
  const page = await open(owner, '/sell');
  const counter = counterOn(page);

  await button(page, 'Bông').click();
  await field(page, 'Name or barcode').fill('VI-01');
  await page.keyboard.press('Enter');
  await field(page, `Quantity: ${NAME}`).fill('6');
  await expect(counter.payButton).toBeDisabled();
  await button(page, 'Sell 5 vỉ').click();
  await tab(page, 'viên').click();
  await expect(counter.payButton).toContainText('10,000');
  await tab(page, 'vỉ').click();

  await button(page, `Discount on ${NAME}`).click();
  await tab(sheet(page), 'By percent').click();
  await field(sheet(page), 'Discount value').fill('10');
  await button(sheet(page), 'Apply').click();
  await button(page, 'Cart discount').click();
  await field(sheet(page), 'Discount value').fill('46k');
  await button(sheet(page), 'Apply').click();
  await expect(text(page, 'The discount can be at most 45,500')).toBeVisible();
  await field(sheet(page), 'Discount value').fill('500');
  await button(sheet(page), 'Apply').click();

  await button(page, `Remove ${NAME}`).click();
  await expect(counter.payButton).toContainText('4,500');
  await button(page, 'Undo').click();
  await page.reload();
  await expect(counter.payButton).toContainText('45,000');

  await counter.payButton.click();
  await field(sheet(page), 'Cash received').fill('40k');
  await counter.complete();
  await expect(text(page, 'That is less than the total.')).toBeVisible();
  await button(sheet(page), '100,000').click();
  await counter.complete();
  await expect(counter.receipt).toContainText(/Change due55,000/);

  const [sale] = await salesOf(owner);
  expect(sale).toMatchObject({ total: 45_000, discount: 500, pay_type: 'cash' });
  expect(await onHand(product)).toEqual({ L01: 0 });
  await tab(page, '58 mm').click();
  await button(page, 'Print receipt').click();
  const printed = page.locator('#printed-page');
  await expect(printed).toHaveAttribute('srcdoc', /size: 58mm/);
  await expect(printed.contentFrame().locator('body')).toContainText(
    new RegExp(`Hoa Sen.*${sale.number}.*Bông <b>y tế</b>.*45,000.*55,000`, 's'),
  );
});

test('a press on a search result that is replaced before release adds nothing', async ({ open }) => {
  const { owner } = await givenStock();
  await givenProduct(owner, { name: 'Berberin', lots: [{ qty: 50 }] });
  const page = await open(owner, '/sell');
  await field(page, 'Name or barcode').fill('para');
  await button(page, NAME).hover();
  await page.mouse.down();
  await field(page, 'Name or barcode').fill('berb');
  await expect(button(page, 'Berberin')).toBeVisible();
  await page.mouse.up();

  await expect(text(page, 'Scan or search')).toBeVisible();
});

test('adding a product discards numeric search text that is still debounced', async ({ open }) => {
  const page = await open((await givenStock()).owner, '/sell');
  await field(page, 'Name or barcode').fill('50');
  await expect(button(page, NAME)).toBeVisible();
  await expect(text(page, 'Ready to sell')).toHaveCount(0);
  await page.clock.pauseAt(Date.now() + 60_000);
  await field(page, 'Name or barcode').fill('500');
  await button(page, NAME).click();
  await page.clock.runFor(1_000);

  await expect(field(page, 'Name or barcode')).toHaveValue('');
});

test('a line can be swiped away', async ({ open }) => {
  const page = await open((await givenStock()).owner, '/sell');
  await button(page, NAME).click();
  await expect(field(page, `Quantity: ${NAME}`)).toBeVisible();
  const { x, y, width } = await page.getByRole('group', { name: NAME }).boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 12 });
  await page.mouse.up();

  await expect(text(page, `Removed ${NAME}`)).toBeVisible();
  await expect(counterOn(page).payButton).toHaveCount(0);
});

test('the payment sheet keeps its submit button visible on a small screen', async ({ open }) => {
  const { owner } = await givenStock({ rx: true });
  const page = await open(owner, '/sell');
  await page.setViewportSize({ width: 320, height: 568 });
  const counter = counterOn(page);
  await counter.add(NAME);
  await counter.payButton.click();

  await page.getByRole('checkbox', { name: 'I have seen the prescription' }).click();
  await fillIn(sheet(page), { 'Cash received': '50k' });

  await expect(text(sheet(page), 'Change due')).toBeVisible();
  await expect(button(sheet(page), 'Complete sale')).toBeInViewport({ ratio: 1 });
});

test("a prescription item needs the seller's confirmation", async ({ open }) => {
  const { owner } = await givenStock({ rx: true });
  const page = await open(await givenStaff(owner), '/sell');
  const counter = counterOn(page);
  await counter.add(NAME);
  await field(page, 'Payment type').selectOption('Bank transfer');
  await counter.pay();
  await expect(text(page, 'Confirm that you have seen the prescription.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'I have seen the prescription' }).click();
  await fillIn(sheet(page), { 'Prescriber (optional)': 'BS. Lê An' });
  await counter.complete();
  await expect(counter.receipt).toContainText('Synced');
  expect(await salesOf(owner)).toMatchObject([
    { rx_seen: true, prescriber: 'BS. Lê An', pay_type: 'transfer' },
  ]);
});

test('a short-stock refusal returns the seller to the cart, which offers what is left', async ({ open }) => {
  const { owner, product } = await givenStock({ lots: [{ qty: 5 }] });
  const page = await open(owner, '/sell');
  const counter = counterOn(page);
  await counter.add(NAME);
  await field(page, `Quantity: ${NAME}`).fill('4');
  await sell(owner, [lineOf(product, 3)]);

  await counter.pay();
  await expect(text(page, 'Not enough stock: 2 viên available.')).toBeVisible();
  await button(page, 'Sell 2 viên').click();
  await counter.pay();

  await expect(counter.receipt).toContainText('Synced');
  expect(await onHand(product)).toEqual({ L01: 0 });
  expect(await sql`select id from flagged_commands where pharmacy_id = ${owner.pharmacy.id}`).toEqual([]);
});

test('a price changed on another phone returns the seller to the cart, at the new price', async ({
  open,
}) => {
  const { owner, product } = await givenStock();
  const page = await open(owner, '/sell');
  const counter = counterOn(page);
  await counter.add(NAME);
  // A first sale starts the Edge Function, so that its cold start can't exceed the 3 s reply timeout.
  await sell(owner, [lineOf(product, 1)]);
  await sql`update products set sell_price = 1500 where id = ${product.id}`;

  await counter.pay();

  await expect(text(page, `${NAME} now costs 1,500`)).toBeVisible();
  await expect(counter.payButton).toContainText('1,500');
});

test('goods received on another phone can be sold without a manual refresh', async ({ open }) => {
  const { owner, product } = await givenStock({ lots: [] });
  const page = await open(owner, '/sell');
  const counter = counterOn(page);
  await expect(text(page, 'A product needs a price and unexpired stock.')).toBeVisible();
  await owner.send(postGoodsIn, receiptOf([{ product_id: product.id }]));

  await counter.add(NAME);

  await expect(counter.payButton).toBeEnabled();
});

test('a receipt shows the quantity taken from each lot', async ({ open }) => {
  const lots = [
    { qty: 2, expiry: '2038-03-31' },
    { qty: 9, expiry: '2039-03-31' },
  ];
  const { owner, product } = await givenStock({ lots });
  const sale = await sell(owner, [lineOf(product, 3)]);

  const page = await open(owner, `/sales/${sale.id}`);

  await expect(text(page, /^Lot /)).toHaveText([
    'Lot L01 · EXP 03/2038 · 2 viên',
    'Lot L02 · EXP 03/2039 · 1 viên',
  ]);
});

test('staff see their own sales and cannot void; the owner voids and is asked about a later count', async ({
  open,
}) => {
  const { owner, product } = await givenStock();
  const staff = await givenStaff(owner);
  const [owners, own] = [await sell(owner, [lineOf(product, 1)]), await sell(staff, [lineOf(product, 2)])];
  await owner.send(postStockCheck, countOf([[product.lots[0], 49, -1]]));

  const staffPage = await open(staff, '/sales');
  await expect(button(staffPage, 'HD-')).toHaveCount(1);
  await button(staffPage, own.number).click();
  await expect(button(staffPage, 'Print receipt')).toBeVisible();
  await expect(button(staffPage, 'Void sale')).toHaveCount(0);

  const page = await open(owner, '/sales');
  await expect(button(page, owners.number)).toBeVisible();
  await button(page, own.number).click();
  await button(page, 'Void sale').click();
  await field(sheet(page), 'Reason').fill('Khách đổi ý');
  await button(sheet(page), 'Void sale').click();
  await expect(text(page, 'Say whether they were in that count.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Yes, they were on the shelf' }).click();
  await button(sheet(page), 'Void sale').click();

  await expect(text(page, /Voided on .*: Khách đổi ý/)).toBeVisible();
  await expect(button(page, 'Void sale')).toHaveCount(0);
  expect(await onHand(product)).toEqual({ L01: 49 });
});
