import type { ElementSpan } from '@/domain/almanac';
import { memoize } from '@/domain/memoize';
import type { NamedLocation } from '@/domain/places';
import { getCivilDay, type Interval, type IsoDate } from '@/domain/time';

import type { UntimedBirth } from './profile';
import { findUpcomingSpan, listClippedSpans } from './spans';

/** A nakshatra and the part of a date that it covers, with the one or two moon signs of that part. */
export type StarCandidate = ElementSpan & { moonSignSpans: ElementSpan[] };

/** What the user knows of a birth without a time. `moonSignIndex` counts only where the star has two signs. */
export type StarSelection = {
  birthDate: IsoDate;
  place: NamedLocation;
  nakshatraIndex: number;
  moonSignIndex: number | null;
};

/** Each list has every value that is possible in `birthInterval`. */
export type UntimedBirthDetails = {
  /** The birth times that agree with the selection. */
  birthInterval: Interval;
  coversWholeDay: boolean;
  nakshatraInterval: Interval;
  moonSignSpans: ElementSpan[];
  sunSignSpans: ElementSpan[];
  tithiSpans: ElementSpan[];
};

function computeStarCandidates(date: IsoDate, timeZone: string): StarCandidate[] {
  return listClippedSpans('nakshatra', getCivilDay(date, timeZone)).map((span) => ({
    ...span,
    moonSignSpans: listClippedSpans('moonSign', span),
  }));
}

/** Returns the one to three stars of `date` in `timeZone`, or none for a date that the zone skipped. */
export const listStarCandidates = memoize(computeStarCandidates, (date, timeZone) => [date, timeZone].join());

export function computeUntimedBirthDetails(selection: StarSelection): UntimedBirthDetails {
  const { birthDate, place, nakshatraIndex, moonSignIndex } = selection;
  const candidate = listStarCandidates(birthDate, place.timeZone).find(({ index }) => index === nakshatraIndex);
  if (!candidate) {
    throw new RangeError(
      `nakshatraIndex must be a star of ${birthDate} in ${place.timeZone}, received ${nakshatraIndex}`,
    );
  }
  const selectedSignSpan = candidate.moonSignSpans.find(({ index }) => index === moonSignIndex);
  const birthInterval = selectedSignSpan ?? candidate;
  const civilDay = getCivilDay(birthDate, place.timeZone);
  return {
    birthInterval,
    coversWholeDay: birthInterval.start === civilDay.start && birthInterval.end === civilDay.end,
    nakshatraInterval: findUpcomingSpan('nakshatra', nakshatraIndex, civilDay.start),
    moonSignSpans: selectedSignSpan ? [selectedSignSpan] : candidate.moonSignSpans,
    sunSignSpans: listClippedSpans('sunSign', birthInterval),
    tithiSpans: listClippedSpans('tithi', birthInterval),
  };
}

export function createUntimedBirth(selection: StarSelection): UntimedBirth {
  const { moonSignSpans, sunSignSpans } = computeUntimedBirthDetails(selection);
  const [firstSignSpan, secondSignSpan] = moonSignSpans;
  return {
    ...selection,
    birthTime: null,
    birthAt: null,
    pada: null,
    moonSignIndex: firstSignSpan && !secondSignSpan ? firstSignSpan.index : null,
    sunSignIndices: sunSignSpans.map(({ index }) => index),
  };
}
