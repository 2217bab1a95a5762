import type { Language } from '@/domain/language';
import { getCountryName, getStateName } from '@/domain/places';

import { HOLIDAY_COUNTRY_CODES, type HolidayTable } from './holiday-table';

/** A country or one of its subdivisions. */
export type Region = { code: string; name: string };

const DEFAULT_COUNTRY_CODE = 'IN';

function compareByName(first: Region, second: Region): number {
  return first.name.localeCompare(second.name);
}

/** Returns `deviceCountryCode` when it has a holiday table, and India otherwise. */
export function selectHolidayCountry(deviceCountryCode: string): string {
  return HOLIDAY_COUNTRY_CODES.includes(deviceCountryCode) ? deviceCountryCode : DEFAULT_COUNTRY_CODE;
}

/** Returns India, then the other countries by name. */
export function listHolidayCountries(language: Language): Region[] {
  const toRegion = (code: string): Region => ({ code, name: getCountryName(code, language) });
  const otherCountries = HOLIDAY_COUNTRY_CODES.filter((code) => code !== DEFAULT_COUNTRY_CODE).map(toRegion);
  return [toRegion(DEFAULT_COUNTRY_CODE), ...otherCountries.sort(compareByName)];
}

export function listSubdivisions(table: HolidayTable, language: Language): Region[] {
  return Object.entries(table.subdivisions)
    .map(([code, name]) => ({ code, name: getStateName(name, language) }))
    .sort(compareByName);
}
