-- The sales report. A null `seller` stands for everyone.

create function private.takings_between(pharmacy uuid, seller uuid, from_day date, to_day date)
returns setof private.daily_takings
language sql stable as $$
  select * from private.daily_takings
  where pharmacy_id = pharmacy and day between from_day and to_day and (seller is null or user_id = seller)
$$;

-- The same takings summed in each way. Costs leave the server only for those who may see them.
create function private.takings_report(pharmacy uuid, seller uuid, from_day date, to_day date, with_profit boolean)
returns jsonb
language sql stable as $$
  with sums as (
    select day, user_id, pay_type, channel, sum(revenue) as revenue,
           case 0 when grouping(day) then 'day' when grouping(user_id) then 'employee'
                  when grouping(pay_type) then 'pay_type' when grouping(channel) then 'channel' else 'total' end as way,
           jsonb_build_object('revenue', coalesce(sum(revenue), 0), 'sale_count', coalesce(sum(sale_count), 0),
                              'profit', case when with_profit then coalesce(sum(revenue - cost), 0) end) as figures
    from private.takings_between(pharmacy, seller, from_day, to_day)
    group by grouping sets (day, user_id, pay_type, channel, ())
  )
  select jsonb_build_object(
    'total', (select figures from sums where way = 'total'),
    'days', array(select figures || jsonb_build_object('day', day) from sums where way = 'day' order by day),
    'employees', array(select figures || jsonb_build_object('id', id, 'name', name)
                       from sums left join profiles on id = user_id where way = 'employee' order by revenue desc, id),
    'pay_types', array(select figures || jsonb_build_object('pay_type', pay_type)
                       from sums where way = 'pay_type' order by pay_type),
    'online', (select figures from sums where channel = 'online'))
$$;

-- The fewest periods that cover exactly the days from `from_day` to `to_day`.
create function private.split_into_periods(from_day date, to_day date) returns table (span private.span, first_day date)
language sql stable as $$
  select distinct longest.*
  from generate_series(0, to_day - from_day) as day_offset,
  lateral (select span, first_day
           from unnest(enum_range(null::private.span)) as span,
                private.period_start(span, from_day + day_offset) as first_day
           where first_day >= from_day and first_day < private.period_start(span, to_day + 1)
           order by span desc limit 1) as longest
$$;

-- The best sellers by revenue.
create function private.top_products(pharmacy uuid, seller uuid, from_day date, to_day date, most integer) returns jsonb
language plpgsql stable set work_mem = '32MB' as $$
begin
  return (
    with top as (
      select product_id, sum(qty) as qty, sum(revenue) as revenue
      from private.split_into_periods(from_day, to_day) as period,
      -- `offset 0` keeps this one index scan per period.
      lateral (select product_id, qty, revenue from private.product_takings
               where (pharmacy_id, span, first_day) = (pharmacy, period.span, period.first_day)
                 and (seller is null or user_id = seller) offset 0) as takings
      group by product_id order by revenue desc, product_id limit most
    )
    select coalesce(jsonb_agg(jsonb_build_object('id', id, 'name', name, 'strength', strength, 'maker', maker,
                                                 'unit', unit, 'qty', qty, 'revenue', revenue)
                              order by revenue desc, id), '[]')
    from top join products on id = product_id);
end $$;

-- The first day of the period to compare with: as many months for whole months, else as many days.
create function private.period_before(from_day date, to_day date) returns date
language sql immutable as $$
  select case when extract(day from from_day) = 1 and extract(day from to_day + 1) = 1
              then (from_day - age((to_day + 1)::timestamp, from_day::timestamp))::date
              else from_day - (to_day + 1 - from_day) end
$$;

create function public.sales_report(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner', 'staff');
  from_day date := input ->> 'from';
  to_day date := input ->> 'to';
  most integer := coalesce((input ->> 'products')::integer, 10);
  seller uuid := case me.role when 'owner' then (input ->> 'user_id')::uuid else me.id end;
  earlier date;
begin
  if (isfinite(from_day) and isfinite(to_day)) is not true then
    perform private.refuse('invalid_input', '{"field": "from"}');
  end if;
  perform private.within(to_day + 1 - from_day, 1, 366, 'report_days'), private.within(most, 1, 1000, 'products');
  if seller is not null and not exists (select from profiles where id = seller and pharmacy_id = me.pharmacy_id) then
    perform private.refuse('not_found');
  end if;
  earlier := private.period_before(from_day, to_day);

  return private.takings_report(me.pharmacy_id, seller, from_day, to_day, me.role = 'owner') || jsonb_build_object(
    'from', from_day, 'to', to_day,
    'seller_name', (select name from profiles where id = seller),
    'products', private.top_products(me.pharmacy_id, seller, from_day, to_day, most),
    'before', (select jsonb_build_object('from', earlier, 'to', from_day - 1, 'revenue', coalesce(sum(revenue), 0),
                                         'sale_count', coalesce(sum(sale_count), 0))
               from private.takings_between(me.pharmacy_id, seller, earlier, from_day - 1)));
end $$;

grant execute on function public.sales_report to authenticated;
