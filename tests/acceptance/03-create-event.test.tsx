import { findControl, openDay, pickDate, pickTime, pressControl, renderApp, selectOption } from '@tests/support';
import { expectScheduledNotifications, queryEventDot, saveEvent, startNewEvent } from '@tests/support/event-screens';

it('shows "Dentist", tomorrow at 10:00, in the month and Day views, and schedules its reminder for 09:30', async () => {
  const app = await renderApp({ now: '2027-01-14T09:41+05:30' });

  await startNewEvent('Dentist');
  await pressControl('Start date');
  await pickDate('2027-01-15');
  await pressControl('Start time');
  await pickTime('10:00');
  await selectOption('Reminder', '30 minutes before');
  await saveEvent();

  expect(queryEventDot('2027-01-15')).toBeOnTheScreen();
  await openDay('2027-01-15');
  expect(await findControl('Dentist')).toHaveAccessibleName('Dentist, 10:00 – 11:00 AM, Reminder on');
  await expectScheduledNotifications(app, [{ title: 'Dentist', fireAt: Date.parse('2027-01-15T09:30+05:30') }]);
});
