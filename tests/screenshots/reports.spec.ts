import { inVietnam } from '@/lib/clock';

import { capture, say, test } from './capture';
import { button, field, fillIn, sheet, tab, text } from '../support/browser';
import { goOffline } from '../support/counter';
import { givenOwner, givenProduct, inDays } from '../support/given';
import { givenSaleAt, lineOf, sell } from '../support/sales';

const preset = (page, name) => page.getByRole('radio', { name: say(name) }).click();
const scrollTo = (page, name) =>
  page.getByRole('group', { name: say(name), exact: true }).evaluate((card) => card.scrollIntoView());

async function chooseLastDays(page, count) {
  await fillIn(sheet(page), { [say('First day')]: inVietnam(inDays(1 - count)).format('DD/MM/YYYY') });
  await button(sheet(page), say('Apply')).click();
}

test("the owner's reports", async ({ open, demo }) => {
  const page = await open(demo.owner, '/reports');
  await capture(page, 'reports');
  await scrollTo(page, 'Top products');
  await capture(page, 'reports-products');
  await scrollTo(page, 'By payment type');
  await capture(page, 'reports-till');
  await scrollTo(page, 'Gross profit');
  await capture(page, 'reports-profit');
  await field(page, say('Whose sales?')).selectOption({ label: 'Nguyễn Minh Anh' });
  await preset(page, 'Last month');
  await field(page, say('Show in the chart')).selectOption({ label: say('Sale count') });
  await field(page, say('Show in the chart')).scrollIntoViewIfNeeded();
  await capture(page, 'reports-month');
});

test("a seller's reports, also offline", async ({ open, demo }) => {
  const page = await open(demo.staff, '/reports');
  await preset(page, 'Today');
  await capture(page, 'reports-staff');
  await goOffline(page);
  await preset(page, 'Last month');
  await capture(page, 'reports-offline');
});

test('reports with no sales, with huge ones, and with no answer', async ({ open }) => {
  const owner = await givenOwner({ user_name: 'Công Tằng Tôn Nữ Nguyễn Thị Hoàng Phương Thảo' });
  const page = await open(owner, '/reports');
  await capture(page, 'reports-empty');

  const name = 'Pembrolizumab 100mg/4ml dung dịch đậm đặc để pha tiêm truyền tĩnh mạch, hộp 1 lọ';
  const product = await givenProduct(owner, {
    name,
    unit: 'lọ',
    sell_price: 61_640_000,
    lots: [{ qty: 99, cost: 58e6 }],
  });
  await sell(owner, [lineOf(product, 21)]);
  await givenSaleAt(inDays(-100), owner, [lineOf(product, 9)]);
  await givenSaleAt(inDays(-400), owner, [lineOf(product, 40)]);
  await preset(page, 'Choose dates');
  await chooseLastDays(page, 400);
  await capture(page, 'reports-too-long');
  await chooseLastDays(page, 365);
  await capture(page, 'reports-year');
  await field(page, say('Whose sales?')).selectOption({ index: 1 });
  await tab(page, say('Day')).click();
  await capture(page, 'reports-year-by-day');
  await scrollTo(page, 'Top products');
  await capture(page, 'reports-long-names');

  await page.route('**/rpc/sales_report', (route) => route.abort());
  await preset(page, 'Today');
  await text(page, say("Couldn't load this")).waitFor();
  await capture(page, 'reports-error');
});
