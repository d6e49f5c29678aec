-- What Goods In, Goods Out and stock checks share.

create function private.history_page_size() returns integer
language sql immutable as $$ select 30 $$;

-- A page of stock documents, newest first, with the key of the next page.
create function private.history_page(documents jsonb[]) returns jsonb
language sql stable as $$
  select jsonb_build_object('rows', documents, 'next', (
    select jsonb_build_object('at', last -> 'at', 'id', last -> 'id')
    from unnest(documents[private.history_page_size():]) as last))
$$;

create function private.check_own_lots(pharmacy uuid, lines jsonb) returns void
language plpgsql as $$
begin
  if exists (select from jsonb_to_recordset(lines) as line (lot_id uuid)
             where (select pharmacy_id from lots where id = line.lot_id) is distinct from pharmacy) then
    perform private.refuse('not_found');
  end if;
end $$;

-- The online orders that hold part of a lot, which can neither go out nor be counted away.
create function public.reserving_orders(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  perform private.check_own_lots(me.pharmacy_id, jsonb_build_array(input));
  return jsonb_build_object('references', private.orders_reserving((input ->> 'lot_id')::uuid));
end $$;

grant execute on function public.reserving_orders to authenticated;
