import { randomInt, randomUUID } from 'node:crypto';

import { givenProduct, givenSupplier, inDays, sql } from './given';

export const boxOf = (pack_size, terms = {}) => ({ unit: 'hộp', pack_size, base_unit: 'viên', ...terms });

/** Items that share a number are one medicine, so each test needs its own. */
export const uniqueRegNo = () => `893${randomInt(1e8, 1e9)}`;

export async function givenWholesaler(items, { delivery_days = 2, ...details } = {}) {
  const seller = await givenSupplier({ items, ...details });
  await sql`update suppliers set delivery_days = ${delivery_days} where id = ${seller.supplier.id}`;
  return seller;
}

/** Writes a past sale into the ledger. A negative `qty` is a void. */
export const givenPastSale = (product, qty, daysAgo = 1, type = 'sale') =>
  sql`insert into stock_movements ${sql({
    pharmacy_id: product.pharmacy_id,
    lot_id: product.lots[0].id,
    type,
    qty: -qty,
    source: 'sale',
    ref_id: randomUUID(),
    at: `${inDays(-daysAgo)}T05:00:00Z`,
  })}`;

/** A product first stocked `age` days ago that has `sold` some and has some `left`, linked to `items`. */
export async function givenStocked(
  owner,
  { sold = 0, left = 0, age = 120, items = [], lots = [], ...fields },
) {
  const first = { qty: sold + left, at: `${inDays(-age)}T02:00:00Z`, expiry: inDays(3_000) };
  const product = await givenProduct(owner, { ...fields, lots: first.qty ? [first, ...lots] : lots });
  if (sold) await givenPastSale(product, sold);
  for (const { id, pack_size } of items) {
    await sql`insert into product_links values (${owner.pharmacy.id}, ${id}, ${product.id}, ${pack_size})`;
  }
  return product;
}

export async function rebuildOutlookCache({ pharmacy }, day) {
  await sql`delete from private.outlook_cache_cursors where pharmacy_id = ${pharmacy.id}`;
  await sql`select private.refresh_outlook_cache(${pharmacy.id}, ${day})`;
}
