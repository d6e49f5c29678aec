import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { addDays } from '@/lib/clock';
import { rangeOf } from '@/lib/dateRange';
import { LIMITS } from '@contracts/limits';
import { onlineOrderTransition } from '@contracts/onlineOrders';
import { resolveFlagged } from '@contracts/queue';
import { salesReport } from '@contracts/reports';
import { postSale, voidSale } from '@contracts/sales';
import { completeDeletion, requestDeletion } from '@contracts/settings';
import { sum } from '@rules/money';

import { asOperator } from '../../dev/localSupabase';
import { orderOnline } from '../../dev/onlineOrders';
import { fillShelves } from '../../dev/samples/shelves';
import { givenOwner, givenProduct, givenStaff, inDays, sql } from '../support/given';
import { times } from '../support/outcomes';
import { givenSaleAt, lineOf, minutesAgo, queuedSaleOf, sell } from '../support/sales';

const DAY_MINUTES = 24 * 60;

/** Holds every part of a report to sums made afresh from the sales and their lines. */
async function expectTrueReport(owner, { from, to, user_id }) {
  const report = await owner.send(salesReport, { from, to, user_id, products: LIMITS.reportProducts });
  const sales = () => sql`(
    select *, to_char(at at time zone 'Asia/Ho_Chi_Minh', 'YYYY-MM-DD') as day from sales
    where pharmacy_id = ${owner.pharmacy.id} and status = 'done' and ${user_id ? sql`user_id = ${user_id}` : true}
  ) as sale`;
  const sumsBy = async (column, name = column) => [
    ...(await sql`
      select ${sql(column)} as ${sql(name)}, count(*)::int as sale_count, sum(total)::int as revenue,
             sum(total - (select sum(cost) from sale_lines where sale_id = sale.id))::int as profit
      from ${sales()} where day between ${from} and ${to} group by 1 order by 1`),
  ];
  const products = await sql`
    select product_id as id, sum(qty * unit_size)::int as qty, sum(line.total)::int as revenue
    from ${sales()} join sale_lines as line on sale_id = sale.id
    where day between ${from} and ${to} group by 1 order by 3 desc, 1`;
  const online = (await sumsBy('channel')).find(({ channel }) => channel === 'online');

  expect(report.days).toEqual(await sumsBy('day'));
  expect(report.pay_types).toEqual(await sumsBy('pay_type'));
  expect(new Set(report.employees.map(({ name, ...row }) => row))).toEqual(
    new Set(await sumsBy('user_id', 'id')),
  );
  expect(report.products).toMatchObject([...products]);
  expect(report.online?.revenue).toBe(online?.revenue);
  for (const part of ['days', 'products', 'employees', 'pay_types'])
    expect(sum(report[part].map(({ revenue }) => revenue)), part).toBe(report.total.revenue);
  return report;
}

const line = fc.record({
  product: fc.nat(2),
  qty: fc.integer({ min: 1, max: 5 }),
  inPacks: fc.boolean(),
  discount: fc.nat(333),
});
const event = fc.record({
  kind: fc.constantFrom('sold', 'voided', 'queued', 'flagged', 'online'),
  seller: fc.nat(3),
  lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  terms: fc.record({ discount: fc.nat(667), pay_type: fc.constantFrom('cash', 'transfer', 'card') }),
  minutes: fc.noBias(fc.nat(6 * DAY_MINUTES)),
});
const range = fc
  .noBias(fc.tuple(fc.nat(130), fc.nat(130)))
  .map((ago) => ({ from: inDays(-Math.max(...ago)), to: inDays(-Math.min(...ago)) }));

const waysToSell = (owner, products) => ({
  sold: (seller, lines, { terms }) => sell(seller, lines, terms),
  async voided(seller, lines, { terms }) {
    const { id } = await sell(seller, lines, terms);
    await owner.send(voidSale, { id, reason: 'Nhầm' });
  },
  async queued(seller, lines, { terms, minutes }) {
    const sale = queuedSaleOf(owner, minutesAgo(minutes), lines, terms);
    await Promise.all(times(2, () => seller.send(postSale, sale)));
  },
  async flagged(seller, lines, { terms, minutes }) {
    const tooOld = queuedSaleOf(owner, minutesAgo(8 * DAY_MINUTES + minutes), lines, terms);
    expect(await seller.send(postSale, tooOld)).toMatchObject({ outcome: 'flagged' });
    await owner.send(resolveFlagged, { id: tooOld.id, to: 'posted' });
  },
  async online(seller, _lines, { terms: { pay_type }, lines: [{ product, qty }] }) {
    const { id } = await orderOnline(owner.pharmacy.id, [{ ...products[product], qty }]);
    for (const to of ['accepted', 'ready', 'completed'])
      await seller.send(onlineOrderTransition, { id, to, pay_type });
  },
});

test('after over 1,000 sales of every kind, and two deletions, all parts of any report equal the sales', async () => {
  const owner = await givenOwner();
  const sellers = [owner, ...(await Promise.all(times(3, () => givenStaff(owner))))];
  await fillShelves(owner.pharmacy.id, [], { products: 30, sales: 1_100, days: 120 });
  const stocked = {
    lots: [{ qty: 30, cost: 450 }, { qty: 9_000 }],
    packs: [{ name: 'vỉ', size: 10, price: 9_500 }],
  };
  const products = await Promise.all(
    times(3, (place) => givenProduct(owner, { barcode: `SP${place}`, ...stocked })),
  );
  const saleLine = ({ product, qty, inPacks, discount }) => {
    const [{ id, price }] = products[product].packs;
    return lineOf(products[product], qty, { discount, ...(inPacks && { pack_id: id, price }) });
  };
  const ways = waysToSell(owner, products);
  const events = fc.sample(event, { seed: 6, numRuns: 60 });
  const till = async (seller, place) => {
    for (const each of events.filter((one) => one.seller === place))
      await ways[each.kind](seller, each.lines.map(saleLine), each);
  };
  await Promise.all(sellers.map(till));

  const everything = { from: inDays(-130), to: inDays(0) };
  const { total, online } = await expectTrueReport(owner, everything);
  expect(total.sale_count).toBe(1_100 + events.filter(({ kind }) => kind !== 'voided').length);
  expect(online.sale_count).toBeGreaterThan(0);

  for (const leaver of sellers.slice(2)) {
    const { id } = await leaver.send(requestDeletion, {});
    await asOperator().send(completeDeletion, { id });
    await sql`delete from deletion_requests where id = ${id}`;
  }
  const afterwards = await expectTrueReport(owner, everything);
  expect(afterwards.total).toEqual(total);
  expect(afterwards.employees.filter(({ id }) => id === null)).toMatchObject([{ name: null }]);

  const ranges = [
    ...['today', 'month', 'lastMonth'].map((preset) => rangeOf(preset, inDays(0))),
    ...fc.sample(range, { seed: 6, numRuns: 15 }),
  ];
  for (const days of ranges) {
    await expectTrueReport(owner, days);
    await expectTrueReport(owner, { ...days, user_id: sellers[1].profile.id });
  }
});

test('a voided sale leaves no row of zeros behind', async () => {
  const owner = await givenOwner();
  const { id } = await sell(owner, [lineOf(await givenProduct(owner, { lots: [{ qty: 5 }] }), 1)]);
  await owner.send(voidSale, { id, reason: 'Nhầm' });

  for (const days of [0, 40]) {
    expect(await owner.send(salesReport, { from: inDays(-days), to: inDays(days) })).toMatchObject({
      days: [],
      employees: [],
      products: [],
    });
  }
});

test('split_into_periods covers each day of a range once', async () => {
  const ranges = fc.sample(fc.noBias(fc.tuple(fc.nat(800), fc.nat(365))), { seed: 6, numRuns: 100 });
  for (const [startOffset, length] of [...ranges, [0, 0], [0, 90], [0, 365]]) {
    const days = times(length + 1, (index) => addDays('2024-01-01', startOffset + index));
    const covered = await sql`
      select first_day + day_offset as day
      from private.split_into_periods(${days[0]}, ${days.at(-1)}), generate_series(0, 91) as day_offset
      where private.period_start(span, first_day + day_offset) = first_day order by day`;
    expect(covered.map(({ day }) => day)).toEqual(days);
  }
});

test('top products add up a quarter, a month and a day', async () => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 100 }] });
  const qtyByDay = { '02-27': 1, '02-28': 2, '03-15': 4, '05-15': 8, '07-01': 16 };
  for (const [day, qty] of Object.entries(qtyByDay)) {
    await givenSaleAt(`2026-${day}T10:00:00+07:00`, owner, [lineOf(product, qty)]);
  }
  const { products } = await owner.send(salesReport, { from: '2026-02-28', to: '2026-06-30' });
  expect(products).toMatchObject([{ qty: 14, revenue: 14_000 }]);
});
