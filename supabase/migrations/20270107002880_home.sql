create function public.home_summary(input jsonb default '{}') returns jsonb
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner', 'staff');
  today date := private.vietnam_day();
begin
  return (
    select jsonb_build_object('week', jsonb_agg(revenue order by ago desc),
                              'sale_count', sum(sale_count) filter (where ago = 0))
    from generate_series(0, 6) as ago,
    lateral (select coalesce(sum(revenue), 0) as revenue, coalesce(sum(sale_count), 0) as sale_count
             from private.daily_takings
             where pharmacy_id = me.pharmacy_id and day = today - ago and (me.role = 'owner' or user_id = me.id)) as takings
  ) || jsonb_build_object(
    'has_products', exists (select from products where pharmacy_id = me.pharmacy_id),
    'warnings', private.warning_count(me),
    'to_restock', case me.role when 'staff' then 0 else (
      select count(*) from private.list_products_to_restock(me.pharmacy_id, private.get_default_cover())) end,
    'to_receive', (select count(*) from purchase_orders as po
                   where pharmacy_id = me.pharmacy_id and private.awaits_receipt(po)),
    'flagged', (select count(*) from flagged_commands
                where me.role = 'owner' and pharmacy_id = me.pharmacy_id and status = 'open'),
    'online_orders', public.open_online_orders(),
    'news', private.news_page(null, 2) -> 'rows');
end $$;

grant execute on function public.home_summary to authenticated;
