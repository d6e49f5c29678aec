import { t } from '@lingui/core/macro';

import { inVietnam } from '@/lib/clock';
import { dotted, formatDay } from '@/lib/format';
import type { Lot } from '@contracts/stockCopy';

/** As a pack prints it: the month alone when the lot is good to that month's end. */
export function formatExpiry(expiry: string): string {
  const day = inVietnam(expiry);
  return day.date() === day.daysInMonth() ? day.format('MM/YYYY') : formatDay(expiry);
}

export function describeExpiry(expiry: string): string {
  const date = formatExpiry(expiry);
  return t`EXP ${date}`;
}

export const nameLot = (lotNo: string | null) => (lotNo ? t`Lot ${lotNo}` : t`No lot number`);

/** "Lot 120325 · EXP 03/2028" */
export const describeLot = ({ lot_no, expiry }: Pick<Lot, 'lot_no' | 'expiry'>) =>
  dotted(nameLot(lot_no), expiry && describeExpiry(expiry));
