import { listIntegers } from '@/domain/arrays';
import { toIsoString } from '@/domain/time';
import { findCachedResponse, loadResponseCacheStore, saveCachedResponse } from '@/stores/response-cache';
import { createMemoryStorage } from '@dev/stand-ins/storage';

function buildResponse(index) {
  return { key: `key-${index}`, payload: { fetchedAt: toIsoString(0), rows: [index] }, receivedAt: toIsoString(index) };
}

test('a stored response loads with its whole payload', async () => {
  const storage = createMemoryStorage();
  await saveCachedResponse(await loadResponseCacheStore({ storage }), buildResponse(1));
  expect(findCachedResponse(await loadResponseCacheStore({ storage }), 'key-1')).toEqual(buildResponse(1));
});

test('the 61st response evicts the oldest one', async () => {
  const storage = createMemoryStorage();
  const store = await loadResponseCacheStore({ storage });
  for (const index of listIntegers(1, 61)) await saveCachedResponse(store, buildResponse(index));
  expect([...storage.entries.keys()]).toEqual(listIntegers(2, 61).map((index) => `response-cache/key-${index}`));
});
