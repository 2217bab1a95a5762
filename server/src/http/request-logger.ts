import type { RequestHandler } from 'express';

import type { Logger } from '@/logger';

/** Logs the route pattern of each request, or `null` when none matched. The URL is omitted: it can hold a PNR. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path ?? null;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request completed');
    });
    next();
  };
}
