import { isRemoteError, type ListQuery, type RemoteCalendar, type RemoteEvent } from '@/domain/sync';
import { toIsoString } from '@/domain/time';

import { buildInsertBody, buildPatchBody } from './request-bodies';
import { eventResponseSchema, listResponseSchema } from './responses';
import { type EventsRequest, type GoogleClientOptions, parseResponse, sendRequest } from './send-request';

function buildListPath(query: ListQuery, pageToken: string | null): string {
  // Birthdays, events from Gmail and the other special types reject edits, so they are not listed.
  const parameters = new URLSearchParams({ singleEvents: 'true', eventTypes: 'default' });
  if ('syncToken' in query) parameters.set('syncToken', query.syncToken);
  else parameters.set('timeMin', toIsoString(query.timeMin));
  if (pageToken !== null) parameters.set('pageToken', pageToken);
  return `?${parameters.toString()}`;
}

export function createGoogleCalendarClient(options: GoogleClientOptions): RemoteCalendar {
  async function sendEventRequest(id: string, request: Omit<EventsRequest, 'path'>): Promise<RemoteEvent> {
    const deletedEvent = { id, version: null };
    try {
      const text = await sendRequest(options, { ...request, path: `/${encodeURIComponent(id)}` });
      return request.method === 'DELETE' ? deletedEvent : parseResponse(eventResponseSchema, text);
    } catch (error) {
      if (isRemoteError(error, 'notFound')) return deletedEvent;
      throw error;
    }
  }

  return {
    listEvents: async (query, pageToken) => {
      const text = await sendRequest(options, { method: 'GET', path: buildListPath(query, pageToken) });
      return parseResponse(listResponseSchema, text);
    },
    insertEvent: async (id, content) => {
      const text = await sendRequest(options, { method: 'POST', path: '', body: buildInsertBody(id, content) });
      return parseResponse(eventResponseSchema, text);
    },
    getEvent: (id) => sendEventRequest(id, { method: 'GET' }),
    patchEvent: (id, base, content) =>
      sendEventRequest(id, { method: 'PATCH', etag: base.etag, body: buildPatchBody(base.content, content) }),
    deleteEvent: (id, etag) => sendEventRequest(id, { method: 'DELETE', etag }),
  };
}
