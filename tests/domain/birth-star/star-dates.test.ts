import { findAlmanacDayStart } from '@/domain/almanac';
import { findStarDates, getStarDateRule, listMonthlyStarDates } from '@/domain/birth-star';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { BIRTH_PLACES } from '@tests/support/birth-star';

const { chennai } = BIRTH_PLACES;
const ROHINI = 4;

test.each([
  ['tamil', 'tamil'],
  ['malayalam', 'kerala'],
  ['amanta', 'sunrise'],
  ['purnimanta', 'sunrise'],
  ['bengali', 'sunrise'],
])('the %s tradition uses the %s rule', (tradition, expectedRule) => {
  expect(getStarDateRule(tradition)).toBe(expectedRule);
});

describe('findStarDates', () => {
  const sunrise = findAlmanacDayStart('2027-03-10', chennai);

  test.each([
    [1, { sunrise: '2027-03-10', kerala: '2027-03-09', tamil: '2027-03-09' }],
    [143, { sunrise: '2027-03-10', kerala: '2027-03-09', tamil: '2027-03-09' }],
    [145, { sunrise: '2027-03-10', kerala: '2027-03-10', tamil: '2027-03-09' }],
    [287, { sunrise: '2027-03-10', kerala: '2027-03-10', tamil: '2027-03-09' }],
    [289, { sunrise: '2027-03-10', kerala: '2027-03-10', tamil: '2027-03-10' }],
  ])('dates a star that ends %i minutes after sunrise', (minuteCount, expectedDates) => {
    const end = sunrise + minuteCount * MINUTE_MS;
    expect(findStarDates({ start: end - 23 * HOUR_MS, end }, chennai)).toEqual(expectedDates);
  });

  test('gives a star that covers no sunrise the day in which it runs', () => {
    const occurrence = { start: sunrise + HOUR_MS, end: sunrise + 23 * HOUR_MS };
    expect(findStarDates(occurrence, chennai).sunrise).toBe('2027-03-10');
  });

  test('gives a star that covers two sunrises the first date', () => {
    const occurrence = { start: sunrise - HOUR_MS, end: sunrise + 25 * HOUR_MS };
    expect(findStarDates(occurrence, chennai).sunrise).toBe('2027-03-10');
  });
});

describe('listMonthlyStarDates', () => {
  const celebration = { place: chennai, tradition: 'amanta' };

  test('lists the next dates of the star', () => {
    expect(listMonthlyStarDates(ROHINI, '2027-01-14', 3, celebration)).toEqual([
      '2027-01-19',
      '2027-02-15',
      '2027-03-15',
    ]);
  });

  test("applies the tradition's rule", () => {
    expect(listMonthlyStarDates(ROHINI, '2027-03-01', 1, { place: chennai, tradition: 'tamil' })).toEqual([
      '2027-03-14',
    ]);
  });

  test('includes firstDate', () => {
    expect(listMonthlyStarDates(ROHINI, '2027-01-19', 1, celebration)).toEqual(['2027-01-19']);
  });

  test('skips a star that is still running but was observed on the previous date', () => {
    const [date] = listMonthlyStarDates(ROHINI, '2027-03-15', 1, { place: chennai, tradition: 'tamil' });
    expect(date).toMatch(/^2027-04/);
  });

  test('stops at the end of the supported range', () => {
    expect(listMonthlyStarDates(ROHINI, '2100-12-01', 3, celebration)).toHaveLength(1);
  });
});
