import type { GeoLocation } from '@/domain/places';
import { assertSupportedDate, getWeekday, type Instant, type Interval, type IsoDate } from '@/domain/time';

import { cacheByDay } from './day-cache';
import { findElementEnd } from './elements';
import { computeRahuLongitude } from './ephemeris';
import type { SkyEvent } from './horizon';
import { findDaylight, getLocalNoon } from './rise-set';
import { type DaySegment, getAbhijitMuhurta, listDaySegments } from './segments';
import { listSkyEvents } from './sky-events';
import { assertValidPlace } from './validation';

/**
 * Each rise and set is the first one in the civil day. The indices and Rahu's longitude are those at sunrise, or at
 * local noon when there is no sunrise.
 */
export type AlmanacDay = Readonly<{
  date: IsoDate;
  placeId: string | null;
  sunrise: Instant | null;
  sunset: Instant | null;
  moonrise: Instant | null;
  moonset: Instant | null;
  tithiIndex: number;
  tithiEnds: Instant;
  nakshatraIndex: number;
  nakshatraEnds: Instant;
  yogaIndex: number;
  yogaEnds: Instant;
  karanaIndex: number;
  karanaEnds: Instant;
  rahuLongitude: number;
  /** From sunrise to the following sunset, which can be on the next date. */
  daylight: Interval | null;
  /** Empty when `daylight` is `null`. */
  segments: readonly DaySegment[];
  abhijit: Interval | null;
}>;

function findFirstEvent(event: SkyEvent, date: IsoDate, place: GeoLocation): Instant | null {
  return listSkyEvents(date, place).find((candidate) => candidate.event === event)?.instant ?? null;
}

const computeCachedDay = cacheByDay((date, place): Omit<AlmanacDay, 'placeId'> => {
  const sunrise = findFirstEvent('sunrise', date, place);
  const daylight = findDaylight(date, place);
  const dayStart = sunrise ?? getLocalNoon(date, place);
  const tithi = findElementEnd('tithi', dayStart);
  const nakshatra = findElementEnd('nakshatra', dayStart);
  const yoga = findElementEnd('yoga', dayStart);
  const karana = findElementEnd('karana', dayStart);
  return {
    date,
    sunrise,
    sunset: findFirstEvent('sunset', date, place),
    moonrise: findFirstEvent('moonrise', date, place),
    moonset: findFirstEvent('moonset', date, place),
    tithiIndex: tithi.index,
    tithiEnds: tithi.end,
    nakshatraIndex: nakshatra.index,
    nakshatraEnds: nakshatra.end,
    yogaIndex: yoga.index,
    yogaEnds: yoga.end,
    karanaIndex: karana.index,
    karanaEnds: karana.end,
    rahuLongitude: computeRahuLongitude(dayStart),
    daylight,
    segments: daylight === null ? [] : listDaySegments(daylight, getWeekday(date)),
    abhijit: daylight === null ? null : getAbhijitMuhurta(daylight, getWeekday(date)),
  };
});

export function computeAlmanacDay(date: IsoDate, place: GeoLocation & { id?: string }): AlmanacDay {
  assertSupportedDate(date);
  assertValidPlace(place);
  return { ...computeCachedDay(date, place), placeId: place.id ?? null };
}
