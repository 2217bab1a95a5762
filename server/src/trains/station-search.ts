import type { Station } from './schemas';
import { CURRENT_CODES_BY_RETIRED_CODE, MAJOR_CITIES } from './station-aliases';

const MAX_RESULT_COUNT = 20;

const CITY_NAMES_BY_CODE = new Map(
  MAJOR_CITIES.flatMap(({ stationCodes, names }) => stationCodes.map((code) => [code, names] as const)),
);
const RANKS_BY_CODE = new Map([...CITY_NAMES_BY_CODE.keys()].map((code, rank) => [code, rank]));

/** Each word of `searchText` follows a space, so `includes(' del')` is a word prefix match. */
type IndexEntry = { station: Station; searchText: string };

/** `entries` is in ranking order. `entriesByCode` also maps each retired code to its successor's entry. */
type StationIndex = { entries: IndexEntry[]; entriesByCode: Map<string, IndexEntry> };

/** The feed cache returns the same array until the directory expires, so each directory is indexed once. */
const indexesByDirectory = new WeakMap<Station[], StationIndex>();

function splitWords(text: string): string[] {
  const comparableText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();
  return comparableText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function buildSearchText({ code, name }: Station): string {
  return ` ${splitWords(`${code} ${name} ${CITY_NAMES_BY_CODE.get(code) ?? ''}`).join(' ')}`;
}

function getRank({ code }: Station): number {
  return RANKS_BY_CODE.get(code) ?? RANKS_BY_CODE.size;
}

function buildIndex(directory: Station[]): StationIndex {
  const entries = directory
    .toSorted((first, second) => getRank(first) - getRank(second) || first.name.length - second.name.length)
    .map((station) => ({ station, searchText: buildSearchText(station) }));
  const entriesByCode = new Map(entries.map((entry) => [entry.station.code, entry]));

  for (const [retiredCode, currentCode] of CURRENT_CODES_BY_RETIRED_CODE) {
    const currentEntry = entriesByCode.get(currentCode);
    if (currentEntry === undefined) continue;
    currentEntry.searchText += entriesByCode.get(retiredCode)?.searchText ?? '';
    entriesByCode.set(retiredCode, currentEntry);
  }
  return { entries: entries.filter((entry) => entriesByCode.get(entry.station.code) === entry), entriesByCode };
}

function getIndex(directory: Station[]): StationIndex {
  const index = indexesByDirectory.get(directory) ?? buildIndex(directory);
  indexesByDirectory.set(directory, index);
  return index;
}

/**
 * Returns the stations in which each word of `query` starts a word of the code, the name or the city.
 * An exact code comes first, then the stations of major cities, then the shortest names.
 */
export function searchStations(directory: Station[], query: string): Station[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const prefixes = words.map((word) => ` ${word}`);
  const { entries, entriesByCode } = getIndex(directory);

  const codeMatch = entriesByCode.get(words.join(' ').toUpperCase());
  const stations = new Set(codeMatch ? [codeMatch.station] : []);
  for (const { station, searchText } of entries) {
    if (stations.size === MAX_RESULT_COUNT) break;
    if (prefixes.every((prefix) => searchText.includes(prefix))) stations.add(station);
  }
  return [...stations];
}
