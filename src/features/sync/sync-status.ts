import { RemoteCalendarError, type SyncProgress } from '@/domain/sync';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export type SyncFailure = 'network' | 'unauthorized' | 'rateLimited' | 'unavailable' | 'storage';

export type SyncStatus = {
  /** `null` between runs. */
  progress: SyncProgress | null;
  /** The reason why the last run stopped, or `null` when it completed. */
  failure: SyncFailure | null;
};

export const IDLE_STATUS: SyncStatus = { progress: null, failure: null };

export function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof RemoteCalendarError)) return 'storage';
  const { kind } = error;
  return kind === 'network' || kind === 'unauthorized' || kind === 'rateLimited' ? kind : 'unavailable';
}

/** Returns the exponential backoff after `failureCount` consecutive failures, with up to 25% of jitter. */
export function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 + Math.random() / 4);
}
