import { type FestivalId, FESTIVAL_RULES, findOccasions } from '@/domain/almanac/regional';
import { findFestivalsInRange } from '@/domain/almanac/regional/festivals';
import type { GeoLocation } from '@/domain/places';
import { toLocalDateTime } from '@/domain/time';

export * from '@tests/fixtures/locations';

export function getYearRange(year: number) {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

export function formatIndianTime(instant: number) {
  return toLocalDateTime(instant, 'Asia/Kolkata');
}

export function findFestival(id: FestivalId, year: number, place: GeoLocation) {
  const rules = FESTIVAL_RULES.filter((rule) => rule.id === id);
  return findFestivalsInRange(rules, getYearRange(year), place)[0];
}

export function listObservances(kind, range, place, ekadashiRule = 'smarta') {
  const occasions = findOccasions(range, place, { tradition: 'amanta', observanceKinds: [kind], ekadashiRule });
  return occasions.filter((occasion) => occasion.kind === kind);
}
