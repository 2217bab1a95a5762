import { type ContentField, type EventContent, type EventSchedule, listChangedFields } from '@/domain/events';
import { addDays, toIsoString } from '@/domain/time';

import { toDescription } from './description';

type Boundary = { date?: string | null; dateTime?: string | null };

export type EventBody = {
  id?: string;
  summary?: string;
  description?: string | null;
  start?: Boundary;
  end?: Boundary;
  reminders?: { useDefault: false; overrides: [] };
};

/** A patch merges nested objects, so a switch between all-day and timed has to clear the other key with `null`. */
const CLEARED_BOUNDARY: Boundary = { date: null, dateTime: null };

function toBoundaries(schedule: EventSchedule): { start: Boundary; end: Boundary } {
  return schedule.allDay
    ? { start: { date: schedule.start }, end: { date: addDays(schedule.end, 1) } }
    : { start: { dateTime: toIsoString(schedule.start) }, end: { dateTime: toIsoString(schedule.end) } };
}

/** The body turns Google's reminders off, because the app notifies the user of the events that it creates. */
export function buildInsertBody(id: string, content: EventContent): EventBody {
  return {
    id,
    summary: content.title,
    description: toDescription(content.notes) ?? undefined,
    ...toBoundaries(content),
    reminders: { useDefault: false, overrides: [] },
  };
}

export function buildPatchBody(baseContent: EventContent, content: EventContent): EventBody {
  const { start, end } = toBoundaries(content);
  const bodiesByField: Record<ContentField, EventBody> = {
    title: { summary: content.title },
    schedule: { start: { ...CLEARED_BOUNDARY, ...start }, end: { ...CLEARED_BOUNDARY, ...end } },
    notes: { description: toDescription(content.notes) },
  };
  return listChangedFields(baseContent, content).reduce((body, field) => ({ ...body, ...bodiesByField[field] }), {});
}
