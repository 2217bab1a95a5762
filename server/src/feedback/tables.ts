import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { CATEGORIES } from './schema';

export const feedbackMessages = pgTable('feedback_messages', {
  id: uuid('id').primaryKey(),
  category: text('category', { enum: CATEGORIES }).notNull(),
  text: text('text').notNull(),
  replyEmail: text('reply_email'),
  language: text('language'),
  appVersion: text('app_version'),
  platform: text('platform'),
  receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
  /** When the SMTP server accepted the mail; `null` until then. */
  deliveredAt: timestamp('delivered_at', { withTimezone: true }),
});

export type FeedbackMessage = typeof feedbackMessages.$inferSelect;
