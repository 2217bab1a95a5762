import { type FestivalId, FESTIVAL_RULES, findOccasions } from '@/domain/almanac/regional';
import { findFestivalsInRange } from '@/domain/almanac/regional/festivals';
import type { GeoLocation } from '@/domain/places';
import { toLocalDateTime } from '@/domain/time';

export { CHENNAI, KIRITIMATI, TROMSO } from '@tests/fixtures/locations';

export const DELHI = { lat: 28.6139, lon: 77.209, timeZone: 'Asia/Kolkata' };
export const KOCHI = { lat: 9.93, lon: 76.26, timeZone: 'Asia/Kolkata' };
export const KOLKATA = { lat: 22.57, lon: 88.36, timeZone: 'Asia/Kolkata' };
export const EDISON = { lat: 40.52, lon: -74.41, timeZone: 'America/New_York' };
export const AUCKLAND = { lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' };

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
