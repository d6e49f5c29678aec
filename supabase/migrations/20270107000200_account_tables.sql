create type public.member_role as enum ('owner', 'staff', 'supplier');

create domain public.tax_code as text check (value ~ '^([0-9]{10}(-?[0-9]{3})?|[0-9]{12})$');

create table public.pharmacies (
  id uuid primary key default gen_random_uuid(),
  name label not null,
  license_no label not null,
  province label not null,
  district label not null,
  address prose not null default '',
  phone label,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  expiry_window_days integer not null default 90 check (private.within(expiry_window_days, 1, 730, 'days')),
  online_orders_on boolean not null default true,
  -- Set when the last owner's data is deleted: the records stay, new business stops.
  closed boolean not null default false,
  created_at timestamptz not null default now()
);

-- Apart from the pharmacy's row because staff read that and must not read this.
create table public.pharmacy_invites (
  pharmacy_id uuid primary key references pharmacies,
  invite_code text not null unique
);

create table public.suppliers (
  id uuid primary key default gen_random_uuid(),
  name label not null,
  tax_code tax_code not null,
  address prose not null default '',
  phone label,
  delivery_days integer not null default 2 check (private.within(delivery_days, 0, 60, 'days')),
  approved boolean not null default false,
  created_at timestamptz not null default now()
);

-- A person who moves to another pharmacy gets a new profile; the old one stays on the records they made.
create table public.profiles (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null references auth.users on delete cascade,
  name label not null,
  phone label,
  role member_role not null,
  pharmacy_id uuid references pharmacies,
  supplier_id uuid references suppliers,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  check ((role = 'supplier') = (supplier_id is not null) and (role = 'supplier') = (pharmacy_id is null)),
  unique (pharmacy_id, id),
  unique (auth_id, pharmacy_id)
);
create unique index profiles_one_active on profiles (auth_id) where active;
create index on profiles (supplier_id);

create table public.deletion_requests (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid unique references auth.users on delete set null,
  -- Null if the user signed up but never created a profile.
  user_id uuid unique references profiles on delete set null,
  at timestamptz not null default now(),
  status text not null default 'open' check (status in ('open', 'done'))
);

-- Who is calling. Everything goes through the active profile, so removing someone takes effect at once.

create function private.me() returns profiles
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select profiles from profiles where auth_id = auth.uid() and active);
end $$;

create function private.my_pharmacy() returns uuid
language sql stable as $$ select (private.me()).pharmacy_id $$;

-- Null while the supplier is unapproved or suspended.
create function private.my_supplier() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  mine uuid := (private.me()).supplier_id;
begin
  return (select id from suppliers where id = mine and approved);
end $$;

create function private.is_owner() returns boolean
language sql stable as $$ select coalesce((private.me()).role = 'owner', false) $$;

-- The first line of every command and read: the caller's profile, or a refusal.
create function private.caller(variadic roles member_role[]) returns profiles
language plpgsql stable as $$
declare
  me profiles := private.me();
begin
  if me.id is null or me.role <> all (roles) or (me.role = 'supplier' and private.my_supplier() is null) then
    perform private.refuse('forbidden');
  end if;
  return me;
end $$;

grant execute on function private.me, private.my_pharmacy, private.my_supplier, private.is_owner
  to authenticated, service_role;

alter table pharmacies enable row level security;
alter table pharmacy_invites enable row level security;
alter table suppliers enable row level security;
alter table profiles enable row level security;
alter table deletion_requests enable row level security;

grant select on pharmacies, pharmacy_invites, suppliers, profiles, deletion_requests to authenticated;
grant select on pharmacies, suppliers, profiles, deletion_requests to service_role;

create policy "members read their pharmacy" on pharmacies for select to authenticated
  using (id = (select private.my_pharmacy()));

create policy "owners read the invite code" on pharmacy_invites for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy()) and (select private.is_owner()));

create policy "pharmacies read approved suppliers, a supplier itself" on suppliers for select to authenticated
  using ((approved and (select private.my_pharmacy()) is not null) or id = (select (private.me()).supplier_id));

create policy "people read themselves, owners their staff" on profiles for select to authenticated
  using (id = (select (private.me()).id)
         or (pharmacy_id = (select private.my_pharmacy()) and (select private.is_owner())));

create policy "people read their own request" on deletion_requests for select to authenticated
  using (auth_id = (select auth.uid()));
