begin;
create extension if not exists pgtap with schema extensions;
select plan(8);

create temporary view relations as
  select oid, oid::regclass::text as name, relkind, relrowsecurity, reloptions, relnamespace from pg_class
  where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind in ('r', 'p', 'v', 'm');

-- A leading underscore marks what a local Supabase adds for itself.
create temporary view routines as
  select oid, proname::text as name, prosecdef, proconfig, pronamespace from pg_proc
  where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and proname !~ '^_';

select is_empty($$ select name from relations where relkind <> 'v' and not relrowsecurity $$,
  'every table has row level security');

select is_empty($$ select name from relations
                   where relkind = 'v' and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)' $$,
  'every view runs as its caller');

select is_empty($$ select name from relations
                   where has_table_privilege('anon', oid, 'select, insert, update, delete, truncate')
                      or has_any_column_privilege('anon', oid, 'select, insert, update')
                   union all select name from routines where has_function_privilege('anon', oid, 'execute') $$,
  'a signed-out caller is granted nothing');

select is_empty($$ select name from relations, unnest(array['authenticated', 'service_role']) as role
                   where has_table_privilege(role, oid, 'truncate, references, trigger') $$,
  'no API role holds a privilege that policies do not govern');

select set_eq($$ select name from relations where has_any_column_privilege('authenticated', oid, 'insert, update') $$,
  array['products', 'catalog_items', 'discount_tiers'],
  'only three tables take plain writes');

select set_eq($$ select name from routines
                 where pronamespace = 'private'::regnamespace and has_function_privilege('authenticated', oid, 'execute') $$,
  array['barcode_key', 'fold', 'fold_for_search', 'is_owner', 'me', 'my_pharmacy', 'my_supplier', 'refuse',
        'vietnam_day', 'within'],
  'the only helpers granted are those that policies and column checks call');

select is_empty($$ select name from routines where prosecdef and coalesce(proconfig::text, '') !~ 'search_path=' $$,
  'every definer function fixes its search path');

select is_empty($$ select policyname from pg_policies
                   where schemaname in ('public', 'private') and roles <> '{authenticated}' $$,
  'every policy is for signed-in callers alone');

select * from finish();
rollback;
