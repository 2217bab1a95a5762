// Starts the real server against stand-in upstream servers.
import { parseArgs } from 'node:util';
import createPrettyStream from 'pino-pretty';

import { parseConfig } from '@/config';
import { createLogger } from '@/logger';
import { startServer } from '@/server';
import { waitForShutdownSignal } from '@/shutdown';

import { createTemporaryDatabase, ensureDatabase } from './databases';
import { startStandInFeeds } from './feeds';
import { startInbox } from './inbox';

async function serveUntilShutdown(databaseUrl: string): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const logger = createLogger(createPrettyStream({ singleLine: true, ignore: 'pid,hostname' }));
  const port = Number(process.env.PORT || 3000);
  const feeds = await startStandInFeeds(process.env);
  const inbox = await startInbox(port === 0 ? 0 : port + 1);
  logger.info(`received mail is listed at ${inbox.httpUrl}`);

  const config = parseConfig({
    ...process.env,
    ...feeds.environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    FEEDBACK_FROM: 'Udaya <feedback@udaya.test>',
    FEEDBACK_TO: 'owner@udaya.test',
  });
  const server = await startServer(config, logger);

  await shutdownSignal;
  await server.stop();
  await Promise.all([inbox.stop(), feeds.stop()]);
}

const { values: options } = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } });

if (options['temporary-database']) {
  const database = await createTemporaryDatabase();
  await serveUntilShutdown(database.url).finally(database.drop);
} else {
  await serveUntilShutdown(await ensureDatabase('udaya_dev'));
}
