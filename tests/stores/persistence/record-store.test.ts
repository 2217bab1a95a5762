import { z } from 'zod';

import { loadRecordStore } from '@/stores/persistence';
import { createMemoryStorage } from '@dev/stand-ins/storage';

const FORMAT = {
  name: 'notes',
  version: 1,
  schema: z.object({ id: z.string(), text: z.string() }),
  getId: (note) => note.id,
};
const NOTE = { id: 'a', text: 'first' };
const STORED_NOTE = JSON.stringify({ version: 1, value: NOTE });

async function loadNotes(entries = {}) {
  const storage = createMemoryStorage(entries);
  return { storage, store: await loadRecordStore(storage, FORMAT) };
}

test('stores each record under its own key with the format version', async () => {
  const { storage, store } = await loadNotes();
  await store.getState().saveRecords([NOTE]);
  expect(Object.fromEntries(storage.entries)).toEqual({ 'notes/a': STORED_NOTE });
});

test('replaces the record that has the same id', async () => {
  const { store } = await loadNotes({ 'notes/a': STORED_NOTE });
  await store.getState().saveRecords([{ id: 'a', text: 'second' }]);
  expect(store.getState().records).toEqual([{ id: 'a', text: 'second' }]);
});

test('deletes the key of a removed record', async () => {
  const { storage, store } = await loadNotes({ 'notes/a': STORED_NOTE });
  await store.getState().removeRecords(['a']);
  expect(storage.entries.size).toBe(0);
});

test.each([
  ['invalid JSON', '{"version":1,'],
  ['a schema mismatch', JSON.stringify({ version: 1, value: { id: 'b' } })],
  ['an unknown version', JSON.stringify({ version: 2, value: { id: 'b', text: 'newer' } })],
])('loads the other records when one has %s', async (_, text) => {
  const { store } = await loadNotes({ 'notes/b': text, 'notes/a': STORED_NOTE });
  expect(store.getState()).toMatchObject({ records: [NOTE], unreadableCount: 1 });
});

test('keeps unreadable text when its key is written again', async () => {
  const { storage, store } = await loadNotes({ 'notes/a': 'truncated' });
  await store.getState().saveRecords([NOTE]);
  expect([...storage.entries.values()]).toEqual([STORED_NOTE, 'truncated']);
});

test('leaves the state unchanged when a write fails', async () => {
  const { storage, store } = await loadNotes();
  storage.setFailure('write');
  await expect(store.getState().saveRecords([NOTE])).rejects.toThrow('storage write failed');
  expect(store.getState().records).toEqual([]);
});

test('does not write a record that the next load would reject', async () => {
  const { storage, store } = await loadNotes();
  await expect(store.getState().saveRecords([{ id: 'a', text: 5 }])).rejects.toThrow('expected string');
  expect(storage.entries.size).toBe(0);
});
