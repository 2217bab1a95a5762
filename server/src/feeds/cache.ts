import { LRUCache } from 'lru-cache';
import { setTimeout as delay } from 'node:timers/promises';
import type { z } from 'zod';

import type { Database } from '@/db/database';

import { buildRowState, claimCacheRow, deleteCacheRow, findCacheRow, saveCacheRow } from './cache-rows';
import { createUpstreamSignal, UpstreamError } from './upstream';

const MAX_MEMORY_ENTRY_COUNT = 2000;
const PENDING_POLL_INTERVAL_MS = 100;

export type FeedResource<Value> = {
  /** Stored in PostgreSQL, so it must not hold a provider key. It includes the provider's address. */
  key: string;
  /** Describes `value`, which must be JSON. A row that an older release stored in another shape is fetched again. */
  schema: z.ZodType<Value>;
  /** Passes `signal` to each upstream call. The lifetime can depend on the response. */
  fetchValue: (signal: AbortSignal) => Promise<{ value: Value; lifetimeMs: number }>;
};

export type CacheEntry<Value> = { value: Value; fetchedAt: Date; expiresAt: Date };

export type FeedCache = {
  /** Concurrent callers receive the same object, and must not mutate it. */
  getEntry: <Value>(resource: FeedResource<Value>) => Promise<CacheEntry<Value>>;
  /** Starts a backoff that several resources and all instances share. `key` must not be the key of a resource. */
  startBackoff: (key: string, durationMs: number) => Promise<void>;
  isBackoffActive: (key: string) => Promise<boolean>;
};

async function refreshEntry<Value>(
  database: Database,
  { key, fetchValue }: FeedResource<Value>,
  signal: AbortSignal,
): Promise<CacheEntry<Value>> {
  try {
    const { value, lifetimeMs } = await fetchValue(signal);
    const state = buildRowState('ready', lifetimeMs, value);
    await saveCacheRow(database, key, state);
    return { value, fetchedAt: state.fetchedAt, expiresAt: state.expiresAt };
  } catch (error) {
    const backoffMs = error instanceof UpstreamError ? error.backoffMs : 0;
    await saveCacheRow(database, key, buildRowState('failed', backoffMs));
    throw error;
  }
}

/** Reads `resource` through PostgreSQL. The instance that claims its row calls the provider; the others poll. */
async function loadEntry<Value>(database: Database, resource: FeedResource<Value>): Promise<CacheEntry<Value>> {
  const signal = createUpstreamSignal();
  while (!signal.aborted) {
    if (await claimCacheRow(database, resource.key)) return refreshEntry(database, resource, signal);

    const row = await findCacheRow(database, resource.key);
    if (row?.status === 'failed') {
      throw new UpstreamError(`upstream call skipped: backoff until ${row.expiresAt.toISOString()}`);
    }
    if (row?.status === 'ready') {
      const payload = resource.schema.safeParse(row.payload);
      if (payload.success) return { value: payload.data, fetchedAt: row.fetchedAt, expiresAt: row.expiresAt };
      await deleteCacheRow(database, resource.key);
    }
    await delay(PENDING_POLL_INTERVAL_MS);
  }
  throw new UpstreamError('timed out waiting for the upstream call of another instance');
}

/** Creates a read-through cache. Its memory layer coalesces concurrent reads and expires with the PostgreSQL row. */
export function createFeedCache(database: Database): FeedCache {
  const memoryCache = new LRUCache<string, CacheEntry<unknown>, FeedResource<unknown>>({
    max: MAX_MEMORY_ENTRY_COUNT,
    // Without this option, evicting a pending entry rejects its readers.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleEntry, { context: resource, options }) {
      const entry = await loadEntry(database, resource);
      // A ttl of 0 means no expiry.
      options.ttl = Math.max(1, entry.expiresAt.getTime() - Date.now());
      return entry;
    },
  });

  return {
    getEntry: <Value>(resource: FeedResource<Value>) =>
      memoryCache.forceFetch(resource.key, { context: resource }) as Promise<CacheEntry<Value>>,
    startBackoff: (key, durationMs) => saveCacheRow(database, key, buildRowState('failed', durationMs)),
    async isBackoffActive(key) {
      const row = await findCacheRow(database, key);
      return row !== undefined && row.expiresAt.getTime() > Date.now();
    },
  };
}
