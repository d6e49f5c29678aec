-- The phone lists stock warnings from its own copy, so they show offline. Home only needs how many.

create function private.owner_warnings(me profiles, out flagged integer, out rx_review boolean)
language plpgsql stable as $$
begin
  flagged := (select count(*) from flagged_commands
              where pharmacy_id = me.pharmacy_id and status = 'open' and me.role = 'owner');
  rx_review := me.role = 'owner' and exists (select from private.awaiting_rx_review(me.pharmacy_id));
end $$;

create function public.owner_warnings(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return to_jsonb(private.owner_warnings(me));
end $$;

-- Twin of features/stock/warnings: lots expired or expiring, products low or without a price, and the above.
create function private.warning_count(me profiles) returns integer
language plpgsql as $$
declare
  last_day date := private.vietnam_day() + (select expiry_window_days from pharmacies where id = me.pharmacy_id);
begin
  perform private.refresh_outlook_cache(me.pharmacy_id);
  return (select count(*) from lots where pharmacy_id = me.pharmacy_id and expiry <= last_day and qty_on_hand > 0)
    + (select count(*) from products where pharmacy_id = me.pharmacy_id and not archived and sell_price is null)
    + (select count(*) from private.cached_outlooks
       where pharmacy_id = me.pharmacy_id and not archived and available + expiring < min_stock)
    + (select flagged + rx_review::integer from private.owner_warnings(me));
end $$;

grant execute on function public.owner_warnings to authenticated;
