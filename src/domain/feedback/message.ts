import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';

import { type FeedbackDraft, feedbackDraftSchema, normalizeText } from './draft';

export const MAX_SENT_MESSAGE_COUNT = 20;

export const feedbackMessageSchema = feedbackDraftSchema.extend({
  /** The server's idempotency key. */
  id: z.uuid(),
  state: z.enum(['queued', 'sent', 'rejected']),
  /** Orders the queue. Unlike `createdAt`, it does not depend on the device clock. */
  sequence: z.number().int(),
  createdAt: z.iso.datetime(),
  language: z.enum(LANGUAGES),
  appVersion: z.string(),
  platform: z.string(),
});

export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;

/** What the user submits: the form's fields and the details that are sent along. */
export type FeedbackContent = Omit<FeedbackMessage, 'id' | 'state' | 'sequence' | 'createdAt'>;

export function sortNewestFirst(messages: readonly FeedbackMessage[]): FeedbackMessage[] {
  return [...messages].sort((first, second) => second.sequence - first.sequence);
}

export function getNextSequence(messages: readonly FeedbackMessage[]): number {
  return messages.reduce((maximum, { sequence }) => Math.max(maximum, sequence), 0) + 1;
}

/** Queueing a message and clearing its draft are two writes, so a crash between them leaves both stored. */
export function isDraftSubmitted(draft: FeedbackDraft, messages: readonly FeedbackMessage[]): boolean {
  return sortNewestFirst(messages)[0]?.text === normalizeText(draft.text);
}

/** Returns the messages that wait to be sent, oldest first. */
export function listQueuedMessages(messages: readonly FeedbackMessage[]): FeedbackMessage[] {
  return sortNewestFirst(messages.filter(({ state }) => state === 'queued')).reverse();
}

/** Returns the ids of the sent messages beyond the newest MAX_SENT_MESSAGE_COUNT. */
export function listExcessSentIds(messages: readonly FeedbackMessage[]): string[] {
  const sentMessages = sortNewestFirst(messages.filter(({ state }) => state === 'sent'));
  return sentMessages.slice(MAX_SENT_MESSAGE_COUNT).map(({ id }) => id);
}
