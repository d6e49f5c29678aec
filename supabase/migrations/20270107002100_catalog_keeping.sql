-- A supplier's own catalog. Its rules are triggers, because the table also takes plain inserts and updates.

-- For `folded_text like all (...)`. Folding leaves no % or _ in what the user typed.
create function private.word_patterns(query text) returns text[]
language sql immutable as $$
  select string_to_array('%' || replace(private.fold(coalesce(query, '')), ' ', '% %') || '%', ' ')
$$;

create function private.item_was_ordered(item uuid) returns boolean
language sql stable as $$
  select exists (select from purchase_order_lines where catalog_item_id = item)
$$;

create function private.item_in_use(item uuid) returns boolean
language sql stable as $$
  select private.item_was_ordered(item) or exists (select from product_links where catalog_item_id = item)
$$;

-- Filling in what was unknown is no difference.
create function private.pack_differs(before catalog_items, after catalog_items) returns boolean
language sql immutable as $$
  select lower(before.unit collate "vi-x-icu") <> lower(after.unit collate "vi-x-icu")
      or (before.pack_size is not null and before.pack_size is distinct from after.pack_size)
      or (before.base_unit is not null and lower(before.base_unit collate "vi-x-icu")
                                           is distinct from lower(after.base_unit collate "vi-x-icu"))
$$;

-- Pharmacies turn this item's packs into their own units, so another size has to be another item.
create function private.keep_item_pack() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if private.pack_differs(old, new) and private.item_in_use(old.id) then
    perform private.refuse('pack_fixed', jsonb_build_object('name', old.name));
  end if;
  return new;
end $$;

create trigger keep_pack before update of unit, pack_size, base_unit on catalog_items
for each row when ((old.unit, old.pack_size, old.base_unit) is distinct from (new.unit, new.pack_size, new.base_unit))
execute function private.keep_item_pack();

create function private.item_json(item catalog_items) returns jsonb
language sql stable as $$
  select to_jsonb(item) - array['barcode_key', 'folded_name', 'search_title', 'search_text']
$$;

create function private.lock_own_item(me profiles, item_id uuid) returns catalog_items
language plpgsql as $$
declare
  item catalog_items;
begin
  select * into item from catalog_items where id = item_id and supplier_id = me.supplier_id for update;
  if not found then
    perform private.refuse('not_found');
  end if;
  return item;
end $$;

-- The unique index is the rule; this names the item that is in the way.
create function private.check_code_free(me profiles, item catalog_items) returns void
language sql as $$
  select private.refuse('code_taken', jsonb_build_object('name', other.name)) from catalog_items as other
  where other.supplier_id = me.supplier_id and other.code = item.code and other.id <> item.id
    and not other.archived and not item.archived
$$;

create function public.catalog_item_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('supplier');
  item catalog_items;
begin
  select * into item from catalog_items where id = (input ->> 'id')::uuid and supplier_id = me.supplier_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return private.item_json(item)
    || jsonb_build_object('ordered', private.item_was_ordered(item.id), 'in_use', private.item_in_use(item.id));
end $$;

-- Changes only the fields that are given.
create function public.update_catalog_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('supplier');
  item catalog_items := jsonb_populate_record(private.lock_own_item(me, (input ->> 'id')::uuid), input);
begin
  perform private.check_code_free(me, item);
  update catalog_items
  set name = item.name, code = item.code, ingredient = item.ingredient, strength = item.strength,
      reg_no = item.reg_no, rx = item.rx, maker = item.maker, packing = item.packing, barcode = item.barcode,
      unit = item.unit, pack_size = item.pack_size, base_unit = item.base_unit, price = item.price,
      in_stock = item.in_stock, min_order_qty = item.min_order_qty, archived = item.archived
  where id = item.id returning * into item;
  return private.item_json(item);
end $$;

-- The phone makes the id, so a retry adds nothing and keeps what was corrected in between.
create function public.add_catalog_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('supplier');
  item catalog_items := jsonb_populate_record(null::catalog_items, input);
begin
  insert into catalog_items (id, supplier_id, name, price) values (item.id, me.supplier_id, item.name, item.price)
  on conflict do nothing;
  return public.update_catalog_item(input);
end $$;

-- Deletes an item, or archives it when an order names it. The reply's `archived` says which.
create function public.remove_catalog_item(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('supplier');
  item catalog_items := private.lock_own_item(me, (input ->> 'id')::uuid);
begin
  delete from catalog_items where id = item.id;
  return jsonb_build_object('id', item.id, 'archived', false);
exception when foreign_key_violation then
  update catalog_items set archived = true where id = item.id;
  return jsonb_build_object('id', item.id, 'archived', true);
end $$;

grant execute on function public.catalog_item_detail, public.add_catalog_item, public.update_catalog_item,
  public.remove_catalog_item to authenticated;
