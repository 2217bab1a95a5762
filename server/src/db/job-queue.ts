import { PgBoss } from 'pg-boss';

import type { Logger } from '@/logger';

const MAX_CONNECTION_COUNT = 5;

/** Starts pg-boss, which creates and migrates its own `pgboss` schema. */
export function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: MAX_CONNECTION_COUNT });
  jobQueue.on('error', (error) => logger.error({ error }, 'job queue operation failed'));
  return jobQueue.start();
}
