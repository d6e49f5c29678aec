import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { asOperator } from '../../dev/localSupabase';
import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays, sql } from '../support/given';
import { countOf, receiptOf } from '../support/goods';
import { directly, outcomeOf, times } from '../support/outcomes';
import { lineOf, minutesAgo, saleOf } from '../support/sales';

const STEPS = 240;
const AT_ONCE = 3;

const pick = (list, roll) => list[roll % list.length];

/** Every command that moves or holds stock, each as a function of a lot, a quantity and a roll of the dice. */
function commandsOf(owner) {
  const pharmacy_id = owner.pharmacy.id;
  const run = (name, input) => directly(owner, name, { id: randomUUID(), reason: 'Thử', ...input });
  const latest = async (table, order = 'at') =>
    (
      await sql`select id from ${sql(table)} where pharmacy_id = ${pharmacy_id} order by ${sql(order)} desc`
    )[0];
  const lotOf = (roll) => ({ lot_no: `L0${roll % 3}`, expiry: inDays(pick([-3, 20, 365, 365], roll)) });

  return {
    receive: ({ product }, qty, roll) =>
      run('post_goods_in', receiptOf([{ product_id: product.id, qty: 3 * qty, ...lotOf(roll) }])),
    voidReceipt: async () => run('void_goods_in', await latest('goods_in')),
    takeOut: (lot, qty, roll) =>
      run('post_goods_out', {
        kind: pick(['return', 'destroy', 'loss'], roll),
        lines: [{ lot_id: lot.id, qty }],
      }),
    count: (lot, qty, roll) => run('post_stock_check', countOf([[lot, 2 * (qty - 1), roll % 3]])),
    correct: (lot, _, roll) => run('correct_lot', { lot_id: lot.id, ...lotOf(roll) }),
    sell: ({ product }, qty) => run('post_sale', saleOf([lineOf(product, qty)])),
    sellLate: ({ product }, qty, roll) =>
      run('post_sale', saleOf([lineOf(product, qty)], { queued: true, at: minutesAgo(roll % 5) })),
    voidSale: async (_, qty) => run('void_sale', { ...(await latest('sales')), in_count: qty % 2 === 0 }),
    reserve: async ({ product: { barcode, name } }, qty) => {
      const { id } = await directly(asOperator(), 'receive_online_order', {
        pharmacy_id,
        external_ref: randomUUID(),
        contact_name: 'Chị Lan',
        distance_km: 1,
        deadline: minutesAgo(-60),
        items: [{ barcode, name, qty }],
      });
      return run('online_order_transition', { id, to: 'accepted' });
    },
    finishOrder: async (_, qty) => {
      const order = await latest('online_orders', 'created_at');
      for (const to of qty % 2 ? ['rejected'] : ['ready', 'completed']) {
        await run('online_order_transition', { ...order, to, pay_type: 'cash' });
      }
    },
  };
}

for (const seed of [1, 2, 3]) {
  test(`after random commands (seed ${seed}) every lot equals its movements and none is negative`, async () => {
    const owner = await givenOwner();
    const products = await Promise.all(
      times(2, (index) => givenProduct(owner, { barcode: `SP${index}`, lots: [{ qty: 40 }] })),
    );
    const lots = () => sql`
      select id, product_id, qty_on_hand, qty_reserved,
             (select sum(qty)::int from stock_movements where lot_id = lots.id) as moved
      from lots where pharmacy_id = ${owner.pharmacy.id}
      order by product_id = ${products[0].id}, lot_no, expiry`;
    const commands = commandsOf(owner);
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(commands)),
      fc.nat(),
      fc.integer({ min: 1, max: 15 }),
      fc.nat(),
    );
    const steps = fc.sample(step, { seed, numRuns: STEPS, unbiased: true });
    const succeeded = new Set();

    while (steps.length) {
      const shelf = (await lots()).map((lot) => ({
        ...lot,
        product: products.find(({ id }) => id === lot.product_id),
      }));
      await Promise.all(
        steps.splice(0, AT_ONCE).map(async ([name, which, qty, roll]) => {
          const outcome = await outcomeOf(commands[name](pick(shelf, which), qty, roll));
          // That would be a table's constraint catching what the command let through.
          expect(outcome, name).not.toBe('invalid_input');
          if (outcome === 'ok') succeeded.add(name);
        }),
      );
      const unsound = (lot) =>
        lot.qty_on_hand !== lot.moved || lot.moved < lot.qty_reserved || lot.qty_reserved < 0;
      expect((await lots()).filter(unsound)).toEqual([]);
    }
    expect(succeeded).toEqual(new Set(Object.keys(commands)));
  });
}

test('no role can write a lot or a movement', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier()]);
  const { id: product_id, pharmacy_id, lots } = await givenProduct(owner, { lots: [{ qty: 20 }] });
  const movement = {
    lot_id: lots[0].id,
    type: 'in',
    qty: 5,
    value: 0,
    source: 'goods_in',
    ref_id: randomUUID(),
  };

  for (const { client } of [owner, await givenStaff(owner), seller, asOperator()]) {
    for (const [name, row] of Object.entries({ lots: { qty_on_hand: 99 }, stock_movements: movement })) {
      const replies = await Promise.all([
        client.from(name).insert({ pharmacy_id, product_id, ...row }),
        client.from(name).update(row).eq('product_id', product_id),
        client.from(name).delete().eq('product_id', product_id),
      ]);
      expect(replies.map(({ error }) => error?.code)).toEqual(times(3, () => '42501'));
    }
  }
  await expect(sql`update stock_movements set qty = 1 where product_id = ${product_id}`).rejects.toThrow(
    'forbidden',
  );
  await expect(sql`delete from stock_movements where product_id = ${product_id}`).rejects.toThrow(
    'forbidden',
  );
});
