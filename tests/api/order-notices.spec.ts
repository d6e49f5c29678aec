import { expect, test } from '@playwright/test';

import { myAccount } from '@contracts/account';
import { postGoodsIn } from '@contracts/goods';
import { placePurchaseOrder, purchaseOrderDetail, purchaseOrderTransition } from '@contracts/orders';

import { fakeNotifier } from '../../dev/fakeNotifier';
import { local, signedOut } from '../../dev/localSupabase';
import { commandHandler } from '../../supabase/functions/_shared/handler';
import {
  givenOrder,
  givenOwner,
  givenProduct,
  givenStaff,
  givenSupplier,
  orderOf,
  sql,
} from '../support/given';
import { receiptOf } from '../support/goods';

/** Runs the Edge Functions' own handler here, where it can be given a notifier. */
async function handle(notifier, person, contract, input) {
  const { session } = (await person.client.auth.getSession()).data;
  const request = new Request(`${local().url}/functions/v1/${contract.name}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${session.access_token}` },
    body: JSON.stringify(input),
  });
  const response = await commandHandler(contract, { database: signedOut().client, notifier })(request);
  return { status: response.status, body: await response.json() };
}

/** A pharmacy and its supplier. `toldOf` sends a command and lists who heard what. */
async function givenListeners() {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const [staff, former] = await Promise.all([givenStaff(owner), givenStaff(owner)]);
  const names = {};
  for (const [name, person] of Object.entries({ owner, seller, staff, former })) {
    names[(await person.send(myAccount, {})).profile.id] = name;
  }
  await sql`update profiles set active = false where id = ${former.profile.id}`;

  async function toldOf(person, contract, input) {
    const notifier = fakeNotifier();
    await handle(notifier, person, contract, input);
    return notifier.notices.map(({ userId, kind }) => `${names[userId]}: ${kind}`).sort();
  }
  return { owner, seller, staff, toldOf };
}

test('each step of an order reaches the other side, and staff once there is a delivery', async () => {
  const { owner, seller, staff, toldOf } = await givenListeners();
  const order = orderOf(seller, [1]);
  const move = (to) => toldOf(seller, purchaseOrderTransition, { id: order.id, to });

  expect(await toldOf(owner, placePurchaseOrder, order)).toEqual(['seller: order_sent']);
  expect(await move('confirmed')).toEqual(['owner: order_confirmed']);
  expect(await move('shipped')).toEqual(['owner: order_shipped', 'staff: order_shipped']);
  expect(await move('delivered')).toEqual(['owner: order_delivered', 'staff: order_delivered']);

  const line = { product_id: (await givenProduct(owner)).id, catalog_item_id: seller.items[0].id, qty: 1 };
  const receipt = receiptOf([line], { purchase_order_id: order.id });
  expect(await toldOf(staff, postGoodsIn, receipt)).toEqual(['seller: order_delivered']);
});

test('an ended order is told once, and a repeat or a refusal tells nobody', async () => {
  const { owner, seller, toldOf } = await givenListeners();
  const [first, second] = await Promise.all([givenOrder(owner, seller), givenOrder(owner, seller)]);
  const move = (person, { id }, to) => toldOf(person, purchaseOrderTransition, { id, to, reason: 'Nhầm' });

  expect(await move(owner, first, 'cancelled')).toEqual(['seller: order_cancelled']);
  expect(await move(owner, first, 'cancelled')).toEqual([]);
  expect(await move(seller, first, 'confirmed')).toEqual([]);
  expect(await move(seller, second, 'rejected')).toEqual(['owner: order_rejected']);
});

test("the fake records a token and a notice, and the caller's reply holds neither", async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const notifier = fakeNotifier();
  await notifier.register('token-of-a-phone');
  const { body } = await handle(notifier, owner, placePurchaseOrder, orderOf(seller, [1]));

  expect(notifier.tokens).toEqual(['token-of-a-phone']);
  expect(notifier.notices.map(({ payload }) => payload)).toEqual([{ id: body.id, number: body.number }]);
  expect(body).not.toHaveProperty('notices');
});

test('a Notifier that throws or rejects fails no command', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const order = orderOf(seller, [1]);
  let attempts = 0;
  const fail = () => {
    attempts++;
    throw new Error('The sender is down');
  };

  const placed = await handle({ notify: fail }, owner, placePurchaseOrder, order);
  const confirmed = await handle({ notify: async () => fail() }, seller, purchaseOrderTransition, {
    id: order.id,
    to: 'confirmed',
  });
  expect([placed.status, confirmed.status, attempts]).toEqual([200, 200, 2]);
  expect(await owner.send(purchaseOrderDetail, order)).toMatchObject({ status: 'confirmed' });
});
