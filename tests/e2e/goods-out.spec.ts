import { button, expect, field, fillIn, loseNextReply, sheet, tab, test, text } from '../support/browser';
import { reserve } from '../support/counting';
import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';

const QUANTITY = 'Quantity: Paracetamol 500mg';

const post = (page) => button(page, 'Post Goods Out').click();
const posted = (page) => page.getByRole('heading', { name: 'XK-000001' });
const documentsOf = (owner) =>
  sql`select kind, reason, supplier_name from goods_out where pharmacy_id = ${owner.pharmacy.id}`;

test('a return needs a reason, survives a restart and leaves reserved stock alone', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    barcode: '8935001200017',
    lots: [{ qty: 10, expiry: inDays(40) }, { qty: 10 }],
  });
  const order = await reserve(owner, product, 3);
  const page = await open(await givenStaff(owner), '/goods-out');
  await button(page, 'New Goods Out').click();
  await tab(page, 'Return').click();
  await button(page, 'Add a lot').click();
  await button(sheet(page), 'Paracetamol').click();
  await button(page, 'Lot L01').click();
  await expect(text(page, `3 viên reserved for online order ${order}.`)).toBeVisible();

  await post(page);
  await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  await field(page, 'Reason').selectOption('Another reason');
  await post(page);
  await expect(page.getByRole('alert')).toHaveText('Say what happened.');
  await field(page, 'Reason').selectOption('Recalled');
  await fillIn(page, { Details: 'CV 118/QLD', 'Supplier (optional)': 'Dược Cửu Long', [QUANTITY]: '8' });

  await page.reload();
  await post(page);
  await expect(page.getByRole('alert')).toContainText(['Only 7 viên can go out.', 'less unreserved stock']);
  await button(page, 'All 7 viên').click();
  await post(page);
  await expect(posted(page)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Value at cost' })).toContainText('4,200 ₫');
  expect(await onHand(product)).toEqual({ L01: 3, L02: 10 });
  expect(await documentsOf(owner)).toEqual([
    { kind: 'return', reason: 'Recalled: CV 118/QLD', supplier_name: 'Dược Cửu Long' },
  ]);
});

test('all expired lots are destroyed once, though the reply is lost and the app restarts', async ({
  open,
}) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [-9, -5, -1, 0].map((days) => ({ qty: 6, expiry: inDays(days) })),
  });
  const page = await open(owner, '/warnings');
  await button(page, 'Take out').first().click();
  await expect(field(page, QUANTITY)).toHaveValue('6');
  await expect(text(page, '2 expired lots are still in stock')).toBeVisible();
  await button(page, 'Add all').click();

  await loseNextReply(page, 'post_goods_out');
  await post(page);
  await expect(text(page, 'No answer came')).toBeVisible();
  await page.goto('/goods-out');
  await button(page, 'Continue the draft · 3 lots').click();
  await post(page);
  await expect(posted(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New Goods Out')).toBeVisible();
  expect(await onHand(product)).toEqual({ L01: 0, L02: 0, L03: 0, L04: 6 });
  expect(await documentsOf(owner)).toEqual([
    { kind: 'destroy', reason: 'Past its expiry date', supplier_name: null },
  ]);
});

test('a draft changed after a lost reply shows the document that went through', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 10 }] });
  const page = await open(owner, `/goods-out/new?lot=${product.lots[0].id}`);
  await field(page, 'Reason').selectOption('Damaged');
  await loseNextReply(page, 'post_goods_out');
  await post(page);
  await expect(text(page, 'No answer came')).toBeVisible();

  await field(page, QUANTITY).fill('4');
  await post(page);
  await expect(posted(page)).toBeVisible();
  await expect(text(page, 'An earlier try had gone through')).toBeVisible();
  expect(await onHand(product)).toEqual({ L01: 9 });
});
