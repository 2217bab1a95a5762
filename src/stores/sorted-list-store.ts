import pLimit from 'p-limit';
import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/platform';

import { type CollectionFormat, type DocumentState, type DocumentStore, openCollection } from './persistence';

type SortedListFormat<Entity> = CollectionFormat<Entity> & { sortRecords: (records: Entity[]) => Entity[] };

/**
 * Loads a short list that is updated as one value, so its length limit holds under concurrent updates.
 * Each record has its own key, so an unreadable record does not hide the others.
 */
export async function loadSortedListStore<Entity>(
  storage: KeyValueStorage,
  format: SortedListFormat<Entity>,
): Promise<DocumentStore<Entity[]>> {
  const collection = openCollection(storage, format);
  const { values } = await collection.readRecords();
  const runExclusively = pLimit(1);

  async function writeChanges(records: Entity[], nextRecords: Entity[]): Promise<void> {
    const nextIds = nextRecords.map(format.getId);
    const changedRecords = nextRecords.filter((record) => !records.includes(record));
    const removedIds = records.map(format.getId).filter((id) => !nextIds.includes(id));
    if (changedRecords.length > 0) await collection.writeRecords(changedRecords);
    if (removedIds.length > 0) await collection.removeRecords(removedIds);
  }

  return createStore<DocumentState<Entity[]>>((set, get) => ({
    value: format.sortRecords(values),
    updateValue: (getNextValue) =>
      runExclusively(async () => {
        const value = getNextValue(get().value);
        await writeChanges(get().value, value);
        set({ value });
      }),
  }));
}
