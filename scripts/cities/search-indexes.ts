import { type CityTable, type PrefixIndex, splitSearchWords, toPhoneticKey, toSearchKey } from '@/domain/places';

import type { CorrectedCity } from './corrections';

/** Outside India, only cities of this size are searchable by their other Latin names (Peking, Saigon). */
const MIN_POPULATION_FOR_LATIN_NAMES = 1_000_000;

/** GeoNames writes machine transliterations in lower case, so the capital letter excludes them. */
const LATIN_NAME = /^[A-Z][\p{sc=Latin} .'-]+$/u;
const INDIC_NAME = /^[\p{sc=Devanagari}\p{sc=Bengali}\p{sc=Tamil}\p{sc=Telugu}\p{sc=Kannada}\p{sc=Malayalam}]/u;

function listAlternateKeys({ name, alternateNames, localNames, countryCode, population }: CorrectedCity): string[] {
  const hasLatinNames = countryCode === 'IN' || population >= MIN_POPULATION_FOR_LATIN_NAMES;
  const nameKeys = [name, ...localNames].map(toSearchKey);
  return alternateNames
    .filter((alternateName) => INDIC_NAME.test(alternateName) || (hasLatinNames && LATIN_NAME.test(alternateName)))
    .map(toSearchKey)
    .filter((key) => !nameKeys.includes(key));
}

function buildPrefixIndex(cities: CorrectedCity[], listKeys: (city: CorrectedCity) => string[]): PrefixIndex {
  const entries = cities
    .flatMap((city, cityIndex) => [...new Set(listKeys(city))].map((key) => ({ key, cityIndex })))
    .filter(({ key }) => key !== '')
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  return { keys: entries.map(({ key }) => key), cityIndices: entries.map(({ cityIndex }) => cityIndex) };
}

export function buildSearchIndexes(cities: CorrectedCity[]): CityTable['indexes'] {
  const namesInStates = new Set(cities.map(({ name, state }) => `${toSearchKey(name)}, ${state}`));
  return {
    name: buildPrefixIndex(cities, ({ name, localNames }) => [name, ...localNames].map(toSearchKey)),
    // GeoNames lists New Delhi among the names of Delhi. A name that a neighbor has now finds that neighbor only.
    alternateName: buildPrefixIndex(cities, (city) =>
      listAlternateKeys(city).filter((key) => !namesInStates.has(`${key}, ${city.state}`)),
    ),
    innerWord: buildPrefixIndex(cities, ({ name }) => splitSearchWords(name).slice(1)),
    phonetic: buildPrefixIndex(cities, ({ name, countryCode }) =>
      countryCode === 'IN' ? [toPhoneticKey(toSearchKey(name))] : [],
    ),
  };
}
