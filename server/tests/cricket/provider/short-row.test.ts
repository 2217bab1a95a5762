import { expect, test, vi } from 'vitest';

import { shortRowSchema } from '@/cricket/provider/short-row';
import { buildShortRow, NOW } from '@tests/fixtures/cricket';

vi.setSystemTime(NOW);

function parseRow(overrides) {
  return shortRowSchema.parse(buildShortRow(overrides));
}

test('reads team names with and without a short name', () => {
  expect(parseRow({ t2: 'Hong Kong, China' }).teams).toEqual([
    { name: 'India', shortName: 'IND' },
    { name: 'Hong Kong, China', shortName: null },
  ]);
});

test('reads the score of a second team that bats first', () => {
  expect(parseRow({ t2s: '98/3 (11.4)' }).innings).toEqual([
    { teamIndex: 1, number: null, runCount: 98, wicketCount: 3, ballCount: 70 },
  ]);
});

test.each([
  ['upcoming', { ms: 'fixture' }],
  ['upcoming', { ms: 'live', status: 'Match not started' }],
  ['live', { ms: 'live', status: 'India opt to bat' }],
  ['live', { ms: 'result', status: 'Day 1: Stumps', t1s: '301/4 (90)' }],
  ['finished', { ms: 'result', status: 'India won by 1 wkt' }],
])('reads the state %s from %j', (expectedState, overrides) => {
  expect(parseRow(overrides).state).toBe(expectedState);
});
