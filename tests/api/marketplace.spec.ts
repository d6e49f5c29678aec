import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { checkCarts, listCandidates, listShops, searchOffers, shopDetail } from '@contracts/marketplace';

import { givenOrder, givenOwner, givenStaff, givenSupplier, givenTier, uniqueWord } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

async function everyRow(owner, contract, filter) {
  const rows = [];
  let after = null;
  do {
    const page = await owner.send(contract, { ...filter, after });
    rows.push(...page.rows);
    after = page.next;
  } while (after);
  return rows;
}

const namesFound = async (owner, filter) =>
  (await everyRow(owner, searchOffers, filter)).map(({ name }) => name);

test('the marketplace has approved suppliers only, hers first, with her own tier', async () => {
  const word = uniqueWord();
  const [owner, neighbour] = [await givenOwner(), await givenOwner()];
  const items = [{ name: word }, { name: word, archived: true }];
  const stranger = await givenSupplier({ name: `An ${word}`, items });
  const partner = await givenSupplier({ name: `Yên ${word}`, items });
  const waiting = await givenSupplier({ name: `Chờ ${word}`, items, approved: false });
  await givenTier(partner, owner, 2.5, 'Bạc');
  await givenTier(stranger, neighbour, 9);

  expect(await everyRow(owner, listShops, { query: word })).toMatchObject([
    { supplier_id: partner.supplier.id, tier_name: 'Bạc', percent: 2.5, item_count: 1, total: 2 },
    { supplier_id: stranger.supplier.id, tier_name: null, percent: 0, item_count: 1, total: 2 },
  ]);
  expect(await namesFound(owner, { query: word })).toHaveLength(2);
  expect(await namesFound(owner, { supplier_id: waiting.supplier.id })).toEqual([]);
  expect(await outcomeOf(owner.send(shopDetail, { id: waiting.supplier.id }))).toBe('supplier_unavailable');
});

test('search finds by name, ingredient, registration number and barcode, whatever the accents or order', async () => {
  const owner = await givenOwner();
  const { supplier } = await givenSupplier({
    items: [
      { name: 'Dầu gió đỏ', barcode: '036000291452' },
      { name: 'Hạ sốt Sen', ingredient: 'Paracetamol', reg_no: 'VD-20564-14', old_reg_no: 'V777-H12' },
      { name: 'Paracetamol 500mg' },
      { name: 'Vitamin B1' },
    ],
  });
  const found = (query) => namesFound(owner, { supplier_id: supplier.id, query });

  expect(await found('DO dau gió')).toEqual(['Dầu gió đỏ']);
  expect(await found('0036000291452')).toEqual(['Dầu gió đỏ']);
  expect(await found('para')).toEqual(['Paracetamol 500mg', 'Hạ sốt Sen']);
  expect(await found('500 para')).toEqual(['Paracetamol 500mg']);
  expect(await found('vd-20564')).toEqual(['Hạ sốt Sen']);
  expect(await found('v777')).toEqual(['Hạ sốt Sen']);
  expect(await found('b1')).toEqual(['Vitamin B1']);
  expect(await found("p_r%q\\'")).toEqual([]);
});

test('search ignores a space between a number and its unit', async () => {
  const items = [{ name: 'Kẽm 10 mg' }, { name: 'Kẽm 10mg' }];
  const [owner, { supplier }] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  for (const query of ['kem 10mg', 'kem 10 mg']) {
    expect(await namesFound(owner, { supplier_id: supplier.id, query })).toHaveLength(2);
  }
});

test('search ignores the periods of an acronym', async () => {
  const items = [{ name: 'Mỡ D.E.P' }, { name: 'Mỡ DEP' }];
  const [owner, { supplier }] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  for (const query of ['dep', 'd.e.p']) {
    expect(await namesFound(owner, { supplier_id: supplier.id, query })).toHaveLength(2);
  }
});

test('a number that matches the strength ranks above one that matches only a code', async () => {
  const items = [
    { name: 'Sủigan', strength: '80mg', code: 'SM02500' },
    { name: 'Sủigan Forte', strength: '500mg' },
  ];
  const [owner, { supplier }] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  expect(await namesFound(owner, { supplier_id: supplier.id, query: 'suigan 500' })).toEqual([
    'Sủigan Forte',
    'Sủigan',
  ]);
});

test('a match at the start of the name ranks first, then one inside the name, then the ingredient', async () => {
  const items = [{ name: 'Abivit', ingredient: 'Kẽm' }, { name: 'Bổ kẽm' }, { name: 'Kẽm gluconat' }];
  const [owner, { supplier }] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  expect(await namesFound(owner, { supplier_id: supplier.id, query: 'kem' })).toEqual([
    'Kẽm gluconat',
    'Bổ kẽm',
    'Abivit',
  ]);
});

test('pages hold every match once, across equal names and ranks', async () => {
  const owner = await givenOwner();
  const items = times(65, (index) => ({
    name: ['Kẽm', 'Bổ kẽm', 'Abivit'][Math.floor(index / 30)],
    ingredient: 'Kẽm',
  }));
  const { supplier } = await givenSupplier({ items });
  const rows = await everyRow(owner, searchOffers, { supplier_id: supplier.id, query: 'kem' });

  expect(rows).toMatchObject(items);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(65);
});

test("a pasted line's medicine comes once, from where the quantity costs least in stock", async () => {
  const name = uniqueWord();
  const owner = await givenOwner();
  const selling = (terms) => givenSupplier({ items: [{ name, ...terms }] });
  await selling({ price: 10_000, in_stock: false });
  await selling({ price: 96_000 });
  const tiered = await selling({ price: 100_000 });
  const bulk = await selling({ price: 90_000, min_order_qty: 10 });
  await givenTier(tiered, owner, 5);

  const { candidates } = await owner.send(listCandidates, {
    lines: [
      { words: name, qty: 2 },
      { words: '', qty: 1 },
      { words: `${name.slice(0, 7)}z`, qty: 10 },
    ],
  });
  expect(
    candidates.map((offers) => offers.filter((offer) => offer.name === name).map(({ id }) => id)),
  ).toEqual([[tiered.items[0].id], [], [bulk.items[0].id]]);
});

test('items that differ only in registration number are separate candidates for a pasted line', async () => {
  const name = uniqueWord();
  const items = ['VD-1001-20', 'VD-1002-20'].map((reg_no) => ({ name, reg_no }));
  const [owner] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  const { candidates } = await owner.send(listCandidates, { lines: [{ words: name, qty: 1 }] });
  expect(candidates[0].filter((offer) => offer.name === name)).toHaveLength(2);
});

test('offers that match by both ingredient and a near name count once toward the candidate limit', async () => {
  const ingredient = `${uniqueWord()}in`;
  const similarItem = { name: `${ingredient.slice(0, -1)}m`, ingredient, strength: '500mg' };
  const items = [...times(160, () => similarItem), { name: ingredient }];
  const [owner] = await Promise.all([givenOwner(), givenSupplier({ items })]);

  const { candidates } = await owner.send(listCandidates, {
    lines: [{ words: `${ingredient} 500mg`, qty: 1 }],
  });
  expect(candidates[0].map(({ name }) => name)).toContain(ingredient);
});

test("only owners read the marketplace, and never another pharmacy's orders", async () => {
  const [owner, neighbour] = [await givenOwner(), await givenOwner()];
  const seller = await givenSupplier({ items: [{}] });
  const order = await givenOrder(owner, seller);
  const reads = {
    list_shops: {},
    shop_detail: { id: seller.supplier.id },
    search_offers: {},
    check_carts: { item_ids: [seller.items[0].id], order_ids: [order.id] },
    order_offers: { id: order.id },
    list_candidates: { lines: [{ words: 'thuoc', qty: 1 }] },
  };
  const people = [owner, await givenStaff(owner), seller];

  for (const [name, input] of Object.entries(reads)) {
    const outcomes = await Promise.all(people.map((person) => outcomeOf(directly(person, name, input))));
    expect(outcomes, name).toEqual(['ok', 'forbidden', 'forbidden']);
  }
  expect((await owner.send(checkCarts, reads.check_carts)).placed).toMatchObject([{ id: order.id }]);
  expect((await neighbour.send(checkCarts, reads.check_carts)).placed).toEqual([]);
  expect(await outcomeOf(directly(neighbour, 'order_offers', reads.order_offers))).toBe('not_found');
});

test('each limit is refused just past it', async () => {
  const owner = await givenOwner();
  for (const [name, most, inputOf] of [
    ['list_candidates', 50, (count) => ({ lines: times(count, () => ({ words: 'zzz', qty: 1 })) })],
    [
      'check_carts',
      10_000,
      (count) => ({ item_ids: times(count, () => randomUUID()), order_ids: [randomUUID()] }),
    ],
    ['search_offers', 1_000, (count) => ({ query: 'z'.repeat(count) })],
  ]) {
    expect(await outcomeOf(directly(owner, name, inputOf(most))), name).toBe('ok');
    expect(await outcomeOf(directly(owner, name, inputOf(most + 1))), name).toBe('out_of_bounds');
  }
});
