import { expect, test } from '@playwright/test';

import { approveSupplier, joinPharmacy, myAccount, renewInviteCode } from '@contracts/account';
import { pharmacyTeam, updateMember, updatePharmacy } from '@contracts/settings';

import { signUp } from '../../dev/accounts';
import { givenOwner, givenProduct, givenStaff, givenSupplier, newLogin, sql } from '../support/given';
import { directly, outcomeOf } from '../support/outcomes';

const join = (person, invite_code) => outcomeOf(person.send(joinPharmacy, { user_name: 'An', invite_code }));
const createPharmacyDirectly = (user, province) =>
  directly(user, 'create_pharmacy', {
    user_name: 'An',
    name: 'An Khang',
    license_no: 'GP-1',
    district: 'Phường 1',
    province,
  });
const profileOf = async (person) => (await person.send(myAccount, {})).profile;

test('an invite code works however it is typed, until it is renewed', async () => {
  const owner = await givenOwner();
  const newcomer = await signUp(newLogin());
  const { invite_code } = await owner.send(renewInviteCode, {});

  expect(await join(newcomer, owner.pharmacy.invite_code)).toBe('unknown_invite_code');
  expect(await join(newcomer, invite_code.toLowerCase().replace(/..../, '$&- '))).toBe('ok');
  expect(await join(newcomer, invite_code)).toBe('already_member');
  expect((await newcomer.client.from('pharmacy_invites').select()).data).toEqual([]);
  expect(await outcomeOf(newcomer.send(pharmacyTeam, {}))).toBe('forbidden');
});

test('a deactivated member loses access at once and cannot rejoin with the code', async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  await givenProduct(owner);
  expect((await staff.client.from('products').select()).data).toHaveLength(1);

  await owner.send(updateMember, { id: staff.profile.id, active: false });
  expect((await staff.client.from('products').select()).data).toEqual([]);
  expect(await join(staff, owner.pharmacy.invite_code)).toBe('membership_ended');

  expect(await join(staff, (await givenOwner()).pharmacy.invite_code)).toBe('ok');
  expect(await outcomeOf(owner.send(updateMember, { id: staff.profile.id, active: true }))).toBe(
    'already_member',
  );
});

test('two owners stepping down at once leave one owner', async () => {
  const first = await givenOwner();
  const second = await givenStaff(first);
  await first.send(updateMember, { id: second.profile.id, role: 'owner' });

  const stepDown = async (person) =>
    outcomeOf(person.send(updateMember, { id: (await profileOf(person)).id, role: 'staff' }));
  expect((await Promise.all([first, second].map(stepDown))).sort()).toEqual(['last_owner', 'ok']);
});

test('nobody can give themselves a role, a tenant or approval', async () => {
  const [owner, stranger, waiting] = await Promise.all([
    givenOwner(),
    givenOwner(),
    givenSupplier({ approved: false }),
  ]);
  const staff = await givenStaff(owner);
  const promotion = { id: staff.profile.id, role: 'owner', pharmacy_id: stranger.pharmacy.id };

  await directly(staff, 'update_profile', promotion);
  expect(await outcomeOf(directly(staff, 'update_member', promotion))).toBe('forbidden');
  expect(await outcomeOf(directly(stranger, 'update_member', promotion))).toBe('not_found');
  expect(await outcomeOf(waiting.send(approveSupplier, { supplier_id: waiting.supplier.id }))).toBe(
    'forbidden',
  );
  expect([...(await sql`select role, pharmacy_id from profiles where id = ${staff.profile.id}`)]).toEqual([
    { role: 'staff', pharmacy_id: owner.pharmacy.id },
  ]);
});

test('saving some settings leaves the others alone', async () => {
  const owner = await givenOwner({ phone: '0234 000 111' });
  const saved = await owner.send(updatePharmacy, { expiry_window_days: 30 });
  expect(saved).toMatchObject({ expiry_window_days: 30, phone: '0234 000 111', online_orders_on: true });
});

for (const [province, expected] of Object.entries({
  Hanoi: 'Hà Nội',
  'TP.HCM': 'Hồ Chí Minh',
  'Ho Chi Minh City': 'Hồ Chí Minh',
  'Tỉnh Hà Tĩnh': 'Hà Tĩnh',
})) {
  test(`the province "${province}" is stored as ${expected}`, async () => {
    const user = await signUp(newLogin());
    expect(await createPharmacyDirectly(user, province)).toMatchObject({ province: expected });
  });
}

test('an unknown province is refused with the name of the field', async () => {
  await expect(createPharmacyDirectly(await signUp(newLogin()), 'Paris')).rejects.toMatchObject({
    code: 'invalid_input',
    details: { field: 'province' },
  });
});
