import type { EventChanges, EventQueries, RunTransaction } from '@/domain/events';
import type { Instant } from '@/domain/time';

import { applyMergeDecision, buildImportedEvent } from './merge';
import { decideMerge } from './merge-decision';
import type { RemoteCalendar, RemoteEvent } from './remote-calendar';

export type SyncProgress =
  { phase: 'pull'; eventCount: number } | { phase: 'push'; completedCount: number; totalCount: number };

/** The inputs of one run: a pull, then a push. */
export type SyncRun = {
  accountEmail: string;
  startedAt: Instant;
  calendar: RemoteCalendar;
  getEvents: () => EventQueries;
  runTransaction: RunTransaction;
  reportProgress: (progress: SyncProgress) => void;
};

/** Merges `remoteEvents`, whose ids must be distinct, into the stored events in one transaction. */
export async function mergeRemoteEvents(
  { accountEmail, runTransaction }: SyncRun,
  remoteEvents: readonly RemoteEvent[],
  decide = decideMerge,
): Promise<void> {
  await runTransaction((events, context) => {
    const changes = remoteEvents.map(({ id: remoteId, version }): EventChanges => {
      const local = events.findByRemoteId(accountEmail, remoteId);
      if (local !== null) return applyMergeDecision(decide(local, version), local, version, context);
      return version === null
        ? {}
        : { savedEvents: [buildImportedEvent({ accountEmail, remoteId }, version, context)] };
    });
    return {
      savedEvents: changes.flatMap(({ savedEvents = [] }) => savedEvents),
      removedIds: changes.flatMap(({ removedIds = [] }) => removedIds),
    };
  });
}
