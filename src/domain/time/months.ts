import { addDays, buildDate, clampDate, getWeekday, type IsoDate, parseDate } from './dates';

export const WEEK_STARTS = ['sun', 'mon'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

/** Number of cells in the 6×7 month grid. */
export const GRID_DAY_COUNT = 42;

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: IsoDate): IsoDate {
  const { year, month } = parseDate(date);
  return buildDate(year, month + 1, 0);
}

export function isSameMonth(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return getMonthStart(firstDate) === getMonthStart(secondDate);
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const { year, month } = parseDate(date);
  return buildDate(year, month + monthCount, 1);
}

/** Returns the month of `endDate` minus the month of `startDate`, in months. */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** Returns the weekday indices (0 is Sunday) in column order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 'sun' ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 0];
}

/** Returns the date in the first cell of the grid that shows the month of `date`. */
export function getGridStart(date: IsoDate, weekStart: WeekStart): IsoDate {
  const monthStart = getMonthStart(date);
  return addDays(monthStart, -listWeekdays(weekStart).indexOf(getWeekday(monthStart)));
}

/** Returns the same day of the month as `date` in the month of `targetMonth`, or that month's last day. */
export function moveToMonth(date: IsoDate, targetMonth: IsoDate): IsoDate {
  const monthStart = getMonthStart(targetMonth);
  return clampDate(addDays(monthStart, parseDate(date).day - 1), monthStart, getMonthEnd(targetMonth));
}
