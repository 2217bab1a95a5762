import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, openFromMore, pressControl, renderApp } from '@tests/support';

async function searchPicker(query, scenario = {}) {
  await renderApp(scenario);
  await openFromMore('Saved places');
  await pressControl('Add a city');
  await fillField('Search for a city or town', query);
}

async function fillCoordinates(latText, lonText) {
  await searchPicker('Sabarimala');
  await pressControl('Enter coordinates');
  await fillField('Latitude', latText);
  await fillField('Longitude', lonText);
}

describe('city picker', () => {
  test("offers the saved places and the cities of the device's zone before a search", async () => {
    await searchPicker('', { device: { timeZone: 'Europe/London' } });
    expect(await findControl('Birmingham')).toBeOnTheScreen();
    expect(await findControl('Chennai')).toBeOnTheScreen();
  });

  test('tells towns of one name apart by area and UTC offset', async () => {
    await searchPicker('salem');
    expect(await findControl('Salem, Salem, Tamil Nadu')).toBeOnTheScreen();
    expect(await findControl('Salem, Oregon, United States, UTC−8')).toBeOnTheScreen();
  });

  test('saves a city that was found by its old name', async () => {
    await searchPicker(' bombay');
    await pressControl('Mumbai');
    expect(await findControl('Mumbai', 'radio')).toBeChecked();
  });

  test("shows names in the app's language", async () => {
    await renderApp({ isFreshInstall: true, device: { languageCodes: ['ta'] } });
    await pressControl('ஊரைத் தேர்வுசெய்');
    expect(await findControl('சென்னை, சென்னை, தமிழ்நாடு')).toBeOnTheScreen();
  });
});

describe('entry by coordinates', () => {
  test('saves a missing town under the name that was searched for', async () => {
    await fillCoordinates('9° 26′ N', '७७.०८');
    await pressControl('Use this place');
    expect(await findControl('Sabarimala', 'radio')).toHaveTextContent(/9\.43° N, 77\.08° E/);
  });

  test('finds a saved town by its name', async () => {
    await fillCoordinates('9.43', '77.08');
    await pressControl('Use this place');
    await pressControl('Add a city');
    await fillField('Search for a city or town', 'sabari');
    expect(await findControl('Sabarimala, 9.43° N, 77.08° E')).toBeOnTheScreen();
  });

  test('fills both fields from a pasted pair', async () => {
    await fillCoordinates('', '9.4346, 77.0814');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('9.4346');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('77.0814');
  });

  test('does not split a pair that is being typed', async () => {
    await fillCoordinates('9.43, ', '');
    await fillField('Latitude', '9.43, 7');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('9.43, 7');
  });

  test('clears an error once the field is corrected', async () => {
    await fillCoordinates('94.3', '77.08');
    await pressControl('Use this place');
    await screen.findByRole('alert');
    await fillField('Latitude', '9.43');
    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('suggests the zone of the nearest city', async () => {
    await fillCoordinates('40.35', '-74.66');
    expect(await screen.findByText('America/New_York · EST, UTC−5')).toBeOnTheScreen();
  });

  test('keeps a picked zone when the coordinates change', async () => {
    await fillCoordinates('26.9', '84.8');
    await pressControl('Time zone');
    await fillField('Search by zone or city', 'pokhara');
    await pressControl('Asia/Kathmandu', 'radio');
    await fillField('Latitude', '25.6');
    expect(await screen.findByText('Asia/Kathmandu · UTC+5:45')).toBeOnTheScreen();
  });

  test('explains a latitude that is out of range', async () => {
    await fillCoordinates('94.3', '77.08');
    await pressControl('Use this place');
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from -90 to 90, such as 13.08.');
  });

  test('requires a name', async () => {
    await fillCoordinates('9.43', '77.08');
    await fillField('Place name', '  ');
    await pressControl('Use this place');
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name for this place.');
  });

  test('asks before discarding typed coordinates', async () => {
    await fillCoordinates('9.43', '77.08');
    await pressControl('Cancel');
    expect(await screen.findByText('Discard this place?')).toBeOnTheScreen();
  });
});
