import { type ElementSpan, findElementEnd, findNextElementStart } from '@/domain/almanac/elements';
import { assertValidPlace } from '@/domain/almanac/validation';
import type { GeoLocation } from '@/domain/places';
import { addDays, addMonths, getWeekday, type Instant, type IsoDate, MAX_YEAR, MIN_YEAR } from '@/domain/time';

import { type DateRange, getSearchInterval, selectInRange } from './date-range';
import {
  type DateShift,
  FESTIVAL_RULES,
  type FestivalId,
  type FestivalRow,
  type NakshatraRule,
  type SolarRule,
  type TithiRule,
} from './festival-rules';
import { findLunarMonth, findTithiSpan, hostsFestivalsOf, listCandidateLunations } from './lunar-months';
import { type SankrantiReason, selectSankrantiDate } from './sankranti';
import { findSolarMonth, listSankrantis } from './solar-months';
import { selectWindowDate, type WindowReason } from './window-selection';

/** The date is `shift` from `baseDate`, the date that the tithi in `span` selects. */
type ShiftReason = { type: 'shift'; shift: DateShift; baseDate: IsoDate; span: ElementSpan };

type FestivalDate = { date: IsoDate; reason: WindowReason | SankrantiReason | ShiftReason };

export type Festival = FestivalDate & { kind: 'festival'; id: FestivalId };

const DAYS_PER_WEEK = 7;
const FRIDAY = 5;

function shiftDate(date: IsoDate, shift: DateShift): IsoDate {
  if (shift === 'nextDay') return addDays(date, 1);
  const daysSinceFriday = (getWeekday(date) - FRIDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, daysSinceFriday === 0 ? -DAYS_PER_WEEK : -daysSinceFriday);
}

function findTithiDates(rule: TithiRule, range: DateRange, place: GeoLocation): FestivalDate[] {
  const { month, tithi, shift } = rule;
  const lastBaseDate = shift === 'previousFriday' ? addDays(range.lastDate, DAYS_PER_WEEK) : range.lastDate;
  return listCandidateLunations(tithi, getSearchInterval({ ...range, lastDate: lastBaseDate }))
    .filter((lunation) => hostsFestivalsOf(findLunarMonth(lunation), month))
    .map((lunation) => {
      const span = findTithiSpan(lunation, tithi);
      const { date, reason } = selectWindowDate('tithi', span, rule, place);
      if (shift === undefined) return { date, reason };
      return { date: shiftDate(date, shift), reason: { type: 'shift', shift, baseDate: date, span } };
    });
}

function findNextNakshatraSpan(nakshatraIndex: number, instant: Instant): ElementSpan {
  const start = findNextElementStart('nakshatra', nakshatraIndex, instant);
  return { ...findElementEnd('nakshatra', start), start };
}

function findNakshatraDates(rule: NakshatraRule, range: DateRange, place: GeoLocation): FestivalDate[] {
  return listSankrantis({ ...range, firstDate: addMonths(range.firstDate, -1) })
    .filter(({ signIndex }) => signIndex === rule.sign)
    .flatMap((sankranti) => {
      const solarMonth = findSolarMonth(sankranti, rule.calendar, place);
      const firstSpan = findNextNakshatraSpan(rule.nakshatra, getSearchInterval(solarMonth).start);
      const secondSpan = findNextNakshatraSpan(rule.nakshatra, firstSpan.end);
      const dates = [firstSpan, secondSpan].map((span) => selectWindowDate('nakshatra', span, rule, place));
      return selectInRange(dates, solarMonth).slice(-1);
    });
}

function findSolarDates({ sign, sankrantiRule }: SolarRule, range: DateRange, place: GeoLocation): FestivalDate[] {
  return listSankrantis(range)
    .filter(({ signIndex }) => signIndex === sign)
    .map((sankranti) => selectSankrantiDate(sankranti, sankrantiRule, place));
}

/** The result can include dates just outside `range`. */
function findRuleDates(rule: FestivalRow, range: DateRange, place: GeoLocation): FestivalDate[] {
  if ('tithi' in rule) return findTithiDates(rule, range, place);
  if ('nakshatra' in rule) return findNakshatraDates(rule, range, place);
  return findSolarDates(rule, range, place);
}

export function findFestivalsInRange(rules: readonly FestivalRow[], range: DateRange, place: GeoLocation): Festival[] {
  const festivals = rules.flatMap((rule) =>
    findRuleDates(rule, range, place).map((result): Festival => ({ kind: 'festival', id: rule.id, ...result })),
  );
  return selectInRange(festivals, range);
}

/** Returns the festivals of all traditions in the Gregorian `year`, in date order. */
export function findFestivals(year: number, place: GeoLocation): { id: FestivalId; date: IsoDate }[] {
  if (!Number.isInteger(year) || year < MIN_YEAR || year > MAX_YEAR) {
    throw new RangeError(`year must be an integer between ${MIN_YEAR} and ${MAX_YEAR}, received ${year}`);
  }
  assertValidPlace(place);
  const range = { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
  return findFestivalsInRange(FESTIVAL_RULES, range, place).map(({ id, date }) => ({ id, date }));
}
