import { useStore } from 'zustand';

import type { EventQueries } from '@/domain/events';
import { useStores } from '@/stores';

export function useEvents(): EventQueries {
  return useStore(useStores().events, (state) => state.events);
}
