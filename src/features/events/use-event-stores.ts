import { useStore } from 'zustand';

import type { EventQueries } from '@/domain/events';
import { useStores } from '@/stores';

export function useEvents(): EventQueries {
  return useStore(useStores().events, (state) => state.events);
}

/** Returns the signed-in Google account, or `null` while signed out. */
export function useAccountEmail(): string | null {
  return useStore(useStores().sync, (state) => state.value.googleAccountEmail);
}
