import type { EventContent, EventSchedule } from './event';

export type ContentField = 'title' | 'schedule' | 'notes';

/** Returns the schedule without the other properties of `source`. */
export function getSchedule(source: EventSchedule): EventSchedule {
  return source.allDay
    ? { allDay: true, start: source.start, end: source.end }
    : { allDay: false, start: source.start, end: source.end };
}

/** Returns the content without the other properties of `source`. */
export function getContent(source: EventContent): EventContent {
  return { title: source.title, notes: source.notes, ...getSchedule(source) };
}

export function listChangedFields(first: EventContent, second: EventContent): ContentField[] {
  const changedFields: ContentField[] = [];
  if (first.title !== second.title) changedFields.push('title');
  if (first.start !== second.start || first.end !== second.end) changedFields.push('schedule');
  if (first.notes !== second.notes) changedFields.push('notes');
  return changedFields;
}

export function isSameContent(first: EventContent, second: EventContent | null): boolean {
  return second !== null && listChangedFields(first, second).length === 0;
}
