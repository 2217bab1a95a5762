import type { Language } from '@/domain/language';

import { formatCoordinates } from './coordinates';
import countryNames from './data/country-names.json';
import stateNames from './data/state-names.json';
import type { Locality, NamedLocation } from './place';

export type Translations = Partial<Record<Language, string>>;

const NAMES_BY_COUNTRY_CODE: Record<string, Translations> = countryNames;
const NAMES_BY_STATE: Record<string, Translations> = stateNames;

/** Returns the name of `location` in `language`, or its English name where there is none. */
export function getLocationName(location: Pick<NamedLocation, 'name' | 'localNames'>, language: Language): string {
  return location.localNames[language] ?? location.name;
}

export function getCountryName(countryCode: string, language: Language): string {
  return NAMES_BY_COUNTRY_CODE[countryCode]?.[language] ?? countryCode;
}

/** Translates the English name of a state. Only those of India and the United Kingdom have translations. */
export function getStateName(state: string, language: Language): string {
  return NAMES_BY_STATE[state]?.[language] ?? state;
}

/** Returns where `locality` is: district and state in India, state and country elsewhere, or else its coordinates. */
export function describeLocality(locality: Locality, language: Language): string {
  if (locality.area === null) return formatCoordinates(locality);
  const { district, state, countryCode } = locality.area;
  const districtName = district === locality.name ? getLocationName(locality, language) : district;
  const stateName = state === null ? null : getStateName(state, language);
  const names = new Set([districtName, stateName, getCountryName(countryCode, language)]);
  return [...names]
    .filter((name) => name !== null)
    .slice(0, 2)
    .join(', ');
}
