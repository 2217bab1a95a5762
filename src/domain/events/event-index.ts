import { createDateIndex, type DateIndex } from './date-index';
import type { CalendarEvent, TransitionContext } from './event';

export type EventQueries = Pick<DateIndex, 'listEventsByDay'> & {
  /** Returns every event except tombstones, in no particular order. */
  listEvents: () => CalendarEvent[];
  /** Returns the event or tombstone with `id`. */
  findById: (id: string) => CalendarEvent | null;
  /** Returns the event or tombstone that is linked to a Google event. */
  findByRemoteId: (accountEmail: string, remoteId: string) => CalendarEvent | null;
  /** Returns the events and tombstones that are linked to `accountEmail`. */
  listLinkedEvents: (accountEmail: string) => CalendarEvent[];
  /** Returns the events and tombstones that are `pending`, `deletePending` or in `conflict`, of every account. */
  listUnsyncedEvents: () => CalendarEvent[];
};

export type EventChanges = { savedEvents?: readonly CalendarEvent[]; removedIds?: readonly string[] };

/** Computes changes from the current events and stores them. Transactions run one at a time, in call order. */
export type RunTransaction = <Changes extends EventChanges>(
  computeChanges: (events: EventQueries, context: TransitionContext) => Changes,
) => Promise<Changes>;

type EventIndex = { queries: EventQueries; applyChanges: (changes: EventChanges) => void };

function getRemoteKey(accountEmail: string | null, remoteId: string | null): string {
  return `${accountEmail} ${remoteId}`;
}

/** Creates a mutable index. The cost of a change does not depend on the number of events. */
export function createEventIndex(initialEvents: readonly CalendarEvent[]): EventIndex {
  const eventsById = new Map<string, CalendarEvent>();
  const eventsByRemoteKey = new Map<string, CalendarEvent>();
  const unsyncedEvents = new Set<CalendarEvent>();
  const dateIndex = createDateIndex();

  function addEvent(event: CalendarEvent): void {
    eventsById.set(event.id, event);
    if (event.remoteId !== null) eventsByRemoteKey.set(getRemoteKey(event.accountEmail, event.remoteId), event);
    if (event.syncState !== 'local' && event.syncState !== 'synced') unsyncedEvents.add(event);
    if (!event.isDeleted) dateIndex.addEvent(event);
  }

  function removeEvent(id: string): void {
    const event = eventsById.get(id);
    if (event === undefined) return;
    eventsById.delete(id);
    eventsByRemoteKey.delete(getRemoteKey(event.accountEmail, event.remoteId));
    unsyncedEvents.delete(event);
    dateIndex.removeEvent(event);
  }

  initialEvents.forEach(addEvent);

  return {
    applyChanges: ({ savedEvents = [], removedIds = [] }) => {
      [...removedIds, ...savedEvents.map((event) => event.id)].forEach(removeEvent);
      savedEvents.forEach(addEvent);
    },
    queries: {
      listEventsByDay: dateIndex.listEventsByDay,
      listEvents: () => [...eventsById.values()].filter((event) => !event.isDeleted),
      findById: (id) => eventsById.get(id) ?? null,
      findByRemoteId: (accountEmail, remoteId) => eventsByRemoteKey.get(getRemoteKey(accountEmail, remoteId)) ?? null,
      listLinkedEvents: (accountEmail) =>
        [...eventsByRemoteKey.values()].filter((event) => event.accountEmail === accountEmail),
      listUnsyncedEvents: () => [...unsyncedEvents],
    },
  };
}
