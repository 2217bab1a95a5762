import type { GeoLocation } from '@/domain/places';
import { DAY_MS, getUtcOffsetMs, HOUR_MS, type Instant, type IsoDate, SECOND_MS } from '@/domain/time';

import { normalizeSignedAngle, toDegrees, toRadians } from './angles';
import { J2000 } from './ephemeris';

/** The exact sunrise and sunset are each within `marginMs` of these. */
export type DaylightEstimate = { sunrise: Instant; sunset: Instant; marginMs: number };

/** Bounds the change in the Sun's declination between noon and either event, in degrees. */
const DECLINATION_MARGIN = 0.25;

/** Bounds the change in the equation of time between noon and either event, and the error of the formulae. */
const BASE_MARGIN_MS = 45 * SECOND_MS;

/** Nearer to midnight than this, an offset change could move an event to another civil date. */
const MAX_DISTANCE_FROM_NOON_MS = 10.5 * HOUR_MS;

/** Altitude of the Sun's centre when its refracted upper limb touches the horizon. */
const HORIZON_ALTITUDE = -0.833;
const OBLIQUITY = 23.439;
const MS_PER_DEGREE = DAY_MS / 360;

/** Low-precision solar formulae, good to about 0.01°. `declination` is in radians. */
function estimateSunPosition(instant: Instant): { greenwichHourAngle: number; declination: number } {
  const days = (instant - J2000) / DAY_MS;
  const meanAnomaly = toRadians(357.528 + 0.9856003 * days);
  const equationOfCentre = 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const longitude = toRadians(280.46 + 0.9856474 * days + equationOfCentre);
  const equationOfTime = 2.466 * Math.sin(2 * longitude) - 0.053 * Math.sin(4 * longitude) - equationOfCentre;
  return {
    greenwichHourAngle: 360 * days + equationOfTime,
    declination: Math.asin(Math.sin(toRadians(OBLIQUITY)) * Math.sin(longitude)),
  };
}

/** Returns 0 in polar night and 12 hours in polar day. Both arguments are in radians. */
function computeHalfDaylightMs(latitude: number, declination: number): number {
  const cosHourAngle =
    (Math.sin(toRadians(HORIZON_ALTITUDE)) - Math.sin(latitude) * Math.sin(declination)) /
    (Math.cos(latitude) * Math.cos(declination));
  return toDegrees(Math.acos(Math.max(-1, Math.min(1, cosHourAngle)))) * MS_PER_DEGREE;
}

/**
 * Estimates the sunrise and sunset of `date` in closed form, at a small fraction of the cost of a search.
 * Returns `null` where only a search is reliable: near polar day or night, and for an event near midnight.
 */
export function estimateDaylight(date: IsoDate, place: GeoLocation): DaylightEstimate | null {
  const utcNoon = Date.parse(date) + 12 * HOUR_MS;
  const utcOffsetMs = getUtcOffsetMs(utcNoon, place.timeZone);
  const localNoon = utcNoon - utcOffsetMs;
  if (getUtcOffsetMs(localNoon, place.timeZone) !== utcOffsetMs) return null;

  const { greenwichHourAngle, declination } = estimateSunPosition(localNoon);
  const solarNoon = localNoon - normalizeSignedAngle(greenwichHourAngle + place.lon) * MS_PER_DEGREE;
  const latitude = toRadians(place.lat);
  const northernBoundMs = computeHalfDaylightMs(latitude, declination + toRadians(DECLINATION_MARGIN));
  const southernBoundMs = computeHalfDaylightMs(latitude, declination - toRadians(DECLINATION_MARGIN));
  const halfDaylightMs = (northernBoundMs + southernBoundMs) / 2;
  const marginMs = Math.abs(northernBoundMs - southernBoundMs) / 2 + BASE_MARGIN_MS;

  const canBePolarNight = halfDaylightMs < marginMs;
  const isNearMidnight = Math.abs(solarNoon - localNoon) + halfDaylightMs + marginMs > MAX_DISTANCE_FROM_NOON_MS;
  if (canBePolarNight || isNearMidnight) return null;
  return { sunrise: solarNoon - halfDaylightMs, sunset: solarNoon + halfDaylightMs, marginMs };
}
