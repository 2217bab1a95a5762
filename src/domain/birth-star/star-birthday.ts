import {
  type DateRange,
  findNextSankranti,
  findSankranti,
  findSankrantiDate,
  type Sankranti,
} from '@/domain/almanac/regional';
import { listIntegers } from '@/domain/arrays';
import { memoize } from '@/domain/memoize';
import {
  addDays,
  clampDate,
  containsInstant,
  DAY_MS,
  getCivilDay,
  type Interval,
  type IsoDate,
  parseDate,
} from '@/domain/time';

import type { Birth } from './profile';
import { findUpcomingSpan } from './spans';
import { type Celebration, findStarDates, getStarDateRule, STAR_DATE_RULES, type StarDateRule } from './star-dates';

export type StarBirthday = {
  date: IsoDate;
  /** The solar month, as the Sun's sign. */
  sunSignIndex: number;
  rule: StarDateRule;
  /** The adjacent date that other rules give to the same occurrence, or `null` when all rules agree. */
  alternative: { date: IsoDate; rules: StarDateRule[] } | null;
  /** The date of the star's other occurrence in the solar month, or `null` when it occurs once. */
  otherOccurrenceDate: IsoDate | null;
};

/** A lower bound on the time from the end of a star to its next start. */
const MIN_RECURRENCE_GAP_MS = 25 * DAY_MS;

/** Bounds on the distance from a sankranti to 00:00 UTC on a date of its month, in any zone. */
const MAX_DAYS_BEFORE_SANKRANTI = 2;
const MAX_DAYS_AFTER_SANKRANTI = 33;

/** One year and one solar month. */
const MAX_DAYS_TO_STAR_BIRTHDAY = 400;

/** Returns whether `occurrence` ends before `nextSankranti` and is observed before day 1 of the next month. */
function isBeforeNextMonth(occurrence: Interval, nextSankranti: Sankranti, { place, tradition }: Celebration): boolean {
  if (occurrence.end > nextSankranti.instant) return false;
  if (tradition !== 'tamil' && tradition !== 'malayalam') return true;
  const date = findStarDates(occurrence, place)[getStarDateRule(tradition)];
  return date < findSankrantiDate(nextSankranti, tradition, place);
}

/** Returns the star's one or two occurrences in the month that `sankranti` opens, with the birthday's first. */
function rankOccurrences(
  nakshatraIndex: number,
  sankranti: Sankranti,
  celebration: Celebration,
): [Interval, Interval?] {
  const nextSankranti = findNextSankranti(sankranti);
  const first = findUpcomingSpan('nakshatra', nakshatraIndex, sankranti.instant);
  if (nextSankranti.instant - first.end < MIN_RECURRENCE_GAP_MS) return [first];
  const second = findUpcomingSpan('nakshatra', nakshatraIndex, first.end);
  if (second.start >= nextSankranti.instant) return [first];
  return isBeforeNextMonth(second, nextSankranti, celebration) ? [second, first] : [first, second];
}

function computeStarBirthday(nakshatraIndex: number, sankranti: Sankranti, celebration: Celebration): StarBirthday {
  const [selected, other] = rankOccurrences(nakshatraIndex, sankranti, celebration);
  const rule = getStarDateRule(celebration.tradition);
  const dates = findStarDates(selected, celebration.place);
  const differingRules = STAR_DATE_RULES.filter((otherRule) => dates[otherRule] !== dates[rule]);
  return {
    date: dates[rule],
    sunSignIndex: sankranti.signIndex,
    rule,
    alternative: differingRules[0] ? { date: dates[differingRules[0]], rules: differingRules } : null,
    otherOccurrenceDate: other ? findStarDates(other, celebration.place)[rule] : null,
  };
}

const findStarBirthday = memoize(computeStarBirthday, (nakshatraIndex, { instant }, { place, tradition }) =>
  [nakshatraIndex, instant, place.lat, place.lon, place.timeZone, tradition].join(),
);

/** Returns the sankrantis after `birth` that open its solar month and whose birthday can be in `range`. */
function listBirthMonthSankrantis(birth: Birth, { firstDate, lastDate }: DateRange): Sankranti[] {
  const birthDayEnd = getCivilDay(birth.birthDate, birth.place.timeZone).end;
  const searchInterval = {
    start: Math.max(birthDayEnd, Date.parse(firstDate) - MAX_DAYS_AFTER_SANKRANTI * DAY_MS),
    end: Date.parse(lastDate) + MAX_DAYS_BEFORE_SANKRANTI * DAY_MS,
  };
  return listIntegers(parseDate(firstDate).year - 1, parseDate(lastDate).year)
    .flatMap((year) => birth.sunSignIndices.map((signIndex) => findSankranti(year, signIndex)))
    .filter(({ instant }) => containsInstant(searchInterval, instant));
}

/** Returns the star birthdays of `birth` in `range`. A birth with two possible solar months has one in each. */
export function listStarBirthdays(birth: Birth, range: DateRange, celebration: Celebration): StarBirthday[] {
  return listBirthMonthSankrantis(birth, range)
    .map((sankranti) => findStarBirthday(birth.nakshatraIndex, sankranti, celebration))
    .filter(({ date }) => range.firstDate <= date && date <= range.lastDate);
}

/**
 * Returns the first star birthday from `today` on for each of `birth.sunSignIndices`, in that order. It omits one
 * that falls after the supported range.
 */
export function listNextStarBirthdays(birth: Birth, today: IsoDate, celebration: Celebration): StarBirthday[] {
  const firstDate = clampDate(today, birth.birthDate);
  const lastDate = clampDate(addDays(firstDate, MAX_DAYS_TO_STAR_BIRTHDAY));
  const birthdays = listStarBirthdays(birth, { firstDate, lastDate }, celebration);
  return birth.sunSignIndices.flatMap((index) => birthdays.find(({ sunSignIndex }) => sunSignIndex === index) ?? []);
}
