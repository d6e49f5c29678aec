-- How fast each product goes, and how much of it is missing.

-- The daily use is `used` ÷ `days`, kept as a fraction so that no rounding adds a pack.
-- Without a write, the row stays the same up to and including `valid_through`, or indefinitely if that is null.
create type private.outlook as (
  product_id uuid, archived boolean, min_stock integer, used numeric, days integer, estimated boolean,
  available bigint, expiring bigint, days_left numeric, valid_through date, on_order bigint
);

create index on stock_movements (product_id, at) include (qty) where type in ('sale', 'online');

-- Splits a product's available stock into what sells in time, at `used` ÷ `days` a day, and what expires first.
-- Lots sell in expiry order, so `expiring` is the largest excess of cumulative stock over sales on any expiry day.
create function private.split_expiring_stock(product uuid, used numeric, days integer, today date)
returns table (available bigint, expiring bigint, valid_through date)
language sql stable as $$
  with cumulative_lots as (
    select expiry - today + 1 as selling_days, sum(qty_on_hand - qty_reserved) over (order by expiry) as cumulative_qty
    from lots where product_id = product and private.lot_available(lots, today) > 0
  ), with_excess as (
    select *, greatest(max(cumulative_qty - div(used * selling_days, days)) filter (where used > 0) over (), 0) as excess
    from cumulative_lots
  )
  select coalesce(max(cumulative_qty - excess), 0)::bigint, coalesce(max(excess), 0)::bigint,
         -- The split changes when a lot has fewer selling days than its share of `available` needs.
         today + min(selling_days - greatest(ceil((cumulative_qty - excess) * days / nullif(used, 0)), 1))::integer
  from with_excess
$$;

-- `on_order` is null here: callers take it from `sum_on_order`.
create function private.calculate_outlooks(pharmacy uuid, product_ids uuid[], today date default private.vietnam_day())
returns setof private.outlook
language sql stable as $$
  select product.id, archived, min_stock::integer, used, days, estimated, available, expiring,
         div(available * days, nullif(used, 0)), least(rate.valid_through, stock.valid_through), null::bigint
  from (select distinct unnest(product_ids) as id) as requested,
  -- `offset 0` keeps this a look-up by key.
  lateral (select * from products where id = requested.id offset 0) as product,
  lateral (select -sum(qty) as sold, private.vietnam_day(min(at)) as first_sale_day from stock_movements
           where product_id = product.id and type in ('sale', 'online')
             and at >= (select private.day_start(today - 90))) as sales,
  lateral (select today - private.vietnam_day(min(at)) as age
           from stock_movements where product_id = product.id) as history,
  lateral (select coalesce(age, 0) < 14 and estimated_daily_use is not null as estimated) as source,
  lateral (select case when estimated then estimated_daily_use else greatest(sold, 0) end as used,
                  case when estimated then 1 else least(greatest(age, 7), 90) end as days,
                  case when age < 90 then today else first_sale_day + 90 end as valid_through) as rate,
  private.split_expiring_stock(product.id, used, days, today) as stock
  where product.pharmacy_id = pharmacy
$$;

-- In days. contracts/restock.ts holds the same value as DEFAULT_COVER.
create function private.get_default_cover() returns integer
language sql immutable as $$ select 14 $$;

create function private.get_max_delivery_days() returns integer
language sql stable as $$
  select coalesce(max(delivery_days), 0) from suppliers where approved
$$;

-- The stock level, in base units, that lasts `horizon` days and reaches the product's minimum.
create function private.calculate_target(outlook private.outlook, horizon integer) returns bigint
language sql immutable as $$
  select greatest(outlook.min_stock, ceil(outlook.used * horizon / outlook.days)::bigint)
$$;

-- The same as `available < calculate_target`, without arithmetic per row. Open orders are not counted.
create function private.is_running_low(outlook private.outlook, horizon integer) returns boolean
language sql immutable as $$
  select not outlook.archived and (outlook.available < outlook.min_stock or outlook.days_left < horizon) is true
$$;

create function private.calculate_need(outlook private.outlook, horizon integer) returns bigint
language sql immutable as $$
  select greatest(private.calculate_target(outlook, horizon) - outlook.available - outlook.on_order, 0)
$$;

-- Rounded up to whole packs, then to the minimum order.
create function private.packs_for(need bigint, units bigint, min_order_qty integer) returns integer
language sql immutable as $$
  select least(greatest((need + units - 1) / units, min_order_qty), 1000000)::integer
$$;
