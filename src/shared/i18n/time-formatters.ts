import type { TFunction } from 'i18next';

import {
  buildTime,
  HOUR_MS,
  type Instant,
  type Interval,
  type IsoDate,
  type LocalTime,
  MINUTE_MS,
  parseTime,
  roundToMinute,
  toLocalDate,
  toLocalTime,
} from '@/domain/time';

import { createDateFormatters } from './date-formatters';

/** Instants are rounded to the nearest minute. Examples are in English on a 12-hour clock. */
export type TimeFormatters = {
  /** `{ digits: "6:35", period: "AM" }`. `period` is `null` on a 24-hour clock. */
  getClockParts: (time: LocalTime) => { digits: string; period: string | null };
  /** "6:35 AM" */
  formatClockTime: (time: LocalTime) => string;
  /** "6 AM", for `hour` 0-23. */
  formatHour: (hour: number) => string;
  /** "6:35 AM" */
  formatTime: (instant: Instant, timeZone: string) => string;
  /** "30 Jan, 12:08 AM" */
  formatDateTime: (instant: Instant, timeZone: string) => string;
  /** `formatTime` when the rounded instant falls on `referenceDate`, and `formatDateTime` otherwise. */
  formatTimeOnDate: (instant: Instant, timeZone: string, referenceDate: IsoDate) => string;
  /** "1:44 – 3:09 PM" or "10:52 AM – 12:18 PM" */
  formatTimeRange: (interval: Interval, timeZone: string) => string;
  /** "2 h 10 min", "2 h" or "10 min" */
  formatDuration: (durationMs: number) => string;
};

type DayPeriod = 'midnight' | 'lateNight' | 'morning' | 'afternoon' | 'lateAfternoon' | 'evening' | 'night';

/** Indian languages name the part of the day where English has AM and PM. */
function getDayPeriod(hour: number): DayPeriod {
  if (hour < 1) return 'midnight';
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  if (hour < 18) return 'lateAfternoon';
  return hour < 20 ? 'evening' : 'night';
}

export function createTimeFormatters(t: TFunction, uses24HourClock: boolean): TimeFormatters {
  const { formatDate } = createDateFormatters(t);
  const getPeriodName = (hour: number): string => t(`dates.periods.${getDayPeriod(hour)}`);
  const getRoundedTime = (instant: Instant, timeZone: string): LocalTime =>
    toLocalTime(roundToMinute(instant), timeZone);
  const getRoundedDate = (instant: Instant, timeZone: string): IsoDate => toLocalDate(roundToMinute(instant), timeZone);

  function addPeriod(time: string, period: string | null): string {
    return period === null ? time : t('dates.timeWithPeriod', { time, period });
  }

  function getClockParts(time: LocalTime): { digits: string; period: string | null } {
    if (uses24HourClock) return { digits: time, period: null };
    const { hour } = parseTime(time);
    return { digits: `${hour % 12 || 12}:${time.slice(3)}`, period: getPeriodName(hour) };
  }

  function formatClockTime(time: LocalTime): string {
    const { digits, period } = getClockParts(time);
    return addPeriod(digits, period);
  }

  function formatHour(hour: number): string {
    return uses24HourClock ? buildTime(hour, 0) : addPeriod(String(hour % 12 || 12), getPeriodName(hour));
  }

  function formatTime(instant: Instant, timeZone: string): string {
    return formatClockTime(getRoundedTime(instant, timeZone));
  }

  function formatDateTime(instant: Instant, timeZone: string): string {
    return `${formatDate(getRoundedDate(instant, timeZone), 'dayMonth')}, ${formatTime(instant, timeZone)}`;
  }

  function formatTimeOnDate(instant: Instant, timeZone: string, referenceDate: IsoDate): string {
    const isOnReferenceDate = getRoundedDate(instant, timeZone) === referenceDate;
    return isOnReferenceDate ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone);
  }

  function formatTimeRange(interval: Interval, timeZone: string): string {
    const start = getClockParts(getRoundedTime(interval.start, timeZone));
    const end = getClockParts(getRoundedTime(interval.end, timeZone));
    const isWithinOnePeriod = start.period === end.period && interval.end - interval.start < 12 * HOUR_MS;
    if (isWithinOnePeriod) return addPeriod(`${start.digits} – ${end.digits}`, start.period);
    return `${addPeriod(start.digits, start.period)} – ${addPeriod(end.digits, end.period)}`;
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('dates.minutes', { minutes });
    if (minutes === 0) return t('dates.hours', { hours });
    return `${t('dates.hours', { hours })} ${t('dates.minutes', { minutes })}`;
  }

  return {
    getClockParts,
    formatClockTime,
    formatHour,
    formatTime,
    formatDateTime,
    formatTimeOnDate,
    formatTimeRange,
    formatDuration,
  };
}
