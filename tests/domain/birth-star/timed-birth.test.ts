import fc from 'fast-check';

import { computeTimedBirthDetails, createTimedBirth } from '@/domain/birth-star';
import { containsInstant, MINUTE_MS, toLocalDateTime } from '@/domain/time';
import { BIRTH_PLACES, buildTimedBirth } from '@tests/support/birth-star';

const { chennai } = BIRTH_PLACES;
const PROPERTY_OPTIONS = { seed: 27, numRuns: 500 };

const birthArbitrary = fc
  .integer({ min: Date.UTC(1900, 0, 1) / MINUTE_MS, max: Date.UTC(2100, 11, 31) / MINUTE_MS })
  .map((epochMinute) => createTimedBirth(epochMinute * MINUTE_MS, chennai));

function findNearestBoundary(localDateTime) {
  return computeTimedBirthDetails(buildTimedBirth(localDateTime)).nearestBoundary;
}

function getPadaOffset({ nakshatraIndex, pada }) {
  return (nakshatraIndex - 1) * 4 + pada - 1;
}

describe('a birth in Chennai on 1990-08-15 at 05:30', () => {
  const birth = buildTimedBirth('1990-08-15T05:30');
  const details = computeTimedBirthDetails(birth);

  test('is in Rohini, pada 2, Vrishabha, with the Sun in Karka', () => {
    expect(birth).toMatchObject({ nakshatraIndex: 4, pada: 2, moonSignIndex: 2, sunSignIndices: [4] });
  });

  test('has the Moon at 45.96°', () => {
    expect(details.siderealMoonLongitude).toBeCloseTo(45.96, 2);
  });

  test('has its star from 19:28 on the previous day to 17:54', () => {
    expect(toLocalDateTime(details.nakshatraInterval.start, chennai.timeZone)).toBe('1990-08-14T19:28');
    expect(toLocalDateTime(details.nakshatraInterval.end, chennai.timeZone)).toBe('1990-08-15T17:54');
  });

  test('is on Krishna Navami', () => {
    expect(details.tithiIndex).toBe(24);
  });
});

describe('the nearest pada boundary', () => {
  test.each([
    ['17:39', 'after', false],
    ['17:40', 'after', true],
    ['18:09', 'before', true],
    ['18:10', 'before', false],
  ])('at 17:54 is, for a birth at %s, on side %s with isWithinTolerance %s', (time, side, isWithinTolerance) => {
    expect(findNearestBoundary(`1990-08-15T${time}`)).toMatchObject({ side, isWithinTolerance });
  });

  test('leads from the last pada of Revati over 360° to Ashwini and Mesha', () => {
    expect(buildTimedBirth('1990-08-11T23:40')).toMatchObject({ nakshatraIndex: 27, pada: 4, moonSignIndex: 12 });
    expect(findNearestBoundary('1990-08-11T23:40').adjacentStar).toMatchObject({
      nakshatraIndex: 1,
      pada: 1,
      moonSignIndex: 1,
    });
  });

  test('leads from the first pada of Ashwini back over 0° to Revati and Meena', () => {
    expect(buildTimedBirth('1990-08-11T23:45')).toMatchObject({ nakshatraIndex: 1, pada: 1, moonSignIndex: 1 });
    expect(findNearestBoundary('1990-08-11T23:45').adjacentStar).toMatchObject({
      nakshatraIndex: 27,
      pada: 4,
      moonSignIndex: 12,
    });
  });
});

test.each(['1900-01-01T00:00', '2100-12-31T23:59'])(
  'finds a star that crosses the range bound at %s',
  (localDateTime) => {
    const birth = buildTimedBirth(localDateTime);
    expect(containsInstant(computeTimedBirthDetails(birth).nakshatraInterval, Date.parse(birth.birthAt))).toBe(true);
  },
);

describe('for any birth from 1900 to 2100', () => {
  test('the star, pada and sign agree with each other and with the longitude', () => {
    const property = fc.property(birthArbitrary, (birth) => {
      const { siderealMoonLongitude } = computeTimedBirthDetails(birth);
      expect(getPadaOffset(birth)).toBe(Math.floor((siderealMoonLongitude * 3) / 10));
      expect(birth.moonSignIndex).toBe(Math.floor(getPadaOffset(birth) / 9) + 1);
      expect([1, 2, 3, 4]).toContain(birth.pada);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the result across the nearest boundary is the adjacent pada', () => {
    const property = fc.property(birthArbitrary, (birth) => {
      const { side, adjacentStar } = computeTimedBirthDetails(birth).nearestBoundary;
      expect(getPadaOffset(adjacentStar)).toBe((getPadaOffset(birth) + (side === 'after' ? 1 : 107)) % 108);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
