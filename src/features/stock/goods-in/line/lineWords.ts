import { t } from '@lingui/core/macro';

import { describeLot } from '@/components/products/describeLot';
import { dotted, formatQty } from '@/lib/format';

import { EXPIRY, type Line, type TypedLot, unitOf } from '../draft/line';
import { tally } from '../draft/tally';
import { describeUnitCost } from '../goodsInWords';

/** "10 hộp = 1.000 viên · 399 ₫/viên" */
export function describeArrival(line: Line): string {
  const { product, pack } = line;
  const { all, cost } = tally(line);
  if (!all) return '';
  const counted = formatQty(all, unitOf(line));
  if (!product || !pack) return counted;
  const units = formatQty(all * pack.size, product.unit);
  return dotted(
    units === counted ? counted : `${counted} = ${units}`,
    cost !== undefined && describeUnitCost(cost, all * pack.size, product.unit),
  );
}

export function describeShortfall(line: Line): string | undefined {
  const { all, short } = tally(line);
  if (!short) return undefined;
  const quantity = formatQty(short, unitOf(line));
  return all ? t`${quantity} short` : t`Didn't arrive`;
}

export const describeTypedLot = ({ lot_no, expiry, free }: TypedLot) =>
  dotted(
    describeLot({ lot_no: lot_no.trim(), expiry: EXPIRY.read(expiry).value ?? null }),
    free && t`Free goods`,
  );
