import { z } from 'zod';

import type { RemoteErrorKind } from '@/domain/sync';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];

const reasonListSchema = z.array(z.object({ reason: z.string().default('') })).default([]);

/** Parses an error body to the reasons that it names. */
export const errorResponseSchema = z
  .object({ error: z.object({ errors: reasonListSchema, details: reasonListSchema }) })
  .transform(({ error }) => [...error.errors, ...error.details].map(({ reason }) => reason));

function getForbiddenKind(reasons: string[]): RemoteErrorKind {
  if (reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))) return 'rateLimited';
  return reasons.includes('ACCESS_TOKEN_SCOPE_INSUFFICIENT') ? 'unauthorized' : 'rejected';
}

export function getErrorKind(status: number, reasons: string[]): RemoteErrorKind {
  switch (status) {
    case 400:
      return 'rejected';
    case 401:
      return 'unauthorized';
    case 403:
      return getForbiddenKind(reasons);
    case 404:
      return 'notFound';
    case 409:
    case 412:
      return 'versionMismatch';
    case 410:
      return reasons.includes('deleted') ? 'notFound' : 'syncTokenExpired';
    case 429:
      return 'rateLimited';
    default:
      return 'unavailable';
  }
}
