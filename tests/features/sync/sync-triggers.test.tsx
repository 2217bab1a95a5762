import { screen, waitFor } from '@testing-library/react-native';

import { seedUnsyncedEvent } from '@dev/sample-data/sync';
import { openTab, pressControl, renderApp, returnToForeground } from '@tests/support';
import { buildGoogleEvent } from '@tests/support/google';
import { signInFromSettings } from '@tests/support/sync-interactions';

async function reconnectDevice(app) {
  await app.setOnline(false);
  await app.setOnline(true);
}

test.each([
  ['at launch', (app) => app.restartApp()],
  ['on return to the foreground', returnToForeground],
  ['on reconnect', reconnectDevice],
])('syncs %s', async (_description, fireTrigger) => {
  const app = await renderApp();
  await signInFromSettings();
  await openTab('Calendar');
  app.google.openCalendar().insertEvent(buildGoogleEvent({ summary: 'Team meeting' }));

  await fireTrigger(app);

  expect(await screen.findByText('Team meeting')).toBeOnTheScreen();
});

test('syncs after a delete', async () => {
  const { google } = await renderApp({ seeds: [seedUnsyncedEvent('Dentist')] });
  await signInFromSettings();
  await openTab('Calendar');
  const [{ id }] = google.openCalendar().listActiveEvents();

  await pressControl(/Dentist/);
  await pressControl('Delete event');
  await pressControl('Delete');

  await waitFor(() => expect(google.openCalendar().getEvent(id).status).toBe('cancelled'));
});
