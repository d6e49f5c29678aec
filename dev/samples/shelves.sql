-- Reads the temporary tables `sample` and `shelf` that shelves.ts makes. The past can't be sold through
-- commands, so it is written straight into the ledger.

select setseed(0.27);
analyze sample, shelf;

insert into products (id, pharmacy_id, name, ingredient, strength, maker, reg_no, rx, unit, barcode, sell_price,
                      min_stock, created_at)
select id, pharmacy_id, name, ingredient, strength, maker, reg_no, rx, unit,
       case "perBox" when 1 then "boxBarcode" end, sell_price, case rank % 7 when 0 then 30 else 0 end, opened_at
from shelf, sample;
-- Without statistics, triggers and foreign keys are planned as scans of the whole pharmacy.
analyze products;

insert into product_packs (pharmacy_id, product_id, name, size, price, barcode)
select pharmacy_id, id, 'hộp', "perBox", floor(sell_price * "perBox" * 0.00095) * 1000, "boxBarcode"
from shelf, sample where "perBox" > 1
union all
select pharmacy_id, id, 'vỉ', 10, sell_price * 10, null
from shelf, sample where unit = 'viên' and "perBox" > 10;

insert into product_links (pharmacy_id, catalog_item_id, product_id, units_per_pack)
select pharmacy_id, item.id, shelf.id, "perBox"
from sample, shelf join catalog_items as item using (reg_no)
where item.supplier_id = any (supplier_ids) and rank % 20 <> 15;

create temporary table visit on commit drop as
select gen_random_uuid() as id, sellers[1 + n % cardinality(sellers)] as user_id,
       opening + random() * (least(opening + interval '14 hours', now()) - opening) as at,
       1 + floor(random() * 4)::int as lines,
       ('{cash,cash,cash,transfer,transfer,card}'::pay_type[])[1 + floor(random() * 6)] as pay_type
from sample, generate_series(1, sales) as n,
     lateral (select least(private.day_start(private.vietnam_day() - abs(hashint4(n) % days)) + interval '7 hours',
                           now()) as opening) as shop;

-- A few products make most of the sales.
create temporary table basket on commit drop as
with picked as materialized (
  select visit.id as sale_id, line_no, floor(products * random() ^ 2.5)::int as rank, random() as size
  from sample, visit, generate_series(1, lines) as line_no
)
select sale_id, line_no, shelf.id as product_id, lot_id, name, unit, sell_price, "unitCost",
       1 + floor(size * case when unit in ('viên', 'gói', 'ống') then 20 else 2 end)::int as qty
from picked join shelf using (rank);

-- The first lot covers what was sold and a little more. Every fifth product is nearly out.
create temporary table delivery on commit drop as
select row_number() over () as line_no, shelf.id as product_id, name, unit, "unitCost", lot.*
from shelf
left join (select product_id, sum(qty) as sold from basket group by 1) as demand on demand.product_id = shelf.id,
lateral (values
  (lot_id, to_char(rank % 90 + 10, 'FM00') || '0326', private.vietnam_day() + 45 + rank * 53 % 500,
   coalesce(sold, 0) + 3 + rank % 11),
  (gen_random_uuid(), to_char(rank % 90 + 10, 'FM00') || '0926',
   private.vietnam_day() + case rank % 60 when 18 then -12 else 560 + rank % 300 end,
   case rank % 5 when 0 then 2 else 40 + coalesce(sold, 0) / 2 end)
) as lot (id, lot_no, expiry, qty);
analyze visit, basket, delivery;

insert into lots (id, pharmacy_id, product_id, lot_no, expiry, created_at)
select id, pharmacy_id, product_id, lot_no, expiry, opened_at from delivery, sample;
analyze lots;

insert into goods_in (id, pharmacy_id, number, opening, total, user_id, at)
select opening_id, pharmacy_id, private.next_number(pharmacy_id, 'NK'), true,
       (select sum(qty * "unitCost") from delivery), sellers[1], opened_at
from sample;

insert into goods_in_lines (goods_in_id, line_no, pharmacy_id, product_id, lot_id, name, unit, qty, amount)
select opening_id, line_no, pharmacy_id, product_id, id, name, unit, qty, qty * "unitCost" from delivery, sample;

insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, line_no, user_id, at)
select pharmacy_id, id, 'in', qty, qty * "unitCost", 'goods_in', opening_id, line_no, sellers[1], opened_at
from delivery, sample;

insert into sales (id, pharmacy_id, number, user_id, at, total, pay_type, rx_seen)
select id, pharmacy_id, private.sale_number(id, at), user_id, at, total, pay_type, true
from sample, visit join (select sale_id, sum(qty * sell_price) as total from basket group by 1) as paid on sale_id = id
order by at;
analyze sales;

insert into sale_lines (sale_id, line_no, pharmacy_id, product_id, name, unit, qty, price, cost)
select sale_id, line_no, pharmacy_id, product_id, name, unit, qty, sell_price, qty * "unitCost" from basket, sample;

insert into stock_movements (pharmacy_id, lot_id, type, qty, source, ref_id, line_no, user_id, at)
select pharmacy_id, lot_id, 'sale', -qty, 'sale', sale_id, line_no, user_id, at
from sample, basket join visit on visit.id = sale_id
order by at;
