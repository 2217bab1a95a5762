import { computeElementIndex, findNextElementStart, getNextIndex } from '@/domain/almanac/elements';
import { memoize } from '@/domain/memoize';
import type { GeoLocation } from '@/domain/places';
import { addDays, type Instant, type IsoDate, MINUTE_MS, toLocalDate } from '@/domain/time';

import { findSolarDay, interpolateInstant } from './solar-day';

/** The Sun's entry into sidereal sign `signIndex` (1 is Mesha) in the Gregorian `year`. */
export type Sankranti = { year: number; signIndex: number; instant: Instant };

export type SolarTradition = 'tamil' | 'malayalam' | 'bengali';

/** How a sankranti is assigned to a date. A tradition's rule gives day 1 of its month. */
export type SankrantiRule = SolarTradition | 'civilDate' | 'nextSunrise';

export type SankrantiReason = { type: 'sankranti'; sankranti: Sankranti; rule: SankrantiRule };

/** Indices of the signs that a rule names. */
export const SIGNS = { mesha: 1, karka: 4, simha: 5, vrishchika: 8, dhanu: 9, makara: 10 } as const;

export const NAZHIKA_MS = 24 * MINUTE_MS;

function computeSankranti(year: number, signIndex: number): Sankranti {
  return { year, signIndex, instant: findNextElementStart('sunSign', signIndex, Date.UTC(year, 0, 1)) };
}

/** Each Gregorian year has one sankranti for each sign, from Makara in January to Dhanu in December. */
export const findSankranti = memoize(computeSankranti, (year, signIndex) => `${year},${signIndex}`);

export function findNextSankranti({ year, signIndex }: Sankranti): Sankranti {
  return findSankranti(signIndex === SIGNS.dhanu ? year + 1 : year, getNextIndex('sunSign', signIndex));
}

/** Returns the last date of the Bengali month that a sankranti ends: its civil date, except near midnight. */
function findBengaliMonthEnd({ signIndex, instant }: Sankranti, place: GeoLocation): IsoDate {
  const earlierDate = toLocalDate(instant - NAZHIKA_MS, place.timeZone);
  const laterDate = toLocalDate(instant + NAZHIKA_MS, place.timeZone);
  if (earlierDate === laterDate || signIndex === SIGNS.karka) return earlierDate;
  if (signIndex === SIGNS.makara) return laterDate;
  const sunriseTithiIndex = computeElementIndex('tithi', findSolarDay(earlierDate, place).start);
  return computeElementIndex('tithi', instant) === sunriseTithiIndex ? earlierDate : laterDate;
}

export function findSankrantiDate(sankranti: Sankranti, rule: SankrantiRule, place: GeoLocation): IsoDate {
  if (rule === 'bengali') return addDays(findBengaliMonthEnd(sankranti, place), 1);
  const civilDate = toLocalDate(sankranti.instant, place.timeZone);
  if (rule === 'civilDate') return civilDate;
  const { start, daylight } = findSolarDay(civilDate, place);
  const cutoffs = { tamil: daylight.end, malayalam: interpolateInstant(daylight, 3 / 5), nextSunrise: start };
  return sankranti.instant < cutoffs[rule] ? civilDate : addDays(civilDate, 1);
}

export function selectSankrantiDate(
  sankranti: Sankranti,
  rule: SankrantiRule,
  place: GeoLocation,
): { date: IsoDate; reason: SankrantiReason } {
  return { date: findSankrantiDate(sankranti, rule, place), reason: { type: 'sankranti', sankranti, rule } };
}
