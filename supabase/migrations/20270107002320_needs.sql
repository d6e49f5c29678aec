-- How fast each product goes, and how much of it is missing.

-- The daily use is `used` ÷ `days`, kept as a fraction so that no rounding adds a pack.
create type private.outlook as (
  product_id uuid, archived boolean, min_stock integer, used numeric, days integer, estimated boolean,
  available bigint, expiring bigint, on_order bigint
);

create function private.outlooks(pharmacy uuid) returns setof private.outlook
language sql stable as $$
  select product.id, archived, min_stock::integer, pace.used, pace.days, estimated,
         (stock.total - stock.expiring)::bigint, stock.expiring::bigint, coalesce(ordered.units, 0)
  from products as product
  left join (select product_id, -sum(qty) as sold from stock_movements
             where pharmacy_id = pharmacy and type in ('sale', 'online')
               and at >= private.day_start(private.vietnam_day() - 90)
             group by product_id) as sales on sales.product_id = product.id
  left join private.on_order(pharmacy) as ordered on ordered.product_id = product.id,
  lateral (select coalesce(private.vietnam_day() - private.vietnam_day(min(at)), 0) as age
           from stock_movements where product_id = product.id) as history,
  lateral (select age < 14 and estimated_daily_use is not null as estimated) as source,
  lateral (select case when estimated then estimated_daily_use else greatest(sold, 0) end as used,
                  case when estimated then 1 else least(greatest(age, 7), 90) end as days) as pace,
  -- Lots sell in order of expiry, so what spoils is the most by which stock outruns sales at any lot's last day.
  lateral (select coalesce(max(running), 0) as total,
                  greatest(max(running - div(used * (expiry - private.vietnam_day() + 1), days))
                           filter (where used > 0), 0) as expiring
           from (select expiry, sum(qty_on_hand - qty_reserved) over (order by expiry) as running
                 from lots where product_id = product.id and private.lot_available(lots, private.vietnam_day()) > 0
           ) as shelf) as stock
  where product.pharmacy_id = pharmacy
$$;

-- Base units to buy so that stock lasts `horizon` days and reaches the minimum.
create function private.need(outlook private.outlook, horizon integer) returns bigint
language sql immutable as $$
  select greatest(greatest(outlook.min_stock, ceil(outlook.used * horizon / outlook.days)::bigint)
                  - outlook.available - outlook.on_order, 0)
$$;

-- Rounded up to whole packs, then to the minimum order.
create function private.packs_for(need bigint, units bigint, min_order_qty integer) returns integer
language sql immutable as $$
  select least(greatest((need + units - 1) / units, min_order_qty), 1000000)::integer
$$;
