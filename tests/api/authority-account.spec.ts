import { expect, test } from '@playwright/test';

import {
  authorityConnect,
  authorityEndpoint,
  authorityExport,
  authorityFile,
  authorityGaps,
  authorityOverview,
  authorityRecord,
  authorityRecordList,
  authoritySettings,
  matchAuthorityUnit,
} from '@contracts/authority';

import { signedOut } from '../../dev/localSupabase';
import * as steps from '../../supabase/functions/_shared/authority/steps';
import {
  deployedWith,
  exportNow,
  givenMedicine,
  givenOpenedReporter,
  givenReporter,
  recordOf,
  recordsOf,
  startFrom,
  theseDays,
  withStrictStandIn,
} from '../support/authority';
import { givenOwner, givenStaff, givenSupplier, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';
import { lineOf, minutesAgo, sell } from '../support/sales';

test('an expired token is renewed with one sign-in, and the record goes once', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sell(owner, [lineOf(product, 1)]);
  expect((await authority.tell({ mishaps: ['expire'] })).signIns).toBe(1);

  expect(await exportNow(owner)).toMatchObject({ pending: 0, failed: 0 });
  expect((await authority.tell()).signIns).toBe(2);
  expect(await authority.timesHeld(sale)).toBe(1);
});

test('a second 401 ends the export with no further sign-in', async () => {
  const { owner, authority } = await givenReporter();
  await authority.tell({ mishaps: ['expire', 'expire'] });
  expect(await outcomeOf(exportNow(owner))).toBe('authority_password_refused');
  expect((await authority.tell()).signIns).toBe(2);
  expect(await recordsOf(owner)).toMatchObject([{ stage: 'waiting' }]);
});

test('a wrong password stops after one try, until the owner enters it again', async () => {
  const { owner, authority } = await givenReporter();
  const before = await authority.tell({ password: 'changed on the portal', token: null });

  const outcomes = await Promise.all(times(3, () => outcomeOf(exportNow(owner))));
  expect(outcomes).toEqual(times(3, () => 'authority_password_refused'));
  expect(await authority.tell()).toEqual({ signIns: before.signIns + 1, transactions: [] });
  expect(await owner.send(authoritySettings, {})).toMatchObject({ password_refused: true });

  await owner.send(authorityConnect, { login: { ...authority.login, password: 'changed on the portal' } });
  expect(await exportNow(owner)).toMatchObject({ sent: 1 });
});

test('a mistyped password is tried once and leaves the working account in place', async () => {
  const { owner, authority } = await givenReporter();
  const login = { ...authority.login, password: 'typo' };
  expect(await outcomeOf(owner.send(authorityConnect, { login }))).toBe('authority_password_refused');
  expect((await authority.tell()).signIns).toBe(2);
  expect(await exportNow(owner)).toMatchObject({ sent: 1 });
});

test('when the first read is refused for want of an account, no record leaves', async () => {
  const owner = await givenOwner();
  await givenMedicine(owner);
  const outcome = await withStrictStandIn(async (url) =>
    outcomeOf((await deployedWith(owner, { url })).send(authorityExport, theseDays())),
  );
  expect(outcome).toBe('authority_account_needed');
  expect(await recordsOf(owner)).toMatchObject([{ stage: 'waiting', attempt: 0 }]);
});

test('with no endpoint nothing is sent, and the file still works and marks nothing', async () => {
  const owner = await givenOwner();
  await givenMedicine(owner);
  const unset = await deployedWith(owner, undefined);
  expect(await unset.send(authorityEndpoint, {})).toEqual({ host: null });
  expect(await outcomeOf(unset.send(authorityExport, theseDays()))).toBe('authority_not_configured');
  expect((await unset.send(authorityFile, theseDays())).rows).toMatchObject([
    { content: { items: [{ quantity: 100 }] } },
  ]);
  expect(await recordsOf(owner)).toMatchObject([{ stage: 'waiting', attempt: 0 }]);
});

test('the password is stored encrypted, and opens only with the functions’ key', async () => {
  const { owner, authority } = await givenReporter();
  const { username, password } = authority.login;
  const [{ sealed }] = await sql`select sealed from private.authority_accounts where username = ${username}`;
  expect(Buffer.from(sealed, 'base64').includes(password)).toBe(false);

  const settings = JSON.stringify(await directly(owner, authoritySettings.name, {}));
  expect([username, password, sealed].map((secret) => settings.includes(secret))).toEqual([
    true,
    false,
    false,
  ]);
  const withAnotherKey = await withStrictStandIn(async (url) =>
    outcomeOf((await deployedWith(owner, { url })).send(authorityConnect, {})),
  );
  expect(withAnotherKey).toBe('authority_account_needed');
});

test('no client can mark a result, by a step of the export or by a write', async () => {
  const { owner } = await givenReporter();
  const [{ id, pharmacy_id }] = await recordsOf(owner);
  const input = { pharmacy_id, ...theseDays(), most: 1, outcomes: [{ id, attempt: 0, stage: 'sent' }] };
  for (const { name } of Object.values(steps)) {
    expect(await outcomeOf(directly(owner, name, input)), name).toBe('forbidden');
  }
  const table = () => owner.client.from('authority_records');
  for (const write of [table().update({ stage: 'sent' }).eq('id', id), table().delete().eq('id', id)]) {
    expect((await write).error.code).toBe('42501');
  }
});

test('staff get records without prices, and can open only their own sales', async () => {
  const { owner, product } = await givenReporter();
  const staff = await givenStaff(owner);
  const [hers, his] = [await sell(owner, [lineOf(product, 1)]), await sell(staff, [lineOf(product, 2)])];
  await exportNow(staff);
  await sell(owner, [lineOf(product, 3)]);

  const open = async (member, sale) =>
    directly(member, authorityRecord.name, { id: (await recordOf(sale)).id });
  expect(await open(owner, his)).toMatchObject({ sale_id: his.id, content: { items: [{ price: 1_000 }] } });
  expect((await open(staff, his)).sale_id).toBe(his.id);

  const seen = [await open(staff, hers), await directly(staff, authorityFile.name, theseDays())];
  expect(seen[1].rows).toHaveLength(4);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`price|user_id|${hers.id}`));
  expect((await staff.client.from('authority_records').select()).data).toEqual([]);
});

test('only an owner changes the account, the start or a unit', async () => {
  const { owner, authority } = await givenReporter();
  const staff = await givenStaff(owner);
  const attempts = [
    staff.send(authorityConnect, { login: authority.login }),
    staff.send(authoritySettings, {}),
    staff.send(matchAuthorityUnit, { unit: 'v', unit_id: 'U1' }),
    startFrom(staff, minutesAgo(5)),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(times(4, () => 'forbidden'));
});

test('another pharmacy, a supplier and a stranger get nothing', async () => {
  const [{ owner }, neighbour, seller] = await Promise.all([givenReporter(), givenOwner(), givenSupplier()]);
  const [{ id }] = await recordsOf(owner);

  expect(await outcomeOf(neighbour.send(authorityRecord, { id }))).toBe('not_found');
  expect(await outcomeOf(exportNow(neighbour, { record_id: id }))).toBe('not_found');
  const body = { ...theseDays(), pharmacy_id: owner.pharmacy.id };
  expect((await neighbour.client.functions.invoke(authorityExport.name, { body })).data.submitted).toBe(0);
  expect((await directly(neighbour, authorityFile.name, { ...body, record_id: id })).rows).toEqual([]);
  expect((await neighbour.client.from('authority_records').select()).data).toEqual([]);

  for (const contract of [
    authorityExport,
    authorityOverview,
    authorityRecordList,
    authorityFile,
    authorityGaps,
  ]) {
    expect(await outcomeOf(seller.send(contract, theseDays())), contract.name).toBe('forbidden');
    expect(await outcomeOf(signedOut().send(contract, theseDays())), contract.name).toBe('signed_out');
  }
  expect(await recordsOf(owner)).toMatchObject([{ stage: 'waiting' }]);
});
