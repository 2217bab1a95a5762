import express, { type Express } from 'express';
import helmet from 'helmet';
import type { PgBoss } from 'pg-boss';

import type { Config } from '@/config';
import type { Database } from '@/db/database';
import { FEEDBACK_ROUTES } from '@/feedback/routes';
import { createFeedCache } from '@/feeds/cache';
import { FEED_ROUTES } from '@/feeds/routes';
import { HEALTH_ROUTES } from '@/health/routes';
import { createErrorHandler } from '@/http/error-handler';
import { HttpError } from '@/http/errors';
import { createRateLimiter } from '@/http/rate-limit';
import { createRequestLogger } from '@/http/request-logger';
import { createRouter } from '@/http/route';
import type { Logger } from '@/logger';

/** Fits the longest feedback text with every character escaped as a surrogate pair: 2,000 × 12 bytes. */
const BODY_LIMIT = '32kb';

type AppDependencies = { config: Config; database: Database; jobQueue: PgBoss; logger: Logger };

export function createApp({ config, database, jobQueue, logger }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.use(createRequestLogger(logger), helmet());

  app.use(createRouter(HEALTH_ROUTES, database));
  app.use(
    createRouter(FEEDBACK_ROUTES, { database, jobQueue }, [
      createRateLimiter(database, { name: 'feedback', requestCount: config.FEEDBACK_RATE_LIMIT, windowSeconds: 600 }),
      express.json({ limit: BODY_LIMIT }),
    ]),
  );
  app.use(
    createRouter(FEED_ROUTES, { config, logger, cache: createFeedCache(database) }, [
      createRateLimiter(database, { name: 'api', requestCount: config.API_RATE_LIMIT, windowSeconds: 60 }),
    ]),
  );

  app.use(() => {
    throw new HttpError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
