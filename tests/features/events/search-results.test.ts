import { getNotesExcerpt, listSearchSections } from '@/features/events/search-results';
import { buildEvent, buildTimedSchedule } from '@tests/support/events';

describe('listSearchSections', () => {
  const events = ['2027-01-20', '2027-01-01', '2027-01-14', '2027-01-13'].map((date) =>
    buildEvent({ id: date, allDay: true, start: date, end: date }),
  );

  function listSectionDates(query) {
    const sections = listSearchSections(events, query, '2027-01-14', 'Asia/Kolkata');
    return Object.fromEntries(sections.map(({ key, data }) => [key, data.map(({ start }) => start)]));
  }

  it('starts each section nearest to today', () => {
    expect(listSectionDates('dentist')).toEqual({
      upcoming: ['2027-01-14', '2027-01-20'],
      past: ['2027-01-13', '2027-01-01'],
    });
  });

  it('lists only upcoming events for a blank query', () => {
    expect(listSectionDates(' ')).toEqual({ upcoming: ['2027-01-14', '2027-01-20'] });
  });

  it('lists an event that ended at the last midnight as past', () => {
    const event = buildEvent(buildTimedSchedule('2027-01-13T22:00+05:30', '2027-01-14T00:00+05:30'));
    expect(listSearchSections([event], 'dentist', '2027-01-14', 'Asia/Kolkata')).toMatchObject([{ key: 'past' }]);
  });
});

describe('getNotesExcerpt', () => {
  it.each([
    ['REPORT', '…Take the old report along'],
    ['floor', 'Second floor. Take the old report along'],
    ['dentist', 'Second floor. Take the old report along'],
    ['', 'Second floor. Take the old report along'],
  ])('for the query "%s" returns "%s"', (query, expectedExcerpt) => {
    expect(getNotesExcerpt('Second floor.\nTake the old report along', query)).toBe(expectedExcerpt);
  });
});
