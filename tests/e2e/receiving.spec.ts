import { button, expect, field, fillIn, loseNextReply, sheet, test, text } from '../support/browser';
import { givenOrder, givenProduct, givenStaff, sql } from '../support/given';
import { BOX_OF_100, givenDelivery, lotsOf } from '../support/goods';
import { times } from '../support/outcomes';

const EAN = '8935000000014';
const LOT = { 'Lot no.': 'A', Expiry: '03/2039' };

const line = (page, name) => page.getByRole('group', { name, exact: true });
const boxOf = (name, more) => ({ ...BOX_OF_100, name, ...more });

async function choose(page, name, option) {
  await button(line(page, name), 'More for this line').click();
  await button(sheet(page), option).click();
}

test('staff receive 3 boxes of 100 at 120,000 with 5% off as 300 units at 1,140', async ({ open }) => {
  const { owner, order } = await givenDelivery([boxOf('Cefixim 200mg')]);
  const page = await open(await givenStaff(owner), '/goods-in');
  await button(page, order.number).click();
  await expect(field(page, 'Qty, hộp')).toHaveValue('3');
  await fillIn(page, LOT);
  await button(page, 'Post Goods In').click();
  await expect(page.getByRole('alert')).toContainText('Not linked to a product yet');

  await button(page, 'Link').click();
  await button(page, 'Create from this item').click();
  await expect(field(page, 'How many viên are in 1 hộp?')).toHaveValue('100');
  await expect(field(page, 'Sell price per viên')).toHaveCount(0);
  await button(page, 'Use this new product').click();
  await expect(text(page, '3 hộp = 300 viên · 1,140 ₫/viên')).toBeVisible();
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'NK-000001')).toBeVisible();

  expect(await lotsOf(owner)).toEqual([
    { name: 'Cefixim 200mg', lot_no: 'A', expiry: '2039-03-31', qty: 300, cost: 1_140 },
  ]);
  await page.goto('/stock');
  await expect(button(page, 'Cefixim 200mg')).toContainText('No price');
});

test('a similar name is linked in her own unit, and the next delivery remembers it', async ({ open }) => {
  const { owner, seller, order } = await givenDelivery([boxOf('Paracetamol Sông Mây 500mg')]);
  await givenProduct(owner, { name: 'Para 500', unit: 'vỉ' });
  const page = await open(owner, `/goods-in/new?order=${order.id}`);
  await button(page, 'Link').click();
  await button(sheet(page), 'Para 500').click();
  await expect(field(page, 'How many vỉ are in 1 hộp?')).toHaveValue('');
  await fillIn(page, { 'How many vỉ are in 1 hộp?': '10' });
  await button(page, 'Link to this product').click();
  await fillIn(page, LOT);
  await page.reload();
  await button(page, 'Post Goods In').click();
  await expect(text(page, 'NK-000001')).toBeVisible();

  const next = await givenOrder(owner, seller, { quantities: [2], percent: 5, status: 'shipped' });
  await page.goto(`/goods-in/new?order=${next.id}`);
  await expect(text(page, '2 hộp = 20 vỉ')).toBeVisible();
  await fillIn(page, LOT);
  await loseNextReply(page, 'post_goods_in');
  await button(page, 'Post Goods In').click();
  await button(page, 'Open the Goods In').click();
  await expect(text(page, 'NK-000002')).toBeVisible();
  expect(await lotsOf(owner)).toMatchObject([{ name: 'Para 500', qty: 50, cost: 11_400 }]);
});

test('lines are split over lots, short, missing, partly free, and costed as invoiced', async ({ open }) => {
  const items = [
    boxOf('Amox', { barcode: EAN }),
    boxOf('Berberin', { reg_no: 'VD-12345-20' }),
    boxOf('Cetirizin'),
    boxOf('Diosmin'),
  ];
  const { owner, order } = await givenDelivery(items, [10, 10, 10, 10]);
  await givenProduct(owner, { name: 'Amox', packs: [{ name: 'hộp', size: 100, price: 1, barcode: EAN }] });
  await givenProduct(owner, { name: 'Berberin', reg_no: 'VD-12345-20' });
  const page = await open(owner, `/goods-in/new?order=${order.id}`);

  for (const lot of ['A1', 'A2', 'A1'])
    await page.getByRole('searchbox').pressSequentially(`010${EAN}1739033110${lot}\n`);
  const boxes = field(line(page, 'Amox'), 'Qty, hộp');
  await expect(boxes).toHaveCount(2);
  await boxes.first().fill('6');
  await boxes.last().fill('5');
  await button(page, 'Take as free goods').click();

  await fillIn(line(page, 'Berberin'), { ...LOT, 'Qty, hộp': '8' });
  await choose(page, 'Berberin', 'Change the cost');
  await expect(field(page, 'Line total')).toHaveAttribute('placeholder', '912,000');
  await fillIn(page, { 'Cost per hộp': '110k' });
  await choose(page, 'Cetirizin', "Didn't arrive");
  await fillIn(line(page, 'Diosmin'), { 'Qty, hộp': '0' });

  await button(page, 'Post Goods In').click();
  await expect(sheet(page)).toContainText(/Berberin.*2\shộp short.*Cetirizin.*Didn't arrive.*Diosmin/);
  await button(page, 'Yes, take it in').click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('2,020,000');
  expect(await lotsOf(owner)).toMatchObject([
    { lot_no: 'A1', qty: 600, cost: 1_140 },
    { lot_no: 'A2', qty: 500, cost: 912 },
    { name: 'Berberin', qty: 800, cost: 1_100 },
  ]);
  const arrived = await sql`
    select received_qty::int, free_qty::int from purchase_order_lines where purchase_order_id = ${order.id} order by line_no`.values();
  expect([...arrived]).toEqual([
    [10, 1],
    [8, 0],
    [0, 0],
    [0, 0],
  ]);
});

test('a long first order is typed without a tap, and costs its total to the đồng', async ({ open }) => {
  const items = times(12, (place) => boxOf(`Thuốc ${place + 10}`, { price: 10_501 + place * 37 }));
  const { owner, order } = await givenDelivery(
    items,
    times(12, () => 7),
  );
  const page = await open(owner, `/goods-in/new?order=${order.id}`);
  await button(page, 'Create the new ones').click();

  await field(line(page, items[0].name), 'Lot no.').click();
  for (const [place, { name }] of items.entries()) {
    await expect(field(line(page, name), 'Lot no.')).toBeFocused();
    await page.keyboard.type(`L${place}\n0339\n\n`);
  }
  await expect(text(page, '12 / 12 lines')).toBeVisible();
  await button(page, 'Post Goods In').click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText(order.total.toLocaleString('en'));
  expect(await lotsOf(owner)).toMatchObject(times(12, (place) => ({ lot_no: `L${place}`, qty: 700 })));
});
