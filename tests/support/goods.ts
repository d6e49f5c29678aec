import { randomUUID } from 'node:crypto';

import { postGoodsOut } from '@contracts/goodsOut';

import { givenOrder, givenOwner, givenSupplier, givenTier, inDays, sql } from './given';

export const BOX_OF_100 = {
  unit: 'hộp',
  pack_size: 100,
  base_unit: 'viên',
  packing: 'Hộp 10 vỉ x 10 viên',
  price: 120_000,
};

/** An `owner`, a `seller`, and a shipped `order` between them at 5% off. */
export async function givenDelivery(items = [BOX_OF_100], quantities = [3], status = 'shipped') {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items })]);
  await givenTier(seller, owner, 5);
  return { owner, seller, order: await givenOrder(owner, seller, { quantities, percent: 5, status }) };
}

/** The input of a Goods In. A line is 20 units of lot L01 unless it says otherwise. */
export const receiptOf = (lines, head = {}) => ({
  id: randomUUID(),
  invoice_no: '0004172',
  supplier_name: 'Dược Cửu Long',
  lines: lines.map((line) => ({ lot_no: 'L01', expiry: inDays(365), qty: 20, amount: 20_000, ...line })),
  ...head,
});

/** Every lot in a pharmacy, by its product's name. */
export const lotsOf = async ({ pharmacy }) => [
  ...(await sql`
    select name, lot_no, expiry::text, qty_on_hand as qty, cost::float from lots join products on products.id = product_id
    where lots.pharmacy_id = ${pharmacy.id} order by name, lot_no, expiry`),
];

export const takeOut = (person, lot, qty, head = {}) =>
  person.send(postGoodsOut, {
    id: randomUUID(),
    kind: 'loss',
    reason: 'Vỡ',
    lines: [{ lot_id: lot.id, qty }],
    ...head,
  });

/** The input of a stock check of `[lot, counted, minutes ago]` lines. */
export const countOf = (lines) => ({
  id: randomUUID(),
  lines: lines.map(([lot, counted, minutesAgo = 0]) => ({
    lot_id: lot.id,
    counted,
    counted_at: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
  })),
});
