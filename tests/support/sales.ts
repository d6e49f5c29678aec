import { randomUUID } from 'node:crypto';

import { postSale } from '@contracts/sales';

import { sql } from './given';

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** A sale's line for a product of `givenProduct`, at its base unit's price. */
export const lineOf = (product, qty, more = {}) => ({
  product_id: product.id,
  qty,
  price: product.sell_price,
  ...more,
});

export const saleOf = (lines, more = {}) => ({
  id: randomUUID(),
  at: minutesAgo(0),
  pay_type: 'cash',
  lines,
  ...more,
});

/** A sale as a phone of `owner`'s pharmacy sends it after being offline. */
export const queuedSaleOf = (owner, at, lines, more = {}) =>
  saleOf(lines, { at, queued: true, pharmacy_id: owner.pharmacy.id, ...more });

export const sell = (seller, lines, more) => seller.send(postSale, saleOf(lines, more));

/** The lots that a sale's first line took. */
export const lotsOf = (sale) => sale.lines[0].lots.map(({ lot_no, qty }) => `${qty} of ${lot_no}`);

/** A sale moved to the instant `at`, which may lie further back than any command allows. */
export async function givenSaleAt(at, seller, lines, more) {
  const { id } = await sell(seller, lines, more);
  await sql`update sales set at = ${at} where id = ${id}`;
}
