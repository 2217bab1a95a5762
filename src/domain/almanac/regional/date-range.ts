import { DAY_MS, type Interval, type IsoDate } from '@/domain/time';

/** The dates from `firstDate` to `lastDate`, both included. */
export type DateRange = { firstDate: IsoDate; lastDate: IsoDate };

/** A rule selects a date from one day before to two days after the local date on which its tithi starts. */
const SEARCH_MARGIN_MS = 3 * DAY_MS;

/** Returns an interval that contains the start of every tithi that a rule can assign to `range`, in any zone. */
export function getSearchInterval({ firstDate, lastDate }: DateRange): Interval {
  return { start: Date.parse(firstDate) - SEARCH_MARGIN_MS, end: Date.parse(lastDate) + SEARCH_MARGIN_MS };
}

/** Returns the `items` whose date is in `range`, in date order. */
export function selectInRange<Item extends { date: IsoDate }>(items: Item[], range: DateRange): Item[] {
  return items
    .filter(({ date }) => range.firstDate <= date && date <= range.lastDate)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
