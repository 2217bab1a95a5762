import type { EventContent, RemoteVersion } from '@/domain/events';
import type { Instant } from '@/domain/time';

/** An event in Google Calendar. `version` is `null` when the event is deleted or does not exist. */
export type RemoteEvent = { id: string; version: RemoteVersion | null };

/** Either the changes since `syncToken`, or every event that ends after `timeMin`. */
export type ListQuery = { syncToken: string } | { timeMin: Instant };

/** `events` can be empty while more pages follow. Only the last page has `nextSyncToken`. */
export type RemotePage = { events: RemoteEvent[]; nextPageToken: string | null; nextSyncToken: string | null };

/** The primary calendar of one account. Each operation rejects with a RemoteCalendarError. */
export type RemoteCalendar = {
  listEvents: (query: ListQuery, pageToken: string | null) => Promise<RemotePage>;
  getEvent: (id: string) => Promise<RemoteEvent>;
  insertEvent: (id: string, content: EventContent) => Promise<RemoteEvent>;
  /** Writes the fields of `content` that differ from `base`, provided that the event is still at `base`. */
  patchEvent: (id: string, base: RemoteVersion, content: EventContent) => Promise<RemoteEvent>;
  /** Deletes the event, provided that it is still at `etag`. */
  deleteEvent: (id: string, etag: string) => Promise<RemoteEvent>;
};

export type RemoteErrorKind =
  /** No response arrived, so Google may or may not have applied the request. */
  | 'network'
  /** The user has to sign in again. */
  | 'unauthorized'
  | 'rateLimited'
  | 'unavailable'
  | 'syncTokenExpired'
  | 'notFound'
  /** The id of an insert exists already, or the etag of a patch or delete is stale. */
  | 'versionMismatch'
  /** The same request would fail again. */
  | 'rejected';

export class RemoteCalendarError extends Error {
  override readonly name = 'RemoteCalendarError';
  readonly kind: RemoteErrorKind;

  constructor(kind: RemoteErrorKind, cause?: unknown) {
    super(`Google Calendar request failed: ${kind}`, { cause });
    this.kind = kind;
  }
}

export function isRemoteError(error: unknown, kind: RemoteErrorKind): boolean {
  return error instanceof RemoteCalendarError && error.kind === kind;
}
