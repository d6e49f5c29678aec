-- One medicine's offers side by side.

-- An item and the others that are the same medicine, with how many of one `base_unit` each holds.
-- That unit is her product's where she has one, and else the catalog's own.
create function private.items_like(pharmacy uuid, item catalog_items)
returns table (catalog_item_id uuid, units bigint, base_unit text)
language plpgsql stable as $$
declare
  product uuid := (select product_id from private.product_of_item(pharmacy, item.id));
begin
  if product is not null then
    return query select (same.item).id, same.units, unit::text
                 from products, private.items_of_product(pharmacy, product) as same where id = product;
  else
    return query
      select same.id, case when lower(same.base_unit) = lower(first_value(same.base_unit) over sized)
                           then same.pack_size::bigint end,
             first_value(same.base_unit::text) over sized
      from (select (item).* union all select * from private.twins(item)) as same
      window sized as (order by same.pack_size is null, same.base_unit is null, same.id <> item.id, same.id);
  end if;
end $$;

create function private.last_paid(product uuid) returns jsonb
language sql stable as $$
  select jsonb_build_object('unit_price', round(sum(amount) / sum(qty + free_qty), 4),
                            'supplier_name', supplier_name, 'at', at)
  from goods_in_lines join goods_in on id = goods_in_id
  where product_id = product and voided_at is null
  group by id having sum(amount) > 0
  order by at desc limit 1
$$;

-- A withdrawn item can still be compared, since its line in a cart or a past order has to go somewhere else.
create function private.item_to_compare(pharmacy uuid, wanted uuid) returns catalog_items
language plpgsql stable as $$
declare
  item catalog_items;
begin
  select * into item from catalog_items
  where id = wanted
    and (supplier_id in (select id from suppliers where approved)
         or exists (select from purchase_order_lines where catalog_item_id = wanted and pharmacy_id = pharmacy));
  if not found then
    perform private.refuse('not_found');
  end if;
  return item;
end $$;

create function public.compare_offers(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  cover integer := private.cover_days(input);
  asked_qty positive_quantity := input ->> 'qty';
  asked catalog_items;
  product products;
  outlook private.outlook;
begin
  if input ->> 'item_id' is null then
    product := private.product_to_buy(me.pharmacy_id, (input ->> 'product_id')::uuid);
  else
    asked := private.item_to_compare(me.pharmacy_id, (input ->> 'item_id')::uuid);
    select products.* into product from private.product_of_item(me.pharmacy_id, asked.id) join products on id = product_id;
  end if;
  select * into outlook from private.calculate_outlooks(me.pharmacy_id, array[product.id]);
  outlook.on_order := coalesce((select units from private.sum_on_order(me.pharmacy_id) where product_id = product.id), 0);

  return (
    with same as (
      select (item).id as catalog_item_id, units, product.unit::text as base_unit
      from private.items_of_product(me.pharmacy_id, product.id) where asked.id is null
      union all
      select * from private.items_like(me.pharmacy_id, asked) where asked.id is not null
    )
    select jsonb_build_object(
      'name', coalesce(asked.name, product.name),
      'unit', coalesce(product.unit, (select min(base_unit) from same), asked.unit),
      'product', case when product.id is not null then private.outlook_json(outlook, product) end,
      'last_paid', private.last_paid(product.id),
      'offers', array(
        select jsonb_build_object(
          'offer', private.offer_json(item, seller), 'unit_price', round(unit_cost, 4),
          'qty', greatest(min_order_qty, coalesce(
            case when need * units is not null then private.packs_for(need, units, min_order_qty) end, asked_qty)))
        from same join catalog_items as item on item.id = catalog_item_id
        join private.sellers(me.pharmacy_id) as seller using (supplier_id),
        lateral (select private.net_price(price, percent) / units as unit_cost,
                        case when asked_qty is null then private.calculate_need(outlook, delivery_days + cover)
                             else asked_qty * (select units from same where catalog_item_id = asked.id) end as need) as terms
        where not archived
        order by unit_cost, in_stock desc, delivery_days, private.net_price(price, percent), item.id),
      'links', array(
        select jsonb_build_object('catalog_item_id', item.id, 'name', item.name, 'unit', unit,
                                  'units_per_pack', units_per_pack, 'supplier_name', suppliers.name)
        from product_links join catalog_items as item on item.id = catalog_item_id
        join suppliers on suppliers.id = supplier_id
        where product_id = product.id order by suppliers.name, item.id)));
end $$;

-- For each item, the offer in stock that undercuts it most per base unit, if one does.
create function public.cheaper_offers(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
begin
  perform private.check_lines(input -> 'item_ids');
  return to_jsonb(array(
    with priced as (
      select asked.id as item_id, item.id, supplier_name, item.in_stock, unit_cost,
             min(unit_cost) filter (where item.id = asked.id) over (partition by asked.id) as own_cost
      from catalog_items as asked, private.items_like(me.pharmacy_id, asked)
      join catalog_items as item on item.id = catalog_item_id
      join private.sellers(me.pharmacy_id) as seller using (supplier_id),
      lateral (select private.net_price(item.price, percent) / units as unit_cost) as terms
      where asked.id = any (array(select jsonb_array_elements_text(input -> 'item_ids')::uuid)) and not item.archived
    )
    select distinct on (item_id) jsonb_build_object('item_id', item_id, 'supplier_name', supplier_name, 'saving_percent', saving)
    from priced, round(100 - 100 * unit_cost / nullif(own_cost, 0), 1) as saving
    where in_stock and saving > 0
    order by item_id, unit_cost, id));
end $$;

grant execute on function public.compare_offers, public.cheaper_offers to authenticated;
