import { expect, test } from 'vitest';

import { buildFailure, buildSuccess, MATCH_ID } from '@tests/fixtures/cricket';
import { useTestDatabase } from '@tests/support/server';
import { respondWithJson } from '@tests/support/upstream';

import { CRICKET_API_KEY, getLifetimeSeconds, respondWithRows, startCricketServer } from './cricket-server';

const UNAVAILABLE_RESPONSE = { status: 502, text: '{"error":"unavailable"}' };

const database = useTestDatabase();

function respondWithHtml(request, response) {
  response.status(503).send(`<html>${request.url} is unavailable</html>`);
}

test.each([
  ['an exhausted quota', 3600, respondWithJson(buildFailure('Blocking since hits today exceeded hits limit'))],
  ['a temporary block', 900, respondWithJson(buildFailure('Blocked for 15 minutes'))],
  ['a wrong key', 60, respondWithJson(buildFailure('Invalid API Key'))],
  ['a failure without a reason', 30, respondWithJson({ status: 'error' })],
  ['data in an unknown shape', 30, respondWithJson(buildSuccess({ matches: [] }))],
  ['an HTML error page', 30, respondWithHtml],
])('answers 502 after %s and backs off for %i s', async (_description, expectedSeconds, handleRequest) => {
  const server = await startCricketServer(database, handleRequest);

  expect(await server.request.get('/cricket/matches')).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await getLifetimeSeconds(database, 'currentMatches')).toBe(expectedSeconds);
});

test('answers 502 when the provider never responds', async () => {
  const server = await startCricketServer(database, () => {});

  expect(await server.request.get('/cricket/matches')).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(server.getLogText()).toContain('timed out after 7800 ms');
});

test('answers 502 without a key or an upstream call', async () => {
  const server = await startCricketServer(database, respondWithRows(), { CRICKET_API_KEY: '' });

  expect(await server.request.get('/cricket/matches')).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(server.upstreamRequests).toHaveLength(0);
});

test.each([
  ['a success', 200, respondWithRows()],
  ['a failure', 502, respondWithJson(buildFailure(`Invalid API Key ${CRICKET_API_KEY}`))],
  ['an HTML page', 502, respondWithHtml],
])(
  'keeps the key that %s echoes out of the response, log and cache',
  async (_description, expectedStatus, handleRequest) => {
    const server = await startCricketServer(database, handleRequest);

    const { text, headers } = await server.request.get(`/cricket/matches/${MATCH_ID}`);

    await expect.poll(server.getLogText).toContain(`"status":${expectedStatus}`);
    const cacheRows = await database.queryRows('SELECT * FROM feed_cache');
    expect(JSON.stringify([text, headers, server.getLogText(), cacheRows])).not.toContain(CRICKET_API_KEY);
  },
);
