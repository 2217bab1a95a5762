// Fails when a generated file no longer matches its source. Changes no tracked file.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';

import { generateOpenApiJson } from '@/openapi';

import { MIGRATIONS_DIRECTORY, TABLES_GLOB } from '../drizzle.config';

const MIGRATIONS_COPY = '.cache/migrations';

/** drizzle-kit has no dry run, so it generates into a copy of the migrations. */
function areMigrationsCurrent(): boolean {
  rmSync(MIGRATIONS_COPY, { recursive: true, force: true });
  cpSync(MIGRATIONS_DIRECTORY, MIGRATIONS_COPY, { recursive: true });
  const commandArguments = ['generate', '--dialect=postgresql', `--schema=${TABLES_GLOB}`, `--out=${MIGRATIONS_COPY}`];
  return execFileSync('drizzle-kit', commandArguments, { encoding: 'utf8' }).includes('No schema changes');
}

if (readFileSync('openapi.json', 'utf8') !== generateOpenApiJson()) {
  throw new Error('openapi.json does not match the routes; run `npm run generate:api` in the project root');
}
if (!areMigrationsCurrent()) {
  throw new Error('migrations/ does not match the tables; run `npm run generate:migration` in server/');
}
