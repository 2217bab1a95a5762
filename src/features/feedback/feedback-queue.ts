import { v4 as createUuid } from 'uuid';

import { type FeedbackContent, type FeedbackMessage, getNextSequence } from '@/domain/feedback';
import { toIsoString } from '@/domain/time';
import { type Connectivity, subscribeToForeground } from '@/platform';

import { createQueueFlusher, type FlusherDependencies, type QueueFlusher } from './queue-flusher';

export type FeedbackQueue = Pick<QueueFlusher, 'sendingIdStore' | 'flushQueue'> & {
  /** Resolves with the new message's id once it is stored as queued, without waiting for the first attempt. */
  enqueueMessage: (content: FeedbackContent) => Promise<string>;
  /** Stores `message` as it is, with its id and position, and flushes. */
  saveMessage: (message: FeedbackMessage) => Promise<void>;
  /** Flushes now, on reconnect, on return to the foreground and when a retry is due. Returns the stop function. */
  startAutomaticFlush: () => () => void;
};

export function createFeedbackQueue(dependencies: FlusherDependencies & { connectivity: Connectivity }): FeedbackQueue {
  const { clock, connectivity, stores } = dependencies;
  const { sendingIdStore, flushQueue, resetBackoff } = createQueueFlusher(dependencies, flushIfOnline);
  let isStarted = false;

  function flushIfOnline(): void {
    if (isStarted && connectivity.isOnline()) void flushQueue();
  }

  async function saveMessage(message: FeedbackMessage): Promise<void> {
    await stores.messages.getState().saveRecords([message]);
    flushIfOnline();
  }

  async function enqueueMessage(content: FeedbackContent): Promise<string> {
    const id = createUuid();
    const sequence = getNextSequence(stores.messages.getState().records);
    await saveMessage({ ...content, id, sequence, state: 'queued', createdAt: toIsoString(clock.getNow()) });
    return id;
  }

  function startAutomaticFlush(): () => void {
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      resetBackoff();
      flushIfOnline();
    });
    const unsubscribeFromForeground = subscribeToForeground(flushIfOnline);
    isStarted = true;
    flushIfOnline();
    return () => {
      isStarted = false;
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
    };
  }

  return { sendingIdStore, flushQueue, enqueueMessage, saveMessage, startAutomaticFlush };
}
