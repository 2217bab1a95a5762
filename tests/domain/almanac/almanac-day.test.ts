import fc from 'fast-check';

import { computeAlmanacDay, listSkyEvents } from '@/domain/almanac';
import { listDates, MAX_DATE, MIN_DATE, toLocalDate, toLocalDateTime } from '@/domain/time';
import {
  APIA,
  CHENNAI,
  DENVER,
  KATHMANDU,
  KIRITIMATI,
  LOS_ANGELES,
  REYKJAVIK,
  TROMSO,
} from '@tests/fixtures/locations';

import { anyDate, anyPlace } from './arbitraries';

describe('computeAlmanacDay', () => {
  test('ends tithi 30 on the same morning, not a month later', () => {
    const day = computeAlmanacDay('2020-04-23', CHENNAI);
    expect(day.tithiIndex).toBe(30);
    expect(toLocalDateTime(day.tithiEnds, CHENNAI.timeZone)).toBe('2020-04-23T07:55');
  });

  test.each([
    ['a DST change', LOS_ANGELES, '2019-03-09'],
    ['an offset of +5:45', KATHMANDU, '2027-01-13'],
    ['an offset of +14', KIRITIMATI, '2027-01-13'],
  ])('gives each date its own sunrise with %s', (_, place, firstDate) => {
    const dates = listDates(firstDate, 3);
    expect(dates.map((date) => toLocalDate(computeAlmanacDay(date, place).sunrise, place.timeZone))).toEqual(dates);
  });

  test('returns null moonrise only on the date that has none', () => {
    const dates = listDates('2015-11-02', 5);
    expect(dates.filter((date) => computeAlmanacDay(date, DENVER).moonrise === null)).toEqual(['2015-11-04']);
  });

  test('returns no event on a date that the zone skipped', () => {
    expect(computeAlmanacDay('2011-12-30', APIA)).toMatchObject({
      sunrise: null,
      sunset: null,
      moonrise: null,
      moonset: null,
      segments: [],
    });
  });

  test.each([MIN_DATE, MAX_DATE])('computes the boundary date %s', (date) => {
    expect(computeAlmanacDay(date, CHENNAI).segments).toHaveLength(8);
  });

  test('returns the id of the given place when another place has the same coordinates', () => {
    computeAlmanacDay('2027-01-14', { ...CHENNAI, id: 'first' });
    expect(computeAlmanacDay('2027-01-14', { ...CHENNAI, id: 'second' }).placeId).toBe('second');
  });

  test.each(['1899-12-31', '2101-01-01', '2027-02-30', '14/01/2027', ''])('rejects date "%s"', (date) => {
    expect(() => computeAlmanacDay(date, CHENNAI)).toThrow('date must be a YYYY-MM-DD date between');
  });

  test.each([
    [{ lat: 91 }, 'place.lat must be between -90 and 90, received 91'],
    [{ lat: NaN }, 'place.lat must be between -90 and 90, received NaN'],
    [{ lon: -181 }, 'place.lon must be between -180 and 180, received -181'],
    [{ timeZone: 'Asia/Chennai' }, 'place.timeZone must be an IANA time zone name, received Asia/Chennai'],
  ])('rejects a place with %o', (invalidField, expectedMessage) => {
    expect(() => computeAlmanacDay('2027-01-14', { ...CHENNAI, ...invalidField })).toThrow(expectedMessage);
  });
});

describe('segments of an almanac day', () => {
  test('exist on a day without a moonrise', () => {
    const day = computeAlmanacDay('2027-01-29', CHENNAI);
    expect(day.moonrise).toBeNull();
    expect(day.segments).toHaveLength(8);
  });

  test('run to the following sunset when that is after midnight', () => {
    const { segments } = computeAlmanacDay('2027-06-21', REYKJAVIK);
    expect(toLocalDateTime(segments[7].end, REYKJAVIK.timeZone)).toBe('2027-06-22T00:03');
  });

  test('run to the second of two sunsets', () => {
    const sunsets = listSkyEvents('2027-06-29', REYKJAVIK).filter(({ event }) => event === 'sunset');
    expect(computeAlmanacDay('2027-06-29', REYKJAVIK).segments[7].end).toBe(sunsets[1].instant);
  });

  test.each([
    ['polar day', '2027-06-21'],
    ['polar night', '2027-12-21'],
    ['the day whose sunrise starts the polar day', '2027-05-18'],
  ])('are empty in %s', (_, date) => {
    expect(computeAlmanacDay(date, TROMSO).segments).toEqual([]);
  });

  test('tile the daylight from sunrise', () => {
    const property = fc.property(anyDate, anyPlace, (date, place) => {
      const { sunrise, daylight, segments } = computeAlmanacDay(date, place);
      fc.pre(daylight !== null);
      expect([...segments.map(({ start }) => start), daylight.end]).toEqual([
        sunrise,
        ...segments.map(({ end }) => end),
      ]);
    });
    fc.assert(property, { seed: 1 });
  });
});
