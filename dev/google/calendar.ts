import { listIntegers } from '@/domain/arrays';
import { DAY_MS, toIsoString } from '@/domain/time';

import { ApiError } from './api-error';
import { assertValidSchedule, type EventBody, type EventResource, mergePatch, parseBoundary } from './event-resource';
import type { EventRecord, FakeGoogleStore } from './state';

/** One account's primary calendar. The HTTP handlers call it, and so do tests, to act as another Google client. */
export type FakeCalendar = {
  /** Returns the single events and occurrences that are not deleted, least recently changed first. */
  listActiveEvents: () => EventResource[];
  getEvent: (id: string) => EventResource;
  insertEvent: (body: EventBody) => EventResource;
  /** Inserts a timed series, and returns its occurrences. */
  insertWeeklySeries: (body: EventBody, occurrenceCount: number) => EventResource[];
  patchEvent: (id: string, body: EventBody, ifMatch?: string | null) => EventResource;
  deleteEvent: (id: string, ifMatch?: string | null) => void;
};

const INSERT_DEFAULTS: EventBody = { status: 'confirmed', eventType: 'default', reminders: { useDefault: true } };

function assertEtag(event: EventResource, ifMatch: string | null): void {
  if (ifMatch !== null && ifMatch !== event.etag) throw new ApiError(412, 'conditionNotMet', 'Precondition Failed');
}

function buildOccurrence(body: EventBody, seriesId: string, weekIndex: number): EventBody {
  const offsetMs = weekIndex * 7 * DAY_MS;
  const start = { dateTime: toIsoString(parseBoundary(body.start) + offsetMs) };
  const end = { dateTime: toIsoString(parseBoundary(body.end) + offsetMs) };
  const id = `${seriesId}_${start.dateTime.replace(/[-:]|\.000/g, '')}`;
  return { ...body, id, start, end, recurringEventId: seriesId, originalStartTime: start };
}

export function openFakeCalendar(store: FakeGoogleStore, accountEmail: string): FakeCalendar {
  const listRecords = (): EventRecord[] => store.getState().recordsByAccount[accountEmail] ?? [];
  const listResources = (): EventResource[] => listRecords().map(({ resource }) => resource);

  function writeEvent(body: EventBody): EventResource {
    assertValidSchedule(body);
    const sequence = store.getState().lastSequence + 1;
    const resource = { ...INSERT_DEFAULTS, ...body, id: body.id ?? `google${sequence}`, etag: `"${sequence}"` };
    const records = [...listRecords().filter((record) => record.resource.id !== resource.id), { sequence, resource }];
    store.setState(({ recordsByAccount }) => ({
      lastSequence: sequence,
      recordsByAccount: { ...recordsByAccount, [accountEmail]: records },
    }));
    return resource;
  }

  function getEvent(id: string): EventResource {
    const event = listResources().find((resource) => resource.id === id);
    if (event === undefined) throw new ApiError(404, 'notFound', 'Not Found');
    return event;
  }

  /** The id of a deleted event stays taken. */
  function assertAvailableId(id: string): void {
    if (!/^[0-9a-v]{5,1024}$/.test(id)) throw new ApiError(400, 'invalid', 'Invalid resource id value.');
    if (listResources().some((resource) => resource.id === id)) {
      throw new ApiError(409, 'duplicate', 'The requested identifier already exists.');
    }
  }

  return {
    getEvent,
    listActiveEvents: () => listResources().filter(({ status, recurrence }) => status !== 'cancelled' && !recurrence),
    insertEvent: (body) => {
      if (body.id !== undefined) assertAvailableId(body.id);
      return writeEvent(body);
    },
    insertWeeklySeries: (body, occurrenceCount) => {
      const { id } = writeEvent({ ...body, recurrence: [`RRULE:FREQ=WEEKLY;COUNT=${occurrenceCount}`] });
      return listIntegers(0, occurrenceCount - 1).map((weekIndex) => writeEvent(buildOccurrence(body, id, weekIndex)));
    },
    patchEvent: (id, body, ifMatch = null) => {
      const event = getEvent(id);
      assertEtag(event, ifMatch);
      return writeEvent(mergePatch(event, body));
    },
    deleteEvent: (id, ifMatch = null) => {
      const event = getEvent(id);
      if (event.status === 'cancelled') throw new ApiError(410, 'deleted', 'Resource has been deleted');
      assertEtag(event, ifMatch);
      writeEvent({ ...event, status: 'cancelled' });
    },
  };
}
