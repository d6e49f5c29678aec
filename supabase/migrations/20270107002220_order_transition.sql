-- Moving a purchase order between states. A line that a confirmation leaves out is confirmed in full.

create function private.check_offered_lines(po purchase_orders, lines jsonb) returns void
language plpgsql as $$
begin
  perform private.within(jsonb_array_length(lines), 0, 500, 'lines');
  if exists (
    select from jsonb_to_recordset(lines) as offered (catalog_item_id uuid, qty quantity)
    left join purchase_order_lines as line
      on line.purchase_order_id = po.id and line.catalog_item_id = offered.catalog_item_id
    group by offered.catalog_item_id
    having count(*) > 1 or bool_and(offered.qty <= line.qty) is not true
  ) then
    perform private.refuse('more_than_ordered');
  end if;
end $$;

create function private.offers_nothing(po purchase_orders, lines jsonb) returns boolean
language plpgsql stable as $$
begin
  return not exists (
    select catalog_item_id from purchase_order_lines where purchase_order_id = po.id
    except
    select catalog_item_id from jsonb_to_recordset(lines) as offered (catalog_item_id uuid, qty integer) where qty = 0);
end $$;

-- Writes what the supplier can deliver and returns the new subtotal.
create function private.confirm_order_lines(po purchase_orders, lines jsonb) returns bigint
language plpgsql as $$
declare
  qty_by_item jsonb := (select jsonb_object_agg(catalog_item_id, qty)
                        from jsonb_to_recordset(lines) as offered (catalog_item_id uuid, qty integer));
begin
  update purchase_order_lines set confirmed_qty = coalesce((qty_by_item ->> catalog_item_id::text)::integer, qty)
  where purchase_order_id = po.id;
  return (select sum(confirmed_qty * price) from purchase_order_lines where purchase_order_id = po.id);
end $$;

create function public.purchase_order_transition(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'supplier');
  asked constant purchase_order_status := input ->> 'to';
  target purchase_order_status := asked;
  offered jsonb := coalesce(nullif(input -> 'lines', 'null'), '[]');
  why prose := nullif(btrim(input ->> 'reason'), '');
  po purchase_orders;
begin
  select * into po from purchase_orders
  where id = (input ->> 'id')::uuid and (pharmacy_id = me.pharmacy_id or supplier_id = me.supplier_id)
  for no key update;
  if not found then
    perform private.refuse('not_found');
  end if;
  if not exists (select from private.purchase_order_moves where to_status = asked and role = me.role) then
    perform private.refuse('forbidden');
  end if;
  if asked = 'confirmed' then
    perform private.check_offered_lines(po, offered);
    if private.offers_nothing(po, offered) then
      target := 'rejected';
    end if;
  end if;

  if po.status = target then
    return private.order_json(po, me.role);
  end if;
  if not exists (select from private.purchase_order_moves
                 where (from_status, to_status, role) = (po.status, target, me.role)) then
    perform private.refuse('order_moved_on', jsonb_build_object('status', po.status));
  end if;
  if asked = 'rejected' and why is null then
    perform private.refuse('reason_required');
  end if;

  if target = 'confirmed' then
    po.subtotal := private.confirm_order_lines(po, offered);
    po.discount := private.percent_of(po.subtotal, po.percent);
  end if;
  update purchase_orders
  set status = target, subtotal = po.subtotal, discount = po.discount, total = po.subtotal - po.discount,
      updated_at = now()
  where id = po.id returning * into po;
  perform private.log_order_event(po, me, why);
  return private.order_json(po, me.role) || private.order_notices(po, me);
end $$;

grant execute on function public.purchase_order_transition to authenticated;
