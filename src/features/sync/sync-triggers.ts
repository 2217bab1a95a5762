import { type Connectivity, subscribeToForeground } from '@/platform';
import type { EventsStore } from '@/stores/events';

import type { SyncController } from './sync-controller';

/** Requests a run now, after each save, on reconnect and on return to the foreground. Returns the stop function. */
export function startSyncTriggers(
  controller: SyncController,
  eventsStore: EventsStore,
  connectivity: Connectivity,
): () => void {
  const requestRun = (): void => void controller.requestRun();
  const unsubscribeFunctions = [
    subscribeToForeground(requestRun),
    connectivity.subscribe((isOnline) => {
      if (isOnline) requestRun();
    }),
    eventsStore.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount) requestRun();
    }),
  ];
  requestRun();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    controller.cancelRun();
  };
}
