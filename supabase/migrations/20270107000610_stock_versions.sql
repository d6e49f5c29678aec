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
-- A set of one row, which lets the planner inline it.
create function private.product_copy(pharmacy uuid, product uuid) returns setof json
language sql stable as $$
  select to_json(copy) from (
    select id, name, ingredient, strength, maker, unit, barcode, reg_no, sell_price, min_stock, rx, is_medicine,
           archived,
           array(select pack from (select id, name, size, price, barcode from product_packs
                                   where product_id = product and not archived order by size, id) as pack) as packs,
           array(select lot from (select id, lot_no, expiry, qty_on_hand, qty_reserved, cost from lots
                                  where product_id = product
                                    and (qty_on_hand > 0 or expiry is null or expiry >= private.vietnam_day())
                                  order by expiry, id) as lot) as lots
    -- `is true` keeps the plan on the product's key: the pharmacy's index would read all its products.
    from products where id = product and (pharmacy_id = pharmacy) is true) as copy
$$;

create function private.product_json(product products) returns jsonb
language sql stable as $$
  select copy::jsonb from private.product_copy(product.pharmacy_id, product.id) as copy
$$;

-- Products changed after a cursor, a page at a time. In json, because a page this large is slow to build as jsonb.
create function public.stock_changes(input jsonb) returns json
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner', 'staff');
  page_size constant integer := 2000;
  -- One more than a page, to learn whether another follows.
  changed private.product_versions[] := array(
    select product_versions from private.product_versions
    where pharmacy_id = me.pharmacy_id
      and (version, product_id) > (coalesce((input #>> '{after, version}')::bigint, 0),
                                   (input #>> '{after, product_id}')::uuid)
    order by version, product_id limit page_size + 1);
  last private.product_versions := changed[least(cardinality(changed), page_size)];
begin
  return (
    with page as materialized (
      select product_id, (select * from private.product_copy(pharmacy_id, product_id)) as copy
      from unnest(changed[:page_size])
    )
    select json_build_object(
      'products', array(select copy from page where copy is not null),
      'removed', array(select product_id from page where copy is null),
      'cursor', case when last is null then input -> 'after' else to_jsonb(last) - 'pharmacy_id' end,
      'more', cardinality(changed) > page_size));
end $$;

grant execute on function public.stock_changes to authenticated;
