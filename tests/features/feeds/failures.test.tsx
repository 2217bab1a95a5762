// The states that all feeds share, tested through the Cricket tab.
import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { REQUEST_TIMEOUT_MS } from '@/api/fetch-text';
import { findControl, openTab, pressControl } from '@tests/support';
import { interceptCricketRequests, renderCricketTab, renderMatchList, serveMatches } from '@tests/support/cricket';

function refuseRequest() {
  return HttpResponse.json({ error: 'unavailable' }, { status: 502 });
}

function suspendRequest() {
  return new Promise(() => {});
}

async function restartWithCache(resolveRequest) {
  const app = await renderMatchList();
  interceptCricketRequests(resolveRequest);
  await app.restartApp();
  await openTab('Cricket');
}

function waitForRequestTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
}

describe.each([
  ['a refusal', 'Service unavailable, try later', refuseRequest],
  ['a timeout', 'The connection is too slow', suspendRequest],
  ['a rate limit', 'Too many requests, try in a minute', () => new HttpResponse(null, { status: 429 })],
  ['a captive portal page', "Couldn't reach the service", () => HttpResponse.html('<h1>Sign in</h1>')],
])('after %s', (_description, expectedCause, resolveRequest) => {
  test('shows the cache from before a restart, with the cause and its time', async () => {
    await restartWithCache(resolveRequest);
    await waitForRequestTimeout();

    expect(await screen.findByText(`${expectedCause} · as of 9:40 AM`)).toBeVisible();
    expect(screen.getByText('214/4')).toBeVisible();
  });

  test('shows the cause and Retry without a cache', async () => {
    interceptCricketRequests(resolveRequest);
    await renderCricketTab();
    await waitForRequestTimeout();

    expect(await screen.findByRole('heading', { name: expectedCause })).toBeVisible();
    expect(await findControl('Retry')).toBeEnabled();
  });
});

test('shows the cache while the first request after a restart is pending', async () => {
  await restartWithCache(suspendRequest);

  expect(screen.getByText('214/4')).toBeVisible();
});

test('loads the data on Retry', async () => {
  interceptCricketRequests(refuseRequest);
  await renderCricketTab();
  await findControl('Retry');

  serveMatches();
  await pressControl('Retry');

  expect(await screen.findByText('214/4')).toBeVisible();
});

test('refetches on reconnect', async () => {
  const app = await renderMatchList();
  await app.setOnline(false);

  serveMatches([]);
  await app.setOnline(true);

  expect(await screen.findByText('No matches right now')).toBeVisible();
});

test('adds the date to the time of a cache from an earlier day', async () => {
  const app = await renderMatchList();

  await app.setOnline(false);
  await app.setNow('2027-01-15T08:00:00+05:30');

  expect(screen.getByText("You're offline · as of 14 Jan, 9:40 AM")).toBeVisible();
});
