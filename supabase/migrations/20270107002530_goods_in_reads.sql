-- What the Goods In screens read.

create function private.goods_in_summary(receipt goods_in) returns jsonb
language plpgsql stable as $$
begin
  return private.goods_in_json(receipt) || jsonb_build_object(
    'user_name', (select name from profiles where id = receipt.user_id),
    'line_count', (select count(*) from goods_in_lines where goods_in_id = receipt.id));
end $$;

create function public.goods_in_history(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  words text[] := string_to_array(private.fold((input ->> 'query')::prose), ' ');
  before_at timestamptz := coalesce(input #>> '{after, at}', 'infinity');
  before_id uuid := input #>> '{after, id}';
begin
  return private.history_page(array(
    select private.goods_in_summary(goods_in) from goods_in
    where pharmacy_id = me.pharmacy_id and (at, id) < (before_at, before_id)
      and not exists (select from unnest(words) as word where strpos(search_text, word) = 0)
    order by at desc, id desc limit private.history_page_size()));
end $$;

create function public.goods_in_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  receipt goods_in;
begin
  select * into receipt from goods_in where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  return private.goods_in_summary(receipt) || jsonb_build_object(
    'order_number', (select number from purchase_orders where id = receipt.purchase_order_id),
    'actions', array(
      select 'void' where me.role = 'owner' and receipt.voided_at is null and private.is_still_shelved(receipt)
                      and not private.has_gone_to_authority(receipt)),
    'lines', (
      select jsonb_agg(shown order by line_no)
      from (select line_no, line.product_id, name, unit, lot_no, expiry, qty, free_qty, amount
            from goods_in_lines as line join lots on lots.id = line.lot_id
            where goods_in_id = receipt.id) as shown));
end $$;

-- Orders that are waiting for their Goods In, oldest first.
create function public.deliveries_to_receive(input jsonb default '{}') returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return jsonb_build_object('orders', array(
    select jsonb_build_object('id', po.id, 'number', po.number, 'supplier_name', suppliers.name, 'total', po.total)
    from purchase_orders as po join suppliers on suppliers.id = po.supplier_id
    where po.pharmacy_id = me.pharmacy_id and private.awaits_receipt(po)
    order by po.created_at));
end $$;

-- An order as Goods In starts from it: the confirmed lines, each with its link and its cost net of the discount.
create function public.delivery_detail(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  po purchase_orders;
  discounts bigint[];
begin
  select * into po from purchase_orders where id = (input ->> 'id')::uuid and pharmacy_id = me.pharmacy_id;
  if not found then
    perform private.refuse('not_found');
  end if;
  if po.received_at is null and not private.awaits_receipt(po) then
    perform private.refuse('order_not_shipped');
  end if;
  discounts := private.spread(po.discount, array(
    select confirmed_qty * price from purchase_order_lines where purchase_order_id = po.id order by line_no));

  return jsonb_build_object(
    'id', po.id, 'number', po.number, 'percent', po.percent,
    'supplier_name', (select name from suppliers where id = po.supplier_id),
    'goods_in_id', (select id from goods_in where purchase_order_id = po.id and voided_at is null),
    'lines', (
      select jsonb_agg(shown order by line_no)
      from (select line.line_no, line.catalog_item_id, line.name, line.maker, line.packing, line.unit,
                   line.pack_size, line.base_unit, line.confirmed_qty,
                   line.confirmed_qty * line.price - discounts[line.line_no] as amount,
                   item.ingredient, item.strength, item.reg_no, item.old_reg_no, item.barcode, item.rx,
                   link.product_id, link.units_per_pack
            from purchase_order_lines as line
            join catalog_items as item on item.id = line.catalog_item_id
            left join product_links as link on (link.pharmacy_id, link.catalog_item_id) = (po.pharmacy_id, item.id)
            where line.purchase_order_id = po.id and line.confirmed_qty > 0) as shown));
end $$;

-- Suppliers to offer on a document: those the pharmacy has had goods from, latest first, then the marketplace's.
create function public.known_suppliers(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
  words text[] := string_to_array(private.fold((input ->> 'query')::prose), ' ');
begin
  return jsonb_build_object('suppliers', array(
    select jsonb_build_object('name', name, 'used_before', max(at) is not null,
                              'tax_code', (array_agg(tax_code order by tax_code is null, at desc nulls last))[1])
    from (select supplier_name as name, tax_code, at from goods_in
          where pharmacy_id = me.pharmacy_id and supplier_name is not null and voided_at is null
          union all
          select name, tax_code, null from suppliers where approved) as known
    group by name
    having not exists (select from unnest(words) as word where strpos(private.fold(name), word) = 0)
    order by max(at) desc nulls last, name limit 5));
end $$;

-- The latest Goods In with this invoice number, the same supplier's first. Leading zeros are often left off.
create function public.find_invoice(input jsonb) returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  me profiles := private.caller('owner', 'staff');
begin
  return jsonb_build_object('receipt', (
    select private.goods_in_json(goods_in) from goods_in
    where pharmacy_id = me.pharmacy_id and voided_at is null and invoice_no <> ''
      and ltrim(lower(invoice_no), '0') = ltrim(lower(btrim(input ->> 'invoice_no')), '0')
    order by private.fold(supplier_name) is distinct from private.fold((input ->> 'supplier_name')::prose), at desc
    limit 1));
end $$;

grant execute on function public.goods_in_history, public.goods_in_detail, public.deliveries_to_receive,
  public.delivery_detail, public.known_suppliers, public.find_invoice to authenticated;
