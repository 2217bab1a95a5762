import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@tests/support';
import { signInFromSettings, waitForSyncEnd } from '@tests/support/sync-interactions';

test('a new event appears in Google Calendar, and a remote edit updates its title after Sync now', async () => {
  const calendar = (await renderApp()).google.openCalendar();
  await signInFromSettings();

  await openTab('Calendar');
  await pressControl('Add event');
  await fillField('Title', 'Dentist');
  expect(screen.getByRole('switch', { name: /^Sync with Google Calendar/ })).toBeChecked();
  await pressControl('Save');
  await waitFor(() => expect(calendar.listActiveEvents()).toMatchObject([{ summary: 'Dentist' }]));

  calendar.patchEvent(calendar.listActiveEvents()[0].id, { summary: 'Orthodontist' });
  await openTab('More');
  await pressControl('Sync now');
  await waitForSyncEnd();
  await openTab('Calendar');

  expect(await screen.findByText('Orthodontist')).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).toBeNull();
});
