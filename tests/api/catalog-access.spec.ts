import { expect, test } from '@playwright/test';

import { approveSupplier } from '@contracts/account';

import { asOperator, signedOut } from '../../dev/localSupabase';
import { givenOwner, givenStaff, givenSupplier, givenTier, sql } from '../support/given';
import { directly, outcomeOf } from '../support/outcomes';

const TABLES = ['catalog_items', 'discount_tiers', 'tier_assignments'];
const LISTS = ['list_own_catalog', 'count_own_catalog', 'list_tiers', 'list_customers'];

/** A supplier with an item, and a tier that it has given to `owner`. */
async function givenShop() {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  await givenTier(seller, owner, 5);
  const supplier_id = seller.supplier.id;
  const pharmacy_id = owner.pharmacy.id;
  const stored = () =>
    Promise.all(TABLES.map((table) => sql`select * from ${sql(table)} where supplier_id = ${supplier_id}`));
  const before = await stored();
  const [[item], [tier]] = before;

  const commands = Object.entries({
    catalog_item_detail: { id: item.id },
    add_catalog_item: { id: item.id, name: 'Khác', price: 1 },
    update_catalog_item: { id: item.id, price: 1 },
    remove_catalog_item: { id: item.id },
    save_tier: { id: tier.id, name: 'Khác', percent: 50 },
    delete_tier: { id: tier.id },
    assign_tier: { pharmacy_id, tier_id: tier.id },
  });
  const rows = {
    catalog_items: { name: 'Khác', price: 1 },
    discount_tiers: { name: 'Khác', percent: 50 },
    tier_assignments: { pharmacy_id, tier_id: tier.id },
  };

  return {
    owner,
    seller,
    async expectUntouchedBy(person, refusal) {
      for (const [name, input] of commands)
        expect(await outcomeOf(directly(person, name, input)), name).toBe(refusal);
      for (const table of TABLES) {
        await person.client.from(table).insert({ ...rows[table], supplier_id });
        await person.client.from(table).update(rows[table]).match({ supplier_id });
        await person.client.from(table).delete().match({ supplier_id });
      }
      expect(await stored()).toEqual(before);
    },
    async tablesSeenBy({ client }) {
      const replies = await Promise.all(
        TABLES.map((table) => client.from(table).select().match({ supplier_id })),
      );
      return TABLES.filter((_, place) => replies[place].data?.length);
    },
  };
}

async function expectNoLists(person, refusal) {
  for (const name of LISTS) expect(await outcomeOf(directly(person, name, {})), name).toBe(refusal);
}

test('pharmacies read what is on offer and their own tier, and change nothing', async () => {
  const shop = await givenShop();
  const [staff, neighbour] = await Promise.all([givenStaff(shop.owner), givenOwner()]);
  for (const person of [shop.owner, staff, neighbour]) {
    await shop.expectUntouchedBy(person, 'forbidden');
    await expectNoLists(person, 'forbidden');
  }
  expect(await shop.tablesSeenBy(shop.owner)).toEqual(TABLES);
  expect(await shop.tablesSeenBy(neighbour)).toEqual(['catalog_items']);

  await directly(shop.seller, 'update_catalog_item', { id: shop.seller.items[0].id, archived: true });
  expect(await shop.tablesSeenBy(neighbour)).toEqual([]);
});

test('another supplier reads and changes nothing, and cannot hand over rows of its own', async () => {
  const [shop, rival] = await Promise.all([givenShop(), givenSupplier({ items: [{}] })]);
  const [{ id }] = rival.items;
  const supplier_id = shop.seller.supplier.id;
  await directly(rival, 'assign_tier', { pharmacy_id: shop.owner.pharmacy.id, tier_id: null });
  await directly(rival, 'update_catalog_item', { id, supplier_id });
  await rival.client.from('catalog_items').update({ supplier_id }).match({ id });

  await shop.expectUntouchedBy(rival, 'not_found');
  expect(await shop.tablesSeenBy(rival)).toEqual([]);
  const lists = await Promise.all(LISTS.map((name) => directly(rival, name, {})));
  expect(lists).toMatchObject([{ rows: [{ id }] }, { listed: 1 }, { tiers: [] }, { rows: [] }]);
});

test('without approval a supplier loses its own catalog, and so do pharmacies', async () => {
  const shop = await givenShop();
  expect(await shop.tablesSeenBy(shop.seller)).toEqual(TABLES);
  await asOperator().send(approveSupplier, { supplier_id: shop.seller.supplier.id, approved: false });

  await shop.expectUntouchedBy(shop.seller, 'forbidden');
  await expectNoLists(shop.seller, 'forbidden');
  expect(await shop.tablesSeenBy(shop.seller)).toEqual([]);
  expect(await shop.tablesSeenBy(shop.owner)).not.toContain('catalog_items');
});

test('a signed-out caller reads and changes nothing', async () => {
  const shop = await givenShop();
  await shop.expectUntouchedBy(signedOut(), 'signed_out');
  await expectNoLists(signedOut(), 'signed_out');
  expect(await shop.tablesSeenBy(signedOut())).toEqual([]);
});
