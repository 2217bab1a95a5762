import { computeSunriseTithis } from '@/domain/almanac';
import { computeRegionalDate } from '@/domain/almanac/regional';
import { listDates } from '@/domain/time';

import { CHENNAI, DELHI, TROMSO } from './helpers';

test.each([
  ['tamil', 'the first day of Prabhava', '1987-04-14', 1, 1, 1],
  ['tamil', 'the last day of the cycle', '1987-04-13', 60, 12, 30],
  ['tamil', 'Thai 1 of Parabhava', '2027-01-15', 40, 10, 1],
  ['tamil', 'the first supported date', '1900-01-01', 33, 9, 18],
  ['tamil', 'the last supported date', '2100-12-31', 54, 9, 15],
  ['malayalam', 'Chingam 1', '2024-08-17', 1200, 5, 1],
  ['malayalam', 'the day before Chingam 1', '2024-08-16', 1199, 4, 32],
  ['malayalam', 'Medam 1', '2027-04-15', 1202, 1, 1],
  ['bengali', 'Boishakh 1', '2027-04-15', 1434, 1, 1],
  ['bengali', 'the day before Boishakh 1', '2027-04-14', 1433, 12, 30],
])('gives the %s date of %s', (tradition, _description, date, year, monthIndex, day) => {
  expect(computeRegionalDate(date, tradition, CHENNAI)).toEqual({ kind: 'solar', tradition, year, monthIndex, day });
});

test.each([
  ['amanta', 'Chaitra 1', '2024-04-09', 1946, 1, false],
  ['amanta', 'the day before Chaitra 1', '2024-04-08', 1945, 12, false],
  ['amanta', 'a day in January', '2027-01-14', 1948, 10, false],
  ['amanta', 'a day in an adhika month', '2026-05-20', 1948, 3, true],
  ['amanta', 'a day in Adhika Chaitra', '2029-03-20', 1951, 1, true],
  ['purnimanta', 'Chaitra 1', '2024-04-09', 2081, 1, false],
  ['purnimanta', 'the dark half of Chaitra, in the old year', '2024-04-08', 2080, 1, false],
  ['purnimanta', 'the dark half before an adhika month', '2026-05-10', 2083, 3, false],
  ['purnimanta', 'the dark half of an adhika month', '2026-06-10', 2083, 3, true],
  ['purnimanta', 'the bright half after an adhika month', '2026-06-20', 2083, 3, false],
  ['purnimanta', 'the dark half of a kshaya month', '1983-02-05', 2039, 12, false],
])('gives the %s year and month of %s', (tradition, _description, date, year, monthIndex, isAdhika) => {
  expect(computeRegionalDate(date, tradition, DELHI)).toMatchObject({ year, monthIndex, isAdhika });
});

test('has the same tithi as the month grid in the polar night', () => {
  const regionalDates = listDates('2026-12-01', 30).map((date) => computeRegionalDate(date, 'amanta', TROMSO));
  expect(regionalDates.map(({ tithiIndex }) => tithiIndex)).toEqual(computeSunriseTithis('2026-12-01', 30, TROMSO));
});

test.each(['1899-12-31', '2101-01-01', '2027-02-30'])('rejects the date %s', (date) => {
  expect(() => computeRegionalDate(date, 'tamil', CHENNAI)).toThrow(`received ${date}`);
});
