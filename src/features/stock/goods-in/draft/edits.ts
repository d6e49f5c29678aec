import { WHOLE } from '@/components/forms/typedFields';
import type { Scan } from '@/components/scanner/readScan';

import { BLANK_LOT, EXPIRY, type Line, type TypedLot } from './line';
import { countOf, tally } from './tally';

const withLots = (line: Line, lots: TypedLot[]): Line => ({ ...line, lots, showsErrors: false });

/** The new lot starts with what the order still lacks. */
export function withAnotherLot(line: Line): Line {
  const { short } = tally(line);
  const free = line.lots.every((lot) => lot.free) && !line.item;
  return withLots(line, [...line.lots, { ...BLANK_LOT, qty: short ? WHOLE.write(short) : '', free }]);
}

/** Free goods mostly come from the same lot as the rest. */
export const withFreeLot = (line: Line): Line =>
  withLots(line, [...line.lots, { ...BLANK_LOT, ...line.lots.at(-1), qty: '', free: true }]);

export const withoutLot = (line: Line, place: number): Line =>
  withLots(
    line,
    line.lots.filter((_, each) => each !== place),
  );

export const withNothingArrived = (line: Line): Line => ({
  ...withLots(line, [{ ...BLANK_LOT, qty: '0' }]),
  folded: true,
});

/** Pays for the confirmed quantity, lot by lot, and takes what is beyond it as free goods. */
export function withSurplusFree(line: Line): Line {
  let unpaid = line.item?.confirmed_qty ?? 0;
  const lots = line.lots.flatMap((lot) => {
    if (lot.free) return [lot];
    const paid = Math.min(unpaid, countOf(lot));
    unpaid -= paid;
    if (paid === countOf(lot)) return [lot];
    const beyond = { ...lot, qty: WHOLE.write(countOf(lot) - paid), free: true };
    return paid ? [{ ...lot, qty: WHOLE.write(paid) }, beyond] : [beyond];
  });
  return withLots(line, lots);
}

/** Writes a GS1 code's lot and expiry into the first lot that doesn't contradict them, or into a new one. */
export function withScan(line: Line, { lot_no, expiry }: Scan): Line {
  const fits = (lot: TypedLot) =>
    (!lot_no || !lot.lot_no || lot.lot_no === lot_no) &&
    (!expiry || !lot.expiry || EXPIRY.read(lot.expiry).value === expiry);
  const { lots } = line.lots.some(fits) ? line : withAnotherLot(line);
  const place = lots.findIndex(fits);
  const read = { ...(lot_no && { lot_no }), ...(expiry && { expiry: EXPIRY.write(expiry) }) };
  return withLots(
    line,
    lots.map((lot, each) => (each === place ? { ...lot, ...read } : lot)),
  );
}
