-- Running sums of the sales that stand, so that a report never reads the sales themselves. Only triggers write here.
-- A null `user_id` holds the sales of people whose data was deleted.

create table private.daily_takings (
  pharmacy_id uuid not null,
  day date not null,
  user_id uuid,
  pay_type pay_type not null,
  channel text not null,
  sale_count integer not null,
  revenue bigint not null,
  cost bigint not null,
  unique nulls not distinct (pharmacy_id, day, user_id, pay_type, channel)
);

create type private.span as enum ('day', 'month', 'quarter');

-- Each line counts once per span, so that a long range reads whole quarters, and months and days only at its ends.
create table private.product_takings (
  pharmacy_id uuid not null,
  span private.span not null,
  first_day date not null,
  user_id uuid,
  product_id uuid not null,
  -- In base units.
  qty bigint not null,
  revenue bigint not null,
  unique nulls not distinct (pharmacy_id, span, first_day, user_id, product_id)
);

alter table private.daily_takings enable row level security;
alter table private.product_takings enable row level security;

create function private.period_start(span private.span, day date) returns date
language sql stable as $$
  select date_trunc(span::text, day::timestamp)::date
$$;

-- A sale line going into the sums (`sign` 1) or coming out of them (-1).
create type private.takings_change as (
  sign integer, pharmacy_id uuid, day date, user_id uuid, pay_type pay_type, channel text,
  line_no integer, product_id uuid, qty bigint, revenue bigint, cost bigint
);

create function private.change_takings(changes private.takings_change[]) returns void
language plpgsql as $$
begin
  insert into private.daily_takings as kept
  select pharmacy_id, day, user_id, pay_type, channel,
         sum(sign * (line_no = 1)::integer), sum(sign * revenue), sum(sign * cost)
  from unnest(changes) group by 1, 2, 3, 4, 5
  on conflict (pharmacy_id, day, user_id, pay_type, channel) do update
  set sale_count = kept.sale_count + excluded.sale_count, revenue = kept.revenue + excluded.revenue,
      cost = kept.cost + excluded.cost;

  insert into private.product_takings as kept
  select pharmacy_id, span, private.period_start(span, day), user_id, product_id,
         sum(sign * qty), sum(sign * revenue)
  from unnest(changes), unnest(enum_range(null::private.span)) as span group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
  on conflict (pharmacy_id, span, first_day, user_id, product_id) do update
  set qty = kept.qty + excluded.qty, revenue = kept.revenue + excluded.revenue;
end $$;

create function private.count_sold_lines() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  perform private.change_takings(array(
    select (1, sale.pharmacy_id, private.vietnam_day(at), user_id, pay_type, channel,
            line_no, product_id, qty::bigint * unit_size, line.total, cost)::private.takings_change
    from written as line,
    -- `offset 0` keeps this a look-up by key, however few sales there were when it was planned.
    lateral (select * from sales where id = line.sale_id offset 0) as sale
    where status = 'done'));
  return null;
end $$;

create trigger count_sold_lines after insert on sale_lines referencing new table as written
  for each statement execute function private.count_sold_lines();

-- A sale changes by a void or by losing its seller, which the sign-in service's own role can also bring about.
create function private.recount_sales() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.change_takings(array(
    select (sign, sale.pharmacy_id, private.vietnam_day(at), user_id, pay_type, channel,
            line_no, product_id, qty::bigint * unit_size, line.total, cost)::private.takings_change
    from (select -1 as sign, * from earlier union all select 1, * from later) as sale,
    lateral (select * from sale_lines where sale_id = sale.id offset 0) as line
    where status = 'done'));

  delete from private.daily_takings
  where sale_count = 0 and (pharmacy_id, day) in (select pharmacy_id, private.vietnam_day(at) from earlier);
  delete from private.product_takings
  where qty = 0 and (pharmacy_id, span, first_day) in (
    select pharmacy_id, span, private.period_start(span, private.vietnam_day(at))
    from earlier, unnest(enum_range(null::private.span)) as span);
  return null;
end $$;

create trigger recount_sales after update on sales referencing old table as earlier new table as later
  for each statement execute function private.recount_sales();
