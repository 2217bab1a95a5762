import type { CalendarEvent, SyncLink, TransitionContext } from './event';

export const NO_SYNC_LINK: SyncLink = {
  syncState: 'local',
  accountEmail: null,
  remoteId: null,
  remoteEtag: null,
  remoteContent: null,
  sentContent: null,
  conflictingVersion: null,
  isRejected: false,
  isImported: false,
};

/** Creates the link of an event that is yet to be inserted. Google never frees an id, so each link has a new one. */
export function createSyncLink(accountEmail: string | null, { createId }: TransitionContext): SyncLink {
  if (accountEmail === null) throw new Error('accountEmail must not be null when syncEnabled is turned on');
  // Google accepts the characters 0-9 and a-v, which a UUID without hyphens satisfies.
  return { ...NO_SYNC_LINK, syncState: 'pending', accountEmail, remoteId: createId().replaceAll('-', '') };
}

/** Returns whether Google has a copy of the event, or may have one because an insert has no response yet. */
export function hasGoogleCopy(link: SyncLink): boolean {
  if (link.syncState === 'conflict') return link.conflictingVersion !== null;
  return link.remoteEtag !== null || link.sentContent !== null;
}

/** Returns whether the event belongs in Google. If not, its unsent change is the deletion of the copy. */
export function needsGoogleCopy({ syncEnabled, isDeleted }: CalendarEvent): boolean {
  return syncEnabled && !isDeleted;
}
