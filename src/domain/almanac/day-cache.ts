import { memoize } from '@/domain/memoize';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

const DEFAULT_MAX_DAY_COUNT = 32;

type DayFunction<Result> = (date: IsoDate, place: GeoLocation) => Result;

/** Memoizes `compute` by date, coordinates and zone, for the `maxDayCount` most recently used days. */
export function cacheByDay<Result>(
  compute: DayFunction<Result>,
  maxDayCount = DEFAULT_MAX_DAY_COUNT,
): DayFunction<Result> {
  return memoize(compute, (date, { lat, lon, timeZone }) => `${date} ${lat} ${lon} ${timeZone}`, maxDayCount);
}
