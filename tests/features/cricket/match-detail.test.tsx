import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { FINISHED_TEST, FIRST_INNINGS_MATCH, LIVE_ODI, UPCOMING_TEST } from '@tests/fixtures/cricket';
import { pressControl } from '@tests/support';
import { interceptCricketRequests, renderMatchList, serveMatches } from '@tests/support/cricket';

async function renderMatchDetail(match) {
  await renderMatchList([match]);
  await pressControl(new RegExp(match.label));
}

test('lists the four innings of a Test with their overs and run rates', async () => {
  await renderMatchDetail(FINISHED_TEST);

  const rows = await screen.findAllByLabelText(/ innings · /);

  expect(rows.map((row) => row.props['aria-label'].replaceAll('\u00a0', ' '))).toEqual([
    'South Africa, 342, 1st innings · 100.4 ov · Run rate 3.40',
    'England, 298, 1st innings · 75.5 ov · Run rate 3.93',
    'South Africa, 251/7, 2nd innings · 68 ov · Run rate 3.69',
    'England, 233, 2nd innings · 61.1 ov · Run rate 3.81',
  ]);
});

test.each([
  ['result', 'South Africa won by 62 runs'],
  ['toss', 'South Africa chose to bat'],
  ['venue', 'Newlands, Cape Town'],
  ['start', 'Sat, 9 Jan · 2:00 PM'],
])('shows the %s', async (_description, expectedText) => {
  await renderMatchDetail(FINISHED_TEST);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('shows the target and the required rate of a chase', async () => {
  await renderMatchDetail(LIVE_ODI);

  expect(await screen.findByLabelText('Target, 288')).toBeVisible();
  expect(screen.getByLabelText('Required rate, 6.34')).toBeVisible();
});

test('marks the team that has not batted', async () => {
  await renderMatchDetail(FIRST_INNINGS_MATCH);

  expect(await screen.findByText('Yet to bat')).toBeVisible();
});

test('opens a match offline from the listed score', async () => {
  const app = await renderMatchList();
  await app.setOnline(false);

  await pressControl('Australia 287/8');

  expect(await screen.findByLabelText(/^India, 214\/4/)).toBeVisible();
});

async function reopenMatchAfterListUpdate() {
  const app = await renderMatchList();
  await pressControl('Australia 287/8');
  await screen.findByText('Toss');
  serveMatches([{ ...LIVE_ODI, statusText: 'Match tied' }], '2027-01-14T04:11:00.000Z');
  await pressControl('Back');
  await screen.findByText('Match tied');
  await app.setOnline(false);
  await pressControl('Australia 287/8');
}

test('prefers a newer listed score to cached details', async () => {
  await reopenMatchAfterListUpdate();

  expect(await screen.findByTestId('match-detail')).toHaveTextContent(/Match tied/);
});

test('keeps the cached toss beside a newer listed score', async () => {
  await reopenMatchAfterListUpdate();

  expect(await screen.findByText('Toss')).toBeVisible();
});

test('says that a match is no longer listed', async () => {
  await renderMatchList();
  interceptCricketRequests(() => HttpResponse.json({ error: 'not_found' }, { status: 404 }));

  await pressControl('Australia 287/8');

  expect(await screen.findByText('No longer listed · as of 9:40 AM')).toBeVisible();
});

test('opens the event editor for an upcoming match', async () => {
  await renderMatchDetail(UPCOMING_TEST);

  await pressControl('Add to calendar');

  expect(await screen.findByDisplayValue('Sri Lanka vs New Zealand')).toBeVisible();
  expect(screen.getByText('10:00 AM')).toBeVisible();
});
