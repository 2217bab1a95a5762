import { computeElementIndex } from '@/domain/almanac/elements';
import { getPaksha } from '@/domain/almanac/numbering';
import { assertValidPlace } from '@/domain/almanac/validation';
import type { GeoLocation } from '@/domain/places';
import type { CalendarTradition } from '@/domain/settings';
import { assertSupportedDate, countDaysBetween, type IsoDate } from '@/domain/time';

import { findLunarMonth, getLunation, MEAN_LUNATION_MS } from './lunar-months';
import { findSankranti, findSankrantiDate, SIGNS, type SolarTradition } from './sankranti';
import { findSolarDay } from './solar-day';
import { findOpeningSankranti } from './solar-months';

type LunarTradition = Exclude<CalendarTradition, SolarTradition>;

type LunarDate = {
  kind: 'lunar';
  tradition: LunarTradition;
  /** The Shaka year for amanta and the Vikram year for purnimanta. */
  year: number;
  /** 1 is Chaitra. */
  monthIndex: number;
  isAdhika: boolean;
  tithiIndex: number;
};

type SolarDate = {
  kind: 'solar';
  tradition: SolarTradition;
  /** The Kollam year, the Bengali year, or the position (1-60) of the Tamil year in its cycle. */
  year: number;
  /** The Sun's sign; 1 is Mesha. */
  monthIndex: number;
  day: number;
};

export type RegionalDate = LunarDate | SolarDate;

/** The Gregorian year in which each tradition's year 1 starts. For Tamil, a Prabhava year before 1900. */
const EPOCH_YEARS: Record<CalendarTradition, number> = {
  amanta: 79,
  purnimanta: -56,
  tamil: 1867,
  malayalam: 825,
  bengali: 594,
};

const TAMIL_CYCLE_LENGTH = 60;

function getRegionalYear(gregorianStartYear: number, tradition: CalendarTradition): number {
  const elapsedYears = gregorianStartYear - EPOCH_YEARS[tradition];
  return (tradition === 'tamil' ? elapsedYears % TAMIL_CYCLE_LENGTH : elapsedYears) + 1;
}

function computeLunarDate(date: IsoDate, tradition: LunarTradition, place: GeoLocation): LunarDate {
  const dayStart = findSolarDay(date, place).start;
  const tithiIndex = computeElementIndex('tithi', dayStart);
  const lunation = getLunation(dayStart, tithiIndex);
  const { start, monthIndex, isAdhika } = findLunarMonth(lunation);
  const approximateYearStart = start - (monthIndex - 1) * MEAN_LUNATION_MS;
  const hasNextName = tradition === 'purnimanta' && getPaksha(tithiIndex) === 'krishna';
  return {
    kind: 'lunar',
    tradition,
    year: getRegionalYear(new Date(approximateYearStart).getUTCFullYear(), tradition),
    monthIndex: hasNextName ? findLunarMonth(lunation + 1).monthIndex : monthIndex,
    isAdhika,
    tithiIndex,
  };
}

function computeSolarDate(date: IsoDate, tradition: SolarTradition, place: GeoLocation): SolarDate {
  const sankranti = findOpeningSankranti(date, tradition, place);
  const newYear = findSankranti(sankranti.year, tradition === 'malayalam' ? SIGNS.simha : SIGNS.mesha);
  return {
    kind: 'solar',
    tradition,
    year: getRegionalYear(sankranti.instant < newYear.instant ? sankranti.year - 1 : sankranti.year, tradition),
    monthIndex: sankranti.signIndex,
    day: countDaysBetween(findSankrantiDate(sankranti, tradition, place), date) + 1,
  };
}

export function computeRegionalDate(date: IsoDate, tradition: CalendarTradition, place: GeoLocation): RegionalDate {
  assertSupportedDate(date);
  assertValidPlace(place);
  return tradition === 'amanta' || tradition === 'purnimanta'
    ? computeLunarDate(date, tradition, place)
    : computeSolarDate(date, tradition, place);
}
