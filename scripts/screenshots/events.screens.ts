import { seedSampleEvents } from '@dev/sample-data/events';
import type { PreviewApp } from '@e2e/support/preview-app';

import { captureScreen } from './capture';

const seeds = [seedSampleEvents];

async function fillTitle({ page, t }: PreviewApp, title: string): Promise<void> {
  await page.getByRole('textbox', { name: t('events.editor.title'), exact: true }).fill(title);
}

async function startNewEvent(app: PreviewApp, title: string): Promise<void> {
  await app.pressControl(app.t('calendar.addEvent'));
  await fillTitle(app, title);
}

async function selectReminder({ page, pressControl, t }: PreviewApp, minutes: 10 | 60): Promise<void> {
  await pressControl(t('events.reminder.title'));
  await pressControl(t(`events.reminder.offsets.${minutes}`), 'radio');
  await pressControl(t('common.apply'));
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

async function selectReminderWithoutPermission(app: PreviewApp): Promise<void> {
  await app.page.evaluate(() => window.standIns.notifier.setPermission('denied'));
  await startNewEvent(app, 'Dentist');
  await selectReminder(app, 10);
}

async function openSyncedEvent(app: PreviewApp): Promise<void> {
  const { page, openFromMore, openTab, getControl, pressControl, t } = app;
  await openFromMore('settings');
  await pressControl(t('sync.signIn.action'));
  await getControl(t('sync.signOut.action')).waitFor();
  await openTab('calendar');
  await startNewEvent(app, 'Dentist');
  await pressControl(t('common.save'));
  await page.waitForFunction(() => window.standIns.google.openCalendar().listActiveEvents().length > 0);
  await pressControl('Dentist');
}

async function searchEvents({ page, pressControl, t }: PreviewApp, query: string): Promise<void> {
  await pressControl(t('calendar.searchEvents'));
  await page.getByRole('searchbox').fill(query);
}

captureScreen('event-editor', { isMainScreen: true, seeds }, ({ pressControl }) => pressControl('Dentist'));
captureScreen('event-editor-all-day', { seeds }, ({ pressControl }) => pressControl('Kavya’s wedding'));
captureScreen('event-editor-new', {}, ({ pressControl, t }) => pressControl(t('calendar.addEvent')));
captureScreen('event-editor-synced', {}, openSyncedEvent);

captureScreen('event-editor-deleted-in-google', {}, async (app) => {
  await openSyncedEvent(app);
  await app.page.evaluate(() => {
    const { google, connectivity } = window.standIns;
    const calendar = google.openCalendar();
    calendar.listActiveEvents().forEach(({ id }) => calendar.deleteEvent(id));
    connectivity.setOnline(false);
    connectivity.setOnline(true);
  });
  await app.page.getByText(app.t('events.editor.deletedInGoogle')).waitFor();
});

captureScreen('event-editor-long-title', {}, (app) =>
  startNewEvent(app, 'Satyanarayana puja and housewarming lunch at Lakshmi aunty’s new flat in Besant Nagar'),
);

captureScreen('event-editor-invalid', {}, async ({ pressControl, pickTime, t }) => {
  await pressControl(t('calendar.addEvent'));
  await pressControl(t('events.editor.end.time'));
  await pickTime('08:00');
});

captureScreen('event-editor-rahu-kalam', {}, async (app) => {
  await startNewEvent(app, 'Sign the lease');
  await app.pressControl(app.t('events.editor.start.time'));
  await app.pickTime('14:00');
});

captureScreen('event-editor-save-failed', {}, async (app) => {
  await startNewEvent(app, 'Dentist');
  await app.page.evaluate(() => window.standIns.storage.setFailure('write'));
  await app.pressControl(app.t('common.save'));
});

for (const picker of ['date', 'time'] as const) {
  captureScreen(`event-picker-${picker}`, { seeds }, async ({ pressControl, t }) => {
    await pressControl('Dentist');
    await pressControl(t(`events.editor.start.${picker}`));
  });
}

captureScreen('event-dialog-delete', { seeds }, async ({ pressControl, t }) => {
  await pressControl('Dentist');
  await pressControl(t('events.delete.action'));
});

captureScreen('event-dialog-discard', {}, async (app) => {
  await startNewEvent(app, 'Dentist');
  await app.pressControl(app.t('common.cancel'));
});

captureScreen('event-dialog-stop-sync', {}, async (app) => {
  await openSyncedEvent(app);
  await app.pressControl(app.t('events.sync.title'), 'switch');
  await app.pressControl(app.t('common.save'));
});

captureScreen('event-reminder-sheet', { seeds }, async ({ pressControl, t }) => {
  await pressControl('Dentist');
  await pressControl(t('events.reminder.title'));
});

captureScreen('event-reminder-off', {}, selectReminderWithoutPermission);

captureScreen('event-reminder-off-saved', {}, async (app) => {
  await app.page.getByTestId('day-cell-2027-01-14').click();
  await selectReminderWithoutPermission(app);
  await app.pressControl(app.t('common.save'));
});

captureScreen('event-reminder-past', {}, async (app) => {
  await startNewEvent(app, 'Dentist');
  await selectReminder(app, 60);
  await app.pressControl(app.t('common.save'));
});

captureScreen('event-search', { isMainScreen: true, seeds }, (app) => searchEvents(app, ''));
captureScreen('event-search-empty', {}, (app) => searchEvents(app, ''));

captureScreen('event-search-results', { seeds }, async (app) => {
  await searchEvents(app, 'dentist');
  await app.page.getByRole('heading', { name: app.t('events.search.past') }).waitFor();
});

captureScreen('event-search-no-match', { seeds }, async (app) => {
  await searchEvents(app, 'passport');
  await app.page.getByText(app.t('events.search.noMatchTitle')).waitFor();
});

captureScreen('event-search-unreadable', { seeds }, async (app) => {
  await app.page.evaluate(() => window.standIns.storage.setMany({ 'events/corrupt': '{' }));
  await app.page.reload();
  await searchEvents(app, '');
});
