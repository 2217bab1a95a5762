import { createApp } from '@/app';
import type { Config } from '@/config';
import { openDatabase } from '@/db/database';
import { startJobQueue } from '@/db/job-queue';
import { applyMigrations } from '@/db/migrate';
import { createDeliveryQueue, DELIVERY_TIMEOUT_SECONDS } from '@/feedback/queue';
import { startDeliveryWorker } from '@/feedback/worker';
import { type RunningServer, startHttpServer } from '@/http/listen';
import { createLogger, type Logger } from '@/logger';
import { scheduleCachePurge } from '@/maintenance';

/** Applies migrations, starts the workers and listens. `stop` finishes the work in flight, then disconnects. */
export async function startServer(config: Config, logger: Logger = createLogger()): Promise<RunningServer> {
  await applyMigrations(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL, logger);
  const jobQueue = await startJobQueue(config.DATABASE_URL, logger);

  await createDeliveryQueue(jobQueue);
  await startDeliveryWorker({ database, jobQueue }, config, logger);
  await scheduleCachePurge(database, jobQueue);

  const app = createApp({ config, database, jobQueue, logger });
  const httpServer = await startHttpServer(app, config.PORT, config.HOST);
  logger.info(`listening on ${httpServer.url}`);

  return {
    url: httpServer.url,
    async stop() {
      await httpServer.stop();
      // After `timeout`, pg-boss releases an active job, and another instance would send its mail again.
      await jobQueue.stop({ timeout: DELIVERY_TIMEOUT_SECONDS * 1000 });
      await database.$client.end();
      logger.info('stopped');
    },
  };
}
