import { screen, within } from '@testing-library/react-native';

import { findControl, openDay, openFromMore, openTab, renderApp, selectOption } from '@tests/support';

describe('holidays in the calendar', () => {
  test('shows a holiday in the Day view', async () => {
    await renderApp();
    await openDay('2027-01-26');
    expect(await screen.findByText('Public holiday')).toBeOnTheScreen();
  });

  test.each([
    ['an estimated date', 'IN', '2027-03-01', /^Id-ul-Fitr, .*estimated date/],
    ['an optional holiday', 'IN', '2027-03-01', /^Holi, .*Optional holiday/],
    ['a substitute day off', 'US', '2027-07-01', /^Independence Day, .*Substitute holiday/],
  ])('marks %s', async (_case, holidayCountry, date, expectedLabel) => {
    await renderApp({ now: `${date}T09:00+05:30`, place: null, settings: { holidayCountry } });
    expect(await findControl(expectedLabel)).toBeOnTheScreen();
  });

  test("marks the next year's holidays in the December grid", async () => {
    await renderApp({ now: '2026-12-10T09:00+05:30', settings: { holidayCountry: 'US' } });
    const newYearCell = await screen.findByTestId('day-cell-2027-01-01');
    expect(await within(newYearCell).findByTestId('holiday-dot')).toBeOnTheScreen();
  });

  test("names holidays in the app's language", async () => {
    await renderApp({ settings: { language: 'hi' } });
    expect(await screen.findByText('गणतंत्र दिवस')).toBeOnTheScreen();
  });

  test.each([
    [1930, "Holidays aren't listed for 1930. The full list covers 2001–2035."],
    [2040, "Some holidays aren't listed for 2040. The full list covers 2001–2035."],
  ])('says what the table lacks in %d', async (year, expectedNote) => {
    await renderApp({ now: `${year}-01-14T09:00+05:30` });
    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('holiday settings', () => {
  test("adds the chosen state's holidays", async () => {
    await renderApp();
    await openFromMore('Settings');
    await selectOption('State holidays', 'Tamil Nadu');
    await openTab('Calendar');
    expect(await screen.findByText('Uzhavar Thirunal')).toBeOnTheScreen();
  });

  test('clears the state when the country changes', async () => {
    // NL is both Nagaland and Newfoundland and Labrador.
    await renderApp({ settings: { holidaySubdivision: 'NL' } });
    await openFromMore('Settings');
    await selectOption('Holiday country', 'Canada');
    expect(await findControl('State holidays, National only')).toBeOnTheScreen();
  });

  test('keeps the state when the same country is applied again', async () => {
    await renderApp({ settings: { holidaySubdivision: 'KL' } });
    await openFromMore('Settings');
    await selectOption('Holiday country', 'India');
    expect(await findControl('State holidays, Kerala')).toBeOnTheScreen();
  });
});
