import { screen } from '@testing-library/react-native';

import { findControl, pickDate, pickTime, pressControl } from '@tests/support';
import { fillBirthDetails, openFinder } from '@tests/support/birth-star-screens';

test('shows an error under each empty field', async () => {
  await openFinder();
  await pressControl('Find birth star');

  expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
    'Choose the date of birth.',
    'Choose the place of birth.',
    "Choose the time, or say that you don't know it.",
  ]);
});

test('reaches 1954 in two presses from the date field', async () => {
  await openFinder();
  await pressControl('Date of birth');
  await pressControl('1940–1959', 'radio');
  await pressControl('1954', 'radio');

  expect(await findControl('Choose a year, 1954')).toBeOnTheScreen();
});

test('stores nothing when a birth place is chosen', async () => {
  const { storage } = await openFinder();
  const entriesBefore = new Map(storage.entries);

  await fillBirthDetails('1990-08-15', 'Jalandhar', '05:30');

  expect(await findControl('Place of birth, Jalandhar')).toBeOnTheScreen();
  expect(storage.entries).toEqual(entriesBefore);
});

test('rejects a time that DST skipped until the time is changed', async () => {
  await openFinder();
  await fillBirthDetails('2021-03-14', 'New York', '02:30');
  await pressControl('Find birth star');
  expect(await screen.findByRole('alert')).toHaveTextContent(/skipped this time/);

  await pressControl('Time of birth');
  await pickTime('03:30');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('asks which of two repeated times is meant and uses its offset', async () => {
  await openFinder();
  await fillBirthDetails('2021-11-07', 'New York', '01:30');
  await pressControl('Find birth star');
  expect(await screen.findByRole('alert')).toHaveTextContent('Choose which of the two times it was.');

  await pressControl('After the clocks went back', 'radio');
  await pressControl('Find birth star');

  expect(await screen.findByText('7 Nov 2021, 1:30 AM · New York (UTC−5)')).toBeOnTheScreen();
});

test('keeps the details when the user returns from the result', async () => {
  await openFinder();
  await fillBirthDetails('1990-08-15', 'Chennai', '05:30');
  await pressControl('Find birth star');
  await pressControl('Change birth details');

  expect(await findControl('Time of birth, 5:30 AM')).toBeOnTheScreen();
});

describe('with an unknown time', () => {
  beforeEach(async () => {
    await openFinder();
    await fillBirthDetails('1990-08-14', 'Chennai', null);
  });

  test('lists each star of the date with its time range, and selects none', () => {
    expect(screen.getByRole('radio', { name: 'Krittika', checked: false })).toHaveTextContent(/12:00 AM – 7:28 PM/);
    expect(screen.getByRole('radio', { name: 'Rohini', checked: false })).toHaveTextContent(/7:28 PM – 12:00 AM/);
  });

  test('narrows the result to the selected moon sign', async () => {
    await pressControl('Krittika', 'radio');
    await pressControl('Mesha', 'radio');
    await pressControl('Find birth star');

    expect(await screen.findByText(/any birth time within 12:00 – 2:37 AM/)).toBeOnTheScreen();
  });

  test('clears the selected star when the date changes', async () => {
    await pressControl('Rohini', 'radio');
    await pressControl('Date of birth');
    await pickDate('1990-08-15');

    expect(await findControl('Rohini', 'radio')).not.toBeChecked();
  });
});
