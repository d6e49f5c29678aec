create table public.stock_checks (
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  number text not null,
  user_id uuid,
  at timestamptz not null default now(),
  unique (pharmacy_id, id),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on stock_checks (pharmacy_id, at desc, id desc);

create table public.stock_check_lines (
  stock_check_id uuid,
  lot_id uuid,
  pharmacy_id uuid not null,
  line_no integer not null,
  name text not null,
  unit text not null,
  counted quantity not null,
  counted_at timestamptz not null,
  -- The ledger's quantity at `counted_at`. An earlier sale that arrives late corrects it.
  system_qty bigint not null,
  -- Only a posted line binds the ledger. A later count supersedes it; one that can't be true needs a recount.
  result text not null check (result in ('posted', 'superseded', 'recount')),
  -- The online orders in the way, when a line needs a recount for being below what is reserved.
  reserved_for text[] not null default '{}',
  primary key (stock_check_id, lot_id),
  unique (stock_check_id, line_no),
  foreign key (pharmacy_id, stock_check_id) references stock_checks (pharmacy_id, id),
  foreign key (pharmacy_id, lot_id) references lots (pharmacy_id, id)
);
create index on stock_check_lines (lot_id, counted_at) where result = 'posted';
create index on stock_check_lines (pharmacy_id) where result = 'recount';

alter table stock_checks enable row level security;
alter table stock_check_lines enable row level security;

grant select on stock_checks, stock_check_lines to authenticated, service_role;

create policy "members read stock checks" on stock_checks for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));

create policy "members read their lines" on stock_check_lines for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()));
