-- A person asks for their data to be deleted, and the operator completes the request.

-- Any signed-in user may request deletion, so this includes inactive profiles. Returns null if there is no profile.
create function private.find_latest_profile(auth_user_id uuid) returns profiles
language sql stable as $$
  select * from profiles where auth_id = auth_user_id order by active desc, created_at desc limit 1
$$;

create function private.is_last_in_charge(person profiles) returns boolean
language sql stable as $$
  select person.active and person.role <> 'staff' and not exists (
    select from profiles
    where active and role = person.role and id <> person.id
      and (pharmacy_id = person.pharmacy_id or supplier_id = person.supplier_id))
$$;

create function public.deletion_outlook(input jsonb default '{}') returns jsonb
language sql stable security definer set search_path = public, pg_temp as $$
  select jsonb_build_object(
    'request', (select to_jsonb(deletion_requests) from deletion_requests where auth_id = auth.uid()),
    'closes_business', private.is_last_in_charge(private.find_latest_profile(auth.uid())) is true)
$$;

create function public.request_deletion(input jsonb default '{}') returns jsonb
language sql security definer set search_path = public, pg_temp as $$
  insert into deletion_requests (auth_id, user_id) values (auth.uid(), (private.find_latest_profile(auth.uid())).id)
  on conflict do nothing;
  select to_jsonb(deletion_requests) from deletion_requests where auth_id = auth.uid();
$$;

create function public.open_deletion_requests(input jsonb default '{}') returns jsonb
language sql stable security definer set search_path = public, pg_temp as $$
  select jsonb_build_object('requests', coalesce(jsonb_agg(open_request order by at), '[]'))
  from (
    select request.id, at, profile.name, role, coalesce(pharmacies.name, suppliers.name) as business,
           private.is_last_in_charge(profile) is true as closes_business
    from deletion_requests as request
    cross join private.find_latest_profile(request.auth_id) as profile
    left join pharmacies on pharmacies.id = pharmacy_id
    left join suppliers on suppliers.id = supplier_id
    where status = 'open'
  ) as open_request
$$;

-- The digits of a phone number without its 0 or +84 prefix, so that different spellings compare equal.
create function private.normalize_phone(phone text) returns text
language sql immutable as $$
  select regexp_replace(regexp_replace(phone, '[^0-9+]', '', 'g'), '^(\+84)?0?', '')
$$;

-- Records name people only through `user_id`, which the cascade from the sign-in account sets to null.
create function public.delete_request(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  request deletion_requests;
  person profiles;
begin
  select * into request from deletion_requests where id = (input ->> 'id')::uuid for update;
  if not found then
    perform private.refuse('not_found');
  end if;

  for person in select * from profiles where auth_id = request.auth_id order by pharmacy_id loop
    perform private.lock_stock(person.pharmacy_id) where person.pharmacy_id is not null;
    perform from pharmacies where id = person.pharmacy_id for no key update;
    if private.is_last_in_charge(person) then
      update pharmacies set closed = true, online_orders_on = false where id = person.pharmacy_id;
      update profiles set active = false where pharmacy_id = person.pharmacy_id;
      update suppliers set approved = false where id = person.supplier_id;
    end if;
    -- A small business often gives its owner's own number as its phone.
    update pharmacies set phone = null
    where id = person.pharmacy_id and private.normalize_phone(phone) = private.normalize_phone(person.phone);
    update suppliers set phone = null
    where id = person.supplier_id and private.normalize_phone(phone) = private.normalize_phone(person.phone);
  end loop;

  delete from auth.users where id = request.auth_id;
  update deletion_requests set status = 'done' where id = request.id returning * into request;
  return to_jsonb(request);
end $$;

grant execute on function public.deletion_outlook, public.request_deletion to authenticated;
grant execute on function public.open_deletion_requests, public.delete_request to service_role;
