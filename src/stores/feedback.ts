import { z } from 'zod';

import {
  EMPTY_DRAFT,
  type FeedbackDraft,
  feedbackDraftSchema,
  type FeedbackMessage,
  feedbackMessageSchema,
} from '@/domain/feedback';
import type { Services } from '@/platform';

import { type DocumentStore, loadDocumentStore, loadRecordStore, type RecordStore } from './persistence';

export type FeedbackStores = {
  draft: DocumentStore<FeedbackDraft>;
  messages: RecordStore<FeedbackMessage>;
  /** The ISO time at which the server's Retry-After ends, or `null`. */
  pausedUntil: DocumentStore<string | null>;
};

export async function loadFeedbackStores({ storage }: Pick<Services, 'storage'>): Promise<FeedbackStores> {
  const [draft, messages, pausedUntil] = await Promise.all([
    loadDocumentStore(storage, {
      key: 'feedback-draft',
      version: 1,
      schema: feedbackDraftSchema,
      defaultValue: EMPTY_DRAFT,
    }),
    loadRecordStore(storage, { name: 'feedback', version: 1, schema: feedbackMessageSchema, getId: ({ id }) => id }),
    loadDocumentStore(storage, {
      key: 'feedback-pause',
      version: 1,
      schema: z.iso.datetime().nullable(),
      defaultValue: null,
    }),
  ]);
  return { draft, messages, pausedUntil };
}
