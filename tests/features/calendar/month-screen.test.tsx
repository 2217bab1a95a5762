import { screen, within } from '@testing-library/react-native';

import { listDates } from '@/domain/time';
import { seedEvents } from '@dev/sample-data/events';
import { findControl, pressControl, renderApp, swipePager } from '@tests/support';
import { buildEvent } from '@tests/support/events';

const listCellDates = () => screen.getAllByTestId(/^day-cell-/).map((cell) => cell.props.testID.slice(-10));

test.each([
  ['sun', '2026-12-27'],
  ['mon', '2026-12-28'],
])('with week start %s the 42 cells begin on %s', async (weekStart, expectedDate) => {
  await renderApp({ settings: { weekStart } });
  expect(listCellDates()).toEqual(listDates(expectedDate, 42));
});

test.each([
  ['2027-01-07', '30'],
  ['2027-01-14', '6'],
  ['2027-01-22', '15'],
  ['2027-01-23', '1'],
])('the cell of %s shows lunar day %s', async (date, expectedNumber) => {
  await renderApp();
  expect(within(screen.getByTestId(`day-cell-${date}`)).getByText(expectedNumber)).toBeOnTheScreen();
});

test('a cell has no lunar day without a place', async () => {
  await renderApp({ place: null });
  expect(screen.getByTestId('day-cell-2027-01-12')).toHaveTextContent('12');
});

test.each([
  ['Next month', 'February 2027'],
  ['Previous month', 'December 2026'],
])('%s shows %s', async (label, expectedMonth) => {
  await renderApp();
  await pressControl(label);
  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

test('a swipe to the left shows the next month', async () => {
  await renderApp();
  await swipePager('month-pager', -200);
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('a second swipe counts when the first has not rendered yet', async () => {
  await renderApp();
  await swipePager('month-pager', -200, -200);
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('Today returns to the current month', async () => {
  await renderApp();
  await pressControl('Next month');
  await pressControl(/^Today$/);
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

describe('in December 2100', () => {
  beforeEach(() => renderApp({ now: '2100-12-10T12:00+05:30' }));

  test('Next month is disabled', async () => {
    expect(await findControl('Next month')).toBeDisabled();
  });

  test('the grid ends on 31 December', () => {
    expect(listCellDates().at(-1)).toBe('2100-12-31');
  });
});

test.each([
  ['1850', 'January 1900'],
  ['2150', 'December 2100'],
])('a device clock in %s opens %s', async (year, expectedMonth) => {
  await renderApp({ now: `${year}-06-15T12:00+05:30` });
  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

test('today moves to the next month at midnight', async () => {
  const app = await renderApp({ now: '2027-01-31T23:59+05:30' });
  await app.setNow('2027-02-01T00:00+05:30');
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(await findControl('Monday, 1 February 2027, Today')).toBeOnTheScreen();
});

test('a cell reads as its date, lunar day, holiday and event count', async () => {
  const schedule = { allDay: true, start: '2027-01-26', end: '2027-01-26' };
  await renderApp({
    seeds: [seedEvents([buildEvent({ id: 'a', ...schedule }), buildEvent({ id: 'b', ...schedule })])],
  });
  expect(
    await screen.findByLabelText('Tuesday, 26 January 2027, Krishna Panchami, Republic Day, 2 events'),
  ).toBeOnTheScreen();
});
