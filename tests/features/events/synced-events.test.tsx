import { screen, waitFor } from '@testing-library/react-native';

import { seedUnsyncedEvent } from '@dev/sample-data/sync';
import { fillField, findControl, pressControl, renderApp, returnToForeground } from '@tests/support';
import {
  expectScheduledNotifications,
  listStoredEvents,
  renderAppWithEvent,
  saveEvent,
  signInAndOpenCalendar,
  waitUntilEditorCloses,
} from '@tests/support/event-screens';

const SYNC_SWITCH = 'Sync with Google Calendar';

async function renderAppWithSyncedEvent() {
  const app = await renderAppWithEvent({ reminderMinutes: 30 });
  const calendar = app.google.openCalendar();
  await signInAndOpenCalendar();
  await pressControl('Dentist');
  await pressControl(SYNC_SWITCH, 'switch');
  await saveEvent();
  await waitFor(() => expect(calendar.listActiveEvents()).toHaveLength(1));
  return { ...app, calendar, remoteId: calendar.listActiveEvents()[0].id };
}

describe('sync switch', () => {
  it('is disabled while signed out', async () => {
    await renderApp();
    await pressControl('Add event');
    expect(await findControl(SYNC_SWITCH, 'switch')).toBeDisabled();
  });

  it('is on for a new event while signed in', async () => {
    await renderApp();
    await signInAndOpenCalendar();
    await pressControl('Add event');
    expect(await findControl(SYNC_SWITCH, 'switch')).toBeChecked();
  });

  it("names the event's own account while another one is signed in", async () => {
    await renderApp({ seeds: [seedUnsyncedEvent('Dentist', { accountEmail: 'arjun@example.com' })] });
    await signInAndOpenCalendar();
    await pressControl('Dentist');
    expect(await screen.findByText('Syncs when arjun@example.com signs in')).toBeOnTheScreen();
  });

  it.each([
    ['Keep in Google', 1],
    ['Remove from Google', 0],
  ])('turned off with "%s", leaves the local event and %i in Google', async (answer, expectedRemoteCount) => {
    const app = await renderAppWithSyncedEvent();
    await pressControl('Dentist');
    await pressControl(SYNC_SWITCH, 'switch');
    await pressControl('Save');
    await pressControl(answer);
    await waitUntilEditorCloses();
    await returnToForeground();

    await waitFor(() => expect(app.calendar.listActiveEvents()).toHaveLength(expectedRemoteCount));
    const remoteId = expectedRemoteCount === 0 ? null : app.remoteId;
    expect(await listStoredEvents(app)).toMatchObject([{ title: 'Dentist', syncEnabled: false, remoteId }]);
  });
});

describe('a change in Google', () => {
  it('reschedules the reminder', async () => {
    const app = await renderAppWithSyncedEvent();
    app.calendar.patchEvent(app.remoteId, { start: { dateTime: '2027-01-15T08:00:00+05:30' } });
    await returnToForeground();
    await expectScheduledNotifications(app, [{ fireAt: Date.parse('2027-01-15T07:30+05:30') }]);
  });

  it('cancels the reminder of a deleted event', async () => {
    const app = await renderAppWithSyncedEvent();
    app.calendar.deleteEvent(app.remoteId);
    await returnToForeground();
    await expectScheduledNotifications(app, []);
  });

  it('leads to the conflict screen when it arrives while the editor is open', async () => {
    const app = await renderAppWithSyncedEvent();
    await pressControl('Dentist');
    await fillField('Title', 'Orthodontist');
    app.calendar.patchEvent(app.remoteId, { summary: 'Dental surgeon' });
    await returnToForeground();
    await expectScheduledNotifications(app, [{ title: 'Dental surgeon' }]);
    await saveEvent();

    await pressControl('Orthodontist');
    expect(await screen.findByText('Dental surgeon')).toBeOnTheScreen();
  });
});

describe('a delete in Google while the editor is open', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithSyncedEvent();
    await pressControl('Dentist');
    await fillField('Title', 'Orthodontist');
    app.calendar.deleteEvent(app.remoteId);
    await returnToForeground();
    await screen.findByText(/deleted in Google Calendar/);
  });

  it('keeps the typed text', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Orthodontist');
  });

  it('is undone on both sides by Save', async () => {
    await saveEvent();
    await waitFor(() => expect(app.calendar.listActiveEvents()).toMatchObject([{ summary: 'Orthodontist' }]));
    expect(await listStoredEvents(app)).toMatchObject([{ title: 'Orthodontist' }]);
  });
});
