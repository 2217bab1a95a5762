import fc from 'fast-check';
import moment from 'moment-timezone';

import { getCivilDay, HOUR_MS, MINUTE_MS, resolveLocalDateTime, toInstant, toLocalDateTime } from '@/domain/time';

describe('resolveLocalDateTime', () => {
  test.each([
    ['1990-08-15T05:30', '1990-08-15T00:00:00Z'],
    ['1943-06-01T12:00', '1943-06-01T05:30:00Z'],
    ['1903-06-01T12:00', '1903-06-01T06:38:50Z'],
  ])('applies the offset that India used at %s', (localDateTime, expectedInstant) => {
    expect(resolveLocalDateTime(localDateTime, 'Asia/Kolkata')).toEqual([Date.parse(expectedInstant)]);
  });

  test('returns no instant in a DST gap', () => {
    expect(resolveLocalDateTime('2027-03-14T02:30', 'America/New_York')).toEqual([]);
  });

  test('returns both instants of a DST overlap in ascending order', () => {
    expect(resolveLocalDateTime('2027-11-07T01:30', 'America/New_York')).toEqual([
      Date.parse('2027-11-07T05:30Z'),
      Date.parse('2027-11-07T06:30Z'),
    ]);
  });

  test.each(['2027-02-30T10:00', '2027-01-14T24:00', '2027-01-14'])('rejects localDateTime %s', (localDateTime) => {
    expect(() => resolveLocalDateTime(localDateTime, 'UTC')).toThrow(`received ${localDateTime}`);
  });

  test('rejects an unknown timeZone', () => {
    expect(() => resolveLocalDateTime('2027-01-14T10:00', 'Asia/Chennai')).toThrow('received Asia/Chennai');
  });

  test('inverts toLocalDateTime to within the truncated minute in every zone', () => {
    const instants = fc.integer({ min: Date.parse('1900-01-02'), max: Date.parse('2100-12-30') });
    const property = fc.property(instants, fc.constantFrom(...moment.tz.names()), (instant, timeZone) => {
      const candidates = resolveLocalDateTime(toLocalDateTime(instant, timeZone), timeZone);
      expect(Math.min(...candidates.map((candidate) => Math.abs(instant - candidate)))).toBeLessThan(MINUTE_MS);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

test('toInstant moves a skipped time past the DST gap', () => {
  expect(toInstant('2027-03-14T02:30', 'America/New_York')).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test.each([
  ['2027-01-14', 'Asia/Kolkata', 24],
  ['2019-03-10', 'America/Los_Angeles', 23],
  ['2019-11-03', 'America/Los_Angeles', 25],
  ['2018-11-04', 'America/Sao_Paulo', 23],
  ['2011-12-29', 'Pacific/Apia', 24],
  ['2011-12-30', 'Pacific/Apia', 0],
])('the civil day %s in %s lasts %i hours', (date, timeZone, expectedHours) => {
  const { start, end } = getCivilDay(date, timeZone);
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});
