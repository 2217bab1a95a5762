import { getBackoffMs, getRemainingPauseMs } from '@/domain/feedback';

test.each([
  [1, 5000],
  [2, 10_000],
  [6, 160_000],
  [7, 300_000],
  [5000, 300_000],
])('backs off after failure %i for %i ms', (failureCount, expectedMs) => {
  expect(getBackoffMs(failureCount)).toBe(expectedMs);
});

test.each([
  ['no pause', null, 0],
  ['a past pause', '2027-01-14T03:59:00Z', 0],
  ['a current pause', '2027-01-14T04:02:00Z', 120_000],
  ['a pause from before the clock was set back', '2028-01-14T04:00:00Z', 0],
])('computes the remaining time of %s', (_description, pausedUntil, expectedMs) => {
  expect(getRemainingPauseMs(pausedUntil, Date.parse('2027-01-14T04:00:00Z'))).toBe(expectedMs);
});
