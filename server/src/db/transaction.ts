import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

import type { Database } from './database';

export type Transaction = PgDatabase<NodePgQueryResultHKT>;

/** Replaces `database.transaction`, which never returns its client to the pool when BEGIN fails. */
export async function runInTransaction(
  database: Database,
  run: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await drizzle(client).transaction(run);
    client.release();
  } catch (error) {
    // Destroys the connection, because after a timeout its transaction may still be open.
    client.release(true);
    throw error;
  }
}
