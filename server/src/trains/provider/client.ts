// The HTTP client of RailRadar API v1.
import { z } from 'zod';

import type { Config } from '@/config';
import { HOUR_MS, MINUTE_MS } from '@/feeds/durations';
import { fetchUpstreamJson, parseUpstreamData, UpstreamError } from '@/feeds/upstream';

const UNKNOWN_RESOURCE_CODES = [
  'TRAIN_NOT_FOUND',
  'STATION_NOT_FOUND',
  'PRS:PNR_FLUSHED',
  'PRS:INVALID_PNR',
  'API:DATA_NOT_AVAILABLE',
];

/** `code` is logged, so its pattern admits no PNR or key. `message` can quote either, and is never logged. */
const failureSchema = z.object({ code: z.string().regex(/^[A-Z_:]+$/), message: z.string().default('') });

const envelopeSchema = z.discriminatedUnion('success', [
  z.object({ success: z.literal(true), data: z.unknown() }),
  z.object({ success: z.literal(false), error: failureSchema }),
]);

type Failure = z.infer<typeof failureSchema>;

function isUnknownResource({ code, message }: Failure): boolean {
  // `Route not found` means that the URL path is wrong, which is an outage and not an empty result.
  if (code === 'NOT_FOUND') return !/route not found/i.test(message);
  return UNKNOWN_RESOURCE_CODES.includes(code);
}

function getBackoffMs({ code, message }: Failure): number {
  if (code !== 'TOO_MANY_REQUESTS') return 0;
  return /month/i.test(message) ? HOUR_MS : MINUTE_MS;
}

export function getRailApiKey({ RAIL_API_KEY }: Config): string {
  if (RAIL_API_KEY === undefined) throw new UpstreamError('RAIL_API_KEY is not set');
  return RAIL_API_KEY;
}

/** Returns the parsed `data` of the response, or `null` when the provider does not know the train, station or PNR. */
export async function fetchRailData<Value>(
  url: URL,
  apiKey: string,
  dataSchema: z.ZodType<Value>,
  signal: AbortSignal,
): Promise<Value | null> {
  const body = await fetchUpstreamJson(url, signal, { Authorization: `Bearer ${apiKey}` });
  const envelope = parseUpstreamData(envelopeSchema, body);
  if (envelope.success) return parseUpstreamData(dataSchema, envelope.data);
  if (isUnknownResource(envelope.error)) return null;
  throw new UpstreamError(`rail provider answered ${envelope.error.code}`, { backoffMs: getBackoffMs(envelope.error) });
}
