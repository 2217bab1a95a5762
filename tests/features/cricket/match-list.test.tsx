import { screen, within } from '@testing-library/react-native';

import { listIntegers } from '@/domain/arrays';
import {
  FINISHED_TEST,
  LIVE_ODI,
  UNASSIGNED_INNINGS_MATCH,
  UNDECIDED_FINAL,
  UPCOMING_TEST,
} from '@tests/fixtures/cricket';
import { findControl, pressControl } from '@tests/support';
import { interceptCricketRequests, renderCricketTab, renderMatchList } from '@tests/support/cricket';

test('groups the matches as live, recent and upcoming', async () => {
  await renderMatchList();

  const headings = within(screen.getByTestId('match-list')).getAllByRole('heading');

  expect(headings.map((heading) => heading.props.children)).toEqual(['Live', 'Recent', 'Upcoming']);
});

test.each([
  ['Australia 287/8, India 214/4, India need 74 runs in 70 balls, Live, 2nd ODI · Sydney', LIVE_ODI],
  ['South Africa 342 & 251/7, England 298 & 233, South Africa won by 62 runs, Sat, 9 Jan', FINISHED_TEST],
  ['Hong Kong, China, Nepal, Innings 1 112/4, Innings 2 61/2, Result not available', UNASSIGNED_INNINGS_MATCH],
  ['To be decided, To be decided, Time to be confirmed, Sat, 16 Jan', UNDECIDED_FINAL],
])('labels a card "%s"', async (expectedLabel, match) => {
  await renderMatchList([match]);

  expect(await findControl(expectedLabel)).toBeVisible();
});

test('shows the overs beside each score', async () => {
  await renderMatchList([LIVE_ODI]);

  expect(await findControl('Australia 287/8')).toHaveTextContent(/50 ov287\/8.*38\.2 ov214\/4/);
});

test.each([
  ['Asia/Kolkata', 'Sat, 16 Jan', 'Starts 10:00 AM'],
  ['America/New_York', 'Fri, 15 Jan', 'Starts 11:30 PM'],
])('shows a start in the device zone %s', async (timeZone, expectedDate, expectedTime) => {
  await renderMatchList([UPCOMING_TEST], { device: { timeZone } });

  expect(screen.getByText(expectedDate)).toBeVisible();
  expect(screen.getByText(expectedTime)).toBeVisible();
});

test('shows the results beyond the first four on request', async () => {
  await renderMatchList(listIntegers(1, 6).map((index) => ({ ...FINISHED_TEST, id: String(index) })));
  expect(screen.getAllByText('England')).toHaveLength(4);

  await pressControl('Show 2 more');

  expect(screen.getAllByText('England')).toHaveLength(6);
});

test('shows a skeleton during the first load', async () => {
  interceptCricketRequests(() => new Promise(() => {}));
  await renderCricketTab();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('shows the empty state without matches', async () => {
  await renderMatchList([]);

  expect(screen.getByText('No matches right now')).toBeVisible();
});
