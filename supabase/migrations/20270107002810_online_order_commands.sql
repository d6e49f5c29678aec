-- The consumer channel hands an order in; the pharmacy accepts it, which reserves lots, and completes it as a sale.

create function public.receive_online_order(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  pharmacy pharmacies;
  placed online_orders;
begin
  -- Postgres would read a deadline without a UTC offset as UTC, and 09/01/2027 as 1 September.
  if input ->> 'deadline' !~ '^\d{4}-\d\d-\d\d[T ][0-9:.]+(Z|[+-][0-9:]+)$' then
    perform private.refuse('invalid_input', '{"field": "deadline"}');
  end if;
  select * into pharmacy from pharmacies where id = (input ->> 'pharmacy_id')::uuid;
  if not found then
    perform private.refuse('not_found');
  end if;

  insert into online_orders (pharmacy_id, external_ref, contact_name, distance_km, deadline)
  select pharmacy.id, external_ref, contact_name, distance_km, deadline
  from jsonb_to_record(input) as (external_ref label, contact_name label, distance_km numeric, deadline timestamptz)
  on conflict (pharmacy_id, external_ref) do nothing returning * into placed;
  if not found then
    return (select private.online_order_json(earlier) from online_orders as earlier
            where pharmacy_id = pharmacy.id and external_ref = input ->> 'external_ref');
  end if;

  if not pharmacy.online_orders_on then
    perform private.refuse('online_orders_off');
  end if;
  perform private.check_lines(input -> 'items');
  insert into online_order_items (online_order_id, pharmacy_id, barcode, name, qty, line_no)
  select placed.id, pharmacy.id, nullif(btrim(item.barcode), ''), item.name, item.qty, item.ordinality
  from rows from (jsonb_to_recordset(input -> 'items') as (barcode text, name label, qty positive_quantity))
    with ordinality as item;
  return private.online_order_json(placed);
end $$;

create function private.locked_online_order(me profiles, input jsonb) returns online_orders
language plpgsql as $$
declare
  placed online_orders;
begin
  perform private.lock_stock(me.pharmacy_id);
  select * into placed from online_orders where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return placed;
end $$;

create function public.match_online_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  placed online_orders := private.locked_online_order(private.caller('owner', 'staff'), input);
  product uuid := input ->> 'product_id';
  pack uuid := input ->> 'pack_id';
begin
  if placed.status <> 'new' then
    perform private.refuse('online_order_moved_on', jsonb_build_object('status', placed.status));
  end if;
  update online_order_items set product_id = product, pack_id = pack
  where online_order_id = placed.id and line_no = (input ->> 'line_no')::integer
    and (pack is null or exists (select from product_packs where id = pack and product_id = product));
  if not found then
    perform private.refuse('not_found');
  end if;
  return private.online_order_json(placed);
end $$;

-- Reserves whatever the order doesn't hold yet, after letting go of lots that have expired meanwhile.
create function private.reserve_lots(placed online_orders) returns void
language plpgsql as $$
declare
  lacking jsonb;
begin
  delete from lot_reservations using lots
  where online_order_id = placed.id and lots.id = lot_id and lots.expiry < private.vietnam_day();

  select coalesce(jsonb_agg(line order by item_no), '[]') into lacking
  from (
    select item.line_no as item_no, item.product_id,
           item.qty::bigint * item.unit_size - coalesce(sum(held.qty), 0) as qty
    from online_order_items as item left join lot_reservations as held using (online_order_id, line_no)
    where online_order_id = placed.id
    group by item.online_order_id, item.line_no
  ) as line
  where qty > 0;

  insert into lot_reservations as held (online_order_id, pharmacy_id, line_no, lot_id, qty)
  select placed.id, placed.pharmacy_id, (lacking -> (picked.line_no::integer - 1) ->> 'item_no')::integer,
         picked.lot_id, picked.qty
  from private.pick_lots(placed.pharmacy_id, lacking) as picked
  on conflict (online_order_id, line_no, lot_id) do update set qty = held.qty + excluded.qty;
end $$;

create function private.accept_online_order(placed online_orders) returns void
language plpgsql as $$
declare
  blocked jsonb;
begin
  select jsonb_agg(line) into blocked from private.matched_online_lines(placed) as line where obstacle is not null;
  if blocked is not null then
    perform private.refuse('online_order_blocked', jsonb_build_object('lines', blocked));
  end if;

  update online_order_items as item
  set product_id = line.product_id, pack_id = line.pack_id, unit = line.unit, unit_size = line.unit_size,
      price = line.price
  from private.matched_online_lines(placed) as line
  where item.online_order_id = placed.id and item.line_no = line.line_no;
  -- A total past the limit is refused now, and not at handover.
  perform sum(qty * price)::amount from online_order_items where online_order_id = placed.id;
  perform private.reserve_lots(placed);
end $$;

create function private.sell_online_order(placed online_orders, seller profiles, paid_by pay_type) returns uuid
language plpgsql as $$
declare
  sale uuid := gen_random_uuid();
  released lot_reservations[];
begin
  perform private.reserve_lots(placed);
  with held as (delete from lot_reservations where online_order_id = placed.id returning lot_reservations)
  select array_agg(held.lot_reservations) into released from held;

  insert into sales (id, pharmacy_id, number, user_id, channel, total, pay_type)
  select sale, placed.pharmacy_id, private.sale_number(sale, now()), seller.id, 'online', sum(qty * price), paid_by
  from online_order_items where online_order_id = placed.id;

  insert into stock_movements (pharmacy_id, lot_id, type, qty, source, ref_id, line_no, user_id)
  select pharmacy_id, lot_id, 'online', -qty, 'sale', sale, line_no, seller.id from unnest(released);

  insert into sale_lines (sale_id, line_no, pharmacy_id, product_id, pack_id, name, unit, unit_size, qty, price, cost)
  select sale, line_no, item.pharmacy_id, product_id, pack_id, products.name, item.unit, unit_size, qty, price, cost
  from online_order_items as item
  join products on products.id = product_id
  join (select line_no, -sum(value) as cost from stock_movements where ref_id = sale group by 1) as taken using (line_no)
  where online_order_id = placed.id;
  return sale;
end $$;

create function public.online_order_transition(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  placed online_orders := private.locked_online_order(me, input);
  target online_order_status := input ->> 'to';
begin
  if placed.status = target and target not in ('new', 'expired') then
    return private.online_order_json(placed);
  end if;
  if not exists (select from private.online_order_moves where (from_status, to_status) = (placed.status, target)) then
    perform private.refuse('online_order_moved_on', jsonb_build_object('status', placed.status));
  end if;

  if target = 'accepted' then
    perform private.accept_online_order(placed);
  elsif target = 'rejected' then
    delete from lot_reservations where online_order_id = placed.id;
    placed.reason := nullif(btrim(input ->> 'reason'), '');
  elsif target = 'completed' then
    placed.sale_id := private.sell_online_order(placed, me, coalesce(input ->> 'pay_type', 'cash')::pay_type);
    placed.delivered := coalesce((input ->> 'delivered')::boolean, false);
  end if;

  update private.online_orders
  set status = target, reason = placed.reason, sale_id = placed.sale_id, delivered = placed.delivered, updated_at = now()
  where id = placed.id returning * into placed;
  return private.online_order_json(placed)
    || private.notices(me.pharmacy_id, 'online_order_' || target, jsonb_build_object('id', placed.id));
end $$;

grant execute on function public.match_online_item, public.online_order_transition to authenticated;
grant execute on function public.receive_online_order to service_role;
