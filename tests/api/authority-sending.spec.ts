import { expect, test } from '@playwright/test';

import { authorityConnect, authorityExport, authorityOverview, authorityRecord } from '@contracts/authority';

import { standInPort } from '../../dev/authority/settings';
import { asOperator } from '../../dev/localSupabase';
import { claim } from '../../supabase/functions/_shared/authority/steps';
import {
  deployedWith,
  exportNow,
  givenAuthorityAccount,
  givenMedicine,
  givenOpenedReporter,
  givenReporter,
  receive,
  recordOf,
  recordsOf,
  REG_NO,
  theseDays,
} from '../support/authority';
import { givenOwner, givenStaff, inDays, sql } from '../support/given';
import { outcomeOf, times } from '../support/outcomes';
import { lineOf, sell } from '../support/sales';

const sellOne = (owner, product) => sell(owner, [lineOf(product, 1)]);

test('five exports of one range at once: the authority holds each record once, in time order', async () => {
  const { owner, product, authority } = await givenReporter();
  const staff = await givenStaff(owner);
  await Promise.all(times(10, () => sellOne(owner, product)));
  await receive(owner, product);
  await Promise.all(times(10, () => sellOne(staff, product)));

  const exports = await Promise.all(times(5, (index) => exportNow(index % 2 ? staff : owner)));

  const records = await recordsOf(owner);
  expect(records.map(({ status }) => status)).toEqual(times(22, () => 'sent'));
  expect((await authority.held()).map((held) => held.reference_number)).toEqual(
    records.map((each) => each.reference),
  );
  expect(exports.reduce((total, { submitted }) => total + submitted, 0)).toBe(22);
  expect(await exportNow(owner)).toMatchObject({ submitted: 0, sent: 22, pending: 0, failed: 0 });
});

test('claims made at once never share a record, even with nobody taking turns', async () => {
  const { owner, product } = await givenOpenedReporter();
  await Promise.all(times(6, () => sellOne(owner, product)));
  const scope = { pharmacy_id: owner.pharmacy.id, ...theseDays(), most: 2 };
  const claims = await Promise.all(times(5, () => asOperator().send(claim, scope)));
  const ids = claims.flatMap(({ records }) => records.map(({ id }) => id));
  expect([ids.length, new Set(ids).size]).toEqual([6, 6]);
});

test('an export sends only the days asked for', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sellOne(owner, product);
  expect(await exportNow(owner, { from: inDays(-9), to: inDays(-2) })).toMatchObject({ submitted: 0 });
  expect(await authority.timesHeld(sale)).toBe(0);
  expect(await outcomeOf(exportNow(owner, { from: inDays(1), to: inDays(0) }))).toBe('invalid_input');
});

for (const [mishap, what] of [
  ['drop', 'drops the reply'],
  ['crash', 'answers 502'],
]) {
  test(`the authority stores a record and ${what}: no export sends it again`, async () => {
    const { owner, product, authority } = await givenOpenedReporter();
    const [lost, next] = [await sellOne(owner, product), await sellOne(owner, product)];
    await authority.tell({ mishaps: [mishap] });

    expect(await exportNow(owner)).toMatchObject({ failed: 1, pending: 0 });
    const record = await recordOf(lost);
    expect(record).toMatchObject({ status: 'failed', error: expect.stringContaining('outcome unknown') });
    expect(await exportNow(owner)).toMatchObject({ submitted: 0 });
    expect(await exportNow(owner, { ...theseDays(), retry: true })).toMatchObject({ submitted: 0 });
    expect(await outcomeOf(exportNow(owner, { record_id: record.id }))).toBe('outcome_unknown');

    await exportNow(owner, { record_id: record.id, looked_up: { attempt: 1, found: true } });
    expect(await recordOf(lost)).toMatchObject({ status: 'sent', error: null });
    expect([await authority.timesHeld(lost), await authority.timesHeld(next)]).toEqual([1, 1]);
  });
}

test('"Send again" happens once for the attempt it names', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sellOne(owner, product);
  await authority.tell({ mishaps: ['drop', 'drop'] });
  await exportNow(owner);

  const again = { record_id: (await recordOf(sale)).id, looked_up: { attempt: 1, found: false } };
  await Promise.all(times(3, () => exportNow(owner, again)));

  expect(await recordOf(sale)).toMatchObject({ stage: 'unknown', attempt: 2 });
  expect(await authority.timesHeld(sale)).toBe(2);
});

test('a request that times out has an unknown outcome', async () => {
  const owner = await givenOwner();
  await givenMedicine(owner);
  const authority = await givenAuthorityAccount();
  const impatient = await deployedWith(owner, { url: `http://127.0.0.1:${standInPort()}`, timeoutMs: 2_000 });
  await impatient.send(authorityConnect, { login: authority.login });
  await authority.tell({ mishaps: ['stall'] });

  expect(await impatient.send(authorityExport, theseDays())).toMatchObject({ failed: 1, more: false });
  expect(await recordsOf(owner)).toMatchObject([
    { stage: 'unknown', error: expect.stringMatching(/timeout/) },
  ]);
});

test('a claim older than 150 s is unknown, and a younger one is left alone', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sellOne(owner, product);
  await asOperator().send(claim, { pharmacy_id: owner.pharmacy.id, ...theseDays(), most: 1 });
  expect(await exportNow(owner)).toMatchObject({ submitted: 0, pending: 1 });

  await sql`update authority_records set claimed_at = now() - interval '151 seconds' where source_id = ${sale.id}`;
  expect((await owner.send(authorityOverview, theseDays())).sale).toMatchObject({ pending: 0, failed: 1 });
  expect(await exportNow(owner)).toMatchObject({ submitted: 0, failed: 1 });
  expect(await recordOf(sale)).toMatchObject({ status: 'failed', error: 'outcome unknown' });
  expect(await authority.timesHeld(sale)).toBe(0);
});

test('an export stops after three unknown outcomes in a row, and the rest stay pending', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  await Promise.all(times(8, () => sellOne(owner, product)));
  await authority.tell({ mishaps: ['none', 'crash', 'crash', 'crash'] });
  expect(await exportNow(owner)).toMatchObject({ submitted: 4, failed: 3, pending: 5 });
  expect(await exportNow(owner)).toMatchObject({ submitted: 4, failed: 3, pending: 0 });
});

test('a received record stays pending, with its transaction id, until the verdict', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const sale = await sellOne(owner, product);
  await authority.tell({ undecided: true });
  const running = exportNow(owner);

  await expect
    .poll(() => recordOf(sale))
    .toMatchObject({ status: 'pending', transaction_id: expect.any(String) });
  await authority.tell({ undecided: false });
  await running;
  expect(await recordOf(sale)).toMatchObject({ status: 'sent', attempt: 1 });
});

test('a refusal keeps its text, and Retry after the fix sends the corrected record', async () => {
  const { owner, authority } = await givenOpenedReporter();
  const product = await givenMedicine(owner, { reg_no: 'VD-1234-19', lots: [] });
  const receipt = await receive(owner, product);

  await exportNow(owner);
  const { id } = await recordOf(receipt);
  const refused = { stage: 'refused', error: 'Không tìm thấy thuốc VD-1234-19' };
  expect(await owner.send(authorityRecord, { id })).toMatchObject(refused);
  expect(await exportNow(owner)).toMatchObject({ submitted: 0, failed: 1 });

  await owner.client.from('products').update({ reg_no: REG_NO }).eq('id', product.id).throwOnError();
  expect(await exportNow(owner, { record_id: id })).toMatchObject({ submitted: 1, sent: 1 });
  expect(await exportNow(owner, { record_id: id })).toMatchObject({ submitted: 0, sent: 1 });
  expect((await authority.held()).slice(1)).toMatchObject([{ items: [{ drug_id: REG_NO }] }]);
});

test('records turned away at once keep the text too, and can all be retried together', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  const [sale] = await Promise.all(times(2, () => sellOne(owner, product)));
  await authority.tell({ mishaps: ['refuse', 'refuse'] });
  expect(await exportNow(owner)).toMatchObject({ failed: 2, refused: 2 });
  expect((await recordOf(sale)).error).toBe('Cơ sở đang tạm ngừng liên thông');
  expect(await exportNow(owner, { ...theseDays(), retry: true })).toMatchObject({ submitted: 2, failed: 0 });
});

test('a 429 waits as long as it is told, then goes on in order', async () => {
  const { owner, product, authority } = await givenOpenedReporter();
  await Promise.all(times(3, () => sellOne(owner, product)));
  await authority.tell({ mishaps: ['none', 'limit'] });

  expect(await exportNow(owner)).toMatchObject({ submitted: 3, failed: 0, pending: 0 });
  const { transactions } = await authority.tell();
  const references = (await recordsOf(owner)).map(({ reference }) => reference);
  expect(transactions.map(({ record }) => record.reference_number)).toEqual(references);
  expect(transactions[2].receivedAt - transactions[1].receivedAt).toBeGreaterThanOrEqual(1_000);
});
