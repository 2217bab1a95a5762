import { useStore } from 'zustand';

import type { FeedbackMessage } from '@/domain/feedback';
import { useStores } from '@/stores/stores-context';

export function useMessages(): readonly FeedbackMessage[] {
  return useStore(useStores().feedback.messages, (state) => state.records);
}

/** Includes rejected messages, so that a rejection on another screen does not look like a delivery. */
export function useWaitingFeedbackCount(): number {
  return useMessages().filter(({ state }) => state !== 'sent').length;
}
