import { database } from '../localSupabase';

const LINES_PER_ORDER = 20;

/**
 * Inserts up to `orderCount` received orders of linked items, spread over a year and over `supplierIds`. A supplier
 * with no linked item gets none. The orders have no Goods In, so they move no stock.
 */
export async function insertPastOrders(pharmacyId: string, supplierIds: string[], orderCount: number) {
  await database()`
    with linked as materialized (
      select supplier_id, array_agg(id order by hashtext(code)) as item_ids
      from product_links join catalog_items on id = catalog_item_id
      where pharmacy_id = ${pharmacyId} group by supplier_id
    ), orders as materialized (
      select gen_random_uuid() as order_id, now() - interval '365 days' * order_no / ${orderCount} as placed_at,
             item_ids[first_index : first_index + ${LINES_PER_ORDER - 1}] as item_ids
      from generate_series(1, ${orderCount}) as order_no
      join linked on supplier_id = (${supplierIds}::uuid[])[1 + order_no % ${supplierIds.length}],
      lateral (select 1 + abs(hashint4(order_no) % cardinality(item_ids)) as first_index) as slice
    ), lines as materialized (
      select order_id, placed_at, line_no, item.*
      from orders, unnest(item_ids) with ordinality as line (id, line_no) join catalog_items as item using (id)
    ), inserted_orders as (
      insert into purchase_orders (id, pharmacy_id, supplier_id, status, percent, subtotal, discount, total,
                                   ordered_total, delivery_days, received_at, created_at, updated_at)
      select order_id, ${pharmacyId}, supplier_id, 'delivered', 0, sum(price), 0, sum(price), sum(price), 2,
             placed_at, placed_at, placed_at
      from lines group by order_id, supplier_id, placed_at
    )
    insert into purchase_order_lines (purchase_order_id, catalog_item_id, pharmacy_id, supplier_id, line_no, name,
                                      maker, packing, unit, price, percent, qty, confirmed_qty, received_qty)
    select order_id, id, ${pharmacyId}, supplier_id, line_no, name, maker, packing, unit, price, 0, 1, 1, 1 from lines`;
}
