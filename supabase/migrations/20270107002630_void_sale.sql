-- Voiding puts the goods back into the lots they came from, at the value they left with.

-- The stock movements of `sale`, each with its lot's latest later count, if any. `lot_id` is the lot that was counted;
-- `current_lot_id` follows any correction of the lot's number or expiry since the sale.
create function private.list_sold_goods(sale sales)
returns table (current_lot_id uuid, type movement_type, qty bigint, value bigint, line_no integer, lot_id uuid,
               stock_check_id uuid, counted_at timestamptz)
language sql stable as $$
  select current_lot_id, type, -qty, -value, line_no, latest.*
  from stock_movements as sold
  cross join private.resolve_corrected_lot(sold.lot_id, sold.id) as current_lot_id
  left join lateral (select lot_id, stock_check_id, counted_at from stock_check_lines
                     where lot_id in (sold.lot_id, current_lot_id) and result = 'posted' and counted_at >= sold.at
                     order by counted_at desc limit 1) as latest on true
  where ref_id = sale.id and source = 'sale' and qty < 0
$$;

create function private.counted_since(sale sales) returns boolean
language sql stable as $$
  select exists (select from private.list_sold_goods(sale) where counted_at is not null)
$$;

create function public.void_sale(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner');
  why prose := nullif(btrim(input ->> 'reason'), '');
  in_count boolean := input ->> 'in_count';
  sale sales;
begin
  perform private.lock_stock(me.pharmacy_id);
  select * into sale from sales where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  elsif sale.status = 'voided' then
    return private.sale_json(sale, me.role);
  elsif why is null then
    perform private.refuse('reason_required');
  elsif not private.can_void(sale) then
    perform private.refuse('too_late_to_void');
  elsif in_count is null and private.counted_since(sale) then
    perform private.refuse('counted_since');
  end if;

  update sales set status = 'voided', voided_at = clock_timestamp(), void_reason = why
  where id = sale.id returning * into sale;

  -- Goods that were on the shelf for a count had come back by then, and are in stock already.
  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, line_no, user_id, at, reason)
  select sale.pharmacy_id, coalesce(case when in_count then lot_id end, current_lot_id), type, qty, value,
         'sale', sale.id, line_no, me.id, coalesce(case when in_count then counted_at end, sale.voided_at), why
  from private.list_sold_goods(sale);
  if in_count then
    perform private.keep_counts_true(jsonb_agg(goods)) from private.list_sold_goods(sale) as goods;
  end if;
  return private.sale_json(sale, me.role);
end $$;

grant execute on function public.void_sale to authenticated;
