import { addDays, type IsoDate } from './dates';
import { DAY_MS, type Instant, type Interval, toIsoString } from './units';
import { getUtcOffsetMs } from './zones';

/** A wall-clock time, as 24-hour `HH:mm`. */
export type LocalTime = string;

/** A wall-clock date and time without a zone, as `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** `hour` is 0-23 and `minute` is 0-59. */
export type TimeParts = { hour: number; minute: number };

export function parseTime(time: LocalTime): TimeParts {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function buildTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns the wall-clock reading in `timeZone` at `instant`, truncated to the minute. */
export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return toIsoString(instant + getUtcOffsetMs(instant, timeZone)).slice(0, 16);
}

export function toLocalDate(instant: Instant, timeZone: string): IsoDate {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return toLocalDateTime(instant, timeZone).slice(11);
}

function parseAsUtc(localDateTime: LocalDateTime): number {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  if (Number.isNaN(wallClockMs) || toIsoString(wallClockMs).slice(0, 16) !== localDateTime) {
    throw new RangeError(`localDateTime must be an existing YYYY-MM-DDTHH:mm value, received ${localDateTime}`);
  }
  return wallClockMs;
}

/** Returns the instants at which clocks in `timeZone` read `localDateTime`: none in a DST gap, two in an overlap. */
export function resolveLocalDateTime(localDateTime: LocalDateTime, timeZone: string): Instant[] {
  const wallClockMs = parseAsUtc(localDateTime);
  const candidateOffsets = new Set([
    getUtcOffsetMs(wallClockMs - DAY_MS, timeZone),
    getUtcOffsetMs(wallClockMs + DAY_MS, timeZone),
  ]);
  return [...candidateOffsets]
    .filter((offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => wallClockMs - offsetMs);
}

/** Returns one instant for `localDateTime`: the earlier one in an overlap, and a skipped time moved past its gap. */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  const [earliestInstant] = resolveLocalDateTime(localDateTime, timeZone);
  if (earliestInstant !== undefined) return earliestInstant;
  const wallClockMs = parseAsUtc(localDateTime);
  return wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
}

/** Returns the interval of `date` in `timeZone`. It can last 23 or 25 hours, and is empty for a skipped date. */
export function getCivilDay(date: IsoDate, timeZone: string): Interval {
  return { start: toInstant(`${date}T00:00`, timeZone), end: toInstant(`${addDays(date, 1)}T00:00`, timeZone) };
}
