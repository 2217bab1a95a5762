import { getItem, listIntegers } from '@/domain/arrays';
import { addDays, countDaysBetween, DAY_MS, type IsoDate, MAX_DATE, MIN_DATE } from '@/domain/time';

import type { CalendarEvent, EventSchedule } from './event';
import { getDateSpan, getZoneIndependentBounds, sortEvents } from './schedule';

const BUCKET_MS = 7 * DAY_MS;
const MIN_INSTANT = Date.parse(MIN_DATE);
const MAX_INSTANT = Date.parse(MAX_DATE);

export type DateIndex = {
  addEvent: (event: CalendarEvent) => void;
  removeEvent: (event: CalendarEvent) => void;
  /** Returns the sorted events of each of `dayCount` days. An event is listed on every day that it covers. */
  listEventsByDay: (firstDate: IsoDate, dayCount: number, timeZone: string) => CalendarEvent[][];
};

/** Limited to the supported dates, because an imported event can last until the year 9999. */
function listBucketKeys(schedule: EventSchedule): number[] {
  const [first, last] = getZoneIndependentBounds(schedule);
  const firstKey = Math.floor(Math.max(first, MIN_INSTANT) / BUCKET_MS);
  const lastKey = Math.floor(Math.min(last, MAX_INSTANT) / BUCKET_MS);
  return listIntegers(firstKey, lastKey);
}

/** Groups events into one-week buckets that do not depend on the zone, so a zone change needs no rebuild. */
export function createDateIndex(): DateIndex {
  const buckets = new Map<number, Set<CalendarEvent>>();

  function addEvent(event: CalendarEvent): void {
    for (const key of listBucketKeys(event)) {
      buckets.set(key, (buckets.get(key) ?? new Set<CalendarEvent>()).add(event));
    }
  }

  function removeEvent(event: CalendarEvent): void {
    for (const key of listBucketKeys(event)) buckets.get(key)?.delete(event);
  }

  function listEventsByDay(firstDate: IsoDate, dayCount: number, timeZone: string): CalendarEvent[][] {
    const keys = listBucketKeys({ allDay: true, start: firstDate, end: addDays(firstDate, dayCount - 1) });
    const candidates = new Set(keys.flatMap((key) => [...(buckets.get(key) ?? [])]));
    const eventsByDay = Array.from({ length: dayCount }, (): CalendarEvent[] => []);

    for (const event of sortEvents([...candidates], timeZone)) {
      const span = getDateSpan(event, timeZone);
      const firstIndex = Math.max(0, countDaysBetween(firstDate, span.firstDate));
      const lastIndex = Math.min(dayCount - 1, countDaysBetween(firstDate, span.lastDate));
      for (let dayIndex = firstIndex; dayIndex <= lastIndex; dayIndex++) getItem(eventsByDay, dayIndex).push(event);
    }
    return eventsByDay;
  }

  return { addEvent, removeEvent, listEventsByDay };
}
