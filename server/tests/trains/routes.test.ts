import { describe, expect, test } from 'vitest';

import { ALPHA, buildBetweenRow, buildFailure, buildScheduleData, buildSuccess } from '@tests/fixtures/rail';
import { useTestDatabase } from '@tests/support/server';
import { respondWithJson } from '@tests/support/upstream';

import { RAIL_API_KEY, startRailServer } from './rail-server';

const database = useTestDatabase();

function startServerWithData(data, environment) {
  return startRailServer(database, respondWithJson(buildSuccess(data)), environment);
}

describe.each([
  {
    path: '/stations?q=alpha',
    data: { ALP: ALPHA.name, BTA: 'Beta Jn' },
    expectedUpstreamUrl: '/v1/lookup/stations',
    expectedBody: { stations: [ALPHA] },
    expectedLifetimeHours: 720,
  },
  {
    path: '/trains/search?q=%20Night%20%20MAIL',
    data: [{ number: '01234', name: 'Night Mail' }],
    expectedUpstreamUrl: '/v1/lookup/search/trains?q=night+mail&limit=20',
    expectedBody: { trains: [{ number: '01234' }] },
    expectedLifetimeHours: 168,
  },
  {
    path: '/trains/between?from=alp&to=GMA&date=2027-03-04',
    data: { trains: [buildBetweenRow()] },
    expectedUpstreamUrl: '/v1/trains/between/ALP/GMA?date=2027-03-04&byCity=true',
    expectedBody: { trains: [{ departureTime: '21:40' }] },
    expectedLifetimeHours: 12,
  },
  {
    path: '/trains/01234',
    data: buildScheduleData(),
    expectedUpstreamUrl: '/v1/trains/01234?haltsOnly=true',
    expectedBody: { timetable: { name: 'Night Mail' } },
    expectedLifetimeHours: 24,
  },
])('GET $path', ({ path, data, expectedUpstreamUrl, expectedBody, expectedLifetimeHours }) => {
  test('answers 50 concurrent requests from one upstream call', async () => {
    const server = await startServerWithData(data);

    const responses = await Promise.all(Array.from({ length: 50 }, () => server.request.get(path)));

    for (const response of responses) expect(response.body).toMatchObject(expectedBody);
    expect(server.upstreamRequests.map((request) => request.url)).toEqual([expectedUpstreamUrl]);
  });

  test(`caches the result for ${expectedLifetimeHours} hours`, async () => {
    const server = await startServerWithData(data);

    await server.request.get(path);

    const [row] = await database.queryRows('SELECT fetched_at, expires_at FROM feed_cache');
    expect((row.expires_at - row.fetched_at) / 3_600_000).toBe(expectedLifetimeHours);
  });
});

test('sends the key as a bearer token', async () => {
  const server = await startServerWithData(buildScheduleData());

  await server.request.get('/trains/01234');

  expect(server.upstreamRequests[0].headers.authorization).toBe(`Bearer ${RAIL_API_KEY}`);
});

test('reports the time of the upstream call as fetchedAt', async () => {
  const server = await startServerWithData(buildScheduleData());
  await server.request.get('/trains/01234');
  const [row] = await database.queryRows('SELECT fetched_at FROM feed_cache');

  const response = await server.request.get('/trains/01234');

  expect(response.body.fetchedAt).toBe(row.fetched_at.toISOString());
});

test('runs different station searches on one cached directory', async () => {
  const server = await startServerWithData({ ALP: ALPHA.name });

  await server.request.get('/stations?q=al');
  await server.request.get('/stations?q=beta');

  expect(server.upstreamRequests).toHaveLength(1);
});

test('answers an empty list when there is no direct train', async () => {
  const server = await startServerWithData({ trains: [] });

  const response = await server.request.get('/trains/between?from=ALP&to=GMA&date=2027-03-04');

  expect(response).toMatchObject({ status: 200, body: { trains: [] } });
});

test.each([
  ['/trains/99999', 'TRAIN_NOT_FOUND'],
  ['/trains/99999', 'NOT_FOUND'],
  ['/trains/between?from=ALP&to=ZZZ&date=2027-03-04', 'STATION_NOT_FOUND'],
  ['/pnr/8642097531', 'PRS:PNR_FLUSHED'],
  ['/pnr/8642097531', 'PRS:INVALID_PNR'],
  ['/pnr/8642097531', 'API:DATA_NOT_AVAILABLE'],
])('answers 404 for %s after %s', async (path, code) => {
  const server = await startRailServer(database, respondWithJson(buildFailure(code), 404));

  expect(await server.request.get(path)).toMatchObject({ status: 404, body: { error: 'not_found' } });
});

test('caches that a train is unknown', async () => {
  const server = await startRailServer(database, respondWithJson(buildFailure('TRAIN_NOT_FOUND'), 404));

  await server.request.get('/trains/99999');
  await server.request.get('/trains/99999');

  expect(server.upstreamRequests).toHaveLength(1);
});

test.each([
  '/stations',
  '/trains/search?q=%20a%20',
  '/trains/between?from=ALP&to=alp&date=2027-03-04',
  '/trains/between?from=ALP&to=GMA&date=2027-02-30',
  '/trains/between?from=A%2FB&to=GMA&date=2027-03-04',
  '/trains/1234',
  '/pnr/123456789',
  '/pnr/12345678901',
])('answers 400 for %s without an upstream call', async (path) => {
  const server = await startServerWithData({});

  expect(await server.request.get(path)).toMatchObject({ status: 400, body: { error: 'invalid_input' } });
  expect(server.upstreamRequests).toHaveLength(0);
});

test('answers 429 above API_RATE_LIMIT', async () => {
  const server = await startServerWithData(buildScheduleData(), { API_RATE_LIMIT: '1' });
  await server.request.get('/trains/01234');

  expect(await server.request.get('/trains/01234')).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
});
