import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { openDatabase } from '@/db/database';
import { applyMigrations } from '@/db/migrate';
import { createFeedCache } from '@/feeds/cache';
import { buildRowState, findCacheRow, purgeExpiredCacheRows } from '@/feeds/cache-rows';
import { HOUR_MS } from '@/feeds/durations';
import { feedCache } from '@/feeds/tables';
import { UpstreamError } from '@/feeds/upstream';
import { createLogger } from '@/logger';
import { useTestDatabase } from '@tests/support/server';

const testDatabase = useTestDatabase();
let database;

beforeAll(async () => {
  await applyMigrations(testDatabase.url);
  database = openDatabase(testDatabase.url, createLogger({ write: () => {} }));
});
afterAll(() => database.$client.end());

/** Builds a resource whose value is the number of successful fetches. */
function buildResource({ lifetimeMs = HOUR_MS, latencyMs = 0 } = {}) {
  let fetchCount = 0;
  const fetchValue = vi.fn(async () => {
    await delay(latencyMs);
    fetchCount += 1;
    return { value: fetchCount, lifetimeMs };
  });
  return { key: randomUUID(), schema: z.number(), fetchValue };
}

function insertRow(key, state) {
  return database.insert(feedCache).values({ key, ...state });
}

test('fetches once for 1,000 concurrent readers', async () => {
  const cache = createFeedCache(database);
  const resource = buildResource();

  await Promise.all(Array.from({ length: 1000 }, () => cache.getEntry(resource)));

  expect(resource.fetchValue).toHaveBeenCalledOnce();
});

test('fetches once for concurrent readers on different instances', async () => {
  const resource = buildResource({ latencyMs: 300 });

  const entries = await Promise.all(Array.from({ length: 4 }, () => createFeedCache(database).getEntry(resource)));

  expect(entries.map((entry) => entry.value)).toEqual([1, 1, 1, 1]);
});

test('keeps the value and fetchedAt across a restart', async () => {
  const resource = buildResource();
  const expectedEntry = await createFeedCache(database).getEntry(resource);

  await expect(createFeedCache(database).getEntry(resource)).resolves.toEqual(expectedEntry);
});

test('fetches again after the lifetime that the fetch returned', async () => {
  const cache = createFeedCache(database);
  const resource = buildResource({ lifetimeMs: 20 });
  await cache.getEntry(resource);

  await delay(50);

  await expect(cache.getEntry(resource)).resolves.toMatchObject({ value: 2 });
});

test('shares one failure among concurrent readers', async () => {
  const cache = createFeedCache(database);
  const resource = buildResource();
  resource.fetchValue.mockRejectedValue(new UpstreamError('outage'));

  await Promise.allSettled(Array.from({ length: 100 }, () => cache.getEntry(resource)));

  expect(resource.fetchValue).toHaveBeenCalledOnce();
});

test('fetches again after a failure without a backoff', async () => {
  const cache = createFeedCache(database);
  const resource = buildResource();
  resource.fetchValue.mockRejectedValueOnce(new UpstreamError('outage'));
  await expect(cache.getEntry(resource)).rejects.toThrow('outage');

  await expect(cache.getEntry(resource)).resolves.toMatchObject({ value: 1 });
});

test('does not fetch on any instance during a backoff', async () => {
  const resource = buildResource();
  resource.fetchValue.mockRejectedValueOnce(new UpstreamError('quota', { backoffMs: HOUR_MS }));
  await expect(createFeedCache(database).getEntry(resource)).rejects.toThrow('quota');

  await expect(createFeedCache(database).getEntry(resource)).rejects.toThrow('backoff until');
});

test('takes over the claim of an instance that crashed', async () => {
  const resource = buildResource();
  await insertRow(resource.key, buildRowState('pending', 200));

  await expect(createFeedCache(database).getEntry(resource)).resolves.toMatchObject({ value: 1 });
});

test('replaces a row that was stored in another shape', async () => {
  const resource = buildResource();
  await insertRow(resource.key, buildRowState('ready', HOUR_MS, { count: 7 }));

  await expect(createFeedCache(database).getEntry(resource)).resolves.toMatchObject({ value: 1 });
});

test('purges expired rows only', async () => {
  await insertRow('expired', buildRowState('ready', -1, 1));
  await insertRow('current', buildRowState('ready', HOUR_MS, 1));

  await purgeExpiredCacheRows(database);

  expect(await findCacheRow(database, 'expired')).toBeUndefined();
  expect(await findCacheRow(database, 'current')).toBeDefined();
});

test.each([
  [HOUR_MS, true],
  [0, false],
])('after a backoff of %i ms starts, isBackoffActive on another instance is %s', async (durationMs, expectedResult) => {
  const key = randomUUID();

  await createFeedCache(database).startBackoff(key, durationMs);

  expect(await createFeedCache(database).isBackoffActive(key)).toBe(expectedResult);
});
