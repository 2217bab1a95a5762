import { DAY_MS, type Instant, MINUTE_MS, SECOND_MS } from '@/domain/time';

const FIRST_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

export const MAX_RETRY_AFTER_MS = DAY_MS;

/** Returns the delay after `failureCount` consecutive failures, counted from 1. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** A `pausedUntil` over MAX_RETRY_AFTER_MS ahead means that the device clock was set back, and counts as past. */
export function getRemainingPauseMs(pausedUntil: string | null, now: Instant): number {
  const remainingMs = pausedUntil === null ? 0 : Date.parse(pausedUntil) - now;
  return remainingMs > 0 && remainingMs <= MAX_RETRY_AFTER_MS ? remainingMs : 0;
}
