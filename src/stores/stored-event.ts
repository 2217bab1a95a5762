import { z } from 'zod';

import { type CalendarEvent, type EventContent, REMINDER_MINUTES, SYNC_STATES } from '@/domain/events';

import { instantCodec } from './instant-codec';

/** An all-day date is stored as local midnight without an offset. */
const dateCodec = z.codec(z.iso.datetime({ local: true }), z.string(), {
  decode: (localMidnight) => localMidnight.slice(0, 10),
  encode: (date) => `${date}T00:00:00`,
});

const textShape = { title: z.string(), notes: z.string().nullable() };
const allDayContentSchema = z.object({ ...textShape, allDay: z.literal(true), start: dateCodec, end: dateCodec });
const timedContentSchema = z.object({ ...textShape, allDay: z.literal(false), start: instantCodec, end: instantCodec });

const contentSchema: z.ZodType<EventContent> = z.discriminatedUnion('allDay', [
  allDayContentSchema,
  timedContentSchema,
]);

const metadataShape = {
  id: z.string(),
  updatedAt: instantCodec,
  isDeleted: z.boolean(),
  reminderMinutes: z.literal(REMINDER_MINUTES).nullable(),
  syncEnabled: z.boolean(),
  syncState: z.enum(SYNC_STATES),
  accountEmail: z.string().nullable(),
  remoteId: z.string().nullable(),
  remoteEtag: z.string().nullable(),
  remoteContent: contentSchema.nullable(),
  sentContent: contentSchema.nullable(),
  conflictingVersion: z.object({ etag: z.string(), content: contentSchema }).nullable(),
  isRejected: z.boolean(),
  isImported: z.boolean(),
};

/** Converts between a stored record, whose instants are ISO strings, and a `CalendarEvent`. */
export const storedEventSchema: z.ZodType<CalendarEvent> = z.discriminatedUnion('allDay', [
  allDayContentSchema.extend(metadataShape),
  timedContentSchema.extend(metadataShape),
]);
