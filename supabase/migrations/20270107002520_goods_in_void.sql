-- A count that found a lot short may already have taken this receipt out, so that stock isn't "still there" either.
create function private.is_still_shelved(receipt goods_in) returns boolean
language plpgsql stable as $$
begin
  return not exists (
    select from (select lot_id, sum(qty + free_qty) as qty from goods_in_lines
                 where goods_in_id = receipt.id group by lot_id) as received
    join lots on lots.id = received.lot_id
    where qty_on_hand - qty_reserved < received.qty
       or exists (select from stock_check_lines
                  where lot_id = lots.id and result = 'posted' and counted_at >= receipt.at and counted < system_qty));
end $$;

create function public.void_goods_in(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  why prose := nullif(btrim(input ->> 'reason'), '');
  receipt goods_in;
begin
  perform private.lock_stock(me.pharmacy_id);
  select * into receipt from goods_in where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  if receipt.voided_at is not null then
    return private.goods_in_json(receipt);
  end if;
  if why is null then
    perform private.refuse('reason_required');
  end if;
  if not private.is_still_shelved(receipt) then
    perform private.refuse('stock_has_left');
  end if;

  update goods_in set voided_at = now(), void_reason = why where id = receipt.id returning * into receipt;
  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, line_no, user_id, reason)
  select pharmacy_id, lot_id, 'in', -(qty + free_qty), -amount, 'goods_in', goods_in_id, line_no, me.id, why
  from goods_in_lines where goods_in_id = receipt.id;

  update purchase_orders set received_at = null, updated_at = now() where id = receipt.purchase_order_id;
  update purchase_order_lines set received_qty = null, free_qty = 0
  where purchase_order_id = receipt.purchase_order_id;
  return private.goods_in_json(receipt);
end $$;

grant execute on function public.void_goods_in to authenticated;
