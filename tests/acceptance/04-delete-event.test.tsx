import { pressControl } from '@tests/support';
import {
  expectScheduledNotifications,
  queryEventDot,
  renderAppWithEvent,
  waitUntilEditorCloses,
} from '@tests/support/event-screens';

it('removes the dot of a deleted event and fires no notification', async () => {
  const app = await renderAppWithEvent({ reminderMinutes: 30 });
  await expectScheduledNotifications(app, [{ title: 'Dentist' }]);
  expect(queryEventDot('2027-01-15')).toBeOnTheScreen();

  await pressControl('Dentist');
  await pressControl('Delete event');
  await pressControl('Delete');
  await waitUntilEditorCloses();

  expect(queryEventDot('2027-01-15')).not.toBeOnTheScreen();
  app.notifier.fireDueNotifications(Date.parse('2027-01-16T00:00+05:30'));
  expect(app.notifier.store.getState().delivered).toEqual([]);
});
