import { findNextSankranti, findSankranti, findSankrantiDate, findSolarMonth } from '@/domain/almanac/regional';

import { AUCKLAND, CHENNAI, formatIndianTime, KOCHI, KOLKATA, TROMSO } from './helpers';

describe('findSankranti', () => {
  test.each([
    [2018, 1, '2018-04-14T08:12'],
    [2027, 1, '2027-04-14T15:28'],
    [2027, 3, '2027-06-15T18:55'],
  ])('in %i the Sun enters sign %i at %s IST', (year, signIndex, expectedTime) => {
    expect(formatIndianTime(findSankranti(year, signIndex).instant)).toBe(expectedTime);
  });

  test('Dhanu is followed by Makara of the next Gregorian year', () => {
    expect(findNextSankranti(findSankranti(2026, 9))).toMatchObject({ year: 2027, signIndex: 10 });
  });
});

describe('findSankrantiDate', () => {
  test.each([
    ['tamil', 'before sunset', 2027, 1, CHENNAI, '2027-04-14'],
    ['tamil', 'after sunset', 2027, 3, CHENNAI, '2027-06-16'],
    ['tamil', 'after the sunset of another zone', 2027, 1, AUCKLAND, '2027-04-15'],
    ['tamil', 'before 18:00 in the polar night', 2027, 10, TROMSO, '2027-01-14'],
    ['tamil', 'after 18:00 in the polar night', 2024, 10, TROMSO, '2024-01-15'],
    ['malayalam', 'before 3/5 of daylight', 2018, 1, KOCHI, '2018-04-14'],
    ['malayalam', 'after 3/5 of daylight', 2027, 1, KOCHI, '2027-04-15'],
    ['bengali', 'between sunrise and midnight', 2027, 1, KOLKATA, '2027-04-15'],
    ['bengali', 'between midnight and sunrise', 2025, 1, KOLKATA, '2025-04-15'],
    ['bengali', 'of Karka at 00:21', 1991, 4, KOLKATA, '1991-07-17'],
    ['bengali', 'of Makara at 00:08', 2008, 10, KOLKATA, '2008-01-16'],
    ['bengali', 'at 00:12, within the sunrise tithi', 2025, 2, KOLKATA, '2025-05-15'],
    ['bengali', 'at 23:47, after the sunrise tithi', 2011, 7, KOLKATA, '2011-10-19'],
  ])('applies the %s rule to a sankranti %s', (rule, _description, year, signIndex, place, expectedDate) => {
    expect(findSankrantiDate(findSankranti(year, signIndex), rule, place)).toBe(expectedDate);
  });
});

test('a solar month ends on the day before the next one starts', () => {
  const vaikasi = findSolarMonth(findSankranti(2027, 2), 'tamil', CHENNAI);
  expect(vaikasi).toEqual({ firstDate: '2027-05-15', lastDate: '2027-06-15' });
});
