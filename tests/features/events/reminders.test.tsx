import { act, screen } from '@testing-library/react-native';

import { createFakeNotifier } from '@dev/stand-ins/notifier';
import {
  fillField,
  findControl,
  launchApp,
  openDay,
  openFromMore,
  openTab,
  pickTime,
  pressControl,
  renderApp,
  returnToForeground,
  selectOption,
} from '@tests/support';
import {
  expectScheduledNotifications,
  renderAppWithEvent,
  saveEvent,
  startNewEvent,
} from '@tests/support/event-screens';

const ALL_DAY_EVENT = { allDay: true, start: '2027-01-15', end: '2027-01-15', reminderMinutes: 30 };

describe('scheduling', () => {
  it('follows an edit of the title and the start', async () => {
    const app = await renderAppWithEvent({ reminderMinutes: 30 });
    await pressControl('Dentist');
    await fillField('Title', 'Orthodontist');
    await pressControl('Start time');
    await pickTime('17:00');
    await saveEvent();
    await expectScheduledNotifications(app, [{ title: 'Orthodontist', fireAt: Date.parse('2027-01-15T16:30+05:30') }]);
  });

  it('shows a toast and schedules nothing when the time has passed', async () => {
    const app = await renderApp();
    await startNewEvent('Dentist');
    await selectOption('Reminder', '1 hour before');
    await saveEvent();
    expect(screen.getByText(/The reminder time has passed/)).toBeOnTheScreen();
    await expectScheduledNotifications(app, []);
  });

  it('shows the resulting time for an all-day event', async () => {
    await renderAppWithEvent(ALL_DAY_EVENT);
    await pressControl('Dentist');
    expect(await findControl('Reminder')).toHaveAccessibleName('Reminder, 8:30 AM, 30 minutes before');
  });

  it('moves the reminder of an all-day event with the device zone', async () => {
    const app = await renderAppWithEvent(ALL_DAY_EVENT);
    await expectScheduledNotifications(app, [{ fireAt: Date.parse('2027-01-15T08:30+05:30') }]);
    app.device.values.timeZone = 'Europe/London';
    await app.setNow('2027-01-14T12:00Z');
    await expectScheduledNotifications(app, [{ fireAt: Date.parse('2027-01-15T08:30Z') }]);
  });

  it('rewrites the text after a language change', async () => {
    const app = await renderAppWithEvent(ALL_DAY_EVENT);
    await expectScheduledNotifications(app, [{ body: 'Fri, 15 Jan · All day' }]);
    await openFromMore('Settings');
    await selectOption('Language', 'தமிழ்');
    await expectScheduledNotifications(app, [{ body: expect.stringContaining('நாள் முழுவதும்') }]);
  });
});

describe('failed notification call', () => {
  it.each(['listScheduledIds', 'cancelNotification', 'getPermission', 'scheduleNotification'])(
    'offers Retry after %s',
    async (operation) => {
      const app = await renderAppWithEvent({ reminderMinutes: 30 });
      await pressControl('Dentist');
      await selectOption('Reminder', 'At start');
      jest.spyOn(app.notifier, operation).mockRejectedValueOnce(new Error('call refused'));
      await saveEvent();
      await pressControl('Retry');
      await expectScheduledNotifications(app, [{ fireAt: Date.parse('2027-01-15T10:00+05:30') }]);
    },
  );

  it('shows a toast after requestPermission', async () => {
    const app = await renderAppWithEvent();
    jest.spyOn(app.notifier, 'requestPermission').mockRejectedValueOnce(new Error('call refused'));
    await pressControl('Dentist');
    await selectOption('Reminder', 'At start');
    expect(await screen.findByText("Couldn't turn on notifications.")).toBeOnTheScreen();
  });
});

describe('denied permission', () => {
  function renderAppWithRefusedPrompt(eventOverrides) {
    return renderAppWithEvent(eventOverrides, { notifier: createFakeNotifier({ promptResult: 'denied' }) });
  }

  it('shows the reminder as off, with a link to the system settings', async () => {
    const app = await renderAppWithRefusedPrompt();
    await pressControl('Dentist');
    await selectOption('Reminder', 'At start');
    await pressControl('Open settings');
    expect(await findControl('Reminder')).toHaveAccessibleName('Reminder, At start, Off');
    expect(app.device.systemSettingsOpenCount).toBe(1);
  });

  it('saves the event and schedules nothing', async () => {
    const app = await renderAppWithRefusedPrompt();
    await openDay('2027-01-15');
    await pressControl('Dentist');
    await selectOption('Reminder', 'At start');
    await saveEvent();
    expect(await findControl('Dentist')).toHaveAccessibleName('Dentist, 10:00 – 10:45 AM, Reminder off');
    await expectScheduledNotifications(app, []);
  });

  it('schedules the reminder once the permission is granted', async () => {
    const app = await renderAppWithRefusedPrompt({ reminderMinutes: 30 });
    await findControl('Dentist');
    await expectScheduledNotifications(app, []);
    app.notifier.setPermission('granted');
    await returnToForeground();
    await expectScheduledNotifications(app, [{ title: 'Dentist' }]);
  });
});

describe('tapped notification', () => {
  const DAY_VIEW_CARD = 'Dentist, 10:00 – 10:45 AM, Reminder on';

  async function renderAppWithDeliveredReminder() {
    const app = await renderAppWithEvent({ reminderMinutes: 1440 });
    await expectScheduledNotifications(app, [{ title: 'Dentist' }]);
    const [{ id }] = app.notifier.store.getState().scheduled;
    app.notifier.fireNotification(id);
    return { ...app, tapReminder: () => act(() => app.notifier.tapNotification(id)) };
  }

  it("opens the event's day from another tab", async () => {
    const app = await renderAppWithDeliveredReminder();
    await openTab('More');
    await app.tapReminder();
    expect(await findControl('Dentist')).toHaveAccessibleName(DAY_VIEW_CARD);
  });

  it("opens the event's day from a cold start", async () => {
    const app = await renderAppWithDeliveredReminder();
    await screen.unmount();
    await app.tapReminder();
    await launchApp(app);
    expect(await findControl('Dentist')).toHaveAccessibleName(DAY_VIEW_CARD);
  });

  it("opens the event's day after asking about unsaved changes", async () => {
    const app = await renderAppWithDeliveredReminder();
    await startNewEvent('Music class');
    await app.tapReminder();
    await pressControl('Discard');
    expect(await findControl('Dentist')).toHaveAccessibleName(DAY_VIEW_CARD);
  });
});
