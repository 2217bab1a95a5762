// The only importer of astronomy-engine. Angles are in degrees.
import {
  type AstroTime,
  Body,
  DeltaT_EspenakMeeus,
  e_tilt,
  EclipticGeoMoon,
  EquatorFromVector,
  Horizon,
  Illumination,
  KM_PER_AU,
  MakeTime,
  Observer,
  ObserverVector,
  RotateVector,
  Rotation_ECT_EQD,
  SearchAltitude,
  SearchHourAngle,
  SetDeltaTFunction,
  SunPosition,
  Vector,
  VectorFromSphere,
} from 'astronomy-engine';

import type { GeoLocation } from '@/domain/places';
import { DAY_MS, type Instant } from '@/domain/time';

import { normalizeAngle, toDegrees } from './angles';
import { FIRST_DELTA_T_YEAR, interpolateDeltaT } from './delta-t';
import { tabulatePositions } from './position-table';

export const SKY_BODIES = ['sun', 'moon'] as const;
export type SkyBody = (typeof SKY_BODIES)[number];

/** `altitude` is that of the refracted upper limb, so it is 0 at rise and set. `azimuth` runs clockwise from north. */
export type SkyPosition = { altitude: number; azimuth: number; declination: number };

export const J2000: Instant = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_YEAR = 365.25;
const DAYS_PER_CENTURY = 100 * DAYS_PER_YEAR;
const ARCSECONDS_PER_DEGREE = 3600;

const RADII_KM = { sun: 695_700, moon: 1738.1 };
const HORIZON_REFRACTION = 34 / 60;
const CIVIL_TWILIGHT_ALTITUDE = -6;
const TWILIGHT_SEARCHES = { dawn: { direction: 1, limitDays: -0.5 }, dusk: { direction: -1, limitDays: 0.5 } };

// The library's own forecast dates from 2006 and is already 7 s too high.
SetDeltaTFunction((daysSinceJ2000) => {
  const year = 2000 + daysSinceJ2000 / DAYS_PER_YEAR;
  return year < FIRST_DELTA_T_YEAR ? DeltaT_EspenakMeeus(daysSinceJ2000) : interpolateDeltaT(year);
});

/** Apparent geocentric positions, for the true ecliptic and equinox of date. */
const POSITIONS = {
  moon: tabulatePositions(EclipticGeoMoon),
  sun: tabulatePositions((daysSinceJ2000) => {
    const { elon, elat, vec } = SunPosition(daysSinceJ2000);
    return { lon: elon, lat: elat, dist: vec.Length() };
  }),
};

function toAstroTime(instant: Instant): AstroTime {
  if (!Number.isFinite(instant)) throw new RangeError(`instant must be a finite number, received ${instant}`);
  return MakeTime((instant - J2000) / DAY_MS);
}

function toObserver(place: GeoLocation): Observer {
  return new Observer(place.lat, place.lon, 0);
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
  return toSiderealLongitude(POSITIONS.sun(time.ut).lon, time);
}

export function computeSiderealMoonLongitude(instant: Instant): number {
  const time = toAstroTime(instant);
  return toSiderealLongitude(POSITIONS.moon(time.ut).lon, time);
}

/** Returns the Moon's longitude minus the Sun's: 0 at new moon and 180 at full moon. */
export function computeElongation(instant: Instant): number {
  const time = toAstroTime(instant);
  return normalizeAngle(POSITIONS.moon(time.ut).lon - POSITIONS.sun(time.ut).lon);
}

/** Returns the sidereal longitude of the Moon's mean ascending node. */
export function computeRahuLongitude(instant: Instant): number {
  const time = toAstroTime(instant);
  const centuries = time.tt / DAYS_PER_CENTURY;
  const meanNodeLongitude = 125.0445479 - 1934.1362891 * centuries + 0.0020754 * centuries ** 2;
  return normalizeAngle(meanNodeLongitude - computeMeanLahiriAyanamsa(time));
}

/** Returns the illuminated fraction of the Moon's disc, from 0 to 1. */
export function computeIlluminatedFraction(instant: Instant): number {
  return Illumination(Body.Moon, toAstroTime(instant)).phase_fraction;
}

/** Returns the position of `body` as seen from sea level at `place`. */
export function computeSkyPosition(body: SkyBody, instant: Instant, place: GeoLocation): SkyPosition {
  const time = toAstroTime(instant);
  const observer = toObserver(place);
  const target = RotateVector(Rotation_ECT_EQD(time), VectorFromSphere(POSITIONS[body](time.ut), time));
  const origin = ObserverVector(time, observer, true);
  const topocentric = new Vector(target.x - origin.x, target.y - origin.y, target.z - origin.z, time);
  const { ra, dec, dist } = EquatorFromVector(topocentric);
  const { altitude, azimuth } = Horizon(time, observer, ra, dec);
  const semidiameter = toDegrees(RADII_KM[body] / (dist * KM_PER_AU));
  return { altitude: altitude + semidiameter + HORIZON_REFRACTION, azimuth, declination: dec };
}

/** Returns the Sun's first upper transit after `instant`. */
export function findSolarNoon(instant: Instant, place: GeoLocation): Instant {
  return SearchHourAngle(Body.Sun, toObserver(place), 0, toAstroTime(instant)).time.date.getTime();
}

/** Returns the civil dawn before `solarNoon` or the civil dusk after it, or `null` when the Sun does not cross -6°. */
export function findCivilTwilight(edge: 'dawn' | 'dusk', solarNoon: Instant, place: GeoLocation): Instant | null {
  const { direction, limitDays } = TWILIGHT_SEARCHES[edge];
  const start = toAstroTime(solarNoon);
  const time = SearchAltitude(Body.Sun, toObserver(place), direction, start, limitDays, CIVIL_TWILIGHT_ALTITUDE);
  return time?.date.getTime() ?? null;
}
