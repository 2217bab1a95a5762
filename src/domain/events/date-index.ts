import { getItem, listIntegers } from '@/domain/arrays';
import { addDays, countDaysBetween, DAY_MS, type IsoDate } from '@/domain/time';

import type { CalendarEvent, EventSchedule } from './event';
import { getDateSpan, getZoneIndependentBounds, sortEvents } from './schedule';

const BUCKET_MS = 7 * DAY_MS;

export type DateIndex = {
  addEvent: (event: CalendarEvent) => void;
  removeEvent: (event: CalendarEvent) => void;
  /** Returns the sorted events of each of `dayCount` days. An event is listed on every day that it covers. */
  listEventsByDay: (firstDate: IsoDate, dayCount: number, timeZone: string) => CalendarEvent[][];
};

function listBucketKeys(schedule: EventSchedule): number[] {
  const [first, last] = getZoneIndependentBounds(schedule);
  return listIntegers(Math.floor(first / BUCKET_MS), Math.floor(last / BUCKET_MS));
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
