import type { GeoLocation } from '@/domain/places';
import type { Interval, IsoDate } from '@/domain/time';

import { getNextCivilDate } from './civil-dates';
import { cacheByDay } from './day-cache';
import { type ElementSpan, listElementSpans } from './elements';
import { findAlmanacDayStart } from './rise-set';

export type DayElement = 'tithi' | 'nakshatra' | 'yoga' | 'karana' | 'moonSign';

/**
 * Every value of each element between a date's sunrise and the next one. The first span covers this sunrise and the
 * last covers the next, so a single span lasts all day, and a span between them covers no sunrise.
 */
export type DayElements = Record<DayElement, readonly ElementSpan[]>;

function findAlmanacDayInterval(date: IsoDate, place: GeoLocation): Interval {
  const nextDate = getNextCivilDate(date, place.timeZone);
  return { start: findAlmanacDayStart(date, place), end: findAlmanacDayStart(nextDate, place) };
}

export const computeDayElements = cacheByDay((date, place): DayElements => {
  const interval = findAlmanacDayInterval(date, place);
  return {
    tithi: listElementSpans('tithi', interval),
    nakshatra: listElementSpans('nakshatra', interval),
    yoga: listElementSpans('yoga', interval),
    karana: listElementSpans('karana', interval),
    moonSign: listElementSpans('moonSign', interval),
  };
});
