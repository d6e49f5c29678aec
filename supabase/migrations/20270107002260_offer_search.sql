-- A pharmacy's search of one catalog or all of them.

create function private.bought_items(pharmacy uuid) returns table (catalog_item_id uuid)
language sql stable as $$
  select line.catalog_item_id
  from purchase_orders as po join purchase_order_lines as line on line.purchase_order_id = po.id
  where po.pharmacy_id = pharmacy and line.pharmacy_id = pharmacy and po.status not in ('rejected', 'cancelled')
    and line.confirmed_qty is distinct from 0
$$;

create function private.found_offers(pharmacy uuid, item_ids uuid[]) returns jsonb
language plpgsql stable as $$
declare
  product_ids uuid[] := array(
    select distinct product_id from product_links where pharmacy_id = pharmacy and catalog_item_id = any (item_ids));
begin
  return to_jsonb(array(
    with mine as materialized (
      select id as product_id, jsonb_build_object('unit', unit, 'available', available, 'low', available < min_stock) as figures
      from products, lateral (
        select coalesce(sum(private.lot_available(lots, private.vietnam_day())), 0) as available
        from lots where product_id = products.id) as stock
      where id = any (product_ids)
    )
    select private.offer_json(item, seller) || jsonb_build_object('mine', mine.figures, 'on_order', (
      select coalesce(sum(coalesce(confirmed_qty, qty)), 0) * coalesce(link.units_per_pack, 1)
      from purchase_order_lines as line join purchase_orders as po on po.id = purchase_order_id
      where line.catalog_item_id = item.id and line.pharmacy_id = pharmacy
        and private.is_open(po) and not private.is_overdue(po)))
    from unnest(item_ids) with ordinality as found (id, place)
    join catalog_items as item using (id)
    join private.sellers(pharmacy) as seller using (supplier_id)
    left join product_links as link on link.pharmacy_id = pharmacy and link.catalog_item_id = item.id
    left join mine using (product_id)
    order by place));
end $$;

create function public.search_offers(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  filter text := coalesce(input ->> 'filter', 'all');
  supplier_ids uuid[] := array(
    select id from suppliers where approved and id = coalesce((input ->> 'supplier_id')::uuid, id));
  only_ids uuid[];
begin
  case filter
    when 'bought' then
      only_ids := array(select distinct catalog_item_id from private.bought_items(me.pharmacy_id));
    when 'low' then
      only_ids := array(
        select catalog_item_id from product_links join products on id = product_id
        where products.pharmacy_id = me.pharmacy_id and min_stock > (
          select coalesce(sum(private.lot_available(lots, private.vietnam_day())), 0) from lots where lots.product_id = products.id));
    when 'all', 'in_stock' then
    else perform private.refuse('invalid_input', '{"field": "filter"}');
  end case;

  return (select jsonb_build_object('rows', private.found_offers(me.pharmacy_id, found_ids), 'next', next_page)
          from private.search_items(input, supplier_ids, only_ids,
                                    case filter when 'in_stock' then filter else 'listed' end));
end $$;

grant execute on function public.search_offers to authenticated;
