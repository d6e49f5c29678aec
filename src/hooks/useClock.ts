import { useSyncExternalStore } from 'react';

const TICK_MS = 5_000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** A value worked out from the time, drawn again when it changes. */
export const useClock = <Value extends string | number | null>(read: () => Value) =>
  useSyncExternalStore(watchClock, read);
