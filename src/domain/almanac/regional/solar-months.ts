import type { GeoLocation } from '@/domain/places';
import { addDays, addMonths, type IsoDate, parseDate } from '@/domain/time';

import { findNextSankranti, findSankranti, findSankrantiDate, type Sankranti, type SolarTradition } from './sankranti';

/** The dates from `firstDate` to `lastDate`, both included. */
export type DateRange = { firstDate: IsoDate; lastDate: IsoDate };

/** Returns the dates of the solar month that `sankranti` opens. */
export function findSolarMonth(sankranti: Sankranti, tradition: SolarTradition, place: GeoLocation): DateRange {
  return {
    firstDate: findSankrantiDate(sankranti, tradition, place),
    lastDate: addDays(findSankrantiDate(findNextSankranti(sankranti), tradition, place), -1),
  };
}

/** Returns the one sankranti in the Gregorian month of `date`. April has that of sign 1. */
export function findSankrantiInMonth(date: IsoDate): Sankranti {
  const { year, month } = parseDate(date);
  return findSankranti(year, ((month + 8) % 12) + 1);
}

/** Returns the sankranti that opens the solar month that contains `date`. */
export function findOpeningSankranti(date: IsoDate, tradition: SolarTradition, place: GeoLocation): Sankranti {
  const sankranti = findSankrantiInMonth(date);
  return findSankrantiDate(sankranti, tradition, place) <= date ? sankranti : findSankrantiInMonth(addMonths(date, -1));
}
