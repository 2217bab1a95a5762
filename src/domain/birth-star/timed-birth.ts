import { type BirthStar, computeBirthStar, computeElementIndex, findElementSpan } from '@/domain/almanac';
import type { NamedLocation } from '@/domain/places';
import { type Instant, type Interval, MINUTE_MS, toIsoString, toLocalDate, toLocalTime } from '@/domain/time';

import type { TimedBirth } from './profile';

/** A recorded birth time can be wrong by this much, so a pada boundary within it makes the result uncertain. */
const BIRTH_TIME_TOLERANCE_MS = 15 * MINUTE_MS;

export type PadaBoundary = {
  /** Whether the boundary is before or after the birth. */
  side: 'before' | 'after';
  distanceMs: number;
  isWithinTolerance: boolean;
  /** The result for a birth on the other side of the boundary. */
  adjacentStar: BirthStar;
};

export type TimedBirthDetails = {
  siderealMoonLongitude: number;
  nakshatraInterval: Interval;
  nearestBoundary: PadaBoundary;
  tithiIndex: number;
};

export function createTimedBirth(instant: Instant, place: NamedLocation): TimedBirth {
  const { nakshatraIndex, pada, moonSignIndex } = computeBirthStar(instant);
  return {
    birthDate: toLocalDate(instant, place.timeZone),
    birthTime: toLocalTime(instant, place.timeZone),
    birthAt: toIsoString(instant),
    place,
    nakshatraIndex,
    pada,
    moonSignIndex,
    sunSignIndices: [computeElementIndex('sunSign', instant)],
  };
}

function findNearestPadaBoundary(instant: Instant): PadaBoundary {
  const { start, end } = findElementSpan('pada', instant);
  const side = instant - start < end - instant ? 'before' : 'after';
  const distanceMs = side === 'before' ? Math.abs(instant - start) : end - instant;
  return {
    side,
    distanceMs,
    isWithinTolerance: distanceMs <= BIRTH_TIME_TOLERANCE_MS,
    adjacentStar: computeBirthStar(side === 'before' ? start - MINUTE_MS : end + MINUTE_MS),
  };
}

export function computeTimedBirthDetails(birth: TimedBirth): TimedBirthDetails {
  const instant = Date.parse(birth.birthAt);
  return {
    siderealMoonLongitude: computeBirthStar(instant).siderealMoonLongitude,
    nakshatraInterval: findElementSpan('nakshatra', instant),
    nearestBoundary: findNearestPadaBoundary(instant),
    tithiIndex: computeElementIndex('tithi', instant),
  };
}
