import { getItem, listIntegers } from '@/domain/arrays';
import type { Interval } from '@/domain/time';

const KALAMS = ['rahuKalam', 'yamagandam', 'gulika'] as const;
export type Kalam = (typeof KALAMS)[number];

const CHOGHADIYA_CYCLE = ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'] as const;
export type Choghadiya = (typeof CHOGHADIYA_CYCLE)[number];

type ChoghadiyaQuality = 'good' | 'neutral' | 'bad';

/** One eighth of the daylight. `index` is 1-8, and `inauspicious` marks Rahu Kalam. */
export type DaySegment = Interval & {
  index: number;
  inauspicious: boolean;
  kalam: Kalam | null;
  choghadiya: Choghadiya;
};

export const SEGMENT_COUNT = 8;
const MUHURTA_COUNT = 15;
const ABHIJIT_MUHURTA_INDEX = 8;
const BRAHMA_MUHURTA_INDEX = 14;
const WEDNESDAY = 3;

/** The segment index of each kalam, from Sunday to Saturday. */
const KALAM_SEGMENTS: Record<Kalam, number[]> = {
  rahuKalam: [8, 2, 7, 5, 6, 4, 3],
  yamagandam: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

/** The choghadiya of segment 1, from Sunday to Saturday. */
const FIRST_CHOGHADIYAS: Choghadiya[] = ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'char', 'kaal'];

const CHOGHADIYA_QUALITIES: Record<Choghadiya, ChoghadiyaQuality> = {
  amrit: 'good',
  shubh: 'good',
  labh: 'good',
  char: 'neutral',
  udveg: 'bad',
  kaal: 'bad',
  rog: 'bad',
};

/** Returns part `index` (1-based) of `partCount` equal parts of an interval. */
function getEqualPart({ start, end }: Interval, index: number, partCount: number): Interval {
  const partMs = (end - start) / partCount;
  return { start: Math.round(start + (index - 1) * partMs), end: Math.round(start + index * partMs) };
}

/** `weekday` is 0 for Sunday. */
export function listDaySegments(daylight: Interval, weekday: number): DaySegment[] {
  const cycleOffset = CHOGHADIYA_CYCLE.indexOf(getItem(FIRST_CHOGHADIYAS, weekday));
  return listIntegers(1, SEGMENT_COUNT).map((index) => {
    const kalam = KALAMS.find((candidate) => KALAM_SEGMENTS[candidate][weekday] === index) ?? null;
    return {
      index,
      ...getEqualPart(daylight, index, SEGMENT_COUNT),
      inauspicious: kalam === 'rahuKalam',
      kalam,
      choghadiya: getItem(CHOGHADIYA_CYCLE, (cycleOffset + index - 1) % CHOGHADIYA_CYCLE.length),
    };
  });
}

export function getRahuKalam(segments: readonly DaySegment[]): DaySegment | null {
  return segments.find((segment) => segment.kalam === 'rahuKalam') ?? null;
}

/** Returns the quality of the segment's choghadiya. Rahu Kalam and Yamagandam override one that is not bad. */
export function getSegmentQuality({ choghadiya, kalam }: DaySegment): ChoghadiyaQuality | 'overridden' {
  const quality = CHOGHADIYA_QUALITIES[choghadiya];
  const isAvoided = kalam === 'rahuKalam' || kalam === 'yamagandam';
  return isAvoided && quality !== 'bad' ? 'overridden' : quality;
}

/** Returns the middle fifteenth of `daylight`, or `null` on Wednesday, when it is not observed. */
export function getAbhijitMuhurta(daylight: Interval, weekday: number): Interval | null {
  return weekday === WEDNESDAY ? null : getEqualPart(daylight, ABHIJIT_MUHURTA_INDEX, MUHURTA_COUNT);
}

/** Returns the fourteenth fifteenth of `night`, which runs from sunset to sunrise. */
export function getBrahmaMuhurta(night: Interval): Interval {
  return getEqualPart(night, BRAHMA_MUHURTA_INDEX, MUHURTA_COUNT);
}
