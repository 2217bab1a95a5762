import type { ElementSpan } from '@/domain/almanac/elements';
import { getPaksha, type Paksha } from '@/domain/almanac/numbering';
import { getItem } from '@/domain/arrays';
import type { GeoLocation } from '@/domain/places';
import type { EkadashiRule } from '@/domain/settings';
import { addDays, countDaysBetween, getOverlapMs, type Interval, type IsoDate } from '@/domain/time';

import { ARUNODAYA_MS, findFractionalWindow } from './day-windows';
import { findLunarMonth, findTithiSpan } from './lunar-months';
import { NAZHIKA_MS } from './sankranti';
import { findAlmanacDate, findSolarDay, interpolateInstant } from './solar-day';

/** The Ekadashis of each amanta month, from Chaitra. */
const MONTHLY_NAMES = [
  { shukla: 'kamada', krishna: 'varuthini' },
  { shukla: 'mohini', krishna: 'apara' },
  { shukla: 'nirjala', krishna: 'yogini' },
  { shukla: 'devshayani', krishna: 'kamika' },
  { shukla: 'putrada', krishna: 'aja' },
  { shukla: 'parivartini', krishna: 'indira' },
  { shukla: 'papankusha', krishna: 'rama' },
  { shukla: 'prabodhini', krishna: 'utpanna' },
  { shukla: 'mokshada', krishna: 'saphala' },
  { shukla: 'putrada', krishna: 'shattila' },
  { shukla: 'jaya', krishna: 'vijaya' },
  { shukla: 'amalaki', krishna: 'papamochani' },
] as const;

const ADHIKA_NAMES = { shukla: 'padmini', krishna: 'parama' } as const;

type EkadashiName = ((typeof MONTHLY_NAMES)[number] | typeof ADHIKA_NAMES)[Paksha];

/**
 * The day of the fast, counted from the almanac day in which tithi 11 ends. Each comment gives the tithis at
 * consecutive sunrises, with that day in brackets.
 */
const FAST_DAY_OFFSETS = {
  regular: { smarta: 0, vaishnava: 0 }, // 10 [11] 12
  dashamiAtDawn: { smarta: 0, vaishnava: 1 }, // 10 [11] 12, and tithi 11 starts in arunodaya
  ekadashiRepeated: { smarta: 0, vaishnava: 0 }, // 11 [11] 12
  ekadashiSkipped: { smarta: 0, vaishnava: 1 }, // [10] 12 13
  dwadashiRepeated: { smarta: 0, vaishnava: 1 }, // [11] 12 12
  dwadashiSkipped: { smarta: -1, vaishnava: 0 }, // 10 [11] 13, or 11 [11] 13
  ekadashiSkippedDwadashiRepeated: { smarta: 1, vaishnava: 1 }, // [10] 12 12
} satisfies Record<string, Record<EkadashiRule, number>>;

type SunrisePattern = keyof typeof FAST_DAY_OFFSETS;

type EkadashiReason = { type: 'ekadashi'; span: ElementSpan; rule: EkadashiRule; pattern: SunrisePattern };

export type Ekadashi = {
  kind: 'ekadashi';
  date: IsoDate;
  name: EkadashiName;
  /** When to end the fast, on the next day. */
  parana: Interval;
  reason: EkadashiReason;
};

/** The fifths of daylight that allow parana, in order of preference. */
const PARANA_WINDOWS = ['pratah', 'sangava', 'aparahna', 'sayahna'] as const;

function countSunrises({ start, end }: Interval, place: GeoLocation): number {
  return countDaysBetween(findAlmanacDate(start, place), findAlmanacDate(end, place));
}

function findSunrisePattern(ekadashi: Interval, dwadashi: Interval, place: GeoLocation): SunrisePattern {
  const ekadashiCount = countSunrises(ekadashi, place);
  const dwadashiCount = countSunrises(dwadashi, place);
  if (ekadashiCount === 0) return dwadashiCount > 1 ? 'ekadashiSkippedDwadashiRepeated' : 'ekadashiSkipped';
  if (dwadashiCount === 0) return 'dwadashiSkipped';
  if (ekadashiCount > 1) return 'ekadashiRepeated';
  if (dwadashiCount > 1) return 'dwadashiRepeated';
  const sunrise = findSolarDay(findAlmanacDate(ekadashi.end, place), place).start;
  return ekadashi.start > sunrise - ARUNODAYA_MS ? 'dashamiAtDawn' : 'regular';
}

/**
 * Parana is allowed after sunrise and the first quarter of `dwadashi`, until `dwadashi` ends, unless it ended before
 * sunrise. Returns the part of that in the first preferred window that leaves a nazhika, or else all of it.
 */
function findParana(date: IsoDate, dwadashi: Interval, place: GeoLocation): Interval {
  const { daylight } = findSolarDay(date, place);
  const allowed = {
    start: Math.max(daylight.start, interpolateInstant(dwadashi, 1 / 4)),
    end: dwadashi.end > daylight.start ? dwadashi.end : daylight.end,
  };
  const windows = PARANA_WINDOWS.map((window) => findFractionalWindow(window, date, place));
  const preferred = windows.find((window) => getOverlapMs(window, allowed) >= NAZHIKA_MS) ?? allowed;
  return { start: Math.max(allowed.start, preferred.start), end: Math.min(allowed.end, preferred.end) };
}

function getEkadashiName(lunation: number, paksha: Paksha): EkadashiName {
  const { monthIndex, isAdhika } = findLunarMonth(lunation);
  return (isAdhika ? ADHIKA_NAMES : getItem(MONTHLY_NAMES, monthIndex - 1))[paksha];
}

/** Returns the fast for `tithiIndex`, which is 11 or 26, of `lunation`. */
export function findEkadashi(lunation: number, tithiIndex: number, rule: EkadashiRule, place: GeoLocation): Ekadashi {
  const span = findTithiSpan(lunation, tithiIndex);
  const dwadashi = findTithiSpan(lunation, tithiIndex + 1);
  const pattern = findSunrisePattern(span, dwadashi, place);
  const date = addDays(findAlmanacDate(span.end, place), FAST_DAY_OFFSETS[pattern][rule]);
  return {
    kind: 'ekadashi',
    date,
    name: getEkadashiName(lunation, getPaksha(tithiIndex)),
    parana: findParana(addDays(date, 1), dwadashi, place),
    reason: { type: 'ekadashi', span, rule, pattern },
  };
}
