import { listIntegers } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import { getCivilDay, type Instant, type Interval } from '@/domain/time';

import { cacheByDay } from './day-cache';
import { computeElongation, computeIlluminatedFraction, computeSkyPosition, type SkyBody } from './ephemeris';
import type { SkyEventTime } from './horizon';
import { getLocalNoon } from './rise-set';
import { listSkyEvents } from './sky-events';
import { listSkyNotes, type SkyNote } from './sky-notes';

export type AltitudeSample = { instant: Instant; altitude: number };

/** `illuminatedFraction` is from 0 to 1. */
export type MoonPhase = { illuminatedFraction: number; isWaxing: boolean };

/** The Sun and Moon over one civil day. */
export type SkyDay = Readonly<{
  civilDay: Interval;
  events: readonly SkyEventTime[];
  notes: readonly SkyNote[];
  altitudeCurves: Record<SkyBody, readonly AltitudeSample[]>;
  /** At local noon. */
  moonPhase: MoonPhase;
}>;

const CURVE_STEP_COUNT = 48;

function sampleAltitudes(body: SkyBody, { start, end }: Interval, place: GeoLocation): AltitudeSample[] {
  return listIntegers(0, CURVE_STEP_COUNT).map((stepIndex) => {
    const instant = start + ((end - start) * stepIndex) / CURVE_STEP_COUNT;
    return { instant, altitude: computeSkyPosition(body, instant, place).altitude };
  });
}

export function computeMoonPhase(instant: Instant): MoonPhase {
  return { illuminatedFraction: computeIlluminatedFraction(instant), isWaxing: computeElongation(instant) < 180 };
}

export const computeSkyDay = cacheByDay((date, place): SkyDay => {
  const civilDay = getCivilDay(date, place.timeZone);
  return {
    civilDay,
    events: listSkyEvents(date, place),
    notes: listSkyNotes(date, place),
    altitudeCurves: { sun: sampleAltitudes('sun', civilDay, place), moon: sampleAltitudes('moon', civilDay, place) },
    moonPhase: computeMoonPhase(getLocalNoon(date, place)),
  };
});
