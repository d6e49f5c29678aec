-- A lot's number and expiry never change. Correcting them moves its stock, at its cost, to the right lot.

create index on stock_movements (lot_id, id) where source = 'lot_correction';

-- The id of the lot that holds the stock of `lot`, following the corrections made after `after_movement_id`.
create function private.resolve_corrected_lot(lot uuid, after_movement_id bigint) returns uuid
language plpgsql stable as $$
declare
  inbound stock_movements;
begin
  select moved_in.* into inbound
  from stock_movements as moved_out
  join stock_movements as moved_in on moved_in.ref_id = moved_out.ref_id and moved_in.qty > 0
  where moved_out.source = 'lot_correction' and moved_out.lot_id = lot and moved_out.id > after_movement_id
    and moved_out.qty < 0
  order by moved_out.id limit 1;
  return case when found then private.resolve_corrected_lot(inbound.lot_id, inbound.id) else lot end;
end $$;

create function private.correction_json(correction uuid) returns jsonb
language sql stable as $$
  select jsonb_build_object('id', ref_id, 'lot_id', lot_id, 'qty', qty)
  from stock_movements where ref_id = correction and source = 'lot_correction' and qty > 0
$$;

create function public.correct_lot(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  correction uuid := input ->> 'id';
  right_no label := nullif(btrim(input ->> 'lot_no'), '');
  right_expiry date := input ->> 'expiry';
  why prose := nullif(btrim(input ->> 'reason'), '');
  wrong lots;
  right_lot uuid;
begin
  if private.is_repeat('correct_lot', me.pharmacy_id, input) then
    return private.correction_json(correction);
  end if;
  perform private.lock_stock(me.pharmacy_id);

  select * into wrong from lots where id = (input ->> 'lot_id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  elsif (wrong.lot_no, wrong.expiry) is not distinct from (right_no, right_expiry) then
    perform private.refuse('correction_unchanged');
  elsif wrong.qty_on_hand = 0 then
    perform private.refuse('correction_of_empty_lot');
  elsif wrong.qty_reserved > 0 then
    perform private.refuse('correction_of_reserved_lot');
  elsif ((right_no is null and wrong.lot_no is not null) or (right_expiry is null and wrong.expiry is not null))
        and (select is_medicine from products where id = wrong.product_id) then
    perform private.refuse('correction_blank');
  end if;

  insert into lots (pharmacy_id, product_id, lot_no, expiry)
  values (wrong.pharmacy_id, wrong.product_id, right_no, right_expiry) on conflict do nothing;
  select id into right_lot from lots
  where product_id = wrong.product_id and (lot_no, expiry) is not distinct from (right_no, right_expiry);

  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, user_id, at, reason)
  select me.pharmacy_id, lot_id, 'adjust', qty, round(qty::numeric * wrong.received_value / nullif(wrong.received_qty, 0)),
         'lot_correction', correction, me.id, corrected_at, why
  from (values (wrong.id, -wrong.qty_on_hand), (right_lot, wrong.qty_on_hand)) as side (lot_id, qty),
       clock_timestamp() as corrected_at;
  return private.correction_json(correction);
end $$;

grant execute on function public.correct_lot to authenticated;
