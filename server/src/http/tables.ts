import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The layout that rate-limiter-flexible requires. A migration makes it UNLOGGED, so a request waits for no fsync. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
