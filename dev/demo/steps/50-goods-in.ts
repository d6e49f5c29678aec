import { randomUUID } from 'node:crypto';

import { sameProductFinder } from '@/components/linking/matching';
import { addDays, today } from '@/lib/clock';
import {
  deliveriesToReceive,
  deliveryDetail,
  goodsInDetail,
  postGoodsIn,
  voidGoodsIn,
} from '@contracts/goods';
import { stockChanges } from '@contracts/stockCopy';
import { shareOf } from '@rules/money';

import type { Demo } from '../businesses';

const expiry = addDays(today(), 700);

/** The oldest delivery, with its last line one short. */
async function receiveFirstOrder({ staff }: Demo) {
  const [order] = (await staff.send(deliveriesToReceive, {})).orders;
  const { id, lines } = await staff.send(deliveryDetail, { id: order!.id });
  const findSame = sameProductFinder((await staff.send(stockChanges, { after: null })).products);
  await staff.send(postGoodsIn, {
    id: randomUUID(),
    purchase_order_id: id,
    invoice_no: '0004172',
    lines: lines.map((item, place) => {
      const arrived = item.confirmed_qty - (item === lines.at(-1) ? 1 : 0);
      const units_per_pack = item.units_per_pack ?? item.pack_size ?? 1;
      return {
        catalog_item_id: item.catalog_item_id,
        product_id: item.product_id ?? findSame(item)?.id,
        new_product: { name: item.name, unit: item.base_unit ?? item.unit },
        units_per_pack,
        lot_no: `11${place}26A`,
        expiry,
        qty: arrived * units_per_pack,
        amount: shareOf(item.amount, arrived, item.confirmed_qty),
      };
    }),
  });
}

/** One received order, and an invoice from outside the marketplace that was entered twice. Two orders still wait. */
export default async function addGoodsIn(demo: Demo) {
  await receiveFirstOrder(demo);

  const { owner } = demo;
  const invoice = { supplier_name: 'Vật tư y tế An Hòa', tax_code: '1800000099', invoice_no: '0000815' };
  const masks = {
    name: 'Khẩu trang y tế trẻ em',
    unit: 'cái',
    sell_price: 1_000,
    is_medicine: false,
    pack: { name: 'hộp', size: 50, price: 45_000 },
  };
  const line = { qty: 500, free_qty: 50, amount: 320_000 };
  const { id } = await owner.send(postGoodsIn, {
    ...invoice,
    id: randomUUID(),
    lines: [{ ...line, new_product: masks }],
  });
  const { lines } = await owner.send(goodsInDetail, { id });
  const twice = await owner.send(postGoodsIn, { ...invoice, id: randomUUID(), lines });
  await owner.send(voidGoodsIn, { id: twice.id, reason: 'Nhập trùng hóa đơn' });
}
