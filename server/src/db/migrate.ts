import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runWithClient } from './database';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. A session-level advisory lock serializes instances that start together. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('udaya_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
