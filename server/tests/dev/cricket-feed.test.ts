import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { matchRowSchema } from '@/cricket/provider/match-row';
import { MINUTE_MS } from '@/feeds/durations';
import { startStandInFeeds } from '@dev/feeds';
import { buildMatchRow } from '@dev/feeds/cricket/match-rows';
import { listSampleMatches } from '@dev/feeds/cricket/sample-matches';
import { countBalls } from '@dev/feeds/cricket/simulation';
import { NOW } from '@tests/fixtures/cricket';
import { startTestServer, useTestDatabase } from '@tests/support/server';

const database = useTestDatabase();

function listLiveBallCounts(now) {
  return listSampleMatches(now)
    .filter(({ state }) => state === 'live')
    .map(({ scores }) => countBalls(scores));
}

test('serves three live, three finished and three upcoming matches', async () => {
  const feeds = await startStandInFeeds({});
  onTestFinished(feeds.stop);
  const server = await startTestServer(database, feeds.environment);

  const { body } = await server.request.get('/cricket/matches');

  const expectedStates = ['live', 'finished', 'upcoming'].flatMap((state) => [state, state, state]);
  expect(body.matches.map(({ state }) => state)).toEqual(expectedStates);
});

test.each([0, 1, 2])('advances the live match of series %i with the clock', (seriesIndex) => {
  expect(listLiveBallCounts(NOW + 10 * MINUTE_MS)[seriesIndex]).toBeGreaterThan(listLiveBallCounts(NOW)[seriesIndex]);
});

test('builds rows from which the adapter reads the simulated state and scores at any time', () => {
  const expectedStates = { fixture: 'upcoming', live: 'live', result: 'finished' };
  onTestFinished(() => vi.useRealTimers());

  fc.assert(
    fc.property(fc.integer({ min: NOW, max: 2 * NOW }), (now) => {
      vi.setSystemTime(now);
      for (const sample of listSampleMatches(now)) {
        const match = matchRowSchema.parse(buildMatchRow(sample));
        expect(match).toMatchObject({ state: expectedStates[sample.state], innings: sample.scores });
      }
    }),
    { seed: 7 },
  );
});
