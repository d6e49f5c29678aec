-- Voiding puts the goods back into the lots they came from, at the value they left with.

create function private.counted_since(sale sales) returns boolean
language sql stable as $$
  select exists (select from stock_movements
                 where ref_id = sale.id and source = 'sale' and private.first_count_after(lot_id, sale.at) is not null)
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

  -- Goods that were on the shelf for a count are in stock already, so an adjustment cancels their return.
  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, line_no, user_id, at, reason)
  select pharmacy_id, lot_id, entry.type, entry.sign * qty, entry.sign * value, source, ref_id, entry.line_no,
         me.id, sale.voided_at, why
  from stock_movements as sold,
       lateral (select sold.type, -1, sold.line_no
                union all
                select 'adjust', 1, null where in_count and private.first_count_after(lot_id, sale.at) is not null
       ) as entry (type, sign, line_no)
  where ref_id = sale.id and source = 'sale' and sold.type <> 'adjust';
  return private.sale_json(sale, me.role);
end $$;

grant execute on function public.void_sale to authenticated;
