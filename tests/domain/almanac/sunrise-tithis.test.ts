import fc from 'fast-check';

import { computeElementIndex, computeSunriseTithis, findAlmanacDayStart } from '@/domain/almanac';
import { getGridStart, GRID_DAY_COUNT, listDates, MAX_DATE, MIN_DATE } from '@/domain/time';
import { APIA, CHENNAI, LOS_ANGELES, TROMSO } from '@tests/fixtures/locations';

import { anyDate, anyPlace } from './arbitraries';

function searchGridTithis(firstDate, place) {
  return listDates(firstDate, GRID_DAY_COUNT).map((date) =>
    computeElementIndex('tithi', findAlmanacDayStart(date, place)),
  );
}

describe('computeSunriseTithis', () => {
  test('equals the tithi at each exact sunrise', () => {
    const property = fc.property(anyDate, anyPlace, (firstDate, place) => {
      expect(computeSunriseTithis(firstDate, GRID_DAY_COUNT, place)).toEqual(searchGridTithis(firstDate, place));
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test.each([
    ['starts before 1900', getGridStart(MIN_DATE, 'sun'), CHENNAI],
    ['ends after 2100', getGridStart(MAX_DATE, 'mon'), CHENNAI],
    ['has a DST change', '2019-02-24', LOS_ANGELES],
    ['has a skipped date', '2011-11-27', APIA],
    ['enters polar day', '2027-04-25', TROMSO],
  ])('computes a grid that %s', (_, firstDate, place) => {
    expect(computeSunriseTithis(firstDate, GRID_DAY_COUNT, place)).toEqual(searchGridTithis(firstDate, place));
  });

  test('omits a tithi that covers no sunrise', () => {
    expect(computeSunriseTithis('2027-07-29', 2, CHENNAI)).toEqual([25, 27]);
  });

  test('repeats a tithi that covers two sunrises', () => {
    expect(computeSunriseTithis('2027-03-03', 2, CHENNAI)).toEqual([26, 26]);
  });

  test.each(['1899-01-01', '2027-02-30', '2027-1-1', 'today'])('rejects firstDate %s', (firstDate) => {
    expect(() => computeSunriseTithis(firstDate, 1, CHENNAI)).toThrow('firstDate must be a YYYY-MM-DD date');
  });

  test.each([-1, 1.5, NaN, 1e6])('rejects dayCount %d', (dayCount) => {
    expect(() => computeSunriseTithis('2027-01-01', dayCount, CHENNAI)).toThrow('dayCount must be an integer');
  });

  test('rejects an invalid place', () => {
    expect(() => computeSunriseTithis('2027-01-01', 1, { ...CHENNAI, lat: 100 })).toThrow('place.lat must be');
  });
});
