import { describe, expect, test, vi } from 'vitest';

import {
  buildFailure,
  buildMatchId,
  buildMatchRow,
  buildScore,
  buildShortRow,
  MATCH_ID,
  NOW,
} from '@tests/fixtures/cricket';
import { useTestDatabase } from '@tests/support/server';
import { respondWithJson } from '@tests/support/upstream';

import { CRICKET_API_KEY, getLifetimeSeconds, respondWithRows, startCricketServer } from './cricket-server';

const MATCH_PATH = `/cricket/matches/${MATCH_ID}`;
const TOSS_ROW = buildMatchRow({ tossWinner: 'india', tossChoice: 'bowl', score: [] });

const database = useTestDatabase();

vi.setSystemTime(NOW);

function startServerWithRows(rows = {}) {
  return startCricketServer(database, respondWithRows(rows));
}

function startServerWithInfoHandler(handleInfoRequest) {
  return startCricketServer(database, (request, response) => {
    const handleRequest = request.path === '/v1/match_info' ? handleInfoRequest : respondWithRows();
    handleRequest(request, response);
  });
}

async function fetchMatches(rows) {
  const server = await startServerWithRows(rows);
  return (await server.request.get('/cricket/matches')).body.matches;
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => buildMatchRow({ id: buildMatchId(index) }));
}

describe('GET /cricket/matches', () => {
  test("lists live matches with India's first, then the latest results, then the earliest fixtures", async () => {
    const rows = [
      buildMatchRow({ id: 'older result', matchEnded: true, dateTimeGMT: '2027-01-10T03:30:00' }),
      buildMatchRow({ id: 'newer result', matchEnded: true }),
      buildMatchRow({ id: 'other live', teams: ['Nepal', 'Oman'], dateTimeGMT: '2027-01-14T09:00:00' }),
      buildMatchRow({ id: 'India live' }),
    ];
    const shortRows = [
      buildShortRow({ id: 'undated fixture', dateTimeGMT: undefined }),
      buildShortRow({ id: 'later fixture', dateTimeGMT: '2027-01-20T03:30:00' }),
      buildShortRow({ id: 'next fixture' }),
    ];

    const matches = await fetchMatches({ rows, shortRows });

    expect(matches.map((match) => match.id)).toEqual([
      'India live',
      'other live',
      'newer result',
      'older result',
      'next fixture',
      'later fixture',
      'undated fixture',
    ]);
  });

  test.each([0, 25, 26, 130])('reads every page of %i rows', async (rowCount) => {
    expect(await fetchMatches({ rows: buildRows(rowCount) })).toHaveLength(rowCount);
  });

  test.each([
    [25, ['Nepal', 'Mumbai Indians']],
    [30, ['Nepal', 'India Women']],
  ])('lists %i of 30 results between %j', async (expectedCount, teams) => {
    const rows = buildRows(30).map((row) => ({ ...row, teams, matchEnded: true }));

    expect(await fetchMatches({ rows })).toHaveLength(expectedCount);
  });

  test('prefers the full row of a match that both endpoints list', async () => {
    expect(await fetchMatches({ shortRows: [buildShortRow()] })).toMatchObject([{ label: '2nd ODI' }]);
  });

  test('drops a malformed row that is alone on its page', async () => {
    expect(await fetchMatches({ rows: [...buildRows(25), { id: 7 }] })).toHaveLength(25);
  });

  test('does not compress for a client that accepts no gzip', async () => {
    const server = await startServerWithRows({ rows: buildRows(25) });

    const { headers, body } = await server.request.get('/cricket/matches').set('Accept-Encoding', 'identity');

    expect(headers['content-encoding']).toBeUndefined();
    expect(body.matches.length).toBeGreaterThan(0);
  });

  test('compresses a long list', async () => {
    const server = await startServerWithRows({ rows: buildRows(25) });

    const { headers } = await server.request.get('/cricket/matches').set('Accept-Encoding', 'gzip');

    expect(headers['content-encoding']).toBe('gzip');
  });

  test('makes one refresh for 100 concurrent viewers', async () => {
    const server = await startServerWithRows();

    await Promise.all(Array.from({ length: 100 }, () => server.request.get('/cricket/matches').expect(200)));

    expect(server.upstreamRequests.map(({ path }) => path).sort()).toEqual(['/v1/cricScore', '/v1/currentMatches']);
  });

  test.each([
    [100_000, 30],
    [100, 1260],
  ])('with a limit of %i hits, caches the list for %i s', async (hitsLimit, expectedSeconds) => {
    await fetchMatches({ info: { hitsLimit } });

    expect(await getLifetimeSeconds(database, 'currentMatches')).toBe(expectedSeconds);
  });
});

describe('GET /cricket/matches/{id}', () => {
  test('adds the toss to the score of the list', async () => {
    const server = await startServerWithRows({ infoRow: TOSS_ROW });

    const { body } = await server.request.get(MATCH_PATH);

    expect(body.match).toMatchObject({
      toss: { teamIndex: 1, choice: 'bowl' },
      innings: [{ runCount: 287 }, { runCount: 214 }],
    });
  });

  test('completes the short row of a finished Test whose teams are in the opposite order', async () => {
    const status = 'Match drawn';
    const labels = ['Australia Inning 1', 'India Inning 1', 'Australia Inning 2', 'India Inning 2'];
    const server = await startServerWithRows({
      rows: [],
      shortRows: [buildShortRow({ status, ms: 'result', t1s: '200/5 (40)', t2s: '200/5 (40)' })],
      infoRow: buildMatchRow({ status, score: labels.map((label) => buildScore(label)) }),
    });

    const { match } = (await server.request.get(MATCH_PATH)).body;

    expect(match.innings.map(({ teamIndex, number }) => `${match.teams[teamIndex].name} Inning ${number}`)).toEqual(
      labels,
    );
  });

  test.each([
    ['with a toss', 86_400, TOSS_ROW],
    ['without a toss', 600, buildMatchRow()],
    ['of a match that starts in 3 hours', 9000, buildMatchRow({ dateTimeGMT: '2027-01-14T13:00:00' })],
  ])('caches details %s for %i s', async (_description, expectedSeconds, infoRow) => {
    const server = await startServerWithRows({ infoRow });

    await server.request.get(MATCH_PATH);

    expect(await getLifetimeSeconds(database, 'match_info')).toBe(expectedSeconds);
  });

  test.each([
    ['fails', respondWithJson(buildFailure('ERR'))],
    ['never responds', () => {}],
  ])('serves the listed row when match_info %s', async (_description, handleInfoRequest) => {
    const server = await startServerWithInfoHandler(handleInfoRequest);

    expect((await server.request.get(MATCH_PATH)).body.match).toMatchObject({ id: MATCH_ID, toss: null });
  });

  test('logs a failure of match_info without the key', async () => {
    const server = await startServerWithInfoHandler(
      respondWithJson(buildFailure(`Invalid API Key ${CRICKET_API_KEY}`)),
    );

    await server.request.get(MATCH_PATH);

    expect(server.getLogText()).toContain('cricket provider reported an invalid CRICKET_API_KEY');
    expect(server.getLogText()).not.toContain(CRICKET_API_KEY);
  });

  test('stops calling match_info when the list needs the remaining hits', async () => {
    const server = await startServerWithRows({ rows: buildRows(2), info: { hitsToday: 70, hitsLimit: 100 } });
    await server.request.get(MATCH_PATH);

    await server.request.get(`/cricket/matches/${buildMatchId(1)}`).expect(200);

    expect(server.upstreamRequests.filter(({ path }) => path === '/v1/match_info')).toHaveLength(1);
  });

  test('answers 404 for an unlisted id without calling match_info', async () => {
    const server = await startServerWithRows();

    await server.request.get(`/cricket/matches/${buildMatchId(1)}`).expect(404);

    expect(server.upstreamRequests.map(({ path }) => path)).not.toContain('/v1/match_info');
  });

  test('answers 400 for an id that is not a GUID', async () => {
    const server = await startServerWithRows();

    expect((await server.request.get('/cricket/matches/latest')).status).toBe(400);
  });
});
