import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { assignTier, deleteTier, listCustomers, listTiers, saveTier } from '@contracts/catalog';

import { removeTenants } from '../../dev/removeAccounts';
import { givenOrder, givenOwner, givenSupplier, sql, uniqueWord } from '../support/given';
import { directly, outcomeOf } from '../support/outcomes';

const addTier = (seller, name, percent) => seller.send(saveTier, { id: randomUUID(), name, percent });
const assign = (seller, { pharmacy }, tier) =>
  seller.send(assignTier, { pharmacy_id: pharmacy.id, tier_id: tier?.id ?? null });
const tiersSeenBy = async ({ client }) =>
  (await client.from('discount_tiers').select().order('name')).data.map(({ name }) => name);
const customers = async (seller, search) =>
  (await seller.send(listCustomers, search)).rows.map(({ name }) => name);

test('a tier is 0 to 50% with two decimals, by command and by table', async () => {
  const seller = await givenSupplier();
  const { data: tier } = await seller.client
    .from('discount_tiers')
    .insert({ name: 'Vàng', percent: 5 })
    .select()
    .single();
  const outcomes = [
    [0, 'ok'],
    [50, 'ok'],
    [2.35, 'ok'],
    [-0.01, 'out_of_bounds'],
    [50.01, 'out_of_bounds'],
    [2.345, 'invalid_input'],
    [null, 'invalid_input'],
  ];
  for (const [percent, outcome] of outcomes) {
    expect(await outcomeOf(directly(seller, 'save_tier', { id: tier.id, name: 'Bạc', percent }))).toBe(
      outcome,
    );
    const { data } = await seller.client
      .from('discount_tiers')
      .update({ percent })
      .eq('id', tier.id)
      .select('percent');
    expect(data).toEqual(outcome === 'ok' ? [{ percent }] : null);
  }
  const { tiers } = await seller.send(listTiers, {});
  expect(tiers).toEqual([{ id: tier.id, name: 'Bạc', percent: 2.35, pharmacy_count: 0 }]);
});

test('a pharmacy has at most one tier per supplier, and sees only its own', async () => {
  const [owner, neighbour, seller, rival] = await Promise.all([
    givenOwner(),
    givenOwner(),
    givenSupplier(),
    givenSupplier(),
  ]);
  const [gold, silver] = [await addTier(seller, 'Vàng', 5), await addTier(seller, 'Bạc', 2.5)];
  await Promise.all([gold, silver, gold, silver].map((tier) => assign(seller, owner, tier)));
  expect(await tiersSeenBy(owner)).toHaveLength(1);

  await assign(seller, owner, gold);
  await assign(seller, neighbour, silver);
  await assign(rival, owner, await addTier(rival, 'Thân thiết', 1));
  expect(await tiersSeenBy(owner)).toEqual(['Thân thiết', 'Vàng']);
  expect(await tiersSeenBy(neighbour)).toEqual(['Bạc']);
  expect((await neighbour.client.from('tier_assignments').select('tier_id')).data).toEqual([
    { tier_id: silver.id },
  ]);

  await assign(seller, owner, null);
  expect(await tiersSeenBy(owner)).toEqual(['Thân thiết']);
});

test('deleting a tier returns its pharmacies to list prices and leaves placed orders alone', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{ price: 100_000 }] })]);
  const gold = await addTier(seller, 'Vàng', 5);
  await assign(seller, owner, gold);
  const { id } = await givenOrder(owner, seller, { percent: 5 });

  await seller.send(deleteTier, gold);
  expect(await outcomeOf(givenOrder(owner, seller, { percent: 5 }))).toBe('offer_changed');
  expect(await givenOrder(owner, seller)).toMatchObject({ total: 100_000 });
  const { data: placed } = await owner.client.from('purchase_orders').select().eq('id', id).single();
  expect(placed).toMatchObject({ tier_name: 'Vàng', percent: 5, total: 95_000 });
  expect(await outcomeOf(assign(seller, owner, gold))).toBe('not_found');
});

test('a supplier browses its customers, and finds any other only by its whole licence number', async () => {
  const word = uniqueWord();
  const [buyer, stranger, seller] = await Promise.all([
    givenOwner({ name: 'Nhà thuốc Đông Á' }),
    givenOwner({ name: 'Nhà thuốc An Khang', license_no: `77/ĐKKDD-${word}` }),
    givenSupplier({ items: [{}] }),
  ]);
  await givenOrder(buyer, seller);
  expect((await seller.send(listCustomers, {})).rows).toMatchObject([
    { id: buyer.pharmacy.id, order_count: 1 },
  ]);
  expect(await customers(seller, { query: 'dong thuoc' })).toEqual(['Nhà thuốc Đông Á']);
  expect(await customers(seller, { query: 'An Khang' })).toEqual([]);
  expect(await customers(seller, { query: word })).toEqual([]);
  expect(await customers(seller, { query: `77 dkkdd${word}` })).toEqual(['Nhà thuốc An Khang']);

  const gold = await addTier(seller, 'Vàng', 5);
  await assign(seller, stranger, gold);
  expect(await customers(seller, {})).toEqual(['Nhà thuốc An Khang', 'Nhà thuốc Đông Á']);
  expect(await customers(seller, { tier: gold.id })).toEqual(['Nhà thuốc An Khang']);
  expect(await customers(seller, { tier: 'none' })).toEqual(['Nhà thuốc Đông Á']);

  await sql`update pharmacies set closed = true where id = ${stranger.pharmacy.id}`;
  expect(await customers(seller, { tier: gold.id })).toEqual([]);
  expect((await seller.send(listTiers, {})).tiers).toMatchObject([{ pharmacy_count: 0 }]);
  expect(await outcomeOf(assign(seller, stranger, gold))).toBe('not_found');
});

test('pages hold each customer once', async () => {
  const seller = await givenSupplier();
  const gold = await addTier(seller, 'Vàng', 5);
  const opened = await sql`
    insert into pharmacies (name, license_no, province, district)
    select (array['Đức', 'Ánh', 'Dung'])[1 + n % 3], n::text, 'Huế', 'Phú Xuân' from generate_series(1, 70) as n
    returning id`;
  const ids = opened.map(({ id }) => id);
  await sql`insert into tier_assignments select unnest(${ids}::uuid[]), ${seller.supplier.id}, ${gold.id}`;

  const first = await seller.send(listCustomers, {});
  const second = await seller.send(listCustomers, { after: first.next });
  await removeTenants(ids);
  expect([...first.rows, ...second.rows].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
});
