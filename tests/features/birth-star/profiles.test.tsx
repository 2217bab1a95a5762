import { act, screen } from '@testing-library/react-native';

import { computeSiderealMoonLongitude } from '@/domain/almanac/ephemeris';
import { listIntegers } from '@/domain/arrays';
import tamil from '@/shared/i18n/locales/ta';
import { seedProfiles } from '@dev/sample-data/birth-star';
import {
  fillField,
  findControl,
  openFromMore,
  openTab,
  pickTime,
  pressControl,
  renderApp,
  selectOption,
} from '@tests/support';
import { buildProfile } from '@tests/support/birth-star';
import { openProfile } from '@tests/support/birth-star-screens';

jest.mock('@/domain/almanac/ephemeris', () => {
  const ephemeris = jest.requireActual('@/domain/almanac/ephemeris');
  return { ...ephemeris, computeSiderealMoonLongitude: jest.fn(ephemeris.computeSiderealMoonLongitude) };
});

const MEERA_SCENARIO = { seeds: [seedProfiles([buildProfile('Meera')])] };
const MEERA_ROW = 'Meera, Rohini · Pada 2 · Vrishabha, 15 Aug 1990, 5:30 AM · Chennai';

async function renameProfile(label) {
  await pressControl('Rename');
  await fillField('Name', label);
  await pressControl('Save');
}

async function changeBirthTime(time) {
  await pressControl('Edit');
  await pressControl('Time of birth');
  await pickTime(time);
  await pressControl('Save');
}

/** Delays each later call of `storage[method]` until the returned function is called. */
function deferWrites(storage, method) {
  const write = storage[method];
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  jest.spyOn(storage, method).mockImplementation((argument) => delay.then(() => write(argument)));
  return () => act(async () => resolveDelay());
}

describe('the list', () => {
  test('opens the finder from its empty state', async () => {
    await renderApp();
    await openFromMore('Family birth stars');
    await pressControl('Add a person');
    expect(await findControl('Birth star finder', 'heading')).toBeOnTheScreen();
  });

  test('opens with 200 profiles without computing a position of the Moon', async () => {
    await renderApp({ seeds: [seedProfiles(listIntegers(101, 300).map((index) => buildProfile(`Person ${index}`)))] });
    await openTab('More');
    computeSiderealMoonLongitude.mockClear();

    await pressControl('Family birth stars');
    await findControl('Person 101');
    expect(computeSiderealMoonLongitude).not.toHaveBeenCalled();

    await pressControl('Person 101');
    expect(computeSiderealMoonLongitude).toHaveBeenCalled();
  });

  test.each([
    ['meera', 'M'],
    ['மீரா', 'மீ'],
    ['प्रिया', 'प्रि'],
    ['ശ്രീജ', 'ശ്രീ'],
  ])('abbreviates %s to %s', async (label, expectedInitial) => {
    await renderApp({ seeds: [seedProfiles([buildProfile(label)])] });
    await openFromMore('Family birth stars');
    expect(await screen.findByText(expectedInitial)).toBeOnTheScreen();
  });

  test('shows the other profiles and a banner when one record is corrupt', async () => {
    const app = await renderApp(MEERA_SCENARIO);
    app.storage.entries.set('birth-star-profiles/corrupt', '{');
    await app.restartApp();
    await openFromMore('Family birth stars');

    expect(await findControl(MEERA_ROW)).toBeOnTheScreen();
    expect(screen.getByText(/Some profiles couldn't be read/)).toBeOnTheScreen();
  });

  test('follows a language change', async () => {
    await renderApp(MEERA_SCENARIO);
    await openFromMore('Settings');
    await selectOption('Language', 'தமிழ்');
    await pressControl(tamil.common.back);
    await pressControl(tamil.settings.more.profiles.title);

    expect(await findControl('Meera, ரோகிணி · பாதம் 2 · ரிஷபம்')).toHaveTextContent(/சென்னை/);
  });

  test('keeps a birth place after the saved place is deleted', async () => {
    const app = await renderApp(MEERA_SCENARIO);
    await openFromMore('Saved places');
    await pressControl('Delete Chennai');
    await screen.findByText('Chennai deleted');
    await app.restartApp();
    await openFromMore('Family birth stars');

    expect(await findControl(MEERA_ROW)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  test('stores the trimmed label', async () => {
    const app = await openProfile();
    await renameProfile('  மீரா ');
    await findControl('மீரா', 'heading');
    await app.restartApp();
    await openFromMore('Family birth stars');

    expect(await findControl('மீரா')).toBeOnTheScreen();
  });

  test('rejects a blank label', async () => {
    await openProfile();
    await renameProfile('   ');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a name/);
  });

  test('keeps the typed label when the write fails', async () => {
    const { storage } = await openProfile();
    storage.setFailure('write');
    await renameProfile('Amma');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByDisplayValue('Amma')).toBeOnTheScreen();
  });
});

describe('changing the birth details', () => {
  test('replaces the profile with the new result', async () => {
    await openProfile();
    await changeBirthTime('19:00');
    await findControl('Mrigashira', 'heading');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Meera/ })).toHaveTextContent(/Mrigashira · Pada 1/);
  });

  test('stays on the result when the user leaves the form during the write', async () => {
    const { storage } = await openProfile();
    const finishWrites = deferWrites(storage, 'setMany');
    await changeBirthTime('19:00');
    await pressControl('Back');

    await finishWrites();

    expect(await findControl('Mrigashira', 'heading')).toBeOnTheScreen();
  });

  test('keeps the form filled when the write fails', async () => {
    const { storage } = await openProfile();
    storage.setFailure('write');
    await changeBirthTime('19:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(await findControl('Time of birth, 7:00 PM')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the profile from storage', async () => {
    const app = await openProfile();
    await pressControl('Delete');
    await screen.findByText('Deleted Meera');
    await app.restartApp();
    await openFromMore('Family birth stars');

    expect(await screen.findByText("Keep your family's stars here")).toBeOnTheScreen();
  });

  test('returns to the list after a double press', async () => {
    const { storage } = await openProfile();
    const finishWrites = deferWrites(storage, 'removeMany');
    await pressControl('Delete');
    await pressControl('Delete');

    await finishWrites();

    expect(await screen.findByText("Keep your family's stars here")).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await openProfile();
    await pressControl('Delete');
    await pressControl('Undo');
    expect(await findControl(MEERA_ROW)).toBeOnTheScreen();
  });

  test('keeps the profile open when the write fails', async () => {
    const { storage } = await openProfile();
    storage.setFailure('write');
    await pressControl('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(await findControl('Meera', 'heading')).toBeOnTheScreen();
  });
});
