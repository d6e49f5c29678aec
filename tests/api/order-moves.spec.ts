import { expect, test } from '@playwright/test';

import { purchaseOrderDetail, purchaseOrderStatus, purchaseOrderTransition } from '@contracts/orders';

import { signedOut } from '../../dev/localSupabase';
import { givenOrder, givenOwner, givenStaff, givenSupplier } from '../support/given';
import { givenDelivery } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';

const STATES = purchaseOrderStatus.options;

/** Each state's one way in: from where, and by whom. */
const WAY_IN = {
  confirmed: { from: 'sent', by: 'seller' },
  rejected: { from: 'sent', by: 'seller' },
  cancelled: { from: 'sent', by: 'owner' },
  shipped: { from: 'confirmed', by: 'seller' },
  delivered: { from: 'shipped', by: 'seller' },
};

const OUTSIDERS = {
  staff: 'forbidden',
  otherOwner: 'not_found',
  otherSeller: 'not_found',
  unapproved: 'forbidden',
  nobody: 'signed_out',
};

const ROUTES = {
  'the Edge Function': (person, input) => person.send(purchaseOrderTransition, input),
  'a direct call': (person, input) => directly(person, purchaseOrderTransition.name, input),
};

function expectedOutcome(from, to, who) {
  if (who in OUTSIDERS) return OUTSIDERS[who];
  if (WAY_IN[to]?.by !== who) return 'forbidden';
  return from === to || from === WAY_IN[to].from ? 'ok' : 'order_moved_on';
}

const move = (person, { id }, to, more = {}) => person.send(purchaseOrderTransition, { id, to, ...more });
const stepsOf = async (person, order) =>
  (await person.send(purchaseOrderDetail, order)).trail.map(({ step }) => step);

/** A sent order of 10 × 10,500 and 6 × 50,000 at 5% off. `offer` makes the lines of a confirmation. */
async function givenSent() {
  const given = await givenDelivery([{ price: 10_500 }, { price: 50_000 }, {}], [10, 6], 'sent');
  const offer = (...pairs) => ({
    lines: pairs.map(([place, qty]) => ({ catalog_item_id: given.seller.items[place].id, qty })),
  });
  return { ...given, offer };
}

for (const [route, send] of Object.entries(ROUTES)) {
  test(`every state, action and role is allowed or refused as specified, through ${route}`, async () => {
    const [owner, seller, otherOwner, otherSeller, unapproved] = await Promise.all([
      givenOwner(),
      givenSupplier({ items: [{}] }),
      givenOwner(),
      givenSupplier(),
      givenSupplier({ approved: false }),
    ]);
    const people = {
      owner,
      seller,
      staff: await givenStaff(owner),
      otherOwner,
      otherSeller,
      unapproved,
      nobody: signedOut(),
    };

    for (const from of STATES) {
      const untouched = await givenOrder(owner, seller, { status: from });
      const before = await owner.send(purchaseOrderDetail, untouched);
      for (const to of STATES) {
        const attempts = Object.entries(people).map(async ([who, person]) => {
          const expected = expectedOutcome(from, to, who);
          const moves = expected === 'ok' && to !== from;
          const { id } = moves ? await givenOrder(owner, seller, { status: from }) : untouched;
          expect(await outcomeOf(send(person, { id, to, reason: 'Thử' })), `${who}: ${from} → ${to}`).toBe(
            expected,
          );
          if (moves) expect(await owner.send(purchaseOrderDetail, { id })).toMatchObject({ status: to });
        });
        await Promise.all(attempts);
      }
      expect(await owner.send(purchaseOrderDetail, untouched)).toEqual(before);
    }
  });
}

test('each side is offered exactly the actions open to it', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const offered = {};
  for (const status of STATES) {
    const order = await givenOrder(owner, seller, { status });
    const actionsOf = async (person) => (await person.send(purchaseOrderDetail, order)).actions.sort();
    offered[status] = { owner: await actionsOf(owner), seller: await actionsOf(seller) };
  }
  expect(offered).toEqual({
    sent: { owner: ['cancelled'], seller: ['confirmed', 'rejected'] },
    confirmed: { owner: [], seller: ['shipped'] },
    shipped: { owner: ['receive'], seller: ['delivered'] },
    delivered: { owner: ['receive'], seller: [] },
    rejected: { owner: [], seller: [] },
    cancelled: { owner: [], seller: [] },
  });
});

test('cancel racing confirm has one winner', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  for (const order of await Promise.all(times(12, () => givenOrder(owner, seller)))) {
    const outcomes = await Promise.all(
      [move(owner, order, 'cancelled'), move(seller, order, 'confirmed')].map(outcomeOf),
    );
    const cancelWon = outcomes[0] === 'ok';
    const status = cancelWon ? 'cancelled' : 'confirmed';

    expect(outcomes.toSorted()).toEqual(['ok', 'order_moved_on']);
    expect(await owner.send(purchaseOrderDetail, order)).toMatchObject({
      status,
      lines: [{ confirmed_qty: cancelWon ? null : 1 }],
      trail: [{ step: 'sent' }, { step: status }],
    });
  }
});

test('a confirmation sent ten times at once cuts the order once, and its trail says who and why', async () => {
  const { owner, seller, order, offer } = await givenSent();
  const replies = await Promise.all(
    times(10, () => move(seller, order, 'confirmed', { ...offer([0, 3]), reason: 'Còn ít' })),
  );

  expect(replies).toEqual(times(10, () => replies[0]));
  expect(await owner.send(purchaseOrderDetail, order)).toMatchObject({
    subtotal: 331_500,
    discount: 16_575,
    total: 314_925,
    ordered_total: 384_750,
    lines: [
      { qty: 10, confirmed_qty: 3 },
      { qty: 6, confirmed_qty: 6 },
    ],
    trail: [
      { step: 'sent', user_name: 'Lý Thanh Mai', reason: null },
      { step: 'confirmed', user_name: 'Đỗ Văn Khoa', reason: 'Còn ít' },
    ],
  });
});

test('confirming nothing is a rejection that keeps the order as placed, and can be repeated', async () => {
  const { owner, seller, order, offer } = await givenSent();
  const confirmNothing = () => move(seller, order, 'confirmed', offer([0, 0], [1, 0]));

  const rejected = await confirmNothing();
  expect(rejected).toMatchObject({ status: 'rejected', total: order.total });
  expect(await confirmNothing()).toEqual(rejected);
  expect(await outcomeOf(move(seller, order, 'confirmed', offer([0, 1])))).toBe('order_moved_on');
  expect(await stepsOf(owner, order)).toEqual(['sent', 'rejected']);
});

test('a bad answer is refused by the database and changes nothing', async () => {
  const { owner, seller, order, offer } = await givenSent();
  const answer = (to, more) => outcomeOf(ROUTES['a direct call'](seller, { id: order.id, to, ...more }));

  expect(await answer('confirmed', offer([0, 11]))).toBe('more_than_ordered');
  expect(await answer('confirmed', offer([0, 6], [0, 6]))).toBe('more_than_ordered');
  expect(await answer('confirmed', offer([2, 1]))).toBe('more_than_ordered');
  expect(await answer('confirmed', offer([0, null]))).toBe('more_than_ordered');
  expect(await answer('confirmed', offer([0, -1]))).toBe('out_of_bounds');
  expect(await answer('confirmed', offer([0, 1.5]))).toBe('invalid_input');
  expect(await answer('confirmed', { lines: 'all' })).toBe('invalid_input');
  expect(await answer('rejected', { reason: '  ' })).toBe('reason_required');
  expect(await answer('rejected', { reason: 'x'.repeat(1_001) })).toBe('out_of_bounds');
  expect(await answer('lost', {})).toBe('invalid_input');
  expect(await stepsOf(owner, order)).toEqual(['sent']);
});

test('a confirmation with an empty list of lines confirms the order in full', async () => {
  const { seller, order } = await givenDelivery([{}], [10], 'sent');
  const confirmed = await seller.send(purchaseOrderTransition, { id: order.id, to: 'confirmed', lines: [] });

  expect(confirmed).toMatchObject({ status: 'confirmed', total: 950_000 });
});
