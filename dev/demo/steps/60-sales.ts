import { randomUUID } from 'node:crypto';

import type { InputOf } from '@contracts/contract';
import { postSale, voidSale } from '@contracts/sales';

import { database } from '../../localSupabase';
import type { Demo } from '../businesses';

const OFFLINE_FOR_MS = 40 * 60_000;

/** The shelves come with plain past sales. These add a prescription, discounts, a void and a flagged sale. */
export default async function addSales({ owner, staff }: Demo) {
  const pharmacy_id = owner.pharmacy.id;
  const stocked = (rx: boolean, count: number) => database()<
    { product_id: string; price: number; stock: number }[]
  >`
    select product_id, sell_price as price, stock
    from products join (select product_id, sum(private.lot_available(lots, private.vietnam_day())) as stock
                        from lots where pharmacy_id = ${pharmacy_id} group by 1) as held on product_id = id
    where rx = ${rx} and unit = 'viên' and sell_price is not null and stock >= 20
    order by stock, name limit ${count}`;
  const [prescribed, overTheCounter] = await Promise.all([stocked(true, 2), stocked(false, 1)]);
  const sell = (sale: Pick<InputOf<typeof postSale>, 'lines'> & Partial<InputOf<typeof postSale>>) =>
    staff.send(postSale, { id: randomUUID(), at: new Date().toISOString(), pay_type: 'cash', ...sale });

  const { id } = await sell({ lines: overTheCounter.map((line) => ({ ...line, qty: 10 })) });
  await owner.send(voidSale, { id, reason: 'Khách đổi sang loại khác' });
  await sell({
    lines: [...prescribed, ...overTheCounter].map((line, place) => ({
      ...line,
      qty: 14,
      discount: place ? 0 : line.price,
    })),
    discount: 2_000,
    pay_type: 'transfer',
    rx_seen: true,
    prescriber: 'BS. Huỳnh Ngọc Lan',
  });
  await sell({
    lines: overTheCounter.map((line) => ({ ...line, qty: line.stock })),
    at: new Date(Date.now() - OFFLINE_FOR_MS).toISOString(),
    queued: true,
    pharmacy_id,
  });
}
