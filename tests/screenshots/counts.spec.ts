import { capture, say, test } from './capture';
import { button, field, loseNextReply, sheet, tab } from '../support/browser';
import { reserve, tapOut } from '../support/counting';
import { givenOwner, givenProduct, inDays } from '../support/given';

const tap = (page, message, values = {}) => button(page, say(message, values)).click();

async function givenLongName() {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    name: 'Amoxicillin và Acid Clavulanic bột pha hỗn dịch uống hương cam dâu 250mg/31,25mg',
    maker: 'Công ty cổ phần Dược phẩm Núi Xanh',
    barcode: '8935001200017',
    packs: [
      { name: 'vỉ', size: 10, price: 9_000 },
      { name: 'hộp', size: 100, price: 85_000 },
    ],
    lots: [
      { qty: 999_999, cost: 9_000, expiry: inDays(58) },
      { qty: 120_000, cost: 9_000 },
    ],
  });
  await reserve(owner, product, 5);
  return { owner, product };
}

test('a stock check', async ({ open, demo }) => {
  const page = await open(demo.staff, '/stock-checks');
  await capture(page, 'checks-history');
  await button(page, 'KK-').click();
  await capture(page, 'checks-detail');

  await page.goto('/stock-checks/new');
  await button(page, say('System')).first().click();
  await tapOut(page, 3);
  await tap(page, 'Next lot');
  await tapOut(page, 58);
  await capture(page, 'checks-pad');
  await tap(page, 'Done');
  await capture(page, 'checks-counting');
  await tap(page, 'Discard the counts');
  await capture(page, 'checks-discard');
  await button(sheet(page), say('Close')).click();
  await tap(page, 'Review');
  await capture(page, 'checks-review');
});

test('goods out', async ({ open, demo }) => {
  const page = await open(demo.owner, '/goods-out');
  await capture(page, 'goods-out-history');
  await button(page, 'XK-').first().click();
  await capture(page, 'goods-out-detail');

  await page.goto('/goods-out/new');
  await capture(page, 'goods-out-new');
  await tap(page, 'Add all');
  await capture(page, 'goods-out-expired');
  await tap(page, 'Add a lot');
  await button(sheet(page), '₫').first().click();
  await capture(page, 'goods-out-choose-lot');
});

test('a recount with a long name and large figures, then offline', async ({ open }) => {
  const page = await open((await givenLongName()).owner, '/stock-checks/new');
  await button(page, 'L01').click();
  await tapOut(page, 4);
  await capture(page, 'checks-pad-long');
  await tap(page, 'Next lot');
  await tapOut(page, 9_999, 'hộp');
  await tap(page, 'Done');
  await tap(page, 'Review');
  await capture(page, 'checks-review-long');
  await tap(page, 'Post stock check');
  await tab(page, say('All')).waitFor();
  await capture(page, 'checks-detail-long');
  await button(page, say('Recount'), { exact: true }).click();
  await capture(page, 'checks-recount');

  await page.context().setOffline(true);
  await button(page, 'L01').click();
  await tapOut(page, 999_999);
  await tap(page, 'Done');
  await tap(page, 'Review');
  await capture(page, 'checks-review-offline');
  await tap(page, 'Post stock check');
  await capture(page, 'checks-queued');
});

test('goods out with a long name: refused, then unanswered', async ({ open }) => {
  const { owner, product } = await givenLongName();
  const page = await open(owner, `/goods-out/new?lot=${product.lots[0].id}`);
  const quantity = field(page, say('Quantity: {name}', product));
  await quantity.fill('999999');
  await page.getByRole('tab').first().click();
  await tap(page, 'Post Goods Out');
  await capture(page, 'goods-out-errors');
  await page.context().setOffline(true);
  await capture(page, 'goods-out-offline');
  await page.context().setOffline(false);

  await field(page, say('Reason')).selectOption('recalled');
  await quantity.fill('999994');
  await loseNextReply(page, 'post_goods_out');
  await tap(page, 'Post Goods Out');
  await capture(page, 'goods-out-unanswered');
  await tap(page, 'Post Goods Out');
  await page.getByRole('heading', { name: 'XK-' }).waitFor();
  await capture(page, 'goods-out-detail-long');
});

test('empty and failed', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/goods-out');
  await capture(page, 'goods-out-history-empty');
  await page.goto('/stock-checks');
  await capture(page, 'checks-history-empty');
  await tap(page, 'Start counting');
  await capture(page, 'checks-counting-empty');
  await page.goto(`/stock-checks/${owner.pharmacy.id}`);
  await capture(page, 'checks-detail-missing');
});
