-- The tick list for imported medicines whose sheet didn't say which need a prescription.

create function private.awaiting_rx_review(pharmacy uuid) returns setof uuid
language sql stable as $$
  select product_id from private.imported_products
  where pharmacy_id = pharmacy and rx_unknown
    and (select is_medicine and not rx and not archived from products where id = product_id)
$$;

create function public.prescription_review(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
begin
  return jsonb_build_object('product_ids', array(select private.awaiting_rx_review(me.pharmacy_id)));
end $$;

-- It never takes a prescription mark off, so a list that is out of date can't undo another owner's tick.
create function public.review_prescriptions(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  ticked uuid[] := array(select jsonb_array_elements_text(input -> 'rx'));
  answered uuid[] := ticked || array(select jsonb_array_elements_text(input -> 'not_rx')::uuid);
begin
  perform private.within(cardinality(answered), 1, 50000, 'lines');
  perform private.lock_stock(me.pharmacy_id);
  -- By versions, which outlive a product that was deleted while the list was open.
  if exists (select unnest(answered)
             except select product_id from private.product_versions where pharmacy_id = me.pharmacy_id) then
    perform private.refuse('not_found');
  end if;
  update products set rx = true where id = any (ticked) and not rx;
  update private.imported_products set rx_unknown = false where product_id = any (answered) and rx_unknown;
  return public.prescription_review();
end $$;

grant execute on function public.prescription_review, public.review_prescriptions to authenticated;
