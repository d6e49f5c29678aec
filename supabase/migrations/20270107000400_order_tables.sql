create type public.purchase_order_status as enum
  ('sent', 'confirmed', 'shipped', 'delivered', 'rejected', 'cancelled');

-- One series for everyone, so that buyer and supplier quote the same number and neither sees it twice.
create sequence private.purchase_order_numbers;

create table public.purchase_orders (
  id uuid primary key,
  number text not null unique default private.document_number('DH', nextval('private.purchase_order_numbers')),
  pharmacy_id uuid not null references pharmacies,
  supplier_id uuid not null references suppliers,
  status purchase_order_status not null default 'sent',
  tier_name label,
  percent tier_percent not null,
  subtotal amount not null,
  discount amount not null,
  total amount not null check (total = subtotal - discount),
  -- The total as placed, which stays visible after the supplier confirms less.
  ordered_total amount not null,
  delivery_days integer not null,
  note prose,
  -- Set by Goods In. The supplier's "delivered" moves no stock and leaves this null.
  received_at timestamptz,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (id, pharmacy_id),
  unique (id, pharmacy_id, supplier_id)
);
create index on purchase_orders (pharmacy_id, created_at desc, id desc);
create index on purchase_orders (pharmacy_id) where received_at is null;
create index on purchase_orders (supplier_id, created_at desc, id desc);
create index on purchase_orders (supplier_id, status, created_at desc, id desc);

create table public.purchase_order_lines (
  purchase_order_id uuid,
  catalog_item_id uuid,
  pharmacy_id uuid not null,
  supplier_id uuid not null,
  line_no integer not null,
  name text not null,
  folded_name text collate "C" not null default '',
  code text,
  strength text not null default '',
  maker text not null,
  packing text not null,
  unit text not null,
  pack_size integer,
  base_unit text,
  price unit_price not null,
  percent numeric not null,
  qty positive_quantity not null,
  confirmed_qty integer check (confirmed_qty between 0 and qty),
  -- In the supplier's unit like the others, and a fraction when part of a pack arrived.
  received_qty numeric check (received_qty between 0 and confirmed_qty),
  free_qty numeric not null default 0,
  primary key (purchase_order_id, catalog_item_id),
  foreign key (purchase_order_id, pharmacy_id, supplier_id) references purchase_orders (id, pharmacy_id, supplier_id),
  foreign key (supplier_id, catalog_item_id) references catalog_items (supplier_id, id)
);
create index on purchase_order_lines (catalog_item_id, pharmacy_id);

create table public.purchase_order_events (
  id bigint generated always as identity primary key,
  purchase_order_id uuid not null,
  pharmacy_id uuid not null,
  supplier_id uuid not null,
  status purchase_order_status not null,
  user_id uuid references profiles on delete set null,
  reason prose,
  at timestamptz not null default now(),
  foreign key (purchase_order_id, pharmacy_id, supplier_id) references purchase_orders (id, pharmacy_id, supplier_id)
);
create index on purchase_order_events (purchase_order_id);

alter table purchase_orders enable row level security;
alter table purchase_order_lines enable row level security;
alter table purchase_order_events enable row level security;

grant select on purchase_orders, purchase_order_lines, purchase_order_events to authenticated, service_role;

create policy "owner and supplier read an order, staff its delivery" on purchase_orders for select to authenticated
  using (supplier_id = (select private.my_supplier())
         or (pharmacy_id = (select private.my_pharmacy())
             and (status in ('shipped', 'delivered') or (select private.is_owner()))));

create policy "lines follow their order" on purchase_order_lines for select to authenticated
  using (exists (select from purchase_orders where purchase_orders.id = purchase_order_id));

create policy "the trail follows its order" on purchase_order_events for select to authenticated
  using (exists (select from purchase_orders where purchase_orders.id = purchase_order_id));
