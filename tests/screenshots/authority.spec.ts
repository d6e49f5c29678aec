import { capture, say, test } from './capture';
import {
  deployOnPage,
  exportNow,
  givenMedicine,
  givenReporter,
  receive,
  recordOf,
  withStrictStandIn,
} from '../support/authority';
import { button, sheet, tab, text } from '../support/browser';
import { givenOwner, inDays } from '../support/given';

const LONG_NAME = 'Amoxicillin và acid clavulanic bột pha hỗn dịch uống hương dâu tây 250mg/31,25mg';
const EXACT = { exact: true };

// Its label counts the records, so it is found by its place: after the file's button.
const sendButton = (page) => button(page, say('Share as a file')).locator('+ *');

test('the export and its records', async ({ open, demo }) => {
  const page = await open(demo.owner, '/authority');
  await capture(page, 'authority-export');
  await button(page, say('Share as a file')).click();
  await capture(page, 'authority-share');
  await button(page, say('Close'), EXACT).click();

  await tab(page, /./).last().click();
  await capture(page, 'authority-failed');
  await text(page, 'Số lượng xuất vượt quá').click();
  await capture(page, 'authority-record-refused');
  await button(page, say('Back')).click();
  await button(page, say('Outcome unknown')).click();
  await capture(page, 'authority-record-unknown');
  await page.getByRole('button').last().click();
  await capture(page, 'authority-look-up');

  await page.goto('/authority/account');
  await capture(page, 'authority-account');
});

test('nothing to send, no endpoint, no answer and no network', async ({ open }) => {
  const page = await open(await givenOwner(), '/authority');
  await capture(page, 'authority-empty');
  await deployOnPage(page, undefined);
  await capture(page, 'authority-no-endpoint');
  await page.route('**/rpc/authority_*', (route) =>
    route.fulfill({ status: 500, json: { message: 'down' } }),
  );
  await page.reload();
  await capture(page, 'authority-error');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: say('7 days') }).click();
  await capture(page, 'authority-offline');
});

test('connecting an account', async ({ open }) => {
  const owner = await givenOwner();
  await givenMedicine(owner);
  const page = await open(owner, '/authority');
  await withStrictStandIn(async (url) => {
    await deployOnPage(page, { url });
    await sendButton(page).click();
    await button(page, say('Enter account')).waitFor();
  });
  await capture(page, 'authority-account-needed');
  await button(page, say('Enter account')).click();
  await capture(page, 'authority-account-new');
  await button(page, say('Change'), EXACT).click();
  await capture(page, 'authority-start');
});

test('missing details, a long name and a large amount', async ({ open }) => {
  const { owner } = await givenReporter();
  await exportNow(owner);
  const product = await givenMedicine(owner, {
    name: LONG_NAME,
    maker: 'Dược Cù Lao',
    reg_no: null,
    unit: 'gói 1,5g',
    lots: [],
  });
  const receipt = await receive(
    owner,
    product,
    { qty: 11, amount: 9_876_543_210 },
    { tax_code: '0312345678' },
  );
  await receive(owner, await givenMedicine(owner, { name: 'Berberin 50mg', reg_no: null, lots: [] }));

  const page = await open(owner, `/authority/records/${(await recordOf(receipt)).id}`);
  await capture(page, 'authority-record-long');
  await page.goto('/authority');
  await sendButton(page).click();
  await button(sheet(page), say('Send anyway')).waitFor();
  await capture(page, 'authority-gaps-warning');
  await page.route('**/authority_export', () => undefined);
  await button(page, say('Send anyway')).click();
  await capture(page, 'authority-sending');

  await page.goto(`/authority/missing-details?from=${inDays(-1)}&to=${inDays(0)}`);
  await capture(page, 'authority-gaps');
  await button(page, say('Enter registration numbers')).click();
  await capture(page, 'authority-gaps-numbers');
});
