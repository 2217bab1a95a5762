import { isSkippedDate } from '@/domain/almanac/civil-dates';
import { computeElementIndex, type ElementSpan, findElementEnd } from '@/domain/almanac/elements';
import type { GeoLocation } from '@/domain/places';
import {
  addDays,
  countDaysBetween,
  getOverlapMs,
  type Interval,
  type IsoDate,
  listDates,
  toLocalDate,
} from '@/domain/time';

import { ARUNODAYA_MS, type DayWindow, findDayWindow, findFractionalWindow } from './day-windows';
import { findAlmanacDate, findSolarDay, interpolateInstant } from './solar-day';

/** Indices of the nakshatras that a rule names. */
export const NAKSHATRAS = { krittika: 3, rohini: 4, shravana: 22 } as const;

/** A condition that moves a festival one day past the date that its window selects. */
type Postponement = 'fullWindow' | 'shravana' | 'bhadra';

export type WindowRule = {
  window: DayWindow;
  /** The date to take when the span overlaps the window on two. */
  tie: 'earlier' | 'later';
  postponement?: Postponement;
};

/** What decided the date: it was the `only` one, a tie, a postponement, or the span `missed` every window. */
type WindowOutcome = 'only' | 'missed' | WindowRule['tie'] | Postponement;

export type WindowReason = {
  type: 'window';
  element: 'tithi' | 'nakshatra';
  span: ElementSpan;
  window: DayWindow;
  outcome: WindowOutcome;
};

type Candidate = { date: IsoDate; span: Interval; window: DayWindow; place: GeoLocation };

function coversNextWindow({ date, span, window, place }: Candidate): boolean {
  const nextWindow = findDayWindow(window, addDays(date, 1), place);
  return nextWindow !== null && span.end >= nextWindow.end;
}

function hasShravanaInAparahna(date: IsoDate, place: GeoLocation): boolean {
  const { start, end } = findFractionalWindow('aparahna', date, place);
  return [start, end].some((instant) => computeElementIndex('nakshatra', instant) === NAKSHATRAS.shravana);
}

/** Holds when the tithi lasts for 3/15 of the next daylight, and that day alone has Shravana in aparahna. */
function hasShravanaOnNextDay({ date, span, place }: Candidate): boolean {
  const nextDate = addDays(date, 1);
  return (
    span.end >= interpolateInstant(findSolarDay(nextDate, place).daylight, 3 / 15) &&
    hasShravanaInAparahna(nextDate, place) &&
    !hasShravanaInAparahna(date, place)
  );
}

/** Holds when Bhadra, the first karana of Purnima, outlasts midnight, and Purnima lasts 7/8 of the next daylight. */
function isBlockedByBhadra({ date, span, place }: Candidate): boolean {
  return (
    span.end >= interpolateInstant(findSolarDay(addDays(date, 1), place).daylight, 7 / 8) &&
    findElementEnd('karana', span.start).end >= findFractionalWindow('nishitha', date, place).end
  );
}

const POSTPONEMENT_PREDICATES: Record<Postponement, (candidate: Candidate) => boolean> = {
  fullWindow: coversNextWindow,
  shravana: hasShravanaOnNextDay,
  bhadra: isBlockedByBhadra,
};

function listOverlappedDates(span: Interval, window: DayWindow, place: GeoLocation): IsoDate[] {
  const firstDate = findAlmanacDate(span.start, place);
  // Arunodaya is the one window that precedes the sunrise of its date.
  const lastDate = toLocalDate(span.end + ARUNODAYA_MS, place.timeZone);
  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1).filter((date) => {
    const interval = findDayWindow(window, date, place);
    return interval !== null && getOverlapMs(span, interval) > 0 && !isSkippedDate(date, place.timeZone);
  });
}

function selectByOverlap(
  span: Interval,
  { window, tie }: WindowRule,
  place: GeoLocation,
): { date: IsoDate; outcome: WindowOutcome } {
  const [earlierDate, laterDate] = listOverlappedDates(span, window, place);
  if (earlierDate === undefined) return { date: toLocalDate(span.start, place.timeZone), outcome: 'missed' };
  if (laterDate === undefined) return { date: earlierDate, outcome: 'only' };
  return { date: tie === 'earlier' ? earlierDate : laterDate, outcome: tie };
}

/** Assigns one `span` of a tithi or nakshatra to a date at `place`. */
export function selectWindowDate(
  element: WindowReason['element'],
  span: ElementSpan,
  rule: WindowRule,
  place: GeoLocation,
): { date: IsoDate; reason: WindowReason } {
  const { window, postponement } = rule;
  const { date, outcome } = selectByOverlap(span, rule, place);
  const reason: WindowReason = { type: 'window', element, span, window, outcome };
  if (postponement !== undefined && POSTPONEMENT_PREDICATES[postponement]({ date, span, window, place })) {
    return { date: addDays(date, 1), reason: { ...reason, outcome: postponement } };
  }
  return { date, reason };
}
