import { z } from 'zod';

import type { EventSchedule } from '@/domain/events';
import type { RemoteEvent, RemotePage } from '@/domain/sync';
import { addDays } from '@/domain/time';

import { toNotes } from './description';

/** Parses to an `IsoDate` for an all-day event and to an `Instant` for a timed one. */
const boundarySchema = z.union([
  z.object({ dateTime: z.iso.datetime({ offset: true }) }).transform(({ dateTime }) => Date.parse(dateTime)),
  z.object({ date: z.iso.date() }).transform(({ date }) => date),
]);

const activeEventSchema = z.object({
  status: z.enum(['confirmed', 'tentative']).optional(),
  id: z.string(),
  etag: z.string(),
  summary: z.string().default(''),
  description: z.string().default(''),
  start: boundarySchema,
  end: boundarySchema,
  recurringEventId: z.string().optional(),
});

/** A deleted event is guaranteed to have only these fields. */
const cancelledEventSchema = z.object({ status: z.literal('cancelled'), id: z.string() });

const googleEventSchema = z.discriminatedUnion('status', [activeEventSchema, cancelledEventSchema]);

type GoogleEvent = z.infer<typeof googleEventSchema>;

function toSchedule({ id, start, end }: z.infer<typeof activeEventSchema>): EventSchedule {
  if (typeof start === 'number' && typeof end === 'number') return { allDay: false, start, end };
  if (typeof start === 'string' && typeof end === 'string') {
    // Google's end date is exclusive. An event whose end date equals its start date is shown on that date.
    return { allDay: true, start, end: end > start ? addDays(end, -1) : start };
  }
  throw new TypeError(`start and end of event ${id} must both be dates or both be date-times`);
}

function toRemoteEvent(event: GoogleEvent): RemoteEvent {
  if (event.status === 'cancelled') return { id: event.id, version: null };
  const content = { title: event.summary.trim(), notes: toNotes(event.description), ...toSchedule(event) };
  return { id: event.id, version: { etag: event.etag, content } };
}

/** Returns one entry for each id. An event that has become a series counts as deleted: its occurrences replace it. */
function toRemoteEvents(events: GoogleEvent[]): RemoteEvent[] {
  const eventsById = new Map<string, RemoteEvent>();
  for (const event of events) {
    const seriesId = event.status === 'cancelled' ? undefined : event.recurringEventId;
    if (seriesId !== undefined) eventsById.set(seriesId, { id: seriesId, version: null });
    eventsById.set(event.id, toRemoteEvent(event));
  }
  return [...eventsById.values()];
}

export const eventResponseSchema = googleEventSchema.transform(toRemoteEvent);

export const listResponseSchema = z
  .object({
    items: z.array(googleEventSchema).default([]),
    nextPageToken: z.string().nullable().default(null),
    nextSyncToken: z.string().nullable().default(null),
  })
  .transform(({ items, ...tokens }): RemotePage => ({ events: toRemoteEvents(items), ...tokens }));
