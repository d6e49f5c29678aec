-- Today's terms for what is in a cart or was in an order.

-- An item that is archived, or whose supplier is suspended, is left out.
create function private.current_offers(pharmacy uuid, item_ids uuid[]) returns jsonb
language plpgsql stable as $$
begin
  return (
    select coalesce(jsonb_agg(private.offer_json(item, seller)), '[]')
    from catalog_items as item join private.sellers(pharmacy) as seller using (supplier_id)
    where item.id = any (item_ids) and not item.archived);
end $$;

-- `placed` holds the carts' orders that went through, which the phone may not know after a lost reply.
create function public.check_carts(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
begin
  perform private.check_lines(input -> 'item_ids', 10000), private.check_lines(input -> 'order_ids');
  return jsonb_build_object(
    'offers', private.current_offers(me.pharmacy_id, array(select jsonb_array_elements_text(input -> 'item_ids')::uuid)),
    'placed', array(
      select jsonb_build_object('id', po.id, 'number', po.number, 'total', po.total, 'lines', array(
        select jsonb_build_object('catalog_item_id', catalog_item_id, 'qty', qty)
        from purchase_order_lines where purchase_order_id = po.id))
      from purchase_orders as po
      where po.pharmacy_id = me.pharmacy_id
        and po.id = any (array(select jsonb_array_elements_text(input -> 'order_ids')::uuid))));
end $$;

create function public.order_offers(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  item_ids uuid[] := array(
    select catalog_item_id from purchase_order_lines
    where purchase_order_id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id);
begin
  return jsonb_build_object(
    'order', purchase_order_detail(input), 'offers', private.current_offers(me.pharmacy_id, item_ids));
end $$;

grant execute on function public.check_carts, public.order_offers to authenticated;
