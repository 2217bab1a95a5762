import { createApp } from '@/app';
import type { Config } from '@/config';
import { openDatabase } from '@/db/database';
import { applyMigrations } from '@/db/migrate';
import { type RunningServer, startHttpServer } from '@/http/listen';
import { createLogger, type Logger } from '@/logger';

/** Applies migrations and listens. `stop` finishes the work in flight, then closes every connection. */
export async function startServer(config: Config, logger: Logger = createLogger()): Promise<RunningServer> {
  await applyMigrations(config.DATABASE_URL);
  const database = openDatabase(config.DATABASE_URL, logger);
  const httpServer = await startHttpServer(createApp({ config, database, logger }), config.PORT, config.HOST);
  logger.info(`listening on ${httpServer.url}`);

  return {
    url: httpServer.url,
    async stop() {
      await httpServer.stop();
      await database.$client.end();
      logger.info('stopped');
    },
  };
}
