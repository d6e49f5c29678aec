import moment from 'moment';

import { VIETNAM_OFFSET_MINUTES, vietnamDay } from '@rules/days';
import type { ExpiryWindow } from '@rules/lots';

export const DAY_FORMAT = 'YYYY-MM-DD';

let offsetMs = 0;

/** How far the server's clock is ahead of the phone's. */
export function setClockOffset(ms: number) {
  offsetMs = ms;
}

/** The phone's clock, corrected by its last known offset from the server's. */
export const now = () => new Date(Date.now() + offsetMs);

export const today = () => vietnamDay(now());

/** An instant on Vietnam's clock, or a `YYYY-MM-DD` day on its calendar. */
export const inVietnam = (when: string | Date) =>
  moment.utc(new Date(when)).utcOffset(VIETNAM_OFFSET_MINUTES);

export const addDays = (day: string, days: number) => inVietnam(day).add(days, 'days').format(DAY_FORMAT);

export const daysBetween = (from: string, to: string) => inVietnam(to).diff(inVietnam(from), 'days');

export const expiryWindow = (day: string, days: number): ExpiryWindow => ({
  today: day,
  lastDay: addDays(day, days),
});
