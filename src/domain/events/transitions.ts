import type { Instant } from '@/domain/time';

import { getContent, isSameContent } from './content';
import type { CalendarEvent, EventFields, TransitionContext } from './event';
import type { EventChanges } from './event-index';
import { createSyncLink, hasGoogleCopy, NO_SYNC_LINK } from './sync-link';

export type SaveOptions = {
  /** The signed-in Google account. It is required when the save turns `syncEnabled` on. */
  accountEmail: string | null;
  /** Whether a save that turns `syncEnabled` off also deletes Google's copy. */
  removeFromGoogle?: boolean;
};

type SaveContext = TransitionContext & SaveOptions;

/** `original` is the event as the editor opened it, and `fields` are the values that the user saved. */
type EventEdit = { original: CalendarEvent; fields: EventFields };

export function buildNewEvent(fields: EventFields, context: SaveContext): CalendarEvent {
  const link = fields.syncEnabled ? createSyncLink(context.accountEmail, context) : NO_SYNC_LINK;
  return { ...fields, ...link, id: context.createId(), updatedAt: context.now, isDeleted: false };
}

/** A conflict stays a conflict, because the user has not seen the version that the delete would remove. */
function requestRemoteDelete(event: CalendarEvent): CalendarEvent {
  return event.syncState === 'conflict' ? event : { ...event, syncState: 'deletePending', isRejected: false };
}

/** A tombstone in the `local` state uploads nothing. It prevents the import of the copy that the user left in Google. */
function toTombstone(event: CalendarEvent, now: Instant): CalendarEvent {
  const tombstone = { ...event, isDeleted: true, updatedAt: now };
  return event.syncState === 'local' ? tombstone : requestRemoteDelete(tombstone);
}

/** Resumes the link to a copy that the user left in the same account, so that Google does not get a second one. */
function enableSync(event: CalendarEvent, context: SaveContext): CalendarEvent {
  const canResume = hasGoogleCopy(event) && event.accountEmail === context.accountEmail;
  if (!canResume) return { ...event, ...createSyncLink(context.accountEmail, context) };
  return event.syncState === 'conflict' ? event : { ...event, syncState: 'pending' };
}

/** The link stays while Google has a copy, so that the copy is not imported as a second event. */
function disableSync(event: CalendarEvent, { removeFromGoogle }: SaveOptions): CalendarEvent {
  if (!hasGoogleCopy(event)) return { ...event, ...NO_SYNC_LINK };
  if (removeFromGoogle) return requestRemoteDelete(event);
  return { ...event, syncState: 'local', conflictingVersion: null, isRejected: false };
}

/** Turns a change that a sync made after the editor opened into a conflict, because the user has not seen it. */
function markUnseenChange(current: CalendarEvent, original: CalendarEvent): CalendarEvent {
  if (current.syncState !== 'synced' || current.remoteEtag === null || isSameContent(current, original)) return current;
  return {
    ...current,
    syncState: 'conflict',
    conflictingVersion: { etag: current.remoteEtag, content: getContent(current) },
    remoteEtag: original.remoteEtag ?? current.remoteEtag,
    remoteContent: getContent(original),
  };
}

function applyFields(current: CalendarEvent, { original, fields }: EventEdit, now: Instant): CalendarEvent {
  if (isSameContent(fields, original) || isSameContent(fields, current)) {
    return { ...current, ...fields, ...getContent(current), updatedAt: now };
  }
  const edited = { ...markUnseenChange(current, original), ...fields, updatedAt: now, isRejected: false };
  return edited.syncState === 'synced' ? { ...edited, syncState: 'pending' } : edited;
}

/** Applies an edit to `current`, the stored event, which a sync may have changed or removed since the editor opened. */
export function applyEdit(current: CalendarEvent | null, edit: EventEdit, context: SaveContext): CalendarEvent {
  if (current === null || current.isDeleted) return buildNewEvent(edit.fields, context);

  const edited = applyFields(current, edit, context.now);
  if (edited.syncEnabled === current.syncEnabled) return edited;
  return edited.syncEnabled ? enableSync(edited, context) : disableSync(edited, context);
}

/** Deletes `current`, the stored event. `original` is the event as the editor opened it. */
export function applyDelete(current: CalendarEvent, original: CalendarEvent, now: Instant): EventChanges {
  if (!hasGoogleCopy(current)) return { removedIds: [current.id] };
  return { savedEvents: [toTombstone(markUnseenChange(current, original), now)] };
}
