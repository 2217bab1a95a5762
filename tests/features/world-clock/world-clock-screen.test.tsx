import { fireEvent, screen } from '@testing-library/react-native';

import { CHENNAI, EDISON } from '@dev/sample-data/places';
import { DUBAI, LONDON, seedClockCities } from '@dev/sample-data/world-clock';
import { openFromMore, pressControl, renderApp } from '@tests/support';

const listCityNames = () => screen.getAllByRole('listitem').map((row) => row.props['aria-label'].split(',')[0]);

async function openWorldClock(cities = [DUBAI, LONDON, EDISON]) {
  const app = await renderApp({ seeds: [seedClockCities(cities)] });
  await openFromMore('World clock');
  return app;
}

test('a row reads as its time, daylight, date and offset', async () => {
  await openWorldClock();
  expect(screen.getByLabelText('Edison, 11:11 PM, Night, Wed, 13 Jan, 10 h 30 min behind')).toBeOnTheScreen();
});

test('the times advance on the minute', async () => {
  const app = await openWorldClock();
  await app.setNow('2027-01-14T09:42+05:30');
  expect(screen.getByLabelText(/^Dubai, 8:12\sAM/)).toBeOnTheScreen();
});

test('the slider previews a later hour in every city', async () => {
  await openWorldClock();
  await fireEvent(screen.getByLabelText(/^Your time/), 'valueChange', 21);
  expect(screen.getByText('Today, 8:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Edison, 9:30\sAM, Day/)).toBeOnTheScreen();
});

test.each([
  ['stays fixed as the clock advances', '2027-01-14T10:00+05:30', 'Today, 8:00 PM'],
  ['returns to the current time once it has passed', '2027-01-14T20:05+05:30', 'Today, 8:05 PM'],
])('a previewed time %s', async (_description, now, expectedText) => {
  const app = await openWorldClock();
  await fireEvent(screen.getByLabelText(/^Your time/), 'valueChange', 21);
  await app.setNow(now);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Now ends the preview', async () => {
  await openWorldClock();
  await fireEvent(screen.getByLabelText(/^Your time/), 'valueChange', 21);
  await pressControl('Now');
  expect(screen.getByLabelText(/^Dubai, 8:11\sAM/)).toBeOnTheScreen();
});

test('a changed order survives a restart', async () => {
  const app = await openWorldClock();
  await pressControl('Edit');
  await pressControl('Move up, Edison');

  await app.restartApp();
  await openFromMore('World clock');

  expect(listCityNames()).toEqual(['Dubai', 'Edison', 'London']);
});

test('the accessibility action deletes a city', async () => {
  await openWorldClock();
  await fireEvent(screen.getByLabelText(/^London/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(listCityNames()).toEqual(['Dubai', 'Edison']);
});

test('Undo restores a deleted city at its index', async () => {
  await openWorldClock();
  await pressControl('Edit');
  await pressControl('Delete, London');
  await pressControl('Undo');
  await pressControl('Done');
  expect(listCityNames()).toEqual(['Dubai', 'London', 'Edison']);
});

test('a city is not added twice', async () => {
  await openWorldClock([CHENNAI, DUBAI]);
  await pressControl('Add a city');
  await pressControl('Chennai');
  expect(await screen.findByRole('alert')).toHaveTextContent('Chennai is already in your list');
  expect(listCityNames()).toEqual(['Chennai', 'Dubai']);
});
