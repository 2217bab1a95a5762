import { z } from 'zod';

import { normalizeSearchText } from '@/domain/text';

import { type Station, stationSchema } from './stations';
import { type Train, trainSchema } from './timetable';

export const MIN_TRAIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 60;
const MAX_RECENT_SEARCH_COUNT = 6;

const stationPairSchema = z.object({ from: stationSchema, to: stationSchema });

/** Both lists are newest first. */
export const recentSearchesSchema = z.object({
  stationPairs: z.array(stationPairSchema),
  trains: z.array(trainSchema),
});

export type StationPair = z.infer<typeof stationPairSchema>;
export type RecentSearches = z.infer<typeof recentSearchesSchema>;

/** Returns `text` in the form and length that the train and station searches accept. */
export function toRailQuery(text: string): string {
  return Array.from(normalizeSearchText(text)).slice(0, MAX_QUERY_LENGTH).join('');
}

export function addRecentStationPair(searches: RecentSearches, { from, to }: StationPair): RecentSearches {
  const otherPairs = searches.stationPairs.filter((pair) => pair.from.code !== from.code || pair.to.code !== to.code);
  return { ...searches, stationPairs: [{ from, to }, ...otherPairs].slice(0, MAX_RECENT_SEARCH_COUNT) };
}

export function addRecentTrain(searches: RecentSearches, { number, name }: Train): RecentSearches {
  const otherTrains = searches.trains.filter((train) => train.number !== number);
  return { ...searches, trains: [{ number, name }, ...otherTrains].slice(0, MAX_RECENT_SEARCH_COUNT) };
}

/** Returns each station of `stationPairs` once, in their order. */
export function listDistinctStations(stationPairs: StationPair[]): Station[] {
  const stations = stationPairs.flatMap(({ from, to }) => [from, to]);
  return [...new Map(stations.map((station) => [station.code, station])).values()];
}
