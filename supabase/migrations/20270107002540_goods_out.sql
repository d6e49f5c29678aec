-- Goods Out: returns to a supplier, destruction and loss.

create function private.goods_out_json(dispatch goods_out) returns jsonb
language plpgsql stable as $$
begin
  return to_jsonb(dispatch) || (
    select jsonb_build_object('user_name', (select name from profiles where id = dispatch.user_id),
                              'line_count', count(*), 'total', -sum(value))
    from stock_movements where ref_id = dispatch.id);
end $$;

create function public.post_goods_out(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  why prose := nullif(btrim(input ->> 'reason'), '');
  short jsonb;
  dispatch goods_out;
begin
  if private.is_repeat('post_goods_out', me.pharmacy_id, input) then
    return (select private.goods_out_json(goods_out) from goods_out where id = (input ->> 'id')::uuid);
  end if;
  perform private.check_lines(input -> 'lines');
  if why is null then
    perform private.refuse('reason_required');
  end if;
  perform private.lock_stock(me.pharmacy_id);
  perform private.check_own_lots(me.pharmacy_id, input -> 'lines');

  -- Expired stock can go out; reserved stock can't.
  select jsonb_agg(jsonb_build_object('lot_id', lots.id, 'unreserved', qty_on_hand - qty_reserved)) into short
  from (select lot_id, sum(qty) as qty
        from jsonb_to_recordset(input -> 'lines') as line (lot_id uuid, qty positive_quantity)
        group by lot_id) as asked
  join lots on lots.id = asked.lot_id
  where asked.qty > qty_on_hand - qty_reserved;
  if short is not null then
    perform private.refuse('lot_short', jsonb_build_object('lots', short));
  end if;

  insert into goods_out (id, pharmacy_id, number, kind, reason, supplier_name, user_id)
  values ((input ->> 'id')::uuid, me.pharmacy_id, private.next_number(me.pharmacy_id, 'XK'),
          (input ->> 'kind')::goods_out_kind, why,
          case input ->> 'kind' when 'return' then nullif(btrim(input ->> 'supplier_name'), '') end, me.id)
  returning * into dispatch;

  with written as (
    insert into goods_out_lines (goods_out_id, line_no, pharmacy_id, lot_id, name, unit, qty)
    select dispatch.id, asked.ordinality, me.pharmacy_id, asked.lot_id, products.name, products.unit, asked.qty
    from rows from (jsonb_to_recordset(input -> 'lines') as (lot_id uuid, qty integer)) with ordinality as asked
    join lots on lots.id = asked.lot_id
    join products on products.id = lots.product_id
    returning *
  )
  insert into stock_movements (pharmacy_id, lot_id, type, qty, source, ref_id, line_no, user_id, reason)
  select pharmacy_id, lot_id, (case dispatch.kind when 'loss' then 'adjust' else dispatch.kind::text end)::movement_type,
         -qty, 'goods_out', goods_out_id, line_no, me.id, why
  from written;
  return private.goods_out_json(dispatch);
end $$;

create function public.goods_out_history(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  before_at timestamptz := coalesce(input #>> '{after, at}', 'infinity');
  before_id uuid := input #>> '{after, id}';
begin
  return private.history_page(array(
    select private.goods_out_json(goods_out) from goods_out
    where pharmacy_id = me.pharmacy_id and (at, id) < (before_at, before_id)
    order by at desc, id desc limit private.history_page_size()));
end $$;

create function public.goods_out_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  dispatch goods_out;
begin
  select * into dispatch from goods_out where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return private.goods_out_json(dispatch) || jsonb_build_object('lines', (
    select jsonb_agg(shown order by line_no)
    from (select line.line_no, lots.product_id, line.name, line.unit, lots.lot_no, lots.expiry, line.qty,
                 -movement.value as value
          from goods_out_lines as line
          join lots on lots.id = line.lot_id
          join stock_movements as movement on (movement.ref_id, movement.line_no) = (dispatch.id, line.line_no)
          where line.goods_out_id = dispatch.id) as shown));
end $$;

grant execute on function public.post_goods_out, public.goods_out_history, public.goods_out_detail to authenticated;
