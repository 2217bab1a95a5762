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

export type SaveContext = TransitionContext & SaveOptions;

/** `original` is the event as the editor opened it, and `fields` are the values that the user saved. */
export type EventEdit = { original: CalendarEvent; fields: EventFields };

export function buildNewEvent(fields: EventFields, context: SaveContext): CalendarEvent {
  const link = fields.syncEnabled ? createSyncLink(context.accountEmail, context) : NO_SYNC_LINK;
  return { ...fields, ...link, id: context.createId(), updatedAt: context.now, isDeleted: false };
}

/** A tombstone in the `local` state uploads nothing. It prevents the import of the copy that the user left in Google. */
function toTombstone(event: CalendarEvent, now: Instant): CalendarEvent {
  const keepsState = event.syncState === 'local' || event.syncState === 'conflict';
  const syncState = keepsState ? event.syncState : 'deletePending';
  return { ...event, syncState, isDeleted: true, isRejected: false, updatedAt: now };
}

/** Resumes the link to a copy that the user left in the same account, so that Google does not get a second one. */
function enableSync(event: CalendarEvent, context: SaveContext): CalendarEvent {
  if (hasGoogleCopy(event) && event.accountEmail === context.accountEmail) return { ...event, syncState: 'pending' };
  return { ...event, ...createSyncLink(context.accountEmail, context) };
}

/** Keeps the link, so that Google's copy is not imported as a second event. */
function suspendSync(event: CalendarEvent): CalendarEvent {
  return { ...event, syncState: 'local', conflictingVersion: null, isRejected: false };
}

function applyFields(current: CalendarEvent, { original, fields }: EventEdit, now: Instant): CalendarEvent {
  const edited = { ...current, ...fields, updatedAt: now };
  if (isSameContent(fields, original) || isSameContent(fields, current)) return { ...edited, ...getContent(current) };
  if (current.syncState === 'local' || current.syncState === 'conflict') return edited;

  const wasChangedBySync = current.syncState === 'synced' && !isSameContent(current, original);
  if (wasChangedBySync && current.remoteEtag !== null) {
    const conflictingVersion = { etag: current.remoteEtag, content: getContent(current) };
    return { ...edited, syncState: 'conflict', conflictingVersion };
  }
  return { ...edited, syncState: 'pending', isRejected: false };
}

/**
 * Applies an edit to `current`, the stored event, which a sync may have changed or removed since the editor opened.
 * Returns the edited event, followed by a tombstone when Google's copy is to be deleted.
 */
export function applyEdit(
  current: CalendarEvent | null,
  edit: EventEdit,
  context: SaveContext,
): [edited: CalendarEvent, ...tombstones: CalendarEvent[]] {
  if (current === null || current.isDeleted) return [buildNewEvent(edit.fields, context)];

  const edited = applyFields(current, edit, context.now);
  if (edited.syncEnabled === current.syncEnabled) return [edited];
  if (edited.syncEnabled) return [enableSync(edited, context)];

  const unlinked = { ...edited, ...NO_SYNC_LINK };
  if (!hasGoogleCopy(current)) return [unlinked];
  if (!context.removeFromGoogle) return [suspendSync(edited)];
  return [unlinked, { ...toTombstone(current, context.now), id: context.createId() }];
}

export function applyDelete(event: CalendarEvent, now: Instant): EventChanges {
  return hasGoogleCopy(event) ? { savedEvents: [toTombstone(event, now)] } : { removedIds: [event.id] };
}
