import { expect, test } from '@playwright/test';

import { placePurchaseOrder } from '@contracts/orders';

import { givenOwner, givenSupplier, givenTier, orderOf, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

test('10,500 at 2.3% gives 242 off', async () => {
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
