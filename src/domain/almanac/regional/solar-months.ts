import { listIntegers } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import { addDays, addMonths, countMonthsBetween, type IsoDate, parseDate } from '@/domain/time';

import type { DateRange } from './date-range';
import { findNextSankranti, findSankranti, findSankrantiDate, type Sankranti, type SolarTradition } from './sankranti';

/** Returns the dates of the solar month that `sankranti` opens. */
export function findSolarMonth(sankranti: Sankranti, tradition: SolarTradition, place: GeoLocation): DateRange {
  return {
    firstDate: findSankrantiDate(sankranti, tradition, place),
    lastDate: addDays(findSankrantiDate(findNextSankranti(sankranti), tradition, place), -1),
  };
}

/** Returns the one sankranti in the Gregorian month of `date`. April has that of sign 1. */
function findSankrantiInMonth(date: IsoDate): Sankranti {
  const { year, month } = parseDate(date);
  return findSankranti(year, ((month + 8) % 12) + 1);
}

/** Returns the sankranti that opens the solar month that contains `date`. */
export function findOpeningSankranti(date: IsoDate, tradition: SolarTradition, place: GeoLocation): Sankranti {
  const sankranti = findSankrantiInMonth(date);
  return findSankrantiDate(sankranti, tradition, place) <= date ? sankranti : findSankrantiInMonth(addMonths(date, -1));
}

/** Returns the sankranti of each Gregorian month that `range` touches. */
export function listSankrantis({ firstDate, lastDate }: DateRange): Sankranti[] {
  const monthOffsets = listIntegers(0, countMonthsBetween(firstDate, lastDate));
  return monthOffsets.map((monthOffset) => findSankrantiInMonth(addMonths(firstDate, monthOffset)));
}
