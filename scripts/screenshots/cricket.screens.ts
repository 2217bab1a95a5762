import type { Match } from '@/api/cricket';
import { listIntegers } from '@/domain/arrays';
import { setOffline } from '@e2e/support/feeds';
import type { PreviewApp } from '@e2e/support/preview-app';
import {
  FETCHED_AT,
  FINISHED_TEST,
  FIRST_INNINGS_MATCH,
  LIVE_ODI,
  MATCHES,
  UNASSIGNED_INNINGS_MATCH,
  UNDECIDED_FINAL,
  UPCOMING_TEST,
} from '@tests/fixtures/cricket';

import { captureScreen } from './capture';

const LIST_URL = '**/api/cricket/matches';
const EARLIER_FETCHED_AT = '2027-01-14T03:42:00.000Z';

const LIVE_TEST: Match = {
  ...FINISHED_TEST,
  state: 'live',
  innings: FINISHED_TEST.innings.slice(0, 3),
  statusText: 'Day 3: Stumps - South Africa lead by 295 runs',
  winnerIndex: null,
};

async function showMatches({ page, openTab }: PreviewApp, matches: Match[], fetchedAt = FETCHED_AT): Promise<void> {
  await page.route(LIST_URL, (route) => route.fulfill({ json: { matches, fetchedAt } }));
  await openTab('cricket');
  await page.getByTestId('match-list').waitFor();
}

async function showMatch(app: PreviewApp, match: Match, fetchedAt = FETCHED_AT): Promise<void> {
  await app.page.route(`${LIST_URL}/*`, (route) => route.fulfill({ json: { match, fetchedAt } }));
  await showMatches(app, [match], fetchedAt);
  await app.page.getByTestId('match-list').getByRole('button').click();
}

captureScreen('cricket', { isMainScreen: true }, (app) => showMatches(app, MATCHES));
captureScreen('cricket-outdated', {}, (app) => showMatches(app, MATCHES, EARLIER_FETCHED_AT));
captureScreen('cricket-empty', {}, (app) => showMatches(app, []));

captureScreen('cricket-edge-cases', { height: 1100 }, (app) =>
  showMatches(app, [LIVE_TEST, FIRST_INNINGS_MATCH, UNASSIGNED_INNINGS_MATCH, UNDECIDED_FINAL]),
);

captureScreen('cricket-many-results', { height: 1100 }, (app) => {
  const results = listIntegers(1, 30).map((index) => ({ ...FINISHED_TEST, id: String(index) }));
  return showMatches(app, [...results, UPCOMING_TEST]);
});

captureScreen('cricket-loading', {}, async ({ page, openTab }) => {
  await page.route(LIST_URL, () => undefined);
  await openTab('cricket');
});

captureScreen('cricket-unavailable', {}, async ({ page, t, openTab, getControl }) => {
  await page.route(LIST_URL, (route) => route.fulfill({ status: 502, json: { error: 'unavailable' } }));
  await openTab('cricket');
  await getControl(t('common.retry')).waitFor();
});

captureScreen('cricket-offline', {}, async (app) => {
  await showMatches(app, MATCHES, EARLIER_FETCHED_AT);
  await setOffline(app);
});

captureScreen('cricket-offline-no-cache', {}, async (app) => {
  await setOffline(app);
  await app.openTab('cricket');
});

captureScreen('cricket-match-chase', { isMainScreen: true, height: 1020 }, (app) => showMatch(app, LIVE_ODI));
captureScreen('cricket-match-first-innings', {}, (app) => showMatch(app, FIRST_INNINGS_MATCH));
captureScreen('cricket-match-test', { height: 1020 }, (app) => showMatch(app, FINISHED_TEST));
captureScreen('cricket-match-upcoming', {}, (app) => showMatch(app, UPCOMING_TEST));

captureScreen('cricket-match-offline', {}, async (app) => {
  await showMatch(app, LIVE_ODI, EARLIER_FETCHED_AT);
  await setOffline(app);
});
