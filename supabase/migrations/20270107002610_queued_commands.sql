-- The commands that a phone may queue: sales and stock checks.

create function private.record_command(command text, author profiles, input jsonb, approved boolean) returns void
language plpgsql as $$
begin
  case command
    when 'post_sale' then perform private.record_sale(author, input, approved);
    when 'post_stock_check' then perform private.record_stock_check(author, input);
  end case;
end $$;

-- A queued command names its pharmacy, because its author may have left it since.
create function private.command_author(input jsonb) returns profiles
language plpgsql stable as $$
declare
  pharmacy uuid := input ->> 'pharmacy_id';
  author profiles;
begin
  if (input ->> 'auth_id')::uuid <> auth.uid() then
    perform private.refuse('signed_out');
  end if;
  select * into author from profiles where auth_id = auth.uid() and coalesce(pharmacy_id = pharmacy, active);
  if author.pharmacy_id is null or not (author.active or input @> '{"queued": true}') then
    perform private.refuse('forbidden');
  end if;
  return author;
end $$;

create function private.flagged_answer(flag flagged_commands) returns jsonb
language sql stable as $$
  select jsonb_build_object('id', flag.id, 'outcome', 'flagged', 'code', flag.code, 'details', flag.details)
$$;

create function private.flag_command(command text, author profiles, input jsonb, code text, details jsonb default '{}')
returns jsonb
language plpgsql as $$
declare
  document uuid := input ->> 'id';
  notices jsonb := '{}';
begin
  perform private.within(octet_length(input::text), 0, 2097152, 'request');
  insert into flagged_commands (id, pharmacy_id, user_id, command, input, code, details)
  values (document, author.pharmacy_id, author.id, command, input, code, details)
  on conflict do nothing;
  if found then
    notices := private.notices(author.pharmacy_id, 'work_flagged', jsonb_build_object('id', document));
  end if;
  return notices || (select private.flagged_answer(flag) from flagged_commands as flag where id = document);
end $$;

-- Runs a sale or a stock check once. Returns null when its document is posted, else the `flagged` answer.
-- Only a queued command is flagged; a live one is refused.
create function private.post_or_flag(command text, input jsonb) returns jsonb
language plpgsql as $$
declare
  author profiles := private.command_author(input);
  document uuid := input ->> 'id';
  queued boolean := input @> '{"queued": true}';
  details text;
begin
  input := input - 'auth_id';
  begin
    if private.is_repeat(command, author.pharmacy_id, input) then
      return (select private.flagged_answer(flag) from flagged_commands as flag
              where id = document and status <> 'posted');
    end if;
  exception when raise_exception then
    if not queued then raise; end if;
    -- Its id belongs to other content, so it is kept under one made from its own.
    input := input || jsonb_build_object('id', md5(author.id || input::text)::uuid);
    return private.flag_command(command, author, input, 'id_reused');
  end;
  if not author.active then
    return private.flag_command(command, author, input, 'author_removed');
  end if;

  begin
    perform private.lock_stock(author.pharmacy_id);
    perform private.record_command(command, author, input, approved => false);
    return null;
  exception
    when raise_exception then
      if not queued then raise; end if;
      get stacked diagnostics details = pg_exception_detail;
      return private.flag_command(command, author, input, sqlerrm, details::jsonb);
    when data_exception or integrity_constraint_violation then
      if not queued then raise; end if;
      return private.flag_command(command, author, input, 'invalid_input');
  end;
end $$;
