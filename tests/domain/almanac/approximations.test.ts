import { EclipticGeoMoon } from 'astronomy-engine';
import fc from 'fast-check';

import { computeElongation, estimateDaylight, findDayEvent, J2000 } from '@/domain/almanac';
import { normalizeSignedAngle } from '@/domain/almanac/angles';
import { ELONGATION_MARGIN, estimateElongation } from '@/domain/almanac/elongation-estimate';
import { tabulatePositions } from '@/domain/almanac/position-table';
import { DAY_MS } from '@/domain/time';

import { anyDate, anyInstant, anyPlace } from './arbitraries';

test.each(['sunrise', 'sunset'] as const)('estimateDaylight is within marginMs of the exact %s', (event) => {
  const property = fc.property(anyDate, anyPlace, (date, place) => {
    const estimate = estimateDaylight(date, place);
    fc.pre(estimate !== null);
    expect(Math.abs(estimate[event] - findDayEvent(event, date, place))).toBeLessThan(estimate.marginMs);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('estimateElongation is within ELONGATION_MARGIN of the exact elongation', () => {
  const property = fc.property(anyInstant, (instant) => {
    const error = normalizeSignedAngle(estimateElongation(instant) - computeElongation(instant));
    expect(Math.abs(error)).toBeLessThan(ELONGATION_MARGIN);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("tabulatePositions interpolates the Moon's longitude within 0.5″", () => {
  const interpolateMoon = tabulatePositions(EclipticGeoMoon);
  const property = fc.property(anyInstant, (instant) => {
    const days = (instant - J2000) / DAY_MS;
    const error = normalizeSignedAngle(interpolateMoon(days).lon - EclipticGeoMoon(days).lon);
    expect(Math.abs(error)).toBeLessThan(0.5 / 3600);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
