-- What commands share: once-only ids, document numbers and the notices for the Notifier.

create table private.document_ids (
  id uuid primary key,
  pharmacy_id uuid not null references pharmacies,
  fingerprint bytea not null
);
alter table private.document_ids enable row level security;

-- Claims `input.id`. True when this very command already went through; a concurrent twin waits here for it.
create function private.is_repeat(command text, pharmacy uuid, input jsonb) returns boolean
language plpgsql as $$
declare
  document uuid := input ->> 'id';
  content bytea := sha256(convert_to(command || pharmacy || (input - 'queued' - 'pharmacy_id')::text, 'UTF8'));
begin
  insert into private.document_ids values (document, pharmacy, content) on conflict do nothing;
  if found then
    return false;
  end if;
  if not exists (select from private.document_ids where id = document and fingerprint = content) then
    perform private.refuse('id_reused', jsonb_build_object('id', document));
  end if;
  return true;
end $$;

create table private.document_counters (
  pharmacy_id uuid references pharmacies,
  series text,
  last_number bigint not null,
  primary key (pharmacy_id, series)
);
alter table private.document_counters enable row level security;

create function private.document_number(series text, number bigint) returns text
language sql immutable as $$
  select series || '-' || lpad(number::text, greatest(6, length(number::text)), '0')
$$;

-- A pharmacy's next number in a series, without gaps: NK-000001, NK-000002, ...
create function private.next_number(pharmacy uuid, prefix text) returns text
language sql as $$
  insert into private.document_counters as counter values (pharmacy, prefix, 1)
  on conflict (pharmacy_id, series) do update set last_number = counter.last_number + 1
  returning private.document_number(prefix, last_number)
$$;

-- A command appends this to its result; the Edge handler takes it off and tells the Notifier.
create function private.notices(tenant uuid, kind text, payload jsonb, staff_too boolean default true) returns jsonb
language plpgsql stable as $$
begin
  return jsonb_build_object('notices', (
    select coalesce(jsonb_agg(jsonb_build_object('user_id', id, 'kind', kind, 'payload', payload)), '[]')
    from profiles
    where active and (pharmacy_id = tenant or supplier_id = tenant) and (staff_too or role <> 'staff')));
end $$;

-- Does nothing: a health check, and the floor that the benchmark measures every call against.
create function public.ping(input jsonb default '{}') returns jsonb
language sql immutable set search_path = '' as $$ select '{}'::jsonb $$;

grant execute on function public.ping to authenticated, service_role;
