-- One version number per pharmacy. Raising it is the lock on the pharmacy's stock, so writers never
-- deadlock, and versions commit in order, which makes them a safe cursor for the phone's copy.

create table private.stock_versions (
  pharmacy_id uuid primary key references pharmacies,
  version bigint not null,
  raised_in xid8 not null
);

-- A row whose product is gone is that product's tombstone.
create table private.product_versions (
  pharmacy_id uuid references pharmacies,
  product_id uuid,
  version bigint not null,
  primary key (pharmacy_id, product_id)
);
create index on private.product_versions (pharmacy_id, version, product_id);

alter table private.stock_versions enable row level security;
alter table private.product_versions enable row level security;

-- Call it before reading anything that a write to products or stock depends on. It counts once a transaction.
create function private.lock_stock(pharmacy uuid) returns bigint
language plpgsql as $$
declare
  raised bigint;
begin
  select version into raised from private.stock_versions
  where pharmacy_id = pharmacy and raised_in = pg_current_xact_id();
  if not found then
    insert into private.stock_versions as latest values (pharmacy, 1, pg_current_xact_id())
    on conflict (pharmacy_id) do update set version = latest.version + 1, raised_in = excluded.raised_in
    returning version into raised;
  end if;
  return raised;
end $$;

-- A plain write to `products` takes the pharmacy's lock before any row's, as commands do.
create function private.lock_callers_stock() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.lock_stock(pharmacy) from private.my_pharmacy() as pharmacy where pharmacy is not null;
  return null;
end $$;

create trigger lock_stock before insert or update or delete on products
  for each statement execute function private.lock_callers_stock();

create function private.mark_product_changed() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  pharmacy uuid := coalesce(new.pharmacy_id, old.pharmacy_id);
  raised bigint := private.lock_stock(pharmacy);
  changed uuid[];
begin
  if tg_table_name = 'products' then
    changed := array[new.id, old.id];
  else
    changed := array[new.product_id, old.product_id];
  end if;
  insert into private.product_versions as known
  select distinct pharmacy, product, raised from unnest(changed) as product where product is not null
  on conflict (pharmacy_id, product_id) do update set version = raised where known.version <> raised;
  return null;
end $$;

create trigger mark_changed after insert or update or delete on products
  for each row execute function private.mark_product_changed();
create trigger mark_changed after insert or update or delete on product_packs
  for each row execute function private.mark_product_changed();
create trigger mark_changed after insert or update or delete on lots
  for each row execute function private.mark_product_changed();

-- A product as the phone keeps it. Lots that are both empty and expired stay on the server.
create function private.product_json(product products) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(product) - '{pharmacy_id, barcode_key, created_at, estimated_daily_use}'::text[] || jsonb_build_object(
    'packs', (
      select coalesce(jsonb_agg(pack order by size), '[]')
      from (select id, name, size, price, barcode from product_packs
            where product_id = product.id and not archived) as pack),
    'lots', (
      select coalesce(jsonb_agg(lot order by expiry, id), '[]')
      from (select id, lot_no, expiry, qty_on_hand, qty_reserved, cost from lots
            where product_id = product.id
              and (qty_on_hand > 0 or expiry is null or expiry >= private.vietnam_day())) as lot));
end $$;

-- Products changed after a cursor, a page at a time.
create function public.stock_changes(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  page_size constant integer := 1000;
  after_version bigint := coalesce((input #>> '{after, version}')::bigint, 0);
  after_product uuid := input #>> '{after, product_id}';
begin
  return (
    with page as (
      select version, product_id from private.product_versions
      where pharmacy_id = me.pharmacy_id and (version, product_id) > (after_version, after_product)
      order by version, product_id limit page_size
    )
    select jsonb_build_object(
      'products', coalesce(jsonb_agg(private.product_json(products)) filter (where products.id is not null), '[]'),
      'removed', coalesce(jsonb_agg(product_id) filter (where products.id is null), '[]'),
      'cursor', coalesce((select to_jsonb(page) from page order by version desc, product_id desc limit 1),
                         input -> 'after'),
      'more', count(*) = page_size)
    from page left join products on products.id = product_id and products.pharmacy_id = me.pharmacy_id);
end $$;

grant execute on function public.stock_changes to authenticated;
