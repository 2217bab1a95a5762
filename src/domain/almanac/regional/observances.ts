import { AMAVASYA_INDEX, PURNIMA_INDEX } from '@/domain/almanac/numbering';
import type { GeoLocation } from '@/domain/places';
import type { EkadashiRule, ObservanceKind } from '@/domain/settings';
import type { Instant, IsoDate } from '@/domain/time';

import { type DateRange, getSearchInterval } from './date-range';
import { findAlmanacDayMoonrise } from './day-windows';
import { type Ekadashi, findEkadashi } from './ekadashi';
import { findTithiSpan, listCandidateLunations } from './lunar-months';
import { type SankrantiReason, selectSankrantiDate } from './sankranti';
import { listSankrantis } from './solar-months';
import { selectWindowDate, type WindowReason } from './window-selection';

type WindowDate = { date: IsoDate; reason: WindowReason };

export type Observance =
  | Ekadashi
  | (WindowDate & { kind: 'purnima' | 'amavasya' | 'pradosham' })
  | (WindowDate & { kind: 'sankashti'; moonrise: Instant | null })
  | { kind: 'sankranti'; date: IsoDate; reason: SankrantiReason };

const EKADASHI_TITHIS = [11, 26];

const WINDOW_RULES = {
  purnima: { tithis: [PURNIMA_INDEX], window: 'sunrise', tie: 'earlier' },
  amavasya: { tithis: [AMAVASYA_INDEX], window: 'sunrise', tie: 'earlier' },
  pradosham: { tithis: [13, 28], window: 'pradosha', tie: 'earlier' },
  sankashti: { tithis: [19], window: 'moonrise', tie: 'earlier' },
} as const;

function listOccurrences(tithis: readonly number[], range: DateRange): { lunation: number; tithiIndex: number }[] {
  return tithis.flatMap((tithiIndex) =>
    listCandidateLunations(tithiIndex, getSearchInterval(range)).map((lunation) => ({ lunation, tithiIndex })),
  );
}

function findWindowDates(kind: keyof typeof WINDOW_RULES, range: DateRange, place: GeoLocation): WindowDate[] {
  const rule = WINDOW_RULES[kind];
  return listOccurrences(rule.tithis, range).map(({ lunation, tithiIndex }) =>
    selectWindowDate('tithi', findTithiSpan(lunation, tithiIndex), rule, place),
  );
}

/** The result is unordered and can include dates just outside `range`. */
export function findObservances(
  kind: ObservanceKind,
  ekadashiRule: EkadashiRule,
  range: DateRange,
  place: GeoLocation,
): Observance[] {
  switch (kind) {
    case 'ekadashi':
      return listOccurrences(EKADASHI_TITHIS, range).map(({ lunation, tithiIndex }) =>
        findEkadashi(lunation, tithiIndex, ekadashiRule, place),
      );
    case 'sankranti':
      return listSankrantis(range).map((sankranti) => ({
        kind,
        ...selectSankrantiDate(sankranti, 'civilDate', place),
      }));
    case 'sankashti':
      return findWindowDates(kind, range, place).map((result) => ({
        kind,
        ...result,
        moonrise: findAlmanacDayMoonrise(result.date, place),
      }));
    default:
      return findWindowDates(kind, range, place).map((result) => ({ kind, ...result }));
  }
}
