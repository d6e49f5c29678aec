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

alter table products enable row level security;
alter table product_packs enable row level security;
alter table product_links enable row level security;

grant select, insert, update on products to authenticated;
grant select on product_packs, product_links to authenticated;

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
