import { expect, test } from '@playwright/test';

import { createStockReader } from '@/lib/stockChanges';
import { stockChanges } from '@contracts/stockCopy';

import { givenOwner, sql } from '../support/given';

async function createPharmacy(productCount) {
  const owner = await givenOwner();
  await sql`
    insert into products (pharmacy_id, name, sell_price)
    select ${owner.pharmacy.id}, 'Product ' || n, 1000 from generate_series(1, ${productCount}::int) as n`;
  return owner;
}

/** `beforeResponse(request, page)` runs after the server has read a page. */
function createClient(owner, beforeResponse = () => undefined) {
  const received = [];
  const reader = createStockReader(async (request) => {
    const page = await owner.send(stockChanges, request);
    await beforeResponse(request, page);
    return page;
  }, null);
  return { received, syncStock: () => reader.readChanges((page) => received.push(...page.products)) };
}

const countDistinctIds = (products) => new Set(products.map(({ id }) => id)).size;

test('a first download of several pages per shard returns each product once', async () => {
  const { received, syncStock } = createClient(await createPharmacy(4_500));
  await syncStock();
  expect([received.length, countDistinctIds(received)]).toEqual([4_500, 4_500]);
});

test('a download resumes after one shard fails', async () => {
  let isFailing = true;
  const { received, syncStock } = createClient(await createPharmacy(200), ({ shard }) => {
    if (isFailing && shard.index === 2) throw new Error('Simulated network failure');
  });
  await expect(syncStock()).rejects.toThrow('Simulated network failure');
  isFailing = false;
  await syncStock();
  expect([received.length, countDistinctIds(received)]).toEqual([200, 200]);
});

test('a write between the reads of two shards arrives in the next sync', async () => {
  const owner = await createPharmacy(200);
  const pageBeforeWrite = await owner.send(stockChanges, { after: null, shard: { index: 0, count: 4 } });
  await sql`update products set sell_price = 2000 where pharmacy_id = ${owner.pharmacy.id}`;
  const reader = createStockReader(
    async (request) => (request.shard?.index === 0 ? pageBeforeWrite : owner.send(stockChanges, request)),
    null,
  );
  const priceById = new Map();
  const savePrices = ({ products }) =>
    products.forEach(({ id, sell_price }) => priceById.set(id, sell_price));

  await reader.readChanges(savePrices);
  expect(new Set(priceById.values())).toEqual(new Set([1_000, 2_000]));
  await reader.readChanges(savePrices);
  expect(new Set(priceById.values())).toEqual(new Set([2_000]));
});
