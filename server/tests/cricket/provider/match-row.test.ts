import { describe, expect, test, vi } from 'vitest';

import { matchRowSchema } from '@/cricket/provider/match-row';
import { buildMatchRow, buildScore, MATCH_ID, NOW } from '@tests/fixtures/cricket';

vi.setSystemTime(NOW);
vi.stubEnv('TZ', 'Asia/Kolkata');

function parseRow(overrides = {}) {
  return matchRowSchema.parse(buildMatchRow(overrides));
}

test('maps a live row', () => {
  expect(parseRow()).toEqual({
    id: MATCH_ID,
    state: 'live',
    label: '2nd ODI',
    series: 'India tour of Australia, 2027',
    venue: 'Sydney Cricket Ground, Sydney',
    isMultiDay: false,
    startDate: '2027-01-14',
    startsAt: '2027-01-14T03:30:00.000Z',
    teams: [
      { name: 'Australia', shortName: 'AUS' },
      { name: 'India', shortName: 'IND' },
    ],
    innings: [
      { teamIndex: 0, number: 1, runCount: 287, wicketCount: 8, ballCount: 300 },
      { teamIndex: 1, number: 1, runCount: 214, wicketCount: 4, ballCount: 230 },
    ],
    statusText: 'India need 74 runs',
    winnerIndex: null,
    toss: null,
  });
});

test.each([
  ['no score', { score: undefined }, { innings: [] }],
  ['no teamInfo', { teamInfo: undefined }, { teams: [{ shortName: null }, { shortName: null }] }],
  ['an empty status and venue', { status: '', venue: '' }, { statusText: null, venue: null }],
  ['no date', { dateTimeGMT: undefined }, { startDate: null, startsAt: null }],
  ['a midnight start', { dateTimeGMT: '2027-01-14T00:00:00' }, { startDate: '2027-01-14', startsAt: null }],
  ['undecided teams', { teams: ['Tbc', 'Tbc'] }, { teams: [{ name: null }, { name: null }] }],
  ['an undecided venue', { venue: 'TBC, TBC' }, { venue: null }],
  ['no series', { name: 'Australia vs India, Final' }, { label: 'Final', series: null }],
  [
    'a Test label and no matchType',
    { name: 'Australia vs India, 1st Test', matchType: undefined },
    { isMultiDay: true },
  ],
  ['a lower-case toss winner', { tossWinner: 'india', tossChoice: 'bat' }, { toss: { teamIndex: 1, choice: 'bat' } }],
  [
    'one team entry and a comma in a team name',
    { name: 'Nepal vs Hong Kong, China, Pool B, Sixes 2027', teams: ['Hong Kong'] },
    { teams: [{ name: 'Nepal' }, { name: 'Hong Kong, China' }], label: 'Pool B' },
  ],
])('maps a row with %s', (_description, overrides, expected) => {
  expect(parseRow(overrides)).toMatchObject(expected);
});

test('rejects a row that does not name two teams', () => {
  expect(matchRowSchema.safeParse(buildMatchRow({ name: 'Final', teams: [] })).success).toBe(false);
});

test.each([
  ['finished', { status: 'India won by 6 wkts', matchEnded: false }],
  ['finished', { status: 'Match drawn' }],
  ['finished', { status: 'No result (rain)' }],
  ['finished', { status: 'Match abandoned without toss', score: [], matchStarted: false }],
  ['finished', { status: 'Match tied' }],
  ['finished', { status: 'Match tied (India won the Super Over)' }],
  ['finished', { status: '', matchEnded: true }],
  ['live', { status: 'Match tied (Super Over in progress)' }],
  ['live', { status: 'Day 2: Stumps - India trail by 73 runs', matchEnded: true }],
  ['live', { status: 'Day 3: Play abandoned' }],
  ['live', { status: 'Innings Break', matchStarted: false }],
  ['live', { status: 'India opt to bowl', score: [], matchStarted: false }],
  ['live', { dateTimeGMT: '2027-01-14T21:30:00' }],
  ['live', { dateTimeGMT: '2027-01-10T03:30:00', matchType: 'test' }],
  ['upcoming', { status: 'Match starts at Jan 14, 03:30 GMT', score: [], matchStarted: true }],
  ['upcoming', { status: 'Match postponed', score: [], matchStarted: false }],
  ['stale', { dateTimeGMT: '2027-01-10T03:30:00' }],
  ['stale', { dateTimeGMT: '2027-01-07T03:30:00', matchType: 'test' }],
  ['stale', { dateTimeGMT: '2027-01-10T03:30:00', status: 'Match not started', score: [] }],
])('reads the state %s from %j', (expectedState, overrides) => {
  expect(parseRow(overrides).state).toBe(expectedState);
});

test.each([
  [1, { status: 'India won by 9 runs (DLS method)' }],
  [0, { status: 'Match tied (Australia won the Super Over)' }],
  [1, { status: '', matchWinner: 'India' }],
  [null, { status: 'No result', matchWinner: 'No Winner' }],
])('reads the winner index %s from %j', (expectedIndex, overrides) => {
  expect(parseRow(overrides).winnerIndex).toBe(expectedIndex);
});

describe('innings of India vs India A', () => {
  test.each([
    [
      ['India A Inning 1', 'India Inning 1'],
      [1, 0],
    ],
    [
      ['india Inning 1', 'India,India A Inning 1'],
      [0, 1],
    ],
    [
      ['india a Inning 1', 'India,India A Inning 1'],
      [1, 0],
    ],
    [
      ['india Inning 1', 'India,India A Inning 1', 'India,India A Inning 2', 'india Inning 2'],
      [0, 1, 1, 0],
    ],
    [
      [' Inning 1', 'IndiaIndia A Inning 1'],
      [null, null],
    ],
  ])('assigns %j to the teams %j', (labels, expectedIndexes) => {
    const { innings } = parseRow({ teams: ['India', 'India A'], score: labels.map((label) => buildScore(label)) });

    expect(innings.map(({ teamIndex }) => teamIndex)).toEqual(expectedIndexes);
  });
});
