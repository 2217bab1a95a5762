import type { KeyValueStorage } from '@/platform';

export type MemoryStorage = KeyValueStorage & {
  entries: Map<string, string>;
  /** Makes every later operation of that kind reject. `null` restores normal operation. */
  setFailure: (operation: 'read' | 'write' | null) => void;
};

/** Calls `onWrite` with all entries after each write. */
export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
  onWrite?: (entries: Map<string, string>) => void,
): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  let failingOperation: 'read' | 'write' | null = null;

  function runOperation<Result>(operation: 'read' | 'write', run: () => Result): Promise<Result> {
    if (operation === failingOperation) return Promise.reject(new Error(`storage ${operation} failed`));
    const result = run();
    if (operation === 'write') onWrite?.(entries);
    return Promise.resolve(result);
  }

  return {
    entries,
    setFailure: (operation) => {
      failingOperation = operation;
    },
    getAllKeys: () => runOperation('read', () => [...entries.keys()]),
    getMany: (keys) =>
      runOperation('read', () => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]))),
    setMany: (texts) =>
      runOperation('write', () => Object.entries(texts).forEach(([key, text]) => entries.set(key, text))),
    removeMany: (keys) => runOperation('write', () => keys.forEach((key) => entries.delete(key))),
  };
}
