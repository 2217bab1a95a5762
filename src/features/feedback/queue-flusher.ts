import { createStore, type StoreApi } from 'zustand';

import type { BackendClient } from '@/api/backend-client';
import { BackendError } from '@/api/backend-error';
import { postFeedback } from '@/api/feedback';
import {
  type FeedbackMessage,
  getBackoffMs,
  getRemainingPauseMs,
  listExcessSentIds,
  listQueuedMessages,
  MAX_RETRY_AFTER_MS,
} from '@/domain/feedback';
import { toIsoString } from '@/domain/time';
import type { Clock } from '@/platform';
import type { FeedbackStores } from '@/stores/feedback';

export type FlusherDependencies = { client: BackendClient; clock: Clock; stores: FeedbackStores };

export type QueueFlusher = {
  /** The id of the message whose request is in flight, or `null`. */
  sendingIdStore: StoreApi<string | null>;
  /** Sends the queued messages oldest first, or joins the running flush. Never rejects. */
  flushQueue: () => Promise<void>;
  resetBackoff: () => void;
};

/** Returns the final state for `message`, and throws on a failure that a retry can fix. */
async function postMessage(client: BackendClient, message: FeedbackMessage): Promise<'sent' | 'rejected'> {
  try {
    await postFeedback(client, message);
    return 'sent';
  } catch (error) {
    if (error instanceof BackendError && error.kind === 'invalidInput') return 'rejected';
    throw error;
  }
}

/** Calls `onRetryDue` when the backoff or Retry-After that follows a failed flush has elapsed. */
export function createQueueFlusher(
  { client, clock, stores }: FlusherDependencies,
  onRetryDue: () => void,
): QueueFlusher {
  const { saveRecords, removeRecords } = stores.messages.getState();
  const sendingIdStore = createStore<string | null>(() => null);
  let runningFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleRetry(delayMs: number): void {
    retryTimer = setTimeout(onRetryDue, delayMs);
  }

  function resetBackoff(): void {
    failureCount = 0;
  }

  function findNextMessage(): FeedbackMessage | undefined {
    return listQueuedMessages(stores.messages.getState().records)[0];
  }

  async function sendQueuedMessages(): Promise<void> {
    for (let message = findNextMessage(); message; message = findNextMessage()) {
      sendingIdStore.setState(message.id);
      const state = await postMessage(client, message);
      await saveRecords([{ ...message, state }]);
      await removeRecords(listExcessSentIds(stores.messages.getState().records));
      resetBackoff();
    }
  }

  async function handleFailure(error: unknown): Promise<void> {
    const retryAfterMs = error instanceof BackendError ? Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS) : 0;
    if (retryAfterMs > 0) {
      const { updateValue } = stores.pausedUntil.getState();
      // After a failed write, the timer below still waits for `retryAfterMs`.
      await updateValue(() => toIsoString(clock.getNow() + retryAfterMs)).catch(() => undefined);
    }
    failureCount += 1;
    scheduleRetry(Math.max(retryAfterMs, getBackoffMs(failureCount)));
  }

  async function runFlush(): Promise<void> {
    clearTimeout(retryTimer);
    const pauseMs = getRemainingPauseMs(stores.pausedUntil.getState().value, clock.getNow());
    if (pauseMs > 0) scheduleRetry(pauseMs);
    else await sendQueuedMessages().catch(handleFailure);
  }

  function flushQueue(): Promise<void> {
    runningFlush ??= runFlush().finally(() => {
      runningFlush = null;
      sendingIdStore.setState(null);
    });
    return runningFlush;
  }

  return { sendingIdStore, flushQueue, resetBackoff };
}
