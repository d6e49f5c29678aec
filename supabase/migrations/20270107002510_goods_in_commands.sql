-- Posting a Goods In, from an order or without one.

create type private.receipt_line as (
  line_no integer, product_id uuid, new_product jsonb, catalog_item_id uuid, units_per_pack positive_quantity,
  lot_no label, expiry date, qty quantity, free_qty quantity, amount amount
);

-- The lines with their defaults. A new product's id comes from its content, so its several lots share it.
create function private.receipt_lines(pharmacy uuid, input jsonb) returns private.receipt_line[]
language plpgsql stable as $$
begin
  return array(
    select (asked.ordinality, product.id, case when asked.product_id is null then asked.new_product end,
            asked.catalog_item_id,
            coalesce(asked.units_per_pack, case link.product_id when product.id then link.units_per_pack end, 1),
            nullif(btrim(asked.lot_no), ''), asked.expiry, asked.qty, coalesce(asked.free_qty, 0), asked.amount
           )::private.receipt_line
    from rows from (jsonb_to_recordset(input -> 'lines') as (
      product_id uuid, new_product jsonb, catalog_item_id uuid, units_per_pack integer, lot_no text, expiry date,
      qty integer, free_qty integer, amount bigint)) with ordinality as asked
    left join product_links as link on (link.pharmacy_id, link.catalog_item_id) = (pharmacy, asked.catalog_item_id),
    lateral (select coalesce(asked.product_id,
                             md5(concat(input ->> 'id', asked.catalog_item_id) || asked.new_product::text)::uuid,
                             link.product_id) as id) as product);
end $$;

-- Only an owner sets prices, so a product made by staff has none, and no pack, which would need one.
create function private.create_received_products(me profiles, lines private.receipt_line[]) returns void
language plpgsql as $$
begin
  insert into products (id, pharmacy_id, name, unit, ingredient, strength, maker, barcode, reg_no, sell_price,
                        min_stock, rx, is_medicine)
  select distinct line.product_id, me.pharmacy_id, made.name, made.unit, coalesce(made.ingredient, ''),
         coalesce(made.strength, ''), coalesce(made.maker, ''), made.barcode, made.reg_no,
         case me.role when 'owner' then made.sell_price end, coalesce(made.min_stock, 0),
         coalesce(made.rx, false), coalesce(made.is_medicine, true)
  from unnest(lines) as line, jsonb_populate_record(null::products, line.new_product) as made
  where line.new_product is not null;

  if found and me.role = 'owner' then
    insert into product_packs (pharmacy_id, product_id, name, size, price, barcode)
    select distinct me.pharmacy_id, line.product_id, pack.name, pack.size, pack.price, pack.barcode
    from unnest(lines) as line, jsonb_populate_record(null::product_packs, line.new_product -> 'pack') as pack
    where line.new_product ->> 'pack' is not null;
  end if;
end $$;

-- Refuses the first line that can't be taken in.
create function private.check_receipt_lines(receipt goods_in, lines private.receipt_line[]) returns void
language plpgsql as $$
declare
  problem record;
begin
  select line.line_no, verdict.code into problem
  from (select *, sum(qty) over (partition by catalog_item_id) as item_qty from unnest(lines)) as line
  left join products as product on product.id = line.product_id
  left join purchase_order_lines as ordered
    on (ordered.purchase_order_id, ordered.catalog_item_id) = (receipt.purchase_order_id, line.catalog_item_id),
  lateral (select case
    when product.pharmacy_id is distinct from receipt.pharmacy_id then 'product_gone'
    when line.catalog_item_id is not null and ordered.line_no is null and not exists (
      select from catalog_items as item join suppliers on suppliers.id = item.supplier_id
      where item.id = line.catalog_item_id and approved and not item.archived) then 'not_found'
    when product.is_medicine and not receipt.opening and (line.lot_no is null or line.expiry is null)
      then 'lot_required'
    when receipt.purchase_order_id is not null
         and line.item_qty > coalesce(ordered.confirmed_qty, 0)::bigint * line.units_per_pack
      then 'more_than_confirmed'
  end as code) as verdict
  where verdict.code is not null
  order by line.line_no limit 1;
  if found then
    perform private.refuse(problem.code, jsonb_build_object('line_no', problem.line_no));
  end if;
end $$;

-- Locks an order that is ready to be received.
create function private.claim_delivery(pharmacy uuid, order_id uuid) returns purchase_orders
language plpgsql as $$
declare
  po purchase_orders;
begin
  select * into po from purchase_orders where id = order_id and pharmacy_id = pharmacy for no key update;
  if not found then
    perform private.refuse('not_found');
  end if;
  if not private.awaits_receipt(po) then
    perform private.refuse(case when po.received_at is null then 'order_not_shipped' else 'already_received' end);
  end if;
  return po;
end $$;

-- Writes on the order what arrived, in the supplier's units, and returns the notices for the supplier.
create function private.close_delivery(po purchase_orders, me profiles, lines private.receipt_line[]) returns jsonb
language plpgsql as $$
declare
  was purchase_order_status := po.status;
begin
  update purchase_order_lines as ordered set received_qty = arrived.qty, free_qty = arrived.free_qty
  from (select catalog_item_id, trim_scale(sum(qty)::numeric / units_per_pack) as qty,
               trim_scale(sum(free_qty)::numeric / units_per_pack) as free_qty
        from unnest(lines) group by catalog_item_id, units_per_pack) as arrived
  where (ordered.purchase_order_id, ordered.catalog_item_id) = (po.id, arrived.catalog_item_id);
  update purchase_order_lines set received_qty = 0 where purchase_order_id = po.id and received_qty is null;

  update purchase_orders set status = 'delivered', received_at = now(), updated_at = now()
  where id = po.id returning * into po;
  if was <> po.status then
    perform private.log_order_event(po, me, null);
  end if;
  return private.order_notices(po, me);
end $$;

create function private.shelve_receipt(receipt goods_in, lines private.receipt_line[]) returns void
language plpgsql as $$
begin
  insert into lots (pharmacy_id, product_id, lot_no, expiry)
  select receipt.pharmacy_id, product_id, lot_no, expiry from unnest(lines)
  on conflict on constraint lots_identity do nothing;

  with written as (
    insert into goods_in_lines (goods_in_id, line_no, pharmacy_id, product_id, lot_id, catalog_item_id, name, unit,
                                qty, free_qty, amount)
    select receipt.id, line.line_no, receipt.pharmacy_id, line.product_id,
           (select id from lots where product_id = line.product_id
                                  and (lot_no, expiry) is not distinct from (line.lot_no, line.expiry)),
           line.catalog_item_id, product.name, product.unit, line.qty, line.free_qty, line.amount
    from unnest(lines) as line join products as product on product.id = line.product_id
    returning *
  )
  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id, line_no, user_id)
  select pharmacy_id, lot_id, 'in', qty + free_qty, amount, 'goods_in', goods_in_id, line_no, receipt.user_id
  from written;
end $$;

create function private.goods_in_json(receipt goods_in) returns jsonb
language sql stable as $$
  select to_jsonb(receipt) - 'search_text'
$$;

create function public.post_goods_in(input jsonb) returns jsonb
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
declare
  me profiles := private.caller('owner', 'staff');
  lines private.receipt_line[];
  po purchase_orders;
  seller suppliers;
  receipt goods_in;
begin
  if private.is_repeat('post_goods_in', me.pharmacy_id, input) then
    return (select private.goods_in_json(goods_in) from goods_in where id = (input ->> 'id')::uuid);
  end if;
  perform private.check_lines(input -> 'lines');
  perform private.lock_stock(me.pharmacy_id);
  if input ->> 'purchase_order_id' is not null then
    po := private.claim_delivery(me.pharmacy_id, (input ->> 'purchase_order_id')::uuid);
    select * into seller from suppliers where id = po.supplier_id;
  end if;
  lines := private.receipt_lines(me.pharmacy_id, input);

  insert into goods_in (id, pharmacy_id, number, invoice_no, supplier_name, tax_code, opening, purchase_order_id,
                        total, user_id)
  values ((input ->> 'id')::uuid, me.pharmacy_id, private.next_number(me.pharmacy_id, 'NK'),
          coalesce(btrim(input ->> 'invoice_no'), ''),
          coalesce(seller.name, nullif(btrim(input ->> 'supplier_name'), '')),
          coalesce(seller.tax_code, nullif(btrim(input ->> 'tax_code'), '')),
          po.id is null and (input ->> 'opening')::boolean is true, po.id,
          (select sum(amount) from unnest(lines)), me.id)
  returning * into receipt;

  perform private.create_received_products(me, lines);
  perform private.check_receipt_lines(receipt, lines);
  if exists (select from unnest(lines) where catalog_item_id is not null
             group by catalog_item_id having count(distinct (product_id, units_per_pack)) > 1) then
    perform private.refuse('invalid_input', '{"field": "catalog_item_id"}');
  end if;
  perform private.link_products(array(
    select distinct (me.pharmacy_id, catalog_item_id, product_id, units_per_pack)::product_links
    from unnest(lines) where catalog_item_id is not null));
  perform private.shelve_receipt(receipt, lines);

  return private.goods_in_json(receipt)
         || case when po.id is null then '{}' else private.close_delivery(po, me, lines) end;
end $$;

grant execute on function public.post_goods_in to authenticated;
