import fc from 'fast-check';

import {
  computeBirthStar,
  computeDayElements,
  computeElementIndex,
  findElementEnd,
  findElementSpan,
  findNextElementStart,
  getNextIndex,
} from '@/domain/almanac';
import { roundToMinute, SECOND_MS, toLocalDateTime } from '@/domain/time';
import { APIA, CHENNAI } from '@tests/fixtures/locations';

import { anyInstant } from './arbitraries';

const ELEMENTS = ['tithi', 'karana', 'nakshatra', 'pada', 'moonSign', 'sunSign', 'yoga'] as const;

describe.each(ELEMENTS)('%s', (element) => {
  test('changes its index at its end time', () => {
    const property = fc.property(anyInstant, (instant) => {
      const { index, end } = findElementEnd(element, instant);
      expect(computeElementIndex(element, end - 2 * SECOND_MS)).toBe(index);
      expect(computeElementIndex(element, end)).toBe(getNextIndex(element, index));
    });
    fc.assert(property, { seed: 1 });
  });

  test('starts when its predecessor ends', () => {
    const property = fc.property(anyInstant, (instant) => {
      const { end } = findElementSpan(element, instant);
      expect(Math.abs(findElementSpan(element, end).start - end)).toBeLessThanOrEqual(SECOND_MS);
    });
    fc.assert(property, { seed: 1 });
  });

  test('has the requested index at its next start', () => {
    const property = fc.property(anyInstant, fc.integer({ min: 1, max: 12 }), (instant, index) => {
      const start = findNextElementStart(element, index, instant);
      expect(start).toBeGreaterThan(instant);
      expect(computeElementIndex(element, start)).toBe(index);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findNextElementStart', () => {
  test('finds a sankranti that is almost a year away', () => {
    const meshaSankranti = findNextElementStart('sunSign', 1, Date.parse('2026-04-20'));
    expect(toLocalDateTime(roundToMinute(meshaSankranti), 'Asia/Kolkata')).toBe('2027-04-14T15:28');
  });

  test.each([0, 31, 1.5])('rejects tithi index %d', (index) => {
    expect(() => findNextElementStart('tithi', index, 0)).toThrow(`between 1 and 30, received ${index}`);
  });
});

describe('computeBirthStar', () => {
  test.each(['1990-02-01T08:50Z', '1990-01-02T06:31Z'])('stays in range beside the boundary at %s', (instant) => {
    const { nakshatraIndex, pada } = computeBirthStar(Date.parse(instant));
    expect(nakshatraIndex).toBeLessThanOrEqual(27);
    expect(pada).toBeLessThanOrEqual(4);
  });

  test('rejects an instant that is not finite', () => {
    expect(() => computeBirthStar(NaN)).toThrow('instant must be a finite number, received NaN');
  });
});

describe('computeDayElements', () => {
  test('lists a tithi that covers no sunrise', () => {
    expect(computeDayElements('2027-07-29', CHENNAI).tithi.map(({ index }) => index)).toEqual([25, 26, 27]);
  });

  test('lists one span for a tithi that covers both sunrises', () => {
    expect(computeDayElements('2027-03-03', CHENNAI).tithi.map(({ index }) => index)).toEqual([26]);
  });

  test('reaches the next sunrise across a date that the zone skipped', () => {
    const lastKarana = computeDayElements('2011-12-29', APIA).karana.at(-1);
    expect(lastKarana.index).toBe(computeDayElements('2011-12-31', APIA).karana[0].index);
  });
});
