import { useStore } from 'zustand';

import { type FeedbackMessage, listQueuedMessages } from '@/domain/feedback';
import { useStores } from '@/stores/stores-context';

export function useMessages(): readonly FeedbackMessage[] {
  return useStore(useStores().feedback.messages, (state) => state.records);
}

export function useWaitingFeedbackCount(): number {
  return listQueuedMessages(useMessages()).length;
}
