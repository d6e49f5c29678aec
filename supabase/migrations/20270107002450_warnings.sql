-- The phone lists stock warnings from its own copy (features/stock/warnings). Home only needs how many.

create function private.warning_count(me profiles) returns integer
language plpgsql stable as $$
declare
  today date := private.vietnam_day();
  last_day date := today + (select expiry_window_days from pharmacies where id = me.pharmacy_id);
begin
  return (select count(*) from lots where pharmacy_id = me.pharmacy_id and expiry <= last_day and qty_on_hand > 0)
    + (select count(*) from products where pharmacy_id = me.pharmacy_id and not archived and sell_price is null)
    + (select count(*) from products
       where pharmacy_id = me.pharmacy_id and not archived and min_stock > 0
         and min_stock > (select coalesce(sum(private.lot_available(lots, today)), 0) from lots
                          where product_id = products.id));
end $$;
