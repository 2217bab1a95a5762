import { expect, onTestFinished, test } from 'vitest';

import { toMinutes } from '@/trains/stop-time';
import { startStandInFeeds } from '@dev/feeds';
import { MAINTENANCE_PNR, SAMPLE_BOOKINGS } from '@dev/feeds/rail/sample-bookings';
import { SAMPLE_TRAINS } from '@dev/feeds/rail/sample-trains';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

async function startServerWithStandIns() {
  const feeds = await startStandInFeeds({});
  onTestFinished(feeds.stop);
  return startTestServer(database, feeds.environment);
}

test('leaves the rail settings unchanged when RAIL_API_KEY is set', async () => {
  const feeds = await startStandInFeeds({ RAIL_API_KEY: 'key' });
  onTestFinished(feeds.stop);

  expect(feeds.environment).not.toHaveProperty('RAIL_API_URL');
  expect(feeds.environment).not.toHaveProperty('RAIL_API_KEY');
});

test('serves every sample train with all its stop times in order', async () => {
  const server = await startServerWithStandIns();

  for (const { number, stops } of SAMPLE_TRAINS) {
    const { body } = await server.request.get(`/trains/${number}`);
    const stopTimes = body.timetable.stops.flatMap((stop) => [stop.arrival, stop.departure]);
    const minutes = stopTimes.slice(1, -1).map(toMinutes);

    expect(body.timetable.stops).toHaveLength(stops.length);
    expect(minutes).toEqual(minutes.toSorted((first, second) => first - second));
  }
});

test('serves every sample booking with all its passengers', async () => {
  const server = await startServerWithStandIns();

  for (const [pnr, { passengers }] of Object.entries(SAMPLE_BOOKINGS)) {
    const { body } = await server.request.get(`/pnr/${pnr}`);

    expect(body.booking.passengers).toMatchObject(
      passengers.map(({ booking }) => ({ bookingStatus: { text: booking } })),
    );
  }
});

test.each([
  ['0000000000', 404],
  [MAINTENANCE_PNR, 502],
])('answers PNR %s with %i', async (pnr, expectedStatus) => {
  const server = await startServerWithStandIns();

  expect((await server.request.get(`/pnr/${pnr}`)).status).toBe(expectedStatus);
});

test.each([
  ['by name', '/trains/search?q=pandian', ['12637', '12638']],
  ['on a Friday', '/trains/between?from=KPD&to=MYS&date=2027-01-15', ['12007']],
  ['on a Thursday, when none runs', '/trains/between?from=KPD&to=MYS&date=2027-01-14', []],
  ['from another station of the city', '/trains/between?from=MAS&to=MDU&date=2027-01-15', ['12637']],
])('finds trains %s', async (_description, path, expectedNumbers) => {
  const server = await startServerWithStandIns();

  const { body } = await server.request.get(path);

  expect(body.trains.map((train) => train.number)).toEqual(expectedNumbers);
});
