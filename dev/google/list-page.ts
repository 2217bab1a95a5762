import { ApiError } from './api-error';
import { type EventBody, type EventResource, parseBoundary } from './event-resource';
import type { FakeGoogleState } from './state';

const DEFAULT_PAGE_SIZE = 250;
const MAX_PAGE_SIZE = 2500;
const FULL_LISTING_PARAMETERS = ['iCalUID', 'orderBy', 'q', 'timeMin', 'timeMax', 'updatedMin'];

type ListPage = { items: EventBody[]; nextPageToken?: string; nextSyncToken?: string };

/** Returns the sequence after which the listing starts. A sync token is `<generation>/<sequence>`. */
function parseSyncToken(state: FakeGoogleState, parameters: URLSearchParams): number {
  const syncToken = parameters.get('syncToken');
  if (syncToken === null) return 0;
  if (FULL_LISTING_PARAMETERS.some((name) => parameters.has(name)) || parameters.get('showDeleted') === 'false') {
    throw new ApiError(400, 'invalid', 'syncToken cannot be combined with a filter.');
  }
  const [generation, sequence = NaN] = syncToken.split('/').map(Number);
  if (generation === state.syncTokenGeneration && sequence <= state.lastSequence) return sequence;
  throw new ApiError(410, 'fullSyncRequired', 'Sync token is no longer valid, a full sync is required.');
}

function matchesParameters(event: EventResource, parameters: URLSearchParams): boolean {
  const eventTypes = parameters.getAll('eventTypes');
  const timeMin = parameters.get('timeMin');
  if (parameters.get('singleEvents') === 'true' ? event.recurrence : event.recurringEventId) return false;
  if (eventTypes.length > 0 && !eventTypes.some((eventType) => eventType === event.eventType)) return false;
  if (event.status === 'cancelled') return parameters.has('syncToken') || parameters.get('showDeleted') === 'true';
  return timeMin === null || parseBoundary(event.end) > Date.parse(timeMin);
}

/** Reduces a deleted event to the fields that Google guarantees. */
function toListItem(event: EventResource): EventBody {
  const { id, status, recurringEventId, originalStartTime } = event;
  return status === 'cancelled' ? { id, status, recurringEventId, originalStartTime } : event;
}

export function buildListPage(state: FakeGoogleState, accountEmail: string, parameters: URLSearchParams): ListPage {
  const startSequence = Math.max(parseSyncToken(state, parameters), Number(parameters.get('pageToken')));
  const records = (state.recordsByAccount[accountEmail] ?? []).filter(
    ({ sequence, resource }) => sequence > startSequence && matchesParameters(resource, parameters),
  );
  const pageSize = Math.min(Number(parameters.get('maxResults') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const pageRecords = records.slice(0, pageSize);
  const items = pageRecords.map(({ resource }) => toListItem(resource));

  return records.length > pageSize
    ? { items, nextPageToken: String(pageRecords.at(-1)?.sequence) }
    : { items, nextSyncToken: `${state.syncTokenGeneration}/${state.lastSequence}` };
}
