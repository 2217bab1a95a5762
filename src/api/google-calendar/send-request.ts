import type { z } from 'zod';

import { fetchText } from '@/api/fetch-text';
import { RemoteCalendarError } from '@/domain/sync';

import { errorResponseSchema, getErrorKind } from './errors';
import type { EventBody } from './request-bodies';

export type GoogleClientOptions = {
  baseUrl: string;
  /** Resolves to `null` when the user has to sign in again. */
  getAccessToken: (options: { forceRefresh: boolean }) => Promise<string | null>;
  /** Aborts the request in flight and every later one. */
  signal?: AbortSignal;
};

/** `path` is relative to the events of the primary calendar. `etag` is sent as If-Match. */
export type EventsRequest = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  etag?: string;
  body?: EventBody;
};

function throwNetworkError(cause: unknown): never {
  throw new RemoteCalendarError('network', cause);
}

export function parseResponse<Value>(schema: z.ZodType<Value>, text: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new RemoteCalendarError('unavailable', cause);
  }
}

async function fetchWithToken(
  { baseUrl, getAccessToken, signal }: GoogleClientOptions,
  { method, path, etag, body }: EventsRequest,
  tokenOptions: { forceRefresh: boolean },
): ReturnType<typeof fetchText> {
  const accessToken = await getAccessToken(tokenOptions).catch(throwNetworkError);
  if (accessToken === null) throw new RemoteCalendarError('unauthorized');
  if (signal?.aborted) throw new RemoteCalendarError('network');

  const headers = new Headers({ Authorization: `Bearer ${accessToken}` });
  if (etag !== undefined) headers.set('If-Match', etag);
  if (body !== undefined) headers.set('Content-Type', 'application/json');
  const url = `${baseUrl}/calendars/primary/events${path}`;
  return fetchText(new Request(url, { method, headers, body: JSON.stringify(body), signal })).catch(throwNetworkError);
}

/** Resolves to the body of a successful response. After a 401, the request is repeated once with a new access token. */
export async function sendRequest(options: GoogleClientOptions, request: EventsRequest): Promise<string> {
  let result = await fetchWithToken(options, request, { forceRefresh: false });
  if (result.response.status === 401) result = await fetchWithToken(options, request, { forceRefresh: true });

  const { response, text } = result;
  if (response.ok) return text;
  throw new RemoteCalendarError(getErrorKind(response.status, parseResponse(errorResponseSchema, text)));
}
