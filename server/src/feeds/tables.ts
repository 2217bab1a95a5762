import { index, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const feedCache = pgTable(
  'feed_cache',
  {
    key: text('key').primaryKey(),
    /** `pending`: an instance is calling the provider. `ready`: `payload` is set. `failed`: a backoff is running. */
    status: text('status', { enum: ['pending', 'ready', 'failed'] }).notNull(),
    payload: jsonb('payload'),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('feed_cache_expires_at_index').on(table.expiresAt)],
);
