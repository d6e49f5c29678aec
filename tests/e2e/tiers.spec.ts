import { button, expect, field, fillIn, sheet, test, text } from '../support/browser';
import { givenOrder, givenOwner, givenSupplier } from '../support/given';

const radio = (scope, name) => scope.getByRole('radio', { name });

test('tiers are created, given, changed and deleted, and a pharmacy sees its own price', async ({ open }) => {
  const [seller, customer, newcomer] = await Promise.all([
    givenSupplier({ items: [{ price: 100_000 }] }),
    givenOwner({ name: 'Nhà thuốc Đông Á' }),
    givenOwner({ name: 'Nhà thuốc An Khang' }),
  ]);
  await givenOrder(customer, seller);
  const page = await open(seller, '/supplier/tiers');
  const pharmacies = button(page, /^Nhà thuốc/);
  const saveTier = async (name, percent) => {
    await fillIn(page, { 'Tier name': name, 'Discount rate': percent });
    await button(page, 'Save tier').click();
  };

  await button(page, 'Create a tier').click();
  await saveTier('Vàng', '50,01');
  await expect(page.getByRole('alert')).toHaveText("A tier's discount must be from 0 to 50%.");
  await field(page, 'Discount rate').fill('5');
  await expect(text(page, 'An order of 1,000,000 ₫ comes to 950,000 ₫.')).toBeVisible();
  await button(page, 'Save tier').click();
  await button(page, 'New tier').click();
  await saveTier('Bạc', '2,25');

  await button(page, 'Đông Á').click();
  await radio(sheet(page), 'Bạc').click();
  await expect(pharmacies).toHaveText([/Đông Á.*Bạc −2.25%/]);
  await button(page, 'Đông Á').click();
  await radio(sheet(page), 'No tier').click();
  await expect(pharmacies).toHaveText([/No tier/]);
  await button(page, 'Undo').click();
  await expect(pharmacies).toHaveText([/Bạc/]);

  await page.getByRole('searchbox').fill(newcomer.pharmacy.license_no);
  await button(page, 'An Khang').click();
  await radio(sheet(page), 'Vàng').click();
  await button(page, 'Clear search').click();
  await expect(pharmacies).toHaveCount(2);
  await radio(page, 'Vàng · 1').click();
  await expect(pharmacies).toHaveText([/An Khang.*Vàng −5%/]);

  await button(page, /^Vàng/).click();
  await saveTier('Kim cương', '8');
  await expect(pharmacies).toHaveText([/Kim cương −8%/]);
  const shop = await open(newcomer, `/suppliers/${seller.supplier.id}`);
  await expect(text(shop, 'Kim cương tier: 8% off the whole order')).toBeVisible();
  await expect(text(shop, '92,000')).toBeVisible();

  await button(page, /^Kim cương/).click();
  await button(sheet(page), 'Delete').click();
  await button(page, 'Delete tier').click();
  await expect(pharmacies).toHaveText([/Đông Á.*Bạc/]);
  await shop.reload();
  await expect(text(shop, '100,000')).toBeVisible();
  await expect(text(shop, '92,000')).toHaveCount(0);
});
