import { useMemo, useSyncExternalStore } from 'react';

import { expiryWindow, today } from '@/lib/clock';
import { useSession } from '@/store/session';

const MIDNIGHT_CHECK_MS = 10_000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, MIDNIGHT_CHECK_MS);
  return () => clearInterval(timer);
}

/** Today in Vietnam and the end of the pharmacy's expiry window. A screen left open moves on at midnight. */
export function useExpiryWindow() {
  const day = useSyncExternalStore(watchClock, today);
  const days = useSession(({ pharmacy }) => pharmacy?.expiry_window_days ?? 0);
  return useMemo(() => expiryWindow(day, days), [day, days]);
}
