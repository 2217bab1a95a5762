import { expect, test } from 'vitest';

import { buildFailure, buildSuccess } from '@tests/fixtures/rail';
import { useTestDatabase } from '@tests/support/server';
import { respondWithJson } from '@tests/support/upstream';

import { startRailServer } from './rail-server';

const UNAVAILABLE_RESPONSE = { status: 502, text: '{"error":"unavailable"}' };

const database = useTestDatabase();

test.each([
  ['an outage reported as 400', respondWithJson(buildFailure('SYSTEM:UNKNOWN_ERROR'), 400)],
  ['a wrong key', respondWithJson(buildFailure('UNAUTHORIZED'), 401)],
  ['an endpoint outside the plan', respondWithJson(buildFailure('PLAN_UPGRADE_REQUIRED'), 403)],
  ['a wrong URL path', respondWithJson(buildFailure('NOT_FOUND', 'Route not found'), 404)],
  ['an exhausted quota', respondWithJson(buildFailure('TOO_MANY_REQUESTS'), 429)],
  ['maintenance', respondWithJson(buildFailure('PRS:MAINTENANCE'), 503)],
  ['a failure inside HTTP 200', respondWithJson(buildFailure('SYSTEM:UNKNOWN_ERROR'))],
  ['data in an unknown shape', respondWithJson(buildSuccess({ schedule: [] }))],
  ['an HTML error page', (_request, response) => response.status(404).send('<html>Not found</html>')],
])('answers 502 after %s', async (_description, handleRequest) => {
  const server = await startRailServer(database, handleRequest);

  expect(await server.request.get('/trains/01234')).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('answers 502 on cached and uncached routes when the provider never responds', async () => {
  const server = await startRailServer(database, () => {});

  const responses = await Promise.all([server.request.get('/trains/01234'), server.request.get('/pnr/8642097531')]);

  expect(responses).toMatchObject([UNAVAILABLE_RESPONSE, UNAVAILABLE_RESPONSE]);
  expect(server.getLogText()).toContain('timed out after 7800 ms');
});

test.each([
  ['Monthly quota exceeded', 3600],
  ['10 requests per minute', 60],
])('backs off after "%s" for %i s', async (message, expectedSeconds) => {
  const server = await startRailServer(database, respondWithJson(buildFailure('TOO_MANY_REQUESTS', message), 429));

  await server.request.get('/trains/01234');

  const [row] = await database.queryRows("SELECT fetched_at, expires_at FROM feed_cache WHERE status = 'failed'");
  expect((row.expires_at - row.fetched_at) / 1000).toBe(expectedSeconds);
});

test.each(['/trains/01234', '/pnr/8642097531'])(
  'answers 502 for %s without a key or an upstream call',
  async (path) => {
    const server = await startRailServer(database, respondWithJson({}), { RAIL_API_KEY: '' });

    expect(await server.request.get(path)).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(server.upstreamRequests).toHaveLength(0);
  },
);
