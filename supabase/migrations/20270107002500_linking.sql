-- Remembers which product each catalog item is, and lets the item fill in what the product lacks.
-- The caller holds the stock lock and has checked that the pharmacy may see the items.
create function private.link_products(links product_links[]) returns void
language plpgsql as $$
begin
  -- A link that stands is left alone, so an owner's later edit of the product isn't undone by each delivery.
  with made as (
    insert into product_links as known select * from unnest(links)
    on conflict (pharmacy_id, catalog_item_id) do update
    set product_id = excluded.product_id, units_per_pack = excluded.units_per_pack
    where (known.product_id, known.units_per_pack) <> (excluded.product_id, excluded.units_per_pack)
    returning product_id, catalog_item_id
  ), listed as (
    select product_id, max(reg_no) as reg_no, max(ingredient) as ingredient, max(strength) as strength,
           max(maker) as maker, bool_or(rx) as rx
    from made join catalog_items on id = catalog_item_id
    group by product_id
  )
  update products
  set reg_no = coalesce(products.reg_no, listed.reg_no),
      ingredient = coalesce(nullif(products.ingredient, ''), listed.ingredient),
      strength = coalesce(nullif(products.strength, ''), listed.strength),
      maker = coalesce(nullif(products.maker, ''), listed.maker),
      rx = products.rx or listed.rx
  from listed where products.id = listed.product_id;
end $$;
