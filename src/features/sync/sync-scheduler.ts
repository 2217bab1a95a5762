import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { RunOptions } from './run-sync';
import { computeRetryDelayMs, IDLE_STATUS, type SyncFailure, type SyncStatus, toSyncFailure } from './sync-status';

/** Runs one sync at a time. A failure is reported through `status`, so the returned promises do not reject for it. */
export type SyncScheduler = {
  status: StoreApi<SyncStatus>;
  /** Resolves after a run that started later than this call. Calls made during a run share one further run. */
  startRun: () => Promise<void>;
  /** Like `startRun`, but does nothing while the user has to sign in again or a rate limit is backing off. */
  requestRun: () => Promise<void>;
  /** Aborts the current run, and cancels the queued run and the retry. */
  cancelRun: () => void;
  /** Cancels the current run, then runs `task` while no sync can start. */
  runBetweenSyncs: <Result>(task: () => Promise<Result>) => Promise<Result>;
};

export function createSyncScheduler(runSync: (options: RunOptions) => Promise<void>): SyncScheduler {
  const status = createStore<SyncStatus>(() => IDLE_STATUS);
  const runExclusively = pLimit(1);
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function finishRun(failure: SyncFailure | null): void {
    failureCount = failure === null ? 0 : failureCount + 1;
    status.setState({ progress: null, failure });
    if (failure !== null && failure !== 'unauthorized') {
      retryTimer = setTimeout(() => void startRun(), computeRetryDelayMs(failureCount));
    }
  }

  async function executeRun(): Promise<void> {
    const wasCancelled = queuedRun === null;
    if (wasCancelled) return;
    queuedRun = null;
    clearTimeout(retryTimer);
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      await runSync({ signal, reportProgress: (progress) => status.setState({ progress }) });
      finishRun(null);
    } catch (error) {
      finishRun(signal.aborted ? null : toSyncFailure(error));
    }
  }

  function startRun(): Promise<void> {
    queuedRun ??= runExclusively(executeRun);
    return queuedRun;
  }

  function cancelRun(): void {
    queuedRun = null;
    clearTimeout(retryTimer);
    abortController.abort();
  }

  return {
    status,
    startRun,
    cancelRun,
    requestRun: async () => {
      const { failure } = status.getState();
      if (failure !== 'unauthorized' && failure !== 'rateLimited') await startRun();
    },
    runBetweenSyncs: (task) => {
      cancelRun();
      return runExclusively(task);
    },
  };
}
