-- Queued work that the server could not post, kept whole until an owner posts or dismisses it.
create table public.flagged_commands (
  -- The id that its document takes if it is posted.
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  user_id uuid,
  command text not null check (command in ('post_sale', 'post_stock_check')),
  input jsonb not null,
  -- The refusal.
  code text not null,
  details jsonb not null,
  flagged_at timestamptz not null default now(),
  status text not null default 'open' check (status in ('open', 'posted', 'dismissed')),
  resolved_at timestamptz check ((status = 'open') = (resolved_at is null)),
  dismiss_reason prose check ((status = 'dismissed') = (dismiss_reason is not null)),
  foreign key (pharmacy_id, user_id) references profiles (pharmacy_id, id) on delete set null (user_id)
);
create index on flagged_commands (pharmacy_id, status, flagged_at desc, id desc);

alter table flagged_commands enable row level security;

grant select on flagged_commands to authenticated, service_role;

create policy "owners read all flagged work, staff their own" on flagged_commands for select to authenticated
  using (pharmacy_id = (select private.my_pharmacy())
         and (user_id = (select (private.me()).id) or (select private.is_owner())));
