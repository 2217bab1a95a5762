// The rail lookups: the provider endpoint and the cache lifetime of each.
import { z } from 'zod';

import type { CacheEntry } from '@/feeds/cache';
import type { FeedContext } from '@/feeds/context';
import { DAY_MS, HOUR_MS } from '@/feeds/durations';
import { buildUpstreamUrl, createUpstreamSignal } from '@/feeds/upstream';

import { bookingDataSchema } from './provider/booking';
import { fetchRailData, getRailApiKey } from './provider/client';
import { directTrainsDataSchema } from './provider/direct-trains';
import { stationDirectoryDataSchema } from './provider/station-directory';
import { timetableDataSchema } from './provider/timetable';
import { trainSearchDataSchema } from './provider/train-search';
import {
  type Booking,
  type DirectTrain,
  directTrainSchema,
  type Station,
  stationSchema,
  type Timetable,
  timetableSchema,
  type TrainSummary,
  trainSummarySchema,
} from './schemas';

const UNKNOWN_RESOURCE_LIFETIME_MS = HOUR_MS;
const MAX_TRAIN_RESULT_COUNT = 20;

type CachedLookup<Value> = {
  path: string;
  query?: Record<string, string>;
  dataSchema: z.ZodType<Value>;
  valueSchema: z.ZodType<Value>;
  lifetimeMs: number;
};

/** `value` is `null` when the provider does not know the train or station. */
type RailEntry<Value> = CacheEntry<Value | null>;

function getCachedEntry<Value>({ config, cache }: FeedContext, lookup: CachedLookup<Value>): Promise<RailEntry<Value>> {
  const apiKey = getRailApiKey(config);
  const url = buildUpstreamUrl(config.RAIL_API_URL, lookup.path, lookup.query);
  return cache.getEntry({
    key: url.href,
    schema: lookup.valueSchema.nullable(),
    async fetchValue(signal) {
      const value = await fetchRailData(url, apiKey, lookup.dataSchema, signal);
      return { value, lifetimeMs: value === null ? UNKNOWN_RESOURCE_LIFETIME_MS : lookup.lifetimeMs };
    },
  });
}

export function getStationDirectory(context: FeedContext): Promise<RailEntry<Station[]>> {
  return getCachedEntry(context, {
    path: '/lookup/stations',
    dataSchema: stationDirectoryDataSchema,
    valueSchema: z.array(stationSchema),
    lifetimeMs: 30 * DAY_MS,
  });
}

export function getMatchingTrains(context: FeedContext, searchText: string): Promise<RailEntry<TrainSummary[]>> {
  return getCachedEntry(context, {
    path: '/lookup/search/trains',
    query: { q: searchText.toLowerCase().replace(/\s+/g, ' '), limit: String(MAX_TRAIN_RESULT_COUNT) },
    dataSchema: trainSearchDataSchema,
    valueSchema: z.array(trainSummarySchema),
    lifetimeMs: 7 * DAY_MS,
  });
}

/** Includes the trains that serve other stations of the same two cities. */
export function getDirectTrains(
  context: FeedContext,
  { from, to, date }: { from: string; to: string; date: string },
): Promise<RailEntry<DirectTrain[]>> {
  return getCachedEntry(context, {
    path: `/trains/between/${from}/${to}`,
    query: { date, byCity: 'true' },
    dataSchema: directTrainsDataSchema,
    valueSchema: z.array(directTrainSchema),
    lifetimeMs: 12 * HOUR_MS,
  });
}

export function getTimetable(context: FeedContext, trainNumber: string): Promise<RailEntry<Timetable>> {
  return getCachedEntry(context, {
    path: `/trains/${trainNumber}`,
    query: { haltsOnly: 'true' },
    dataSchema: timetableDataSchema,
    valueSchema: timetableSchema,
    lifetimeMs: DAY_MS,
  });
}

/** Bypasses the cache: a booking is personal data. Returns `null` for an expired or unknown `pnr`. */
export function fetchBooking({ config }: FeedContext, pnr: string): Promise<Booking | null> {
  const url = buildUpstreamUrl(config.RAIL_API_URL, `/pnr/${pnr}`);
  return fetchRailData(url, getRailApiKey(config), bookingDataSchema, createUpstreamSignal());
}
