import { approveSupplier, createPharmacy, joinPharmacy, registerSupplier } from '@contracts/account';
import type { InputOf } from '@contracts/contract';

import { asOperator, database, signedOut } from './localSupabase';

export interface Credentials {
  email: string;
  password: string;
}

async function enter(method: 'signUp' | 'signInWithPassword', credentials: Credentials) {
  const connection = signedOut();
  const { error } = await connection.client.auth[method](credentials);
  if (error) throw error;
  return { ...connection, ...credentials };
}

export const signUp = (credentials: Credentials) => enter('signUp', credentials);
export const signIn = (credentials: Credentials) => enter('signInWithPassword', credentials);

/** Someone signed in: their `client`, and `send` for contracts. */
export type Person = Awaited<ReturnType<typeof signUp>>;

export async function openPharmacy(credentials: Credentials, details: InputOf<typeof createPharmacy>) {
  const owner = await signUp(credentials);
  return { ...owner, pharmacy: await owner.send(createPharmacy, details) };
}

export async function hireStaff(credentials: Credentials, details: InputOf<typeof joinPharmacy>) {
  const staff = await signUp(credentials);
  return { ...staff, profile: await staff.send(joinPharmacy, details) };
}

export async function openSupplier(
  credentials: Credentials,
  details: InputOf<typeof registerSupplier>,
  approved = true,
) {
  const representative = await signUp(credentials);
  const { id } = await representative.send(registerSupplier, details);
  return {
    ...representative,
    supplier: await asOperator().send(approveSupplier, { supplier_id: id, approved }),
  };
}

export async function grantTier(supplierId: string, pharmacyId: string, name: string, percent: number) {
  await database()`
    with tier as (
      insert into discount_tiers (supplier_id, name, percent) values (${supplierId}, ${name}, ${percent})
      returning id
    )
    insert into tier_assignments select ${pharmacyId}, ${supplierId}, id from tier
    on conflict (pharmacy_id, supplier_id) do update set tier_id = excluded.tier_id`;
}
