import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { BLANK_ITEM } from '@/features/supplier/price-list/reading/fields';
import { allPages } from '@/lib/allPages';
import { addCatalogItems, changeCatalogItems, wholeCatalog } from '@contracts/imports';

import { givenOrder, givenOwner, givenSupplier } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

const buildItem = (overrides = {}) => ({
  ...BLANK_ITEM,
  id: randomUUID(),
  name: 'Oresol',
  price: 1_000,
  ...overrides,
});
const fetchCatalog = (seller) => allPages((after) => seller.send(wholeCatalog, { after }));
/** Calls the RPC without client-side validation, and returns 'ok' or the refusal code. */
const sendBatch = (caller, contract, items) => outcomeOf(directly(caller, contract.name, { items }));

test('a batch sent ten times concurrently is added once', async () => {
  const seller = await givenSupplier();
  const items = [buildItem({ code: 'A1' }), buildItem()];
  await Promise.all(times(10, () => seller.send(addCatalogItems, { items })));
  expect(await fetchCatalog(seller)).toHaveLength(2);
});

for (const code of ['A1', null]) {
  test(`two devices importing the same item with code ${code} add it once`, async () => {
    const seller = await givenSupplier();
    const outcomes = await Promise.all(
      times(2, () => sendBatch(seller, addCatalogItems, [buildItem({ code })])),
    );
    expect(outcomes.toSorted()).toEqual(['catalog_changed', 'ok']);
    expect(await fetchCatalog(seller)).toHaveLength(1);
  });
}

test('a change updates only the given fields', async () => {
  const seller = await givenSupplier({ items: [{ code: 'A1', maker: 'Cù Lao', barcode: '123', rx: true }] });
  const [before] = await fetchCatalog(seller);
  await seller.send(changeCatalogItems, { items: [{ id: before.id, price: 7, barcode: null }] });
  expect(await fetchCatalog(seller)).toEqual([{ ...before, price: 7, barcode: null }]);
});

test('only an ordered item is reported as in use', async () => {
  const seller = await givenSupplier({ items: [{ name: 'A' }, { name: 'B' }] });
  await givenOrder(await givenOwner(), seller);
  expect(await fetchCatalog(seller)).toMatchObject([{ in_use: true }, { in_use: false }]);
});

for (const [description, change, expected] of [
  ['the pack size of an ordered item', { pack_size: 30 }, 'pack_fixed'],
  ['a price above the limit', { price: 1_000_000_001 }, 'out_of_bounds'],
  ['a duplicate code', { code: 'B' }, 'catalog_changed'],
]) {
  test(`a batch that sets ${description} is rolled back`, async () => {
    const seller = await givenSupplier({ items: [{ pack_size: 100 }, {}] });
    await givenOrder(await givenOwner(), seller);
    const [ordered, other] = seller.items;
    const before = await fetchCatalog(seller);

    const items = [
      { id: other.id, code: 'B' },
      { id: ordered.id, ...change },
    ];
    expect(await sendBatch(seller, changeCatalogItems, items)).toBe(expected);
    expect(await fetchCatalog(seller)).toEqual(before);
  });
}

for (const [description, items] of [
  ['a negative price', [buildItem(), buildItem({ price: -1 })]],
  ['501 items', times(501, () => buildItem())],
]) {
  test(`a batch with ${description} adds nothing`, async () => {
    const seller = await givenSupplier();
    expect(await sendBatch(seller, addCatalogItems, items)).toBe('out_of_bounds');
    expect(await fetchCatalog(seller)).toEqual([]);
  });
}

for (const contract of [addCatalogItems, changeCatalogItems]) {
  test(`${contract.name} cannot overwrite another supplier's item`, async () => {
    const [seller, otherSeller] = await Promise.all([givenSupplier(), givenSupplier({ items: [{}] })]);
    const before = await fetchCatalog(otherSeller);
    expect(await sendBatch(seller, contract, [buildItem({ id: before[0].id })])).toBe('catalog_changed');
    expect(await fetchCatalog(otherSeller)).toEqual(before);
  });
}

test('only an approved supplier can import or export', async () => {
  for (const caller of [await givenOwner(), await givenSupplier({ approved: false })]) {
    for (const contract of [wholeCatalog, addCatalogItems, changeCatalogItems]) {
      expect(await sendBatch(caller, contract, [buildItem()]), contract.name).toBe('forbidden');
    }
  }
});

test('paging returns each of 2,100 items with equal names once', async () => {
  const seller = await givenSupplier();
  const batches = times(5, () => times(420, () => buildItem({ code: randomUUID() })));
  for (const items of batches) await seller.send(addCatalogItems, { items });

  const getSortedIds = (items) => items.map(({ id }) => id).sort();
  expect(getSortedIds(await fetchCatalog(seller))).toEqual(getSortedIds(batches.flat()));
});
