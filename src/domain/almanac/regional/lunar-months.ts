import { computeElementIndex, type ElementSpan, findNextElementStart, getNextIndex } from '@/domain/almanac/elements';
import { listIntegers } from '@/domain/arrays';
import { memoize } from '@/domain/memoize';
import { DAY_MS, type Instant, type Interval } from '@/domain/time';

/** An amanta month, from new moon to new moon. */
type LunarMonth = Interval & {
  /** 1 is Chaitra and 12 is Phalguna. */
  monthIndex: number;
  /** Whether the month has no sankranti, and so shares `monthIndex` with the next one. */
  isAdhika: boolean;
  /** The name that a month with two sankrantis drops, otherwise `null`. */
  kshayaMonthIndex: number | null;
};

export const LUNAR_MONTHS = {
  chaitra: 1,
  vaishakha: 2,
  jyeshtha: 3,
  ashadha: 4,
  shravana: 5,
  bhadrapada: 6,
  ashvina: 7,
  kartika: 8,
  margashirsha: 9,
  pausha: 10,
  magha: 11,
  phalguna: 12,
} as const;

/** A lunation is the serial number of a lunar month. Lunation 0 starts at this mean new moon. */
const LUNATION_EPOCH: Instant = Date.UTC(2000, 0, 6, 14, 21);
export const MEAN_LUNATION_MS = 29.530589 * DAY_MS;
const TITHI_COUNT = 30;

/** Exceeds the distance between the mean and the true start of any tithi. */
const MAX_MEAN_START_ERROR_MS = DAY_MS;

function getMeanTithiStart(lunation: number, tithiIndex: number): Instant {
  return LUNATION_EPOCH + (lunation + (tithiIndex - 1) / TITHI_COUNT) * MEAN_LUNATION_MS;
}

function computeTithiStart(lunation: number, tithiIndex: number): Instant {
  return findNextElementStart('tithi', tithiIndex, getMeanTithiStart(lunation, tithiIndex) - MAX_MEAN_START_ERROR_MS);
}

const findTithiStart = memoize(computeTithiStart, (lunation, tithiIndex) => `${lunation},${tithiIndex}`);

export function findTithiSpan(lunation: number, tithiIndex: number): ElementSpan {
  return {
    index: tithiIndex,
    start: findTithiStart(lunation, tithiIndex),
    end: findTithiStart(tithiIndex === TITHI_COUNT ? lunation + 1 : lunation, getNextIndex('tithi', tithiIndex)),
  };
}

/** Returns the lunations whose tithi `tithiIndex` can start in `interval`, from the mean motion alone. */
export function listCandidateLunations(tithiIndex: number, { start, end }: Interval): number[] {
  const origin = getMeanTithiStart(0, tithiIndex);
  return listIntegers(
    Math.ceil((start - MAX_MEAN_START_ERROR_MS - origin) / MEAN_LUNATION_MS),
    Math.floor((end + MAX_MEAN_START_ERROR_MS - origin) / MEAN_LUNATION_MS),
  );
}

/** Returns the lunation whose tithi `tithiIndex` is in force at `instant`. */
export function getLunation(instant: Instant, tithiIndex: number): number {
  return Math.round((instant - getMeanTithiStart(0, tithiIndex)) / MEAN_LUNATION_MS);
}

/** A month is named from the Sun's sign at its opening new moon: sign 12, Mina, gives month 1. */
function computeMonthIndex(newMoon: Instant): number {
  return getNextIndex('sunSign', computeElementIndex('sunSign', newMoon));
}

function computeLunarMonth(lunation: number): LunarMonth {
  const start = findTithiStart(lunation, 1);
  const end = findTithiStart(lunation + 1, 1);
  const monthIndex = computeMonthIndex(start);
  const nextMonthIndex = computeMonthIndex(end);
  const successorIndex = getNextIndex('sunSign', monthIndex);
  const isAdhika = nextMonthIndex === monthIndex;
  const isKshaya = !isAdhika && nextMonthIndex !== successorIndex;
  return { start, end, monthIndex, isAdhika, kshayaMonthIndex: isKshaya ? successorIndex : null };
}

export const findLunarMonth = memoize(computeLunarMonth, (lunation) => lunation);

/** Annual festivals skip an adhika month, and a kshaya month hosts those of both its names. */
export function hostsFestivalsOf(month: LunarMonth, monthIndex: number): boolean {
  return !month.isAdhika && (month.monthIndex === monthIndex || month.kshayaMonthIndex === monthIndex);
}
