import { ApiError } from './api-error';

type Boundary = { date?: string | null; dateTime?: string | null; timeZone?: string };

/** The body of an insert or a patch. In a patch, `null` clears a field. */
export type EventBody = {
  id?: string;
  status?: 'confirmed' | 'tentative' | 'cancelled';
  eventType?: string;
  summary?: string | null;
  description?: string | null;
  location?: string;
  start?: Boundary;
  end?: Boundary;
  reminders?: { useDefault: boolean; overrides?: { method: string; minutes: number }[] };
  recurrence?: string[];
  recurringEventId?: string;
  originalStartTime?: Boundary;
};

export type EventResource = EventBody & { id: string; etag: string };

function removeNulls<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)) as Fields;
}

/** Applies Google's patch semantics: omitted fields stay, nested objects merge, and `null` clears. */
export function mergePatch(event: EventBody, patch: EventBody): EventBody {
  const start = removeNulls({ ...event.start, ...patch.start });
  const end = removeNulls({ ...event.end, ...patch.end });
  return removeNulls({ ...event, ...patch, start, end });
}

/** Returns the instant of `boundary`, with a date at UTC midnight, or `NaN` when it has neither or both forms. */
export function parseBoundary({ date, dateTime }: Boundary = {}): number {
  return date && dateTime ? NaN : Date.parse(date ?? dateTime ?? '');
}

export function assertValidSchedule({ start, end }: EventBody): void {
  const durationMs = parseBoundary(end) - parseBoundary(start);
  if (Number.isNaN(durationMs) || Boolean(start?.date) !== Boolean(end?.date)) {
    throw new ApiError(400, 'invalid', 'Invalid start time.');
  }
  if (durationMs < 0) throw new ApiError(400, 'timeRangeEmpty', 'The specified time range is empty.');
}
