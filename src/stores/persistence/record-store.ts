import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/platform';

import { type CollectionFormat, openCollection } from './collection';

/** State changes only after the write succeeds. A failed write rejects and leaves the state as it was. */
export type RecordState<Entity> = {
  /** In no particular order. */
  records: readonly Entity[];
  unreadableCount: number;
  /** Inserts or replaces `records` atomically. */
  saveRecords: (records: readonly Entity[]) => Promise<void>;
  removeRecords: (ids: readonly string[]) => Promise<void>;
};

export type RecordStore<Entity> = StoreApi<RecordState<Entity>>;

/** Loads a small collection into a store. Writes run one at a time, in call order. */
export async function loadRecordStore<Entity>(
  storage: KeyValueStorage,
  format: CollectionFormat<Entity>,
): Promise<RecordStore<Entity>> {
  const collection = openCollection(storage, format);
  const { values, unreadableCount } = await collection.readRecords();
  const runExclusively = pLimit(1);

  return createStore<RecordState<Entity>>((set, get) => {
    const excludeRecords = (ids: readonly string[]): Entity[] =>
      get().records.filter((record) => !ids.includes(format.getId(record)));

    return {
      records: values,
      unreadableCount,
      saveRecords: (records) =>
        runExclusively(async () => {
          await collection.writeRecords(records);
          set({ records: [...excludeRecords(records.map(format.getId)), ...records] });
        }),
      removeRecords: (ids) =>
        runExclusively(async () => {
          await collection.removeRecords(ids);
          set({ records: excludeRecords(ids) });
        }),
    };
  });
}
