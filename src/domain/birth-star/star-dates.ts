import { findAlmanacDayStart } from '@/domain/almanac';
import { NAZHIKA_MS } from '@/domain/almanac/regional';
import type { GeoLocation } from '@/domain/places';
import type { CalendarTradition } from '@/domain/settings';
import { addDays, getCivilDay, type Interval, type IsoDate, MAX_DATE, toLocalDate } from '@/domain/time';

import { findUpcomingSpan } from './spans';

export const STAR_DATE_RULES = ['sunrise', 'kerala', 'tamil'] as const;
export type StarDateRule = (typeof STAR_DATE_RULES)[number];

/** Where a star is observed, and the tradition that selects the rule. */
export type Celebration = { place: GeoLocation; tradition: CalendarTradition };

const TRADITION_RULES: Record<CalendarTradition, StarDateRule> = {
  amanta: 'sunrise',
  purnimanta: 'sunrise',
  bengali: 'sunrise',
  malayalam: 'kerala',
  tamil: 'tamil',
};

export function getStarDateRule(tradition: CalendarTradition): StarDateRule {
  return TRADITION_RULES[tradition];
}

/**
 * Returns the date that each rule gives to one occurrence of a star: the date of the first sunrise after its start
 * if it lasts long enough after that sunrise, otherwise the previous date. A star that covers no sunrise therefore
 * takes the almanac day in which it runs.
 */
export function findStarDates(occurrence: Interval, place: GeoLocation): Record<StarDateRule, IsoDate> {
  const startDate = toLocalDate(occurrence.start, place.timeZone);
  const date = findAlmanacDayStart(startDate, place) >= occurrence.start ? startDate : addDays(startDate, 1);
  const durationAfterSunriseMs = occurrence.end - findAlmanacDayStart(date, place);
  const selectDate = (requiredMs: number): IsoDate => (durationAfterSunriseMs > requiredMs ? date : addDays(date, -1));
  return { sunrise: selectDate(0), kerala: selectDate(6 * NAZHIKA_MS), tamil: selectDate(12 * NAZHIKA_MS) };
}

/** Returns the star's first `count` dates from `firstDate` on, or fewer where the supported range ends. */
export function listMonthlyStarDates(
  nakshatraIndex: number,
  firstDate: IsoDate,
  count: number,
  { place, tradition }: Celebration,
): IsoDate[] {
  const dates: IsoDate[] = [];
  let searchStart = getCivilDay(firstDate, place.timeZone).start;
  while (dates.length < count) {
    const occurrence = findUpcomingSpan('nakshatra', nakshatraIndex, searchStart);
    const date = findStarDates(occurrence, place)[getStarDateRule(tradition)];
    if (date > MAX_DATE) break;
    if (date >= firstDate) dates.push(date);
    searchStart = occurrence.end;
  }
  return dates;
}
