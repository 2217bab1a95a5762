import type { Instant } from '@/domain/time';

import { getElementIndex } from './elements';
import { computeSiderealMoonLongitude } from './ephemeris';

/** `nakshatraIndex` is 1-27, `pada` is 1-4 and `moonSignIndex` is 1-12. */
export type BirthStar = { siderealMoonLongitude: number; nakshatraIndex: number; pada: number; moonSignIndex: number };

const PADAS_PER_NAKSHATRA = 4;
const PADAS_PER_SIGN = 9;

/** Derives all three values from one pada index, so that they agree at a boundary. */
export function computeBirthStar(instant: Instant): BirthStar {
  const siderealMoonLongitude = computeSiderealMoonLongitude(instant);
  const padaIndex = getElementIndex('pada', siderealMoonLongitude);
  return {
    siderealMoonLongitude,
    nakshatraIndex: Math.ceil(padaIndex / PADAS_PER_NAKSHATRA),
    pada: ((padaIndex - 1) % PADAS_PER_NAKSHATRA) + 1,
    moonSignIndex: Math.ceil(padaIndex / PADAS_PER_SIGN),
  };
}
