create table private.online_order_moves (
  from_status online_order_status,
  to_status online_order_status,
  primary key (from_status, to_status)
);
alter table private.online_order_moves enable row level security;

insert into private.online_order_moves values
  ('new', 'accepted'), ('accepted', 'ready'), ('ready', 'completed'),
  ('new', 'rejected'), ('accepted', 'rejected'), ('ready', 'rejected');

-- A new order's lines as they would be accepted now, each with what stands in its way.
create function private.matched_online_lines(placed online_orders)
returns table (line_no integer, name text, product_id uuid, pack_id uuid, unit text, unit_size integer,
               price bigint, available bigint, obstacle text)
language sql stable as $$
  select item.line_no, item.name, product.id, pack.id, coalesce(pack.name, product.unit), sold.size, sold.price,
         stock.units / sold.size,
         case
           when product.id is null then 'unknown'
           -- Vietnam bars prescription medicines from online retail.
           when product.rx then 'prescription'
           when product.sell_price is null then 'no_price'
           when sum(item.qty::bigint * sold.size) over (partition by product.id) > stock.units then 'short'
         end
  from online_order_items as item
  left join lateral (
    select 1 as rank, item.product_id, item.pack_id where item.product_id is not null
    union all
    select 2, id, null from products
    where pharmacy_id = placed.pharmacy_id and barcode_key = private.barcode_key(item.barcode)
    union all
    select 3, product_id, id from product_packs
    where pharmacy_id = placed.pharmacy_id and barcode_key = private.barcode_key(item.barcode) and not archived
    order by rank limit 1
  ) as hit on true
  left join products as product on product.id = hit.product_id and not product.archived
  left join product_packs as pack on pack.id = hit.pack_id and pack.product_id = product.id,
  lateral (select coalesce(pack.size, 1) as size, coalesce(pack.price, product.sell_price) as price) as sold,
  lateral (select coalesce(sum(private.lot_available(lots, private.vietnam_day())), 0)::bigint as units
           from lots where lots.product_id = product.id) as stock
  where item.online_order_id = placed.id and placed.status = 'new'
$$;

create function private.online_order_json(placed online_orders) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(placed) || (
    select jsonb_build_object(
      'actions', array(select to_status from private.online_order_moves where from_status = placed.status),
      'items', jsonb_agg(line order by line_no),
      'total', coalesce(sum(qty * price), 0))
    from (
      select line_no, item.barcode, item.name, item.qty, matched.available, matched.obstacle,
             placed.status = 'new' and item.product_id is not null as matched_by_hand,
             coalesce(item.unit, matched.unit) as unit, coalesce(item.price, matched.price) as price,
             (select name from products where id = coalesce(matched.product_id, item.product_id)) as product_name,
             array(select jsonb_build_object('lot_no', lot_no, 'expiry', expiry, 'qty', held.qty, 'unit', products.unit)
                   from lot_reservations as held
                   join lots on lots.id = lot_id join products on products.id = lots.product_id
                   where held.online_order_id = placed.id and held.line_no = item.line_no order by expiry) as lots
      from online_order_items as item
      left join private.matched_online_lines(placed) as matched using (line_no)
      where item.online_order_id = placed.id
    ) as line);
end $$;

-- Open orders come oldest first, as a queue; finished ones newest first, as a history.
create function public.list_online_orders(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  page_size constant integer := 30;
  after_at timestamptz := input #>> '{after, created_at}';
  after_id uuid := input #>> '{after, id}';
  page online_orders[];
begin
  if (input ->> 'open')::boolean then
    page := array(select placed from private.open_online_orders(me.pharmacy_id) as placed
                  where (created_at, id) > (coalesce(after_at, '-infinity'), after_id)
                  order by created_at, id limit page_size);
  else
    page := array(select placed from online_orders as placed
                  where pharmacy_id = me.pharmacy_id and status > 'ready'
                    and (created_at, id) < (coalesce(after_at, 'infinity'), after_id)
                  order by created_at desc, id desc limit page_size);
  end if;
  return jsonb_build_object(
    'rows', array(select private.online_order_json(placed) from unnest(page) as placed),
    'next', (select jsonb_build_object('created_at', created_at, 'id', id) from unnest(page[page_size:])));
end $$;

-- Reads the table, because the view's derived status can't use the index.
create function private.open_online_orders(pharmacy uuid) returns setof online_orders
language sql stable as $$
  select * from private.online_orders
  where pharmacy_id = pharmacy and (status in ('accepted', 'ready') or (status = 'new' and deadline > now()))
$$;

create function public.open_online_orders(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return (select jsonb_build_object('count', count(*), 'next_deadline', min(deadline) filter (where status = 'new'))
          from private.open_online_orders(me.pharmacy_id));
end $$;

grant execute on function public.list_online_orders, public.open_online_orders to authenticated;
