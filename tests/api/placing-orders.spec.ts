import { expect, test } from '@playwright/test';

import { placePurchaseOrder, purchaseOrderDetail, purchaseOrderTransition } from '@contracts/orders';
import { orderTotals } from '@rules/money';

import { signedOut } from '../../dev/localSupabase';
import { givenOrder, givenOwner, givenStaff, givenSupplier, givenTier, orderOf, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

test('10,500 at 2.3% gives 242 off, on phone and server', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{ price: 10_500 }] })]);
  await givenTier(seller, owner, 2.3);
  const order = await owner.send(placePurchaseOrder, orderOf(seller, [1], 2.3));
  expect(order).toMatchObject({
    subtotal: 10_500,
    discount: 242,
    total: 10_258,
    status: 'sent',
    actions: ['cancelled'],
  });
  expect(order).toMatchObject(orderTotals([{ qty: 1, price: 10_500 }], 2.3));
});

test('an order of 5,000,000,000 is exact, also after a cut', async () => {
  const items = [{ price: 999_999_999 }, { price: 1 }];
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items })]);
  await givenTier(seller, owner, 2.35);
  const asked = orderOf(seller, [5, 5], 2.35);
  const exact = { subtotal: 5_000_000_000, discount: 117_500_000, total: 4_882_500_000 };
  expect(await owner.send(placePurchaseOrder, asked)).toMatchObject(exact);
  expect(orderTotals(asked.lines, 2.35)).toEqual(exact);

  const lines = [{ ...asked.lines[0], qty: 4 }];
  expect(await seller.send(purchaseOrderTransition, { id: asked.id, to: 'confirmed', lines })).toMatchObject({
    subtotal: 4_000_000_001,
    discount: 94_000_000,
    total: 3_906_000_001,
    ordered_total: exact.total,
  });
});

test('changed terms place nothing, and later changes leave a placed order alone', async () => {
  const [owner, seller] = await Promise.all([
    givenOwner(),
    givenSupplier({ items: [{ min_order_qty: 10 }] }),
  ]);
  const setPrice = (price) => sql`update catalog_items set price = ${price} where id = ${seller.items[0].id}`;
  await givenTier(seller, owner, 5);
  const seen = orderOf(seller, [10], 5);
  const accepted = { ...seen, lines: [{ ...seen.lines[0], price: 110_000 }] };
  await setPrice(110_000);

  for (const stale of [
    seen,
    { ...accepted, percent: 6 },
    { ...accepted, lines: [{ ...accepted.lines[0], qty: 9 }] },
  ]) {
    await expect(owner.send(placePurchaseOrder, stale)).rejects.toMatchObject({
      code: 'offer_changed',
      details: { percent: 5 },
    });
  }
  expect(await owner.send(placePurchaseOrder, accepted)).toMatchObject({ total: 1_045_000 });

  await setPrice(120_000);
  await givenTier(seller, owner, 10, 'Kim cương');
  // A retry after a lost reply, which must get the first answer although its terms are now stale.
  expect(await owner.send(placePurchaseOrder, accepted)).toMatchObject({ total: 1_045_000 });
  await seller.send(purchaseOrderTransition, {
    id: seen.id,
    to: 'confirmed',
    lines: [{ ...seen.lines[0], qty: 4 }],
  });
  expect(await owner.send(purchaseOrderDetail, seen)).toMatchObject({
    tier_name: 'Vàng',
    percent: 5,
    total: 418_000,
    ordered_total: 1_045_000,
    lines: [{ price: 110_000, qty: 10, confirmed_qty: 4 }],
  });
});

test("only an owner orders, only from an approved supplier, and only that supplier's items", async () => {
  const [owner, seller, other, unapproved] = await Promise.all([
    givenOwner(),
    givenSupplier({ items: [{}] }),
    givenSupplier({ items: [{}] }),
    givenSupplier({ items: [{}], approved: false }),
  ]);
  const place = (person, order = orderOf(seller, [1])) =>
    outcomeOf(directly(person, 'place_purchase_order', order));
  const { lines } = orderOf(seller, [1]);

  expect(await place(await givenStaff(owner))).toBe('forbidden');
  expect(await place(seller)).toBe('forbidden');
  expect(await place(signedOut())).toBe('signed_out');
  expect(await outcomeOf(givenOrder(owner, unapproved))).toBe('supplier_unavailable');
  expect(await place(owner, { ...orderOf(other, [1]), lines })).toBe('offer_changed');
  expect(await place(owner, { ...orderOf(seller, [1]), lines: [...lines, ...lines] })).toBe('invalid_input');
  expect(await sql`select id from purchase_orders where pharmacy_id = ${owner.pharmacy.id}`).toEqual([]);
});

test('the same order sent ten times at once is one order, and its id takes no other content', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const order = orderOf(seller, [3]);
  const replies = await Promise.all(times(10, () => owner.send(placePurchaseOrder, order)));

  expect(new Set(replies.map(({ number }) => number)).size).toBe(1);
  expect(await sql`select id from purchase_orders where pharmacy_id = ${owner.pharmacy.id}`).toHaveLength(1);
  expect(await outcomeOf(owner.send(placePurchaseOrder, { ...order, note: 'more' }))).toBe('id_reused');
});

test('the database itself names the limit that a direct call passes', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  await expect(directly(owner, 'place_purchase_order', orderOf(seller, [1_000_001]))).rejects.toMatchObject({
    code: 'out_of_bounds',
    details: { limit: 'quantity', max: 1_000_000 },
  });
});
