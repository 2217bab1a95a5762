import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import {
  applyDelete,
  applyEdit,
  buildNewEvent,
  type CalendarEvent,
  createEventFieldsSchema,
  createEventIndex,
  type EventChanges,
  type EventFields,
  type EventQueries,
  type RunTransaction,
  type SaveOptions,
} from '@/domain/events';
import type { Services } from '@/platform';

import { openCollection } from './persistence';
import { storedEventSchema } from './stored-event';

/** State changes only after the write succeeds. Invalid fields or a failed write reject and leave the state as it was. */
export type EventsState = {
  /** Reads the current events. It is a new object after each change, so it can be a selector result or a memo key. */
  events: EventQueries;
  /** The number of stored records that did not parse. They stay in the storage, unchanged. */
  unreadableCount: number;
  /** The number of creates, updates and deletes since the store was loaded. */
  editCount: number;
  createEvent: (fields: EventFields, options: SaveOptions) => Promise<CalendarEvent>;
  /** `original` is the event as the editor opened it. A change that a sync has made since then is not overwritten. */
  updateEvent: (original: CalendarEvent, fields: EventFields, options: SaveOptions) => Promise<CalendarEvent>;
  /** Like `updateEvent`, gives a conflict when a sync has changed the event since `original`. */
  deleteEvent: (original: CalendarEvent) => Promise<void>;
  runTransaction: RunTransaction;
};

export type EventsStore = StoreApi<EventsState>;

export async function loadEventsStore({ storage, clock }: Pick<Services, 'storage' | 'clock'>): Promise<EventsStore> {
  const collection = openCollection(storage, {
    name: 'events',
    version: 1,
    schema: storedEventSchema,
    getId: (event) => event.id,
  });
  const { values, unreadableCount } = await collection.readRecords();
  const index = createEventIndex(values);
  const runExclusively = pLimit(1);

  return createStore<EventsState>((set) => {
    function publishChanges(changes: EventChanges): void {
      index.applyChanges(changes);
      set({ events: { ...index.queries } });
    }

    const runTransaction: RunTransaction = (computeChanges) =>
      runExclusively(async () => {
        const changes = computeChanges(index.queries, { now: clock.getNow(), createId: createUuid });
        const { savedEvents = [], removedIds = [] } = changes;
        // Each write is published on its own, so that the state matches the storage when only the second one fails.
        if (savedEvents.length > 0) {
          await collection.writeRecords(savedEvents);
          publishChanges({ savedEvents });
        }
        if (removedIds.length > 0) {
          await collection.removeRecords(removedIds);
          publishChanges({ removedIds });
        }
        return changes;
      });

    const runEdit: RunTransaction = async (computeChanges) => {
      const changes = await runTransaction(computeChanges);
      set(({ editCount }) => ({ editCount: editCount + 1 }));
      return changes;
    };

    return {
      events: index.queries,
      unreadableCount,
      editCount: 0,
      runTransaction,
      createEvent: async (input, options) => {
        const fields = createEventFieldsSchema(null).parse(input);
        const { savedEvents } = await runEdit((_events, context) => ({
          savedEvents: [buildNewEvent(fields, { ...context, ...options })] as const,
        }));
        return savedEvents[0];
      },
      updateEvent: async (original, input, options) => {
        const edit = { original, fields: createEventFieldsSchema(original).parse(input) };
        const { savedEvents } = await runEdit((events, context) => ({
          savedEvents: [applyEdit(events.findById(original.id), edit, { ...context, ...options })] as const,
        }));
        return savedEvents[0];
      },
      deleteEvent: async (original) => {
        await runEdit((events, { now }) => {
          const event = events.findById(original.id);
          return event === null ? {} : applyDelete(event, original, now);
        });
      },
    };
  });
}
