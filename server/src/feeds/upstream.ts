import { z } from 'zod';

import { HttpError } from '@/http/errors';

/** Leaves 200 ms of an 8 s budget for the cache queries and the response. The app's own timeout is 10 s. */
export const UPSTREAM_TIMEOUT_MS = 7800;

type UpstreamErrorOptions = ErrorOptions & { backoffMs?: number };

/** A provider failure, answered with 502. `message` is logged, so it must not quote a URL or a response body. */
export class UpstreamError extends HttpError {
  /** How long the feed cache repeats this failure for the resource before it calls the provider again. */
  readonly backoffMs: number;

  constructor(message: string, { backoffMs = 0, ...options }: UpstreamErrorOptions = {}) {
    super('unavailable', message, options);
    this.backoffMs = backoffMs;
  }
}

/** Starts the timeout that all upstream calls of one request share. */
export function createUpstreamSignal(): AbortSignal {
  return AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
}

/** Appends `path` and `query` to `baseUrl`, keeping its prefix, such as `/v1`. */
export function buildUpstreamUrl(baseUrl: string, path: string, query: Record<string, string> = {}): URL {
  const url = new URL(baseUrl.replace(/\/$/, '') + path);
  url.search = new URLSearchParams(query).toString();
  return url;
}

/** Returns the JSON body for any HTTP status, because the providers report success and failure in the body. */
export async function fetchUpstreamJson(
  url: URL,
  signal: AbortSignal,
  headers: Record<string, string> = {},
): Promise<unknown> {
  let response: Response | undefined;
  try {
    response = await fetch(url, { signal, headers: { Accept: 'application/json', ...headers } });
    return await response.json();
  } catch (cause) {
    if (signal.aborted) throw new UpstreamError(`${url.host} timed out after ${UPSTREAM_TIMEOUT_MS} ms`);
    const reason = response ? `answered HTTP ${response.status} without a JSON body` : 'is unreachable';
    throw new UpstreamError(`${url.host} ${reason}`, { cause });
  }
}

/** Parses `data` with `schema`. The error names the paths of the invalid fields and none of their values. */
export function parseUpstreamData<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const fieldPaths = result.error.issues.map((issue) => ['$', ...issue.path].join('.'));
  throw new UpstreamError(`upstream data is invalid at ${fieldPaths.join(', ')}`);
}

/** Returns a list schema that drops malformed rows. A list of only malformed rows fails, since it is not empty. */
export function createRowListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(rowSchema.nullable().catch(null))
    .refine((rows) => rows.length === 0 || rows.some((row) => row !== null))
    .transform((rows) => rows.filter((row) => row !== null));
}

/** Returns a schema for a field that a row can do without: a missing or malformed value becomes `null`. */
export function createOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

export const textSchema = z.string().trim().min(1);
export const optionalTextSchema = createOptionalSchema(textSchema);
