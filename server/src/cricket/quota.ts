import { DAY_MS, SECOND_MS } from '@/feeds/durations';

import type { ResponseInfo } from './provider/client';

export const MIN_LIFETIME_MS = 30 * SECOND_MS;

/** The rest of the remaining hits is left for match details. */
const LIST_QUOTA_RATIO = 0.8;

/**
 * Returns the lifetime that spreads the remaining hits evenly until the quota resets at 00:00 UTC.
 * `responseInfos` has one entry for each upstream call of a refresh.
 */
export function computeLifetimeMs(responseInfos: ResponseInfo[], now: number): number {
  const refreshHitCount = responseInfos.reduce((sum, { hitsUsed }) => sum + hitsUsed, 0);
  const remainingHitCount = Math.min(...responseInfos.map(({ hitsLimit, hitsToday }) => hitsLimit - hitsToday));
  const refreshCount = Math.max(0, Math.floor((remainingHitCount * LIST_QUOTA_RATIO) / refreshHitCount));
  const timeUntilResetMs = DAY_MS - (now % DAY_MS);
  return Math.max(MIN_LIFETIME_MS, Math.ceil(timeUntilResetMs / (refreshCount + 1)));
}
