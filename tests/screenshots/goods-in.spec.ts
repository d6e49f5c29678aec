import { capture, say, test } from './capture';
import { button, field, fillIn, sheet } from '../support/browser';
import { givenOwner, givenProduct, inDays } from '../support/given';
import { BOX_OF_100, givenDelivery } from '../support/goods';

const LONG_NAME = 'Amoxicilin và Acid Clavulanic Sông Mây Forte 875mg/125mg viên nén bao phim';

test('history and a Goods In', async ({ open, demo }) => {
  const page = await open(demo.owner, '/goods-in');
  await capture(page, 'goods-in-history');
  await button(page, '0004172').click();
  await capture(page, 'goods-in-detail');
  await button(page, say('Back')).click();
  await button(page, say('Voided')).click();
  await capture(page, 'goods-in-voided');
  await button(page, say('Back')).click();
  await button(page, '0000815').click();
  await button(page, say('Void Goods In')).click();
  await capture(page, 'goods-in-void');
  await capture(await open(await givenOwner(), '/goods-in'), 'goods-in-history-empty');
});

test('without an order', async ({ open, demo }) => {
  const page = await open(demo.owner, '/goods-in/new');
  await capture(page, 'goods-in-new');
  await button(page, 'An Hòa').click();
  await fillIn(page, { [say('Invoice number')]: '815' });
  await button(page, say('Add a product')).click();
  await button(sheet(page), say('New product')).click();
  await capture(page, 'goods-in-new-product');
  await button(sheet(page), say('Close')).click();
  await button(page, say('Add a product')).click();
  await button(sheet(page), '₫/viên').first().click();
  await button(page, say('Post Goods In')).click();
  await capture(page, 'goods-in-errors');
  await fillIn(page, {
    [say('Lot no.')]: '120325',
    [say('Expiry')]: inDays(-3),
    [say('Qty, {unit}', { unit: 'viên' })]: '200',
    [say('Line total')]: '1234567890',
  });
  await button(page, say('Post Goods In')).click();
  await capture(page, 'goods-in-review');
  await button(sheet(page), say('Close')).click();
  await page.context().setOffline(true);
  await capture(page, 'goods-in-offline');
});

test('receiving an order', async ({ open }) => {
  const items = [
    {
      ...BOX_OF_100,
      name: 'Oresol hương cam',
      pack_size: 40,
      base_unit: 'gói',
      price: 56_000,
      reg_no: 'VD-1001-20',
    },
    { ...BOX_OF_100, name: 'Paracetamol 500mg', maker: 'Dược Núi Xanh', price: 42_000, reg_no: 'VD-1002-20' },
    { ...BOX_OF_100, name: LONG_NAME, maker: 'Dược Sông Mây' },
  ];
  const { owner, order } = await givenDelivery(items, [5, 10, 4]);
  await givenProduct(owner, { name: 'Oresol cam', sell_price: 2_000, unit: 'gói', reg_no: 'VD-1001-20' });
  await givenProduct(owner, { reg_no: 'VD-1002-20' });
  await givenProduct(owner, { name: 'Amoxicilin Clavulanic 1g', unit: 'vỉ' });
  const page = await open(owner, `/goods-in/new?order=${order.id}`);
  await capture(page, 'goods-in-receiving-start');

  await fillIn(page, { [say('Invoice number')]: '0004172' });
  await field(page, say('Lot no.')).first().pressSequentially('1126A\n1138\n\n');
  const second = page.getByRole('group', { name: items[1].name });
  await field(second, say('Lot no.')).pressSequentially('040926\n0939\n');
  await fillIn(second, { [say('Qty, {unit}', { unit: 'hộp' })]: '6' });
  await button(second, say('Add another lot')).click();
  await page.keyboard.type('051026\n281039\n');
  await field(page, say('Invoice number')).click();
  await capture(page, 'goods-in-receiving');
  await button(second, say('More for this line')).click();
  await capture(page, 'goods-in-line-options');
  await button(sheet(page), say('Close')).click();

  await button(page, say('Link'), { exact: true }).click();
  await capture(page, 'goods-in-link');
  await button(sheet(page), 'Clavulanic 1g').click();
  await capture(page, 'goods-in-conversion');
  await button(page, say('Choose another product')).click();
  await button(page, say('Create from this item')).click();
  await capture(page, 'goods-in-from-item');
});
