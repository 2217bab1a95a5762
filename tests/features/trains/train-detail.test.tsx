import { screen } from '@testing-library/react-native';

import { findControl, pressControl } from '@tests/support';
import { renderTrainsTab, searchTrains, serveRailError } from '@tests/support/trains';

async function openTrain() {
  await searchTrains();
  await pressControl('12637 Pandian Express');
}

test('lists each stop with its times and day', async () => {
  await renderTrainsTab();

  await openTrain();

  const stops = await screen.findAllByRole('group');
  expect(stops.map((stop) => stop.props['aria-label'])).toEqual([
    'Chennai Egmore, Departs 21:40, MS, 0 km, Platform 4',
    'Villupuram Jn, Arrives 23:58, Departs 00:03, Day 2, VM, 159 km',
    'Dindigul Jn, Arrives 03:57, Day 2, Departs 04:00, Day 2, DG, 431 km',
    'Madurai Jn, Arrives 05:25, Day 2, MDU, 493 km',
  ]);
});

test('marks a departure after midnight at a stop that is reached before it', async () => {
  await renderTrainsTab();

  await openTrain();

  expect(await findControl('Villupuram Jn', 'group')).toHaveTextContent(/00:03 \+1/);
});

test.each([
  ['Asia/Kolkata', 0],
  ['Europe/London', 1],
])('on a device in %s shows %i time zone notes', async (timeZone, expectedCount) => {
  await renderTrainsTab({ device: { timeZone } });

  await openTrain();

  await screen.findByText('Runs every day');
  expect(screen.queryAllByText(/Indian Standard Time/)).toHaveLength(expectedCount);
});

test.each([
  ['not_found', "This train isn't listed"],
  ['rate_limited', 'Too many requests, try in a minute'],
  ['unavailable', 'Service unavailable, try later'],
])('explains %s', async (errorCode, expectedText) => {
  await renderTrainsTab();
  serveRailError('/trains/12637', errorCode);

  await openTrain();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
