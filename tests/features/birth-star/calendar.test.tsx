import { screen } from '@testing-library/react-native';

import { seedProfiles } from '@dev/sample-data/birth-star';
import { findControl, openDay, openTab, pressControl, renderApp } from '@tests/support';
import { buildProfile, buildTimedBirth, buildUntimedBirth } from '@tests/support/birth-star';
import { openProfile } from '@tests/support/birth-star-screens';

const JULY_2027 = '2027-07-01T09:41+05:30';
const MEERA_SEEDS = [seedProfiles([buildProfile('Meera')])];

test.each([
  ['malayalam', 'Wed, 31 Jul'],
  ['tamil', 'Tue, 30 Jul'],
])("the month's list has the star birthday of the %s tradition", async (calendarTradition, expectedDate) => {
  await renderApp({ now: '2024-07-01T09:41+05:30', settings: { calendarTradition }, seeds: MEERA_SEEDS });
  expect(await findControl(`Meera's star birthday, ${expectedDate}`)).toBeOnTheScreen();
});

test('a star birthday in the Day view opens its profile', async () => {
  await renderApp({ now: JULY_2027, seeds: MEERA_SEEDS });
  await openDay('2027-07-29');
  await pressControl("Meera's star birthday, Rohini · Sunrise rule");
  expect(await findControl('Meera', 'heading')).toBeOnTheScreen();
});

test('a star birthday is marked as possible when the birth month is uncertain', async () => {
  await renderApp({
    now: JULY_2027,
    seeds: [seedProfiles([buildProfile('Paati', buildUntimedBirth('1990-08-17', 6))])],
  });
  expect(await findControl("Paati's possible star birthday, Sat, 31 Jul")).toBeOnTheScreen();
});

test('a profile adds its star birthday to the calendar as an all-day event', async () => {
  await openProfile(buildTimedBirth(), { now: JULY_2027 });
  await pressControl('Add to calendar');
  await screen.findByDisplayValue("Meera's star birthday");
  await pressControl('Save');
  await openTab('Calendar');
  await openDay('2027-07-29');

  expect(await findControl("Meera's star birthday, All day")).toBeOnTheScreen();
});
