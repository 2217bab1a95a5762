import { groupBy } from '@/domain/arrays';
import type { IsoDate } from '@/domain/time';
import { useStarBirthdayEntries } from '@/features/birth-star';
import { useEventEntries } from '@/features/events';
import { useHolidayAndFestivalEntries } from '@/features/festivals';
import type { CalendarEntry } from '@/shared/ui';

export type EntriesByDate = ReadonlyMap<IsoDate, CalendarEntry[]>;

/** Returns the entries of each date: holidays and festivals first, then star birthdays, then events. */
export function useCalendarEntries(firstDate: IsoDate, dayCount: number): EntriesByDate {
  const holidaysAndFestivals = useHolidayAndFestivalEntries(firstDate, dayCount);
  const starBirthdays = useStarBirthdayEntries(firstDate, dayCount);
  const events = useEventEntries(firstDate, dayCount);
  return groupBy([...holidaysAndFestivals, ...starBirthdays, ...events], (entry) => entry.date);
}
