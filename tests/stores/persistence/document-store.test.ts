import { z } from 'zod';

import { loadDocumentStore } from '@/stores/persistence';
import { createMemoryStorage } from '@dev/stand-ins/storage';

const FORMAT = { key: 'counter', version: 1, schema: z.number(), defaultValue: 0 };

test('applies concurrent updates in sequence', async () => {
  const storage = createMemoryStorage();
  const { updateValue } = (await loadDocumentStore(storage, FORMAT)).getState();
  await Promise.all([updateValue((count) => count + 1), updateValue((count) => count * 10)]);
  expect((await loadDocumentStore(storage, FORMAT)).getState().value).toBe(10);
});

test('uses the default value without overwriting unreadable text', async () => {
  const storage = createMemoryStorage({ counter: 'truncated' });
  const store = await loadDocumentStore(storage, FORMAT);
  expect(store.getState().value).toBe(0);
  expect(storage.entries.get('counter')).toBe('truncated');
});

test('rejects instead of using the default value when the read fails', async () => {
  const storage = createMemoryStorage();
  storage.setFailure('read');
  await expect(loadDocumentStore(storage, FORMAT)).rejects.toThrow('storage read failed');
});
