import { getItem } from '@/domain/arrays';
import { LANGUAGES } from '@/domain/language';

import { buildLocationId } from './coordinates';
import type { Area, NamedLocation } from './place';
import type { PrefixIndex } from './prefix-index';

export type City = NamedLocation & { area: Area };

/**
 * The format of data/cities.json. Each group is a set of parallel arrays with prebuilt search keys, so that loading
 * creates no object and normalizes no text for a city. An unknown state or district has an empty name. A search text
 * has a space before each of its words.
 */
export type CityTable = {
  /** Sorted by descending weight. */
  cities: {
    names: string[];
    /** The names in LOCAL_NAME_LANGUAGES, joined by LOCAL_NAME_SEPARATOR. */
    localNames: string[];
    latitudes: number[];
    longitudes: number[];
    /** Proportional to the population. */
    weights: number[];
    timeZoneIndices: number[];
    stateIndices: number[];
    districtIndices: number[];
  };
  states: { names: string[]; countryCodes: string[]; searchTexts: string[] };
  districts: { names: string[]; searchTexts: string[] };
  timeZones: string[];
  indexes: { name: PrefixIndex; alternateName: PrefixIndex; innerWord: PrefixIndex; phonetic: PrefixIndex };
};

export const LOCAL_NAME_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
export const LOCAL_NAME_SEPARATOR = '|';

export async function loadCityTable(): Promise<CityTable> {
  return (await import('./data/cities.json')).default;
}

function parseLocalNames(joinedNames: string): NamedLocation['localNames'] {
  const entries = joinedNames
    .split(LOCAL_NAME_SEPARATOR)
    .map((name, languageIndex) => [getItem(LOCAL_NAME_LANGUAGES, languageIndex), name] as const);
  return Object.fromEntries(entries.filter(([, name]) => name !== ''));
}

export function getCity({ cities, states, districts, timeZones }: CityTable, cityIndex: number): City {
  const coordinates = { lat: getItem(cities.latitudes, cityIndex), lon: getItem(cities.longitudes, cityIndex) };
  const stateIndex = getItem(cities.stateIndices, cityIndex);
  return {
    ...coordinates,
    id: buildLocationId(coordinates),
    name: getItem(cities.names, cityIndex),
    localNames: parseLocalNames(getItem(cities.localNames, cityIndex)),
    timeZone: getItem(timeZones, getItem(cities.timeZoneIndices, cityIndex)),
    area: {
      countryCode: getItem(states.countryCodes, stateIndex),
      state: getItem(states.names, stateIndex) || null,
      district: getItem(districts.names, getItem(cities.districtIndices, cityIndex)) || null,
    },
  };
}
