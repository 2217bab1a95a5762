import { screen } from '@testing-library/react-native';

import { KATHMANDU, TROMSO } from '@tests/fixtures/locations';
import { findControl, pressControl, renderApp } from '@tests/support';

import { buildScenario } from './render-day';

const SUMMARY_NAME = /^Today · /;

test("shows today's lunar day, nakshatra and Rahu Kalam", async () => {
  await renderApp();

  expect(await findControl(SUMMARY_NAME)).toHaveAccessibleName(
    'Today · Chennai, Shukla Shashthi · Uttara Bhadrapada, Rahu Kalam 1:44 – 3:09 PM',
  );
});

test("names a zone that differs from the device's", async () => {
  await renderApp({ ...buildScenario('2027-01-14T09:41', KATHMANDU), device: { timeZone: 'Asia/Kolkata' } });

  expect(await findControl(SUMMARY_NAME)).toHaveTextContent(/UTC\+5:45/);
});

test('omits Rahu Kalam in polar night', async () => {
  await renderApp(buildScenario('2027-12-21T09:41', TROMSO));

  expect(await findControl(SUMMARY_NAME)).not.toHaveTextContent(/Rahu Kalam/);
});

test("opens today's Day view from another month", async () => {
  await renderApp();
  await pressControl('Next month');

  await pressControl(SUMMARY_NAME);

  expect(screen.getByRole('heading', { name: 'Thursday 14' })).toBeOnTheScreen();
});
