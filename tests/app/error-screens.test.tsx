import { screen } from '@testing-library/react-native';

import { findControl, pressControl, renderApp } from '@tests/support';

test('a failed storage read shows an error, and Retry opens the stored data', async () => {
  const app = await renderApp({ settings: { language: 'ta' } });
  app.storage.setFailure('read');
  await app.restartApp();
  expect(await screen.findByText("Couldn't open your saved data")).toBeOnTheScreen();

  app.storage.setFailure(null);
  await pressControl('Retry');

  expect(await screen.findByText('ஜனவரி 2027')).toBeOnTheScreen();
});

test('the error boundary returns to the calendar with the storage unchanged', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp();
  const expectedEntries = new Map(app.storage.entries);
  app.device.values.timeZone = 'Invalid/Zone';
  await app.setNow('2027-01-14T09:42+05:30');
  app.device.values.timeZone = 'Asia/Kolkata';

  await pressControl('Back to the calendar');

  expect(await findControl('Thursday, 14 January 2027')).toBeOnTheScreen();
  expect(app.storage.entries).toEqual(expectedEntries);
  consoleError.mockRestore();
});
