-- waiting → claimed → received → sent, or else refused (a clear no) or unknown (no clear answer).
create type public.authority_stage as enum ('waiting', 'claimed', 'received', 'sent', 'refused', 'unknown');

create function private.authority_status(stage authority_stage) returns text
language sql immutable as $$
  select case when stage = 'sent' then 'sent' when stage in ('refused', 'unknown') then 'failed' else 'pending' end
$$;

-- Whether the authority holds the record, or may. It deletes nothing, so such a record is never rebuilt or dropped.
create function private.has_left(stage authority_stage) returns boolean
language sql immutable as $$ select stage not in ('waiting', 'refused') $$;

create table public.authority_records (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null references pharmacies,
  kind text not null check (kind in ('in', 'sale')),
  reason text not null check (reason in ('opening-balance', 'supplier', 'return', 'sale-retail')),
  -- The opening has no document, so its `source_id` names nothing.
  source text not null check (source in ('opening', 'goods_in', 'sale')),
  source_id uuid not null default gen_random_uuid(),
  reference text not null,
  at timestamptz not null,
  stage authority_stage not null default 'waiting',
  status text generated always as (private.authority_status(stage)) stored,
  error text,
  -- What the latest attempt sent, with each item's product, name and unit beside it.
  payload jsonb,
  attempt integer not null default 0,
  claimed_at timestamptz,
  transaction_id text,
  answered_at timestamptz,
  unique (source_id, kind, pharmacy_id)
);
create index on authority_records (pharmacy_id, at, id);
create index on authority_records (pharmacy_id, stage, at, id) where stage <> 'sent';
create unique index authority_one_opening on authority_records (pharmacy_id) where source = 'opening';

create table private.authority_starts (
  pharmacy_id uuid primary key references pharmacies,
  starts_at timestamptz not null,
  opening_already_sent boolean not null default false,
  -- The last movement that the opening took in. Null until the opening has left.
  opening_through bigint
);

create table private.authority_accounts (
  pharmacy_id uuid primary key references pharmacies,
  username label,
  -- The password and the token, encrypted with a key that only the functions have.
  sealed text,
  -- Set when the authority turns the password down. It isn't tried again, since that may lock the account.
  refused boolean not null default false,
  -- One function at a time talks to the authority for a pharmacy.
  turn uuid,
  busy_until timestamptz not null default now()
);

-- The authority's units as last read, and (not `listed`) the pharmacy's own words for them.
create table private.authority_units (
  pharmacy_id uuid references pharmacies,
  name text,
  unit_id text not null,
  listed boolean not null,
  primary key (pharmacy_id, name)
);

create function private.begin_reporting() returns trigger
language plpgsql as $$
begin
  insert into private.authority_starts values (new.id, new.created_at);
  insert into private.authority_accounts values (new.id);
  return null;
end $$;

create trigger begin_reporting after insert on pharmacies
  for each row execute function private.begin_reporting();

alter table authority_records enable row level security;
alter table private.authority_starts enable row level security;
alter table private.authority_accounts enable row level security;
alter table private.authority_units enable row level security;

grant select on authority_records to authenticated, service_role;

-- Payloads hold prices, so staff read records only through functions that take those out.
create policy "owners read authority records" on authority_records for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()) and (select private.is_owner()));
