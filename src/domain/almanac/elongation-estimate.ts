import { DAY_MS, type Instant } from '@/domain/time';

import { normalizeAngle, toRadians } from './angles';
import { J2000 } from './ephemeris';

/** Bounds the error of `estimateElongation` over 1900-2100, in degrees. */
export const ELONGATION_MARGIN = 0.15;

/**
 * The periodic terms of the Moon's longitude minus the Sun's that reach 0.02°: an amplitude in degrees, then the
 * multiples of the Delaunay arguments D, M, M′ and F.
 */
const PERIODIC_TERMS = [
  [6.289, 0, 0, 1, 0],
  [-2.1, 0, 1, 0, 0],
  [1.274, 2, 0, -1, 0],
  [0.658, 2, 0, 0, 0],
  [0.214, 0, 0, 2, 0],
  [-0.114, 0, 0, 0, 2],
  [0.059, 2, 0, -2, 0],
  [0.057, 2, -1, -1, 0],
  [0.053, 2, 0, 1, 0],
  [0.046, 2, -1, 0, 0],
  [-0.041, 0, 1, -1, 0],
  [-0.035, 1, 0, 0, 0],
  [-0.03, 0, 1, 1, 0],
  [-0.022, 0, 2, 0, 0],
] as const;

/** Estimates `computeElongation` from a truncated series, at a small fraction of its cost. */
export function estimateElongation(instant: Instant): number {
  const days = (instant - J2000) / DAY_MS;
  const meanElongation = 297.8502 + 12.19074912 * days;
  const sunAnomaly = 357.5291 + 0.98560028 * days;
  const moonAnomaly = 134.9634 + 13.06499295 * days;
  const latitudeArgument = 93.2721 + 13.22935024 * days;
  let elongation = meanElongation;
  for (const [amplitude, d, m, mPrime, f] of PERIODIC_TERMS) {
    const argument = d * meanElongation + m * sunAnomaly + mPrime * moonAnomaly + f * latitudeArgument;
    elongation += amplitude * Math.sin(toRadians(argument));
  }
  return normalizeAngle(elongation);
}
