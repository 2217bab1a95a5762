import { findAlmanacDayStart } from '@/domain/almanac';
import { findStarDates, getStarDateRule, listMonthlyStarDates } from '@/domain/birth-star';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { BIRTH_PLACES, buildTimedBirth } from '@tests/support/birth-star';

const { chennai } = BIRTH_PLACES;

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
  function listRohiniDates(today, tradition = 'amanta') {
    return listMonthlyStarDates(buildTimedBirth('1990-08-15T05:30'), today, { place: chennai, tradition });
  }

  test('lists the next three dates of the star', () => {
    expect(listRohiniDates('2027-01-14')).toEqual(['2027-01-19', '2027-02-15', '2027-03-15']);
  });

  test("applies the tradition's rule", () => {
    expect(listRohiniDates('2027-01-14', 'tamil')).toEqual(['2027-01-19', '2027-02-15', '2027-03-14']);
  });

  test('includes today', () => {
    expect(listRohiniDates('2027-01-19')[0]).toBe('2027-01-19');
  });

  test('skips a star that is still running but was observed on the previous date', () => {
    expect(listRohiniDates('2027-03-15', 'tamil')[0]).toMatch(/^2027-04/);
  });

  test('skips the occurrence of the birth itself', () => {
    expect(listRohiniDates('1990-08-15')[0]).toBe('1990-09-11');
  });

  test('stops at the end of the supported range', () => {
    expect(listRohiniDates('2100-12-01')).toHaveLength(1);
  });
});
