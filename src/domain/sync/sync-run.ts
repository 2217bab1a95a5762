import { type EventChanges, type EventQueries, getDateSpan, type RunTransaction } from '@/domain/events';
import { type Instant, MAX_DATE } from '@/domain/time';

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
      // An endless series can have occurrences after the last date that the app shows.
      if (version === null || getDateSpan(version.content, 'UTC').firstDate > MAX_DATE) return {};
      return { savedEvents: [buildImportedEvent({ accountEmail, remoteId }, version, context)] };
    });
    return {
      savedEvents: changes.flatMap(({ savedEvents = [] }) => savedEvents),
      removedIds: changes.flatMap(({ removedIds = [] }) => removedIds),
    };
  });
}
