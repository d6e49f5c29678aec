-- Settings and the pharmacy's team. Each update changes only the fields that its input names.

create function public.update_pharmacy(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  saved pharmacies;
begin
  update pharmacies
  set (name, license_no, province, district, address, phone, lat, lng, expiry_window_days, online_orders_on) = (
    select name, license_no, province, district, address, phone, lat, lng, expiry_window_days, online_orders_on
    from jsonb_populate_record(pharmacies, input))
  where id = me.pharmacy_id returning * into saved;
  return to_jsonb(saved);
end $$;

-- The name and tax code are what the operator approved, so the supplier can't change them.
create function public.update_supplier(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('supplier');
  saved suppliers;
begin
  update suppliers
  set (address, phone, delivery_days) = (
    select address, phone, delivery_days from jsonb_populate_record(suppliers, input))
  where id = me.supplier_id returning * into saved;
  return to_jsonb(saved);
end $$;

create function public.update_profile(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff', 'supplier');
begin
  update profiles set (name, phone) = (select name, phone from jsonb_populate_record(profiles, input))
  where id = me.id returning * into me;
  return to_jsonb(me);
end $$;

create function public.pharmacy_team(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
begin
  return jsonb_build_object(
    'invite_code', (select invite_code from pharmacy_invites where pharmacy_id = me.pharmacy_id),
    'members', (select jsonb_agg(profiles order by not active, role, created_at) from profiles
                where pharmacy_id = me.pharmacy_id));
end $$;

create function public.update_member(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  member profiles;
begin
  -- One change at a time, or two owners could each step down counting on the other.
  perform from pharmacies where id = me.pharmacy_id for no key update;

  update profiles set (role, active) = (select role, active from jsonb_populate_record(profiles, input))
  where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id returning * into member;
  if not found then
    perform private.refuse('not_found');
  end if;
  if not exists (select from profiles where pharmacy_id = me.pharmacy_id and role = 'owner' and active) then
    perform private.refuse('last_owner');
  end if;
  return to_jsonb(member);
exception when unique_violation then
  -- They have joined another pharmacy since they were deactivated here.
  perform private.refuse('already_member');
end $$;

grant execute on function public.update_pharmacy, public.update_supplier, public.update_profile,
  public.pharmacy_team, public.update_member to authenticated;
