import { findChase, formatOvers, formatRunRate, listTeamScores } from '@/domain/cricket';
import { buildInnings, FINISHED_TEST, LIVE_ODI, UPCOMING_TEST } from '@tests/fixtures/cricket';

const UNORDERED_INNINGS = [buildInnings(0, [214, 4, 230], null), buildInnings(1, [287, 8, 300], null)];

test.each([
  [0, '0'],
  [5, '0.5'],
  [230, '38.2'],
  [300, '50'],
])('formats %i balls as %s overs', (ballCount, expectedText) => {
  expect(formatOvers(ballCount)).toBe(expectedText);
});

test.each([
  [10, 3, '20.00'],
  [214, 230, '5.58'],
  [1, 0, null],
])('computes the run rate of %i runs in %i balls as %s', (runCount, ballCount, expectedRate) => {
  expect(formatRunRate(runCount, ballCount)).toBe(expectedRate);
});

test('lists the teams in batting order', () => {
  expect(listTeamScores(LIVE_ODI).map(({ teamIndex }) => teamIndex)).toEqual([1, 0]);
});

test.each([
  ['the batting team', LIVE_ODI, ['low', 'high']],
  ['the winner', FINISHED_TEST, ['high', 'low']],
  ['neither team before the start', UPCOMING_TEST, ['normal', 'normal']],
  ['neither team when the batting order is unknown', { ...LIVE_ODI, innings: UNORDERED_INNINGS }, ['normal', 'normal']],
])('emphasizes %s', (_description, match, expectedEmphases) => {
  expect(listTeamScores(match).map(({ emphasis }) => emphasis)).toEqual(expectedEmphases);
});

describe('findChase', () => {
  test('reads a revised target from the status', () => {
    const chase = findChase({ ...LIVE_ODI, statusText: 'India need 20 runs in 10 balls (DLS method)' });

    expect(chase).toMatchObject({ target: 234, requiredRunRate: '12.00' });
  });

  test('has no required rate when the status states no ball count', () => {
    expect(findChase({ ...LIVE_ODI, statusText: 'India need 74 runs' })).toMatchObject({ requiredRunRate: null });
  });

  test('returns null before the chasing innings is listed', () => {
    const statusText = 'Innings Break - India need 288 runs';

    expect(findChase({ ...LIVE_ODI, statusText, innings: LIVE_ODI.innings.slice(0, 1) })).toBeNull();
  });
});
