import { expect, test } from '@playwright/test';

import { joinPharmacy, myAccount } from '@contracts/account';
import { placePurchaseOrder } from '@contracts/orders';
import {
  completeDeletion,
  deletionOutlook,
  openDeletionRequests,
  requestDeletion,
  updateProfile,
} from '@contracts/settings';

import { signIn, signUp } from '../../dev/accounts';
import { asOperator } from '../../dev/localSupabase';
import { orderOnline } from '../../dev/onlineOrders';
import { removeTenants } from '../../dev/removeAccounts';
import {
  givenOrder,
  givenOwner,
  givenProduct,
  givenSupplier,
  newLogin,
  orderOf,
  sql,
  uniqueWord,
} from '../support/given';
import { outcomeOf } from '../support/outcomes';
import { lineOf, sell } from '../support/sales';

async function deleteDataOf(person) {
  const { id } = await person.send(requestDeletion, {});
  expect(await outcomeOf(person.send(completeDeletion, { id }))).toBe('forbidden');
  expect(await asOperator().send(completeDeletion, { id })).toMatchObject({ status: 'done' });
  await sql`delete from deletion_requests where id = ${id}`;
}

async function tablesHolding(words) {
  const holding = [];
  const tables =
    await sql`select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'private')`;
  for (const { name } of [...tables, { name: 'auth.users' }]) {
    const rows = await sql`select 1 from ${sql(name)} as each where each::text ~ ${words.join('|')} limit 1`;
    if (rows.length) holding.push(name);
  }
  return holding;
}

test('a deleted owner is in no table, her revenue stays, and her pharmacy is closed', async () => {
  const [name, phone] = [`Bà ${uniqueWord()}`, `09 ${uniqueWord()}`];
  const owner = await givenOwner({ user_name: name, phone });
  const { id, invite_code } = owner.pharmacy;
  await owner.send(updateProfile, { phone });
  const product = await givenProduct(owner, { lots: [{ qty: 5 }] });
  await sell(owner, [lineOf(product, 2)]);
  await sell(owner, [lineOf(product, 9)], { queued: true, pharmacy_id: id });
  await givenOrder(owner, await givenSupplier({ items: [{}] }), { status: 'cancelled' });
  expect(await tablesHolding([name])).toContain('public.profiles');
  expect((await owner.send(deletionOutlook, {})).closes_business).toBe(true);

  await deleteDataOf(owner);

  expect(await tablesHolding([name, phone, owner.email])).toEqual([]);
  expect([...(await sql`select total, user_id from sales where pharmacy_id = ${id}`)]).toEqual([
    { total: 2_000, user_id: null },
  ]);
  expect((await owner.client.from('sales').select()).data ?? []).toEqual([]);
  expect((await owner.send(myAccount, {})).pharmacy).toBeNull();
  await expect(signIn(owner)).rejects.toThrow('Invalid login credentials');
  expect(await outcomeOf(orderOnline(id, [{ name: 'Para', qty: 1 }]))).toBe('online_orders_off');
  const newcomer = await signUp(newLogin());
  expect(await outcomeOf(newcomer.send(joinPharmacy, { user_name: 'An', invite_code }))).toBe(
    'unknown_invite_code',
  );
  await removeTenants([id]);
});

test("deleting a supplier's only representative stops new orders and keeps the old", async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  await givenOrder(owner, seller, { status: 'shipped' });
  await deleteDataOf(seller);

  expect(await outcomeOf(owner.send(placePurchaseOrder, orderOf(seller, [1])))).toBe('supplier_unavailable');
  expect((await owner.client.from('purchase_orders').select('status')).data).toEqual([{ status: 'shipped' }]);
  await removeTenants([seller.supplier.id]);
});

test('the operator can list the request of a user without a profile', async () => {
  const user = await signUp(newLogin());
  const { id } = await user.send(requestDeletion, {});
  const { requests } = await asOperator().send(openDeletionRequests, {});
  expect(requests).toContainEqual(expect.objectContaining({ id, name: null, closes_business: false }));
});

test('deletion removes a user without a profile from every table', async () => {
  const user = await signUp(newLogin());
  await deleteDataOf(user);
  expect(await tablesHolding([user.email])).toEqual([]);
});

test("deletion removes the owner's phone number from her pharmacy, however it is formatted", async () => {
  const owner = await givenOwner({ phone: '+84 90 123 4567' });
  await owner.send(updateProfile, { phone: '0901234567' });
  await deleteDataOf(owner);

  expect([...(await sql`select phone from pharmacies where id = ${owner.pharmacy.id}`)]).toEqual([
    { phone: null },
  ]);
  await removeTenants([owner.pharmacy.id]);
});
