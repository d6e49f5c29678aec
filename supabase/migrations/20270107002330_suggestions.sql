-- What to buy, and from whom.

-- The lowest price per base unit wins, unless it means buying over twice the need while another offer costs less
-- in all. Each offer has its own need, since that grows with its delivery days.
create function private.best_buy(pharmacy uuid, outlook private.outlook, cover integer)
returns table (catalog_item_id uuid, units bigint, need bigint, qty integer)
language sql stable as $$
  select id, units, need, qty from (
    select item.id, units, need, qty, linked, delivery_days, net_price / units as unit_cost, qty * net_price as cost,
           min(qty * net_price) over () as least_cost
    from private.items_of_product(pharmacy, outlook.product_id)
    join catalog_items as item on item.id = catalog_item_id
    join private.sellers(pharmacy) as seller using (supplier_id),
    lateral (select private.need(outlook, delivery_days + cover) as need, price * (100 - percent) as net_price) as terms,
    lateral (select case need when 0 then 0 else private.packs_for(need, units, min_order_qty) end as qty) as buy
    where in_stock and not archived and units is not null
  ) as offers
  where qty * units <= 2 * need or cost = least_cost
  order by unit_cost, cost, delivery_days, linked desc, id limit 1
$$;

-- A product that nobody offers is needed all the same, with no delivery days to allow for.
create function private.suggestions(pharmacy uuid, cover integer)
returns table (outlook private.outlook, need bigint, catalog_item_id uuid, units bigint, qty integer)
language sql stable as $$
  with short as materialized (
    select outlook from private.outlooks(pharmacy) as outlook
    where private.need(outlook, cover + (select coalesce(max(delivery_days), 0) from suppliers where approved)) > 0
  )
  select outlook, coalesce(buy.need, private.need(outlook, cover)), catalog_item_id, units, qty
  from short left join private.best_buy(pharmacy, outlook, cover) as buy on true
  where coalesce(buy.need, private.need(outlook, cover)) > 0
$$;

create function private.restock_count(pharmacy uuid) returns integer
language plpgsql stable as $$
begin
  return (select count(*) from private.suggestions(pharmacy, 14));
end $$;

create function private.cover_days(input jsonb) returns integer
language plpgsql immutable as $$
begin
  if input ->> 'cover' not in ('7', '14', '30') then
    perform private.refuse('invalid_input', '{"field": "cover"}');
  end if;
  return coalesce((input ->> 'cover')::integer, 14);
end $$;

create function private.outlook_json(outlook private.outlook, product products) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', product.id, 'name', product.name, 'strength', product.strength, 'unit', product.unit,
    'min_stock', outlook.min_stock, 'daily_use', round(outlook.used / outlook.days, 4), 'estimated', outlook.estimated,
    'days_left', div(outlook.available * outlook.days, nullif(outlook.used, 0)),
    'available', outlook.available, 'expiring', outlook.expiring, 'on_order', outlook.on_order)
$$;

create function public.restock_suggestions(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  cover integer := private.cover_days(input);
begin
  return (
    with urgent as (
      -- Without a rate, the share of the minimum that is left stands for the share of the cover.
      select *, count(*) over () as total, row_number() over (order by
        coalesce((outlook).available * (outlook).days / nullif((outlook).used, 0),
                 (outlook).available * cover::numeric / (outlook).min_stock),
        (outlook).used / (outlook).days desc, (outlook).product_id) as place
      from private.suggestions(me.pharmacy_id, cover)
      order by place limit 500
    )
    select jsonb_build_object(
      'total', coalesce((select max(total) from urgent), 0),
      'lines', array(
        select jsonb_build_object(
          'product', private.outlook_json(outlook, product), 'need', need,
          'linked', exists (select from product_links where product_id = product.id),
          'buy', case when item.id is not null then
            jsonb_build_object('offer', private.offer_json(item, seller), 'units', units, 'qty', qty) end)
        from urgent join products as product on product.id = (outlook).product_id
        left join catalog_items as item on item.id = catalog_item_id
        left join private.sellers(me.pharmacy_id) as seller using (supplier_id)
        order by place),
      'overdue', array(
        select jsonb_build_object('id', po.id, 'number', number, 'supplier_name', suppliers.name, 'created_at', po.created_at)
        from purchase_orders as po join suppliers on suppliers.id = supplier_id
        where pharmacy_id = me.pharmacy_id and private.is_overdue(po)
        order by po.created_at desc limit 20)));
end $$;

grant execute on function public.restock_suggestions to authenticated;
