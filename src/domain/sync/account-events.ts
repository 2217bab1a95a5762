import type { CalendarEvent, EventChanges, EventQueries } from '@/domain/events';

export type UnsyncedSummary = {
  pendingEvents: CalendarEvent[];
  conflictingEvents: CalendarEvent[];
  rejectedEvents: CalendarEvent[];
  /** Changes that were made under another account, and wait until it signs in again. */
  otherAccountEvents: CalendarEvent[];
};

export function isUploadable({ syncState, isRejected }: CalendarEvent): boolean {
  return (syncState === 'pending' || syncState === 'deletePending') && !isRejected;
}

/** Groups the unsynced events, oldest change first. `accountEmail` is `null` while signed out. */
export function summarizeUnsyncedEvents(events: EventQueries, accountEmail: string | null): UnsyncedSummary {
  const unsyncedEvents = events.listUnsyncedEvents().sort((first, second) => first.updatedAt - second.updatedAt);
  const accountEvents = unsyncedEvents.filter((event) => event.accountEmail === accountEmail);
  return {
    pendingEvents: accountEvents.filter(isUploadable),
    conflictingEvents: accountEvents.filter((event) => event.syncState === 'conflict'),
    rejectedEvents: accountEvents.filter((event) => event.isRejected),
    otherAccountEvents: unsyncedEvents.filter((event) => event.accountEmail !== accountEmail),
  };
}

/** Makes the rejected changes of `accountEmail` eligible for one more upload. */
export function clearRejections(events: EventQueries, accountEmail: string | null): EventChanges {
  const { rejectedEvents } = summarizeUnsyncedEvents(events, accountEmail);
  return { savedEvents: rejectedEvents.map((event) => ({ ...event, isRejected: false })) };
}

/** Returns whether `event` was created on the phone, or has an unsent change or a reminder that Google lacks. */
export function hasLocalData(event: CalendarEvent): boolean {
  return !event.isImported || event.syncState !== 'synced' || event.reminderMinutes !== null;
}

/** Events with local data stay and keep their links, so that a later sign-in does not duplicate them. */
export function removeImportedEvents(events: EventQueries, accountEmail: string): EventChanges {
  const importedEvents = events.listLinkedEvents(accountEmail).filter((event) => !hasLocalData(event));
  return { removedIds: importedEvents.map((event) => event.id) };
}
