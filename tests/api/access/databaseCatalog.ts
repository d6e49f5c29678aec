import { sql } from '../../support/given';

/** Returns the SQL condition that selects the dataset's rows in a relation that has `columns`. */
function buildRowFilter(columns, { pharmacy_id, supplier_id, newsItem, deletionRequest }) {
  if (columns.includes('pharmacy_id')) return `pharmacy_id = '${pharmacy_id}'`;
  if (columns.includes('supplier_id')) return `supplier_id = '${supplier_id}'`;
  if (columns.includes('id')) {
    return `id in ('${pharmacy_id}', '${supplier_id}', '${newsItem.id}', '${deletionRequest.id}')`;
  }
  return 'true';
}

/** Lists every table and view with its writable `columns` and the `rowFilter` for the dataset's rows. */
export async function listRelations(dataset) {
  const relations = await sql`
    select table_schema || '.' || table_name as name,
           array_agg(column_name::text order by ordinal_position) as columns
    from information_schema.columns
    where table_schema in ('public', 'private') and is_generated = 'NEVER' and is_identity = 'NO'
      and is_updatable = 'YES'
    group by table_schema, table_name`;
  return relations.map((relation) => ({ ...relation, rowFilter: buildRowFilter(relation.columns, dataset) }));
}

/** Excludes names with a leading underscore, which a local Supabase defines for its own use. */
export async function listFunctionNames() {
  const rows = await sql`
    select proname from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`;
  return rows.map(({ proname }) => proname);
}
