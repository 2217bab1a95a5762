import { getItem, groupBy } from '@/domain/arrays';
import { LANGUAGES } from '@/domain/language';
import {
  buildLocationId,
  type CityTable,
  getCountryName,
  getStateName,
  LOCAL_NAME_SEPARATOR,
  roundCoordinates,
  splitSearchWords,
} from '@/domain/places';

import type { CorrectedCity } from './corrections';
import { buildSearchIndexes } from './search-indexes';

/** Most users look for an Indian town, so "Che" lists Chennai before Chengdu. */
const INDIA_WEIGHT_FACTOR = 3;
const DEFAULT_POPULATION = 5000;
const PEOPLE_PER_WEIGHT_UNIT = 1000;
/** About 100 m, which moves a sunrise by less than a second. */
const COORDINATE_DECIMAL_COUNT = 3;

const COUNTRY_ALIASES: Record<string, string> = { AE: 'UAE', GB: 'UK Britain', SA: 'KSA', US: 'USA America' };

function computeWeight({ population, countryCode }: CorrectedCity): number {
  const factor = countryCode === 'IN' ? INDIA_WEIGHT_FACTOR : 1;
  return Math.ceil(((population || DEFAULT_POPULATION) * factor) / PEOPLE_PER_WEIGHT_UNIT);
}

function buildSearchText(names: string[]): string {
  return [...new Set(names.flatMap(splitSearchWords))].map((word) => ` ${word}`).join('');
}

/** Covers the state's names, its initials (NJ, UP), its code (TX) and its country. */
function buildStateSearchText({ state, stateCode, countryCode }: CorrectedCity): string {
  return buildSearchText([
    ...LANGUAGES.map((language) => getStateName(state, language)),
    state.replaceAll(' ', ''),
    state.replace(/[^A-Z]/g, ''),
    stateCode.replace(/\d/g, ''),
    getCountryName(countryCode, 'en'),
    countryCode,
    COUNTRY_ALIASES[countryCode] ?? '',
  ]);
}

/** Returns the first city with each key as its representative, and for each city the index of its representative. */
function deduplicateCities(
  cities: CorrectedCity[],
  getKey: (city: CorrectedCity) => string,
): { representatives: CorrectedCity[]; indices: number[] } {
  const groups = groupBy(cities, getKey);
  const keys = [...groups.keys()];
  return {
    representatives: [...groups.values()].map((group) => getItem(group, 0)),
    indices: cities.map((city) => keys.indexOf(getKey(city))),
  };
}

/** Sorts by descending weight. Coordinates are a city's id, so only the first city at a position stays. */
function rankCities(cities: CorrectedCity[]): CorrectedCity[] {
  const sortedCities = cities
    .map((city) => ({ ...city, ...roundCoordinates(city, COORDINATE_DECIMAL_COUNT) }))
    .sort((first, second) => computeWeight(second) - computeWeight(first));
  return deduplicateCities(sortedCities, buildLocationId).representatives;
}

export function buildCityTable(unsortedCities: CorrectedCity[]): CityTable {
  const cities = rankCities(unsortedCities);
  const states = deduplicateCities(cities, ({ countryCode, state }) => `${countryCode}.${state}`);
  const districts = deduplicateCities(cities, ({ district }) => district);
  const timeZones = deduplicateCities(cities, ({ timeZone }) => timeZone);
  return {
    cities: {
      names: cities.map(({ name }) => name),
      localNames: cities.map(({ localNames }) =>
        localNames.some(Boolean) ? localNames.join(LOCAL_NAME_SEPARATOR) : '',
      ),
      latitudes: cities.map(({ lat }) => lat),
      longitudes: cities.map(({ lon }) => lon),
      weights: cities.map(computeWeight),
      timeZoneIndices: timeZones.indices,
      stateIndices: states.indices,
      districtIndices: districts.indices,
    },
    states: {
      names: states.representatives.map(({ state }) => state),
      countryCodes: states.representatives.map(({ countryCode }) => countryCode),
      searchTexts: states.representatives.map(buildStateSearchText),
    },
    districts: {
      names: districts.representatives.map(({ district }) => district),
      searchTexts: districts.representatives.map(({ district }) => buildSearchText([district])),
    },
    timeZones: timeZones.representatives.map(({ timeZone }) => timeZone),
    indexes: buildSearchIndexes(cities),
  };
}
