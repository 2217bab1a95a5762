import { createContext, use } from 'react';

import type { FeedbackQueue } from './feedback-queue';

export const FeedbackQueueContext = createContext<FeedbackQueue | null>(null);

export function useFeedbackQueue(): FeedbackQueue {
  const queue = use(FeedbackQueueContext);
  if (queue === null) throw new Error('useFeedbackQueue must be called inside FeedbackQueueProvider');
  return queue;
}
