export const VIETNAM_OFFSET_MINUTES = 7 * 60;

/** The day in Vietnam at an instant, as `YYYY-MM-DD`, whatever the device's time zone. */
export function vietnamDay(instant: Date | number | string): string {
  return new Date(new Date(instant).getTime() + VIETNAM_OFFSET_MINUTES * 60_000).toISOString().slice(0, 10);
}
