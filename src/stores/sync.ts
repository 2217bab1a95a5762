import { z } from 'zod';

import type { Services } from '@/platform';

import { instantCodec } from './instant-codec';
import { type DocumentStore, loadDocumentStore } from './persistence';

const syncSettingsSchema = z.object({
  /** `null` while signed out. */
  googleAccountEmail: z.string().nullable(),
  /** The end of the last run that completed. */
  lastSyncAt: instantCodec.nullable(),
  /** Google's position after the last listing that was stored in full. `null` makes the next run list everything. */
  syncToken: z.string().nullable(),
});

export type SyncSettings = z.infer<typeof syncSettingsSchema>;

export type SyncStore = DocumentStore<SyncSettings>;

export const SIGNED_OUT_SYNC_SETTINGS: SyncSettings = { googleAccountEmail: null, lastSyncAt: null, syncToken: null };

export function loadSyncStore({ storage }: Pick<Services, 'storage'>): Promise<SyncStore> {
  const defaultValue = SIGNED_OUT_SYNC_SETTINGS;
  return loadDocumentStore(storage, { key: 'sync', version: 1, schema: syncSettingsSchema, defaultValue });
}
