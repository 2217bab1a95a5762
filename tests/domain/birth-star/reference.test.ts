// The expected values were computed with Swiss Ephemeris 2.10.03 by Astrodienst (DE431, Lahiri ayanamsa).
import { computeTimedBirthDetails } from '@/domain/birth-star';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import referenceCases from '@tests/fixtures/reference-birth-stars.json';
import { BIRTH_PLACES, parseBirthInput } from '@tests/support/birth-star';

const LONGITUDE_TOLERANCE = 0.002;
const BOUNDARY_TOLERANCE_MS = 15 * SECOND_MS;

test('the fixture has 201 cases', () => {
  expect(referenceCases).toHaveLength(201);
});

test.each(referenceCases)('matches the reference for $localDateTime in $timeZone', (expected) => {
  const [birthDate, birthTime] = expected.localDateTime.split('T');
  const place = { ...BIRTH_PLACES.chennai, timeZone: expected.timeZone };

  const birth = parseBirthInput({ birthDate, birthTime, place }).data;
  const { siderealMoonLongitude, nearestBoundary } = computeTimedBirthDetails(birth);

  expect(birth).toMatchObject({
    birthDate,
    birthTime,
    birthAt: new Date(expected.utcInstant).toISOString(),
    nakshatraIndex: expected.nakshatraIndex,
    pada: expected.pada,
    moonSignIndex: expected.moonSignIndex,
  });
  expect(Math.abs(siderealMoonLongitude - expected.siderealMoonLongitude)).toBeLessThan(LONGITUDE_TOLERANCE);
  const expectedDistanceMs = expected.minutesToNearestPadaBoundary * MINUTE_MS;
  expect(Math.abs(nearestBoundary.distanceMs - expectedDistanceMs)).toBeLessThan(BOUNDARY_TOLERANCE_MS);
});
