-- `fold`, after which "500 mg" equals "500mg" and "D.E.P" equals "DEP".
create function private.fold_for_search(source_text text) returns text
language sql immutable as $$
  select regexp_replace(private.fold(regexp_replace(source_text, '\m([a-z])\.(?=[a-z]\M)', '\1', 'gi')),
                        '([0-9]) (mg|mcg|g|ml|iu)\M', '\1\2', 'g')
$$;

grant execute on function private.fold_for_search to authenticated, service_role;

create table public.catalog_items (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null default private.my_supplier() references suppliers,
  name label not null,
  code label,
  ingredient prose not null default '',
  strength prose not null default '',
  reg_no label,
  old_reg_no label,
  rx boolean not null default false,
  maker prose not null default '',
  packing prose not null default '',
  barcode label,
  -- One `unit` (hộp) holds `pack_size` (100) of `base_unit` (viên). An unclear size stays null.
  unit label not null default 'hộp',
  pack_size positive_quantity,
  base_unit label,
  price unit_price not null,
  in_stock boolean not null default true,
  min_order_qty positive_quantity not null default 1,
  archived boolean not null default false,
  barcode_key text generated always as (private.barcode_key(barcode)) stored,
  folded_name text collate "C" generated always as (private.fold_for_search(name)) stored,
  search_title text collate "C" generated always as (private.fold_for_search(name || ' ' || strength)) stored,
  search_text text collate "C" generated always as (private.fold_for_search(
    name || ' ' || ingredient || ' ' || strength || ' ' || maker || ' ' || coalesce(code, '') || ' '
    || coalesce(reg_no, '') || ' ' || coalesce(old_reg_no, '') || ' ' || coalesce(barcode, ''))) stored,
  unique (supplier_id, id)
);
-- An archived item gives up its code, which its successor in another pack size may then take.
create unique index catalog_items_one_per_code on catalog_items (supplier_id, code) where not archived;
create index on catalog_items (supplier_id, folded_name, id);
create index on catalog_items (barcode_key) where barcode_key is not null;
create index on catalog_items (reg_no) where reg_no is not null;
-- Every search scans the index's pending list, which an import would fill to the default of 4,096 kB.
create index on catalog_items using gin (search_text extensions.gin_trgm_ops) with (gin_pending_list_limit = 128);

create table public.discount_tiers (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null default private.my_supplier() references suppliers,
  name label not null,
  percent tier_percent not null,
  unique (supplier_id, id)
);

create table public.tier_assignments (
  pharmacy_id uuid references pharmacies,
  supplier_id uuid,
  tier_id uuid not null,
  primary key (pharmacy_id, supplier_id),
  foreign key (supplier_id, tier_id) references discount_tiers (supplier_id, id) on delete cascade
);
create index on tier_assignments (supplier_id, tier_id);

alter table catalog_items enable row level security;
alter table discount_tiers enable row level security;
alter table tier_assignments enable row level security;

grant select, insert, update on catalog_items to authenticated;
grant select, insert, update, delete on discount_tiers to authenticated;
grant select on catalog_items, discount_tiers to service_role;
grant select on tier_assignments to authenticated, service_role;

create policy "a supplier keeps its catalog" on catalog_items to authenticated
  using (supplier_id = (select private.my_supplier()));

create policy "pharmacies read what is on offer" on catalog_items for select to authenticated
  using (not archived and (select private.my_pharmacy()) is not null
         and supplier_id in (select id from suppliers where approved));

create policy "a supplier keeps its tiers" on discount_tiers to authenticated
  using (supplier_id = (select private.my_supplier()));

create policy "a pharmacy reads its own tier" on discount_tiers for select to authenticated
  using (id in (select tier_id from tier_assignments where pharmacy_id = (select private.my_pharmacy())));

create policy "both sides read an assignment" on tier_assignments for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()) or supplier_id = (select private.my_supplier()));
