-- Reading flagged work, and the owner's two answers to it.

create function private.flag_json(flag flagged_commands) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(flag) || jsonb_build_object('user_name', (select name from profiles where id = flag.user_id));
end $$;

create function public.flagged_work(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  page_size constant integer := 50;
  wanted text := input ->> 'status';
  after_at timestamptz := input #>> '{after, at}';
  after_id uuid := input #>> '{after, id}';
begin
  return (
    with page as (
      select id, flagged_at as at, private.flag_json(flag) - 'input' as summary
      from flagged_commands as flag
      where private.can_see_work(me, pharmacy_id, user_id) and status = wanted
        and (after_at is null or (flagged_at, id) < (after_at, after_id))
      order by flagged_at desc, id desc limit page_size
    )
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(summary order by at desc, id desc), '[]'),
      'next', (select jsonb_build_object('at', at, 'id', id) from page order by at desc, id desc offset page_size - 1))
    from page);
end $$;

create function private.visible_flag(viewer profiles, document uuid) returns flagged_commands
language plpgsql stable as $$
declare
  flag flagged_commands;
begin
  select * into flag from flagged_commands where id = document and private.can_see_work(viewer, pharmacy_id, user_id);
  if not found then
    perform private.refuse('not_found');
  end if;
  return flag;
end $$;

create function public.flagged_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return private.flag_json(private.visible_flag(me, (input ->> 'id')::uuid));
end $$;

-- Posts flagged work under its own author, time and prices, or dismisses it with a reason.
create function public.resolve_flagged(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  target text := input ->> 'to';
  why prose := nullif(btrim(input ->> 'reason'), '');
  flag flagged_commands;
  author profiles;
begin
  perform private.lock_stock(me.pharmacy_id);
  flag := private.visible_flag(me, (input ->> 'id')::uuid);
  if (target in ('posted', 'dismissed')) is not true then
    perform private.refuse('invalid_input', '{"field": "to"}');
  elsif flag.status = target then
    return private.flag_json(flag);
  elsif flag.status <> 'open' then
    perform private.refuse('already_resolved');
  elsif target = 'dismissed' and why is null then
    perform private.refuse('reason_required');
  end if;

  if target = 'posted' then
    select * into author from profiles where id = flag.user_id;
    -- The profile is gone if its data has been deleted, and then the document has no author.
    author.pharmacy_id := flag.pharmacy_id;
    perform private.record_command(flag.command, author, flag.input, approved => true);
  end if;
  update flagged_commands
  set status = target, resolved_at = now(), dismiss_reason = case target when 'dismissed' then why end
  where id = flag.id returning * into flag;
  return private.flag_json(flag);
end $$;

grant execute on function public.flagged_work, public.flagged_detail, public.resolve_flagged to authenticated;
