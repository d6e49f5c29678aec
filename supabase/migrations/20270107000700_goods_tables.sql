create table public.goods_in (
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  number text not null,
  invoice_no text not null default '' check (private.within(length(invoice_no), 0, 200, 'name')),
  supplier_name label,
  tax_code tax_code,
  opening boolean not null default false,
  purchase_order_id uuid,
  total amount not null,
  user_id uuid,
  at timestamptz not null default now(),
  voided_at timestamptz,
  void_reason prose,
  search_text text collate "C" generated always as (
    private.fold(number || ' ' || invoice_no || ' ' || coalesce(supplier_name, ''))) stored,
  unique (pharmacy_id, id),
  foreign key (purchase_order_id, pharmacy_id) references purchase_orders (id, pharmacy_id),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on goods_in (pharmacy_id, at desc, id desc);
create index on goods_in (pharmacy_id, ltrim(lower(invoice_no), '0'));
create unique index goods_in_once_per_order on goods_in (purchase_order_id) where voided_at is null;

create table public.goods_in_lines (
  goods_in_id uuid,
  line_no integer,
  pharmacy_id uuid not null,
  product_id uuid not null,
  lot_id uuid not null,
  catalog_item_id uuid references catalog_items on delete set null,
  name text not null,
  unit text not null,
  qty quantity not null,
  free_qty quantity not null default 0 check (qty + free_qty > 0),
  amount amount not null,
  primary key (goods_in_id, line_no),
  foreign key (pharmacy_id, goods_in_id) references goods_in (pharmacy_id, id),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id),
  foreign key (pharmacy_id, lot_id) references lots (pharmacy_id, id)
);
create index on goods_in_lines (product_id);
create index on goods_in_lines (catalog_item_id) where catalog_item_id is not null;

create type public.goods_out_kind as enum ('return', 'destroy', 'loss');

create table public.goods_out (
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  number text not null,
  kind goods_out_kind not null,
  reason prose not null,
  supplier_name label,
  user_id uuid,
  at timestamptz not null default now(),
  unique (pharmacy_id, id),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on goods_out (pharmacy_id, at desc, id desc);

-- A line's value is its movement's: `ref_id` is the document and `line_no` the line.
create table public.goods_out_lines (
  goods_out_id uuid,
  line_no integer,
  pharmacy_id uuid not null,
  lot_id uuid not null,
  name text not null,
  unit text not null,
  qty positive_quantity not null,
  primary key (goods_out_id, line_no),
  foreign key (pharmacy_id, goods_out_id) references goods_out (pharmacy_id, id),
  foreign key (pharmacy_id, lot_id) references lots (pharmacy_id, id)
);

alter table goods_in enable row level security;
alter table goods_in_lines enable row level security;
alter table goods_out enable row level security;
alter table goods_out_lines enable row level security;

grant select on goods_in, goods_in_lines, goods_out, goods_out_lines to authenticated, service_role;

create policy "members read goods in" on goods_in for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read its lines" on goods_in_lines for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read goods out" on goods_out for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read its lines" on goods_out_lines for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));
