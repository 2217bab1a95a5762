import { computeElementIndex, computeSunriseTithis } from '@/domain/almanac';
import { findSolarDay } from '@/domain/almanac/regional';
import { addDays, listDates, MINUTE_MS } from '@/domain/time';

import { CHENNAI, DELHI, formatIndianTime, listObservances } from './helpers';

function findFast(date: string, place, rule = 'smarta') {
  const range = { firstDate: addDays(date, -2), lastDate: addDays(date, 2) };
  return listObservances('ekadashi', range, place, rule)[0];
}

describe('the date of the fast', () => {
  test.each([
    ['regular', CHENNAI, '2027-02-17', '2027-02-17'],
    ['ekadashiRepeated', CHENNAI, '2027-03-04', '2027-03-04'],
    ['ekadashiSkipped', CHENNAI, '2027-07-29', '2027-07-30'],
    ['dashamiAtDawn', DELHI, '2025-03-25', '2025-03-26'],
    ['dwadashiRepeated', DELHI, '2025-06-06', '2025-06-07'],
    ['dwadashiSkipped', DELHI, '2025-11-01', '2025-11-02'],
  ])('follows pattern %s', (pattern, place, smartaDate, vaishnavaDate) => {
    expect(findFast(smartaDate, place, 'smarta')).toMatchObject({ date: smartaDate, reason: { pattern } });
    expect(findFast(smartaDate, place, 'vaishnava')).toMatchObject({ date: vaishnavaDate, reason: { pattern } });
  });

  /** The traditional table: tithis at three sunrises, and the fast's offset in days from the first. */
  const SUNRISE_TABLE = {
    '11,12,13': { smarta: 0, vaishnava: null },
    '11,12,14': { smarta: 0, vaishnava: null },
    '11,11,12': { smarta: 1, vaishnava: 1 },
    '10,12,12': { smarta: 1, vaishnava: 1 },
    '10,12,13': { smarta: 0, vaishnava: 1 },
    '11,12,12': { smarta: 0, vaishnava: 1 },
    '10,11,13': { smarta: 0, vaishnava: 1 },
    '11,11,13': { smarta: 0, vaishnava: 1 },
  };

  function computeDawnOffset(date: string) {
    return computeElementIndex('tithi', findSolarDay(date, CHENNAI).start - 96 * MINUTE_MS) % 15 === 11 ? 0 : 1;
  }

  test.each(['smarta', 'vaishnava'])('matches the sunrise table for 30 years under the %s rule', (rule) => {
    const dates = listDates('2001-01-01', 30 * 365);
    const tithis = computeSunriseTithis(dates[0], dates.length, CHENNAI).map((tithiIndex) => tithiIndex % 15);
    const expectedDates = dates.flatMap((date, index) => {
      const offsets = SUNRISE_TABLE[tithis.slice(index, index + 3).join()];
      return offsets ? [addDays(date, offsets[rule] ?? computeDawnOffset(date))] : [];
    });

    const fasts = listObservances('ekadashi', { firstDate: dates[0], lastDate: dates.at(-1) }, CHENNAI, rule);

    expect(fasts.map(({ date }) => date)).toEqual([...new Set(expectedDates)]);
  });
});

describe('parana', () => {
  test.each([
    ['fills pratah', '2025-01-25', '2025-01-26T07:12', '2025-01-26T09:20'],
    ['waits for the first quarter of Dwadashi to end', '2025-11-15', '2025-11-16T09:10', '2025-11-16T11:01'],
    ['avoids madhyahna', '2025-06-06', '2025-06-07T13:43', '2025-06-07T16:30'],
  ])('%s', (_description, date, expectedStart, expectedEnd) => {
    const { start, end } = findFast(date, DELHI).parana;
    expect([start, end].map(formatIndianTime)).toEqual([expectedStart, expectedEnd]);
  });

  test('ends with Dwadashi', () => {
    const { start, end } = findFast('2025-01-10', DELHI).parana;
    expect([start, end - MINUTE_MS, end].map((instant) => computeElementIndex('tithi', instant))).toEqual([12, 12, 13]);
  });

  test('starts at sunrise when Dwadashi ended in the night', () => {
    expect(findFast('2025-11-02', DELHI, 'vaishnava').parana.start).toBe(findSolarDay('2025-11-03', DELHI).start);
  });
});

test.each([
  ['2025-06-06', 'nirjala'],
  ['2025-06-21', 'yogini'],
  ['2025-03-25', 'papamochani'],
  ['2026-05-27', 'padmini'],
  ['2026-06-11', 'parama'],
])('the Ekadashi of %s is %s', (date, expectedName) => {
  expect(findFast(date, DELHI).name).toBe(expectedName);
});
