// The only importer of astronomy-engine. Angles are in degrees.
import {
  type AstroTime,
  Body,
  DeltaT_EspenakMeeus,
  e_tilt,
  EclipticGeoMoon,
  MakeTime,
  Observer,
  SearchRiseSet,
  SetDeltaTFunction,
  SunPosition,
} from 'astronomy-engine';

import { getItem } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import { DAY_MS, type Instant, type Interval } from '@/domain/time';

import { normalizeAngle } from './angles';

export type SkyEvent = 'sunrise' | 'sunset' | 'moonrise' | 'moonset';

export const J2000: Instant = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_YEAR = 365.25;
const DAYS_PER_CENTURY = 100 * DAYS_PER_YEAR;
const ARCSECONDS_PER_DEGREE = 3600;

const EVENT_SEARCHES = {
  sunrise: { body: Body.Sun, direction: 1 },
  sunset: { body: Body.Sun, direction: -1 },
  moonrise: { body: Body.Moon, direction: 1 },
  moonset: { body: Body.Moon, direction: -1 },
};

/** Observed values up to 2020, then the forecast of Swiss Ephemeris 2.10. */
const DELTA_T_TABLE = [
  { year: 2005, seconds: 64.7 },
  { year: 2020, seconds: 69.4 },
  { year: 2030, seconds: 69.3 },
  { year: 2050, seconds: 74.6 },
  { year: 2075, seconds: 82.8 },
  { year: 2102, seconds: 94 },
];

/** Returns TT - UT in seconds. The library's own forecast dates from 2006 and is already 7 s too high. */
function computeDeltaT(daysSinceJ2000: number): number {
  const year = 2000 + daysSinceJ2000 / DAYS_PER_YEAR;
  const nextIndex = DELTA_T_TABLE.findIndex((row) => row.year > year);
  if (nextIndex === 0) return DeltaT_EspenakMeeus(daysSinceJ2000);
  const upperIndex = nextIndex === -1 ? DELTA_T_TABLE.length - 1 : nextIndex;
  const lower = getItem(DELTA_T_TABLE, upperIndex - 1);
  const upper = getItem(DELTA_T_TABLE, upperIndex);
  return lower.seconds + ((upper.seconds - lower.seconds) * (year - lower.year)) / (upper.year - lower.year);
}

SetDeltaTFunction(computeDeltaT);

function toAstroTime(instant: Instant): AstroTime {
  if (!Number.isFinite(instant)) throw new RangeError(`instant must be a finite number, received ${instant}`);
  return MakeTime((instant - J2000) / DAY_MS);
}

function computeMeanLahiriAyanamsa(time: AstroTime): number {
  const centuries = time.tt / DAYS_PER_CENTURY;
  return 23.857092 + 1.396888 * centuries + 0.000307 * centuries ** 2;
}

/** An apparent longitude includes nutation, so the ayanamsa that is subtracted from it must too. */
function toSiderealLongitude(apparentLongitude: number, time: AstroTime): number {
  const nutation = e_tilt(time).dpsi / ARCSECONDS_PER_DEGREE;
  return normalizeAngle(apparentLongitude - computeMeanLahiriAyanamsa(time) - nutation);
}

export function computeSiderealSunLongitude(instant: Instant): number {
  const time = toAstroTime(instant);
  return toSiderealLongitude(SunPosition(time).elon, time);
}

export function computeSiderealMoonLongitude(instant: Instant): number {
  const time = toAstroTime(instant);
  return toSiderealLongitude(EclipticGeoMoon(time).lon, time);
}

/** Returns the Moon's longitude minus the Sun's: 0 at new moon and 180 at full moon. */
export function computeElongation(instant: Instant): number {
  const time = toAstroTime(instant);
  return normalizeAngle(EclipticGeoMoon(time).lon - SunPosition(time).elon);
}

/** Returns the first `event` in `interval`, or `null`: upper limb, 34′ of refraction, sea level. */
export function findSkyEvent(event: SkyEvent, interval: Interval, place: GeoLocation): Instant | null {
  const { body, direction } = EVENT_SEARCHES[event];
  const limitDays = (interval.end - interval.start) / DAY_MS;
  const time = SearchRiseSet(
    body,
    new Observer(place.lat, place.lon, 0),
    direction,
    toAstroTime(interval.start),
    limitDays,
  );
  return time === null ? null : time.date.getTime();
}
