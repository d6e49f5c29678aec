create type public.pay_type as enum ('cash', 'transfer', 'card');

-- Twin of rules/sales.ts. The phone knows both parts, so a number is the same offline and after syncing.
create function private.sale_number(id uuid, at timestamptz) returns text
language sql stable as $$
  select 'HD-' || to_char(private.vietnam_day(at), 'YYMMDD') || '-' || upper(right(id::text, 8))
$$;

create table public.sales (
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  number text not null,
  user_id uuid,
  at timestamptz not null default now(),
  channel text not null default 'counter' check (channel in ('counter', 'online')),
  -- The discount on the whole cart; each line holds its own and its share of this.
  discount amount not null default 0,
  total amount not null,
  pay_type pay_type not null,
  rx_seen boolean not null default false,
  prescriber label,
  prescription_code label,
  status text not null default 'done' check (status in ('done', 'voided')),
  voided_at timestamptz check ((status = 'voided') = (voided_at is not null)),
  void_reason prose,
  unique (pharmacy_id, id),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on sales (pharmacy_id, at desc, id desc);
create index on sales (user_id, at desc, id desc);

-- The lots a line took are its movements: `ref_id` is the sale and `line_no` the line.
create table public.sale_lines (
  sale_id uuid,
  line_no integer,
  pharmacy_id uuid not null,
  product_id uuid not null,
  pack_id uuid,
  name text not null,
  -- `qty` and `price` are in this unit, which holds `unit_size` base units.
  unit text not null,
  unit_size integer not null default 1,
  qty positive_quantity not null,
  price unit_price not null,
  discount amount not null default 0,
  cart_discount bigint not null default 0,
  total bigint generated always as (qty * price - discount - cart_discount) stored check (total >= 0),
  cost bigint not null,
  primary key (sale_id, line_no),
  foreign key (pharmacy_id, sale_id) references sales (pharmacy_id, id),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id),
  foreign key (product_id, pack_id) references product_packs (product_id, id)
);
create index on sale_lines (product_id, pack_id);

alter table sales enable row level security;
alter table sale_lines enable row level security;

grant select on sales, sale_lines to authenticated, service_role;

create policy "owners read all sales, staff their own" on sales for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy())
         and (user_id = (select (private.me()).id) or (select private.is_owner())));

create policy "lines follow their sale" on sale_lines for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()) and exists (select from sales where sales.id = sale_id));
