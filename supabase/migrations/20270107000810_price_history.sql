-- A row is a price that has ended. It ran from the row before it, or from the start.
create table private.past_prices (
  id bigint generated always as identity primary key,
  pharmacy_id uuid not null,
  product_id uuid not null,
  -- Null for the product's base unit.
  pack_id uuid,
  price unit_price,
  ended_at timestamptz not null default clock_timestamp(),
  foreign key (pharmacy_id, product_id) references products (pharmacy_id, id) on delete cascade,
  foreign key (product_id, pack_id) references product_packs (product_id, id) on delete cascade
);
create index on private.past_prices (product_id, ended_at);
alter table private.past_prices enable row level security;

create function private.keep_past_price() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'products' then
    insert into private.past_prices (pharmacy_id, product_id, price) values (old.pharmacy_id, old.id, old.sell_price);
  else
    insert into private.past_prices (pharmacy_id, product_id, pack_id, price)
    values (old.pharmacy_id, old.product_id, old.id, old.price);
  end if;
  return null;
end $$;

create trigger keep_past_price after update of sell_price on products
  for each row when (old.sell_price is distinct from new.sell_price) execute function private.keep_past_price();
create trigger keep_past_price after update of price on product_packs
  for each row when (old.price <> new.price) execute function private.keep_past_price();

-- Every price that a unit had at some moment between two instants.
create function private.prices_between(product uuid, pack uuid, price_now bigint, since timestamptz, until timestamptz)
returns bigint[]
language plpgsql stable as $$
begin
  return array(
    select price from (
      select price, lag(ended_at) over (order by ended_at) as began_at
      from (select price::bigint, ended_at from private.past_prices
            where product_id = product and pack_id is not distinct from pack and ended_at > since
            union all
            select price_now, 'infinity') as periods
    ) as prices
    where began_at is null or began_at <= until);
end $$;
