import { screen } from '@testing-library/react-native';

import { enterSearchText, openDay, pickDate, pressControl, renderApp, swipePager } from '@tests/support';

test.each([
  ['left moves to the next day', '2027-01-31', -200, 'February 2027'],
  ['right moves to the previous day', '2027-01-01', 200, 'December 2026'],
  ['below the threshold keeps the day', '2027-01-31', -30, 'January 2027'],
  ['right stops at 1 January 1900', '1900-01-01', 200, 'January 1900'],
  ['left stops at 31 December 2100', '2100-12-31', -200, 'December 2100'],
])('a swipe %s', async (_, date, translationX, expectedMonth) => {
  await renderApp({ now: `${date}T12:00+05:30` });
  await openDay(date);
  await swipePager('day-pager', translationX);
  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

test('the title opens a picker that jumps to any date', async () => {
  await renderApp();
  await openDay('2027-01-14');
  await pressControl('Choose a date');
  await pickDate('1954-08-15');
  expect(screen.getByText('August 1954')).toBeOnTheScreen();
});

test('choosing a city in the prompt replaces the prompt with its times', async () => {
  await renderApp({ place: null });
  await openDay('2027-01-14');
  await pressControl('Choose a city');
  await enterSearchText('Chennai');
  await pressControl('Chennai');
  expect(await screen.findByText('6:35 AM')).toBeOnTheScreen();
});
