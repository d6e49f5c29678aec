import { t } from '@lingui/core/macro';

import { now } from '@/lib/clock';

import { useClock } from './useClock';

function formatTimeLeft(deadline: string): string | null {
  const totalMinutes = Math.ceil((Date.parse(deadline) - now().getTime()) / 60_000);
  if (totalMinutes <= 0) return null;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** A countdown in words, or null once the deadline has passed. */
export const useTimeLeft = (deadline: string | null) => useClock(() => deadline && formatTimeLeft(deadline));
