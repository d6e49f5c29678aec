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

-- Products as the phone keeps them. Lots that are both empty and expired stay on the server.
-- Without the casts, `json_agg` resolves each value's domain to its base type.
create function private.serialize_products(pharmacy uuid, product_ids uuid[]) returns json
language plpgsql stable as $$
declare
  today constant date := private.vietnam_day();
begin
  return (
    select coalesce(json_agg(product), '[]') from (
      select id, name::text, ingredient::text, strength::text, maker::text, unit::text, barcode::text, reg_no::text,
             sell_price, min_stock, rx, is_medicine, archived,
             array(select pack from (select id, name, size, price, barcode from product_packs
                                     where product_id = products.id and not archived order by size, id) as pack) as packs,
             array(select lot from (select id, lot_no, expiry, qty_on_hand, qty_reserved, cost from lots
                                    where product_id = products.id and (qty_on_hand > 0 or expiry is null or expiry >= today)
                                    order by expiry, id) as lot) as lots
      -- `is true` keeps the plan on the product's key: the pharmacy's index would read all its products.
      from products where id = any (product_ids) and (pharmacy_id = pharmacy) is true) as product);
end $$;

create function private.product_json(product products) returns jsonb
language sql stable as $$
  select private.serialize_products(product.pharmacy_id, array[product.id])::jsonb -> 0
$$;

-- Products changed after a cursor, a page at a time. In json, because a page this large is slow to build as jsonb.
-- `shard` selects one of `count` disjoint sets of products, so that a client can page through the sets in parallel.
create function public.stock_changes(input jsonb) returns json
language plpgsql stable security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner', 'staff');
  page_size constant integer := 1000;
  shard_count constant positive_quantity := coalesce(input #>> '{shard, count}', '1');
  shard_index constant quantity := coalesce(input #>> '{shard, index}', '0');
  -- One more than a page, to learn whether another follows.
  changed private.product_versions[] := array(
    select product_versions from private.product_versions
    where pharmacy_id = me.pharmacy_id and get_byte(uuid_send(product_id), 15) % shard_count = shard_index
      and (version, product_id) > (coalesce((input #>> '{after, version}')::bigint, 0),
                                   (input #>> '{after, product_id}')::uuid)
    order by version, product_id limit page_size + 1);
  last private.product_versions := changed[least(cardinality(changed), page_size)];
  page_ids uuid[] := array(select product_id from unnest(changed[:page_size]));
begin
  return json_build_object(
    'products', private.serialize_products(me.pharmacy_id, page_ids),
    'removed', array(select product_id from unnest(page_ids) as product_id
                     where (select pharmacy_id from products where id = product_id) is distinct from me.pharmacy_id),
    'cursor', case when last is null then input -> 'after' else to_jsonb(last) - 'pharmacy_id' end,
    'more', cardinality(changed) > page_size);
end $$;

grant execute on function public.stock_changes to authenticated;
