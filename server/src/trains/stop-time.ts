import type { StopTime } from './schemas';

export const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes from the midnight that starts day offset 0. */
export function toMinutes({ time, dayOffset }: StopTime): number {
  return dayOffset * MINUTES_PER_DAY + Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
