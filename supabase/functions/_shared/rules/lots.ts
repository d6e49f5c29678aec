import { sum } from './money.ts';
import type { Lot } from '../contracts/stockCopy.ts';

export type LotStatus = 'good' | 'expiring' | 'expired';

/** Today and the last day of the pharmacy's expiry window. */
export interface ExpiryWindow {
  today: string;
  lastDay: string;
}

/** A lot is good through its expiry day. */
export const isExpired = (expiry: string | null, day: string) => expiry !== null && expiry < day;

export function lotStatus(expiry: string | null, { today, lastDay }: ExpiryWindow): LotStatus {
  if (isExpired(expiry, today)) return 'expired';
  return expiry !== null && expiry <= lastDay ? 'expiring' : 'good';
}

export const lotAvailable = (lot: Lot, day: string) =>
  isExpired(lot.expiry, day) ? 0 : lot.qty_on_hand - lot.qty_reserved;

export const availableStock = (lots: readonly Lot[], day: string) =>
  sum(lots.map((lot) => lotAvailable(lot, day)));
