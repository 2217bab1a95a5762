import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import type { Logger } from '@/logger';

import { ERROR_STATUSES, type ErrorCode, HttpError } from './errors';

/** What Express throws for a malformed path, or a malformed or oversized body. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof HttpError) return error.code;
  if (error instanceof DrizzleQueryError) return 'unavailable';
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) return 'internal_error';
  return clientError.data.status === ERROR_STATUSES.payload_too_large ? 'payload_too_large' : 'invalid_input';
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const code = getErrorCode(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ error }, 'request failed');
    response.status(status).json({ error: code });
  };
}
