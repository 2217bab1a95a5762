import { getItem } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import { DAY_MS, getCivilDay, type Instant, type Interval, type IsoDate } from '@/domain/time';

import { getPreviousCivilDate } from './civil-dates';
import { cacheByDay } from './day-cache';
import { findNextElementStart } from './elements';
import { computeSkyPosition, findCivilTwilight, findSolarNoon } from './ephemeris';
import { findSkyEvent, getEventBody, type SkyEventTime } from './horizon';
import { PURNIMA_INDEX } from './numbering';
import { findDaylight, findSunrise } from './rise-set';
import { getBrahmaMuhurta } from './segments';
import { listSkyEvents } from './sky-events';

const COMPASS_POINTS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `azimuth` is in degrees clockwise from true north. */
export type SkyEventDirection = SkyEventTime & { azimuth: number; compassPoint: CompassPoint };

export type SkyDetails = Readonly<{
  dawn: Instant | null;
  solarNoon: Instant;
  dusk: Instant | null;
  brahmaMuhurta: Interval | null;
  dayLengthMs: number | null;
  /** This day's length minus the previous day's, or `null` when either lacks a sunrise or sunset. */
  dayLengthChangeMs: number | null;
  directions: readonly SkyEventDirection[];
}>;

function findBrahmaMuhurta(sunrise: Instant, place: GeoLocation): Interval | null {
  const previousSunset = findSkyEvent('sunset', { start: sunrise - DAY_MS, end: sunrise }, place);
  return previousSunset === null ? null : getBrahmaMuhurta({ start: previousSunset, end: sunrise });
}

function findDayLengthMs(date: IsoDate, place: GeoLocation): number | null {
  const daylight = findDaylight(date, place);
  return daylight === null ? null : daylight.end - daylight.start;
}

function computeDirection({ event, instant }: SkyEventTime, place: GeoLocation): SkyEventDirection {
  const { azimuth } = computeSkyPosition(getEventBody(event), instant, place);
  const pointIndex = Math.round((azimuth / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return { event, instant, azimuth, compassPoint: getItem(COMPASS_POINTS, pointIndex) };
}

export const computeSkyDetails = cacheByDay((date, place): SkyDetails => {
  const sunrise = findSunrise(date, place);
  const solarNoon = findSolarNoon(getCivilDay(date, place.timeZone).start, place);
  const dayLengthMs = findDayLengthMs(date, place);
  const previousLengthMs = findDayLengthMs(getPreviousCivilDate(date, place.timeZone), place);
  return {
    dawn: findCivilTwilight('dawn', solarNoon, place),
    solarNoon,
    dusk: findCivilTwilight('dusk', solarNoon, place),
    brahmaMuhurta: sunrise === null ? null : findBrahmaMuhurta(sunrise, place),
    dayLengthMs,
    dayLengthChangeMs: dayLengthMs === null || previousLengthMs === null ? null : dayLengthMs - previousLengthMs,
    directions: listSkyEvents(date, place).map((eventTime) => computeDirection(eventTime, place)),
  };
});

export function findNextFullMoon(instant: Instant): Instant {
  return findNextElementStart('tithi', PURNIMA_INDEX + 1, instant);
}

export function findNextNewMoon(instant: Instant): Instant {
  return findNextElementStart('tithi', 1, instant);
}
