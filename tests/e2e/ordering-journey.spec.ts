import { button, expect, field, fillIn, sheet, tab, test, text } from '../support/browser';
import { givenOwner, givenSupplier, uniqueWord } from '../support/given';
import { lotsOf } from '../support/goods';
import { group, makeMove } from '../support/orderScreens';
import { buildXlsxFile, chooseFile } from '../support/sheets';

test('an order goes from an imported price list to lots in stock', async ({ open }) => {
  const maker = `Dược ${uniqueWord()}`;
  const priceList = await buildXlsxFile('bang-gia.xlsx', [
    ['Tên thuốc', 'Nhà sản xuất', 'Quy cách', 'Đơn giá'],
    ['Cefixim 200mg', maker, 'Hộp 10 vỉ x 10 viên', 120_000],
    ['Oresol 245', maker, 'Hộp 20 gói', 40_000],
  ]);
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier()]);
  const supplierPage = await open(seller);
  const ownerPage = await open(owner);

  await test.step('the supplier imports its price list', async () => {
    await tab(supplierPage, 'Catalog').click();
    await button(supplierPage, 'Import a price list').click();
    await chooseFile(supplierPage, priceList);
    await button(supplierPage, 'Save 2 items').click();
    await button(supplierPage, 'See the catalog').click();
    await expect(button(supplierPage, /^Cefixim/)).toContainText('Hộp 100 viên');
  });

  await test.step('the supplier gives the pharmacy a 5% tier', async () => {
    await tab(supplierPage, 'Tiers').click();
    await button(supplierPage, 'Create a tier').click();
    await fillIn(sheet(supplierPage), { 'Tier name': 'Vàng', 'Discount rate': '5' });
    await button(supplierPage, 'Save tier').click();
    await field(supplierPage, 'Name or licence number').fill(owner.pharmacy.license_no);
    await button(supplierPage, owner.pharmacy.name).click();
    await sheet(supplierPage).getByRole('radio', { name: 'Vàng' }).click();
    await expect(button(supplierPage, owner.pharmacy.name)).toContainText('Vàng −5%');
  });

  await test.step('the owner finds the medicines and places an order', async () => {
    await tab(ownerPage, 'Orders').click();
    await field(ownerPage, 'Search all suppliers').fill(maker);
    await button(ownerPage, 'Add Cefixim').click();
    await button(ownerPage, 'Add Oresol').click();
    await fillIn(ownerPage, { 'Quantity: Cefixim 200mg': '5', 'Quantity: Oresol 245': '10' });
    await button(ownerPage, 'Cart, 2').click();
    await button(ownerPage, 'Place order').click();
    await button(sheet(ownerPage), 'Send order').click();
    await expect(group(ownerPage, 'Order placed')).toContainText('950,000');
  });

  await test.step('the supplier confirms part of it and ships', async () => {
    await tab(supplierPage, 'Orders').click();
    await button(supplierPage, /DH-/).click();
    await field(supplierPage, 'Quantity: Cefixim 200mg').fill('3');
    await makeMove(supplierPage, 'Confirm order');
    await makeMove(supplierPage, 'Ship order');
    await expect(group(supplierPage, 'Total')).toContainText('722,000');
  });

  await test.step('the owner receives it into lots', async () => {
    await button(ownerPage, 'View order').click();
    await button(ownerPage, 'Receive').click();
    await button(ownerPage, 'Create the new ones').click();
    await fillIn(group(ownerPage, 'Cefixim 200mg'), { 'Lot no.': 'C01', Expiry: '03/2039' });
    await fillIn(group(ownerPage, 'Oresol 245'), { 'Lot no.': 'O07', Expiry: '11/2038' });
    await button(ownerPage, 'Post Goods In').click();
    await expect(text(ownerPage, 'NK-000001')).toBeVisible();
  });

  expect(await lotsOf(owner)).toEqual([
    { name: 'Cefixim 200mg', lot_no: 'C01', expiry: '2039-03-31', qty: 300, cost: 1_140 },
    { name: 'Oresol 245', lot_no: 'O07', expiry: '2038-11-30', qty: 200, cost: 1_900 },
  ]);
  await supplierPage.reload();
  await expect(text(supplierPage, 'The pharmacy has received it into stock.')).toBeVisible();
});
