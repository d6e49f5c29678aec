-- One row for each promise that is broken in the pharmacies $1. $2 holds the acknowledged documents' ids.
with moved as (
  select ref_id, sum(qty) as qty, sum(qty) filter (where type <> 'adjust') as unadjusted_qty
  from stock_movements where pharmacy_id = any ($1) group by ref_id
), documents as (
  select id from sales union all select id from goods_in union all select id from goods_out
  union all select id from stock_checks union all select id from purchase_orders
  union all select id from online_orders union all select id from flagged_commands where status = 'open'
)
select 'an acknowledged document exists once' as promise, id
from unnest($2::uuid[]) as id left join documents using (id)
group by id having count(documents.id) <> 1

union all
select 'a lot equals its movements', id from lots
where pharmacy_id = any ($1)
  and qty_on_hand <> (select coalesce(sum(qty), 0) from stock_movements where lot_id = lots.id)

union all
select 'reservations equal open orders', id from products
where pharmacy_id = any ($1)
  and (select sum(qty_reserved) from lots where product_id = products.id) <> (
    select coalesce(sum(qty * unit_size), 0) from online_order_items join online_orders on online_orders.id = online_order_id
    where product_id = products.id and status in ('accepted', 'ready'))

union all
select 'a sale equals its lines and moved its stock once', id
from sales left join moved on ref_id = id,
lateral (select sum(total) as total, sum(qty * unit_size) as qty from sale_lines where sale_id = id) as lines
where pharmacy_id = any ($1)
  and (sales.total, -moved.unadjusted_qty) is distinct from (lines.total, case status when 'done' then lines.qty else 0 end)

union all
select 'a receipt equals its lines and moved its stock once', id
from goods_in left join moved on ref_id = id,
lateral (select sum(amount) as total, sum(qty + free_qty) as qty from goods_in_lines where goods_in_id = id) as lines
where pharmacy_id = any ($1) and (goods_in.total, moved.qty) is distinct from (lines.total, lines.qty)

union all
select 'goods out moved their stock once', id from goods_out left join moved on ref_id = id
where pharmacy_id = any ($1)
  and -moved.qty is distinct from (select sum(qty) from goods_out_lines where goods_out_id = id)

union all
select 'an order equals its lines', id from purchase_orders,
lateral (select sum(coalesce(confirmed_qty, qty) * price) as gross from purchase_order_lines
         where purchase_order_id = id) as lines
where pharmacy_id = any ($1) and total is distinct from gross - round(gross * percent / 100);
