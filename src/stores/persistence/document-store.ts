import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/platform';

import { createVersionedStorage, type StoredFormat } from './versioned-storage';

export type DocumentFormat<Value> = StoredFormat<Value> & { key: string; defaultValue: Value };

/** State changes only after the write succeeds. A failed write rejects and leaves the state as it was. */
export type DocumentState<Value> = {
  value: Value;
  updateValue: (getNextValue: (currentValue: Value) => Value) => Promise<void>;
};

export type DocumentStore<Value> = StoreApi<DocumentState<Value>>;

/** Loads the single value under `format.key` into a store. Writes run one at a time, in call order. */
export async function loadDocumentStore<Value>(
  storage: KeyValueStorage,
  format: DocumentFormat<Value>,
): Promise<DocumentStore<Value>> {
  const { readValues, writeValues } = createVersionedStorage(storage, format);
  const [initialValue = format.defaultValue] = (await readValues([format.key])).values;
  const runExclusively = pLimit(1);

  return createStore<DocumentState<Value>>((set, get) => ({
    value: initialValue,
    updateValue: (getNextValue) =>
      runExclusively(async () => {
        const value = getNextValue(get().value);
        await writeValues([[format.key, value]]);
        set({ value });
      }),
  }));
}
