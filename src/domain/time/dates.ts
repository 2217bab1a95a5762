import { DAY_MS, toIsoString } from './units';

/** A Gregorian calendar date without a zone, as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type IsoDate = string;

/** `month` is 1-12 and `day` is 1-31. */
export type DateParts = { year: number; month: number; day: number };

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: IsoDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: IsoDate = `${MAX_YEAR}-12-31`;

export function parseDate(date: IsoDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Builds a date. A `month` or `day` outside its range carries over: day 0 is the last day of the previous month. */
export function buildDate(year: number, month: number, day: number): IsoDate {
  return toIsoString(Date.UTC(year, month - 1, day)).slice(0, 10);
}

/** Returns whether `text` is an existing `YYYY-MM-DD` date from MIN_DATE to MAX_DATE. */
export function isSupportedDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  const { year, month, day } = parseDate(text);
  return buildDate(year, month, day) === text;
}

export function assertSupportedDate(date: string): void {
  if (!isSupportedDate(date)) {
    throw new RangeError(`date must be a YYYY-MM-DD date between ${MIN_DATE} and ${MAX_DATE}, received ${date}`);
  }
}

export function clampDate(date: IsoDate, minDate: IsoDate = MIN_DATE, maxDate: IsoDate = MAX_DATE): IsoDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(firstDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** Returns the weekday index: 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}
