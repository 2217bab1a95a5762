import type { GeoLocation } from '@/domain/places';
import { addDays, countDaysBetween, GRID_DAY_COUNT, type IsoDate, isTimeZone, MAX_DATE, MIN_DATE } from '@/domain/time';

export function assertValidPlace({ lat, lon, timeZone }: GeoLocation): void {
  if (!Number.isFinite(lat) || Math.abs(lat) > 90) {
    throw new RangeError(`place.lat must be between -90 and 90, received ${lat}`);
  }
  if (!Number.isFinite(lon) || Math.abs(lon) > 180) {
    throw new RangeError(`place.lon must be between -180 and 180, received ${lon}`);
  }
  if (!isTimeZone(timeZone)) {
    throw new RangeError(`place.timeZone must be an IANA time zone name, received ${timeZone}`);
  }
}

/** Accepts one grid of dates beyond each end of the supported range, because the first and last grids overhang it. */
export function assertValidGridRange(firstDate: IsoDate, dayCount: number): void {
  const minDate = addDays(MIN_DATE, -GRID_DAY_COUNT);
  const maxDate = addDays(MAX_DATE, GRID_DAY_COUNT);
  const isExistingDate = !Number.isNaN(Date.parse(firstDate)) && addDays(firstDate, 0) === firstDate;
  if (!isExistingDate || firstDate < minDate || firstDate > maxDate) {
    throw new RangeError(
      `firstDate must be a YYYY-MM-DD date between ${minDate} and ${maxDate}, received ${firstDate}`,
    );
  }
  const maxDayCount = countDaysBetween(firstDate, maxDate) + 1;
  if (!Number.isInteger(dayCount) || dayCount < 0 || dayCount > maxDayCount) {
    throw new RangeError(`dayCount must be an integer between 0 and ${maxDayCount}, received ${dayCount}`);
  }
}
