-- What the stock check screens read.

create function public.stock_check_history(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  before_at timestamptz := coalesce(input #>> '{after, at}', 'infinity');
  before_id uuid := input #>> '{after, id}';
begin
  return private.history_page(array(
    select private.stock_check_json(stock_checks) from stock_checks
    where pharmacy_id = me.pharmacy_id and (at, id) < (before_at, before_id)
    order by at desc, id desc limit private.history_page_size()));
end $$;

create function private.my_stock_check(check_id uuid) returns stock_checks
language plpgsql stable as $$
declare
  me profiles := private.caller('owner', 'staff');
  stock_check stock_checks;
begin
  select * into stock_check from stock_checks where id = check_id and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return stock_check;
end $$;

create function public.stock_check_detail(input jsonb) returns jsonb
language sql stable security definer set search_path = public, pg_temp as $$
  select private.stock_check_json(private.my_stock_check((input ->> 'id')::uuid))
$$;

-- A check can hold 10,000 lines, so they come a page at a time.
create function public.counted_lots(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  stock_check stock_checks := private.my_stock_check((input ->> 'id')::uuid);
  page_size constant integer := 100;
begin
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(page order by line_no), '[]'),
      'next', case count(*) when page_size then jsonb_build_object('line_no', max(line_no)) end)
    from (select line_no, product_id, name, unit, lot_no, expiry, system_qty, counted, result, reserved_for,
                 (select coalesce(sum(value), 0) from stock_movements
                  where (lot_id, at, source) = (line.lot_id, line.counted_at, 'stock_check')
                    and line.result = 'posted') as value
          from stock_check_lines as line join lots on lots.id = line.lot_id
          where stock_check_id = stock_check.id and line_no > coalesce((input #>> '{after, line_no}')::integer, 0)
            and ((input ->> 'only_gaps')::boolean is not true or counted <> system_qty or result = 'recount')
          order by line_no limit page_size) as page);
end $$;

-- Lots whose count couldn't be posted, until someone counts them again. Phones don't list one that is empty and expired.
create function public.lots_to_recount(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return jsonb_build_object('lots', array(
    select distinct on (lot_id) jsonb_build_object('lot_id', lot_id, 'counted', counted, 'reserved_for', reserved_for)
    from stock_check_lines as refused
    where pharmacy_id = me.pharmacy_id and result = 'recount'
      and not exists (select from lots where id = refused.lot_id and qty_on_hand = 0 and expiry < private.vietnam_day())
      and not exists (select from stock_check_lines
                      where lot_id = refused.lot_id and result = 'posted' and counted_at >= refused.counted_at)
    order by lot_id, counted_at desc));
end $$;

grant execute on function public.stock_check_history, public.stock_check_detail, public.counted_lots,
  public.lots_to_recount to authenticated;
