import { getCivilDay, type IsoDate, toLocalDate } from '@/domain/time';

/** Returns whether `timeZone` omitted `date` by moving across the date line. */
export function isSkippedDate(date: IsoDate, timeZone: string): boolean {
  const { start, end } = getCivilDay(date, timeZone);
  return start === end;
}

/** Returns the first date after `date` that occurs in `timeZone`. */
export function getNextCivilDate(date: IsoDate, timeZone: string): IsoDate {
  return toLocalDate(getCivilDay(date, timeZone).end, timeZone);
}

/** Returns the last date before `date` that occurs in `timeZone`. */
export function getPreviousCivilDate(date: IsoDate, timeZone: string): IsoDate {
  return toLocalDate(getCivilDay(date, timeZone).start - 1, timeZone);
}
