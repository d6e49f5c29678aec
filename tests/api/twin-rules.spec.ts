import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import * as fields from '@contracts/fields';
import { LIMITS } from '@contracts/limits';
import { PROVINCES } from '@contracts/provinces';
import { barcodeKey } from '@rules/barcode';
import { vietnamDay } from '@rules/days';
import { percentOf, spread } from '@rules/money';
import { fold } from '@rules/text';

import { sql } from '../support/given';

async function agree(inputs, onPhone, onServer) {
  const property = fc.asyncProperty(fc.tuple(...inputs), async (values) => {
    const [{ result }] = await sql`select to_jsonb(${onServer(...values)}) as result`;
    expect(onPhone(...values)).toEqual(result);
  });
  await fc.assert(property, { seed: 27, numRuns: 400 });
}

const money = fc.oneof(fc.nat(20_000), fc.integer({ min: 0, max: LIMITS.amount }));

test('percentages round the same on phone and server', async () => {
  expect(percentOf(10_500, 2.3)).toBe(242);
  const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
  await agree([money, percent], percentOf, (whole, rate) => sql`private.percent_of(${whole}, ${rate})`);
});

test('an amount spreads the same on phone and server', async () => {
  expect(spread(1_000, [10_000, 10_000, 10_000])).toEqual([334, 333, 333]);
  await agree(
    [money, fc.array(money)],
    spread,
    (whole, weights) => sql`private.spread(${whole}, ${weights})`,
  );
});

test('text folds the same on phone and server', async () => {
  expect(fold('Dầu gió ĐỎ, Natri 0,9%.'.normalize('NFD'))).toBe('dau gio do natri 0.9');
  const vietnamese = fc.string({ unit: fc.constantFrom(...'ẦđĐÐươệ aZ019.,-/%_µ®', 'e\u0323\u0302') });
  const latin = fc.string({
    unit: fc.integer({ min: 1, max: 0x36f }).map((code) => String.fromCharCode(code)),
  });
  await agree([fc.oneof(vietnamese, latin)], fold, (words) => sql`private.fold(${words})`);
});

test('barcodes compare the same on phone and server', async () => {
  const code = fc.stringMatching(/^ ?0{0,2}[0-9]{5,13}[A0-9]? ?$/);
  await agree([code], barcodeKey, (typed) => sql`private.barcode_key(${typed})`);
});

test("Vietnam's day is the same on phone and server", async () => {
  const instant = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  await agree([instant], vietnamDay, (at) => sql`private.vietnam_day(${at})`);
});

test('phone and server know the same 34 provinces', async () => {
  const [{ provinces }] = await sql`select private.provinces()`;
  expect(provinces.toSorted()).toEqual(PROVINCES.toSorted());
  expect(provinces).toHaveLength(34);
});

test('each limit falls in the same place on phone and server', async () => {
  const edges = [
    ['quantity', fields.quantity, LIMITS.quantity, LIMITS.quantity + 1],
    ['positive_quantity', fields.positiveQuantity, 1, 0],
    ['unit_price', fields.unitPrice, LIMITS.unitPrice, LIMITS.unitPrice + 1],
    ['amount', fields.amount, LIMITS.amount, LIMITS.amount + 1],
    ['tier_percent', fields.tierPercent, LIMITS.tierPercent, LIMITS.tierPercent + 0.01],
    ['tier_percent', fields.tierPercent, 2.35, 2.355],
    ['label', fields.label, 'ế'.repeat(LIMITS.nameLength), 'ế'.repeat(LIMITS.nameLength + 1)],
    ['prose', fields.prose, 'ế'.repeat(LIMITS.textLength), 'ế'.repeat(LIMITS.textLength + 1)],
    ['tax_code', fields.taxCode, '0312345678-001', '03123456789'],
  ];
  for (const [domain, schema, inside, outside] of edges) {
    for (const [value, accepted] of [
      [inside, true],
      [outside, false],
    ]) {
      const byServer = await sql`select ${String(value)}::text::${sql(domain)}`.then(
        () => true,
        () => false,
      );
      expect([schema.safeParse(value).success, byServer], domain).toEqual([accepted, accepted]);
    }
  }
});
