import { readSheet } from 'read-excel-file/node';

import { voidSale } from '@contracts/sales';

import { button, expect, field, fillIn, sheet, tab, test, text } from '../support/browser';
import { givenOwner, givenProduct, givenStaff } from '../support/given';
import { group } from '../support/orderScreens';
import { givenSaleAt, lineOf, sell } from '../support/sales';
import { downloadFile } from '../support/sheets';

const OWNER_NAME = 'Lý Thanh Mai';
const STAFF_NAME = 'Hồ Gia Huy';

const findChart = (page) => page.getByRole('img', { name: 'Bar chart' });
const findSelectedPeriod = (page) => group(page, 'Takings').getByRole('status');

/** The product sells at 1,000 and costs 600. */
async function givenPharmacy() {
  const owner = await givenOwner({ user_name: OWNER_NAME });
  const staff = await givenStaff(owner, STAFF_NAME);
  const product = await givenProduct(owner, { lots: [{ qty: 100 }] });
  return { owner, staff, product };
}

async function selectDateRange(page, firstDay, lastDay) {
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await fillIn(sheet(page), { 'First day': firstDay, 'Last day': lastDay });
  await button(sheet(page), 'Apply').click();
}

/** Opens the owner's report for April 2026, with revenue of 30,000 against 20,000 in March. */
async function openAprilReport(open) {
  const { owner, staff, product } = await givenPharmacy();
  await givenSaleAt('2026-03-31T23:30:00+07:00', owner, [lineOf(product, 20)]);
  await givenSaleAt('2026-04-01T06:30:00+07:00', owner, [lineOf(product, 8)]);
  await givenSaleAt('2026-04-28T10:00:00+07:00', owner, [lineOf(product, 17)]);
  await givenSaleAt('2026-04-30T10:00:00+07:00', staff, [lineOf(product, 5)], { pay_type: 'card' });

  const page = await open(owner, '/reports');
  await selectDateRange(page, '01/04/2026', '30/04/2026');
  await expect(group(page, 'Takings')).toContainText('30,000 ₫');
  return page;
}

async function downloadWorkbook(page) {
  const { buffer } = await downloadFile(page, 'Export to Excel');
  return buffer;
}

test('Acceptance 10: Staff permissions', async ({ open }) => {
  const { owner, staff, product } = await givenPharmacy();
  await sell(owner, [lineOf(product, 7)]);
  await sell(staff, [lineOf(product, 2)]);

  const page = await open(staff);
  await tab(page, 'Reports').click();
  await expect(group(page, 'Total')).toHaveText('Total2,000 ₫');
  await expect(group(page, 'By employee')).toContainText(`${STAFF_NAME}2,000 ₫`);
  await expect(text(page, /[79],000/)).toHaveCount(0);
  await expect(text(page, OWNER_NAME)).toHaveCount(0);
  await expect(text(page, 'Gross profit')).toHaveCount(0);
  await expect(field(page, 'Whose sales?')).toHaveCount(0);

  await button(group(page, 'Top products'), product.name).click();
  await expect(button(page, 'Lot L01')).toBeVisible();
  await expect(button(page, 'Edit product')).toHaveCount(0);
  await page.goto(`/product-editor?id=${product.id}`);
  await expect(page).toHaveURL('/home');
});

test('a month is compared with the previous month', async ({ open }) => {
  const page = await openAprilReport(open);
  await expect(group(page, 'Takings')).toContainText('+50%');
  await expect(group(page, 'Takings')).toContainText('20,000 ₫ (01/03 – 31/03/2026)');
});

test('the chart groups sales by day, week and month', async ({ open }) => {
  const page = await openAprilReport(open);
  await expect(findSelectedPeriod(page)).toHaveText('Thu, 30/04/20265,000 ₫ · 1 sale');
  await tab(page, 'Week').click();
  await expect(findSelectedPeriod(page)).toHaveText('27/04 – 30/04/202622,000 ₫ · 2 sales');
  await tab(page, 'Month').click();
  await expect(findSelectedPeriod(page)).toHaveText('01/04 – 30/04/202630,000 ₫ · 3 sales');
});

test('tapping a bar shows the value of its period, also an empty one', async ({ open }) => {
  const page = await openAprilReport(open);
  await tab(page, 'Week').click();

  // The canvas has no element that signals its layout, so the tap is retried. The third of five bars is central.
  await expect(async () => {
    await findChart(page).click();
    await expect(findSelectedPeriod(page)).toHaveText('13/04 – 19/04/20260 ₫ · 0 sales', { timeout: 1_000 });
  }).toPass();
});

test('the chart can plot the sale count', async ({ open }) => {
  const page = await openAprilReport(open);
  await tab(page, 'Week').click();
  await field(page, 'Show in the chart').selectOption({ label: 'Sale count' });
  await expect(findChart(page)).toHaveAccessibleName(/The highest is 2 sales \(27\/04 – 30\/04\/2026\)/);
});

test('the employee filter applies to every card', async ({ open }) => {
  const page = await openAprilReport(open);
  await field(page, 'Whose sales?').selectOption({ label: STAFF_NAME });

  await expect(group(page, 'Total')).toHaveText('Total5,000 ₫');
  await expect(group(page, 'Top products')).toContainText('Paracetamol 500mg5,000 ₫');
  await expect(group(page, 'By payment type')).toContainText('Card5,000 ₫');
  await expect(group(page, 'By employee')).not.toContainText(OWNER_NAME);
  await expect(group(page, 'Gross profit')).toContainText('Gross profit2,000 ₫');
});

test('a date range over the limit is rejected beside its field', async ({ open }) => {
  const page = await open(await givenOwner(), '/reports');
  await selectDateRange(page, '01/01/2025', '30/04/2026');
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose at most 366 days.');
});

test('the report is refetched when its tab regains focus', async ({ open }) => {
  const { owner, product } = await givenPharmacy();
  const sale = await sell(owner, [lineOf(product, 3)]);
  const page = await open(owner, '/reports');
  await expect(group(page, 'Takings')).toContainText('3,000 ₫');

  await tab(page, 'More').click();
  await owner.send(voidSale, { id: sale.id, reason: 'Nhầm' });
  await tab(page, 'Reports').click();
  await expect(text(page, 'No sales on these days')).toBeVisible();
});

test('the Excel export holds the figures of the report', async ({ open }) => {
  const workbook = await downloadWorkbook(await openAprilReport(open));

  expect(await readSheet(workbook, 'By employee')).toEqual([
    ['Employee', 'Sale count', 'Revenue', 'Gross profit'],
    [OWNER_NAME, 2, 25_000, 10_000],
    [STAFF_NAME, 1, 5_000, 2_000],
    ['Total', 3, 30_000, 12_000],
  ]);
  expect((await readSheet(workbook, 'By day')).slice(1, 3)).toEqual([
    ['01/04/2026', 1, 8_000, 3_200],
    ['02/04/2026', 0, 0, 0],
  ]);
  const [, productRow] = await readSheet(workbook, 'Top products');
  expect(productRow).toEqual(['Paracetamol 500mg', null, null, 'viên', 30, 30_000]);
});

test("a staff member's export holds only their sales and no profit", async ({ open }) => {
  const { owner, staff, product } = await givenPharmacy();
  await sell(owner, [lineOf(product, 7)]);
  await sell(staff, [lineOf(product, 2)]);

  const workbook = await downloadWorkbook(await open(staff, '/reports'));
  expect(await readSheet(workbook, 'By employee')).toEqual([
    ['Employee', 'Sale count', 'Revenue'],
    [STAFF_NAME, 1, 2_000],
    ['Total', 1, 2_000],
  ]);
});

test('a date preset moves on at midnight', async ({ open }) => {
  const page = await open(await givenOwner(), '/reports');
  await expect(text(page, 'No sales on these days')).toBeVisible();
  // Without the server's time, the app uses the device clock.
  await page.route('**/rpc/my_account', (route) => route.abort());
  await page.clock.install({ time: '2026-03-31T23:59:00+07:00' });
  await page.reload();

  await expect(text(page, '25/03 – 31/03/2026')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(text(page, '26/03 – 01/04/2026')).toBeVisible();
});
