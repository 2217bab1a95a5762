import type { GeoLocation } from '@/domain/places';
import { DAY_MS, getCivilDay, type Instant, type Interval, type IsoDate, toInstant } from '@/domain/time';

import { findSkyEvent, type SkyEvent } from './ephemeris';

/** Returns the first `event` in the civil day of `date` at `place`, or `null` when there is none. */
export function findDayEvent(event: SkyEvent, date: IsoDate, place: GeoLocation): Instant | null {
  return findSkyEvent(event, getCivilDay(date, place.timeZone), place);
}

export function getLocalNoon(date: IsoDate, place: GeoLocation): Instant {
  return toInstant(`${date}T12:00`, place.timeZone);
}

/** Returns the instant whose tithi and nakshatra `date` takes: sunrise, or local noon when there is none. */
export function findAlmanacDayStart(date: IsoDate, place: GeoLocation): Instant {
  return findDayEvent('sunrise', date, place) ?? getLocalNoon(date, place);
}

/** Returns the interval from the sunrise of `date` to the following sunset, or `null` when either is missing. */
export function findDaylight(date: IsoDate, place: GeoLocation): Interval | null {
  const start = findDayEvent('sunrise', date, place);
  if (start === null) return null;
  const end = findSkyEvent('sunset', { start, end: start + DAY_MS }, place);
  return end === null ? null : { start, end };
}
