-- A catalog item as one pharmacy can buy it.

create type private.seller as (
  supplier_id uuid, supplier_name text, delivery_days integer, percent numeric, tier_name text
);

-- The approved suppliers, each with this pharmacy's tier.
create function private.sellers(pharmacy uuid) returns setof private.seller
language sql stable as $$
  select supplier.id, supplier.name::text, supplier.delivery_days, coalesce(tier.percent, 0), tier.name::text
  from suppliers as supplier
  left join tier_assignments as mine on mine.supplier_id = supplier.id and mine.pharmacy_id = pharmacy
  left join discount_tiers as tier on tier.id = mine.tier_id
  where supplier.approved
$$;

create function private.offer_json(item catalog_items, seller private.seller) returns jsonb
language sql stable as $$
  select jsonb_build_object(
    'id', item.id, 'name', item.name, 'ingredient', item.ingredient, 'strength', item.strength,
    'maker', item.maker, 'reg_no', item.reg_no, 'rx', item.rx, 'packing', item.packing, 'unit', item.unit,
    'pack_size', item.pack_size, 'base_unit', item.base_unit, 'price', item.price, 'in_stock', item.in_stock,
    'min_order_qty', item.min_order_qty, 'supplier_id', seller.supplier_id, 'supplier_name', seller.supplier_name,
    'delivery_days', seller.delivery_days, 'percent', seller.percent, 'tier_name', seller.tier_name)
$$;
