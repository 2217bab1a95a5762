import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { applyMigrations } from '@/db/migrate';
import { startDatabaseProxy } from '@tests/support/database-proxy';
import { useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

test('applies each migration once when instances start together', async () => {
  const migrationCount = readdirSync('migrations').filter((fileName) => fileName.endsWith('.sql')).length;

  await Promise.all([applyMigrations(database.url), applyMigrations(database.url), applyMigrations(database.url)]);

  expect(await database.queryRows('SELECT * FROM drizzle.__drizzle_migrations')).toHaveLength(migrationCount);
});

test('names the address and the setting, but not the password, when PostgreSQL does not answer', async () => {
  const proxy = await startDatabaseProxy(database);
  const { host } = new URL(proxy.url);
  proxy.startOutage();

  await expect(applyMigrations(`postgres://udaya:password@${host}/udaya`)).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://udaya@${host}. Start it, or set DATABASE_URL.`,
  );
});
