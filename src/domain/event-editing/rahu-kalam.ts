import { computeAlmanacDay } from '@/domain/almanac';
import { getDateSpan, type TimedSchedule } from '@/domain/events';
import type { GeoLocation } from '@/domain/places';
import {
  addDays,
  containsInstant,
  getOverlapMs,
  type Interval,
  type IsoDate,
  isSupportedDate,
  listDates,
  roundToMinute,
} from '@/domain/time';

/** The previous date, whose daylight can pass midnight near the poles, the event's first date, and the next one. */
const SEARCHED_DAY_COUNT = 3;

/** The interval is rounded as it is displayed, so an event that starts at the displayed end does not overlap it. */
function findRahuKalam(date: IsoDate, place: GeoLocation): Interval | null {
  const segment = computeAlmanacDay(date, place).segments.find(({ inauspicious }) => inauspicious);
  return segment ? { start: roundToMinute(segment.start), end: roundToMinute(segment.end) } : null;
}

/** Returns the first Rahu Kalam at `place` that `schedule` overlaps. An empty schedule counts as its start instant. */
export function findOverlappingRahuKalam(schedule: TimedSchedule, place: GeoLocation): Interval | null {
  const { firstDate, lastDate } = getDateSpan(schedule, place.timeZone);
  const overlappingInterval = listDates(addDays(firstDate, -1), SEARCHED_DAY_COUNT)
    .filter((date) => date <= lastDate && isSupportedDate(date))
    .flatMap((date) => findRahuKalam(date, place) ?? [])
    .find((interval) => containsInstant(interval, schedule.start) || getOverlapMs(interval, schedule) > 0);
  return overlappingInterval ?? null;
}
