import { memoize } from '@/domain/memoize';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

const MAX_CACHED_DAY_COUNT = 32;

type DayFunction<Result> = (date: IsoDate, place: GeoLocation) => Result;

/** Memoizes `compute` by date, coordinates and zone, for the most recently used days. */
export function cacheByDay<Result>(compute: DayFunction<Result>): DayFunction<Result> {
  return memoize(compute, (date, { lat, lon, timeZone }) => `${date} ${lat} ${lon} ${timeZone}`, MAX_CACHED_DAY_COUNT);
}
