import { screen } from '@testing-library/react-native';

import { fillField, findControl, openDay, pickTime, pressControl, renderApp } from '@tests/support';
import { listStoredEvents, renderAppWithEvent, saveEvent, startNewEvent } from '@tests/support/event-screens';

describe('title and notes', () => {
  it('disables Save until a new event has a title', async () => {
    await renderApp();
    await pressControl('Add event');
    expect(await findControl('Save')).toBeDisabled();
    await fillField('Title', 'Dentist');
    expect(await findControl('Save')).toBeEnabled();
  });

  it.each([
    ['Enter a title to save this event.', 'Title', '   '],
    ['Shorten the title to 120 characters.', 'Title', 'a'.repeat(121)],
    ['Shorten the notes to 8000 characters.', 'Notes', 'a'.repeat(8001)],
  ])('shows "%s" and disables Save', async (expectedError, label, text) => {
    await renderAppWithEvent();
    await pressControl('Dentist');
    await fillField(label, text);
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(await findControl('Save')).toBeDisabled();
  });

  it('stores a pasted title on one line, and notes with their line breaks', async () => {
    const app = await renderApp();
    await startNewEvent(' Temple\nvisit ');
    await fillField('Notes', 'Flowers\nCoconut ');
    await saveEvent();
    expect(await listStoredEvents(app)).toMatchObject([{ title: 'Temple visit', notes: 'Flowers\nCoconut' }]);
  });

  it('keeps the 500-character title of an imported event when its notes change', async () => {
    const title = 'a'.repeat(500);
    const app = await renderAppWithEvent({ title });
    await pressControl(title);
    await fillField('Notes', 'Room 4');
    await saveEvent();
    expect(await listStoredEvents(app)).toMatchObject([{ title, notes: 'Room 4' }]);
  });
});

describe('schedule', () => {
  it('starts a new event on the date of the Day view and returns there', async () => {
    await renderApp();
    await openDay('2027-01-20');
    await startNewEvent('Dentist');
    expect(await findControl('Start date')).toHaveTextContent('Wed, 20 Jan');
    await saveEvent();
    expect(await findControl('Dentist')).toHaveAccessibleName('Dentist, 9:00 – 10:00 AM');
  });

  it('shows the year of a date outside the current year', async () => {
    await renderApp();
    await openDay('2026-12-30');
    await pressControl('Add event');
    expect(await findControl('Start date')).toHaveTextContent('Wed, 30 Dec 2026');
  });

  it('keeps the duration when the start moves', async () => {
    await renderAppWithEvent();
    await pressControl('Dentist');
    await pressControl('Start time');
    await pickTime('16:30');
    expect(await findControl('End time')).toHaveTextContent('5:15 PM');
  });

  it('rejects an end before the start', async () => {
    await renderAppWithEvent();
    await pressControl('Dentist');
    await pressControl('End time');
    await pickTime('09:59');
    expect(await screen.findByRole('alert')).toHaveTextContent(/The end is before the start/);
    expect(await findControl('Save')).toBeDisabled();
  });

  it('stores an all-day event as dates', async () => {
    const app = await renderAppWithEvent();
    await pressControl('Dentist');
    await pressControl('All day', 'switch');
    await saveEvent();
    expect(await listStoredEvents(app)).toMatchObject([{ allDay: true, start: '2027-01-15', end: '2027-01-15' }]);
  });

  it('restores the times when "All day" is turned off again', async () => {
    await renderAppWithEvent();
    await pressControl('Dentist');
    await pressControl('All day', 'switch');
    await pressControl('All day', 'switch');
    expect(await findControl('End time')).toHaveTextContent('10:45 AM');
  });
});

describe('Rahu Kalam', () => {
  it('appears once the event is moved into it', async () => {
    await renderApp();
    await pressControl('Add event');
    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
    await pressControl('Start time');
    await pickTime('14:00');
    expect(screen.getByText('Overlaps Rahu Kalam, 1:44 – 3:09 PM')).toBeOnTheScreen();
  });

  it("names the place's zone when the device is in another one", async () => {
    await renderApp({ now: '2027-01-14T08:10Z', device: { timeZone: 'Europe/London' } });
    await pressControl('Add event');
    expect(screen.getByText('Overlaps Rahu Kalam, 1:44 – 3:09 PM (IST, UTC+5:30)')).toBeOnTheScreen();
  });

  it('is not computed without a place', async () => {
    await renderApp({ now: '2027-01-14T13:10+05:30', place: null });
    await pressControl('Add event');
    expect(await findControl('Start time')).toHaveTextContent('2:00 PM');
    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
  });
});
