import type { Scan } from '@/components/scanner/readScan';
import { today } from '@/lib/clock';
import type { Lot } from '@contracts/stockCopy';
import { isExpired } from '@rules/lots';

/** The past expiry of the very box that was scanned: by its code's own date, else by its lot number. */
export function findPastExpiry({ expiry, lot_no }: Scan, lots: readonly Lot[]): string | undefined {
  const dates = expiry
    ? [expiry]
    : lots
        .filter((lot) => lot_no && lot.lot_no?.toUpperCase() === lot_no.toUpperCase())
        .map((lot) => lot.expiry);
  return dates.every((date) => isExpired(date, today())) ? (dates.at(-1) ?? undefined) : undefined;
}
