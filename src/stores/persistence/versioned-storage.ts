import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '@/platform';

export type StoredFormat<Value> = { version: number; schema: z.ZodType<Value> };

export type ReadResult<Value> = { values: Value[]; unreadableCount: number };

export type VersionedStorage<Value> = {
  /** Skips missing keys and counts the values that do not parse. Rejects when the storage itself fails. */
  readValues: (keys: string[]) => Promise<ReadResult<Value>>;
  /** Writes `[key, value]` entries atomically. Rejects, without writing, when a value does not match the schema. */
  writeValues: (entries: [string, Value][]) => Promise<void>;
};

/**
 * Stores values as `{ version, value }` JSON. Text that does not parse is never lost: it stays under its key, and a
 * later write to that key moves it to `unreadable/<key>/<uuid>` in the same transaction.
 */
export function createVersionedStorage<Value>(
  storage: KeyValueStorage,
  { version, schema }: StoredFormat<Value>,
): VersionedStorage<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const unreadableTexts = new Map<string, string>();

  async function readValues(keys: string[]): Promise<ReadResult<Value>> {
    const values: Value[] = [];
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      if (text === null) continue;
      try {
        values.push(envelopeSchema.parse(JSON.parse(text)).value);
      } catch {
        unreadableTexts.set(key, text);
      }
    }
    return { values, unreadableCount: unreadableTexts.size };
  }

  async function writeValues(entries: [string, Value][]): Promise<void> {
    const texts: Record<string, string> = {};
    for (const [key, value] of entries) {
      texts[key] = JSON.stringify({ version, value: schema.encode(value) });
      const unreadableText = unreadableTexts.get(key);
      if (unreadableText !== undefined) texts[`unreadable/${key}/${createUuid()}`] = unreadableText;
    }
    await storage.setMany(texts);
    entries.forEach(([key]) => unreadableTexts.delete(key));
  }

  return { readValues, writeValues };
}
