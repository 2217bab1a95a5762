import { addDays, addMonths, assertSupportedDate, getGridStart, getMonthEnd, isSupportedDate } from '@/domain/time';

test.each([
  ['1900-02-28', 1, '1900-03-01'],
  ['2000-02-28', 1, '2000-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) returns %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['1900-01-01', true],
  ['2100-12-31', true],
  ['1899-12-31', false],
  ['2101-01-01', false],
  ['2027-02-29', false],
  ['2027-1-5', false],
])('isSupportedDate(%s) returns %s', (date, expectedResult) => {
  expect(isSupportedDate(date)).toBe(expectedResult);
});

test('assertSupportedDate names the rejected value', () => {
  expect(() => assertSupportedDate('2101-01-01')).toThrow('received 2101-01-01');
});

test('addMonths returns the first day of the target month', () => {
  expect(addMonths('2027-12-31', 2)).toBe('2028-02-01');
});

test('getMonthEnd treats 2100 as a common year', () => {
  expect(getMonthEnd('2100-02-10')).toBe('2100-02-28');
});

test.each([
  ['2027-01-14', 'sun', '2026-12-27'],
  ['2027-01-14', 'mon', '2026-12-28'],
  ['2027-08-01', 'sun', '2027-08-01'],
  ['2027-08-01', 'mon', '2027-07-26'],
])('the grid of %s with week start %s begins on %s', (date, weekStart, expectedDate) => {
  expect(getGridStart(date, weekStart)).toBe(expectedDate);
});
