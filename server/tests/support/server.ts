import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { parseConfig } from '@/config';
import { runWithClient } from '@/db/database';
import { createLogger } from '@/logger';
import { startServer } from '@/server';
import { createTemporaryDatabase } from '@dev/databases';
import { startServerProcess } from '@dev/server-process';

export const DEFAULT_ENVIRONMENT = {
  PORT: '0',
  SMTP_URL: 'smtp://smtp.invalid',
  FEEDBACK_FROM: 'Udaya <feedback@udaya.test>',
  FEEDBACK_TO: 'owner@udaya.test',
  FEEDBACK_RATE_LIMIT: '1000000',
  API_RATE_LIMIT: '1000000',
};

/** Gives the calling test file a database of its own. `name` and `url` are set before its first test. */
export function useTestDatabase() {
  let temporaryDatabase;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
  });
  afterAll(() => temporaryDatabase?.drop());

  return {
    get name() {
      return temporaryDatabase.name;
    },
    get url() {
      return temporaryDatabase.url;
    },
    async queryRows(text, values = []) {
      const { rows } = await runWithClient(temporaryDatabase.url, (client) => client.query(text, values));
      return rows;
    },
  };
}

/** Starts the real server for the current test, with `environment` over the defaults, and captures its logs. */
export async function startTestServer(database, environment = {}) {
  const logLines = [];
  const config = parseConfig({ ...DEFAULT_ENVIRONMENT, DATABASE_URL: database.url, ...environment });
  const server = await startServer(config, createLogger({ write: (line) => logLines.push(line) }));

  let stopPromise;
  const stop = () => (stopPromise ??= server.stop());
  onTestFinished(stop);

  return { url: server.url, request: supertest(server.url), getLogText: () => logLines.join(''), stop };
}

/** Starts the production entry point in a child process, for a test that sends it a signal. */
export async function startTestProcess(database, environment) {
  const { url, stop } = await startServerProcess({ DATABASE_URL: database.url, ...environment });
  onTestFinished(() => stop());
  return { request: supertest(url), stop };
}
