import { screen, within } from '@testing-library/react-native';

import { CONFLICT_SEEDS } from '@dev/sample-data/sync';
import { findControl, openTab, pressControl, renderApp } from '@tests/support';
import { buildGoogleEvent } from '@tests/support/google';
import { signInFromSettings } from '@tests/support/sync-interactions';

/** Opens the conflict from the calendar's banner, offline, so that no upload follows the choice. */
async function openConflict(seed) {
  const app = await renderApp({ seeds: [seed] });
  await signInFromSettings();
  await app.setOnline(false);
  await openTab('Calendar');
  await pressControl('Review');
  await screen.findByText('Choose a version');
  return app;
}

function getVersion(side) {
  return screen.getByTestId(`${side}-version`);
}

test('shows both versions of an event that was edited on both sides', async () => {
  await openConflict(CONFLICT_SEEDS.editedOnBothSides);
  expect(getVersion('phone')).toHaveTextContent(/Dentist with Amma.*10:00 – 10:45 AM.*old X-rays/);
  expect(getVersion('google')).toHaveTextContent(/Dentist.*4:30 – 5:15 PM.*new X-rays/);
});

test('marks only the field and the words that differ', async () => {
  await openConflict(CONFLICT_SEEDS.deletedInGoogle);
  expect(screen.getAllByText('Different')).toHaveLength(1);
  expect(within(getVersion('phone')).getByText('with Amma')).toBeOnTheScreen();
});

test.each([
  ['deletedInGoogle', 'google'],
  ['deletedOnPhone', 'phone'],
])('shows %s as a deletion on the %s side', async (seedName, side) => {
  await openConflict(CONFLICT_SEEDS[seedName]);
  expect(getVersion(side)).toHaveTextContent(/The event was deleted/);
});

test.each([
  ["Keep this phone's version", /Dentist with Amma.*10:00/],
  ["Keep Google's version", /Dentist.*4:30/],
])('"%s" returns to a calendar that shows that version', async (label, expectedEntry) => {
  await openConflict(CONFLICT_SEEDS.editedOnBothSides);

  await pressControl(label);

  expect(await findControl(expectedEntry)).toBeOnTheScreen();
  expect(screen.queryByText('Review')).toBeNull();
});

test('keeps both versions on screen when the choice cannot be stored', async () => {
  const { storage } = await openConflict(CONFLICT_SEEDS.editedOnBothSides);
  storage.setFailure('write');

  await pressControl("Keep Google's version");

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(getVersion('phone')).toBeOnTheScreen();
});

test("says that the phone's version removes Google's copy when sync was turned off", async () => {
  await openConflict(CONFLICT_SEEDS.syncTurnedOff);
  expect(screen.getByText(/removes it from Google/)).toBeOnTheScreen();
});

test('has nothing to choose after a sync ends the open conflict', async () => {
  const app = await openConflict(CONFLICT_SEEDS.deletedOnPhone);
  app.google.openCalendar().insertEvent(buildGoogleEvent({ id: 'dentist', status: 'cancelled' }));

  await app.setOnline(true);

  expect(await screen.findByText('Nothing left to choose')).toBeOnTheScreen();
});
