import { database } from '../localSupabase';
import { firstIndexes, sampleMedicine } from './medicines';

interface Size {
  products: number;
  sales: number;
  days: number;
}

/** Gives a pharmacy products, two lots of each, links to the catalogs, and past sales that the ledger agrees with. */
export async function fillShelves(
  pharmacyId: string,
  supplierIds: string[],
  { products, sales, days }: Size,
) {
  const medicines = firstIndexes(products).map((rank) => ({ rank, ...sampleMedicine(rank) }));
  await database().begin(async (sql) => {
    await sql`
      create temporary table sample on commit drop as
      select ${pharmacyId}::uuid as pharmacy_id, ${supplierIds}::uuid[] as supplier_ids,
             ${products}::int as products, ${sales}::int as sales, ${days}::int as days,
             gen_random_uuid() as opening_id, now() - make_interval(days => ${days + 1}) as opened_at,
             array(select id from profiles where pharmacy_id = ${pharmacyId} order by created_at) as sellers`;
    await sql`
      create temporary table shelf on commit drop as
      select gen_random_uuid() as id, gen_random_uuid() as lot_id, *,
             ceil("unitCost" * 0.015) * 100 as sell_price
      from jsonb_to_recordset(${sql.json(medicines)}) as medicine (
        rank int, name text, ingredient text, strength text, maker text, reg_no text, rx boolean, unit text,
        "perBox" int, "unitCost" int, "boxBarcode" text)`;
    await sql.file(`${__dirname}/shelves.sql`);
  });
}
