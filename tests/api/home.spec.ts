import { expect, test } from '@playwright/test';

import { homeSummary } from '@contracts/home';

import { minutesFromNow, orderOnline } from '../../dev/onlineOrders';
import { givenOrder, givenOwner, givenProduct, givenStaff, givenSupplier, inDays } from '../support/given';
import { givenSaleAt, lineOf, sell } from '../support/sales';

/** The owner sells 4,000 yesterday and 7,000 today. The staff member sells 2,000 today. */
async function createSales() {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const product = await givenProduct(owner, { lots: [{ qty: 50 }] });
  await givenSaleAt(`${inDays(-1)}T23:59:00+07:00`, owner, [lineOf(product, 4)]);
  await sell(owner, [lineOf(product, 7)]);
  await sell(staff, [lineOf(product, 2)]);
  return { owner, staff };
}

test("an owner gets the pharmacy's revenue", async () => {
  const { owner } = await createSales();
  expect(await owner.send(homeSummary, {})).toMatchObject({
    week: [0, 0, 0, 0, 0, 4_000, 9_000],
    sale_count: 2,
  });
});

test('a staff member gets only their own revenue', async () => {
  const { staff } = await createSales();
  expect(await staff.send(homeSummary, {})).toMatchObject({ week: [0, 0, 0, 0, 0, 0, 2_000], sale_count: 1 });
});

test('the open online order count excludes expired orders', async () => {
  const owner = await givenOwner();
  const items = [{ name: 'Paracetamol', qty: 1 }];
  await orderOnline(owner.pharmacy.id, items, { deadline: minutesFromNow(-1) });
  const { deadline } = await orderOnline(owner.pharmacy.id, items);

  const summary = await owner.send(homeSummary, {});
  expect(summary.online_orders).toEqual({ count: 1, next_deadline: deadline });
});

test('a purchase order counts as a delivery once it is shipped', async () => {
  const [owner, supplier] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  for (const status of ['sent', 'confirmed', 'shipped', 'delivered'])
    await givenOrder(owner, supplier, { status });

  expect(await owner.send(homeSummary, {})).toMatchObject({ to_receive: 2 });
});
