import { randomUUID } from 'node:crypto';

import { postGoodsOut } from '@contracts/goodsOut';
import { postStockCheck } from '@contracts/stockChecks';

import { database } from '../../localSupabase';
import type { Demo } from '../businesses';

const GAPS = [0, -2, 0, 0, 1, 0, -5, 0];

const GONE_OUT = [
  { kind: 'destroy', reason: 'Hư hỏng, đổ vỡ: ẩm mốc sau đợt mưa', qty: 4 },
  { kind: 'loss', reason: 'Thất lạc', qty: 1 },
  { kind: 'return', reason: 'Giao nhầm hàng', supplier_name: 'Dược Sông Mây', qty: 10 },
] as const;

/** Only well-stocked, unexpired lots with no minimum are touched, so every warning stays as it was. */
export default async function addCounts({ owner, staff }: Demo) {
  const lots = await database()<{ lot_id: string; on_hand: number }[]>`
    select lots.id as lot_id, qty_on_hand as on_hand from lots join products on products.id = product_id
    where lots.pharmacy_id = ${owner.pharmacy.id} and min_stock = 0 and qty_on_hand >= 40
      and expiry > private.vietnam_day()
    order by name, maker limit ${GAPS.length}`;

  const counted_at = new Date().toISOString();
  await staff.send(postStockCheck, {
    id: randomUUID(),
    lines: lots.map(({ lot_id, on_hand }, place) => ({
      lot_id,
      counted: on_hand + (GAPS[place] ?? 0),
      counted_at,
    })),
  });
  for (const { qty, ...head } of GONE_OUT) {
    const lines = lots.splice(0, 2).map(({ lot_id }) => ({ lot_id, qty }));
    await owner.send(postGoodsOut, { id: randomUUID(), ...head, lines });
  }
}
