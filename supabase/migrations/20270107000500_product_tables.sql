create table public.products (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null default private.my_pharmacy() references pharmacies,
  name label not null,
  ingredient prose not null default '',
  strength prose not null default '',
  maker prose not null default '',
  unit label not null default 'viên',
  barcode label,
  reg_no label,
  -- Null until an owner sets it, and until then the product can't be sold.
  sell_price unit_price,
  min_stock quantity not null default 0,
  rx boolean not null default false,
  is_medicine boolean not null default true,
  archived boolean not null default false,
  -- Base units a day according to an imported sheet; restocking uses it until there is history.
  estimated_daily_use numeric check (estimated_daily_use between 0 and 1000000),
  barcode_key text generated always as (private.barcode_key(barcode)) stored,
  created_at timestamptz not null default now(),
  unique (pharmacy_id, id),
  unique (pharmacy_id, barcode_key)
);
create index on products (pharmacy_id) where sell_price is null and not archived;
create index on products (pharmacy_id, id) include (min_stock) where min_stock > 0 and not archived;

create table public.product_packs (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null,
  product_id uuid not null,
  name label not null,
  size positive_quantity not null,
  price unit_price not null,
  barcode label,
  archived boolean not null default false,
  barcode_key text generated always as (private.barcode_key(barcode)) stored,
  unique (product_id, id),
  unique (pharmacy_id, barcode_key),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id) on delete cascade
);

-- Which of a pharmacy's products a catalog item is, and how many of its base units one supplier's unit holds.
create table public.product_links (
  pharmacy_id uuid,
  catalog_item_id uuid references catalog_items on delete cascade,
  product_id uuid not null,
  units_per_pack positive_quantity not null,
  primary key (pharmacy_id, catalog_item_id),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id) on delete cascade
);
create index on product_links (product_id);
create index on product_links (catalog_item_id);

-- Runs before a plain write's policy is checked, so it must see only what the caller may: no definer.
-- Every writer holds the pharmacy's lock by now, which is what keeps the two tables apart.
create function private.keep_barcode_unique() returns trigger
language plpgsql set search_path = public, pg_temp as $$
declare
  wanted text := private.barcode_key(new.barcode);
  holder uuid;
begin
  select id into holder from products
  where pharmacy_id = new.pharmacy_id and barcode_key = wanted and (tg_table_name <> 'products' or id <> new.id)
  union all
  select product_id from product_packs
  where pharmacy_id = new.pharmacy_id and barcode_key = wanted and (tg_table_name = 'products' or id <> new.id);
  if found then
    perform private.refuse('barcode_taken',
      jsonb_build_object('barcode', new.barcode, 'name', (select name from products where id = holder)));
  end if;
  return new;
end $$;

create trigger keep_barcode_unique before insert or update of barcode on products
  for each row when (new.barcode is not null) execute function private.keep_barcode_unique();
create trigger keep_barcode_unique before insert or update of barcode on product_packs
  for each row when (new.barcode is not null) execute function private.keep_barcode_unique();

-- Not even before its first sale, which may be waiting on a phone that is offline.
create function private.keep_pack_size() returns trigger
language plpgsql as $$
begin
  perform private.refuse('forbidden');
  return null;
end $$;

create trigger keep_pack_size before update of size on product_packs
  for each row when (new.size <> old.size) execute function private.keep_pack_size();

alter table products enable row level security;
alter table product_packs enable row level security;
alter table product_links enable row level security;

grant select, insert, update on products to authenticated;
grant select on products to service_role;
grant select on product_packs, product_links to authenticated, service_role;

create policy "members read products" on products for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "owners add products" on products for insert to authenticated
  with check (pharmacy_id = (select private.my_pharmacy()) and (select private.is_owner()));

create policy "owners edit products" on products for update to authenticated
  using (pharmacy_id = (select private.my_pharmacy()) and (select private.is_owner()));

create policy "members read packs" on product_packs for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read links" on product_links for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));
