import { type CalendarEvent, isSameContent, needsGoogleCopy, type RemoteVersion } from '@/domain/events';

export type MergeDecision =
  | 'ignore'
  /** Replace the local content with Google's. */
  | 'acceptRemote'
  /** Keep the local content, and upload it on top of Google's version. */
  | 'keepLocal'
  /** Keep both versions until the user picks one. */
  | 'conflict';

function decideRemoteDelete(local: CalendarEvent): MergeDecision {
  if (local.isDeleted || local.syncState === 'synced') return 'acceptRemote';
  return local.syncEnabled ? 'conflict' : 'keepLocal';
}

function decideRemoteEdit(local: CalendarEvent, remote: RemoteVersion): MergeDecision {
  if (local.syncState === 'local' || remote.etag === local.remoteEtag) return 'ignore';
  if (local.syncState === 'synced') return 'acceptRemote';
  if (needsGoogleCopy(local) && isSameContent(remote.content, local)) return 'acceptRemote';
  if (local.syncState === 'conflict') return 'conflict';

  // The etag also changes with fields that the app does not store, such as a guest's reply.
  const isContentUnchanged = isSameContent(remote.content, local.remoteContent);
  const isOwnUpload = isSameContent(remote.content, local.sentContent);
  return isContentUnchanged || isOwnUpload ? 'keepLocal' : 'conflict';
}

/** Decides between an event and the current version of its Google copy. `remote` is `null` for a deleted copy. */
export function decideMerge(local: CalendarEvent, remote: RemoteVersion | null): MergeDecision {
  return remote === null ? decideRemoteDelete(local) : decideRemoteEdit(local, remote);
}

/** Decides between an event and the response to its upload. The user may have edited the event in the meantime. */
export function decideUploadMerge(local: CalendarEvent, remote: RemoteVersion | null): MergeDecision {
  if (remote === null) return decideRemoteDelete(local);
  return local.syncState === 'pending' && isSameContent(local, local.sentContent) ? 'acceptRemote' : 'keepLocal';
}
