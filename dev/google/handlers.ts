import { http, type HttpHandler, HttpResponse, type HttpResponseResolver } from 'msw';

import { ApiError, buildErrorResponse } from './api-error';
import { getValidAccessToken } from './auth';
import { openFakeCalendar } from './calendar';
import type { EventBody } from './event-resource';
import { buildListPage } from './list-page';
import type { FakeGoogleStore } from './state';

export type ApiRequest = {
  operation: 'list' | 'get' | 'insert' | 'patch' | 'delete';
  /** Empty for `list` and `insert`. */
  eventId: string;
  parameters: URLSearchParams;
  headers: Headers;
  body: EventBody;
};

/** Wraps each request. `respond` applies the request to the calendar, so it can be skipped, delayed or discarded. */
export type Interceptor = (request: ApiRequest, respond: () => Response) => Response | Promise<Response>;

function runOperation(store: FakeGoogleStore, accountEmail: string, request: ApiRequest): Response {
  const { operation, eventId, parameters, headers, body } = request;
  const calendar = openFakeCalendar(store, accountEmail);
  switch (operation) {
    case 'list':
      return HttpResponse.json(buildListPage(store.getState(), accountEmail, parameters));
    case 'get':
      return HttpResponse.json(calendar.getEvent(eventId));
    case 'insert':
      return HttpResponse.json(calendar.insertEvent(body));
    case 'patch':
      return HttpResponse.json(calendar.patchEvent(eventId, body, headers.get('If-Match')));
    case 'delete':
      calendar.deleteEvent(eventId, headers.get('If-Match'));
      return new HttpResponse(null, { status: 204 });
  }
}

function respondToRequest(store: FakeGoogleStore, request: ApiRequest): Response {
  const state = store.getState();
  if (
    state.authorizedEmail === null ||
    request.headers.get('Authorization') !== `Bearer ${getValidAccessToken(state)}`
  ) {
    return buildErrorResponse(401, 'authError', 'Invalid Credentials');
  }
  try {
    return runOperation(store, state.authorizedEmail, request);
  } catch (error) {
    if (error instanceof ApiError) return buildErrorResponse(error.status, error.reason, error.message);
    throw error;
  }
}

export function createHandlers(baseUrl: string, store: FakeGoogleStore, intercept: Interceptor): HttpHandler[] {
  function createResolver(operation: ApiRequest['operation']): HttpResponseResolver<{ eventId?: string }, EventBody> {
    return async ({ request, params: { eventId = '' } }) => {
      const body = operation === 'insert' || operation === 'patch' ? await request.json() : {};
      const parameters = new URL(request.url).searchParams;
      const apiRequest = { operation, eventId, parameters, headers: request.headers, body };
      return intercept(apiRequest, () => respondToRequest(store, apiRequest));
    };
  }

  const eventsUrl = `${baseUrl}/calendars/primary/events`;
  return [
    http.get(eventsUrl, createResolver('list')),
    http.post(eventsUrl, createResolver('insert')),
    http.get(`${eventsUrl}/:eventId`, createResolver('get')),
    http.patch(`${eventsUrl}/:eventId`, createResolver('patch')),
    http.delete(`${eventsUrl}/:eventId`, createResolver('delete')),
  ];
}
