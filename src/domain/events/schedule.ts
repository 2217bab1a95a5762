import { DAY_MS, getUtcOffsetMs, type Instant, type IsoDate, toLocalDate } from '@/domain/time';

import type { CalendarEvent, EventSchedule } from './event';

/** Both dates are included. */
type DateSpan = { firstDate: IsoDate; lastDate: IsoDate };

/** Returns the dates that `schedule` covers in `timeZone`. An event that ends at midnight does not cover that date. */
export function getDateSpan(schedule: EventSchedule, timeZone: string): DateSpan {
  if (schedule.allDay) return { firstDate: schedule.start, lastDate: schedule.end };
  const lastInstant = Math.max(schedule.start, schedule.end - 1);
  return { firstDate: toLocalDate(schedule.start, timeZone), lastDate: toLocalDate(lastInstant, timeZone) };
}

/** Returns bounds that contain the UTC midnight of every date that `schedule` covers, in any zone. */
export function getZoneIndependentBounds(schedule: EventSchedule): [first: Instant, last: Instant] {
  return schedule.allDay
    ? [Date.parse(schedule.start), Date.parse(schedule.end)]
    : [schedule.start - 2 * DAY_MS, schedule.end + DAY_MS];
}

/** Returns the wall-clock start in milliseconds. An all-day event precedes a timed one that starts at midnight. */
function getSortKey(schedule: EventSchedule, timeZone: string): number {
  return schedule.allDay ? Date.parse(schedule.start) - 1 : schedule.start + getUtcOffsetMs(schedule.start, timeZone);
}

/** Returns `events` in order of their start in `timeZone`. Ties are ordered by id, so that the order is stable. */
export function sortEvents(events: readonly CalendarEvent[], timeZone: string): CalendarEvent[] {
  return events
    .map((event) => ({ event, sortKey: getSortKey(event, timeZone) }))
    .sort((first, second) => first.sortKey - second.sortKey || (first.event.id < second.event.id ? -1 : 1))
    .map(({ event }) => event);
}
