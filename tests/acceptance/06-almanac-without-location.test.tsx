import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '@dev/stand-ins/location';
import { openTab, pressControl, renderApp } from '@tests/support';

async function openAlmanacWithLocationDenied() {
  await renderApp(
    { now: '2027-01-14T09:41+05:30', place: null },
    { location: createFakeLocation({ status: 'denied' }) },
  );
  await openTab('Almanac');
}

test('the Almanac shows a banner and no times when location is denied', async () => {
  await openAlmanacWithLocationDenied();

  expect(await screen.findByRole('button', { name: 'Use a saved city' })).toBeOnTheScreen();
  expect(screen.queryByText('Sunrise')).not.toBeOnTheScreen();
});

test("choosing a city from the banner shows its times and marks Thursday's sixth segment", async () => {
  await openAlmanacWithLocationDenied();

  await pressControl('Use a saved city');
  await pressControl('Chennai');

  expect(await screen.findByLabelText('Sunrise, 6:35 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset, 6:01 PM')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Segment \d/ })).toHaveLength(8);
  expect(screen.getByRole('button', { name: /Rahu Kalam · avoid/ })).toHaveAccessibleName(/^Segment 6,/);
});

test.each(['denied', 'blocked'])('a fresh install shows the banner when location is %s', async (status) => {
  await renderApp({ isFreshInstall: true }, { location: createFakeLocation({ status }) });

  await pressControl('Not now');
  await openTab('Almanac');

  expect(await screen.findByRole('button', { name: 'Use a saved city' })).toBeOnTheScreen();
});
