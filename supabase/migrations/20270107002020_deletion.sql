-- A person asks for their data to be deleted, and the operator completes the request.

-- Anyone with a profile may ask, also a deactivated member or an unapproved supplier.
create function private.latest_profile() returns profiles
language plpgsql stable as $$
declare
  mine profiles;
begin
  select * into mine from profiles where auth_id = auth.uid() order by active desc, created_at desc limit 1;
  if not found then
    perform private.refuse('forbidden');
  end if;
  return mine;
end $$;

create function private.is_last_in_charge(person profiles) returns boolean
language sql stable as $$
  select person.active and person.role <> 'staff' and not exists (
    select from profiles
    where active and role = person.role and id <> person.id
      and (pharmacy_id = person.pharmacy_id or supplier_id = person.supplier_id))
$$;

create function public.deletion_outlook(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.latest_profile();
begin
  return jsonb_build_object(
    'request', (select to_jsonb(deletion_requests) from deletion_requests where user_id = me.id),
    'closes_business', private.is_last_in_charge(me));
end $$;

create function public.request_deletion(input jsonb default '{}') returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.latest_profile();
begin
  insert into deletion_requests (user_id) values (me.id) on conflict do nothing;
  return (select to_jsonb(deletion_requests) from deletion_requests where user_id = me.id);
end $$;

create function public.open_deletion_requests(input jsonb default '{}') returns jsonb
language sql stable security definer set search_path = public, pg_temp as $$
  select jsonb_build_object('requests', coalesce(jsonb_agg(waiting order by at), '[]'))
  from (
    select request.id, at, profiles.name, role, coalesce(pharmacies.name, suppliers.name) as business,
           private.is_last_in_charge(profiles) as closes_business
    from deletion_requests as request
    join profiles on profiles.id = user_id
    left join pharmacies on pharmacies.id = pharmacy_id
    left join suppliers on suppliers.id = supplier_id
    where status = 'open'
  ) as waiting
$$;

-- Records name people only through `user_id`, which the cascade from the sign-in account sets to null.
create function public.delete_request(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  request deletion_requests;
  login uuid;
  person profiles;
begin
  select * into request from deletion_requests where id = (input ->> 'id')::uuid for update;
  if not found then
    perform private.refuse('not_found');
  end if;
  select auth_id into login from profiles where id = request.user_id;

  for person in select * from profiles where auth_id = login order by pharmacy_id loop
    perform private.lock_stock(person.pharmacy_id) where person.pharmacy_id is not null;
    perform from pharmacies where id = person.pharmacy_id for no key update;
    if private.is_last_in_charge(person) then
      update pharmacies set closed = true, online_orders_on = false where id = person.pharmacy_id;
      update profiles set active = false where pharmacy_id = person.pharmacy_id;
      update suppliers set approved = false where id = person.supplier_id;
    end if;
    -- A small business often gives its owner's own number as its phone.
    update pharmacies set phone = null where id = person.pharmacy_id and phone = person.phone;
    update suppliers set phone = null where id = person.supplier_id and phone = person.phone;
    update deletion_requests set status = 'done' where user_id = person.id;
  end loop;

  delete from auth.users where id = login;
  update deletion_requests set status = 'done' where id = request.id returning * into request;
  return to_jsonb(request);
end $$;

grant execute on function public.deletion_outlook, public.request_deletion to authenticated;
grant execute on function public.open_deletion_requests, public.delete_request to service_role;
