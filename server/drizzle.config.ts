import { defineConfig } from 'drizzle-kit';

export const TABLES_GLOB = './src/**/tables.ts';
export const MIGRATIONS_DIRECTORY = './migrations';

export default defineConfig({ dialect: 'postgresql', schema: TABLES_GLOB, out: MIGRATIONS_DIRECTORY });
