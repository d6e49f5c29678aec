-- A purchase order's states, and placing one.

create table private.purchase_order_moves (
  from_status purchase_order_status,
  to_status purchase_order_status,
  role member_role,
  primary key (from_status, to_status, role)
);
alter table private.purchase_order_moves enable row level security;

insert into private.purchase_order_moves values
  ('sent', 'confirmed', 'supplier'),
  ('sent', 'rejected', 'supplier'),
  ('confirmed', 'shipped', 'supplier'),
  ('shipped', 'delivered', 'supplier'),
  ('sent', 'cancelled', 'owner');

create function private.awaits_receipt(po purchase_orders) returns boolean
language sql immutable as $$
  select po.status in ('shipped', 'delivered') and po.received_at is null
$$;

create function private.is_open(po purchase_orders) returns boolean
language sql immutable as $$
  select po.status not in ('rejected', 'cancelled') and po.received_at is null
$$;

create function private.is_overdue(po purchase_orders) returns boolean
language sql stable as $$
  select private.is_open(po) and now() > po.created_at + make_interval(days => po.delivery_days + 7)
$$;

-- The order's row with the actions open to this role: target states, and `receive`.
create function private.order_json(po purchase_orders, viewer member_role) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(po) || jsonb_build_object('actions', array(
    select to_status::text from private.purchase_order_moves where from_status = po.status and role = viewer
    union all
    select 'receive' where viewer <> 'supplier' and private.awaits_receipt(po)));
end $$;

create function private.asked_order_lines(lines jsonb)
returns table (catalog_item_id uuid, qty positive_quantity, price unit_price, line_no bigint)
language sql stable as $$
  select * from rows from (
    jsonb_to_recordset(lines) as (catalog_item_id uuid, qty positive_quantity, price unit_price)) with ordinality
$$;

create function public.place_purchase_order(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  supplier suppliers;
  tier discount_tiers;
  po purchase_orders;
  changed jsonb;
  lines_total numeric;
begin
  if private.is_repeat('place_purchase_order', me.pharmacy_id, input) then
    return (select private.order_json(placed, me.role) from purchase_orders as placed where id = (input ->> 'id')::uuid);
  end if;
  perform private.check_lines(input -> 'lines');

  select * into supplier from suppliers where id = (input ->> 'supplier_id')::uuid and approved;
  if not found then
    perform private.refuse('supplier_unavailable');
  end if;
  select discount_tiers.* into tier from tier_assignments as mine join discount_tiers on id = mine.tier_id
  where mine.pharmacy_id = me.pharmacy_id and mine.supplier_id = supplier.id;
  tier.percent := coalesce(tier.percent, 0);

  -- Every difference from what the buyer saw comes back at once, so that she is asked only once more.
  select sum(asked.qty::numeric * asked.price),
         jsonb_agg(jsonb_build_object(
           'catalog_item_id', asked.catalog_item_id, 'price', item.price,
           'in_stock', coalesce(item.in_stock, false), 'min_order_qty', item.min_order_qty))
         filter (where (item.in_stock and item.price = asked.price and asked.qty >= item.min_order_qty) is not true)
  into lines_total, changed
  from private.asked_order_lines(input -> 'lines') as asked
  left join catalog_items as item
    on item.id = asked.catalog_item_id and item.supplier_id = supplier.id and not item.archived;
  if changed is not null or tier.percent is distinct from (input ->> 'percent')::numeric then
    perform private.refuse('offer_changed',
      jsonb_build_object('percent', tier.percent, 'tier_name', tier.name, 'lines', coalesce(changed, '[]')));
  end if;

  insert into purchase_orders (id, pharmacy_id, supplier_id, tier_name, percent, subtotal, discount, total,
                               ordered_total, delivery_days, note)
  select (input ->> 'id')::uuid, me.pharmacy_id, supplier.id, tier.name, tier.percent, lines_total, off,
         lines_total - off, lines_total - off, supplier.delivery_days, nullif(btrim(input ->> 'note'), '')
  from private.percent_of(lines_total, tier.percent) as off
  returning * into po;

  insert into purchase_order_lines (purchase_order_id, catalog_item_id, pharmacy_id, supplier_id, line_no, name,
                                    folded_name, code, strength, maker, packing, unit, pack_size, base_unit,
                                    price, percent, qty)
  select po.id, asked.catalog_item_id, po.pharmacy_id, po.supplier_id, asked.line_no, item.name,
         item.folded_name, item.code, item.strength, item.maker, item.packing, item.unit, item.pack_size,
         item.base_unit, asked.price, po.percent, asked.qty
  from private.asked_order_lines(input -> 'lines') as asked
  -- Left, so that an item deleted this instant fails the order and doesn't drop out of it.
  left join catalog_items as item on item.id = asked.catalog_item_id;

  perform private.log_order_event(po, me, null);
  return private.order_json(po, me.role) || private.order_notices(po, me);
end $$;

create function private.log_order_event(po purchase_orders, actor profiles, why text) returns void
language plpgsql as $$
begin
  insert into purchase_order_events (purchase_order_id, pharmacy_id, supplier_id, status, user_id, reason)
  values (po.id, po.pharmacy_id, po.supplier_id, po.status, actor.id, why);
end $$;

-- Tells the side that did not act. Staff hear only of deliveries, as they can read nothing else.
create function private.order_notices(po purchase_orders, actor profiles) returns jsonb
language sql stable as $$
  select private.notices(case actor.role when 'supplier' then po.pharmacy_id else po.supplier_id end,
                         'order_' || po.status, jsonb_build_object('id', po.id, 'number', po.number),
                         staff_too => private.awaits_receipt(po))
$$;

grant execute on function public.place_purchase_order to authenticated;
