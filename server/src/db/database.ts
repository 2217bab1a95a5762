import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool } from 'pg';

import type { Logger } from '@/logger';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

export type Database = NodePgDatabase & { $client: Pool };

/** Creates a connection pool. Close it with `database.$client.end()`. */
export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void => logger.error({ error }, 'database connection lost');
  // An 'error' event without a listener ends the process. The pool listens to its idle clients only.
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return drizzle(pool);
}

/** Calls `run` with a connection of its own. A connection error names the address, without the password. */
export async function runWithClient<Result>(
  databaseUrl: string,
  run: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (cause) {
    const address = `postgres://${client.user}@${client.host}:${client.port}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address}. Start it, or set DATABASE_URL.`, { cause });
  }
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}
