import { listIntegers } from '@/domain/arrays';
import { toIsoString } from '@/domain/time';
import { findCachedResponse, loadResponseCacheStore, saveCachedResponse } from '@/stores/response-cache';
import { createMemoryStorage } from '@dev/stand-ins/storage';

function buildResponse(index, resource = 'trains/search') {
  const payload = { fetchedAt: toIsoString(0), rows: [index] };
  return { key: `key-${index}`, resource, payload, receivedAt: toIsoString(index) };
}

test('a stored response loads with its whole payload', async () => {
  const storage = createMemoryStorage();
  await saveCachedResponse(await loadResponseCacheStore({ storage }), buildResponse(1));
  expect(findCachedResponse(await loadResponseCacheStore({ storage }), 'key-1')).toEqual(buildResponse(1));
});

test('the 21st response of a resource evicts the oldest one', async () => {
  const storage = createMemoryStorage();
  const store = await loadResponseCacheStore({ storage });
  for (const index of listIntegers(1, 21)) await saveCachedResponse(store, buildResponse(index));
  expect([...storage.entries.keys()]).toEqual(listIntegers(2, 21).map((index) => `response-cache/key-${index}`));
});

test('responses of one resource do not evict those of another', async () => {
  const store = await loadResponseCacheStore({ storage: createMemoryStorage() });
  await saveCachedResponse(store, buildResponse(0, 'cricket/matches'));
  for (const index of listIntegers(1, 100)) await saveCachedResponse(store, buildResponse(index));
  expect(findCachedResponse(store, 'key-0')).toBeDefined();
});
