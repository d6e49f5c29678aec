import { readFile } from 'node:fs/promises';

import { readSheet } from 'read-excel-file/node';

import { requireStandIn } from '../../dev/authority/standIn';
import { fillShelves } from '../../dev/samples/shelves';
import {
  deployOnPage,
  exportNow,
  givenAuthorityAccount,
  givenMedicine,
  givenOpenedReporter,
  givenReporter,
  receive,
  recordOf,
  recordsOf,
  REG_NO,
  startFrom,
  withStrictStandIn,
} from '../support/authority';
import { button, expect, field, fillIn, loseNextReply, sheet, test, text } from '../support/browser';
import { givenOwner, givenProduct, givenStaff, inDays } from '../support/given';
import { lineOf, sell } from '../support/sales';

const counts = (page, name) => page.getByRole('group', { name, exact: true });

test('Acceptance 11: Authority export', async ({ open }) => {
  const owner = await givenOwner();
  await requireStandIn(owner);
  const product = await givenProduct(owner);
  await receive(owner, product);
  const sales = [await sell(owner, [lineOf(product, 1)]), await sell(owner, [lineOf(product, 2)])];

  const page = await open(owner, '/more');
  await button(page, 'Authority export').click();
  await expect(counts(page, 'Sales')).toContainText('2Pending0Sent0Failed');
  await button(page, 'Send 3 records').click();
  await button(sheet(page), 'Send anyway').click();

  await expect(counts(page, 'Sales')).toContainText('0Pending2Sent0Failed');
  for (const { number } of sales) await expect(button(page, number)).toContainText('Sent');
  const sent = await recordsOf(owner);
  await button(page, 'Send records').click();
  await expect(text(page, 'Nothing new to send')).toBeVisible();
  expect(await recordsOf(owner)).toEqual(sent);
});

test('the owner connects an account and says where reporting starts', async ({ open }) => {
  const [owner, { login }] = await Promise.all([givenOwner(), givenAuthorityAccount()]);
  await requireStandIn(owner);
  await givenMedicine(owner);
  const page = await open(owner, '/authority');
  await button(page, 'Authority account').click();

  await fillIn(page, { Username: login.username, Password: 'typo' });
  await button(page, 'Test and save').click();
  await expect(text(page, 'refused the username or password')).toBeVisible();
  await fillIn(page, { Password: login.password });
  await button(page, 'Test and save').click();

  const firstDay = inDays(-3).split('-').reverse().join('/');
  await fillIn(sheet(page), { 'Report from': firstDay });
  await sheet(page).getByRole('switch').click();
  await button(sheet(page), 'Save').click();
  await expect(text(page, `${firstDay} 00:00`)).toBeVisible();
  expect(await recordsOf(owner)).toHaveLength(0);

  await page.reload();
  await button(page, 'Test connection').click();
  await expect(text(page, 'The authority accepts this account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(login.password);
});

test('missing numbers and units are filled in before sending', async ({ open }) => {
  const { owner, authority } = await givenReporter({ name: 'Berberin', reg_no: null });
  await givenMedicine(owner, { name: 'Khẩu trang', reg_no: null });
  await givenMedicine(owner, { name: 'Siro ho', unit: 'chai 60ml' });
  const page = await open(owner, '/authority');

  await button(page, 'Send 1 record').click();
  await button(sheet(page), 'Fill in missing details').click();
  await page.getByLabel("The authority's unit for chai 60ml").selectOption({ label: 'chai' });
  await button(page, 'Enter registration numbers').click();
  await field(page, 'Registration number').fill('893100000326');
  await page.keyboard.press('Enter');
  await expect(text(sheet(page), 'Khẩu trang')).toBeVisible();
  await expect(field(page, 'Registration number')).toBeFocused();
  await expect(field(page, 'Registration number')).toHaveValue('');
  await button(sheet(page), 'Not a medicine').click();
  await button(page, 'Back to the export').click();
  await button(page, 'Send 1 record').click();

  await expect(counts(page, 'Goods In')).toContainText('0Pending1Sent0Failed');
  expect(await authority.held()).toMatchObject([{ items: [{ drug_id: '893100000326' }, { unit_id: 'U7' }] }]);
});

test('staff retry a refused record, and settle an unknown one by looking it up', async ({ open }) => {
  const { owner, product, authority } = await givenOpenedReporter();
  const staff = await givenStaff(owner);
  const [refused, lost] = [await sell(owner, [lineOf(product, 1)]), await sell(staff, [lineOf(product, 2)])];
  await authority.tell({ mishaps: ['refuse', 'drop'] });
  await exportNow(owner);
  const page = await open(staff, '/authority');

  await button(page, refused.number).click();
  await expect(text(page, "A colleague's sale")).toBeVisible();
  await expect(text(page, 'Cơ sở đang tạm ngừng liên thông')).toBeVisible();
  await expect(text(page, '₫')).toHaveCount(0);
  await button(page, 'Retry', { exact: true }).click();
  await expect(text(page, 'The authority has accepted it.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, lost.number).click();
  await button(page, 'Retry', { exact: true }).click();
  await expect(button(sheet(page), 'Send again')).toBeVisible();
  await button(sheet(page), "It's on the portal").click();
  await expect(text(page, 'The authority has accepted it.')).toBeVisible();
  expect([await authority.timesHeld(refused), await authority.timesHeld(lost)]).toEqual([1, 1]);
  await button(page, 'Open the sale').click();
  await expect(page).toHaveURL(`/sales/${lost.id}`);
});

test('a long export shows progress, can be stopped part-way, and goes on in batches after a restart', async ({
  open,
}) => {
  const { owner, authority } = await givenReporter({ lots: [] });
  await fillShelves(owner.pharmacy.id, [], { products: 10, sales: 500, days: 1 });
  await startFrom(owner, `${inDays(0)}T00:00:00+07:00`);
  const page = await open(owner, '/authority');

  const firstBatch = new Promise((resolve) => page.route('**/authority_export', resolve, { times: 1 }));
  await button(page, 'Send 501 records').click();
  await expect(page.getByRole('progressbar', { name: 'Sending to the authority' })).toBeVisible();
  await button(page, 'Stop').click();
  await (await firstBatch).continue();
  await expect(text(page, 'records are still pending')).toBeVisible();
  expect((await authority.held()).length).toBeLessThan(501);

  await page.reload();
  await button(page, /^Send \d+ records/).click();
  await expect(counts(page, 'Sales')).toContainText('0Pending500Sent0Failed', { timeout: 60_000 });
  expect(await authority.held()).toHaveLength(501);
});

test('an export whose reply never arrives loses nothing and doubles nothing', async ({ open }) => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sell(owner, [lineOf(product, 1)]);
  const page = await open(owner, '/authority');
  await loseNextReply(page, 'authority_export');
  await button(page, 'Send 1 record').click();
  await expect(text(page, 'No answer from the server')).toBeVisible();

  await page.reload();
  await button(page, 'Send records').click();
  await expect(text(page, 'Nothing new to send')).toBeVisible();
  expect(await authority.timesHeld(sale)).toBe(1);

  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Send records')).toBeDisabled();
});

test('an authority that wants an account makes the screen ask for one', async ({ open }) => {
  const owner = await givenOwner();
  await givenMedicine(owner);
  const page = await open(owner, '/authority');
  await withStrictStandIn(async (url) => {
    await deployOnPage(page, { url });
    await button(page, 'Send 1 record').click();
    await button(page, 'Enter account').click();
  });
  await expect(field(page, 'Username')).toBeVisible();
});

test('with no endpoint the screen says so, and both files work and mark nothing', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenMedicine(owner, {
    name: '=1+1',
    lots: [{ qty: 2, lot_no: '007', expiry: inDays(9) }, { qty: 9 }],
  });
  const sale = await sell(owner, [lineOf(product, 3)]);
  const page = await open(owner, '/authority');
  await deployOnPage(page, undefined);
  await expect(text(page, "isn't set up on this server")).toBeVisible();
  await expect(button(page, 'Send 2 records')).toBeDisabled();

  const download = async (format) => {
    await button(page, 'Share as a file').click();
    const [file] = await Promise.all([page.waitForEvent('download'), button(sheet(page), format).click()]);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    return readFile(await file.path());
  };
  const rows = (await readSheet(await download('Excel'))).filter(([reference]) => reference === sale.number);
  expect(rows.map((row) => [...row.slice(3, 6), ...row.slice(7, 10)])).toEqual([
    ['=1+1', REG_NO, '007', 2, 'viên', 1_000],
    ['=1+1', REG_NO, 'L02', 1, 'viên', 1_000],
  ]);
  const [opening, sold] = JSON.parse(await download('JSON'));
  expect([opening.reason, sold.reference_number]).toEqual(['opening-balance', sale.number]);
  expect(sold.items[0]).toEqual({
    drug_id: REG_NO,
    unit_id: 'viên',
    quantity: 2,
    batch_no: '007',
    expiry_date: inDays(9),
    price: 1_000,
  });
  expect(await recordOf(sale)).toMatchObject({ status: 'pending', attempt: 0 });
});
