-- Importing a batch of products. It only adds what is missing, so a batch can be sent any number of times.

create function private.add_imported_products(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
begin
  insert into products (id, pharmacy_id, name, unit, ingredient, strength, maker, barcode, reg_no, sell_price,
                        min_stock, rx, is_medicine, archived, estimated_daily_use)
  select line.product_id, pharmacy, given.name, given.unit, coalesce(given.ingredient, ''),
         coalesce(given.strength, ''), coalesce(given.maker, ''), private.barcode_if_free(pharmacy, given.barcode),
         given.reg_no, given.sell_price, coalesce(given.min_stock, 0), coalesce(given.rx, false),
         coalesce(given.is_medicine, true), coalesce(given.archived, false), given.estimated_daily_use
  from unnest(lines) as line, jsonb_populate_record(null::products, line.fields) as given
  where line.verdict = 'new';
end $$;

create function private.fill_blanks(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
begin
  update products
  set ingredient = filled.ingredient, strength = filled.strength, maker = filled.maker, reg_no = filled.reg_no,
      barcode = filled.barcode, sell_price = filled.sell_price, min_stock = filled.min_stock, rx = filled.rx,
      estimated_daily_use = filled.estimated_daily_use
  from private.filled_products(pharmacy, lines) as filled where products.id = filled.id;

  insert into product_packs (id, pharmacy_id, product_id, name, size, price, barcode)
  select coalesce(id, gen_random_uuid()), pharmacy, product_id, name, size, price, barcode
  from private.missing_packs(pharmacy, lines)
  on conflict (id) do update set barcode = excluded.barcode;
end $$;

create function private.remember_import(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
begin
  insert into private.imported_products as earlier
  select product_id, pharmacy, traits,
         -- Our own export (code = product id) writes rx = false for unreviewed products, which is not a review.
         (fields ->> 'rx' is null or traits ->> 'code' is not distinct from product_id::text) and coalesce(
           (select rx_unknown from private.imported_products where product_id = line.product_id), verdict = 'new')
  from unnest(lines) as line where verdict in ('new', 'known', 'other_unit')
  on conflict (product_id) do update set traits = excluded.traits || earlier.traits, rx_unknown = excluded.rx_unknown;
end $$;

create function private.post_opening_stock(stock jsonb[]) returns void
language plpgsql as $$
declare
  lines_per_document constant integer := 500;
begin
  for place in 1 .. cardinality(stock) by lines_per_document loop
    perform public.post_goods_in(jsonb_build_object(
      'id', gen_random_uuid(), 'opening', true, 'lines', stock[place : place + lines_per_document - 1]));
  end loop;
end $$;

create function public.import_products(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  lines private.import_line[];
  plan jsonb;
begin
  perform private.lock_stock(me.pharmacy_id);
  lines := private.match_import(me.pharmacy_id, input -> 'products');
  plan := private.import_plan(me.pharmacy_id, lines);

  perform private.add_imported_products(me.pharmacy_id, lines);
  perform private.fill_blanks(me.pharmacy_id, lines);
  perform private.remember_import(me.pharmacy_id, lines);
  perform private.post_opening_stock(private.imported_stock(lines));
  return plan;
end $$;

grant execute on function public.import_products to authenticated;
