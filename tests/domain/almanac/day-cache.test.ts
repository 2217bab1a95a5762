import { cacheByDay } from '@/domain/almanac/day-cache';
import { listDates } from '@/domain/time';
import { CHENNAI } from '@tests/fixtures/locations';

const DATE = '2027-01-14';

describe('cacheByDay', () => {
  test('reuses the result for an equal date and place', () => {
    const getResult = cacheByDay(() => ({}));
    expect(getResult(DATE, { ...CHENNAI })).toBe(getResult(DATE, CHENNAI));
  });

  test.each([{ lat: 13.09 }, { lon: 80.28 }, { timeZone: 'Asia/Colombo' }])('recomputes when %o differs', (change) => {
    const getResult = cacheByDay(() => ({}));
    expect(getResult(DATE, { ...CHENNAI, ...change })).not.toBe(getResult(DATE, CHENNAI));
  });

  test('evicts a day that has not been used recently', () => {
    const getResult = cacheByDay(() => ({}));
    const firstResult = getResult(DATE, CHENNAI);
    for (const date of listDates('2028-01-01', 100)) getResult(date, CHENNAI);
    expect(getResult(DATE, CHENNAI)).not.toBe(firstResult);
  });
});
