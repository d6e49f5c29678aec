create type public.online_order_status as enum ('new', 'accepted', 'ready', 'completed', 'rejected', 'expired');

create table private.online_orders (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null references pharmacies,
  external_ref label not null,
  contact_name label not null,
  distance_km numeric not null check (private.within(distance_km, 0, 20000, 'distance')),
  deadline timestamptz not null,
  status online_order_status not null default 'new',
  reason prose,
  delivered boolean not null default false,
  sale_id uuid,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (pharmacy_id, id),
  unique (pharmacy_id, external_ref),
  foreign key (pharmacy_id, sale_id) references sales (pharmacy_id, id)
);
create index on private.online_orders (pharmacy_id, created_at desc, id desc);
create index on private.online_orders (pharmacy_id, status, deadline);

-- The table's columns, in order. No timer writes `expired`: every read derives it from the deadline.
create view public.online_orders with (security_invoker = true) as
  select id, pharmacy_id, external_ref, contact_name, distance_km, deadline,
         case when status = 'new' and deadline <= now() then 'expired' else status end as status,
         reason, delivered, sale_id, created_at, updated_at
  from private.online_orders;

create table public.online_order_items (
  online_order_id uuid,
  line_no integer,
  pharmacy_id uuid not null,
  barcode label,
  name label not null,
  qty positive_quantity not null,
  -- Set by a match by hand, or from the barcode on acceptance, which also fixes the unit and the price.
  product_id uuid,
  pack_id uuid references product_packs on delete set null,
  unit text,
  unit_size integer,
  price unit_price,
  primary key (online_order_id, line_no),
  foreign key (pharmacy_id, online_order_id) references private.online_orders (pharmacy_id, id),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id) on delete set null (product_id)
);
create index on online_order_items (product_id);
create index on online_order_items (pack_id);

-- A lot's `qty_reserved` is the sum of its rows here.
create table public.lot_reservations (
  online_order_id uuid,
  line_no integer,
  lot_id uuid,
  pharmacy_id uuid not null,
  qty bigint not null check (qty > 0),
  primary key (online_order_id, line_no, lot_id),
  foreign key (pharmacy_id, online_order_id) references private.online_orders (pharmacy_id, id),
  foreign key (pharmacy_id, lot_id) references lots (pharmacy_id, id)
);
create index on lot_reservations (lot_id);

create function private.apply_reservation() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  update lots set qty_reserved = qty_reserved + coalesce(new.qty, 0) - coalesce(old.qty, 0)
  where id = coalesce(new.lot_id, old.lot_id);
  return null;
end $$;

create trigger apply_reservation after insert or update or delete on lot_reservations
  for each row execute function private.apply_reservation();

-- The references of the online orders that hold part of a lot, to name what is in the way.
create function private.orders_reserving(lot uuid) returns text[]
language sql stable as $$
  select array(select distinct external_ref::text from lot_reservations
               join online_orders on online_orders.id = online_order_id where lot_id = lot order by 1)
$$;

alter table private.online_orders enable row level security;
alter table online_order_items enable row level security;
alter table lot_reservations enable row level security;

grant select on private.online_orders, online_orders, online_order_items, lot_reservations
  to authenticated, service_role;

create policy "members read online orders" on private.online_orders for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read their items" on online_order_items for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read reservations" on lot_reservations for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));
