import type { GeoLocation } from '@/domain/places';
import { DAY_MS, getCivilDay, type Instant, type Interval, type IsoDate, toInstant } from '@/domain/time';

import { cacheByDay } from './day-cache';
import { findSkyEvent, type SkyEvent } from './horizon';

/** Every event recurs within this time, even at the poles. */
const MAX_EVENT_GAP_MS = 370 * DAY_MS;

/** Returns the first `event` in the civil day of `date` at `place`, or `null` when there is none. */
export function findDayEvent(event: SkyEvent, date: IsoDate, place: GeoLocation): Instant | null {
  return findSkyEvent(event, getCivilDay(date, place.timeZone), place);
}

export const findSunrise = cacheByDay((date, place) => findDayEvent('sunrise', date, place));

export function getLocalNoon(date: IsoDate, place: GeoLocation): Instant {
  return toInstant(`${date}T12:00`, place.timeZone);
}

/** Returns the instant whose tithi and nakshatra `date` takes: sunrise, or local noon when there is none. */
export function findAlmanacDayStart(date: IsoDate, place: GeoLocation): Instant {
  return findSunrise(date, place) ?? getLocalNoon(date, place);
}

/** Returns the interval from the sunrise of `date` to the following sunset, or `null` when either is missing. */
export const findDaylight = cacheByDay((date, place): Interval | null => {
  const sunrise = findSunrise(date, place);
  if (sunrise === null) return null;
  const sunset = findSkyEvent('sunset', { start: sunrise, end: sunrise + DAY_MS }, place);
  return sunset === null ? null : { start: sunrise, end: sunset };
});

/** Returns the first `event` from `instant` on. */
export function findNextSkyEvent(event: SkyEvent, instant: Instant, place: GeoLocation): Instant {
  const eventTime = findSkyEvent(event, { start: instant, end: instant + MAX_EVENT_GAP_MS }, place);
  if (eventTime === null) throw new Error(`No ${event} follows instant ${instant} at lat ${place.lat}`);
  return eventTime;
}
