import { searchCities } from './city-search';
import { type City, type CityTable, getCity } from './city-table';
import { toSearchKey } from './search-key';

/** Superseded zone names that Android and iOS still report. The city table has the current ones. */
const RENAMED_TIME_ZONES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Louisville': 'America/Kentucky/Louisville',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export function toCurrentZoneName(timeZone: string): string {
  return RENAMED_TIME_ZONES[timeZone] ?? timeZone;
}

/** Returns the zones whose name contains `query`, then those of the cities that match it. */
export function searchTimeZones(table: CityTable, query: string): string[] {
  const queryKey = toSearchKey(query);
  const matchingZones = table.timeZones.filter((timeZone) => toSearchKey(timeZone).includes(queryKey));
  return [...new Set([...matchingZones, ...searchCities(table, query).map(({ timeZone }) => timeZone)])];
}

/** Returns the largest cities of `timeZone`, or of the world when no city has that zone (UTC, for example). */
export function listLargestCities(table: CityTable, timeZone: string, maxCount: number): City[] {
  const zoneIndex = table.timeZones.indexOf(toCurrentZoneName(timeZone));
  const cities: City[] = [];
  for (const [cityIndex, cityZoneIndex] of table.cities.timeZoneIndices.entries()) {
    if (zoneIndex === -1 || cityZoneIndex === zoneIndex) cities.push(getCity(table, cityIndex));
    if (cities.length === maxCount) break;
  }
  return cities;
}
