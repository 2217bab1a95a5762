import type { KeyValueStorage } from '@/platform';

import { createVersionedStorage, type ReadResult, type StoredFormat } from './versioned-storage';

export type CollectionFormat<Entity> = StoredFormat<Entity> & { name: string; getId: (record: Entity) => string };

export type Collection<Entity> = {
  readRecords: () => Promise<ReadResult<Entity>>;
  writeRecords: (records: readonly Entity[]) => Promise<void>;
  removeRecords: (ids: readonly string[]) => Promise<void>;
};

/** Stores each record under its own key, `<name>/<id>`. */
export function openCollection<Entity>(storage: KeyValueStorage, format: CollectionFormat<Entity>): Collection<Entity> {
  const { readValues, writeValues } = createVersionedStorage(storage, format);
  const keyPrefix = `${format.name}/`;

  return {
    readRecords: async () => readValues((await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))),
    writeRecords: (records) => writeValues(records.map((record) => [keyPrefix + format.getId(record), record])),
    removeRecords: (ids) => storage.removeMany(ids.map((id) => keyPrefix + id)),
  };
}
