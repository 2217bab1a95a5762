import { DAY_MS, SECOND_MS } from '@/feeds/durations';

import type { ResponseInfo } from './provider/client';

export const MIN_LIFETIME_MS = 30 * SECOND_MS;

/** The rest of the remaining hits is left for match details. */
const LIST_QUOTA_RATIO = 0.8;

/** The quota resets at 00:00 UTC. */
function getTimeUntilResetMs(now: number): number {
  return DAY_MS - (now % DAY_MS);
}

/**
 * Returns the lifetime that spreads the remaining hits evenly until the quota resets.
 * `responseInfos` has one entry for each upstream call of a refresh.
 */
export function computeLifetimeMs(responseInfos: ResponseInfo[], now: number): number {
  const refreshHitCount = responseInfos.reduce((sum, { hitsUsed }) => sum + hitsUsed, 0);
  const remainingHitCount = Math.min(...responseInfos.map(({ hitsLimit, hitsToday }) => hitsLimit - hitsToday));
  const refreshCount = Math.max(0, Math.floor((remainingHitCount * LIST_QUOTA_RATIO) / refreshHitCount));
  return Math.max(MIN_LIFETIME_MS, Math.ceil(getTimeUntilResetMs(now) / (refreshCount + 1)));
}

/** Returns the time until the remaining hits again cover the list's share of the rest of the day; 0 when they do. */
export function computeDetailBackoffMs({ hitsLimit, hitsToday }: ResponseInfo, now: number): number {
  const remainingHitCount = hitsLimit - hitsToday;
  const coveredDurationMs = remainingHitCount > 0 ? (remainingHitCount / (hitsLimit * LIST_QUOTA_RATIO)) * DAY_MS : 0;
  return Math.max(0, Math.ceil(getTimeUntilResetMs(now) - coveredDurationMs));
}
