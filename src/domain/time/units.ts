/** An instant, in epoch milliseconds. */
export type Instant = number;

/** The half-open interval [start, end). */
export type Interval = { start: Instant; end: Instant };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function roundToMinute(instant: Instant): Instant {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS;
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function containsInstant(interval: Interval, instant: Instant): boolean {
  return interval.start <= instant && instant < interval.end;
}

/** Returns the length of the intersection of two intervals in milliseconds, or 0 when they are disjoint. */
export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

/** Returns the ISO 8601 form that instants have in storage and on the wire. */
export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}
