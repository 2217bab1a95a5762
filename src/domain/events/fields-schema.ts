import { z } from 'zod';

import { DAY_MS, isSupportedDate, MAX_DATE, MIN_DATE } from '@/domain/time';

import { type EventContent, type EventFields, REMINDER_MINUTES } from './event';

export const MAX_TITLE_LENGTH = 120;

/** Below the length at which Google truncates a description. */
export const MAX_NOTES_LENGTH = 8000;

/** The `message` of each validation issue. The editor translates it. */
export const EVENT_FIELD_ERRORS = [
  'titleRequired',
  'titleTooLong',
  'notesTooLong',
  'dateOutOfRange',
  'endBeforeStart',
] as const;

/** Returns whether `instant` is on a supported date in at least one zone. */
function isSupportedInstant(instant: number): boolean {
  return instant >= Date.parse(MIN_DATE) - DAY_MS && instant < Date.parse(MAX_DATE) + 2 * DAY_MS;
}

/**
 * Creates the rules of the editable fields. Text is trimmed, and empty notes become `null`. A value that equals
 * `original`'s is accepted beyond the limits, so that editing one field of an imported event forces no other change.
 */
export function createEventFieldsSchema(original: EventContent | null): z.ZodType<EventFields, EventFields> {
  const commonShape = {
    title: z
      .string()
      .trim()
      .refine((title) => title !== '' || title === original?.title, 'titleRequired')
      .refine((title) => title.length <= MAX_TITLE_LENGTH || title === original?.title, 'titleTooLong'),
    notes: z
      .string()
      .trim()
      .refine((notes) => notes.length <= MAX_NOTES_LENGTH || notes === original?.notes, 'notesTooLong')
      .nullable()
      .overwrite((notes) => (notes === '' ? null : notes)),
    reminderMinutes: z.literal(REMINDER_MINUTES).nullable(),
    syncEnabled: z.boolean(),
  };
  const isUnchanged = (value: string | number): boolean => value === original?.start || value === original?.end;
  const date = z.string().refine((value) => isSupportedDate(value) || isUnchanged(value), 'dateOutOfRange');
  const instant = z.number().refine((value) => isSupportedInstant(value) || isUnchanged(value), 'dateOutOfRange');

  return z
    .discriminatedUnion('allDay', [
      z.object({ ...commonShape, allDay: z.literal(true), start: date, end: date }),
      z.object({ ...commonShape, allDay: z.literal(false), start: instant, end: instant }),
    ])
    .refine(({ start, end }) => end >= start, { error: 'endBeforeStart', path: ['end'] });
}
