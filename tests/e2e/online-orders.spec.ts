import { orderOnline } from '../../dev/onlineOrders';
import { button, expect, field, sheet, tab, test, text } from '../support/browser';
import { givenOwner, givenProduct, givenStaff, onHand } from '../support/given';

const barcode = '8931234567897';

test('Acceptance 8: Online order reservation', async ({ open }) => {
  const owner = await givenOwner();
  await givenProduct(owner, { barcode, lots: [{ qty: 5 }] });
  await orderOnline(owner.pharmacy.id, [{ barcode, name: 'Paracetamol 500mg', qty: 2 }]);

  const page = await open(owner);
  await button(page, '1 open online order').click();
  await expect(text(page, '5 viên available')).toBeVisible();
  await button(page, 'Accept order').click();
  await expect(text(page, 'Being prepared')).toBeVisible();

  await tab(page, 'Stock').click();
  await expect(button(page, 'Paracetamol 500mg')).toContainText(/(?<!\d)3\sviên/);
});

test('staff match an unknown item, deliver the order and see it in their revenue', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
    lots: [{ qty: 50 }],
  });
  await orderOnline(owner.pharmacy.id, [{ barcode, name: 'Thuốc hạ sốt', qty: 2 }]);

  const page = await open(await givenStaff(owner), '/orders?segment=online');
  await expect(button(page, 'Accept order')).toBeDisabled();
  await button(page, 'Choose a product').click();
  await button(sheet(page), 'Paracetamol 500mg').click();
  await button(sheet(page), '2 vỉ').click();
  await button(page, 'Accept order').click();
  await button(page, 'Mark ready').click();
  await button(page, 'Complete order').click();
  await tab(sheet(page), 'Delivered').click();
  await button(sheet(page), 'Complete order').click();
  await expect(text(page, 'No online orders waiting')).toBeVisible();

  await button(page, 'Home').click();
  await expect(button(page, /^Your revenue today 18,000\s₫/)).toBeVisible();
  expect(await onHand(product)).toEqual({ L01: 30 });
});

test('a new order appears by itself, and one that is short of stock can only be rejected', async ({
  open,
}) => {
  const owner = await givenOwner();
  await givenProduct(owner, { barcode, lots: [{ qty: 1 }] });
  const page = await open(owner, '/orders?segment=online');
  await page.clock.install();
  await page.reload();
  await expect(text(page, 'No online orders waiting')).toBeVisible();

  await orderOnline(owner.pharmacy.id, [{ barcode, name: 'Paracetamol', qty: 2 }]);
  await page.clock.fastForward(30_000);
  await expect(text(page, 'Not enough stock: 1 viên available.')).toBeVisible();
  await expect(button(page, 'Accept order')).toBeDisabled();
  await button(page, 'Reject').click();
  await field(sheet(page), 'Reason').fill('Hết hàng');
  await button(sheet(page), 'Reject').click();
  await page.getByRole('radio', { name: 'Finished' }).click();
  await expect(text(page, 'Rejected')).toBeVisible();
});
