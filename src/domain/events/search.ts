import { normalizeSearchText } from '@/domain/text';

import type { CalendarEvent } from './event';
import { sortEvents } from './schedule';

/** Events are immutable, so an entry stays valid for as long as its key exists. */
const searchTexts = new WeakMap<CalendarEvent, string>();

function getSearchText(event: CalendarEvent): string {
  const searchText = searchTexts.get(event) ?? normalizeSearchText(`${event.title} ${event.notes ?? ''}`);
  searchTexts.set(event, searchText);
  return searchText;
}

/** Returns the events whose title or notes contain every word of `query`, sorted by start. A blank query matches none. */
export function searchEvents(events: readonly CalendarEvent[], query: string, timeZone: string): CalendarEvent[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const words = normalizedQuery.split(' ');
  const matches = events.filter((event) => words.every((word) => getSearchText(event).includes(word)));
  return sortEvents(matches, timeZone);
}
