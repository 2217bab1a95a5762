import { describe, expect, test } from 'vitest';

import { buildFailure, buildNestedPnrData, buildScheduleData, buildSuccess } from '@tests/fixtures/rail';
import { useTestDatabase } from '@tests/support/server';
import { respondWithJson } from '@tests/support/upstream';

import { RAIL_API_KEY, startRailServer } from './rail-server';

const PNR = '8642097531';
const ECHOED_TEXT = `${PNR} ${RAIL_API_KEY}`;
const SECRET_PATTERN = new RegExp(`${PNR}|${RAIL_API_KEY}`);

const database = useTestDatabase();

describe.each([
  ['a booking', 200, respondWithJson(buildSuccess(buildNestedPnrData({ note: ECHOED_TEXT })))],
  ['an expired PNR', 404, respondWithJson(buildFailure('PRS:PNR_FLUSHED', ECHOED_TEXT), 404)],
  ['a failure', 502, respondWithJson(buildFailure('UNAUTHORIZED', ECHOED_TEXT), 401)],
  ['malformed data', 502, respondWithJson(buildSuccess({ train: ECHOED_TEXT }))],
  ['an HTML page', 502, (_request, response) => response.send(`${ECHOED_TEXT}<br>`)],
])('GET /pnr/{pnr} after %s that echoes the PNR and the key', (_description, expectedStatus, handleRequest) => {
  test('keeps both out of the response and the log', async () => {
    const server = await startRailServer(database, handleRequest);

    const response = await server.request.get(`/pnr/${PNR}`);

    await expect.poll(server.getLogText).toContain(`"status":${expectedStatus}`);
    expect(server.getLogText()).not.toMatch(SECRET_PATTERN);
    expect(JSON.stringify([response.text, response.headers])).not.toMatch(SECRET_PATTERN);
  });

  test('sends no-store', async () => {
    const server = await startRailServer(database, handleRequest);

    const response = await server.request.get(`/pnr/${PNR}`);

    expect(response).toMatchObject({ status: expectedStatus, headers: { 'cache-control': 'no-store' } });
  });
});

test('never caches a booking', async () => {
  const server = await startRailServer(database, respondWithJson(buildSuccess(buildNestedPnrData())));

  await server.request.get(`/pnr/${PNR}`);
  await server.request.get(`/pnr/${PNR}`);

  expect(server.upstreamRequests).toHaveLength(2);
  expect(await database.queryRows('SELECT * FROM feed_cache')).toEqual([]);
});

test('keeps the key out of the cache', async () => {
  const data = buildScheduleData({ train: { note: ECHOED_TEXT } });
  const server = await startRailServer(database, respondWithJson(buildSuccess(data)));

  await server.request.get('/trains/01234');

  const rows = await database.queryRows('SELECT * FROM feed_cache');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(SECRET_PATTERN);
});
