-- Importing a batch of products. It only adds what is missing, so a batch can be sent any number of times.

create function private.barcode_if_free(pharmacy uuid, code text) returns text
language sql stable as $$
  select case when private.barcode_holder(pharmacy, code) is null then code end
$$;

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

create function private.fill_product_blanks(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
declare
  per_unit constant text[] := '{barcode, sell_price, min_stock, estimated_daily_use}';
begin
  update products as own
  set (ingredient, strength, maker, reg_no, barcode, sell_price, min_stock, estimated_daily_use, rx) = row(filled.*)
  from unnest(lines) as line
  join products as was on was.id = line.product_id,
  jsonb_populate_record(null::products, line.fields - case line.verdict when 'known' then '{}' else per_unit end) as given,
  lateral (select coalesce(nullif(was.ingredient, ''), given.ingredient, ''),
                  coalesce(nullif(was.strength, ''), given.strength, ''),
                  coalesce(nullif(was.maker, ''), given.maker, ''),
                  coalesce(was.reg_no, given.reg_no),
                  coalesce(was.barcode, private.barcode_if_free(pharmacy, given.barcode)),
                  coalesce(was.sell_price, given.sell_price),
                  coalesce(nullif(was.min_stock, 0), given.min_stock, 0),
                  coalesce(was.estimated_daily_use, given.estimated_daily_use),
                  was.rx or (given.rx and (select rx_unknown from private.imported_products
                                           where product_id = was.id)) is true) as filled
  where own.id = line.product_id and line.verdict in ('known', 'other_unit')
    and row(filled.*) is distinct from (was.ingredient, was.strength, was.maker, was.reg_no, was.barcode,
                                        was.sell_price, was.min_stock, was.estimated_daily_use, was.rx);
end $$;

create function private.remember_import(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
begin
  insert into private.imported_products as earlier
  select product_id, pharmacy, traits,
         fields ->> 'rx' is null and coalesce(
           (select rx_unknown from private.imported_products where product_id = line.product_id), verdict = 'new')
  from unnest(lines) as line where verdict in ('new', 'known', 'other_unit')
  on conflict (product_id) do update set traits = excluded.traits || earlier.traits, rx_unknown = excluded.rx_unknown;
end $$;

-- A pack is known by its size. One that an owner has removed stays removed.
create function private.import_packs(pharmacy uuid, lines private.import_line[]) returns void
language plpgsql as $$
declare
  most_packs constant integer := 10;
begin
  with given as materialized (
    select line.product_id, pack.name, pack.size, pack.price, private.barcode_if_free(pharmacy, pack.barcode) as barcode,
           (select id from product_packs where product_id = line.product_id and size = pack.size
            order by archived, name <> pack.name limit 1) as known_id
    from unnest(lines) as line, jsonb_populate_recordset(null::product_packs, line.fields -> 'packs') as pack
    where line.verdict in ('new', 'known')
  ), filled as (
    update product_packs as own set barcode = given.barcode from given
    where own.id = known_id and given.barcode is not null and own.barcode is null and not own.archived
  )
  insert into product_packs (pharmacy_id, product_id, name, size, price, barcode)
  select pharmacy, product_id, name, size, price, barcode
  from (select *, row_number() over (partition by product_id order by size) as place
        from given where known_id is null) as missing
  where place + (select count(*) from product_packs where product_id = missing.product_id and not archived) <= most_packs;
end $$;

-- Only a product whose stock has never moved takes a sheet's. Voiding a mistaken opening makes room for another.
create function private.takes_opening_stock(line private.import_line) returns boolean
language plpgsql stable as $$
begin
  return line.verdict = 'new' or line.verdict = 'known' and not exists (
    select from stock_movements
    where product_id = line.product_id and (select voided_at from goods_in where id = ref_id) is null);
end $$;

-- Returns how many lots it posted.
create function private.post_opening_stock(lines private.import_line[]) returns integer
language plpgsql as $$
declare
  lines_per_document constant integer := 500;
  stock jsonb[] := array(
    select to_jsonb(lot) || jsonb_build_object('product_id', line.product_id)
    from unnest(lines) as line,
         jsonb_to_recordset(line.fields -> 'lots') as lot (lot_no text, expiry date, qty integer, amount bigint)
    where private.takes_opening_stock(line));
begin
  perform private.within(cardinality(stock), 0, 2000, 'lines');
  for place in 1 .. cardinality(stock) by lines_per_document loop
    perform public.post_goods_in(jsonb_build_object(
      'id', gen_random_uuid(), 'opening', true, 'lines', stock[place : place + lines_per_document - 1]));
  end loop;
  return cardinality(stock);
end $$;

-- What of the sheet will be left out, and which product stands in its way.
create function private.import_clashes(pharmacy uuid, lines private.import_line[]) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(array(
    select jsonb_build_object('row', (line.fields ->> 'row')::integer, 'kind', clash.kind,
                              'name', (select name from products where id = clash.product_id))
    from unnest(lines) as line, lateral (
      select line.verdict::text, line.product_id where line.verdict not in ('new', 'known')
      union
      select 'barcode_taken', holder from private.barcode_holders(pharmacy, line.fields) as holder
      where holder <> line.product_id and line.verdict in ('new', 'known')
      union
      select 'stock_kept', line.product_id
      where line.verdict = 'known' and not private.takes_opening_stock(line)
        and (select sum(qty) from jsonb_to_recordset(line.fields -> 'lots') as lot (qty integer))
            <> (select sum(qty_on_hand) from lots where product_id = line.product_id)
    ) as clash (kind, product_id)));
end $$;

create function public.import_products(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
  lines private.import_line[];
  clashes jsonb;
  lots_posted integer;
begin
  perform private.check_lines(input -> 'products');
  perform private.lock_stock(me.pharmacy_id);
  lines := private.match_import(me.pharmacy_id, input -> 'products');
  if exists (select from unnest(lines) group by coalesce(traits -> 'code', traits) having count(*) > 1) then
    perform private.refuse('invalid_input', '{"field": "products"}');
  end if;
  clashes := private.import_clashes(me.pharmacy_id, lines);

  perform private.add_imported_products(me.pharmacy_id, lines);
  perform private.fill_product_blanks(me.pharmacy_id, lines);
  perform private.remember_import(me.pharmacy_id, lines);
  perform private.import_packs(me.pharmacy_id, lines);
  lots_posted := private.post_opening_stock(lines);

  return (select jsonb_build_object('added', count(*) filter (where verdict = 'new'),
                                    'known', count(*) filter (where verdict in ('known', 'other_unit')),
                                    'lots', lots_posted, 'clashes', clashes)
          from unnest(lines));
end $$;

grant execute on function public.import_products to authenticated;
