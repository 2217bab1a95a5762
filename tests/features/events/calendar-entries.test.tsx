import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/time';
import { findControl, openDay } from '@tests/support';
import { queryEventDot, renderAppWithEvent } from '@tests/support/event-screens';
import { buildTimedSchedule } from '@tests/support/events';

const TRAIN = { title: 'Train', ...buildTimedSchedule('2027-01-15T21:40+05:30', '2027-01-17T05:30+05:30') };

describe('an event of several days', () => {
  it('has a dot on each of its days', async () => {
    await renderAppWithEvent(TRAIN);
    await findControl('Train');
    expect(listDates('2027-01-14', 5).filter(queryEventDot)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
  });

  it("has a row for each of its days in the month's list", async () => {
    await renderAppWithEvent(TRAIN);
    const [firstRow, middleRow, lastRow] = await screen.findAllByRole('button', { name: /^Train,/ });
    expect(firstRow).toHaveAccessibleName('Train, Fri, 15 Jan, 9:40 PM');
    expect(middleRow).toHaveAccessibleName('Train, Sat, 16 Jan, All day');
    expect(lastRow).toHaveAccessibleName('Train, Sun, 17 Jan, Until 5:30 AM');
  });
});

describe("the Day view's card", () => {
  it.each([
    ['Train, 15 Jan, 9:40 PM – 17 Jan, 5:30 AM', TRAIN],
    ['Dentist, Fri, 15 Jan – Sat, 16 Jan', { allDay: true, start: '2027-01-15', end: '2027-01-16' }],
    ['Dentist, 8:00 AM', buildTimedSchedule('2027-01-16T08:00+05:30', '2027-01-16T08:00+05:30')],
    ['(No title), All day', { title: '', allDay: true, start: '2027-01-16', end: '2027-01-16' }],
  ])('reads "%s"', async (expectedName, eventOverrides) => {
    await renderAppWithEvent(eventOverrides);
    await openDay('2027-01-16');
    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});
