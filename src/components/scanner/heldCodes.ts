import { barcodeKey } from '@rules/barcode';

export const TICK_MS = 250;
const TICKS_UNTIL_GONE = 6;

/**
 * A camera reports a code again and again while it is in view. Its absence is counted in timer ticks and not
 * by the clock, so that a busy phone, which reports nothing for a while, doesn't count one box twice.
 */
export function watchHeldCodes() {
  const ticksLeft = new Map<string, number>();
  return {
    isHeld: (code: string) => ticksLeft.has(barcodeKey(code)),
    hold: (code: string) => void ticksLeft.set(barcodeKey(code), TICKS_UNTIL_GONE),
    tick: () =>
      ticksLeft.forEach((left, key) => (left > 1 ? ticksLeft.set(key, left - 1) : ticksLeft.delete(key))),
  };
}
