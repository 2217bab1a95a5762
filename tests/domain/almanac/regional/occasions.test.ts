import fc from 'fast-check';

import { findDayEvent } from '@/domain/almanac';
import { findOccasions } from '@/domain/almanac/regional';
import { CALENDAR_TRADITIONS, EKADASHI_RULES, OBSERVANCE_KINDS } from '@/domain/settings';
import { listDates, MAX_YEAR, MIN_YEAR } from '@/domain/time';

import { AUCKLAND, CHENNAI, EDISON, KIRITIMATI, listObservances, TROMSO } from './helpers';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };
const ALL_OBSERVANCES = { tradition: 'tamil', observanceKinds: OBSERVANCE_KINDS, ekadashiRule: 'smarta' };

test('lists the festivals and observances of a month in date order', () => {
  const occasions = findOccasions(JANUARY, CHENNAI, ALL_OBSERVANCES);
  expect(occasions.map(({ date, id, kind }) => `${date} ${id ?? kind}`)).toEqual([
    '2027-01-03 ekadashi',
    '2027-01-04 pradosham',
    '2027-01-07 amavasya',
    '2027-01-14 sankranti',
    '2027-01-15 pongal',
    '2027-01-18 ekadashi',
    '2027-01-20 pradosham',
    '2027-01-22 purnima',
    '2027-01-25 sankashti',
  ]);
});

test('omits the observances that are not requested', () => {
  const occasions = findOccasions(JANUARY, CHENNAI, { ...ALL_OBSERVANCES, observanceKinds: ['purnima'] });
  expect(occasions.map(({ kind }) => kind)).toEqual(['festival', 'purnima']);
});

test.each([
  ['amanta', 'vaisakhi'],
  ['purnimanta', 'vaisakhi'],
  ['tamil', 'puthandu'],
  ['malayalam', 'vishu'],
  ['bengali', 'pohelaBoishakh'],
])('the %s tradition shows Mesha sankranti as %s', (tradition, expectedId) => {
  const range = { firstDate: '2026-04-13', lastDate: '2026-04-16' };
  const occasions = findOccasions(range, CHENNAI, { ...ALL_OBSERVANCES, tradition, observanceKinds: [] });
  expect(occasions.map(({ id }) => id)).toEqual([expectedId]);
});

test('Pradosham takes the earlier of two evenings', () => {
  const [pradosham] = listObservances('pradosham', JANUARY, CHENNAI);
  expect(pradosham).toMatchObject({ date: '2027-01-04', reason: { outcome: 'earlier' } });
});

test('a Purnima that covers no sunrise takes the date on which it starts', () => {
  const [purnima] = listObservances('purnima', { firstDate: '2027-02-01', lastDate: '2027-02-28' }, CHENNAI);
  expect(purnima).toMatchObject({ date: '2027-02-20', reason: { outcome: 'missed' } });
});

test('an observance avoids 31 December 1994, which Kiritimati skipped', () => {
  const [amavasya] = listObservances('amavasya', { firstDate: '1994-12-25', lastDate: '1995-01-05' }, KIRITIMATI);
  expect(amavasya.date).toBe('1995-01-01');
});

test('Sankashti carries the moonrise of its date', () => {
  const [sankashti] = listObservances('sankashti', JANUARY, CHENNAI);
  expect(Math.abs(sankashti.moonrise - findDayEvent('moonrise', '2027-01-25', CHENNAI))).toBeLessThan(1000);
});

test('Sankashti has a null moonrise where the Moon stays below the horizon', () => {
  const [sankashti] = listObservances('sankashti', { firstDate: '2027-04-01', lastDate: '2027-04-30' }, TROMSO);
  expect(sankashti.moonrise).toBeNull();
});

test.each([
  ['1899-12-31', '1900-02-10'],
  ['2100-11-28', '2101-01-08'],
])('covers the grid from %s to %s, which overhangs the supported range', (firstDate, lastDate) => {
  const kinds = findOccasions({ firstDate, lastDate }, CHENNAI, ALL_OBSERVANCES).map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining([...OBSERVANCE_KINDS]));
});

test('a query for each single day gives the same occasions as one for the year', () => {
  const pagoPago = { lat: -14.28, lon: -170.7, timeZone: 'Pacific/Pago_Pago' };
  const property = fc.property(
    fc.integer({ min: MIN_YEAR, max: MAX_YEAR }),
    fc.constantFrom(CHENNAI, EDISON, AUCKLAND, TROMSO, pagoPago),
    fc.constantFrom(...CALENDAR_TRADITIONS),
    fc.constantFrom(...EKADASHI_RULES),
    (year, place, tradition, ekadashiRule) => {
      const options = { ...ALL_OBSERVANCES, tradition, ekadashiRule };
      const dates = listDates(`${year}-01-01`, 365);
      const occasions = dates.flatMap((date) => findOccasions({ firstDate: date, lastDate: date }, place, options));
      expect(occasions).toEqual(findOccasions({ firstDate: dates[0], lastDate: dates.at(-1) }, place, options));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test('rejects a date that does not exist', () => {
  expect(() => findOccasions({ ...JANUARY, firstDate: '2027-01-00' }, CHENNAI, ALL_OBSERVANCES)).toThrow('firstDate');
});
