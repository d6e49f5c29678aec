-- The three ways into Senkho, and what the app needs to know about whoever is signed in.

create function private.provinces() returns text[]
language sql immutable as $$
  select array[
    'Hà Nội', 'Cao Bằng', 'Tuyên Quang', 'Điện Biên', 'Lai Châu', 'Sơn La', 'Lào Cai',
    'Thái Nguyên', 'Lạng Sơn', 'Quảng Ninh', 'Bắc Ninh', 'Phú Thọ', 'Hải Phòng', 'Hưng Yên',
    'Ninh Bình', 'Thanh Hóa', 'Nghệ An', 'Hà Tĩnh', 'Quảng Trị', 'Huế', 'Đà Nẵng',
    'Quảng Ngãi', 'Gia Lai', 'Khánh Hòa', 'Đắk Lắk', 'Lâm Đồng', 'Đồng Nai', 'Hồ Chí Minh',
    'Tây Ninh', 'Đồng Tháp', 'Vĩnh Long', 'An Giang', 'Cần Thơ', 'Cà Mau']
$$;

alter table pharmacies add constraint pharmacies_province check (province = any (private.provinces()));

-- The province that `typed_name` means, ignoring accents, spaces and a title such as "TP." or "City".
create function private.find_province(typed_name text) returns text
language plpgsql immutable as $$
declare
  aliases constant jsonb := '{"hcm": "hochiminh", "hcmc": "hochiminh", "saigon": "hochiminh", "thuathienhue": "hue"}';
  name_key text := regexp_replace(replace(private.fold(typed_name), ' ', ''),
                                  '^(tp|thanhpho|tinh)|(city|province)$', '', 'g');
  province text;
begin
  select name into province from unnest(private.provinces()) as name
  where replace(private.fold(name), ' ', '') = coalesce(aliases ->> name_key, name_key);
  if not found then
    perform private.refuse('invalid_input', '{"field": "province"}');
  end if;
  return province;
end $$;

-- Twelve of 32 characters (60 bits), without the look-alikes 0, O, 1 and I.
create function private.new_invite_code() returns text
language sql as $$
  select string_agg(substr('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', get_byte(bytes, place) % 32 + 1, 1), '')
  from extensions.gen_random_bytes(12) as bytes, generate_series(0, 11) as place
$$;

create function private.add_profile(input jsonb, as_role member_role, pharmacy uuid, supplier uuid) returns profiles
language plpgsql as $$
declare
  added profiles;
begin
  insert into profiles (auth_id, name, role, pharmacy_id, supplier_id)
  values (auth.uid(), btrim(input ->> 'user_name'), as_role, pharmacy, supplier)
  on conflict do nothing returning * into added;
  if not found then
    -- Someone an owner has removed can't let themselves back in with the code they still know.
    perform private.refuse(case when exists (select from profiles where auth_id = auth.uid() and active)
                                then 'already_member' else 'membership_ended' end);
  end if;
  return added;
end $$;

create function public.create_pharmacy(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  pharmacy pharmacies;
  code text := private.new_invite_code();
begin
  insert into pharmacies (name, license_no, province, district, address, phone)
  values (btrim(input ->> 'name'), btrim(input ->> 'license_no'),
          private.find_province(input ->> 'province'),
          btrim(input ->> 'district'), coalesce(input ->> 'address', ''), input ->> 'phone')
  returning * into pharmacy;
  insert into pharmacy_invites values (pharmacy.id, code);
  perform private.add_profile(input, 'owner', pharmacy.id, null);
  return to_jsonb(pharmacy) || jsonb_build_object('invite_code', code);
end $$;

create function public.join_pharmacy(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  pharmacy uuid;
begin
  select id into pharmacy from pharmacy_invites join pharmacies on id = pharmacy_id
  where invite_code = upper(regexp_replace(input ->> 'invite_code', '[\s-]', '', 'g')) and not closed;
  if not found then
    perform private.refuse('unknown_invite_code');
  end if;
  return to_jsonb(private.add_profile(input, 'staff', pharmacy, null));
end $$;

create function public.register_supplier(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  supplier suppliers;
begin
  insert into suppliers (name, tax_code, address, phone)
  values (btrim(input ->> 'name'), btrim(input ->> 'tax_code'), coalesce(input ->> 'address', ''), input ->> 'phone')
  returning * into supplier;
  perform private.add_profile(input, 'supplier', null, supplier.id);
  return to_jsonb(supplier);
end $$;

create function public.renew_invite_code(input jsonb default '{}') returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  invite pharmacy_invites;
begin
  update pharmacy_invites set invite_code = private.new_invite_code() where pharmacy_id = me.pharmacy_id
  returning * into invite;
  return to_jsonb(invite);
end $$;

-- `approved: false` suspends.
create function public.approve_supplier(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  supplier suppliers;
begin
  update suppliers set approved = coalesce((input ->> 'approved')::boolean, true)
  where id = (input ->> 'supplier_id')::uuid returning * into supplier;
  if not found then
    perform private.refuse('not_found');
  end if;
  return to_jsonb(supplier);
end $$;

create function public.my_account(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.me();
begin
  return jsonb_build_object(
    'profile', case when me.id is not null then to_jsonb(me) end,
    'pharmacy', (select to_jsonb(pharmacies) from pharmacies where id = me.pharmacy_id),
    'supplier', (select to_jsonb(suppliers) from suppliers where id = me.supplier_id),
    'deactivated', me.id is null and exists (select from profiles where auth_id = auth.uid()),
    'server_time', clock_timestamp());
end $$;

grant execute on function public.create_pharmacy, public.join_pharmacy, public.register_supplier,
  public.renew_invite_code, public.my_account to authenticated;
grant execute on function public.approve_supplier to service_role;
