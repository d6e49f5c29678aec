begin;
create extension if not exists pgtap with schema extensions;
select plan(8);

create temporary view relations as
  select oid, oid::regclass::text as name, relkind, relrowsecurity, reloptions, relnamespace from pg_class
  where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind in ('r', 'p', 'v', 'm');

-- Excludes names with a leading underscore, which are internal functions of the local Supabase.
create temporary view routines as
  select oid, proname::text as name, prosecdef, proconfig, pronamespace from pg_proc
  where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and proname !~ '^_';

select is_empty($$ select name from relations where relkind <> 'v' and not relrowsecurity $$,
  'every table has row level security');

select is_empty($$ select name from relations
                   where relkind = 'v' and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)' $$,
  'every view sets security_invoker');

select is_empty($$ select name from relations
                   where has_table_privilege('anon', oid, 'select, insert, update, delete, truncate')
                      or has_any_column_privilege('anon', oid, 'select, insert, update')
                   union all select name from routines where has_function_privilege('anon', oid, 'execute') $$,
  'the anon role has no privileges');

select is_empty($$ select name from relations, unnest(array['authenticated', 'service_role']) as role
                   where has_table_privilege(role, oid, 'truncate, references, trigger') $$,
  'no API role holds a privilege that policies do not govern');

select set_eq($$ select name from relations where has_any_column_privilege('authenticated', oid, 'insert, update') $$,
  array['products', 'catalog_items', 'discount_tiers'],
  'only three tables grant insert or update to authenticated');

select set_eq($$ select name from routines
                 where pronamespace = 'private'::regnamespace and has_function_privilege('authenticated', oid, 'execute') $$,
  array['barcode_key', 'fold', 'fold_for_search', 'is_owner', 'me', 'my_pharmacy', 'my_supplier', 'refuse',
        'vietnam_day', 'within'],
  'authenticated can execute only the private functions that policies and column checks call');

select is_empty($$ select name from routines where prosecdef and coalesce(proconfig::text, '') !~ 'search_path=' $$,
  'every security definer function sets search_path');

select is_empty($$ select policyname from pg_policies
                   where schemaname in ('public', 'private') and roles <> '{authenticated}' $$,
  'every policy applies only to authenticated');

select * from finish();
rollback;
