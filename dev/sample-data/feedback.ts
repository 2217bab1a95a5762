import type { FeedbackMessage } from '@/domain/feedback';
import { DAY_MS, toIsoString } from '@/domain/time';

import type { Seed } from './seed';

type MessageValues = Pick<FeedbackMessage, 'text' | 'state'> & Partial<FeedbackMessage>;

/** Stores `messages`, given oldest first, three days apart. */
export function seedFeedbackMessages(messages: readonly MessageValues[]): Seed {
  return ({ feedback }, now) =>
    feedback.messages.getState().saveRecords(
      messages.map((values, index) => ({
        id: `feedbac0-0000-4000-8000-${String(index).padStart(12, '0')}`,
        sequence: index + 1,
        createdAt: toIsoString(now - (messages.length - index) * 3 * DAY_MS),
        category: 'suggestion',
        replyEmail: '',
        language: 'en',
        appVersion: '1.0.0',
        platform: 'android',
        ...values,
      })),
    );
}

export const seedSampleFeedback = seedFeedbackMessages([{ text: 'A reminder for Ekadashi would help', state: 'sent' }]);
