import type { PoolConfig } from 'pg';
import { PgBoss } from 'pg-boss';

import type { Logger } from '@/logger';

/** Without `query_timeout`, a connection that stops responding blocks its worker forever. */
const POOL_OPTIONS = { max: 5, query_timeout: 15_000 } satisfies PoolConfig;

/** Starts pg-boss, which creates and migrates its own `pgboss` schema. */
export function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, ...POOL_OPTIONS });
  jobQueue.on('error', (error) => logger.error({ error }, 'job queue operation failed'));
  return jobQueue.start();
}
