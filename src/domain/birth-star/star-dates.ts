import { findAlmanacDayStart } from '@/domain/almanac';
import { NAZHIKA_MS } from '@/domain/almanac/regional';
import type { GeoLocation } from '@/domain/places';
import type { CalendarTradition } from '@/domain/settings';
import { addDays, getCivilDay, HOUR_MS, type Interval, type IsoDate, MAX_DATE, toLocalDate } from '@/domain/time';

import type { Birth } from './profile';
import { findUpcomingSpan } from './spans';

export const STAR_DATE_RULES = ['sunrise', 'kerala', 'tamil'] as const;
export type StarDateRule = (typeof STAR_DATE_RULES)[number];

/** Where a star is observed, and the tradition that selects the rule. */
export type Celebration = { place: GeoLocation; tradition: CalendarTradition };

const MONTHLY_DATE_COUNT = 3;
const MAX_STAR_DURATION_MS = 28 * HOUR_MS;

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

/** Returns the birth star's next three dates from `today` on, or fewer where the supported range ends. */
export function listMonthlyStarDates(birth: Birth, today: IsoDate, { place, tradition }: Celebration): IsoDate[] {
  const dates: IsoDate[] = [];
  const birthOccurrenceBound = getCivilDay(birth.birthDate, birth.place.timeZone).end + MAX_STAR_DURATION_MS;
  let searchStart = Math.max(getCivilDay(today, place.timeZone).start, birthOccurrenceBound);
  while (dates.length < MONTHLY_DATE_COUNT) {
    const occurrence = findUpcomingSpan('nakshatra', birth.nakshatraIndex, searchStart);
    const date = findStarDates(occurrence, place)[getStarDateRule(tradition)];
    if (date > MAX_DATE) break;
    if (date >= today) dates.push(date);
    searchStart = occurrence.end;
  }
  return dates;
}
