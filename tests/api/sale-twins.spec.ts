import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { today } from '@/lib/clock';
import { sum } from '@rules/money';
import { lotPicker } from '@rules/picking';
import { saleNumber } from '@rules/sales';

import { givenOwner, givenProduct, inDays, sql } from '../support/given';

const lot = fc.record({
  qty: fc.integer({ min: 1, max: 9 }),
  reserved: fc.nat(3),
  days: fc.constantFrom(-1, 0, 1, 40, 40, null),
});
const shelves = fc.tuple(fc.array(lot, { minLength: 2, maxLength: 6 }), fc.array(lot, { maxLength: 4 }));
const lines = fc.array(fc.record({ of: fc.constantFrom(0, 0, 0, 1), qty: fc.integer({ min: 1, max: 6 }) }), {
  minLength: 1,
  maxLength: 4,
});

async function givenShelf(owner, lots) {
  const product = await givenProduct(owner, {
    lots: lots.map(({ qty, days }) => ({ qty, expiry: days === null ? null : inDays(days) })),
  });
  for (const [place, { reserved }] of lots.entries()) {
    await sql`update lots set qty_reserved = least(qty_on_hand, ${reserved}) where id = ${product.lots[place].id}`;
  }
  return { id: product.id, lots: await sql`select * from lots where product_id = ${product.id}` };
}

test('the phone and the database pick the same lots, and agree on what is short', async () => {
  const owner = await givenOwner();
  const seen = new Set();
  const agree = async (given, asked) => {
    const products = await Promise.all(given.map((lots) => givenShelf(owner, lots)));
    const pick = lotPicker(today());
    const picks = asked.flatMap(({ of, qty }, place) =>
      pick(products[of].lots, qty).map((each) => [place + 1, each.lot.id, each.qty]),
    );
    const short = sum(picks.map(([, , qty]) => qty)) < sum(asked.map(({ qty }) => qty));
    seen.add(short);

    const wanted = asked.map(({ of, qty }) => ({ product_id: products[of].id, qty }));
    const inDatabase =
      await sql`select line_no, lot_id, qty from private.pick_lots(${owner.pharmacy.id}, ${wanted})`
        .values()
        .then(
          (rows) => [...rows].sort(),
          ({ message }) => message,
        );
    expect(inDatabase).toEqual(short ? 'short_stock' : picks.sort());
  };
  await fc.assert(fc.asyncProperty(shelves, lines, agree), { seed: 5, numRuns: 60 });
  expect(seen.size).toBe(2);
});

test('the phone and the database give a sale the same number', async () => {
  const instant = fc.date({ min: new Date('2020-01-01'), max: new Date('2110-01-01'), noInvalidDate: true });
  const aroundMidnight = fc.constantFrom(
    new Date('2027-12-31T16:59:59.999Z'),
    new Date('2027-12-31T17:00:00Z'),
  );
  const sales = fc.sample(
    fc.record({
      id: fc.mixedCase(fc.uuid()),
      at: fc.oneof(instant, aroundMidnight).map((at) => at.toISOString()),
    }),
    { seed: 5, numRuns: 500 },
  );
  const numbers = await sql`
    select private.sale_number(id, at) from jsonb_to_recordset(${sales}) as (id uuid, at timestamptz)`.values();
  expect(numbers.flat()).toEqual(sales.map(({ id, at }) => saleNumber(id, at)));
});
