import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Config } from '@/config';
import type { Database } from '@/db/database';
import { HEALTH_ROUTES } from '@/health/routes';
import { createErrorHandler } from '@/http/error-handler';
import { HttpError } from '@/http/errors';
import { createRequestLogger } from '@/http/request-logger';
import { createRouter } from '@/http/route';
import type { Logger } from '@/logger';

type AppDependencies = { config: Config; database: Database; logger: Logger };

export function createApp({ config, database, logger }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.use(createRequestLogger(logger), helmet());

  app.use(createRouter(HEALTH_ROUTES, database));

  app.use(() => {
    throw new HttpError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
