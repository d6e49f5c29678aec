import { purchaseOrderTransition } from '@contracts/orders';

import { sampleBarcode } from '../../dev/samples/medicines';
import { button, expect, field, sheet, text } from '../support/browser';
import { test } from '../support/camera';
import { givenOrder, givenOwner, givenProduct, givenSupplier, sql, uniqueWord } from '../support/given';
import { getCard } from '../support/orderScreens';

async function expectCart(page, quantities) {
  await expect(page).toHaveURL(/\/cart/);
  await expect(page.getByRole('textbox', { name: /^Quantity: / })).toHaveCount(
    Object.keys(quantities).length,
  );
  for (const [name, qty] of Object.entries(quantities)) {
    await expect(field(page, `Quantity: ${name}`)).toHaveValue(String(qty));
  }
}

test('a pasted list is reviewed line by line, and what is not added is kept', async ({ open }) => {
  const [fever, cough, unlisted] = [uniqueWord(), uniqueWord(), uniqueWord()];
  const owner = await givenOwner();
  await givenSupplier({
    items: [
      { name: `${fever} 250mg` },
      { name: `${fever} 500mg`, pack_size: 100, base_unit: 'viên' },
      { name: `Siro ${cough}`, min_order_qty: 6 },
    ],
  });
  const lines = [`1. ${fever} 500 250 viên`, `- ${fever} 650 x4`, '??? 2 hộp', `${unlisted} 5 lọ`];
  const page = await open(owner, '/paste-list', { viewport: { width: 390, height: 1400 } });
  await field(page, 'One item per line').fill(lines.join('\n'));
  await page.reload();
  await button(page, 'Find the items').click();

  await expect(getCard(page, lines[0])).toContainText(/Matched.*250\sviên takes 3\shộp/);
  await expect(getCard(page, lines[1])).toContainText('None of these has the strength you wrote.');
  await expect(getCard(page, lines[3])).toContainText('Not found');
  await button(getCard(page, lines[1]), `${fever} 250mg`).click();
  await button(getCard(page, lines[2]), 'Search the catalogs').click();
  await field(sheet(page), 'Search all suppliers').fill(cough);
  await button(sheet(page), `Siro ${cough}`).click();
  await expect(getCard(page, lines[2])).toContainText('Raised to the minimum order');

  await button(page, 'Add 3 items').click();
  await expectCart(page, { [`${fever} 500mg`]: 3, [`${fever} 250mg`]: 4, [`Siro ${cough}`]: 6 });
  await page.goto('/paste-list');
  await expect(field(page, 'One item per line')).toHaveValue(lines[3]);

  await field(page, 'One item per line').fill('oresol x1\n'.repeat(501));
  await button(page, 'Find the items').click();
  await expect(text(page, 'from 1 to 500 lines')).toBeVisible();
});

test('ordering again points out what changed, and doing it twice doubles nothing', async ({ open }) => {
  const owner = await givenOwner();
  const seller = await givenSupplier({
    items: ['Dearer', 'Cut', 'Sold out', 'Dropped'].map((name) => ({ name })),
  });
  const [dearer, cut, soldOut, dropped] = seller.items;
  const { id, number } = await givenOrder(owner, seller, { quantities: [2, 10, 1, 1] });
  await seller.send(purchaseOrderTransition, {
    id,
    to: 'confirmed',
    lines: [{ catalog_item_id: cut.id, qty: 6 }],
  });
  await sql`update catalog_items set price = 120000, min_order_qty = 5 where id = ${dearer.id}`;
  await sql`update catalog_items set in_stock = false where id = ${soldOut.id}`;
  await sql`update catalog_items set archived = true where id = ${dropped.id}`;

  const page = await open(owner, '/orders', { viewport: { width: 390, height: 1400 } });
  await button(page, 'Order again').click();
  await button(page, number).click();
  await expect(getCard(page, 'Dearer')).toContainText(
    /Price up from 100,000\s₫ to 120,000\s₫.*Raised to the minimum/,
  );
  await expect(getCard(page, 'Cut')).toContainText('confirmed 6 of 10 hộp');
  await expect(getCard(page, 'Sold out')).toContainText('Out of stock');
  await expect(getCard(page, 'Dropped')).toContainText('No longer on offer');
  await button(getCard(page, 'Cut'), 'Compare').click();
  await expect(page).toHaveURL(`/compare?item=${cut.id}&qty=4`);
  await button(page, 'Back').click();
  await button(page, 'Add 2 items').click();
  await expectCart(page, { Dearer: 5, Cut: 10 });

  await page.goto(`/order-again/${id}`);
  await button(page, 'Add 2 items').click();
  await expectCart(page, { Dearer: 5, Cut: 10 });
});

test('a catalog is filtered and scanned, and its cart line says where it is cheaper', async ({
  open,
  camera,
}) => {
  const barcode = sampleBarcode(9_100_200);
  const same = { name: 'Loratadin', reg_no: `VD-1234-${uniqueWord()}`, pack_size: 30, base_unit: 'viên' };
  const owner = await givenOwner();
  const seller = await givenSupplier({ items: [same, { name: 'Oresol', barcode }] });
  const rival = await givenSupplier({ items: [{ ...same, price: 80_000 }] });
  const product = await givenProduct(owner, { min_stock: 50, lots: [{ qty: 40 }] });
  await sql`insert into product_links values (${owner.pharmacy.id}, ${seller.items[0].id}, ${product.id}, 30)`;
  await givenOrder(owner, seller, { quantities: [2] });

  const page = await open(owner, `/suppliers/${seller.supplier.id}`, { on: await camera(barcode) });
  await button(page, 'Scan a code').click();
  await expect(field(page, 'Name, ingredient, code')).toHaveValue(barcode);
  await expect(button(page, 'Add Loratadin')).toHaveCount(0);
  await expect(button(page, 'Add Oresol')).toBeVisible();

  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Running low' }).click();
  await expect(button(page, /^Loratadin/)).toContainText(/You have 40\sviên.*60\sviên on order/);
  await expect(button(page, 'Add Oresol')).toHaveCount(0);
  await button(page, 'Add Loratadin').click();
  await button(page, 'View cart').click();
  await expect(text(page, `20% cheaper at ${rival.supplier.name}`)).toBeVisible();
  await button(page, 'Compare').click();
  await expect(page).toHaveURL(`/compare?item=${seller.items[0].id}&qty=1`);
});
