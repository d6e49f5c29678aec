-- How fast each product goes, and how much of it is missing.

-- The daily use is `used` ÷ `days`, kept as a fraction so that no rounding adds a pack.
create type private.outlook as (
  product_id uuid, archived boolean, min_stock integer, used numeric, days integer, estimated boolean,
  available bigint, expiring bigint, on_order bigint
);

create index on stock_movements (product_id, at) include (qty) where type in ('sale', 'online');

create function private.calculate_outlooks(pharmacy uuid) returns setof private.outlook
language sql stable as $$
  with ordered as materialized (select * from private.sum_on_order(pharmacy))
  select product.id, archived, min_stock::integer, rate.used, rate.days, estimated,
         (stock.total - stock.expiring)::bigint, stock.expiring::bigint, coalesce(ordered.units, 0)
  from products as product
  left join ordered on ordered.product_id = product.id,
  lateral (select -sum(qty) as sold from stock_movements
           where product_id = product.id and type in ('sale', 'online')
             and at >= (select private.day_start(private.vietnam_day() - 90))) as sales,
  lateral (select coalesce(private.vietnam_day() - private.vietnam_day(min(at)), 0) as age
           from stock_movements where product_id = product.id) as history,
  lateral (select age < 14 and estimated_daily_use is not null as estimated) as source,
  lateral (select case when estimated then estimated_daily_use else greatest(sold, 0) end as used,
                  case when estimated then 1 else least(greatest(age, 7), 90) end as days) as rate,
  -- Lots sell in expiry order, so `expiring` is the largest excess of cumulative stock over sales on any expiry day.
  lateral (select coalesce(max(running), 0) as total,
                  greatest(max(running - div(used * (expiry - private.vietnam_day() + 1), days))
                           filter (where used > 0), 0) as expiring
           from (select expiry, sum(qty_on_hand - qty_reserved) over (order by expiry) as running
                 from lots where product_id = product.id and private.lot_available(lots, private.vietnam_day()) > 0
           ) as cumulative_lots) as stock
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

create function private.calculate_need(outlook private.outlook, horizon integer) returns bigint
language sql immutable as $$
  select greatest(private.calculate_target(outlook, horizon) - outlook.available - outlook.on_order, 0)
$$;

-- Rounded up to whole packs, then to the minimum order.
create function private.packs_for(need bigint, units bigint, min_order_qty integer) returns integer
language sql immutable as $$
  select least(greatest((need + units - 1) / units, min_order_qty), 1000000)::integer
$$;
