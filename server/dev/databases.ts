import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';

import { runWithClient } from '@/db/database';

/** The PostgreSQL server on which development, tests and benchmarks create their databases. */
export const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432';

export type TemporaryDatabase = { name: string; url: string; drop: () => Promise<void> };

/** Creates the database `name` unless it exists, and returns its URL. The role needs CREATEDB. */
export async function ensureDatabase(name: string): Promise<string> {
  await runWithClient(POSTGRES_URL, async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  });
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `udaya_temporary_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    async drop() {
      await runWithClient(POSTGRES_URL, (client) => client.query(`DROP DATABASE ${escapeIdentifier(name)} (FORCE)`));
    },
  };
}
