import { type CalendarEvent, searchEvents, sortEvents } from '@/domain/events';
import { normalizeSearchText } from '@/domain/text';
import { getCivilDay, type IsoDate } from '@/domain/time';

/** The number of words that an excerpt keeps before the first match. */
const CONTEXT_WORD_COUNT = 3;

type SearchSection = { key: 'upcoming' | 'past'; data: CalendarEvent[] };

/** Returns the non-empty sections, each starting nearest to `today`. A blank `query` lists the upcoming events. */
export function listSearchSections(
  events: readonly CalendarEvent[],
  query: string,
  today: IsoDate,
  timeZone: string,
): SearchSection[] {
  const todayStart = getCivilDay(today, timeZone).start;
  const isUpcoming = ({ allDay, start, end }: CalendarEvent): boolean =>
    allDay ? end >= today : start >= todayStart || end > todayStart;
  const results =
    query.trim() === '' ? sortEvents(events.filter(isUpcoming), timeZone) : searchEvents(events, query, timeZone);

  const sections: SearchSection[] = [
    { key: 'upcoming', data: results.filter(isUpcoming) },
    { key: 'past', data: results.filter((event) => !isUpcoming(event)).reverse() },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

/** Returns `notes` on one line, starting shortly before the first word that matches `query`. */
export function getNotesExcerpt(notes: string, query: string): string {
  const queryWords = normalizeSearchText(query).split(' ');
  const words = notes.split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    queryWords.some((queryWord) => normalizeSearchText(word).includes(queryWord)),
  );
  const firstIndex = matchIndex - CONTEXT_WORD_COUNT;
  return firstIndex > 0 ? `…${words.slice(firstIndex).join(' ')}` : words.join(' ');
}
