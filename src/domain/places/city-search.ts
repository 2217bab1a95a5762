import { getItem, listIntegers } from '@/domain/arrays';

import { type City, type CityTable, getCity } from './city-table';
import type { Locality } from './place';
import { findByPrefix } from './prefix-index';
import { splitSearchWords, toPhoneticKey, toSearchKey } from './search-key';

const MAX_RESULT_COUNT = 30;
const MAX_WORD_COUNT = 12;

/** Cities that match equally well. The score of each is its weight multiplied by `quality`. */
type MatchGroup = { cityIndices: number[]; quality: number };

function findMatchGroups({ indexes }: CityTable, nameKey: string): MatchGroup[] {
  const name = findByPrefix(indexes.name, nameKey);
  const alternateName = findByPrefix(indexes.alternateName, nameKey);
  const innerWord = findByPrefix(indexes.innerWord, nameKey);
  const phonetic = findByPrefix(indexes.phonetic, toPhoneticKey(nameKey));
  // One to three letters are more often the start of a name than a whole one.
  const exactFactor = nameKey.length > 3 ? 200 : 10;
  return [
    { cityIndices: name.exact, quality: exactFactor },
    { cityIndices: name.partial, quality: 1 },
    { cityIndices: alternateName.exact, quality: 0.1 * exactFactor },
    { cityIndices: alternateName.partial, quality: 0.1 },
    { cityIndices: innerWord.exact, quality: 0.5 },
    { cityIndices: innerWord.partial, quality: 0.05 },
    { cityIndices: phonetic.exact, quality: 0.005 * exactFactor },
    { cityIndices: phonetic.partial, quality: 0.005 },
  ];
}

/** Returns whether each of `areaWords` starts a word of the city's district, state or country. */
function isInArea({ cities, states, districts }: CityTable, cityIndex: number, areaWords: string[]): boolean {
  const stateText = getItem(states.searchTexts, getItem(cities.stateIndices, cityIndex));
  const districtText = getItem(districts.searchTexts, getItem(cities.districtIndices, cityIndex));
  return areaWords.every((word) => stateText.includes(` ${word}`) || districtText.includes(` ${word}`));
}

/** Returns the cities of a group that can reach the results. A lower index means a higher weight. */
function selectCandidates(table: CityTable, cityIndices: number[], areaWords: string[]): Set<number> {
  const candidates = new Set<number>();
  for (const cityIndex of new Uint32Array(cityIndices).sort()) {
    if (isInArea(table, cityIndex, areaWords)) candidates.add(cityIndex);
    if (candidates.size === MAX_RESULT_COUNT) break;
  }
  return candidates;
}

/**
 * Returns the best matches of `query`, which is the start of a current, old or native-script name, optionally followed
 * by a district, state or country: "Bombay", "சென்னை", "Aurangabad Bihar".
 */
export function searchCities(table: CityTable, query: string): City[] {
  const words = splitSearchWords(query).slice(0, MAX_WORD_COUNT);
  const scores = new Map<number, number>();
  for (const nameWordCount of listIntegers(1, words.length)) {
    const areaWords = words.slice(nameWordCount);
    // "San J" means San Jose before it means a San… in Jharkhand.
    const areaFactor = areaWords.length === 0 ? 1 : 0.001;
    for (const { cityIndices, quality } of findMatchGroups(table, words.slice(0, nameWordCount).join(''))) {
      for (const cityIndex of selectCandidates(table, cityIndices, areaWords)) {
        const score = getItem(table.cities.weights, cityIndex) * quality * areaFactor;
        scores.set(cityIndex, Math.max(score, scores.get(cityIndex) ?? 0));
      }
    }
  }
  return [...scores]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(([cityIndex]) => getCity(table, cityIndex));
}

/** Returns the `localities` that were entered by coordinates and whose name contains `query`. */
export function searchCustomLocalities(localities: Locality[], query: string): Locality[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return [];
  return localities.filter(({ area, name }) => area === null && toSearchKey(name).includes(queryKey));
}
