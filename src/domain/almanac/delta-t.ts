import { getItem } from '@/domain/arrays';

export const FIRST_DELTA_T_YEAR = 2005;

/** Observed values up to 2020, then the forecast of Swiss Ephemeris 2.10. */
const DELTA_T_TABLE = [
  { year: FIRST_DELTA_T_YEAR, seconds: 64.7 },
  { year: 2020, seconds: 69.4 },
  { year: 2030, seconds: 69.3 },
  { year: 2050, seconds: 74.6 },
  { year: 2075, seconds: 82.8 },
  { year: 2102, seconds: 94 },
];

/** Returns TT - UT in seconds, for a fractional `year` from FIRST_DELTA_T_YEAR on. The last slope continues. */
export function interpolateDeltaT(year: number): number {
  const nextIndex = DELTA_T_TABLE.findIndex((row) => row.year > year);
  const upperIndex = nextIndex === -1 ? DELTA_T_TABLE.length - 1 : nextIndex;
  const lower = getItem(DELTA_T_TABLE, upperIndex - 1);
  const upper = getItem(DELTA_T_TABLE, upperIndex);
  return lower.seconds + ((upper.seconds - lower.seconds) * (year - lower.year)) / (upper.year - lower.year);
}
