import { fireEvent, screen } from '@testing-library/react-native';

import { buildControlNamePattern } from '@dev/control-name';
import { seedProfiles } from '@dev/sample-data/birth-star';

import { buildProfile } from './birth-star';
import { fillField, openFromMore, openTab, pickDate, pickTime, pressControl } from './interactions';
import { renderApp } from './render-app';

export async function openFinder(scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Almanac');
  await pressControl('Birth star');
  return app;
}

/** Picks the best match for `cityName`. A `time` of `null` is unknown. */
export async function fillBirthDetails(date: string, cityName: string, time: string | null) {
  await pressControl('Date of birth');
  await pickDate(date);
  await pressControl('Place of birth');
  await fillField('Search for a city or town', cityName);
  await fireEvent.press((await screen.findAllByRole('button', { name: buildControlNamePattern(cityName) }))[0]);
  if (time === null) return pressControl("I don't know the time", 'switch');
  await pressControl('Time of birth');
  await pickTime(time);
}

/** Starts the app with `birth` saved as "Meera", and opens that profile. */
export async function openProfile(birth?, scenario = {}) {
  const app = await renderApp({ ...scenario, seeds: [seedProfiles([buildProfile('Meera', birth)])] });
  await openFromMore('Family birth stars');
  await pressControl('Meera');
  return app;
}
