import { t } from '@lingui/core/macro';

import { now } from '@/lib/clock';

import { useClock } from './useClock';

function timeLeft(deadline: string): string | null {
  const left = Math.ceil((Date.parse(deadline) - now().getTime()) / 60_000);
  if (left <= 0) return null;
  const hours = Math.floor(left / 60);
  const minutes = left % 60;
  return hours ? t`${hours} h ${minutes} min` : t`${minutes} min`;
}

/** A countdown in words, or null once the deadline has passed. */
export const useTimeLeft = (deadline: string | null) => useClock(() => deadline && timeLeft(deadline));
