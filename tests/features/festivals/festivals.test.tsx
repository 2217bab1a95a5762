import { act, screen, waitFor, within } from '@testing-library/react-native';

import { EDISON, TROMSO } from '@dev/sample-data/places';
import { findControl, openDay, openFromMore, openTab, pressControl, renderApp, selectOption } from '@tests/support';

describe('calendar tradition', () => {
  test('is first taken from the language', async () => {
    await renderApp({ settings: { language: 'ta' } });
    expect(await screen.findByText('மார்கழி – தை, பராபவ ஆண்டு')).toBeOnTheScreen();
  });

  test('chosen in Settings changes the month header', async () => {
    await renderApp();
    await openFromMore('Settings');
    await selectOption('Calendar tradition', 'Malayalam');
    await openTab('Calendar');
    expect(await screen.findByText('Dhanu – Makaram, Kollam 1202')).toBeOnTheScreen();
  });

  test('gives the Day view its regional date', async () => {
    await renderApp({ settings: { calendarTradition: 'tamil' } });
    await openDay('2027-01-15');
    expect(await screen.findByText('Thai 1, Parabhava year')).toBeOnTheScreen();
  });

  test('gives the Almanac its regional date', async () => {
    await renderApp();
    await openTab('Almanac');
    expect(await screen.findByText('Pausha Shukla Shashthi, Shaka 1948')).toBeOnTheScreen();
  });
});

describe('festivals', () => {
  test('are marked in the grid of a year that the holiday table lacks', async () => {
    await renderApp({ now: '1983-02-01T12:00+05:30' });
    const cell = await screen.findByTestId('day-cell-1983-02-11');
    expect(await within(cell).findByTestId('festival-dot')).toBeOnTheScreen();
  });

  test('appear once on the date of their official holiday', async () => {
    await renderApp({ now: '2026-11-08T12:00+05:30' });
    await openDay('2026-11-08');
    await screen.findByText(/holiday · Festival$/);
    expect(screen.getAllByText('Diwali')).toHaveLength(1);
  });

  test('are labelled apart from an official holiday on another date', async () => {
    await renderApp({ now: '2024-11-01T12:00+05:30' });
    expect(await findControl('Diwali')).toHaveAccessibleName(/^Diwali, Fri, 1\sNov, Festival$/);
  });

  test('are not computed without a place', async () => {
    await renderApp({ place: null });
    await findControl('Republic Day');
    await act(() => jest.runOnlyPendingTimers());
    expect(screen.queryAllByTestId(/^(festival|observance)-dot$/)).toEqual([]);
  });
});

describe('the sheet of a festival or observance', () => {
  test('says why it falls on its date', async () => {
    await renderApp({ now: '2040-11-01T12:00+05:30', place: EDISON });
    await pressControl('Diwali');
    expect(screen.getByText('Amavasya covers the evening in Edison.')).toBeOnTheScreen();
  });

  test("names the place's zone when it differs from the device's", async () => {
    await renderApp({ place: EDISON });
    await pressControl('Purnima');
    expect(screen.getByText('Times are for Edison (EST, UTC−5).')).toBeOnTheScreen();
  });

  test('states the convention for the polar night', async () => {
    await renderApp({ place: TROMSO });
    await pressControl('Amavasya');
    expect(screen.getByText(/noon stands for sunrise/)).toBeOnTheScreen();
  });

  test("names the place's zone in the event's notes when the device is in another", async () => {
    await renderApp({ place: EDISON });
    await pressControl('Putrada Ekadashi');
    await pressControl('Add to calendar');
    expect(await screen.findByDisplayValue(/Times are for Edison \(EST, UTC−5\)/)).toBeOnTheScreen();
  });

  test('adds it as an event with a reminder on the day before', async () => {
    const { notifier } = await renderApp();
    await pressControl('Putrada Ekadashi');
    await pressControl('Add to calendar');
    await pressControl('Save');
    await waitFor(() =>
      expect(notifier.store.getState().scheduled).toMatchObject([
        { title: 'Putrada Ekadashi', fireAt: Date.parse('2027-01-17T09:00+05:30') },
      ]),
    );
  });
});

describe('observance settings', () => {
  test('a switch adds its observance to the month', async () => {
    await renderApp();
    await openFromMore('Settings');
    await pressControl('Sankashti Chaturthi', 'switch');
    await openTab('Calendar');
    expect(await screen.findByText('Moonrise 9:03 PM')).toBeOnTheScreen();
  });

  test('a switch removes its observance from the month', async () => {
    await renderApp();
    await findControl('Putrada Ekadashi');
    await openFromMore('Settings');
    await pressControl('Ekadashi', 'switch');
    await openTab('Calendar');
    await waitFor(() => expect(screen.queryByText('Putrada Ekadashi')).not.toBeOnTheScreen());
  });

  test('the Vaishnava rule moves the fast', async () => {
    await renderApp();
    await openFromMore('Settings');
    await selectOption('Ekadashi rule', 'Vaishnava');
    await openTab('Calendar');
    expect(await findControl('Putrada Ekadashi')).toHaveAccessibleName(/19\sJan/);
  });

  test('the monthly Sankranti does not repeat Makar Sankranti', async () => {
    await renderApp({ now: '1990-01-14T12:00+05:30', settings: { enabledObservances: ['sankranti'] } });
    expect(await screen.findAllByText(/Sankranti/)).toHaveLength(1);
  });
});
