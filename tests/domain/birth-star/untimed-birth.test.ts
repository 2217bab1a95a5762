import fc from 'fast-check';

import { computeUntimedBirthDetails, listStarCandidates } from '@/domain/birth-star';
import { addDays, countDaysBetween, getCivilDay, MAX_DATE, MIN_DATE, toLocalTime } from '@/domain/time';
import { buildUntimedBirth } from '@tests/support/birth-star';

const TIME_ZONE = 'Asia/Kolkata';

function describeSpans(spans) {
  return spans.map(({ index, start, end }) => [index, toLocalTime(start, TIME_ZONE), toLocalTime(end, TIME_ZONE)]);
}

describe('listStarCandidates', () => {
  test('gives each star of the date its time range', () => {
    expect(describeSpans(listStarCandidates('1990-08-15', TIME_ZONE))).toEqual([
      [4, '00:00', '17:54'],
      [5, '17:54', '00:00'],
    ]);
  });

  test('lists one star when it covers the whole date', () => {
    expect(describeSpans(listStarCandidates('1990-08-28', TIME_ZONE))).toEqual([[17, '00:00', '00:00']]);
  });

  test('lists three stars when one begins and ends within the date', () => {
    expect(listStarCandidates('1990-08-11', TIME_ZONE).map(({ index }) => index)).toEqual([26, 27, 1]);
  });

  test('gives a star both moon signs when the sign changes during it', () => {
    const [krittika] = listStarCandidates('1990-08-14', TIME_ZONE);
    expect(describeSpans(krittika.moonSignSpans)).toEqual([
      [1, '00:00', '02:37'],
      [2, '02:37', '19:28'],
    ]);
  });

  test('lists no star for a date that the zone skipped', () => {
    expect(listStarCandidates('2011-12-30', 'Pacific/Apia')).toEqual([]);
  });

  test('covers the 25 hours of a DST change', () => {
    const candidates = listStarCandidates('2021-11-07', 'America/New_York');
    expect({ start: candidates[0].start, end: candidates.at(-1).end }).toEqual(
      getCivilDay('2021-11-07', 'America/New_York'),
    );
  });

  test('never gives a star a sign that it only borders', () => {
    const property = fc.property(fc.integer({ min: 0, max: countDaysBetween(MIN_DATE, MAX_DATE) }), (dayOffset) => {
      for (const { index, moonSignSpans } of listStarCandidates(addDays(MIN_DATE, dayOffset), TIME_ZONE)) {
        const signsOfFirstAndLastPada = [Math.ceil((index * 4 - 3) / 9), Math.ceil((index * 4) / 9)];
        moonSignSpans.forEach((span) => expect(signsOfFirstAndLastPada).toContain(span.index));
      }
    });
    fc.assert(property, { seed: 27, numRuns: 500 });
  });
});

describe('createUntimedBirth', () => {
  test('takes the moon sign of a star that has one', () => {
    expect(buildUntimedBirth('1990-08-15', 4).moonSignIndex).toBe(2);
  });

  test('leaves the moon sign null when the star has two', () => {
    expect(buildUntimedBirth('1990-08-14', 3).moonSignIndex).toBeNull();
  });

  test('takes the selected one of two moon signs', () => {
    expect(buildUntimedBirth('1990-08-14', 3, 1).moonSignIndex).toBe(1);
  });

  test('ignores a selected moon sign that the star does not have', () => {
    expect(buildUntimedBirth('1990-08-15', 4, 9).moonSignIndex).toBe(2);
  });

  test('keeps both solar months when a sankranti falls during the star', () => {
    expect(buildUntimedBirth('1990-08-17', 6).sunSignIndices).toEqual([4, 5]);
  });

  test('throws for a star that is not on the date', () => {
    expect(() => buildUntimedBirth('1990-08-15', 20)).toThrow('nakshatraIndex must be a star of 1990-08-15');
  });
});

describe('computeUntimedBirthDetails', () => {
  test('lists every tithi of the time range', () => {
    const { tithiSpans } = computeUntimedBirthDetails(buildUntimedBirth('1990-08-14', 3));
    expect(tithiSpans.map(({ index }) => index)).toEqual([23, 24]);
  });

  test('narrows the time range to the selected moon sign', () => {
    const { tithiSpans } = computeUntimedBirthDetails(buildUntimedBirth('1990-08-14', 3, 1));
    expect(describeSpans(tithiSpans)).toEqual([[23, '00:00', '02:37']]);
  });
});
