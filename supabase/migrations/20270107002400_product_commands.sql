-- What an owner does to a product. The rules that plain writes must also obey are triggers on the tables.

-- Takes the pharmacy's lock, then gives its product or refuses.
create function private.lock_product(me profiles, wanted uuid) returns products
language plpgsql as $$
declare
  product products;
begin
  perform private.lock_stock(me.pharmacy_id);
  select * into product from products where id = wanted and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return product;
end $$;

-- A pack is one of the product's own while its id and size both match. Any other is a new pack.
create function private.write_packs(product products, packs jsonb) returns void
language plpgsql as $$
begin
  perform private.within(jsonb_array_length(packs), 0, 10, 'packs');
  insert into product_packs (id, pharmacy_id, product_id, name, size, price, barcode)
  select coalesce(known.id, gen_random_uuid()), product.pharmacy_id, product.id,
         asked.name, asked.size, asked.price, asked.barcode
  from jsonb_to_recordset(packs) as asked (id uuid, name text, size integer, price bigint, barcode text)
  left join product_packs as known on (known.product_id, known.id, known.size) = (product.id, asked.id, asked.size)
  on conflict (id) do update
  set name = excluded.name, price = excluded.price, barcode = excluded.barcode, archived = false;
exception when cardinality_violation then
  perform private.refuse('invalid_input', '{"field": "packs"}');
end $$;

-- Changes the fields that `input` names. `packs`, when given, is the whole list.
create function private.edit_product(product products, input jsonb) returns jsonb
language plpgsql as $$
declare
  edited products := jsonb_populate_record(product, input);
begin
  if input ? 'packs' then
    -- Archived and never deleted, for the sales that name them. Without barcodes, which may be changing places.
    update product_packs set archived = true, barcode = null where product_id = product.id and not archived;
  end if;
  update products
  set name = edited.name, ingredient = edited.ingredient, strength = edited.strength, maker = edited.maker,
      unit = edited.unit, barcode = edited.barcode, reg_no = edited.reg_no, sell_price = edited.sell_price,
      min_stock = edited.min_stock, rx = edited.rx, is_medicine = edited.is_medicine, archived = edited.archived
  where id = product.id returning * into edited;
  if input ? 'packs' then
    perform private.write_packs(edited, input -> 'packs');
  end if;
  return private.product_json(edited);
end $$;

create function public.create_product(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  product products;
begin
  if private.is_repeat('create_product', me.pharmacy_id, input) then
    return private.product_json(private.lock_product(me, (input ->> 'id')::uuid));
  end if;
  insert into products (id, pharmacy_id, name) values ((input ->> 'id')::uuid, me.pharmacy_id, input ->> 'name')
  returning * into product;
  return private.edit_product(product, input);
end $$;

create function public.update_product(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
begin
  return private.edit_product(private.lock_product(me, (input ->> 'id')::uuid), input);
end $$;

-- To the base unit, or to the pack `pack_id`.
create function public.attach_barcode(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  product products := private.lock_product(me, (input ->> 'product_id')::uuid);
  pack uuid := input ->> 'pack_id';
  code label not null := input ->> 'barcode';
begin
  if pack is null then
    return private.edit_product(product, jsonb_build_object('barcode', code));
  end if;
  update product_packs set barcode = code where id = pack and product_id = product.id and not archived;
  if not found then
    perform private.refuse('not_found');
  end if;
  return private.product_json(product);
end $$;

create function public.delete_product(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  unwanted uuid := input ->> 'id';
begin
  perform private.lock_stock(me.pharmacy_id);
  -- A product's version outlives it, so deleting again succeeds.
  if not exists (select from private.product_versions where pharmacy_id = me.pharmacy_id and product_id = unwanted) then
    perform private.refuse('not_found');
  end if;
  delete from products where id = unwanted and pharmacy_id = me.pharmacy_id;
  return jsonb_build_object('id', unwanted);
exception when foreign_key_violation then
  perform private.refuse('product_in_use');
end $$;

grant execute on function public.create_product, public.update_product, public.attach_barcode,
  public.delete_product to authenticated;
