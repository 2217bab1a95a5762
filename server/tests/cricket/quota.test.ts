import { expect, test } from 'vitest';

import { computeDetailBackoffMs, computeLifetimeMs } from '@/cricket/quota';
import { DAY_MS, HOUR_MS } from '@/feeds/durations';

const MIDNIGHT = Date.parse('2027-01-14T00:00:00Z');
const HITS_PER_REFRESH = 3;

function buildInfos(hitsToday, hitsLimit) {
  return Array.from({ length: HITS_PER_REFRESH }, () => ({ hitsToday, hitsLimit, hitsUsed: 1 }));
}

test('is 30 s when the plan allows it', () => {
  expect(computeLifetimeMs(buildInfos(3, 100_000), MIDNIGHT)).toBe(30_000);
});

test('grows as the remaining quota shrinks', () => {
  expect(computeLifetimeMs(buildInfos(1500, 2000), MIDNIGHT)).toBeGreaterThan(
    computeLifetimeMs(buildInfos(3, 2000), MIDNIGHT),
  );
});

test.each([98, 100, 114])('lasts until the reset after %i of 100 hits', (hitsToday) => {
  expect(computeLifetimeMs(buildInfos(hitsToday, 100), MIDNIGHT + 18 * HOUR_MS)).toBe(6 * HOUR_MS);
});

test.each([100, 2000, 10_000])('keeps a day of constant viewing within %i hits', (hitsLimit) => {
  let hitsToday = 0;
  let now = MIDNIGHT;
  while (now < MIDNIGHT + DAY_MS) {
    hitsToday += HITS_PER_REFRESH;
    now += computeLifetimeMs(buildInfos(hitsToday, hitsLimit), now);
  }

  expect(hitsToday).toBeLessThanOrEqual(hitsLimit);
});

test.each([
  [60, 0],
  [80, 6],
  [114, 12],
])('after %i of 100 hits at noon, suspends match details for %i hours', (hitsToday, expectedHours) => {
  expect(computeDetailBackoffMs({ hitsToday, hitsLimit: 100 }, MIDNIGHT + 12 * HOUR_MS)).toBe(expectedHours * HOUR_MS);
});
