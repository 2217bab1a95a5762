import { z } from 'zod';

import { normalizeSearchText } from '@/domain/text';
import type { IsoDate } from '@/domain/time';

import { type Station, stationSchema } from './stations';
import { type Train, trainSchema } from './timetable';

export const MIN_TRAIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 60;
const MAX_RECENT_SEARCH_COUNT = 6;
const TRAIN_NUMBER = /\b\d{5}\b/;

export const journeySearchSchema = z
  .object({ from: stationSchema, to: stationSchema, date: z.iso.date() })
  .refine(({ from, to }) => from.code !== to.code);

/** Both lists are newest first. */
export const recentSearchesSchema = z.object({
  journeys: z.array(journeySearchSchema),
  trains: z.array(trainSchema),
});

export type JourneySearch = z.infer<typeof journeySearchSchema>;
export type JourneySearchDraft = { from: Station | null; to: Station | null; date: IsoDate };
export type RecentSearches = z.infer<typeof recentSearchesSchema>;

/** Returns `text` in the form and length that the train and station searches accept. */
export function toRailQuery(text: string): string {
  return Array.from(normalizeSearchText(text)).slice(0, MAX_QUERY_LENGTH).join('');
}

/** Reduces a `query` with a whole train number, such as "12951 rajdhani" or "129 51", to that number. */
export function toTrainQuery(query: string): string {
  const joinedDigitsQuery = query.replace(/(\d) (?=\d)/g, '$1');
  return TRAIN_NUMBER.exec(query)?.[0] ?? TRAIN_NUMBER.exec(joinedDigitsQuery)?.[0] ?? query;
}

/** Puts `search` first, replacing an earlier search between the same stations. */
export function addRecentJourney(searches: RecentSearches, search: JourneySearch): RecentSearches {
  const others = searches.journeys.filter(
    ({ from, to }) => from.code !== search.from.code || to.code !== search.to.code,
  );
  return { ...searches, journeys: [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
}

export function addRecentTrain(searches: RecentSearches, { number, name }: Train): RecentSearches {
  const others = searches.trains.filter((train) => train.number !== number);
  return { ...searches, trains: [{ number, name }, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
}

/** Returns each station of `journeys` once, in their order. */
export function listDistinctStations(journeys: JourneySearch[]): Station[] {
  const stations = journeys.flatMap(({ from, to }) => [from, to]);
  return [...new Map(stations.map((station) => [station.code, station])).values()];
}
