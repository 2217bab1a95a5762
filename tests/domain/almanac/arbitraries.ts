import fc from 'fast-check';

import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from '@/domain/time';

export const anyInstant = fc.noBias(fc.integer({ min: Date.parse(MIN_DATE), max: Date.parse(MAX_DATE) }));

export const anyDate = fc
  .noBias(fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)))
  .map((dayIndex) => addDays(MIN_DATE, dayIndex));

/** Any point on Earth, in its nautical time zone. The sign of an `Etc/GMT` name is the opposite of its offset. */
export const anyPlace = fc
  .tuple(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: -180, max: 180 }))
  .map(([centidegrees, lon]) => ({
    lat: centidegrees / 100,
    lon,
    timeZone: `Etc/GMT${lon > 0 ? '-' : '+'}${Math.round(Math.abs(lon) / 15)}`,
  }));
