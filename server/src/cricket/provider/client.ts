// The HTTP client of CricAPI v1. The request URL and the response body both hold the key, so neither leaves this file.
import { z } from 'zod';

import type { Config } from '@/config';
import { HOUR_MS, MINUTE_MS } from '@/feeds/durations';
import { buildUpstreamUrl, fetchUpstreamJson, parseUpstreamData, UpstreamError } from '@/feeds/upstream';

/** `reason` is free text that can quote the key, so `description` is logged instead. */
const KNOWN_FAILURES = [
  { pattern: /hits limit/i, description: 'an exhausted daily quota', backoffMs: HOUR_MS },
  { pattern: /blocked/i, description: 'a temporary block', backoffMs: 15 * MINUTE_MS },
  { pattern: /api key/i, description: 'an invalid CRICKET_API_KEY', backoffMs: MINUTE_MS },
];

const infoSchema = z.object({
  hitsToday: z.number(),
  hitsLimit: z.number(),
  hitsUsed: z.number().positive().catch(1),
  totalRows: z.number().default(0),
});

const envelopeSchema = z.object({ status: z.string(), reason: z.string().catch('') });

export type ResponseInfo = z.infer<typeof infoSchema>;
type CricketRequest<Data> = { path: string; query?: Record<string, string>; dataSchema: z.ZodType<Data> };

function createFailureError(reason: string): UpstreamError {
  const failure = KNOWN_FAILURES.find(({ pattern }) => pattern.test(reason));
  const message = `cricket provider reported ${failure?.description ?? 'a failure'}`;
  return new UpstreamError(message, { backoffMs: failure?.backoffMs });
}

export async function fetchCricketData<Data>(
  { CRICKET_API_URL, CRICKET_API_KEY }: Config,
  { path, query, dataSchema }: CricketRequest<Data>,
  signal: AbortSignal,
): Promise<{ data: Data; info: ResponseInfo }> {
  if (CRICKET_API_KEY === undefined) throw new UpstreamError('CRICKET_API_KEY is not set');
  const url = buildUpstreamUrl(CRICKET_API_URL, path, { ...query, apikey: CRICKET_API_KEY });
  const body = await fetchUpstreamJson(url, signal);

  const { status, reason } = parseUpstreamData(envelopeSchema, body);
  if (status !== 'success') throw createFailureError(reason);
  return parseUpstreamData(z.object({ data: dataSchema, info: infoSchema }), body);
}
