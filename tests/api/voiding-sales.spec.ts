import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { correctLot } from '@contracts/products';
import { saleDetail, voidSale } from '@contracts/sales';
import { postStockCheck, stockCheckDetail } from '@contracts/stockChecks';

import { givenOwner, givenProduct, givenStaff, inDays, onHand, sql } from '../support/given';
import { countOf } from '../support/goods';
import { outcomeOf, times } from '../support/outcomes';
import { lineOf, minutesAgo, sell } from '../support/sales';

/** A sale of 3 that took 2 from lot A and 1 from lot B, leaving 0 and 8. */
async function givenSale() {
  const owner = await givenOwner();
  const product = await givenProduct(owner, {
    lots: [
      { lot_no: 'A', qty: 2, expiry: inDays(60) },
      { lot_no: 'B', qty: 9 },
    ],
  });
  const { id } = await sell(owner, [lineOf(product, 3)]);
  const undo = (more, person = owner) => person.send(voidSale, { id, reason: 'Khách trả lại', ...more });
  return { owner, product, id, undo };
}

test('a void returns the goods to the same lots, once', async () => {
  const { product, id, undo } = await givenSale();
  const [voided] = await Promise.all(times(5, () => undo()));

  expect(voided).toMatchObject({ status: 'voided', void_reason: 'Khách trả lại', actions: [] });
  expect(await onHand(product)).toEqual({ A: 2, B: 9 });
  expect(await sql`select count(*), sum(value) from stock_movements where ref_id = ${id}`).toEqual([
    { count: 4, sum: 0 },
  ]);
});

test('only its own owner voids a sale, with a reason, within 24 hours', async () => {
  const { owner, product, id, undo } = await givenSale();
  expect(await outcomeOf(undo({}, await givenStaff(owner)))).toBe('forbidden');
  expect(await outcomeOf(undo({}, await givenOwner()))).toBe('not_found');
  expect(await outcomeOf(undo({ reason: ' ' }))).toBe('reason_required');

  await sql`update sales set at = ${minutesAgo(24 * 60 - 5)} where id = ${id}`;
  expect(await owner.send(saleDetail, { id })).toMatchObject({ actions: ['void'] });
  await sql`update sales set at = ${minutesAgo(24 * 60 + 1)} where id = ${id}`;
  expect(await owner.send(saleDetail, { id })).toMatchObject({ actions: [] });
  expect(await outcomeOf(undo())).toBe('too_late_to_void');
  expect(await onHand(product)).toEqual({ A: 0, B: 8 });
});

for (const [in_count, counted] of [
  [true, 9],
  [false, 8],
]) {
  test(`a void after a count asks about the goods, and adds them ${in_count ? 'only to uncounted lots' : 'all'}`, async () => {
    const { owner, product, undo } = await givenSale();
    const check = await owner.send(postStockCheck, countOf([[product.lots[1], counted, -1]]));

    expect(await outcomeOf(undo())).toBe('counted_since');
    await undo({ in_count });
    expect(await onHand(product)).toEqual({ A: 2, B: 9 });
    expect(await owner.send(stockCheckDetail, { id: check.id })).toMatchObject({ gap_count: 0, value: 0 });
  });
}

const correctLotNumber = (owner, lot, lot_no) =>
  owner.send(correctLot, { id: randomUUID(), lot_id: lot.id, lot_no, expiry: inDays(365) });

test('a void returns goods to the corrected lot, not to the mistyped one', async () => {
  const { owner, product, undo } = await givenSale();
  await correctLotNumber(owner, product.lots[1], 'C');
  await undo();

  expect(await onHand(product)).toEqual({ A: 2, B: 0, C: 9 });
});

test('a void adds nothing for goods that were in a count before their lot was corrected', async () => {
  const { owner, product, undo } = await givenSale();
  await owner.send(postStockCheck, countOf([[product.lots[1], 9]]));
  await correctLotNumber(owner, product.lots[1], 'C');
  await undo({ in_count: true });

  expect(await onHand(product)).toEqual({ A: 2, B: 0, C: 9 });
});

test('a void adds nothing for goods that were in a count of the corrected lot', async () => {
  const { owner, product, undo } = await givenSale();
  const { lot_id } = await correctLotNumber(owner, product.lots[1], 'C');
  await owner.send(postStockCheck, countOf([[{ id: lot_id }, 9]]));
  await undo({ in_count: true });

  expect(await onHand(product)).toEqual({ A: 2, B: 0, C: 9 });
});
