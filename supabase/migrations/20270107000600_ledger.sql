-- Stock is a ledger: inserting movements is the only way a lot's quantity changes.

create type public.movement_type as enum ('in', 'sale', 'return', 'destroy', 'adjust', 'online');
create type public.movement_source as enum ('goods_in', 'goods_out', 'stock_check', 'sale', 'lot_correction');

create table public.lots (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null,
  product_id uuid not null,
  lot_no label,
  expiry date check (expiry between '1900-01-01' and '2199-12-31'),
  qty_on_hand bigint not null default 0,
  qty_reserved bigint not null default 0,
  -- Sums over the lot's receipts, kept whole so that its average cost never drifts by rounding.
  received_qty bigint not null default 0,
  received_value bigint not null default 0,
  cost bigint generated always as (coalesce(round(received_value::numeric / nullif(received_qty, 0)), 0)) stored,
  created_at timestamptz not null default now(),
  constraint lots_never_short check (qty_reserved between 0 and qty_on_hand),
  unique (pharmacy_id, id),
  constraint lots_identity unique nulls not distinct (product_id, lot_no, expiry),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id)
);
create index on lots (pharmacy_id, expiry);

create table public.stock_movements (
  id bigint generated always as identity primary key,
  pharmacy_id uuid not null,
  lot_id uuid not null,
  -- Filled from the lot.
  product_id uuid not null,
  -- A void repeats the type with the opposite sign, so sums by type are net.
  type movement_type not null,
  qty bigint not null check (qty <> 0),
  -- Signed cost. Left out, it is the quantity at the lot's average cost.
  value bigint not null,
  source movement_source not null,
  ref_id uuid not null,
  line_no integer,
  user_id uuid,
  at timestamptz not null default now(),
  reason text,
  foreign key (pharmacy_id, lot_id) references lots (pharmacy_id, id),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on stock_movements (lot_id, at);
create index on stock_movements (product_id, at, id);
create index on stock_movements (ref_id);
create index on stock_movements (pharmacy_id, at) include (product_id, qty) where type in ('sale', 'online');

create function private.complete_movement() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  select product_id, coalesce(new.value, round(new.qty::numeric * received_value / nullif(received_qty, 0)), 0)
  into new.product_id, new.value
  from lots where id = new.lot_id;
  return new;
end $$;

create trigger complete_movement before insert on stock_movements
  for each row execute function private.complete_movement();

create function private.apply_movements() returns trigger
language plpgsql set search_path = public, pg_temp as $$
begin
  update lots
  set qty_on_hand = qty_on_hand + change.qty,
      received_qty = lots.received_qty + change.received_qty,
      received_value = lots.received_value + change.received_value
  from (
    select lot_id, sum(qty) as qty,
           coalesce(sum(qty) filter (where is_receipt), 0) as received_qty,
           coalesce(sum(value) filter (where is_receipt), 0) as received_value
    -- Stock that a correction moves into a lot brings its cost along.
    from written, lateral (select type = 'in' or (source = 'lot_correction' and qty > 0)) as kind (is_receipt)
    group by lot_id
  ) as change
  where lots.id = change.lot_id;
  return null;
end $$;

create trigger apply_movements after insert on stock_movements referencing new table as written
  for each statement execute function private.apply_movements();

-- The one change a movement allows is losing its author, when that person's data is deleted.
create function private.keep_movement() returns trigger
language plpgsql as $$
begin
  if tg_op = 'DELETE' or new.user_id is not null or to_jsonb(new) - 'user_id' <> to_jsonb(old) - 'user_id' then
    perform private.refuse('forbidden');
  end if;
  return new;
end $$;

create trigger keep_movement before update or delete on stock_movements
  for each row execute function private.keep_movement();

-- Movements and links count in the base unit. Links can be made again, so another unit just drops them.
create function private.change_base_unit() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from stock_movements where product_id = old.id) then
    perform private.refuse('unit_fixed', jsonb_build_object('unit', old.unit));
  end if;
  delete from product_links where product_id = old.id and private.fold(new.unit) <> private.fold(old.unit);
  return new;
end $$;

create trigger change_base_unit before update of unit on products
  for each row when (new.unit <> old.unit) execute function private.change_base_unit();

-- Twin of rules/lots.ts. A lot is good through its expiry day.
create function private.lot_available(lot lots, day date) returns bigint
language sql immutable as $$
  select case when lot.expiry < day then 0 else lot.qty_on_hand - lot.qty_reserved end
$$;

alter table lots enable row level security;
alter table stock_movements enable row level security;

grant select on lots, stock_movements to authenticated, service_role;

create policy "members read lots" on lots for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "owners read movements, staff all but colleagues' sales" on stock_movements for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy())
         and (source <> 'sale' or user_id = (select (private.me()).id) or (select private.is_owner())));
