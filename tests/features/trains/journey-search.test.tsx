import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pickDate, pressControl } from '@tests/support';
import { renderTrainsTab, restartOnTrainsTab, serveRailData, serveRailError } from '@tests/support/trains';

async function pickStation(fieldLabel, stationName) {
  await pressControl(fieldLabel);
  await fillField('Station, city or code', stationName);
  await pressControl(stationName);
}

async function renderEmptyForm() {
  const app = await renderTrainsTab();
  await pressControl('Between stations', 'tab');
  return app;
}

async function renderFilledForm() {
  const app = await renderEmptyForm();
  await pickStation('From', 'Chennai Egmore');
  await pickStation('To', 'Madurai Jn');
  return { app, requests: serveRailData('/trains/between') };
}

async function findTrains() {
  await pressControl('Find trains');
  return findControl('12637 Pandian Express');
}

test('lists the times, duration and running days of each train', async () => {
  await renderFilledForm();

  expect(await findTrains()).toHaveAccessibleName(
    /Departs 21:40, Arrives 05:25, Day 2, 7\sh 45\smin, Every day except Thu$/,
  );
});

test('searches on the picked date', async () => {
  const { requests } = await renderFilledForm();
  await pressControl('Date');
  await pickDate('2027-02-03');
  await findControl(/^Date, Wed, 3\sFeb/);

  await findTrains();

  expect(requests).toEqual([{ from: 'MS', to: 'MDU', date: '2027-02-03' }]);
});

test('swaps the stations', async () => {
  const { requests } = await renderFilledForm();

  await pressControl('Swap stations');
  await findTrains();

  expect(requests).toEqual([{ from: 'MDU', to: 'MS', date: '2027-01-14' }]);
});

test('updates the results when the date changes', async () => {
  const { requests } = await renderFilledForm();
  await findTrains();

  await pressControl('Next day');

  await waitFor(() => expect(requests.map((request) => request.date)).toEqual(['2027-01-14', '2027-01-15']));
});

test('moves the results to the new date with the form at midnight', async () => {
  const { app, requests } = await renderFilledForm();
  await findTrains();

  await app.setNow('2027-01-15T00:00+05:30');

  await waitFor(() => expect(requests.map((request) => request.date)).toEqual(['2027-01-14', '2027-01-15']));
});

test("starts from India's date on a device that is a day behind", async () => {
  await renderTrainsTab({ device: { timeZone: 'America/Los_Angeles' } });

  await pressControl('Between stations', 'tab');

  expect(await findControl('Date')).toHaveTextContent(/Thu, 14 Jan/);
});

test('names the stations of a train from another station of the city', async () => {
  await renderFilledForm();
  await pressControl('From');
  await pressControl('Chennai Central');

  expect(await findTrains()).toHaveTextContent(/Chennai Egmore/);
});

test('asks for both stations', async () => {
  await renderEmptyForm();

  await pressControl('Find trains');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose both stations');
});

test('asks for two different stations', async () => {
  await renderFilledForm();
  await pickStation('To', 'Chennai Egmore');

  await pressControl('Find trains');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose two different stations');
});

test('offers the next day when there is no direct train', async () => {
  await renderFilledForm();
  serveRailData('/trains/between', { trains: [] });
  await pressControl('Find trains');
  await screen.findByText('No direct trains on this date');
  const requests = serveRailData('/trains/between');

  await pressControl('Try the next day');

  await findControl('12637 Pandian Express');
  expect(requests).toMatchObject([{ date: '2027-01-15' }]);
});

test('does not report an unknown station as an outage', async () => {
  await renderFilledForm();
  serveRailError('/trains/between', 'not_found');

  await pressControl('Find trains');

  expect(await screen.findByText('Try another date or a nearby station.')).toBeOnTheScreen();
});

test('repeats a recent search offline after a restart', async () => {
  const { app } = await renderFilledForm();
  await findTrains();
  await app.setOnline(false);
  await restartOnTrainsTab(app);
  await pressControl('Between stations', 'tab');

  await pressControl('Chennai Egmore to Madurai Jn');

  expect(await screen.findByText("You're offline · as of 8:05 AM")).toBeOnTheScreen();
  expect(await findControl('12637 Pandian Express')).toBeOnTheScreen();
});

test('offers a past search for today', async () => {
  const { app } = await renderFilledForm();
  await findTrains();
  await app.setNow('2027-01-20T09:00+05:30');
  await restartOnTrainsTab(app);

  await pressControl('Between stations', 'tab');

  expect(await findControl('Chennai Egmore to Madurai Jn, Today')).toBeOnTheScreen();
});

test('says when no station matches', async () => {
  await renderEmptyForm();
  serveRailData('/stations', { stations: [] });
  await pressControl('From');

  await fillField('Station, city or code', 'zzz');

  expect(await screen.findByText('No stations found')).toBeOnTheScreen();
});
