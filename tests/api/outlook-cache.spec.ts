import { expect, test } from '@playwright/test';

import { restockSuggestions } from '@contracts/restock';

import { givenOwner, sql } from '../support/given';
import { directly, times } from '../support/outcomes';
import { givenStocked } from '../support/restock';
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
  const { owner, product } = await createCachedProduct(20);
  await sql`update private.cached_outlooks set available = 55 where product_id = ${product.id}`;
  await sql`update private.outlook_cache_cursors set day = day - 1 where pharmacy_id = ${owner.pharmacy.id}`;
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: 20 }]);
});

test('refreshes concurrent with sales miss no sale', async () => {
  const { owner, product } = await createCachedProduct(20);
  await Promise.all(
    times(10, () => Promise.all([sell(owner, [lineOf(product, 1)]), listSuggestedProducts(owner)])),
  );
  expect(await listSuggestedProducts(owner)).toMatchObject([{ available: 10 }]);
});
