import { expect, test } from '@playwright/test';

import { myAccount } from '@contracts/account';
import { LIMITS } from '@contracts/limits';
import { salesReport } from '@contracts/reports';

import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays } from '../support/given';
import { directly, outcomeOf } from '../support/outcomes';
import { givenSaleAt, lineOf, sell } from '../support/sales';

const lastDays = (count) => ({ from: inDays(1 - count), to: inDays(0) });
const idOf = async (person) => (await person.send(myAccount, {})).profile.id;

test('a sale at 06:30 on 1 April in Vietnam belongs to April, which is compared with all of March', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 50 }] });
  await givenSaleAt('2026-02-28T23:59:59+07:00', owner, [lineOf(product, 1)]);
  await givenSaleAt('2026-03-01T00:00:00+07:00', owner, [lineOf(product, 2)]);
  await givenSaleAt('2026-03-31T23:59:59+07:00', owner, [lineOf(product, 4)]);
  await givenSaleAt('2026-04-01T06:30:00+07:00', owner, [lineOf(product, 8)]);

  expect(await owner.send(salesReport, { from: '2026-04-01', to: '2026-04-30' })).toMatchObject({
    total: { revenue: 8_000, sale_count: 1, profit: 3_200 },
    days: [{ day: '2026-04-01' }],
    products: [{ qty: 8 }],
    before: { from: '2026-03-01', to: '2026-03-31', revenue: 6_000, sale_count: 2 },
  });
  expect(await owner.send(salesReport, { from: '2026-04-01', to: '2026-04-07' })).toMatchObject({
    products: [{ qty: 8 }],
    before: { from: '2026-03-25', to: '2026-03-31', revenue: 4_000 },
  });
});

test('staff get their own figures and no profit, whatever they ask for', async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const [hers, his] = await Promise.all(
    ['Berberin', 'Oresol'].map((name) => givenProduct(owner, { name, lots: [{ qty: 50 }] })),
  );
  await givenSaleAt(inDays(-3), owner, [lineOf(hers, 7)]);
  await sell(owner, [lineOf(hers, 9), lineOf(his, 5)], { pay_type: 'card' });
  await sell(staff, [lineOf(his, 2)]);

  const own = { revenue: 2_000, sale_count: 1, profit: null };
  for (const user_id of [undefined, null, await idOf(owner), 'everyone']) {
    expect(await directly(staff, 'sales_report', { ...lastDays(2), user_id })).toMatchObject({
      total: own,
      days: [own],
      employees: [{ ...own, id: staff.profile.id }],
      pay_types: [{ ...own, pay_type: 'cash' }],
      products: [{ name: 'Oresol', qty: 2, revenue: 2_000 }],
      before: { revenue: 0, sale_count: 0 },
    });
  }
  expect(await owner.send(salesReport, { ...lastDays(2), user_id: staff.profile.id })).toMatchObject({
    seller_name: staff.profile.name,
    total: { ...own, profit: 800 },
  });
});

test('nobody outside the pharmacy gets its figures', async () => {
  const [owner, stranger, supplier] = await Promise.all([givenOwner(), givenOwner(), givenSupplier()]);
  await sell(owner, [lineOf(await givenProduct(owner, { lots: [{ qty: 5 }] }), 1)]);
  const hers = { ...lastDays(2), user_id: await idOf(owner) };

  expect(await outcomeOf(stranger.send(salesReport, hers))).toBe('not_found');
  expect(await outcomeOf(supplier.send(salesReport, hers))).toBe('forbidden');
  expect(await stranger.send(salesReport, lastDays(2))).toMatchObject({
    total: { revenue: 0, sale_count: 0, profit: 0 },
    employees: [],
    products: [],
  });
});

test('a range that is too long, backwards or no range at all is refused', async () => {
  const owner = await givenOwner();
  const ask = (input) => directly(owner, 'sales_report', input);

  expect(await outcomeOf(ask({ ...lastDays(LIMITS.reportDays), products: LIMITS.reportProducts }))).toBe(
    'ok',
  );
  await expect(ask(lastDays(LIMITS.reportDays + 1))).rejects.toMatchObject({
    code: 'out_of_bounds',
    details: { limit: 'report_days', max: LIMITS.reportDays },
  });
  for (const input of [lastDays(0), { ...lastDays(1), products: LIMITS.reportProducts + 1 }])
    expect(await outcomeOf(ask(input))).toBe('out_of_bounds');
  for (const from of [undefined, '-infinity', '2026-02-30'])
    expect(await outcomeOf(ask({ from, to: inDays(0) }))).toBe('invalid_input');
});
