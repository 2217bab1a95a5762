import { z } from 'zod';

import type { Services } from '@/platform';

import { loadRecordStore, type RecordStore } from './persistence';

/** The limit is for each resource, so that typing train searches cannot evict the scores or a journey. */
const MAX_RESOURCE_RESPONSE_COUNT = 20;

const cachedResponseSchema = z.object({
  key: z.string(),
  /** The kind of response, such as `trains/search`. */
  resource: z.string(),
  /** The response body. Its `fetchedAt` is the time of the server's upstream call. */
  payload: z.looseObject({ fetchedAt: z.iso.datetime() }),
  receivedAt: z.iso.datetime(),
});

type CachedResponse = z.infer<typeof cachedResponseSchema>;

export type ResponseCacheStore = RecordStore<CachedResponse>;

export function loadResponseCacheStore({ storage }: Pick<Services, 'storage'>): Promise<ResponseCacheStore> {
  return loadRecordStore(storage, {
    name: 'response-cache',
    // `payload` is not validated in full, so a change to a response's shape needs a new version.
    version: 1,
    schema: cachedResponseSchema,
    getId: (response) => response.key,
  });
}

export function findCachedResponse(store: ResponseCacheStore, key: string): CachedResponse | undefined {
  return store.getState().records.find((response) => response.key === key);
}

/** Stores `response` and evicts the oldest responses of its resource beyond MAX_RESOURCE_RESPONSE_COUNT. */
export async function saveCachedResponse(store: ResponseCacheStore, response: CachedResponse): Promise<void> {
  await store.getState().saveRecords([response]);
  const { records, removeRecords } = store.getState();
  const newestFirst = records
    .filter(({ resource }) => resource === response.resource)
    .sort((first, second) => Date.parse(second.receivedAt) - Date.parse(first.receivedAt));
  const evictedKeys = newestFirst.slice(MAX_RESOURCE_RESPONSE_COUNT).map(({ key }) => key);
  if (evictedKeys.length > 0) await removeRecords(evictedKeys);
}
