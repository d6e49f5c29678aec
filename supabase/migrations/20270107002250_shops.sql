-- The marketplace's suppliers.

create index on catalog_items (supplier_id) where not archived;

create function private.shop_json(seller private.seller) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(seller) || jsonb_build_object('item_count', (
    select count(*) from catalog_items where supplier_id = seller.supplier_id and not archived));
end $$;

create function public.list_shops(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  page_size constant integer := 30;
  patterns text[] := private.word_patterns((input ->> 'query')::prose);
  after jsonb := nullif(input -> 'after', 'null');
begin
  return (
    with matching as (
      select seller, seller.supplier_id as id, private.fold(seller.supplier_name) as name, count(*) over () as total,
             seller.tier_name is null and seller.supplier_id not in (
               select supplier_id from purchase_orders where pharmacy_id = me.pharmacy_id) as stranger
      from private.sellers(me.pharmacy_id) as seller
      where private.fold(seller.supplier_name) like all (patterns)
    ), page as (
      select *, row_number() over (order by stranger, name, id) as place from matching
      where after is null
         or (stranger, name, id) > ((after ->> 'stranger')::boolean, after ->> 'name', (after ->> 'id')::uuid)
      order by place limit page_size
    )
    select jsonb_build_object(
      'rows', array(select private.shop_json(seller) || jsonb_build_object('total', total) from page order by place),
      'next', (select jsonb_build_object('stranger', stranger, 'name', name, 'id', id) from page where place = page_size)));
end $$;

create function public.shop_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  seller private.seller;
begin
  select * into seller from private.sellers(me.pharmacy_id) where supplier_id = (input ->> 'id')::uuid;
  if not found then
    perform private.refuse('supplier_unavailable');
  end if;
  return private.shop_json(seller);
end $$;

grant execute on function public.list_shops, public.shop_detail to authenticated;
