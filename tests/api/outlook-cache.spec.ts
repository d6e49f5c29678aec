import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { restockSuggestions } from '@contracts/restock';
import { sum } from '@rules/money';

import { givenOwner, inDays, sql } from '../support/given';
import { directly, times } from '../support/outcomes';
import { givenPastSale, givenStocked, rebuildOutlookCache } from '../support/restock';
import { lineOf, sell } from '../support/sales';

async function listSuggestedProducts(owner) {
  const { lines } = await owner.send(restockSuggestions, {});
  return lines.map((line) => line.product);
}

/** Creates a product below its minimum stock, and reads the suggestions once to fill the cache. */
async function createCachedProduct(availableQty) {
  const owner = await givenOwner();
  const product = await givenStocked(owner, { left: availableQty, min_stock: 100 });
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: availableQty }]);
  return { owner, product };
}

const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));

const productHistory = fc.record({
  age: fc.constantFrom(3, 12, 85, 120, 120, 400),
  min_stock: fc.constantFrom(0, 40),
  estimated_daily_use: fc.constantFrom(null, 0.7),
  lots: fc.array(fc.record({ qty: generateInteger(1, 30), expiry: generateInteger(-3, 150).map(inDays) }), {
    maxLength: 3,
  }),
  sales: fc.array(fc.record({ qty: generateInteger(1, 25), daysAgo: generateInteger(0, 100) }), {
    maxLength: 4,
  }),
});

async function createRandomPharmacy() {
  const owner = await givenOwner();
  const productIds = [];
  for (const { sales, lots, ...fields } of fc.sample(productHistory, { seed: 8, numRuns: 60 })) {
    const at = `${inDays(-fields.age)}T02:00:00Z`;
    const left = 1 + sum(sales.map(({ qty }) => qty));
    const product = await givenStocked(owner, { ...fields, left, lots: lots.map((lot) => ({ ...lot, at })) });
    for (const { qty, daysAgo } of sales) await givenPastSale(product, qty, Math.min(daysAgo, fields.age));
    productIds.push(product.id);
  }
  return { pharmacyId: owner.pharmacy.id, productIds };
}

test('a sale invalidates the cached outlook', async () => {
  const { owner, product } = await createCachedProduct(20);
  await sell(owner, [lineOf(product, 3)]);
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: 17 }]);
});

test('a product update invalidates the cached outlook', async () => {
  const { owner, product } = await createCachedProduct(20);
  await owner.client.from('products').update({ min_stock: 20 }).eq('id', product.id).throwOnError();
  expect(await listSuggestedProducts(owner)).toEqual([]);
});

test('deleting a product removes its cached outlook', async () => {
  const { owner, product } = await createCachedProduct(0);
  await directly(owner, 'delete_product', { id: product.id });
  expect(await listSuggestedProducts(owner)).toEqual([]);
});

test('outlooks cached on an earlier day are recalculated', async () => {
  const owner = await givenOwner();
  await givenStocked(owner, { left: 20, min_stock: 100, lots: [{ qty: 35, expiry: inDays(-1) }] });
  await rebuildOutlookCache(owner, inDays(-1));
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: 20 }]);
});

test('the cache equals a fresh calculation on each of the next 120 days', async () => {
  const { pharmacyId, productIds } = await createRandomPharmacy();
  for (const day of times(120, inDays)) {
    await sql`select private.refresh_outlook_cache(${pharmacyId}, ${day})`;
    const staleRows = await sql`
      select ${pharmacyId}::uuid, * from private.calculate_outlooks(${pharmacyId}, ${productIds}, ${day})
      except select * from private.cached_outlooks where pharmacy_id = ${pharmacyId}`;
    expect([...staleRows], day).toEqual([]);
  }
});

test('an outlook is valid until its oldest sale leaves the 90-day window', async () => {
  const owner = await givenOwner();
  const product = await givenStocked(owner, { sold: 90, left: 20 });
  const [outlook] =
    await sql`select * from private.calculate_outlooks(${owner.pharmacy.id}, ${[product.id]})`;
  expect(outlook.valid_through).toBe(inDays(89));
});

test('is_running_low agrees with calculate_target', async () => {
  const { pharmacyId, productIds } = await createRandomPharmacy();
  const results = await sql`
    select distinct private.is_running_low(outlook, horizon) as is_low,
                    available < private.calculate_target(outlook, horizon) as is_below_target
    from private.calculate_outlooks(${pharmacyId}, ${productIds}) as outlook, generate_series(7, 90) as horizon order by 1`;
  expect([...results]).toEqual([
    { is_low: false, is_below_target: false },
    { is_low: true, is_below_target: true },
  ]);
});

test('refreshes concurrent with sales miss no sale', async () => {
  const { owner, product } = await createCachedProduct(20);
  await Promise.all(
    times(10, () => Promise.all([sell(owner, [lineOf(product, 1)]), listSuggestedProducts(owner)])),
  );
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: 10 }]);
});
