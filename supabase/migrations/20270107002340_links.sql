-- Linking a product to a catalog item by hand, and taking that back.

-- The product's details that such a link filled in. Undoing a wrong link must not leave another medicine's number.
create table private.lent_details (
  pharmacy_id uuid,
  catalog_item_id uuid,
  details jsonb not null,
  primary key (pharmacy_id, catalog_item_id),
  foreign key (pharmacy_id, catalog_item_id) references product_links on delete cascade
);
alter table private.lent_details enable row level security;

create function private.product_to_buy(pharmacy uuid, wanted uuid) returns products
language plpgsql stable as $$
declare
  product products;
begin
  select * into product from products where id = wanted and pharmacy_id = pharmacy;
  if not found then
    perform private.refuse('not_found');
  end if;
  return product;
end $$;

-- Items with one of the product's codes, then those with a name like its own. None is another product's.
create function public.likely_items(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  product products := private.product_to_buy(me.pharmacy_id, (input ->> 'product_id')::uuid);
  barcodes text[] := private.telling_barcode(product.barcode_key) || array(
    select private.telling_barcode(barcode_key) from product_packs where product_id = product.id);
  phrase text := private.fold_for_search(product.name || ' ' || product.strength || ' ' || product.maker);
begin
  return to_jsonb(array(
    select offer || jsonb_build_object('same_code', min(match_rank) = 0) from (
      (select distinct on (unit, pack_size) private.offer_json(item, seller) as offer, 0 as match_rank
       from catalog_items as item join private.sellers(me.pharmacy_id) as seller using (supplier_id)
       where not archived and (barcode_key = any (barcodes) or reg_no = private.telling_reg_no(product.reg_no))
       order by unit, pack_size, in_stock desc, private.net_price(price, percent) * min_order_qty, id)
      union all
      select offer - 'bought', match_rank
      from jsonb_array_elements(private.likely_offers(me.pharmacy_id, phrase, 1)) with ordinality as by_name (offer, match_rank)
      where phrase <> ''
    ) as found
    where not exists (select from private.product_of_item(me.pharmacy_id, (offer ->> 'id')::uuid))
    group by offer order by min(match_rank), offer ->> 'id' limit 5));
end $$;

create function public.link_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  link product_links := jsonb_populate_record(null::product_links, input || jsonb_build_object('pharmacy_id', me.pharmacy_id));
  product products;
begin
  perform private.lock_stock(me.pharmacy_id);
  product := private.product_to_buy(me.pharmacy_id, link.product_id);
  if private.current_offers(me.pharmacy_id, array[link.catalog_item_id]) = '[]' then
    perform private.refuse('not_found');
  elsif link.units_per_pack is null then
    perform private.refuse('invalid_input', '{"field": "units_per_pack"}');
  end if;
  perform private.refuse('item_linked', jsonb_build_object('name', name))
  from product_links as taken join products on id = taken.product_id
  where (taken.pharmacy_id, taken.catalog_item_id) = (me.pharmacy_id, link.catalog_item_id) and id <> product.id;

  perform private.link_products(array[link]);
  insert into private.lent_details
  select me.pharmacy_id, link.catalog_item_id, jsonb_object_agg(key, value)
  from products, jsonb_each(to_jsonb(products))
  where id = product.id and value <> to_jsonb(product) -> key having count(*) > 0
  on conflict do nothing;
  return to_jsonb(link);
end $$;

-- A lent detail that she hasn't edited since is taken from the product's other links, or emptied.
create function public.unlink_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  item_id uuid := input ->> 'catalog_item_id';
  lent jsonb;
  product uuid;
begin
  perform private.lock_stock(me.pharmacy_id);
  select details into lent from private.lent_details where (pharmacy_id, catalog_item_id) = (me.pharmacy_id, item_id);
  delete from product_links where (pharmacy_id, catalog_item_id) = (me.pharmacy_id, item_id)
  returning product_id into product;

  update products as mine
  set (reg_no, ingredient, strength, maker, rx) = (
    select case mine.reg_no when lent ->> 'reg_no' then max(item.reg_no) else mine.reg_no end,
           case mine.ingredient when lent ->> 'ingredient' then coalesce(max(item.ingredient), '') else mine.ingredient end,
           case mine.strength when lent ->> 'strength' then coalesce(max(item.strength), '') else mine.strength end,
           case mine.maker when lent ->> 'maker' then coalesce(max(item.maker), '') else mine.maker end,
           mine.rx and (not lent ? 'rx' or bool_or(item.rx) is true)
    from product_links join catalog_items as item on item.id = catalog_item_id where product_id = product)
  where id = product and lent is not null;
  return '{}';
end $$;

grant execute on function public.likely_items, public.link_item, public.unlink_item to authenticated;
