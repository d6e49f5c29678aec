import { database } from './localSupabase';

/** Removes pharmacies and suppliers with every row of theirs, and the orders others placed with them. */
export async function removeTenants(ids: string[]) {
  await database().begin(async (sql) => {
    // Switches off foreign keys and the ledger's guard, for this transaction alone.
    await sql`set local session_replication_role = replica`;
    await sql`delete from product_links using catalog_items as item
              where item.id = catalog_item_id and item.supplier_id = any (${ids})`;
    const columns = await sql<{ relation: string; key: string }[]>`
      select table_schema || '.' || table_name as relation, column_name as key
      from information_schema.columns join information_schema.tables using (table_schema, table_name)
      where table_schema in ('public', 'private') and table_type = 'BASE TABLE'
        and (column_name in ('pharmacy_id', 'supplier_id')
             or (column_name = 'id' and table_name in ('pharmacies', 'suppliers')))`;
    for (const { relation, key } of columns)
      await sql`delete from ${sql(relation)} where ${sql(key)} = any (${ids})`;
  });
}

/** Removes the sign-in accounts at an e-mail domain, and the pharmacies and suppliers they belong to. */
export async function removeAccounts(domain: string) {
  const sql = database();
  const pattern = `%@${domain}`;
  const tenants = await sql<{ id: string }[]>`
    select distinct coalesce(pharmacy_id, supplier_id) as id
    from profiles join auth.users on users.id = auth_id where email like ${pattern}`;
  await removeTenants(tenants.map(({ id }) => id));
  await sql`delete from deletion_requests using auth.users where users.id = auth_id and email like ${pattern}`;
  await sql`delete from auth.users where email like ${pattern}`;
}
