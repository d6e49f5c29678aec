-- What every area builds on: closed defaults, refusals, limits and the shared pure rules.

create extension if not exists pg_trgm with schema extensions;

-- The API exposes `public` only. Usage lets policies and column checks reach helpers granted by name.
create schema private;
grant usage on schema private to authenticated, service_role;

alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;

create function private.refuse(code text, details jsonb default '{}') returns void
language plpgsql as $$
begin
  raise exception using message = code, detail = details::text;
end $$;

-- Limits. contracts/limits.ts holds the same figures for the phone.

create function private.within(value numeric, lowest numeric, highest numeric, limit_name text) returns boolean
language plpgsql immutable as $$
begin
  if value not between lowest and highest then
    perform private.refuse('out_of_bounds', jsonb_build_object('limit', limit_name, 'min', lowest, 'max', highest));
  end if;
  return true;
end $$;

create domain public.quantity as integer check (private.within(value, 0, 1000000, 'quantity'));
create domain public.positive_quantity as integer check (private.within(value, 1, 1000000, 'quantity'));
create domain public.unit_price as bigint check (private.within(value, 0, 1000000000, 'unit_price'));
create domain public.amount as bigint check (private.within(value, 0, 1000000000000, 'amount'));
create domain public.tier_percent as numeric
  check (private.within(value, 0, 50, 'tier_percent') and value = round(value, 2));
create domain public.label as text check (private.within(length(value), 1, 200, 'name') and value ~ '\S');
create domain public.prose as text check (private.within(length(value), 0, 1000, 'text'));

create function private.check_lines(lines jsonb, most integer default 500) returns void
language plpgsql as $$
begin
  if jsonb_typeof(lines) is distinct from 'array' then
    perform private.refuse('invalid_input', '{"field": "lines"}');
  end if;
  perform private.within(jsonb_array_length(lines), 1, most, 'lines');
end $$;

-- Twins of functions/_shared/rules, held equal by property tests.

create function private.vietnam_day(instant timestamptz default now()) returns date
language sql immutable as $$
  select (instant at time zone interval '7 hours')::date
$$;

create function private.day_start(day date) returns timestamptz
language sql immutable as $$
  select day::timestamp at time zone interval '7 hours'
$$;

create function private.percent_of(whole numeric, percent numeric) returns bigint
language sql immutable as $$
  select round(whole * percent * 0.01)::bigint
$$;

-- Largest remainder, ties to the earlier line, so that the shares add up to the whole.
create function private.spread(whole bigint, weights bigint[]) returns bigint[]
language sql immutable as $$
  with parts as (
    select place,
           div(whole::numeric * weight, nullif(sum(weight) over (), 0)) as share,
           mod(whole::numeric * weight, nullif(sum(weight) over (), 0)) as remainder
    from unnest(weights) with ordinality as line (weight, place)
  ), shares as (
    select place,
           share + (row_number() over (order by remainder desc, place) <= whole - sum(share) over ())::int as share
    from parts
  )
  select coalesce(array_agg(coalesce(share, 0)::bigint order by place), '{}') from shares
$$;

-- Lower-case words without accents. A point or comma survives, as a point, only inside a number.
create function private.fold(words text) returns text
language sql immutable as $$
  select btrim(regexp_replace(
    lower(translate(regexp_replace(normalize(words, nfkd), '[\u0300-\u036f]', '', 'g'), 'đĐÐ,', 'ddd.') collate "C"),
    '(?:[^a-z0-9.]|(?<![0-9])\.|\.(?![0-9]))+', ' ', 'g'))
$$;

-- A valid GTIN compares as 14 digits, because scanners add and drop leading zeros. Other codes stay as typed.
create function private.barcode_key(code text) returns text
language sql immutable strict as $$
  select case
    when btrim(code) !~ '^([0-9]{8}|[0-9]{12,14})$' then btrim(code)
    when (select sum(substr(lpad(btrim(code), 14, '0'), place, 1)::int * (1 + 2 * (place % 2)))
          from generate_series(1, 14) as place) % 10 = 0 then lpad(btrim(code), 14, '0')
    else btrim(code)
  end
$$;

grant execute on function private.refuse, private.within, private.vietnam_day, private.fold, private.barcode_key
  to authenticated, service_role;
