import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { summarizeUnsyncedEvents, type UnsyncedSummary } from '@/domain/sync';
import { useStores } from '@/stores';

import type { SyncController } from './sync-controller';

export const SyncContext = createContext<SyncController | null>(null);

/** Returns `null` in a build without Google client ids. */
export function useSyncController(): SyncController | null {
  return use(SyncContext);
}

/** Returns the signed-in Google account, or `null` while signed out. */
export function useAccountEmail(): string | null {
  return useStore(useStores().sync, (state) => state.value.googleAccountEmail);
}

export function useUnsyncedSummary(): UnsyncedSummary {
  const events = useStore(useStores().events, (state) => state.events);
  const accountEmail = useAccountEmail();
  return useMemo(() => summarizeUnsyncedEvents(events, accountEmail), [events, accountEmail]);
}
