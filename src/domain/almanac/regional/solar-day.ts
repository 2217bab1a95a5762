import { cacheByDay } from '@/domain/almanac/day-cache';
import { findAlmanacDayStart, findDaylight } from '@/domain/almanac/rise-set';
import type { GeoLocation } from '@/domain/places';
import { addDays, type Instant, type Interval, type IsoDate, toInstant, toLocalDate } from '@/domain/time';

type SolarDay = {
  /** The instant whose tithi the date takes: sunrise, or local noon when there is none. */
  start: Instant;
  /** Sunrise to sunset, or 06:00 to 18:00 when `isPolar`. */
  daylight: Interval;
  /** Whether the date lacks a sunrise that is followed by a sunset. */
  isPolar: boolean;
};

/** Covers the search for a whole year's festivals. */
const MAX_CACHED_DAY_COUNT = 500;

function computeSolarDay(date: IsoDate, place: GeoLocation): SolarDay {
  const daylight = findDaylight(date, place);
  if (daylight !== null) return { start: daylight.start, daylight, isPolar: false };
  return {
    start: findAlmanacDayStart(date, place),
    daylight: { start: toInstant(`${date}T06:00`, place.timeZone), end: toInstant(`${date}T18:00`, place.timeZone) },
    isPolar: true,
  };
}

export const findSolarDay = cacheByDay(computeSolarDay, MAX_CACHED_DAY_COUNT);

/** Returns the date of the almanac day, from sunrise to sunrise, that contains `instant`. */
export function findAlmanacDate(instant: Instant, place: GeoLocation): IsoDate {
  const civilDate = toLocalDate(instant, place.timeZone);
  return instant < findSolarDay(civilDate, place).start ? addDays(civilDate, -1) : civilDate;
}

/** Returns the instant that is `fraction` (0-1) of the way through `interval`. */
export function interpolateInstant({ start, end }: Interval, fraction: number): Instant {
  return Math.round(start + (end - start) * fraction);
}
