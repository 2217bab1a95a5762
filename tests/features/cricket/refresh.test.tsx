import { act, screen } from '@testing-library/react-native';

import { buildInnings, FETCHED_AT, LIVE_ODI } from '@tests/fixtures/cricket';
import { findControl, openTab, pressControl, renderApp, returnToForeground, setAppState } from '@tests/support';
import { interceptCricketRequests, pullToRefresh, renderMatchList, serveMatches } from '@tests/support/cricket';

const LATER_ODI = { ...LIVE_ODI, innings: [LIVE_ODI.innings[0], buildInnings(0, [220, 4, 231])] };

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function openMatch() {
  await pressControl('Australia 287/8');
  await screen.findByText('Toss');
}

async function returnToTab() {
  await openTab('More');
  await openTab('Cricket');
}

test.each([
  ['after 30 s', () => advanceSeconds(30)],
  ['on a pull', () => pullToRefresh('match-list')],
  ['on return to the foreground', returnToForeground],
  ['on return to the tab', returnToTab],
])('refetches the list %s', async (_description, triggerRefetch) => {
  await renderMatchList();
  serveMatches([LATER_ODI]);

  await triggerRefetch();

  expect(await screen.findByText('220/4', {}, { timeout: 1000 })).toBeVisible();
});

test.each([
  ['after 30 s', () => advanceSeconds(30)],
  ['on a pull', () => pullToRefresh('match-detail')],
])('refetches an open match %s', async (_description, triggerRefetch) => {
  await renderMatchList();
  await openMatch();
  serveMatches([LATER_ODI]);

  await triggerRefetch();

  expect(await screen.findByLabelText(/^India, 220\/4/)).toBeVisible();
});

test('does not refetch before 30 s', async () => {
  const { resolveList } = await renderMatchList();

  await advanceSeconds(28);

  expect(resolveList).toHaveBeenCalledTimes(1);
});

test.each([
  ['behind another tab', () => openTab('More')],
  ['behind an open match', openMatch],
  ['in the background', () => setAppState('background')],
])('does not refetch the list %s', async (_description, hideList) => {
  const { resolveList } = await renderMatchList();

  await hideList();
  await advanceSeconds(120);

  expect(resolveList).toHaveBeenCalledTimes(1);
});

test('spins the refresh control until the request of a pull ends', async () => {
  const isRefreshing = () => screen.getByTestId('match-list').props.refreshControl.props.refreshing;
  await renderMatchList();
  interceptCricketRequests(() => new Promise(() => {}));

  await pullToRefresh('match-list');
  expect(isRefreshing()).toBe(true);

  await advanceSeconds(11);
  expect(isRefreshing()).toBe(false);
});

test.each([
  [60, 'Live'],
  [61, 'as of 9:40 AM'],
])('marks a live score that is %i s old "%s"', async (ageSeconds, expectedText) => {
  await renderMatchList([LIVE_ODI], { now: new Date(Date.parse(FETCHED_AT) + ageSeconds * 1000).toISOString() });

  expect(await findControl('Australia 287/8')).toHaveTextContent(expectedText, { exact: false });
});

test('marks a score that becomes outdated between two clock notifications', async () => {
  let now = Date.parse(FETCHED_AT) + 55_000;
  serveMatches();
  await renderApp({ place: null }, { clock: { getNow: () => now, subscribe: () => () => {} } });
  await openTab('Cricket');
  await screen.findByText('Updated just now');

  now += 6000;
  await advanceSeconds(6);

  expect(screen.queryByText('Updated just now')).toBeNull();
});
