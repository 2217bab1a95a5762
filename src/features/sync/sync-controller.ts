import { applyMergeDecision, clearRejections, removeImportedEvents } from '@/domain/sync';
import type { GoogleAuth } from '@/platform';
import { SIGNED_OUT_SYNC_SETTINGS } from '@/stores/sync';

import { runSync, type SyncDependencies } from './run-sync';
import { createSyncScheduler, type SyncScheduler } from './sync-scheduler';
import { IDLE_STATUS } from './sync-status';

export type ConflictChoice = 'keepLocal' | 'acceptRemote';

export type SyncController = Pick<SyncScheduler, 'status' | 'requestRun' | 'cancelRun'> &
  Pick<GoogleAuth, 'signIn' | 'signOut'> & {
    /** Runs a sync whatever the last failure was, and uploads rejected changes once more. */
    syncNow: () => Promise<void>;
    resolveConflict: (eventId: string, choice: ConflictChoice) => Promise<void>;
  };

export function createSyncController(dependencies: SyncDependencies): SyncController {
  const { googleAuth, eventsStore, syncStore } = dependencies;
  const { runTransaction } = eventsStore.getState();
  const scheduler = createSyncScheduler((options) => runSync(dependencies, options));
  const getAccountEmail = (): string | null => syncStore.getState().value.googleAccountEmail;

  async function switchAccount(googleAccountEmail: string | null): Promise<void> {
    const previousEmail = getAccountEmail();
    scheduler.status.setState(IDLE_STATUS);
    if (googleAccountEmail === previousEmail) return;
    // syncToken is discarded first: an incremental listing would not return the removed events.
    await syncStore.getState().updateValue(() => ({ ...SIGNED_OUT_SYNC_SETTINGS, googleAccountEmail }));
    if (previousEmail !== null) await runTransaction((events) => removeImportedEvents(events, previousEmail));
  }

  return {
    status: scheduler.status,
    requestRun: scheduler.requestRun,
    cancelRun: scheduler.cancelRun,
    signIn: () =>
      scheduler.runBetweenSyncs(async () => {
        const result = await googleAuth.signIn();
        if (result.status === 'signedIn') {
          await switchAccount(result.accountEmail);
          void scheduler.startRun();
        }
        return result;
      }),
    signOut: () =>
      scheduler.runBetweenSyncs(async () => {
        const result = await googleAuth.signOut();
        await switchAccount(null);
        return result;
      }),
    syncNow: async () => {
      await runTransaction((events) => clearRejections(events, getAccountEmail()));
      await scheduler.startRun();
    },
    resolveConflict: async (eventId, choice) => {
      await runTransaction((events, context) => {
        const event = events.findById(eventId);
        return event?.syncState === 'conflict'
          ? applyMergeDecision(choice, event, event.conflictingVersion, context)
          : {};
      });
      void scheduler.requestRun();
    },
  };
}
