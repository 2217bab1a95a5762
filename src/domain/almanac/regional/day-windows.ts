import { findSkyEvent } from '@/domain/almanac/horizon';
import type { GeoLocation } from '@/domain/places';
import { addDays, type Instant, type Interval, type IsoDate } from '@/domain/time';

import { NAZHIKA_MS } from './sankranti';
import { findSolarDay, interpolateInstant } from './solar-day';

/** Each window is part `part` of `partCount` equal parts of the daylight or the night. */
const FRACTIONAL_WINDOWS = {
  secondMuhurta: { period: 'daylight', part: 2, partCount: 15 },
  pratah: { period: 'daylight', part: 1, partCount: 5 },
  sangava: { period: 'daylight', part: 2, partCount: 5 },
  madhyahna: { period: 'daylight', part: 3, partCount: 5 },
  aparahna: { period: 'daylight', part: 4, partCount: 5 },
  sayahna: { period: 'daylight', part: 5, partCount: 5 },
  pradosha: { period: 'night', part: 1, partCount: 8 },
  nishitha: { period: 'night', part: 8, partCount: 15 },
  earlyNight: { period: 'night', part: 1, partCount: 2 },
} as const;

type FractionalWindow = keyof typeof FRACTIONAL_WINDOWS;

/** The part of a day that a tithi or star must overlap for a festival to fall on that date. */
export type DayWindow = Exclude<FractionalWindow, 'sayahna'> | 'arunodaya' | 'sunrise' | 'moonrise';

export const ARUNODAYA_MS = 4 * NAZHIKA_MS;

/** The night is empty where the last sunset before the midnight sun follows the next day's nominal sunrise. */
function findNight(date: IsoDate, place: GeoLocation): Interval {
  const start = findSolarDay(date, place).daylight.end;
  return { start, end: Math.max(start, findSolarDay(addDays(date, 1), place).daylight.start) };
}

export function findFractionalWindow(window: FractionalWindow, date: IsoDate, place: GeoLocation): Interval {
  const { period, part, partCount } = FRACTIONAL_WINDOWS[window];
  const interval = period === 'night' ? findNight(date, place) : findSolarDay(date, place).daylight;
  return {
    start: interpolateInstant(interval, (part - 1) / partCount),
    end: interpolateInstant(interval, part / partCount),
  };
}

/** Returns the moonrise in the almanac day of `date`, which can be after midnight, or `null` when there is none. */
export function findAlmanacDayMoonrise(date: IsoDate, place: GeoLocation): Instant | null {
  const almanacDay = { start: findSolarDay(date, place).start, end: findSolarDay(addDays(date, 1), place).start };
  return findSkyEvent('moonrise', almanacDay, place);
}

/** Returns `window` on `date`, or `null` for a missing moonrise. Sunrise and moonrise last one millisecond. */
export function findDayWindow(window: DayWindow, date: IsoDate, place: GeoLocation): Interval | null {
  const { start, daylight } = findSolarDay(date, place);
  switch (window) {
    case 'arunodaya':
      return { start: daylight.start - ARUNODAYA_MS, end: daylight.start };
    case 'sunrise':
      return { start, end: start + 1 };
    case 'moonrise': {
      const moonrise = findAlmanacDayMoonrise(date, place);
      return moonrise === null ? null : { start: moonrise, end: moonrise + 1 };
    }
    default:
      return findFractionalWindow(window, date, place);
  }
}
