import { listIntegers } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import { getCivilDay, type Instant, type Interval, type IsoDate } from '@/domain/time';

import { cacheByDay } from './day-cache';
import { computeElongation, computeIlluminatedFraction, computeSkyPosition, type SkyBody } from './ephemeris';
import { getEventBody, type SkyEventTime } from './horizon';
import { getLocalNoon } from './rise-set';
import { listSkyEvents } from './sky-events';

export type AltitudeSample = { instant: Instant; altitude: number };

/** `illuminatedFraction` is from 0 to 1. */
export type MoonPhase = { illuminatedFraction: number; isWaxing: boolean };

/** The Sun and Moon over one civil day. */
export type SkyDay = Readonly<{
  civilDay: Interval;
  events: readonly SkyEventTime[];
  altitudeCurves: Record<SkyBody, readonly AltitudeSample[]>;
}>;

const CURVE_STEP_COUNT = 48;

/** Includes each rise and set, so that the curve meets the horizon exactly there. */
function sampleAltitudes(body: SkyBody, date: IsoDate, place: GeoLocation): AltitudeSample[] {
  const { start, end } = getCivilDay(date, place.timeZone);
  const steps = listIntegers(0, CURVE_STEP_COUNT)
    .map((stepIndex) => start + ((end - start) * stepIndex) / CURVE_STEP_COUNT)
    .map((instant) => ({ instant, altitude: computeSkyPosition(body, instant, place).altitude }));
  const crossings = listSkyEvents(date, place)
    .filter(({ event }) => getEventBody(event) === body)
    .map(({ instant }) => ({ instant, altitude: 0 }));
  return [...steps, ...crossings].sort((first, second) => first.instant - second.instant);
}

/** Returns the phase at local noon. */
export function computeMoonPhase(date: IsoDate, place: GeoLocation): MoonPhase {
  const noon = getLocalNoon(date, place);
  return { illuminatedFraction: computeIlluminatedFraction(noon), isWaxing: computeElongation(noon) < 180 };
}

export const computeSkyDay = cacheByDay((date, place): SkyDay => ({
  civilDay: getCivilDay(date, place.timeZone),
  events: listSkyEvents(date, place),
  altitudeCurves: { sun: sampleAltitudes('sun', date, place), moon: sampleAltitudes('moon', date, place) },
}));
