-- What a batch of a sheet would add to a pharmacy. The preview shows it, and the import writes it.

create function private.barcode_if_free(pharmacy uuid, code text) returns text
language sql stable as $$
  select case when private.barcode_holder(pharmacy, code) is null then code end
$$;

-- The known products in which the sheet fills a blank, as they will be.
create function private.filled_products(pharmacy uuid, lines private.import_line[]) returns setof products
language plpgsql stable as $$
declare
  per_unit constant text[] := '{barcode, sell_price, min_stock, estimated_daily_use}';
begin
  return query
  select filled.*
  from unnest(lines) as line
  join products as was on was.id = line.product_id,
  jsonb_populate_record(null::products, line.fields - case line.verdict when 'known' then '{}' else per_unit end) as given,
  jsonb_populate_record(was, jsonb_build_object(
    'ingredient', coalesce(nullif(was.ingredient, ''), given.ingredient, ''),
    'strength', coalesce(nullif(was.strength, ''), given.strength, ''),
    'maker', coalesce(nullif(was.maker, ''), given.maker, ''),
    'reg_no', coalesce(was.reg_no, given.reg_no),
    'barcode', coalesce(was.barcode, private.barcode_if_free(pharmacy, given.barcode)),
    'sell_price', coalesce(was.sell_price, given.sell_price),
    'min_stock', coalesce(nullif(was.min_stock, 0), given.min_stock, 0),
    'estimated_daily_use', coalesce(was.estimated_daily_use, given.estimated_daily_use),
    'rx', was.rx or (given.rx and (select rx_unknown from private.imported_products where product_id = was.id)) is true
  )) as filled
  where line.verdict in ('known', 'other_unit') and filled is distinct from was;
end $$;

-- New packs, and known ones that gain a barcode. A pack is known by its size, so one that was removed stays removed.
create function private.missing_packs(pharmacy uuid, lines private.import_line[])
returns table (id uuid, product_id uuid, name text, size integer, price bigint, barcode text)
language sql stable as $$
  select known_id, product_id, name, size, price, barcode from (
    select line.product_id, pack.name, pack.size, pack.price, private.barcode_if_free(pharmacy, pack.barcode) as barcode,
           known.id as known_id, known.barcode is null and not known.archived as lacks_barcode,
           row_number() over (partition by line.product_id, known.id order by pack.size)
             + (select count(*) from product_packs where product_id = line.product_id and not archived) as place
    from unnest(lines) as line
    cross join jsonb_populate_recordset(null::product_packs, line.fields -> 'packs') as pack
    left join lateral (select * from product_packs where product_id = line.product_id and size = pack.size
                       order by archived, name <> pack.name limit 1) as known on true
    where line.verdict in ('new', 'known')) as given
  where known_id is null and place <= 10 or lacks_barcode and barcode is not null
$$;

-- Only a product whose stock has never moved takes a sheet's. Voiding a mistaken opening makes room for another.
create function private.takes_opening_stock(line private.import_line) returns boolean
language plpgsql stable as $$
begin
  return line.verdict = 'new' or line.verdict = 'known' and not exists (
    select from stock_movements
    where product_id = line.product_id and (select voided_at from goods_in where id = ref_id) is null);
end $$;

-- As lines of a Goods In.
create function private.imported_stock(lines private.import_line[]) returns jsonb[]
language plpgsql stable as $$
declare
  stock jsonb[] := array(
    select to_jsonb(lot) || jsonb_build_object('product_id', line.product_id)
    from unnest(lines) as line,
         jsonb_to_recordset(line.fields -> 'lots') as lot (lot_no text, expiry date, qty integer, amount bigint)
    where private.takes_opening_stock(line));
begin
  perform private.within(cardinality(stock), 0, 10000, 'lines');
  return stock;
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

create function private.import_plan(pharmacy uuid, lines private.import_line[]) returns jsonb
language plpgsql stable as $$
declare
  stock jsonb[] := private.imported_stock(lines);
  known private.import_line[] := array(select line from unnest(lines) as line where verdict in ('known', 'other_unit'));
  changed uuid[] := array(select id from private.filled_products(pharmacy, known)
                          union select product_id from private.missing_packs(pharmacy, known)
                          union select (lot ->> 'product_id')::uuid from unnest(stock) as lot);
begin
  if exists (select from unnest(lines) group by coalesce(traits -> 'code', traits) having count(*) > 1) then
    perform private.refuse('invalid_input', '{"field": "products"}');
  end if;
  return jsonb_build_object(
    'new', array(select fields -> 'row' from unnest(lines) where verdict = 'new'),
    'changed', array(select fields -> 'row' from unnest(known) where product_id = any (changed)),
    'unchanged', array(select fields -> 'row' from unnest(known) where product_id <> all (changed)),
    'lots', cardinality(stock),
    'value', (select coalesce(sum((lot ->> 'amount')::bigint), 0) from unnest(stock) as lot),
    'clashes', private.import_clashes(pharmacy, lines));
end $$;

create function public.preview_product_import(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner');
begin
  return private.import_plan(me.pharmacy_id, private.match_import(me.pharmacy_id, input -> 'products'));
end $$;

grant execute on function public.preview_product_import to authenticated;
