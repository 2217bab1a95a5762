import { type AllDaySchedule, type EventSchedule, getDateSpan, type TimedSchedule } from '@/domain/events';
import {
  addDays,
  buildTime,
  clampDate,
  countDaysBetween,
  HOUR_MS,
  type Instant,
  type IsoDate,
  type LocalTime,
  MAX_DATE,
  parseTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/domain/time';

const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;
const DEFAULT_DURATION_MS = HOUR_MS;

export type ScheduleBoundary = 'start' | 'end';

function buildTimedSchedule(start: Instant, durationMs: number, timeZone: string): TimedSchedule {
  return { allDay: false, start, end: Math.min(start + durationMs, toInstant(`${MAX_DATE}T23:59`, timeZone)) };
}

/** Returns the instant on `date` that has the wall-clock time of `instant`. */
function replaceDate(instant: Instant, date: IsoDate, timeZone: string): Instant {
  return toInstant(`${date}T${toLocalTime(instant, timeZone)}`, timeZone);
}

/** Returns one hour on `date`: from the next full hour when `date` is today, and from 09:00 otherwise. */
export function createDefaultSchedule(date: IsoDate, now: Instant, timeZone: string): TimedSchedule {
  const nextHour = Math.min(parseTime(toLocalTime(now, timeZone)).hour + 1, LAST_HOUR);
  const startHour = date === toLocalDate(now, timeZone) ? nextHour : DEFAULT_START_HOUR;
  return buildTimedSchedule(toInstant(`${date}T${buildTime(startHour, 0)}`, timeZone), DEFAULT_DURATION_MS, timeZone);
}

export function getBoundaryDate(schedule: EventSchedule, boundary: ScheduleBoundary, timeZone: string): IsoDate {
  return schedule.allDay ? schedule[boundary] : toLocalDate(schedule[boundary], timeZone);
}

/** Moving the start keeps the duration. While the end precedes the start, each boundary moves alone. */
function keepsDuration(schedule: EventSchedule, boundary: ScheduleBoundary): boolean {
  return boundary === 'start' && schedule.end >= schedule.start;
}

function setBoundaryInstant(
  schedule: TimedSchedule,
  boundary: ScheduleBoundary,
  instant: Instant,
  timeZone: string,
): TimedSchedule {
  if (!keepsDuration(schedule, boundary)) return { ...schedule, [boundary]: instant };
  return buildTimedSchedule(instant, schedule.end - schedule.start, timeZone);
}

export function setBoundaryDate(
  schedule: EventSchedule,
  boundary: ScheduleBoundary,
  date: IsoDate,
  timeZone: string,
): EventSchedule {
  if (!schedule.allDay) {
    return setBoundaryInstant(schedule, boundary, replaceDate(schedule[boundary], date, timeZone), timeZone);
  }
  if (!keepsDuration(schedule, boundary)) return { ...schedule, [boundary]: date };
  return { allDay: true, start: date, end: clampDate(addDays(date, countDaysBetween(schedule.start, schedule.end))) };
}

export function setBoundaryTime(
  schedule: TimedSchedule,
  boundary: ScheduleBoundary,
  time: LocalTime,
  timeZone: string,
): TimedSchedule {
  const instant = toInstant(`${getBoundaryDate(schedule, boundary, timeZone)}T${time}`, timeZone);
  return setBoundaryInstant(schedule, boundary, instant, timeZone);
}

export function toAllDaySchedule(schedule: TimedSchedule, timeZone: string): AllDaySchedule {
  const { firstDate, lastDate } = getDateSpan(schedule, timeZone);
  return { allDay: true, start: firstDate, end: lastDate };
}

/** Returns a timed schedule that covers the dates of `schedule`, with the wall-clock times of `template`. */
export function toTimedSchedule(schedule: AllDaySchedule, template: TimedSchedule, timeZone: string): TimedSchedule {
  const endsAtMidnight = toLocalDate(template.end, timeZone) > getDateSpan(template, timeZone).lastDate;
  const start = replaceDate(template.start, schedule.start, timeZone);
  const end = replaceDate(template.end, endsAtMidnight ? addDays(schedule.end, 1) : schedule.end, timeZone);
  return buildTimedSchedule(start, end >= start ? end - start : DEFAULT_DURATION_MS, timeZone);
}
