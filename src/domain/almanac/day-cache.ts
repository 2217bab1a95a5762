import QuickLRU from 'quick-lru';

import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';

const MAX_CACHED_DAY_COUNT = 32;

type DayFunction<Result> = (date: IsoDate, place: GeoLocation) => Result;

/** Memoizes `compute` by date, coordinates and zone, for the most recently used days. */
export function cacheByDay<Result extends object>(compute: DayFunction<Result>): DayFunction<Result> {
  const cache = new QuickLRU<string, Result>({ maxSize: MAX_CACHED_DAY_COUNT });
  return (date, place) => {
    const key = `${date} ${place.lat} ${place.lon} ${place.timeZone}`;
    const result = cache.get(key) ?? compute(date, place);
    cache.set(key, result);
    return result;
  };
}
