import { useMemo } from 'react';

import { expiryWindow } from '@/lib/clock';
import { useSession } from '@/store/session';

import { useToday } from './useToday';

/** Today in Vietnam and the end of the pharmacy's expiry window. A screen left open moves on at midnight. */
export function useExpiryWindow() {
  const day = useToday();
  const days = useSession(({ pharmacy }) => pharmacy?.expiry_window_days ?? 0);
  return useMemo(() => expiryWindow(day, days), [day, days]);
}
