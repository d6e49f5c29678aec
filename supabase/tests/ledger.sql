-- Invariants that the schema enforces for every role, including the database owner.
begin;
create extension if not exists pgtap with schema extensions;
select plan(9);

create temporary table ids as
  select gen_random_uuid() as pharmacy, gen_random_uuid() as other_pharmacy, gen_random_uuid() as product,
         gen_random_uuid() as lot;

insert into pharmacies (id, name, license_no, province, district)
  select unnest(array[pharmacy, other_pharmacy]), 'Hoa Sen', 'GP-1', 'Huế', 'Phú Xuân' from ids;
insert into products (id, pharmacy_id, name, unit) select product, pharmacy, 'Paracetamol 500mg', 'viên' from ids;
insert into lots (id, pharmacy_id, product_id, lot_no, expiry) select lot, pharmacy, product, 'L01', '2030-03-31' from ids;

prepare insert_movement (movement_type, bigint, bigint) as
  insert into stock_movements (pharmacy_id, lot_id, type, qty, value, source, ref_id)
  select pharmacy, lot, $1, $2, $3, case $1 when 'in' then 'goods_in' else 'sale' end::movement_source, gen_random_uuid()
  from ids;

execute insert_movement('in', 10, 10000);
execute insert_movement('in', 30, 36000);
execute insert_movement('sale', -4, null);

select results_eq('select qty_on_hand, cost from lots, ids where id = lot', 'values (36::bigint, 1150::bigint)',
  'qty_on_hand sums the movements, at the weighted average cost of the receipts');

select results_eq('select value from stock_movements, ids where lot_id = lot and qty < 0', 'values (-4600::bigint)',
  'an outgoing movement is valued at the average cost');

select throws_like($$ execute insert_movement('sale', -37, null) $$, '%lots_never_short%',
  'qty_on_hand cannot be negative');

select throws_like('update lots set qty_reserved = 37 from ids where id = lot', '%lots_never_short%',
  'qty_reserved cannot exceed qty_on_hand');

select throws_ok('update stock_movements set qty = 1 from ids where lot_id = lot', 'forbidden',
  'a movement cannot be updated');

select throws_ok('delete from stock_movements using ids where lot_id = lot', 'forbidden',
  'a movement cannot be deleted');

select throws_ok($$ update products set unit = 'vỉ' from ids where id = product $$, 'unit_fixed',
  'the unit of a product with movements cannot be updated');

select throws_like($$ insert into lots (pharmacy_id, product_id, lot_no) select other_pharmacy, product, 'L02' from ids $$,
  '%foreign key%', 'a lot cannot reference a product of another pharmacy');

select results_eq(
  $$ select private.lot_available(lots, private.vietnam_day(instant))
     from lots, ids, unnest(array['2030-03-31 23:59+07', '2030-04-01 00:00+07']::timestamptz[]) as instant
     where id = lot order by instant $$,
  array[36, 0]::bigint[], 'a lot is available until midnight of its expiry day in Vietnam');

select * from finish();
rollback;
