import { sum } from '@rules/money';

import type { ProductRemark, Remark } from './fields';
import type { Gathered } from './gatherRows';
import type { ProductRow } from './readRows';

/** As the sheet has it: `qty` and the `cost` of one unit may both have decimals. */
type SheetLot = ProductRow['lots'][number] & { cost: number };

/** Programs that keep fractions of a pack leave 249.98 where the shelf holds 250. */
export const TOLERANCE = 0.05;

export const isNear = (one: number, other: number, tolerance = TOLERANCE) =>
  Number(Math.abs(one - other).toFixed(6)) <= tolerance;

export const totalOf = (lots: readonly { qty: number }[]) =>
  Number(sum(lots.map(({ qty }) => qty)).toFixed(6));

const identityOf = ({ lot_no, expiry }: ProductRow['lots'][number]) => JSON.stringify([lot_no, expiry]);

/** A lot listed twice in a row is two deliveries, unless the row's total shows that it is one, said twice. */
function withoutEchoes({ lots, total }: ProductRow) {
  const distinct = [...new Map(lots.map((lot) => [identityOf(lot) + lot.qty, lot])).values()];
  return total && isNear(totalOf(distinct), total) ? distinct : lots;
}

/** A product's lots, each once. Its packs' rows only restate them. */
export function stockOf({ head, rows, packRows }: Gathered) {
  const lots = new Map<string, SheetLot>();
  const remarks: ProductRemark[] = [];
  const remark = ({ row }: ProductRow, code: Remark, figure: number) =>
    remarks.push({ row, field: 'stock', code, text: String(figure) });
  const statedBy = (row: ProductRow) => row.total ?? totalOf(row.lots);

  for (const row of rows) {
    const listed = withoutEchoes(row);
    const unlisted = statedBy(row) - totalOf(listed);
    const lowest = Math.min(statedBy(row), ...listed.map(({ qty }) => qty));
    if (lowest < -TOLERANCE) remark(row, 'negative_stock', lowest);
    if (listed.length && !isNear(unlisted, 0)) remark(row, 'lots_differ', statedBy(row));
    if (listed.some((lot) => lots.has(identityOf(lot)))) remark(row, 'lot_repeated', statedBy(row));

    const rest = unlisted > TOLERANCE ? [{ lot_no: null, expiry: null, qty: unlisted }] : [];
    for (const lot of [...listed, ...rest].filter(({ qty }) => qty > 0)) {
      const cost = row.cost ?? head.cost ?? 0;
      const earlier = lots.get(identityOf(lot)) ?? { qty: 0, cost };
      const qty = earlier.qty + lot.qty;
      lots.set(identityOf(lot), { ...lot, qty, cost: cost + ((earlier.cost - cost) * earlier.qty) / qty });
    }
  }

  const stated = sum(rows.map(statedBy));
  for (const row of packRows) {
    if (statedBy(row) && !isNear(statedBy(row), stated / (row.pack_size ?? 1)))
      remark(row, 'pack_stock', statedBy(row));
  }
  return { lots: [...lots.values()], remarks };
}
