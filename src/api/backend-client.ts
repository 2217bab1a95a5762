import createClient, { type Client } from 'openapi-fetch';

import { SECOND_MS } from '@/domain/time';

import { BackendError, type BackendErrorKind } from './backend-error';
import { fetchText, TimeoutError } from './fetch-text';
import type { paths } from './schema';

export type BackendClient = Client<paths>;

function parseJsonObject(text: string): { error?: unknown } | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** Retry-After holds either a number of seconds or an HTTP date, which is relative to the Date header. */
function parseRetryAfterMs(headers: Headers): number | null {
  const retryAfter = headers.get('Retry-After') ?? '';
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
  const delayMs = Date.parse(retryAfter) - Date.parse(headers.get('Date') ?? '');
  return delayMs > 0 ? delayMs : null;
}

/** A 400 or 404 without the backend's `errorCode` comes from a proxy and says nothing about the input. */
function getErrorKind(status: number, errorCode: unknown): BackendErrorKind {
  if (status === 429) return 'rateLimited';
  if (errorCode === 'not_found') return 'notFound';
  if (errorCode === 'invalid_input' || errorCode === 'payload_too_large') return 'invalidInput';
  return 'unavailable';
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const { response, text } = await fetchText(request).catch((cause: unknown) => {
    throw new BackendError(cause instanceof TimeoutError ? 'timeout' : 'network', { cause });
  });
  const body = parseJsonObject(text);
  if (!response.ok) {
    const retryAfterMs = parseRetryAfterMs(response.headers);
    throw new BackendError(getErrorKind(response.status, body?.error), { retryAfterMs });
  }
  if (body === null) throw new BackendError('unexpectedResponse');
  return new Response(text, { status: response.status });
}

/** Creates a client whose calls resolve only on success, and otherwise throw a BackendError. */
export function createBackendClient(baseUrl: string): BackendClient {
  return createClient<paths>({ baseUrl, fetch: fetchOrThrow });
}

/** Narrows the result of a BackendClient call to its body: `getResponseData(await client.GET('/health'))`. */
export function getResponseData<Data>({ data }: { data?: Data }): Data {
  if (data === undefined) throw new BackendError('unexpectedResponse');
  return data;
}
