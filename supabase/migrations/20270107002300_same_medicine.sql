-- Which catalog items are one of a pharmacy's products: those it linked, and their twins. A name never decides.

-- A code that isn't a GTIN is one supplier's own.
create function private.telling_barcode(barcode_key text) returns text
language sql immutable as $$
  select case when length(barcode_key) = 14 and barcode_key !~ '[^0-9]' then barcode_key end
$$;

-- "Không có" is no number, and one with a slash declares a whole range of devices or cosmetics.
create function private.telling_reg_no(reg_no text) returns text
language sql immutable as $$
  select case when reg_no ~ '[1-9].*[0-9]{2}' and reg_no not like '%/%' then reg_no end
$$;

create function private.twins(item catalog_items) returns setof catalog_items
language sql stable as $$
  select * from catalog_items
  where id <> item.id
    and (barcode_key = private.telling_barcode(item.barcode_key) or reg_no = private.telling_reg_no(item.reg_no))
$$;

-- How many of her units a twin holds, given that `item` holds `units`. Null where the two packs can't be related.
create function private.twin_units(twin catalog_items, item catalog_items, units integer) returns bigint
language sql immutable as $$
  select case
    when lower(twin.base_unit) = lower(item.base_unit) and twin.pack_size::bigint * units % item.pack_size = 0
      then twin.pack_size::bigint * units / item.pack_size
    when twin.barcode_key = item.barcode_key and lower(twin.unit) = lower(item.unit)
         and (twin.pack_size is null or item.pack_size is null) then units
  end
$$;

-- A product's linked items mostly share their codes, so the catalog is searched once for all of them.
create function private.items_of_product(pharmacy uuid, product uuid)
returns table (item catalog_items, units bigint, linked boolean)
language sql stable as $$
  with links as materialized (
    select item, units_per_pack, private.telling_barcode(barcode_key) as barcode_key,
           private.telling_reg_no(reg_no) as reg_no
    from product_links join catalog_items as item on item.id = catalog_item_id
    where product_id = product
  )
  select item, units_per_pack::bigint, true from links
  union all
  select twin, (select min(private.twin_units(twin, item, units_per_pack)) from links
                where barcode_key = twin.barcode_key or reg_no = twin.reg_no), false
  from catalog_items as twin
  where (barcode_key = any (array(select barcode_key from links)) or reg_no = any (array(select reg_no from links)))
    and id <> all (array(select (item).id from links))
    and not exists (select from product_links where pharmacy_id = pharmacy and catalog_item_id = twin.id)
$$;

-- The outer `limit` skips the search for twins when the item is linked.
create function private.product_of_item(pharmacy uuid, item_id uuid) returns table (product_id uuid, units bigint)
language sql stable as $$
  select product_id, units_per_pack::bigint from product_links where pharmacy_id = pharmacy and catalog_item_id = item_id
  union all
  (select product_id, private.twin_units(item, twin, units_per_pack)
   from catalog_items as item, private.twins(item) as twin
   join product_links on pharmacy_id = pharmacy and catalog_item_id = twin.id
   where item.id = item_id
     and not exists (select from product_links where pharmacy_id = pharmacy and catalog_item_id = item_id)
   order by 2, 1 limit 1)
  limit 1
$$;

-- Quantities on open orders that are not overdue: by product in its own unit, or else by item in the supplier's.
-- With `item_ids`, only lines of those items are counted.
create function private.sum_on_order(pharmacy uuid, item_ids uuid[] default null)
returns table (product_id uuid, unmatched_item_id uuid, units bigint)
language sql stable as $$
  with open_items as (
    select catalog_item_id, sum(qty) as qty
    from purchase_orders as po,
    -- `offset 0` keeps this a look-up per open order, and not a scan of all past lines.
    lateral (select catalog_item_id, coalesce(confirmed_qty, qty) as qty from purchase_order_lines
             where purchase_order_id = po.id offset 0) as line
    where po.pharmacy_id = pharmacy and private.is_open(po) and not private.is_overdue(po)
      and (item_ids is null or catalog_item_id in (select unnest(item_ids)))
    group by catalog_item_id
  )
  select product_id, case when product_id is null then catalog_item_id end,
         coalesce(sum(qty * case when product_id is null then 1 else units end), 0)::bigint
  from open_items left join private.product_of_item(pharmacy, catalog_item_id) on true
  group by 1, 2
$$;
