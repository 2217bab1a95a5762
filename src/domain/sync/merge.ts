import {
  type CalendarEvent,
  createSyncLink,
  type EventChanges,
  needsGoogleCopy,
  NO_SYNC_LINK,
  type RemoteVersion,
  type TransitionContext,
} from '@/domain/events';

import type { MergeDecision } from './merge-decision';

function rebaseEvent(event: CalendarEvent, { etag, content }: RemoteVersion): CalendarEvent {
  return {
    ...event,
    remoteEtag: etag,
    remoteContent: content,
    sentContent: null,
    conflictingVersion: null,
    isRejected: false,
  };
}

function acceptRemote(local: CalendarEvent, remote: RemoteVersion, { now }: TransitionContext): CalendarEvent {
  return {
    ...rebaseEvent(local, remote),
    ...remote.content,
    syncEnabled: true,
    syncState: 'synced',
    isDeleted: false,
    updatedAt: now,
  };
}

function keepLocal(local: CalendarEvent, remote: RemoteVersion | null, context: TransitionContext): CalendarEvent {
  if (remote === null) {
    const link = local.syncEnabled ? createSyncLink(local.accountEmail, context) : NO_SYNC_LINK;
    return { ...local, ...link };
  }
  if (local.syncState === 'local') return rebaseEvent(local, remote);
  return { ...rebaseEvent(local, remote), syncState: needsGoogleCopy(local) ? 'pending' : 'deletePending' };
}

/** Returns the changes that carry out `decision`, whether the merge rules or the user made it. */
export function applyMergeDecision(
  decision: MergeDecision,
  local: CalendarEvent,
  remote: RemoteVersion | null,
  context: TransitionContext,
): EventChanges {
  switch (decision) {
    case 'ignore':
      return {};
    case 'acceptRemote':
      return remote === null ? { removedIds: [local.id] } : { savedEvents: [acceptRemote(local, remote, context)] };
    case 'keepLocal':
      return { savedEvents: [keepLocal(local, remote, context)] };
    case 'conflict':
      return { savedEvents: [{ ...local, syncState: 'conflict', conflictingVersion: remote, isRejected: false }] };
  }
}

/** An imported event has no reminder in the app, because Google already notifies the user. */
export function buildImportedEvent(
  link: { accountEmail: string; remoteId: string },
  { etag, content }: RemoteVersion,
  { createId, now }: TransitionContext,
): CalendarEvent {
  return {
    ...NO_SYNC_LINK,
    ...link,
    ...content,
    id: createId(),
    updatedAt: now,
    isDeleted: false,
    reminderMinutes: null,
    syncEnabled: true,
    syncState: 'synced',
    remoteEtag: etag,
    remoteContent: content,
    isImported: true,
  };
}
